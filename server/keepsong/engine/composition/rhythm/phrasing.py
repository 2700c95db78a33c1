"""Turns onsets into note lengths: legato words, rests at commas, held line ends and breaths."""

import math
from collections.abc import Sequence
from typing import NamedTuple

from keepsong.engine.composition.form.model import SectionPlan
from keepsong.engine.composition.notation import EIGHTH
from keepsong.engine.composition.rhythm.model import LineRhythm
from keepsong.engine.composition.rhythm.prosody import SyllableProsody, analyze_prosody
from keepsong.engine.composition.style.schema import Theme

HOLD_SECONDS = {Theme.VERSE: 1.0, Theme.PRE_CHORUS: 1.3, Theme.CHORUS: 1.4, Theme.BRIDGE: 1.5}
SECTION_END_HOLD_SECONDS = 2.0
RAPPED_HOLD_SECONDS = 0.45
RAPPED_SECTION_END_HOLD_SECONDS = 0.75
MIN_CLAUSE_END_SECONDS = 0.75  # A shorter clause end has no room for a rest.
MAX_BREATH_SHARE = 1 / 3


class TimedSyllable(NamedTuple):
    start_beat: float  # From the start of the section.
    end_beat: float
    prosody: SyllableProsody


def time_section(
    section: SectionPlan, rhythms: Sequence[LineRhythm], beat_seconds: float
) -> list[list[TimedSyllable]]:
    line_onsets = [
        [slot.start_beat + beat for beat in rhythm.onset_beats]
        for slot, rhythm in zip(section.slots, rhythms, strict=True)
    ]
    lines = []
    for index, (slot, onsets) in enumerate(zip(section.slots, line_onsets, strict=True)):
        is_last = index == len(line_onsets) - 1
        next_entry_beat = section.beat_count if is_last else line_onsets[index + 1][0]
        hold_eighths = round(_get_hold_seconds(section, is_last) / beat_seconds / EIGHTH)
        held_end_beat = _limit_hold(
            onsets[-1], max(1, hold_eighths) * EIGHTH, slot.start_beat + slot.beat_count
        )
        end_beat = min(held_end_beat, find_breath_beat(onsets[-1], next_entry_beat))
        syllables = list(
            map(TimedSyllable, onsets, [*onsets[1:], end_beat], analyze_prosody(slot.line))
        )
        lines.append(
            [
                *(_add_clause_rest(syllable, beat_seconds) for syllable in syllables[:-1]),
                syllables[-1],
            ]
        )
    return lines


def find_breath_beat(last_onset_beat: float, next_entry_beat: float) -> float:
    """Return the beat by which a line must end to leave a breath before the next one."""
    return next_entry_beat - min(EIGHTH, MAX_BREATH_SHARE * (next_entry_beat - last_onset_beat))


def _get_hold_seconds(section: SectionPlan, is_last_line: bool) -> float:
    if section.is_rapped:
        return RAPPED_SECTION_END_HOLD_SECONDS if is_last_line else RAPPED_HOLD_SECONDS
    return SECTION_END_HOLD_SECONDS if is_last_line else HOLD_SECONDS[section.theme]


def _limit_hold(onset_beat: float, hold_beats: float, slot_end_beat: float) -> float:
    """Release at the end of the slot, where the harmony changes, if that leaves a whole beat."""
    end_beat = onset_beat + hold_beats
    return min(end_beat, slot_end_beat) if math.ceil(onset_beat) < slot_end_beat else end_beat


def _add_clause_rest(syllable: TimedSyllable, beat_seconds: float) -> TimedSyllable:
    seconds = (syllable.end_beat - syllable.start_beat) * beat_seconds
    prosody = syllable.prosody
    if prosody.ends_clause and not prosody.is_name_stress and seconds >= MIN_CLAUSE_END_SECONDS:
        return syllable._replace(end_beat=find_breath_beat(syllable.start_beat, syllable.end_beat))
    return syllable
