"""Arrangement of a free idea's statements into units of at least one line."""

from collections.abc import Iterable, Iterator
from dataclasses import replace
from itertools import pairwise

from keepsong.engine.lyrics.writing.prosody import count_syllables
from keepsong.engine.lyrics.writing.stories.break_costs import AFTER_COMMA_COST, split_words
from keepsong.engine.lyrics.writing.stories.lengths import join_statements
from keepsong.engine.lyrics.writing.stories.model import Statement, Story, StoryKind, StoryWord
from keepsong.engine.lyrics.writing.stories.purposes import Purpose

MIN_STATEMENT_SYLLABLES = 4
MAX_JOINED_SYLLABLES = 11
MAX_HOOK_SYLLABLES = 12
DEPENDENT_OPENINGS = frozenset("because but if or so then when where which while who".split())


def arrange_idea_statements(statements: Iterable[Statement], purpose: Purpose) -> Story:
    """Return one answer's statements, without a subject that the chorus sings as its hook."""
    story = [replace(statement, topics=frozenset()) for statement in statements]
    if len(story) == 1 and is_title(story[0]) and not purpose.address:
        return ()
    parts = [part for statement in story for part in split_images(statement)]
    return tuple(add_lead(statement, purpose) for statement in join_short_statements(parts))


def is_title(statement: Statement) -> bool:
    is_phrase = statement.kind is StoryKind.SUBJECT and statement.is_fragment
    fits_line = count_syllables(statement.text) <= MAX_HOOK_SYLLABLES
    return is_phrase and fits_line and "hardship" not in statement.tones


def split_images(statement: Statement) -> Iterator[Statement]:
    """Yield each item of a list of images as a statement. Any other statement stays whole."""
    words = statement.words
    starts = [
        index
        for index in range(1, len(words))
        if statement.kind is StoryKind.IMAGES and starts_item(words[index - 1], words[index])
    ]
    for start, end in pairwise([0, *starts, len(words)]):
        last_word = replace(words[end - 1], text=words[end - 1].text.rstrip(","))
        part = replace(statement, words=(*words[start : end - 1], last_word))
        details = frozenset(item for item in part.details if item in part.text.lower())
        yield replace(part, details=details, continues_sentence=False) if starts else part


def starts_item(previous_word: StoryWord, word: StoryWord) -> bool:
    # The last comma of a list is sung as "and".
    is_last_item = word.text == "and" and word.break_cost == AFTER_COMMA_COST
    follows_comma = previous_word.text.endswith(",") and word.text not in DEPENDENT_OPENINGS
    return is_last_item or follows_comma


def join_short_statements(statements: Iterable[Statement]) -> list[Statement]:
    result: list[Statement] = []
    for statement in statements:
        if result and (is_short(result[-1]) or share_line(result[-1], statement)):
            statement = join_statements(result.pop(), statement)
        result.append(statement)
    if len(result) > 1 and is_short(result[-1]):
        result[-2:] = [join_statements(*result[-2:])]
    return result


def share_line(first: Statement, second: Statement) -> bool:
    syllable_count = count_syllables(first.text) + count_syllables(second.text)
    return syllable_count <= MAX_JOINED_SYLLABLES


def is_short(statement: Statement) -> bool:
    return count_syllables(statement.text) < MIN_STATEMENT_SYLLABLES


def add_lead(statement: Statement, purpose: Purpose) -> Statement:
    """Lengthen an answer that is too short for a line."""
    if not is_short(statement):
        return statement
    is_thing = statement.is_fragment and statement.kind is not StoryKind.ENDING
    lead = purpose.lead if is_thing else purpose.ending_lead
    return replace(statement, words=(*split_words(lead, 0.0), *statement.words))
