"""Division of a statement into singable lines."""

import math
from dataclasses import dataclass
from itertools import accumulate

from keepsong.engine.lyrics.writing.bank.phrases import Lines
from keepsong.engine.lyrics.writing.prosody import (
    MAX_LINE_SYLLABLES,
    MIN_LINE_SYLLABLES,
    count_syllables,
)
from keepsong.engine.lyrics.writing.stories.model import Statement

# The cost of a line by its syllable count. Lines of 7 to 10 syllables sing best.
LENGTH_COSTS = {5: 0.9, 6: 0.3, 11: 0.4, 12: 1.2, 13: 2.2}
BREAK_COST_EXPONENT = 1.35  # Makes a break inside a phrase worse than a missing rhyme.
STRADDLE_WEIGHT = 2.0
MAX_CLAUSE_BREAK_COST = 0.5
CROSSED_CLAUSE_COST = 3.0  # For a line that joins the end of one clause to the start of the next.
STRANDED_WORD_COST = 4.0  # For a line that ends with the first word of the next phrase.


@dataclass(frozen=True)
class Layout:
    lines: Lines = ()
    cost: float = 0.0

    def extend(self, other: "Layout") -> "Layout":
        return Layout(self.lines + other.lines, self.cost + other.cost)


def list_layouts(statement: Statement) -> list[Layout]:
    """Return the cheapest layout of statement for each possible line count."""
    words = statement.words
    offsets = [0, *accumulate(count_syllables(word.text) for word in words)]
    layouts_by_end = [[Layout()]]
    for end in range(1, len(words) + 1):
        layouts: list[Layout] = []
        for start in range(end):
            is_candidate = (
                layouts_by_end[start] and offsets[end] - offsets[start] <= MAX_LINE_SYLLABLES
            )
            if is_candidate and (line := build_line(statement, start, end)):
                layouts.extend(layout.extend(line) for layout in layouts_by_end[start])
        layouts_by_end.append(keep_cheapest(layouts))
    return layouts_by_end[-1]


def build_line(statement: Statement, start: int, end: int) -> Layout | None:
    text = " ".join(word.text for word in statement.words[start:end]).rstrip(",")
    syllable_count = count_syllables(text)
    if not MIN_LINE_SYLLABLES <= syllable_count <= MAX_LINE_SYLLABLES:
        return None
    start_cost, *inner_costs = (word.break_cost for word in statement.words[start:end])
    end_cost = statement.words[end].break_cost if end < len(statement.words) else 0
    # A line should not run across a stronger boundary than those at its own ends.
    straddle = max(start_cost, end_cost) - min(inner_costs, default=math.inf)
    crosses_clause = min(inner_costs, default=math.inf) <= MAX_CLAUSE_BREAK_COST < start_cost
    has_stranded_word = inner_costs and inner_costs[-1] < end_cost - 1
    return Layout(
        (text,),
        start_cost**BREAK_COST_EXPONENT
        + max(straddle, 0) * STRADDLE_WEIGHT
        + (STRANDED_WORD_COST if has_stranded_word else 0)
        + (CROSSED_CLAUSE_COST if crosses_clause else 0)
        + LENGTH_COSTS.get(syllable_count, 0),
    )


def keep_cheapest(layouts: list[Layout]) -> list[Layout]:
    by_falling_cost = sorted(layouts, key=lambda layout: -layout.cost)
    return list({len(layout.lines): layout for layout in by_falling_cost}.values())
