"""Sets the lines of a section to rhythms, dividing its time between holds and pickups."""

import math
from collections.abc import Sequence

from keepsong.engine.composition.context import SongContext
from keepsong.engine.composition.form.line_size import measure_line
from keepsong.engine.composition.form.model import SECTION_PICKUP_BEATS, SectionPlan
from keepsong.engine.composition.notation import ChordChart
from keepsong.engine.composition.rhythm.line_search import fit_line_rhythm
from keepsong.engine.composition.rhythm.model import LineRhythm, LineWindow
from keepsong.engine.composition.rhythm.phrasing import holds_last_syllable
from keepsong.engine.composition.rhythm.prosody import (
    analyze_prosody,
    list_stress_indexes,
)

MIN_LINE_GAP_STEPS = 2  # From a line's last onset to the next line's first.
MAX_PICKUP_STEPS = 4
USUAL_PICKUP_STEPS = 2


def fit_section_rhythms(
    section: SectionPlan,
    line_motifs: Sequence[Sequence[LineRhythm]],
    chart: ChordChart,
    context: SongContext,
) -> list[LineRhythm]:
    """Return a rhythm for each slot of section, based on the best of that line's motifs."""
    rhythms = []
    previous_onset_beat = -math.inf
    follows_held_note = False
    limits = _list_line_limits(section, line_motifs)
    change_beats = chart.list_abrupt_change_beats()
    for index, slot in enumerate(section.slots):
        latest_beat, next_entry_beat = limits[index]
        earliest_beat = max(
            section.earliest_entry_beat,
            slot.start_beat - MAX_PICKUP_STEPS * section.step_beats,
            previous_onset_beat + MIN_LINE_GAP_STEPS * section.step_beats,
        )
        window = LineWindow(
            earliest_beat,
            latest_beat,
            previous_onset_beat,
            follows_held_note,
            next_entry_beat,
            change_beats,
        )
        rhythms.append(fit_line_rhythm(slot, line_motifs[index], window, section, context))
        previous_onset_beat = slot.start_beat + rhythms[-1].onset_beats[-1]
        follows_held_note = holds_last_syllable(section, slot)
    return rhythms


def _list_line_limits(
    section: SectionPlan, line_motifs: Sequence[Sequence[LineRhythm]]
) -> list[tuple[float, float]]:
    """Return each line's latest onset and the expected entry of the line after it.

    The latest onset leaves every later line one step for each syllable.
    """
    step_beats = section.step_beats
    latest_entry_beat = section.beat_count - SECTION_PICKUP_BEATS
    expected_entry_beat = latest_entry_beat
    limits = []
    for slot, motifs in zip(reversed(section.slots), reversed(line_motifs), strict=True):
        slot_end_beat = slot.start_beat + slot.beat_count
        latest_beat = min(latest_entry_beat - MIN_LINE_GAP_STEPS * step_beats, slot_end_beat)
        limits.append((latest_beat, expected_entry_beat))
        latest_entry_beat = latest_beat - (len(slot.line.syllables) - 1) * step_beats
        natural_entry_beat = (
            expected_entry_beat - measure_line(slot.line).natural_steps * step_beats
        )
        pickup_beats = list_stress_indexes(analyze_prosody(slot.line))[0] * step_beats
        pickup_beats -= min(motif.stress_beats[0] for motif in motifs)
        # A line's last note ends with its slot, so it cannot use a much later entry.
        pickup_beats = max(pickup_beats, slot.start_beat - natural_entry_beat, -step_beats)
        expected_entry_beat = slot.start_beat - min(pickup_beats, USUAL_PICKUP_STEPS * step_beats)
    return limits[::-1]
