"""Finds the pitches closest to a target shape that suit a rhythm and its chords."""

from collections.abc import Sequence
from enum import Enum, auto
from itertools import pairwise

import numpy as np

from keepsong.engine.composition.context import SongContext
from keepsong.engine.composition.limits import MIN_HELD_NOTE_SECONDS
from keepsong.engine.composition.melody import pitch_costs
from keepsong.engine.composition.melody.pitch_costs import MAX_PENTATONIC_STEP, MAX_STEP, MIN_LEAP
from keepsong.engine.composition.notation import ChordChart
from keepsong.engine.composition.rhythm.phrasing import TimedSyllable
from keepsong.engine.composition.rhythm.prosody import SyllableProsody
from keepsong.engine.composition.search import (
    FORBIDDEN_COST,
    Costs,
    find_cheapest_second_order_path,
)
from keepsong.engine.composition.style.schema import MelodyScale
from keepsong.engine.composition.theory import OCTAVE

HELD_DISSONANCE_COST = 9.0
STRONG_BEAT_DISSONANCE_COST = 2.8
WHOLE_BEAT_DISSONANCE_COST = 1.8
BACKBEAT_DISSONANCE_COST = 0.4
PASSING_DISSONANCE_COST = 0.05
UNRESOLVED_DISSONANCE_COST = 2.5
UNPREPARED_DISSONANCE_COST = 0.8
REPEATED_DISSONANCE_COST = 0.4
UNSTRESSED_RISE_COST = 0.2  # For each squared semitone beyond a step.
UNSTRESSED_FALL_COST = 1.0
LEVEL_WEAK_ENDING_COST = 1.5
RISING_WEAK_ENDING_COST = 2.2
NAME_ENDING_WEIGHT = 2.2
MISSING_LEAP_COST = 11.0
SECOND_LEAP_COST = 2.5
TONIC_ON_QUESTION_COST = 1.0
TENDENCY_TONE_DISSONANCE = 0.2
TENDENCY_TONE_SKIP_COST = 0.6
MAX_CORRECTION_COST = 3.0

