"""Lays the lines of a section out in bars, at densities from broad to packed."""

import math
from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import accumulate

from keepsong.engine.composition.form.line_size import FULL_TAIL_STEPS, LineSize
from keepsong.engine.composition.form.model import LineSlot, SectionPlan
from keepsong.engine.composition.form.outline import OutlineSection
from keepsong.engine.composition.notation import BEATS_PER_BAR, EIGHTH

FULL_PHRASE_STEPS = 16
BLUES_PHRASE_BEATS = 16
BLUES_LINE_BEATS = 8
# The number of lines in each four-bar phrase of a blues, by the section's line count. A phrase
# with one line leaves two bars for an instrument's response.
BLUES_PHRASE_LINE_COUNTS = {3: (1, 1, 1), 4: (2, 1, 1), 5: (2, 2, 1), 7: (2, 2, 2, 1)}


@dataclass(frozen=True)
class Pacing:
    """Rules for the length of a line's slot, in steps. A step is the usual syllable length."""

    multiple_steps: int  # The slot length is a multiple of this.
    padding_share: float  # The share of a line's padding_steps that the slot has room for.
    tail_steps: int  # Room for holding the last note and breathing.
    is_paired: bool = False  # Both lines of a couplet get one length, of a full phrase or more.
    step_beats: float = EIGHTH
    is_twelve_bar: bool = False


BROAD = Pacing(32, padding_share=1, tail_steps=FULL_TAIL_STEPS, is_paired=True)
RELAXED = Pacing(8, padding_share=0.75, tail_steps=FULL_TAIL_STEPS, is_paired=True)
SQUARE = Pacing(16, padding_share=0, tail_steps=FULL_TAIL_STEPS, is_paired=True)
TWELVE_BAR = replace(SQUARE, is_twelve_bar=True)
COMPACT = Pacing(4, padding_share=0.75, tail_steps=2)
DENSE = Pacing(2, padding_share=0.5, tail_steps=2)
PACKED = Pacing(2, padding_share=0, tail_steps=1)


def lay_out_section(section: OutlineSection, pacing: Pacing) -> SectionPlan:
    group_size = 2 if pacing.is_paired else 1
    beat_counts: list[float] = []
    for index in range(0, len(section.lines), group_size):
        group = section.line_sizes[index : index + group_size]
        beat_counts += [_count_slot_steps(group, pacing) * pacing.step_beats] * len(group)
    spacings = _add_blues_responses(beat_counts) if pacing.is_twelve_bar else beat_counts
    start_beats = accumulate(spacings[:-1], initial=0.0)
    return SectionPlan(
        section.kind,
        section.theme,
        bar_count=math.ceil(sum(spacings) / BEATS_PER_BAR),
        slots=tuple(map(LineSlot, section.lines, start_beats, beat_counts)),
        step_beats=pacing.step_beats,
        is_twelve_bar=pacing.is_twelve_bar,
    )


def _count_slot_steps(sizes: Sequence[LineSize], pacing: Pacing) -> int:
    """The lines of a couplet share their padding, because a pickup moves the boundary."""
    syllable_counts = [size.syllable_count for size in sizes]
    padding_steps = pacing.padding_share * sum(size.padding_steps for size in sizes)
    mean_steps = math.floor((sum(syllable_counts) + padding_steps) / len(sizes))
    required_steps = max(mean_steps, *syllable_counts) + pacing.tail_steps
    if pacing.is_paired:
        required_steps = max(required_steps, FULL_PHRASE_STEPS)
    return math.ceil(required_steps / pacing.multiple_steps) * pacing.multiple_steps


def _add_blues_responses(beat_counts: list[float]) -> list[float]:
    """Return the beats from each line's start to the next one's, in a 12- or 16-bar blues."""
    line_counts = BLUES_PHRASE_LINE_COUNTS.get(len(beat_counts))
    if line_counts is None or max(beat_counts) > BLUES_LINE_BEATS:
        return beat_counts
    return [BLUES_PHRASE_BEATS / count for count in line_counts for _ in range(count)]
