"""The costs of lines that are too long, too short or unequal in length."""

from functools import lru_cache

from keepsong.engine.lyrics.writing.bank.phrases import (
    Lines,
)
from keepsong.engine.lyrics.writing.prosody import (
    CACHE_SIZE,
    MAX_LINE_SYLLABLES,
    MAX_PAIR_DIFFERENCE,
    MIN_LINE_SYLLABLES,
    count_syllables,
)

SYLLABLE_DIFFERENCE_COST = 0.25
UNEVEN_PAIR_COST = 4.0
UNSINGABLE_LINE_COST = 100.0
LONG_LINE_COSTS = {11: 0.3, 12: 0.7, 13: 2.5}  # By syllable count.


def get_pairing_cost(first_line: str, second_line: str) -> float:
    difference = abs(count_syllables(first_line) - count_syllables(second_line))
    is_uneven = difference > MAX_PAIR_DIFFERENCE
    return difference * SYLLABLE_DIFFERENCE_COST + is_uneven * UNEVEN_PAIR_COST


def get_fit_cost(lines: Lines) -> float:
    """Return the cost of the line lengths that result from filling the slots of a phrase."""
    return get_length_cost(tuple(map(count_syllables, lines)))


@lru_cache(CACHE_SIZE)
def get_length_cost(counts: tuple[int, ...]) -> float:
    excess = sum(max(MIN_LINE_SYLLABLES - count, count - MAX_LINE_SYLLABLES, 0) for count in counts)
    long_line_cost = sum(LONG_LINE_COSTS.get(count, 0) for count in counts)
    is_uneven = abs(counts[len(counts) // 2 - 1] - counts[-1]) > MAX_PAIR_DIFFERENCE
    return excess * UNSINGABLE_LINE_COST + long_line_cost + is_uneven * UNEVEN_PAIR_COST
