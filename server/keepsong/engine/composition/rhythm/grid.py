"""The cost of each onset and length for a syllable, on a grid of sixteenth notes."""

import numpy as np

from keepsong.engine.composition.notation import BEATS_PER_BAR, EIGHTH, SIXTEENTH
from keepsong.engine.composition.rhythm.model import LineWindow
from keepsong.engine.composition.rhythm.prosody import SyllableProsody
from keepsong.engine.composition.search import FORBIDDEN_COST, Costs
from keepsong.engine.composition.tempo_map import TempoMap

SUBDIVISION_COST = 0.35
WEAK_STRESS_COST = 3.6
WEAK_NAME_COST = 60.0
NAME_ON_BACKBEAT_COST = 1.5
UNSTRESSED_ON_PULSE_COST = 0.3
UNSTRESSED_ON_DOWNBEAT_COST = 1.0
FALSE_ACCENT_COST = 1.5
OFF_GRID_TIE_COST = 4.0
LONG_PICKUP_COST = 8.0
HOLD_THROUGH_CHANGE_COST = 6.0
BACKBEAT_CADENCE_COST = 1.2
MID_BAR_CADENCE_COST = 0.15

STRESS_LENGTH_FACTOR = 1.3
CLAUSE_END_LENGTH_FACTOR = 2.0
HELD_LENGTH_FACTOR = 2.8  # For a name, and for the stress of a weak ending such as "morning".
MAX_UNSTRESSED_SECONDS = 0.32
UNSTRESSED_LENGTH_COST = 1.2
STRESS_LENGTH_COST = 0.5
HELD_LENGTH_COST = 1.6
MAX_REDUCED_SECONDS = 0.5
LONG_REDUCED_COST_PER_SECOND = 20.0
VOWEL_SECONDS = 0.08
CONSONANT_SECONDS = 0.052
UNCLEAR_NOTE_COST_PER_SECOND = 70.0
MAX_INNER_NOTE_SECONDS = 1.4  # A longer note before the end of a line breaks its sentence.
LONG_INNER_NOTE_COST_PER_SECOND = 3.0


