"""Turns onsets into note lengths: legato words, rests at commas, held line ends and breaths."""

import math
from collections.abc import Sequence
from typing import NamedTuple

from keepsong.engine.composition.context import SongContext
from keepsong.engine.composition.form.model import LineSlot, SectionPlan
from keepsong.engine.composition.notation import EIGHTH, SIXTEENTH
from keepsong.engine.composition.rhythm.model import LineRhythm
from keepsong.engine.composition.rhythm.prosody import SyllableProsody, analyze_prosody
from keepsong.engine.composition.style.schema import Theme

HOLD_SECONDS = {Theme.VERSE: 1.1, Theme.PRE_CHORUS: 1.3, Theme.CHORUS: 1.35, Theme.BRIDGE: 1.5}
SECTION_END_HOLD_SECONDS = 2.0
RAPPED_HOLD_SECONDS = 0.6
RAPPED_SECTION_END_HOLD_SECONDS = 0.85
REDUCED_ENDING_SECONDS = 0.45
MIN_CLAUSE_END_SECONDS = 0.65  # A shorter clause end has no room for a rest.
MAX_BREATH_SHARE = 1 / 3


class TimedSyllable(NamedTuple):
    start_beat: float  # From the start of the section.
    end_beat: float
    prosody: SyllableProsody


def time_section(
    section: SectionPlan, rhythms: Sequence[LineRhythm], context: SongContext
) -> list[list[TimedSyllable]]:
    beat_seconds = context.tempo_map.beat_seconds
    line_onsets = [
        [slot.start_beat + beat for beat in rhythm.onset_beats]
        for slot, rhythm in zip(section.slots, rhythms, strict=True)
    ]
    next_entry_beats = [*(onsets[0] for onsets in line_onsets[1:]), section.beat_count]
    lines = []
    for slot, onsets, entry_beat in zip(section.slots, line_onsets, next_entry_beats, strict=True):
        release_beat = _find_release_beat(onsets[-1], slot, section, context)
        end_beats = [*onsets[1:], min(release_beat, find_breath_beat(onsets[-1], entry_beat))]
        *inner, last = map(TimedSyllable, onsets, end_beats, analyze_prosody(slot.line))
        syllables = [*(_add_clause_rest(syllable, beat_seconds) for syllable in inner), last]
        lines.append([_shorten_reduced_ending(syllable, beat_seconds) for syllable in syllables])
    return lines


def find_breath_beat(last_onset_beat: float, next_entry_beat: float) -> float:
    """Return the beat by which a line must end to leave a breath before the next one."""
    return next_entry_beat - min(EIGHTH, MAX_BREATH_SHARE * (next_entry_beat - last_onset_beat))


def holds_last_syllable(section: SectionPlan, slot: LineSlot) -> bool:
    return not (section.is_rapped or analyze_prosody(slot.line)[-1].is_reduced)


def _get_hold_seconds(section: SectionPlan, is_last_line: bool) -> float:
    if section.is_rapped:
        return RAPPED_SECTION_END_HOLD_SECONDS if is_last_line else RAPPED_HOLD_SECONDS
    return SECTION_END_HOLD_SECONDS if is_last_line else HOLD_SECONDS[section.theme]


def _find_release_beat(
    onset_beat: float, slot: LineSlot, section: SectionPlan, context: SongContext
) -> float:
    """Return the end of a line's held note, which stops where the next line's harmony starts."""
    hold_seconds = _get_hold_seconds(section, slot is section.slots[-1])
    hold_beats = (
        context.style.mood.note_length_factor * hold_seconds / context.tempo_map.beat_seconds
    )
    end_beat = onset_beat + max(1, round(hold_beats / section.step_beats)) * section.step_beats
    slot_end_beat = slot.start_beat + slot.beat_count
    return min(end_beat, slot_end_beat) if math.ceil(onset_beat) < slot_end_beat else end_beat


def _add_clause_rest(syllable: TimedSyllable, beat_seconds: float) -> TimedSyllable:
    seconds = (syllable.end_beat - syllable.start_beat) * beat_seconds
    prosody = syllable.prosody
    if prosody.ends_clause and not prosody.is_name_stress and seconds >= MIN_CLAUSE_END_SECONDS:
        return syllable._replace(end_beat=find_breath_beat(syllable.start_beat, syllable.end_beat))
    return syllable


def _shorten_reduced_ending(syllable: TimedSyllable, beat_seconds: float) -> TimedSyllable:
    if not (syllable.prosody.is_reduced and syllable.prosody.ends_clause):
        return syllable
    beat_count = round(REDUCED_ENDING_SECONDS / beat_seconds / SIXTEENTH) * SIXTEENTH
    return syllable._replace(end_beat=min(syllable.end_beat, syllable.start_beat + beat_count))
