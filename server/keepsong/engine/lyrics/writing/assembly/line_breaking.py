"""Division of a statement into singable lines."""

import math
from bisect import bisect_left, bisect_right
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate

from keepsong.engine.lyrics.writing.assembly.length_costs import get_pairing_cost
from keepsong.engine.lyrics.writing.bank.phrases import Lines
from keepsong.engine.lyrics.writing.prosody import (
    MAX_LINE_SYLLABLES,
    MIN_LINE_SYLLABLES,
    count_syllables,
)
from keepsong.engine.lyrics.writing.stories.model import Statement, StoryWord

MIN_STORY_LINE_SYLLABLES = 4  # A short line sings better than a break inside a phrase.
# The cost of a line by its syllable count. Lines of 7 to 10 syllables sing best.
LENGTH_COSTS = {4: 4.5, 5: 0.9, 6: 0.3, 11: 0.4, 12: 1.2, 13: 2.2}
BREAK_COST_EXPONENT = 1.35  # Makes a break inside a phrase worse than a missing rhyme.
STRADDLE_WEIGHT = 2.0
MAX_CLAUSE_BREAK_COST = 0.5
CROSSED_CLAUSE_COST = 3.0  # For a line that joins the end of one clause to the start of the next.
STRANDED_WORD_COST = 4.0  # For a line that ends with the first word of the next phrase.
JOINED_SENTENCES_COST = 1.5
DANGLING_LINE_COST = 2.5
MAX_DANGLING_WORDS = 3
# No saving in lines or gain in rhyme is worth a layout that is this much worse than the best.
MAX_EXTRA_LAYOUT_COST = 5.0
# Layouts with one line count end their lines with different words, so only some can be rhymed.
MAX_ALTERNATIVE_COUNT = 2
MAX_EXTRA_ALTERNATIVE_COST = 1.5
UNEVENNESS_WEIGHT = 0.5


@dataclass(frozen=True)
class Layout:
    lines: Lines = ()
    cost: float = 0.0  # Of the breaks and of each line's length.

    @property
    def total_cost(self) -> float:
        """The sum of cost and the cost of each pair's difference in length."""
        unevenness = sum(map(get_pairing_cost, self.lines[::2], self.lines[1::2]))
        return self.cost + unevenness * UNEVENNESS_WEIGHT

    def extend(self, other: "Layout") -> "Layout":
        return Layout(self.lines + other.lines, self.cost + other.cost)


def list_layouts(statement: Statement) -> list[Layout]:
    """Return the cheapest layouts of statement for each line count that breaks it well."""
    # The sums are approximate, since "June 3" is longer than its two words.
    offsets = [0, *accumulate(count_syllables(word.text) for word in statement.words)]
    layouts_by_end = [[Layout()]]
    for end in range(1, len(offsets)):
        layouts: list[Layout] = []
        for start in list_line_starts(offsets, end):
            if layouts_by_end[start] and (line := build_line(statement, start, end)):
                layouts.extend(layout.extend(line) for layout in layouts_by_end[start])
        layouts_by_end.append(keep_cheapest(layouts))
    return layouts_by_end[-1]


def list_line_starts(offsets: list[int], end: int) -> range:
    """Return the indexes at which a line can start if it ends before the word at end."""
    min_length = MIN_STORY_LINE_SYLLABLES - 1
    if 0 < offsets[-1] - offsets[end] < min_length:
        return range(0)
    first_start = bisect_left(offsets, offsets[end] - MAX_LINE_SYLLABLES)
    return range(first_start, bisect_right(offsets, offsets[end] - min_length))


def build_line(statement: Statement, start: int, end: int) -> Layout | None:
    words = statement.words[start:end]
    text = " ".join(word.text for word in words).rstrip(",")
    end_cost = statement.words[end].break_cost if end < len(statement.words) else 0
    cost = get_boundary_cost([word.break_cost for word in words], end_cost)
    syllable_count = count_syllables(text)
    if not MIN_STORY_LINE_SYLLABLES <= syllable_count <= MAX_LINE_SYLLABLES:
        return None
    cost += DANGLING_LINE_COST * is_dangling(words, syllable_count)
    return Layout((text,), cost + LENGTH_COSTS.get(syllable_count, 0))


def is_dangling(words: Sequence[StoryWord], syllable_count: int) -> bool:
    """Return True for a line such as "on the balcony", a short remainder of the previous one."""
    is_short = len(words) <= MAX_DANGLING_WORDS or syllable_count <= MIN_LINE_SYLLABLES
    return is_short and words[0].break_cost > MAX_CLAUSE_BREAK_COST


def get_boundary_cost(break_costs: list[float], end_cost: float) -> float:
    """Return the cost of a line whose words have break_costs, before a word with end_cost."""
    start_cost, *inner_costs = break_costs
    # A line should not run across a stronger boundary than those at its own ends.
    straddle = max(start_cost, end_cost) - min(inner_costs, default=math.inf)
    crosses_clause = min(inner_costs, default=math.inf) <= MAX_CLAUSE_BREAK_COST < start_cost
    has_stranded_word = inner_costs and inner_costs[-1] < end_cost - 1
    return (
        math.pow(start_cost, BREAK_COST_EXPONENT)
        + max(straddle, 0) * STRADDLE_WEIGHT
        + (STRANDED_WORD_COST if has_stranded_word else 0)
        + (JOINED_SENTENCES_COST if 0 in inner_costs else 0)
        + (CROSSED_CLAUSE_COST if crosses_clause else 0)
    )


def keep_cheapest(layouts: list[Layout]) -> list[Layout]:
    """Return the cheapest few of layouts for each line count, if they are near the best cost."""
    ranked = sorted(layouts, key=lambda layout: layout.total_cost)
    max_cost = min((layout.cost for layout in layouts), default=0) + MAX_EXTRA_LAYOUT_COST
    by_line_count = defaultdict[int, list[Layout]](list)
    for layout in ranked:
        if layout.cost <= max_cost:
            by_line_count[len(layout.lines)].append(layout)
    return [layout for group in by_line_count.values() for layout in list_alternatives(group)]


def list_alternatives(layouts: list[Layout]) -> list[Layout]:
    """Return the first few of layouts whose breaks are nearly as good as the best."""
    max_cost = min(layout.cost for layout in layouts) + MAX_EXTRA_ALTERNATIVE_COST
    return [layout for layout in layouts if layout.cost <= max_cost][:MAX_ALTERNATIVE_COUNT]
