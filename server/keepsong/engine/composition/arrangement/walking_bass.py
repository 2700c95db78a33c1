"""Searches for a walking bass line: roots on chord changes, joined by steps and chord tones."""

import random
from collections.abc import Sequence
from itertools import pairwise

import numpy as np

from keepsong.engine.composition.arrangement.part_rhythm import ChordHit
from keepsong.engine.composition.melody.pitch_costs import compute_intervals
from keepsong.engine.composition.search import FORBIDDEN_COST, find_cheapest_second_order_path
from keepsong.engine.composition.theory import OCTAVE, Chord

HALF_RANGE = 10
# By interval in semitones. A new root is approached by a semitone, a tone or a fifth.
MOTION_COSTS = (3.0, 0.1, 0.0, 0.2, 0.2, 0.7, 2.5, 0.8, 2.5, 2.0, 4.0, 4.0, 1.5, 9.0)
APPROACH_COSTS = (4.0, 0.0, 0.5, 2.5, 2.5, 1.0, 4.0, 1.0, 9.0)
RETURN_COST = 0.8
SCALE_TONE_COST = 0.35
STRONG_SCALE_TONE_COST = 1.0
CHROMATIC_APPROACH_COST = 0.4
VARIATION_COST = 0.7  # The upper bound of a random cost that varies repeated progressions.


def choose_walking_pitches(
    hits: Sequence[ChordHit], center_pitch: int, stream: random.Random
) -> list[int]:
    pitch_range = range(center_pitch - HALF_RANGE, center_pitch + HALF_RANGE + 1)
    intervals = compute_intervals(pitch_range)
    motion_costs, approach_costs = (
        np.interp(np.abs(intervals), range(len(costs)), costs)
        for costs in (MOTION_COSTS, APPROACH_COSTS)
    )
    changes = [first.span.chord.bass != second.span.chord.bass for first, second in pairwise(hits)]
    note_costs = [
        np.array(
            [
                _rate_pitch(pitch, hit, is_new_chord, is_approach)
                + VARIATION_COST * stream.random()
                for pitch in pitch_range
            ]
        )
        for hit, is_new_chord, is_approach in zip(
            hits, [True, *changes], [*changes, False], strict=True
        )
    ]
    transition_costs = [
        approach_costs + _compute_resolution_costs(hit.span.chord, pitch_range)
        if is_change
        else motion_costs
        for hit, is_change in zip(hits, changes, strict=False)
    ]
    return_costs = RETURN_COST * (intervals[:, :, None] == -intervals[None, :, :])
    path = find_cheapest_second_order_path(note_costs, transition_costs, return_costs)
    return [pitch_range[state] for state in path.states]


def _rate_pitch(pitch: int, hit: ChordHit, is_new_chord: bool, is_approach: bool) -> float:
    chord, pitch_class = hit.span.chord, pitch % OCTAVE
    if is_new_chord:
        return 0.0 if pitch_class == chord.bass else FORBIDDEN_COST
    if pitch_class in chord.triad:
        return 0.0
    if pitch_class in chord.scale:
        return STRONG_SCALE_TONE_COST if hit.start_beat % 2 == 0 else SCALE_TONE_COST
    return CHROMATIC_APPROACH_COST if is_approach else FORBIDDEN_COST


def _compute_resolution_costs(chord: Chord, pitch_range: range) -> np.ndarray:
    """A chromatic approach note must resolve by a semitone."""
    is_chromatic = np.array([pitch % OCTAVE not in chord.scale for pitch in pitch_range])
    return np.where(
        is_chromatic[:, None] & (np.abs(compute_intervals(pitch_range)) != 1), FORBIDDEN_COST, 0.0
    )
