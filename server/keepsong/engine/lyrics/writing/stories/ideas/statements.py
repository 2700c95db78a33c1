"""Arrangement of a free idea's statements into units of at least one line."""

import re
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import replace
from itertools import chain, filterfalse, pairwise

from keepsong.engine.lyrics.writing.parsing.lexicon import is_mostly_noun
from keepsong.engine.lyrics.writing.parsing.morphology import find_lemmas
from keepsong.engine.lyrics.writing.prosody import MAX_LINE_SYLLABLES, count_syllables
from keepsong.engine.lyrics.writing.stories.break_costs import (
    AFTER_COMMA_COST,
    split_words,
)
from keepsong.engine.lyrics.writing.stories.ideas.purposes import Purpose
from keepsong.engine.lyrics.writing.stories.ideas.words import is_content_word
from keepsong.engine.lyrics.writing.stories.junctions import INSIDE_PHRASE_COST
from keepsong.engine.lyrics.writing.stories.lengths import join_statements
from keepsong.engine.lyrics.writing.stories.model import Statement, Story, StoryKind, StoryWord

MIN_STATEMENT_SYLLABLES = 4
MAX_JOINED_SYLLABLES = 11
MAX_SPREAD_SYLLABLES = 8  # For a list of images that would otherwise be a single line.
MAX_COMPOUND_LENGTH = 3
MAX_LABEL_WORD_COUNT = 2
SLOGAN_VERBS = frozenset(
    "flies heals hurts matter matters rock rocks rule rules suck sucks wins".split()
)
# With these stances, a short ending that is sung twice works as a chant: "go Hawks, go Hawks".
CHANTING_STANCES = frozenset({"coaxing", "determined", "glad", "promotional", "united"})
LONGEST_LEAD = "there's something about"
DEDICATION_PATTERN = re.compile(r"this (one|lullaby) is for (my|our)( [\w-]+){1,5}")
PROGNOSIS_PATTERN = re.compile(
    r"(?i)\byou(r|'re|'ve)?( \w+){0,3} (dementia|alzheimer|dying|terminal|put (down|to sleep)"
    r"|(days|weeks|months) (left|to live))|\byour last \w+ with (me|us)\b"
)
DEPENDENT_OPENINGS = frozenset("because but if or so then when where which while who".split())


def arrange_idea_statements(statements: Iterable[Statement], purpose: Purpose) -> Story:
    """Return one answer's statements, without an opening that the chorus makes redundant."""
    story = [
        replace(statement, topics=frozenset())
        for statement in statements
        if not is_prognosis(statement)
    ]
    if story and story[0].kind is StoryKind.SUBJECT and is_opening_redundant(story, purpose):
        del story[0]
    elif len(story) > 1 and is_dedication(story[0]):  # It is too slight for an answer of its own.
        story[1] = replace(story[1], continues_sentence=True)
    units = group_statements(story, MAX_JOINED_SYLLABLES)
    if len(units) == 1 and units[0].kind is StoryKind.IMAGES:  # Two lines can start two verses.
        units = group_statements(story, MAX_SPREAD_SYLLABLES)
    return tuple(complete_line(statement, purpose) for statement in units)


def group_statements(story: Iterable[Statement], max_syllable_count: int) -> list[Statement]:
    """Split lists of images, and join the items within each statement before joining others."""
    groups = (join_short_statements(split_images(item), max_syllable_count) for item in story)
    return join_short_statements(chain.from_iterable(groups), max_syllable_count)


def is_prognosis(statement: Statement) -> bool:
    """Return True for "you have dementia", which is news for the app and not for the listener."""
    return PROGNOSIS_PATTERN.search(statement.text) is not None


def is_opening_redundant(subject: Sequence[Statement], purpose: Purpose) -> bool:
    """The chorus has the name, or else the hook. "This one is for my dog" only names someone."""
    opening, *rest = subject
    if purpose.address and len(opening.words) <= MAX_LABEL_WORD_COUNT:  # "Long distance"
        return opening.is_fragment
    if purpose.has_name:
        return bool(rest) and is_dedication(opening)
    is_title = opening.is_fragment or is_short(opening) or is_compound_noun(opening.text)
    fits_line = count_syllables(opening.text) <= MAX_LINE_SYLLABLES
    return is_title and fits_line and not (rest or purpose.address or purpose.has_back_reference)


def is_compound_noun(text: str) -> bool:
    """Return True for "Sunday rain" and "northern lights", which also parse as clauses."""
    keys = text.lower().split()
    lemmas = find_lemmas(keys[-1])
    ends_with_noun = (not lemmas or "NOUN" in lemmas) and keys[-1] not in SLOGAN_VERBS
    return ends_with_noun and len(keys) <= MAX_COMPOUND_LENGTH and all(map(is_content_word, keys))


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


def join_short_statements(
    statements: Iterable[Statement], max_syllable_count: int
) -> list[Statement]:
    result: list[Statement] = []
    for statement in statements:
        if result and (
            is_short(result[-1]) or can_share_line(result[-1], statement, max_syllable_count)
        ):
            statement = join_statements(result.pop(), statement)
        result.append(statement)
    if len(result) > 1 and is_short(result[-1]) and not is_dedication(result[-2]):
        result[-2:] = [join_statements(*result[-2:])]
    return result


def can_share_line(first: Statement, second: Statement, max_syllable_count: int) -> bool:
    syllable_count = count_syllables(first.text) + count_syllables(second.text)
    are_alike = first.is_fragment == second.is_fragment and not is_dedication(first)
    return are_alike and syllable_count <= max_syllable_count


def is_dedication(statement: Statement) -> bool:
    return DEDICATION_PATTERN.fullmatch(statement.text) is not None


def is_short(statement: Statement) -> bool:
    return count_syllables(statement.text) < MIN_STATEMENT_SYLLABLES


def complete_line(statement: Statement, purpose: Purpose) -> Statement:
    """Lengthen an answer that is too short for a line, and let a list's last image stand alone."""
    first_word, *other_words = statement.words
    if statement.kind is StoryKind.IMAGES and statement.is_fragment and first_word.text == "and":
        image = replace(statement, words=tuple(other_words), continues_sentence=False)
        statement = statement if is_short(image) else image
    lines = (prepend_words(lead, statement) for lead in ("", *list_leads(statement, purpose)))
    return next(filterfalse(is_short, lines), prepend_words(LONGEST_LEAD, statement))


def list_leads(statement: Statement, purpose: Purpose) -> tuple[str, ...]:
    """Return the phrases that can precede statement, shortest first."""
    if statement.kind is not StoryKind.ENDING or "," in statement.text:
        return ("oh,", "and then there's") if statement.is_fragment else ("oh,", "and after all,")
    if purpose.stance in CHANTING_STANCES:
        return f"{statement.text},", f"{statement.text}, oh, {statement.text},"
    if purpose.stance == "humorous":
        return "well,", "in short,", "and so, in short,"
    if statement.is_fragment and len(statement.words) == 1 and is_mostly_noun(statement.text):
        return ("it all comes down to",)
    interjections = ("oh,", "oh, yes,") if statement.is_fragment else ("oh,",)
    return *interjections, "and most of all,"


def prepend_words(text: str, statement: Statement) -> Statement:
    first_word, *other_words = statement.words
    opening = replace(first_word, break_cost=INSIDE_PHRASE_COST if text else 0.0)
    return replace(statement, words=(*split_words(text, 0.0), opening, *other_words))
