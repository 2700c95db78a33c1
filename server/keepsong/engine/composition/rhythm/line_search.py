"""Finds the rhythm that best reconciles a line's stresses with a motif."""

from collections.abc import Sequence
from itertools import groupby, pairwise

import numpy as np
from numpy.typing import NDArray

from keepsong.engine.composition.context import SongContext
from keepsong.engine.composition.form.model import LineSlot, SectionPlan
from keepsong.engine.composition.limits import MIN_CLEAR_NOTE_SECONDS
from keepsong.engine.composition.rhythm.grid import RhythmGrid
from keepsong.engine.composition.rhythm.model import LineRhythm, LineWindow
from keepsong.engine.composition.rhythm.phrasing import holds_last_syllable
from keepsong.engine.composition.rhythm.prosody import (
    SyllableProsody,
    analyze_prosody,
    list_stress_indexes,
)
from keepsong.engine.composition.search import FORBIDDEN_COST, Costs, find_cheapest_path
from keepsong.engine.composition.style.schema import Theme
from keepsong.engine.options import Tempo

SYLLABLE_SECONDS = {
    Theme.VERSE: 0.29,
    Theme.PRE_CHORUS: 0.33,
    Theme.CHORUS: 0.4,
    Theme.BRIDGE: 0.38,
}
RAPPED_SYLLABLE_SECONDS = 0.2
MAX_USUAL_SYLLABLE_SECONDS = 0.55
MIN_SLOW_SYLLABLE_SECONDS = 0.24
SUNG_SLOT_SHARE = (
    0.42  # Outside a verse, short lines stretch to fill about this much of their slot.
)

# The cost of the time between one line's last onset and the next line's first.
LINE_GAP_STEPS = (0, 2, 3, 4, 5, 7)
LINE_GAP_COSTS = (24.0, 8.0, 3.5, 1.2, 0.5, 0.0)
UNHELD_LINE_GAP_COSTS = (8.0, 2.0, 0.6, 0.0, 0.0, 0.0)

LATEST_ENTRY_BEAT = 4
OFF_MOTIF_COST = 0.55
STRESS_SHIFT_COST_PER_STEP = 0.5
LATE_VERSE_ENTRY_WEIGHT = 0.3  # A short verse line enters later, and so keeps speech rhythm.
EARLY_CADENCE_COST = 0.8  # For each step. A line with one stress is exempt.
EARLY_FINAL_CADENCE_COST = 4.0
# Each pair is for a genre syncopation of 0 and of 1.
PLANNED_SYNCOPATION_COSTS = (0.4, -0.5)
UNPLANNED_SYNCOPATION_COSTS = (2.8, 0.9)
MAX_SYNCOPATED_STRESS_COUNT = 1
EXTRA_SYNCOPATION_COST = 1.5
MAX_EVEN_RUN_LENGTH = 4
EVEN_RUN_COST_PER_NOTE = 0.5
EVEN_LINE_COST = 2.0
# The search is cubic in the syllable count. Only a single long number or name exceeds this.
MAX_SEARCHED_SYLLABLE_COUNT = 32


def fit_line_rhythm(
    slot: LineSlot,
    motifs: Sequence[LineRhythm],
    window: LineWindow,
    section: SectionPlan,
    context: SongContext,
) -> LineRhythm:
    syllables = analyze_prosody(slot.line)
    if len(syllables) > MAX_SEARCHED_SYLLABLE_COUNT:
        beats = [
            window.earliest_beat + index * section.step_beats for index in range(len(syllables))
        ]
    else:
        search = _LineSearch(syllables, slot, window, section, context)
        _, beats = min(
            search.fit_motif(motif.fit_slot(slot.beat_count, section.step_beats))
            for motif in motifs
        )
    onset_beats = tuple(beat - slot.start_beat for beat in beats)
    stress_beats = tuple(onset_beats[index] for index in list_stress_indexes(syllables))
    return LineRhythm(onset_beats, stress_beats, slot.beat_count)