TARGET_DISTANCE_COST = 0.14  # For each semitone.
TARGET_INTERVAL_COST = 0.2  # For each semitone beyond the first, which only changes quality.
TARGET_DIRECTION_COST = 0.3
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
        leap_index: int | None = None,
    ) -> None:
        """The phrase rises by a fourth or more to syllables[leap_index], which is not the first."""
        self._context = context
        self._intervals = pitch_costs.compute_intervals(context.pitch_range)
        self._is_tendency_tone = pitch_costs.find_tendency_tones(context.pitch_range, context.key)
        ratings = np.array([self._rate_harmony(syllable, chart) for syllable in syllables])
        scale_costs, dissonances = ratings[:, 0], ratings[:, 1]
        weights = np.array([*map(self._weigh_dissonance, syllables[:-1]), HELD_DISSONANCE_COST])
        tensions = dissonances + TENDENCY_TONE_DISSONANCE * self._is_tendency_tone
        self._note_costs = scale_costs + weights[:, None] * tensions
        self._note_costs[-1] += self._compute_ending_costs(ending)
        self._motion_costs = self._compute_motion_costs(syllables)
        self._motion_costs += self._compute_resolution_costs(dissonances)
        self._motion_costs += self._compute_weak_ending_costs(syllables)
        if leap_index is not None:
            self._motion_costs += self._compute_leap_costs(len(syllables), leap_index)

    def estimate_costs(self, targets: Sequence[Sequence[int]]) -> Costs:
        """Return for each target a cheap measure of how much fit_target would have to change it."""
        pitch_range = self._context.pitch_range
        unclipped_states = np.array(targets) - pitch_range.start
        states = unclipped_states.clip(0, len(pitch_range) - 1)
        steps = np.arange(states.shape[1])
        costs = np.hstack(
            (
                self._note_costs[steps, states] + np.abs(states - unclipped_states),
                self._motion_costs[steps[:-1], states[:, :-1], states[:, 1:]],
            )
        )
        totals: Costs = costs.clip(max=MAX_CORRECTION_COST).sum(axis=1)
        return totals

    def fit_target(
        self, target_pitches: Sequence[int], fidelity: float = 1.0
    ) -> tuple[float, tuple[int, ...]]:
        """Return the best phrase's cost and pitches. fidelity scales the cost of any departure."""
        pitch_range = self._context.pitch_range
        distances = np.abs(np.array(pitch_range) - np.array(target_pitches)[:, None])
        target_intervals = np.diff(target_pitches)[:, None, None]
        interval_errors = np.maximum(0, np.abs(self._intervals - target_intervals) - 1)
        direction_errors = np.abs(np.sign(self._intervals) - np.sign(target_intervals))
        shape_costs = (
            TARGET_INTERVAL_COST * interval_errors + TARGET_DIRECTION_COST * direction_errors
        )
        shape_costs *= np.where(target_intervals == 0, TARGET_REPETITION_WEIGHT, 1.0)
        path = find_cheapest_second_order_path(
            list(self._note_costs + fidelity * TARGET_DISTANCE_COST * distances),
            list(self._motion_costs + fidelity * shape_costs),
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

    def _weigh_dissonance(self, syllable: TimedSyllable) -> float:
        convert_beat = self._context.tempo_map.convert_beat
        seconds = convert_beat(syllable.end_beat) - convert_beat(syllable.start_beat)
        if seconds >= MIN_HELD_NOTE_SECONDS or syllable.prosody.is_name_stress:
            return HELD_DISSONANCE_COST
        if syllable.start_beat % 2 == 0:
            return STRONG_BEAT_DISSONANCE_COST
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
        return costs + pitch_costs.compute_interval_costs(
            context.pitch_range, context.style.mood.leap_cost_factor
        )

    def _compute_weak_ending_costs(self, syllables: Sequence[TimedSyllable]) -> Costs:
        """A clause that ends like "morning" or "Sarah" falls from its stress, as in speech."""
        weights = [
            _weigh_weak_ending(first.prosody, second.prosody, ends_line=second is syllables[-1])
            for first, second in pairwise(syllables)
        ]
        costs: Costs = LEVEL_WEAK_ENDING_COST * (self._intervals == 0)
        costs += RISING_WEAK_ENDING_COST * (self._intervals > 0)
        return np.multiply.outer(weights, costs)

    def _compute_leap_costs(self, syllable_count: int, leap_index: int) -> Costs:
        """The rise to leap_index is the only leap of the phrase."""
        second_leap_costs = SECOND_LEAP_COST * (np.abs(self._intervals) >= MIN_LEAP)
        costs: Costs = np.tile(second_leap_costs, (syllable_count - 1, 1, 1))
        costs[leap_index - 1] = MISSING_LEAP_COST * (self._intervals < MIN_LEAP)
        return costs

    def _compute_resolution_costs(self, dissonances: Costs) -> Costs:
        """A note outside the chord is reached and left by step."""
        is_diatonic = self._context.style.genre.melody_scale is MelodyScale.DIATONIC
        is_skip = np.abs(self._intervals) > (MAX_STEP if is_diatonic else MAX_PENTATONIC_STEP)
        is_dissonant = dissonances >= 1
        exit_costs = UNRESOLVED_DISSONANCE_COST * is_skip
        exit_costs += REPEATED_DISSONANCE_COST * (self._intervals == 0)
        costs: Costs = is_dissonant[:-1, :, None] * exit_costs
        costs += UNPREPARED_DISSONANCE_COST * (is_dissonant[1:, None, :] & is_skip)
        return costs


def _weigh_weak_ending(
    first: SyllableProsody, second: SyllableProsody, *, ends_line: bool
) -> float:
    """Return 0 unless second is an unstressed syllable that follows a stress and ends a clause."""
    if second.is_stressed or not first.is_stressed or not (second.ends_clause or ends_line):
        return 0.0
    return NAME_ENDING_WEIGHT if first.is_main_name_stress else 1.0