class RhythmGrid:
    """The candidate onsets of one line. A pulse is two steps, and stresses belong on pulses.

    A matrix entry [a, b] describes a syllable that starts at beats[a] and ends at beats[b].
    """

    def __init__(
        self, window: LineWindow, step_beats: float, min_note_seconds: float, tempo_map: TempoMap
    ) -> None:
        self._min_note_seconds = min_note_seconds
        stop_beat = window.latest_beat + SIXTEENTH
        self.beats = np.arange(window.earliest_beat, stop_beat, SIXTEENTH, dtype=np.float64)
        self.step_beats = step_beats
        pulse_beats = 2 * step_beats
        seconds = tempo_map.convert_beat(self.beats)
        self._length_beats = self.beats[None, :] - self.beats[:, None]
        self._length_seconds = np.maximum(seconds[None, :] - seconds[:, None], 1e-3)
        self._next_pulse_beats = np.ceil(self.beats / pulse_beats) * pulse_beats
        self._is_on_pulse = self.beats == self._next_pulse_beats
        self._is_between_steps = self.beats % step_beats != 0
        is_tied = self.beats[None, :] > self._next_pulse_beats[:, None]
        self._is_syncopated = ~self._is_on_pulse[:, None] & is_tied
        self._is_weak = ~self._is_on_pulse[:, None] & ~is_tied
        self._meter_costs = self._compute_meter_costs(window)

    def compute_onset_costs(self, syllable: SyllableProsody) -> Costs:
        costs: Costs = SUBDIVISION_COST * self._is_between_steps
        if syllable.is_name_stress:
            costs += WEAK_NAME_COST * ~self._is_on_pulse
        if syllable.is_main_name_stress:
            costs += NAME_ON_BACKBEAT_COST * (self.beats % (4 * self.step_beats) != 0)
        if not syllable.is_stressed:
            costs += UNSTRESSED_ON_PULSE_COST * self._is_on_pulse
            costs += UNSTRESSED_ON_DOWNBEAT_COST * (self.beats % BEATS_PER_BAR == 0)
        return costs

    def compute_cadence_costs(self) -> Costs:
        """A line's last stress lands on beat 1 or 3, or anticipates it by a step."""
        costs: Costs = OFF_GRID_TIE_COST * self._is_between_steps
        costs += BACKBEAT_CADENCE_COST * (self._next_pulse_beats % (4 * self.step_beats) != 0)
        costs += MID_BAR_CADENCE_COST * (self._next_pulse_beats % BEATS_PER_BAR != 0)
        return costs

    def compute_last_onset_costs(
        self, syllable: SyllableProsody, syncopation_costs: Costs
    ) -> Costs:
        """If the last syllable is held, any onset off the pulse is a syncopation."""
        costs: Costs = OFF_GRID_TIE_COST * self._is_between_steps
        if not syllable.is_reduced:
            costs += syncopation_costs * ~self._is_on_pulse
        return costs

    def compute_length_costs(
        self, syllable: SyllableProsody, usual_seconds: float, syncopation_costs: Costs
    ) -> Costs:
        ideal_seconds, weight = _get_length_preference(syllable, usual_seconds)
        clear_seconds = max(
            self._min_note_seconds, VOWEL_SECONDS + CONSONANT_SECONDS * syllable.consonant_count
        )
        costs: Costs = weight * np.log2(self._length_seconds / ideal_seconds) ** 2
        costs += UNCLEAR_NOTE_COST_PER_SECOND * np.maximum(0, clear_seconds - self._length_seconds)
        if syllable.is_reduced and not syllable.ends_clause:
            costs += LONG_REDUCED_COST_PER_SECOND * np.maximum(
                0, self._length_seconds - MAX_REDUCED_SECONDS
            )
        if syllable.is_stressed:
            costs += WEAK_STRESS_COST * self._is_weak
            costs += syncopation_costs[:, None] * self._is_syncopated
        elif not syllable.ends_clause:
            costs += FALSE_ACCENT_COST * self._is_syncopated
        return costs + self._meter_costs

    def _compute_meter_costs(self, window: LineWindow) -> Costs:
        # A section's pickup sounds over the previous section's chord, so it must be short.
        is_long_pickup = (self.beats < 0)[:, None] & (self._length_beats > EIGHTH)
        is_off_grid_tie = self._is_between_steps[:, None] & (self._length_beats > SIXTEENTH)
        costs: Costs = FORBIDDEN_COST * (self._length_beats <= 0)
        costs += LONG_PICKUP_COST * is_long_pickup + OFF_GRID_TIE_COST * is_off_grid_tie
        costs += LONG_INNER_NOTE_COST_PER_SECOND * np.maximum(
            0, self._length_seconds - MAX_INNER_NOTE_SECONDS
        )
        for beat in window.abrupt_change_beats:
            costs += HOLD_THROUGH_CHANGE_COST * np.outer(
                self.beats < beat - EIGHTH, self.beats > beat
            )
        return costs


def _get_length_preference(syllable: SyllableProsody, usual_seconds: float) -> tuple[float, float]:
    """Return syllable's ideal length in seconds, and the cost of doubling or halving it."""
    if syllable.is_main_name_stress or syllable.is_cadence:
        return HELD_LENGTH_FACTOR * usual_seconds, HELD_LENGTH_COST
    if syllable.ends_clause:
        return CLAUSE_END_LENGTH_FACTOR * usual_seconds, STRESS_LENGTH_COST
    if syllable.is_stressed:
        return STRESS_LENGTH_FACTOR * usual_seconds, STRESS_LENGTH_COST
    return min(usual_seconds, MAX_UNSTRESSED_SECONDS), UNSTRESSED_LENGTH_COST
