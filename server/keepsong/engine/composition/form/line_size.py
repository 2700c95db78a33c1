"""How much time a line needs, in steps. A step is the usual length of a syllable."""

from itertools import pairwise
from typing import NamedTuple

from keepsong.engine.pronunciation.model import PronouncedLine

FULL_TAIL_STEPS = 3  # For a held last note and a breath.


class LineSize(NamedTuple):
    syllable_count: int
    padding_steps: int  # These put every stress on an even step, and hold the name.

    @property
    def natural_steps(self) -> int:
        return self.syllable_count + self.padding_steps + FULL_TAIL_STEPS


def measure_line(line: PronouncedLine) -> LineSize:
    syllables = line.syllables
    stress_indexes = [index for index, syllable in enumerate(syllables) if syllable.is_stressed]
    odd_gap_count = sum((second - first) % 2 for first, second in pairwise(stress_indexes))
    return LineSize(len(syllables), odd_gap_count + any(word.is_name for word in line.words))
