"""Finds the pitches closest to a target shape that suit a rhythm and its chords."""

from collections.abc import Sequence
from enum import Enum, auto
from itertools import pairwise

import numpy as np

from keepsong.engine.composition.context import SongContext
from keepsong.engine.composition.limits import MIN_HELD_NOTE_SECONDS
from keepsong.engine.composition.melody import pitch_costs
from keepsong.engine.composition.melody.figures import PitchRows
from keepsong.engine.composition.melody.pitch_costs import (
    MAX_PENTATONIC_STEP,
    MAX_STEP,
    MIN_LEAP,
    SEMITONE_DISSONANCE,
)
from keepsong.engine.composition.notation import ChordChart
from keepsong.engine.composition.rhythm.phrasing import TimedSyllable
from keepsong.engine.composition.rhythm.prosody import SyllableProsody
from keepsong.engine.composition.search import (
    FORBIDDEN_COST,
    Costs,
    find_cheapest_second_order_path,
)
from keepsong.engine.composition.theory import OCTAVE

HELD_CLASH_COST = 20.0
CADENCE_DISSONANCE_COST = 9.0
STRONG_BEAT_DISSONANCE_COST = 3.3
BLUE_NOTE_DISSONANCE_COST = 2.3  # Replaces the strong beat's cost in a blues.
WHOLE_BEAT_DISSONANCE_COST = 0.8
BACKBEAT_DISSONANCE_COST = 0.3
PASSING_DISSONANCE_COST = 0.05
UNRESOLVED_DISSONANCE_COST = 2.0
UNPREPARED_DISSONANCE_COST = 0.5
REPEATED_DISSONANCE_COST = 0.3
UNSTRESSED_RISE_COST = 0.2  # For each squared semitone beyond a step.
UNSTRESSED_FALL_COST = 1.0
LEVEL_WEAK_ENDING_COST = 0.8
RISING_WEAK_ENDING_COST = 2.0
NAME_ENDING_WEIGHT = 3.5
TONIC_ON_QUESTION_COST = 1.0
TENDENCY_TONE_DISSONANCE = 0.12
TENDENCY_TONE_SKIP_COST = 0.6
MAX_CORRECTION_COST = 4.0

TARGET_CHANGE_COST = 1.6
TARGET_DISTANCE_COST = 0.2  # For each semitone.
TARGET_INTERVAL_COST = 0.25  # For each semitone beyond the first, which only changes quality.
TARGET_DIRECTION_COST = 0.4
TARGET_REPETITION_WEIGHT = 0.3  # A target repeats a pitch mostly to cover an extra syllable.


class Ending(Enum):
    FREE = auto()
    QUESTION = auto()  # Avoids the tonic.
    TONIC = auto()


