"""Division of long text into lines that can be sung in one breath."""

import re
from itertools import accumulate

from keepsong.engine.pronunciation.model import Word
from keepsong.engine.pronunciation.pronouncer import count_syllables, pronounce_line

MAX_LINE_SYLLABLE_COUNT = 16
IDEAL_LINE_SYLLABLE_COUNT = 9
LENGTH_COST_WEIGHT = 0.15

CONJUNCTIONS = frozenset(
    "and but or so because cause when while if though until till where".split()
)
SUBJECT_PATTERN = re.compile(r"(i|we|he|she|they)('\w+)?|(you|it|there|that)'\w+")
PREPOSITIONS = frozenset(
    "in on at to with from for by like through into under over of about beneath across".split()
)
DETERMINERS = frozenset("a an the my your his our their every".split())
AUXILIARIES = frozenset("am is are was were will would can could have has had don't".split())


def break_lines(text: str) -> list[str]:
    """Return text as lines of at most MAX_LINE_SYLLABLE_COUNT syllables, or of one longer word.

    The breaks minimize the summed costs of uneven lengths and of splitting a phrase.
    """
    if count_syllables(text) <= MAX_LINE_SYLLABLE_COUNT:
        return [text]
    words = pronounce_line(" ".join(map(split_long_token, text.split())))
    offsets = [0, *accumulate(len(word.syllables) for word in words)]
    # solutions[end] holds the cost and the last line's start for the best division of words[:end].
    solutions = [(0.0, 0)]
    for end in range(1, len(words) + 1):
        break_cost = measure_break_cost(words[end - 1], words[end]) if end < len(words) else 0
        solutions.append(
            min(
                (solutions[start][0] + break_cost + measure_length_cost(length), start)
                for start in range(max(end - MAX_LINE_SYLLABLE_COUNT, 0), end)
                if (length := offsets[end] - offsets[start]) <= MAX_LINE_SYLLABLE_COUNT
                or start == end - 1
            )
        )
    lines: list[str] = []
    end = len(words)
    while end:
        _, start = solutions[end]
        lines.insert(0, " ".join(word.text for word in words[start:end]))
        end = start
    return lines


def split_long_token(token: str) -> str:
    """Add spaces to words that only punctuation separates, if together they exceed one line."""
    if count_syllables(token) <= MAX_LINE_SYLLABLE_COUNT:
        return token
    return re.sub(r"(?<=[^\w']|_)(?=[^\W\d_])", " ", token)


def measure_length_cost(syllable_count: int) -> float:
    return LENGTH_COST_WEIGHT * (syllable_count - IDEAL_LINE_SYLLABLE_COUNT) ** 2


def measure_break_cost(previous_word: Word, next_word: Word) -> float:
    """Return a negative cost between sentences and a high cost inside a phrase."""
    previous_spelling = previous_word.spoken_words[-1].spelling
    next_spelling = next_word.spoken_words[0].spelling
    if re.fullmatch(r"(Dr|Mr|Mrs|Ms|St|Mt)\.?", previous_word.text):
        return 20
    if re.search(r"[.!?;]\W*$", previous_word.text):
        return -5
    if re.search(r"[^\w']$", previous_word.text):
        return -1
    if previous_spelling in DETERMINERS | CONJUNCTIONS or SUBJECT_PATTERN.fullmatch(
        previous_spelling
    ):
        return 20
    # A capital on a function word shows where a line break was lost.
    if (
        re.match("(?!I\\b)[A-Z](?![A-Z])", next_word.text)
        and not any(syllable.is_stressed for syllable in next_word.syllables)
        and previous_word.text.islower()
    ):
        return -3
    if previous_spelling in PREPOSITIONS | AUXILIARIES or next_spelling in AUXILIARIES:
        return 14
    if next_spelling in CONJUNCTIONS or SUBJECT_PATTERN.fullmatch(next_spelling):
        return 1
    if next_spelling in (PREPOSITIONS - {"of"}) | DETERMINERS | {"you"}:
        return 6
    return 10
