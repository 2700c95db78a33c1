"""The step notation of the data files.

Each character is a sixteenth note: "." is a rest, "-" extends the previous hit, and any other
character starts a hit. Spaces and "|" only aid reading.
"""

import re
from functools import cache
from typing import NamedTuple

from keepsong.engine.composition.notation import SIXTEENTH

HIT = re.compile(r"[^.-]-*")


class Hit(NamedTuple):
    start_beat: float
    end_beat: float
    symbol: str


class Pattern(NamedTuple):
    hits: tuple[Hit, ...]
    beat_count: float


@cache
def parse_pattern(text: str) -> Pattern:
    steps = text.replace(" ", "").replace("|", "")
    hits = tuple(
        Hit(match.start() * SIXTEENTH, match.end() * SIXTEENTH, match[0][0])
        for match in HIT.finditer(steps)
    )
    return Pattern(hits, len(steps) * SIXTEENTH)


def repeat_pattern(text: str, start_beat: float, end_beat: float) -> list[Hit]:
    """Loop the pattern from start_beat, and cut it off at end_beat."""
    pattern = parse_pattern(text)
    hits: list[Hit] = []
    offset = start_beat
    while pattern.hits and offset < end_beat:
        hits += (
            Hit(offset + hit.start_beat, min(offset + hit.end_beat, end_beat), hit.symbol)
            for hit in pattern.hits
            if offset + hit.start_beat < end_beat
        )
        offset += pattern.beat_count
    return hits