class PitchSearch:
    """The pitch costs of one phrase, which can be fitted to several targets."""

    def __init__(
        self,
        syllables: Sequence[TimedSyllable],
        chart: ChordChart,
        context: SongContext,
        ending: Ending,
    ) -> None:
        self._context = context
        self._intervals = pitch_costs.compute_intervals(context.pitch_range)
        self._is_tendency_tone = pitch_costs.find_tendency_tones(context.pitch_range, context.key)
        ratings = np.array([self._rate_harmony(syllable, chart) for syllable in syllables])
        scale_costs, dissonances = ratings[:, 0], ratings[:, 1]
        weights = np.array([*map(self._weigh_dissonance, syllables[:-1]), CADENCE_DISSONANCE_COST])
        tensions = dissonances + TENDENCY_TONE_DISSONANCE * self._is_tendency_tone
        self._note_costs = scale_costs + weights[:, None] * tensions
        is_held = np.array([*map(self._is_held, syllables[:-1]), True])
        self._note_costs += HELD_CLASH_COST * (
            is_held[:, None] & (dissonances == SEMITONE_DISSONANCE)
        )
        self._note_costs[-1] += self._compute_ending_costs(ending)
        self._motion_costs = self._compute_motion_costs(syllables)
        self._motion_costs += self._compute_resolution_costs(dissonances)
        self._motion_costs += self._compute_weak_ending_costs(syllables)

    def estimate_costs(self, targets: PitchRows) -> Costs:
        """Return for each target a cheap measure of how much fit_target would have to change it."""
        pitch_range = self._context.pitch_range
        unclipped_states = targets - pitch_range.start
        states = unclipped_states.clip(0, len(pitch_range) - 1)
        steps = np.arange(states.shape[1])
        costs = np.hstack(
            (
                self._note_costs[steps, states] + FORBIDDEN_COST * (states != unclipped_states),
                self._motion_costs[steps[:-1], states[:, :-1], states[:, 1:]],
            )
        )
        totals: Costs = costs.clip(max=MAX_CORRECTION_COST).sum(axis=1)
        return totals

    def fit_target(self, target_pitches: Sequence[int]) -> tuple[float, tuple[int, ...]]:
        """Return the cost and the pitches of the best phrase that is close to target_pitches."""
        pitch_range = self._context.pitch_range
        distances = np.abs(np.array(pitch_range) - np.array(target_pitches)[:, None])
        target_intervals = np.diff(target_pitches)[:, None, None]
        interval_errors = np.maximum(0, np.abs(self._intervals - target_intervals) - 1)
        direction_errors = np.abs(np.sign(self._intervals) - np.sign(target_intervals))
        shape_costs = (
            TARGET_INTERVAL_COST * interval_errors + TARGET_DIRECTION_COST * direction_errors
        )
        shape_costs *= np.where(target_intervals == 0, TARGET_REPETITION_WEIGHT, 1.0)
        change_costs = TARGET_CHANGE_COST * (distances > 0) + TARGET_DISTANCE_COST * distances
        is_repetition = target_intervals.ravel() == 0
        change_costs[1:-1][is_repetition[:-1] & is_repetition[1:]] *= TARGET_REPETITION_WEIGHT
        path = find_cheapest_second_order_path(
            list(self._note_costs + change_costs),
            list(self._motion_costs + shape_costs),
            pitch_costs.compute_triple_costs(pitch_range),
        )
        return path.cost, tuple(pitch_range[state] for state in path.states)

    def _rate_harmony(self, syllable: TimedSyllable, chart: ChordChart) -> tuple[Costs, Costs]:
        """Return the worst scale cost and dissonance of each pitch over syllable's chords."""
        context = self._context
        scale = context.style.genre.melody_scale
        chords = [span.chord for span in chart.list_spans(syllable.start_beat, syllable.end_beat)]
        scale_costs = [
            pitch_costs.compute_scale_costs(context.pitch_range, chord, context.key, scale)
            for chord in chords
        ]
        dissonances = [
            pitch_costs.compute_dissonances(context.pitch_range, chord) for chord in chords
        ]
        return np.maximum.reduce(scale_costs), np.maximum.reduce(dissonances)

    def _is_held(self, syllable: TimedSyllable) -> bool:
        convert_beat = self._context.tempo_map.convert_beat
        seconds = convert_beat(syllable.end_beat) - convert_beat(syllable.start_beat)
        return seconds >= MIN_HELD_NOTE_SECONDS

    def _weigh_dissonance(self, syllable: TimedSyllable) -> float:
        if syllable.prosody.is_cadence or syllable.prosody.is_main_name_stress:
            return CADENCE_DISSONANCE_COST
        if syllable.start_beat % 2 == 0 or syllable.end_beat - syllable.start_beat > 1:
            is_blues = self._context.style.has_blues_scale
            return BLUE_NOTE_DISSONANCE_COST if is_blues else STRONG_BEAT_DISSONANCE_COST
        if syllable.end_beat - syllable.start_beat >= 1:
            return WHOLE_BEAT_DISSONANCE_COST
        return BACKBEAT_DISSONANCE_COST if syllable.start_beat % 1 == 0 else PASSING_DISSONANCE_COST

    def _compute_ending_costs(self, ending: Ending) -> Costs:
        is_tonic = np.array(self._context.pitch_range) % OCTAVE == self._context.key.tonic
        if ending is Ending.TONIC:
            return np.where(is_tonic, 0.0, 2 * FORBIDDEN_COST)
        return np.where(is_tonic & (ending is Ending.QUESTION), TONIC_ON_QUESTION_COST, 0.0)

    def _compute_motion_costs(self, syllables: Sequence[TimedSyllable]) -> Costs:
        """A skip rises to a stress or falls from one, and avoids the tendency tones."""
        context = self._context
        is_unstressed = np.array([not syllable.prosody.is_stressed for syllable in syllables])
        rise_costs = UNSTRESSED_RISE_COST * np.maximum(0, self._intervals - MAX_STEP) ** 2
        fall_costs = UNSTRESSED_FALL_COST * (self._intervals <= -MIN_LEAP)
        has_tendency_tone = self._is_tendency_tone[:, None] | self._is_tendency_tone[None, :]
        costs: Costs = is_unstressed[1:, None, None] * rise_costs
        costs += is_unstressed[:-1, None, None] * fall_costs
        costs += TENDENCY_TONE_SKIP_COST * (
            has_tendency_tone & (np.abs(self._intervals) > MAX_STEP)
        )
        return costs + pitch_costs.compute_interval_costs(context.pitch_range)

    def _compute_weak_ending_costs(self, syllables: Sequence[TimedSyllable]) -> Costs:
        """A clause that ends like "morning" or "Sarah" falls from its stress, as in speech."""
        weights = [
            _weigh_weak_ending(first.prosody, second.prosody)
            for first, second in pairwise(syllables)
        ]
        costs: Costs = LEVEL_WEAK_ENDING_COST * (self._intervals == 0)
        costs += RISING_WEAK_ENDING_COST * (self._intervals > 0)
        return np.multiply.outer(weights, costs)

    def _compute_resolution_costs(self, dissonances: Costs) -> Costs:
        """A note outside the chord is reached and left by step."""
        is_skip = np.abs(self._intervals) > MAX_PENTATONIC_STEP
        is_dissonant = dissonances >= 1
        exit_costs = UNRESOLVED_DISSONANCE_COST * is_skip
        exit_costs += REPEATED_DISSONANCE_COST * (self._intervals == 0)
        costs: Costs = is_dissonant[:-1, :, None] * exit_costs
        costs += UNPREPARED_DISSONANCE_COST * (is_dissonant[1:, None, :] & is_skip)
        return costs


def _weigh_weak_ending(first: SyllableProsody, second: SyllableProsody) -> float:
    """Return 0 unless second is an unstressed syllable that follows a stress and ends a clause."""
    if second.is_stressed or not first.is_stressed or not (second.ends_clause or first.is_cadence):
        return 0.0
    return NAME_ENDING_WEIGHT if first.is_main_name_stress else 1.0