class _LineSearch:
    def __init__(
        self,
        syllables: Sequence[SyllableProsody],
        slot: LineSlot,
        window: LineWindow,
        section: SectionPlan,
        context: SongContext,
    ) -> None:
        self._syllables = syllables
        self._stress_indexes = list_stress_indexes(syllables)
        is_slow = context.style.tempo_id is Tempo.SLOW and not section.is_rapped
        min_note_seconds = MIN_SLOW_SYLLABLE_SECONDS if is_slow else MIN_CLEAR_NOTE_SECONDS
        self._grid = RhythmGrid(window, section.step_beats, min_note_seconds, context.tempo_map)
        self._relative_beats = self._grid.beats - slot.start_beat
        self._usual_seconds = _compute_usual_seconds(slot, section, context)
        self._late_entry_weight = LATE_VERSE_ENTRY_WEIGHT if section.theme is Theme.VERSE else 1.0
        self._syncopation = context.style.genre.syncopation
        self._onset_costs = self._compute_onset_costs(window, holds_last_syllable(section, slot))
        self._onset_costs[self._stress_indexes[-1]] += self._compute_cadence_costs(slot, section)

    def fit_motif(self, motif: LineRhythm) -> tuple[float, list[float]]:
        """Return the cost of the best rhythm for motif, and its onsets in section beats."""
        grid = self._grid
        syncopation_costs = self._compute_syncopation_costs(motif)
        onset_costs = self._onset_costs + self._compute_motif_costs(motif)
        onset_costs[-1] += grid.compute_last_onset_costs(self._syllables[-1], syncopation_costs)
        length_costs = {
            syllable: grid.compute_length_costs(syllable, self._usual_seconds, syncopation_costs)
            for syllable in set(self._syllables[:-1])
        }
        path = find_cheapest_path(
            list(onset_costs), [length_costs[syllable] for syllable in self._syllables[:-1]]
        )
        beats = grid.beats[path.states].tolist()
        line_cost = _compute_monotony_cost(beats) + self._compute_extra_syncopation_cost(beats)
        return path.cost + line_cost, beats

    def _compute_extra_syncopation_cost(self, onset_beats: Sequence[float]) -> float:
        """Penalize a line with several stresses off the pulse, which obscures its meter."""
        pulse_beats = 2 * self._grid.step_beats
        count = sum(onset_beats[index] % pulse_beats != 0 for index in self._stress_indexes)
        return EXTRA_SYNCOPATION_COST * max(0, count - MAX_SYNCOPATED_STRESS_COUNT)

    def _compute_motif_costs(self, motif: LineRhythm) -> Costs:
        """Draw every syllable to an onset of motif, and the outer stresses to those of motif."""
        costs = np.zeros_like(self._onset_costs)
        costs += OFF_MOTIF_COST * ~_find_onsets(self._relative_beats, motif)
        first_index, last_index = self._stress_indexes[0], self._stress_indexes[-1]
        cost_per_beat = STRESS_SHIFT_COST_PER_STEP / self._grid.step_beats
        delays = self._relative_beats - motif.stress_beats[0]
        costs[first_index] += cost_per_beat * np.maximum(-delays, self._late_entry_weight * delays)
        if last_index != first_index:
            costs[last_index] += cost_per_beat * np.abs(
                self._relative_beats - motif.stress_beats[-1]
            )
        return costs

    def _compute_syncopation_costs(self, motif: LineRhythm) -> Costs:
        """A syncopation is cheap only where motif has an onset with none on the next step."""
        is_planned = _find_onsets(self._relative_beats, motif)
        is_planned &= ~_find_onsets(self._relative_beats + self._grid.step_beats, motif)
        return np.where(
            is_planned,
            np.interp(self._syncopation, (0, 1), PLANNED_SYNCOPATION_COSTS),
            np.interp(self._syncopation, (0, 1), UNPLANNED_SYNCOPATION_COSTS),
        )

    def _compute_onset_costs(self, window: LineWindow, is_held: bool) -> Costs:
        grid = self._grid
        steps_before = (grid.beats - window.previous_onset_beat) / grid.step_beats
        steps_after = (window.next_entry_beat - grid.beats) / grid.step_beats
        costs = np.array([grid.compute_onset_costs(syllable) for syllable in self._syllables])
        costs[0] += _compute_gap_costs(steps_before, window.follows_held_note)
        costs[0] += FORBIDDEN_COST * (self._relative_beats > LATEST_ENTRY_BEAT)
        costs[-1] += _compute_gap_costs(steps_after, is_held)
        return costs

    def _compute_cadence_costs(self, slot: LineSlot, section: SectionPlan) -> Costs:
        """The cadence waits for the phrase's closing chord, halfway through the slot."""
        early_steps = (slot.beat_count / 2 - self._relative_beats) / section.step_beats - 1
        cost_per_step = EARLY_CADENCE_COST if len(self._stress_indexes) > 1 else 0.0
        if slot is section.slots[-1]:
            cost_per_step = EARLY_FINAL_CADENCE_COST
        early_costs: Costs = cost_per_step * early_steps.clip(min=0)
        return self._grid.compute_cadence_costs() + early_costs


def _find_onsets(beats: NDArray[np.floating], motif: LineRhythm) -> NDArray[np.bool]:
    return np.array([beat in motif.onset_beats for beat in beats.tolist()])


def _compute_gap_costs(step_counts: Costs, is_held: bool) -> Costs:
    """is_held states whether the earlier of the two lines holds its last syllable."""
    return np.interp(
        step_counts, LINE_GAP_STEPS, LINE_GAP_COSTS if is_held else UNHELD_LINE_GAP_COSTS
    )


def _compute_usual_seconds(slot: LineSlot, section: SectionPlan, context: SongContext) -> float:
    """Return the preferred length of an unstressed syllable."""
    beat_seconds = context.tempo_map.beat_seconds
    speech_seconds = (
        RAPPED_SYLLABLE_SECONDS if section.is_rapped else SYLLABLE_SECONDS[section.theme]
    )
    slot_share = 0 if section.theme is Theme.VERSE else SUNG_SLOT_SHARE
    stretched_seconds = slot_share * slot.beat_count * beat_seconds / len(slot.line.syllables)
    usual_seconds = max(speech_seconds, min(stretched_seconds, MAX_USUAL_SYLLABLE_SECONDS))
    return usual_seconds * context.style.mood.note_length_factor


def _compute_monotony_cost(onset_beats: Sequence[float]) -> float:
    """Penalize long runs of equal notes, and a line that has only one note length."""
    lengths = (end - start for start, end in pairwise(onset_beats))
    run_lengths = [len(list(run)) for _, run in groupby(lengths)]
    excess_count = sum(max(0, length - MAX_EVEN_RUN_LENGTH) for length in run_lengths)
    return EVEN_RUN_COST_PER_NOTE * excess_count + EVEN_LINE_COST * (len(run_lengths) == 1)
