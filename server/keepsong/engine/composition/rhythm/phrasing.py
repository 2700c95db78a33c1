"""Turns onsets into note lengths: legato words, rests at commas, held line ends and breaths."""

import math
from collections.abc import Sequence
from typing import NamedTuple

from keepsong.engine.composition.form.model import LineSlot, SectionPlan
from keepsong.engine.composition.notation import EIGHTH
from keepsong.engine.composition.rhythm.model import LineRhythm
from keepsong.engine.composition.rhythm.prosody import SyllableProsody, analyze_prosody
from keepsong.engine.composition.style.schema import Theme

HOLD_SECONDS = {Theme.VERSE: 1.15, Theme.PRE_CHORUS: 1.3, Theme.CHORUS: 1.4, Theme.BRIDGE: 1.5}
SECTION_END_HOLD_SECONDS = 2.0
RAPPED_HOLD_SECONDS = 0.6
RAPPED_SECTION_END_HOLD_SECONDS = 0.85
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
    next_entry_beats = [*(onsets[0] for onsets in line_onsets[1:]), section.beat_count]
    lines = []
    for slot, onsets, entry_beat in zip(section.slots, line_onsets, next_entry_beats, strict=True):
        release_beat = _find_release_beat(onsets[-1], slot, section, beat_seconds)
        end_beats = [*onsets[1:], min(release_beat, find_breath_beat(onsets[-1], entry_beat))]
        *inner, last = map(TimedSyllable, onsets, end_beats, analyze_prosody(slot.line))
        lines.append([*(_add_clause_rest(syllable, beat_seconds) for syllable in inner), last])
    return lines


def find_breath_beat(last_onset_beat: float, next_entry_beat: float) -> float:
    """Return the beat by which a line must end to leave a breath before the next one."""
    return next_entry_beat - min(EIGHTH, MAX_BREATH_SHARE * (next_entry_beat - last_onset_beat))


def _get_hold_seconds(section: SectionPlan, is_last_line: bool) -> float:
    if section.is_rapped:
        return RAPPED_SECTION_END_HOLD_SECONDS if is_last_line else RAPPED_HOLD_SECONDS
    return SECTION_END_HOLD_SECONDS if is_last_line else HOLD_SECONDS[section.theme]


def _find_release_beat(
    onset_beat: float, slot: LineSlot, section: SectionPlan, beat_seconds: float
) -> float:
    """Return the end of a line's held note, which stops where the next line's harmony starts."""
    hold_beats = _get_hold_seconds(section, slot is section.slots[-1]) / beat_seconds
    end_beat = onset_beat + max(1, round(hold_beats / section.step_beats)) * section.step_beats
    slot_end_beat = slot.start_beat + slot.beat_count
    return min(end_beat, slot_end_beat) if math.ceil(onset_beat) < slot_end_beat else end_beat


def _add_clause_rest(syllable: TimedSyllable, beat_seconds: float) -> TimedSyllable:
    seconds = (syllable.end_beat - syllable.start_beat) * beat_seconds
    prosody = syllable.prosody
    if prosody.ends_clause and not prosody.is_name_stress and seconds >= MIN_CLAUSE_END_SECONDS:
        return syllable._replace(end_beat=find_breath_beat(syllable.start_beat, syllable.end_beat))
    return syllable
