from keepsong.engine.lyrics.writing.assembly.closings import Closing
from keepsong.engine.lyrics.writing.assembly.planning import (
    MAX_VERSE_LINES,
    StoryOptions,
    plan_song,
)
from keepsong.engine.lyrics.writing.assembly.stanzas import Stanza
from keepsong.engine.lyrics.writing.stories.model import Statement, StoryKind, StoryWord


def build_statement(text, **fields):
    return Statement(tuple(StoryWord(word, 0) for word in text.split()), StoryKind.MEMORY, **fields)


def build_stanza(statement, line_count=1):
    lines = (statement.text,) * line_count
    return Stanza([statement], lines, Closing(cost=0), cost=0, starts_story=False)


def test_statement_is_omitted_with_the_one_that_it_refers_to():
    opening = build_statement("we drove to the coast")
    antecedent = build_statement("Tom came too")
    reference = build_statement("he lost a shoe", needs_previous=True)
    stanzas = [[build_stanza(opening)], [], [build_stanza(reference)]]
    options = StoryOptions((opening, antecedent, reference), stanzas)
    plan = plan_song([options], syllable_cost=0, max_verse_count=3)
    assert [stanza.story_lines for _, stanza in plan.placements] == [("we drove to the coast",)]


def test_stanza_longer_than_a_verse_is_not_planned():
    first, second = build_statement("we drove to the coast"), build_statement("you sang all day")
    stories = [
        StoryOptions((first,), [[build_stanza(first, line_count=4)]]),
        StoryOptions((second,), [[build_stanza(second, line_count=MAX_VERSE_LINES + 2)]]),
    ]
    plan = plan_song(stories, syllable_cost=0, max_verse_count=3)
    assert [stanza.line_count for _, stanza in plan.placements] == [4]
