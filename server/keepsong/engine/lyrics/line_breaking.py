"""Division of long text into lines that can be sung in one breath."""

import re
from bisect import bisect_left
from collections.abc import Sequence
from enum import IntEnum
from itertools import accumulate, pairwise, starmap
from typing import NamedTuple

from keepsong.engine.pronunciation.model import Word
from keepsong.engine.pronunciation.pronouncer import count_syllables, pronounce_line
from keepsong.engine.pronunciation.spelling import is_common_word_form

MAX_LINE_SYLLABLE_COUNT = 16
IDEAL_LINE_SYLLABLE_COUNT = 9
LENGTH_COST_WEIGHT = 0.15

CLAUSE_OPENER_PATTERN = re.compile(
    r"and|but|or|so|because|cause|when|while|if|though|until|till|where|that|oh"
    r"|(i|we|he|she|they)('\w+)?|(you|it|there|that)'\w+"
)
TITLE_PATTERN = re.compile(r"(Dr|Mr|Mrs|Ms|St|Mt)\.?")
PREPOSITIONS = frozenset(
    "in on at to with from for by like through into under over of about beneath across".split()
)
DETERMINERS = frozenset("a an the my your his our their every".split())
AUXILIARIES = frozenset("am is are was were will would can could have has had don't".split())


class BreakCost(IntEnum):
    SENTENCE_END = -5
    CAPITAL = -3  # A capital on an ordinary word shows where pasting lost a line break.
    PUNCTUATION = -1
    CLAUSE_START = 1
    PHRASE_START = 6
    UNKNOWN = 10
    INSIDE_PHRASE = 20


class Division(NamedTuple):
    cost: float
    boundaries: tuple[int, ...]  # Word indexes, from 0 to the end of the last line.


def break_lines(text: str) -> list[str]:
    """Return text as lines of at most MAX_LINE_SYLLABLE_COUNT syllables, or of one longer word."""
    if count_syllables(text) <= MAX_LINE_SYLLABLE_COUNT:
        return [text]
    words = pronounce_line(" ".join(map(split_long_token, text.split())))
    return [
        " ".join(word.text for word in words[start:end])
        for start, end in pairwise(find_best_division(words).boundaries)
    ]


def find_best_division(words: Sequence[Word]) -> Division:
    """Minimize the summed costs of uneven line lengths and of breaks, by dynamic programming."""
    offsets = [0, *accumulate(len(word.syllables) for word in words)]
    break_costs = [*starmap(classify_break, pairwise(words)), 0]
    divisions = [Division(0, (0,))]  # divisions[end] is the best division of words[:end].
    for end, break_cost in enumerate(break_costs, start=1):
        first_start = min(bisect_left(offsets, offsets[end] - MAX_LINE_SYLLABLE_COUNT), end - 1)
        cost, start = min(
            (divisions[start].cost + measure_length_cost(offsets[end] - offsets[start]), start)
            for start in range(first_start, end)
        )
        divisions.append(Division(cost + break_cost, (*divisions[start].boundaries, end)))
    return divisions[-1]


def split_long_token(token: str) -> str:
    """Add spaces to words that only punctuation separates, if together they exceed one line."""
    if count_syllables(token) <= MAX_LINE_SYLLABLE_COUNT:
        return token
    return re.sub(r"(?<=[^\w']|_)(?=[^\W\d_])", " ", token)


def measure_length_cost(syllable_count: int) -> float:
    return LENGTH_COST_WEIGHT * (syllable_count - IDEAL_LINE_SYLLABLE_COUNT) ** 2


def classify_break(previous_word: Word, next_word: Word) -> BreakCost:
    next_spelling = next_word.spoken_words[0].spelling
    if TITLE_PATTERN.fullmatch(previous_word.text):
        return BreakCost.INSIDE_PHRASE
    if re.search(r"[.!?;]\W*$", previous_word.text):
        return BreakCost.SENTENCE_END
    if re.search(r"[^\w']$", previous_word.text):
        return BreakCost.PUNCTUATION
    cost = classify_word_pair(previous_word.spoken_words[-1].spelling, next_spelling)
    is_capitalized = previous_word.text.islower() and re.match("[A-Z][a-z]", next_word.text)
    if is_capitalized and is_common_word_form(next_spelling) and cost != BreakCost.INSIDE_PHRASE:
        return BreakCost.CAPITAL
    return cost


def classify_word_pair(previous_spelling: str, next_spelling: str) -> BreakCost:
    is_incomplete = previous_spelling in DETERMINERS | PREPOSITIONS | AUXILIARIES
    if is_incomplete or CLAUSE_OPENER_PATTERN.fullmatch(previous_spelling):
        return BreakCost.INSIDE_PHRASE
    if next_spelling in AUXILIARIES or next_spelling == "of":
        return BreakCost.INSIDE_PHRASE
    if CLAUSE_OPENER_PATTERN.fullmatch(next_spelling):
        return BreakCost.CLAUSE_START
    if next_spelling in PREPOSITIONS | DETERMINERS or next_spelling == "you":
        return BreakCost.PHRASE_START
    return BreakCost.UNKNOWN
