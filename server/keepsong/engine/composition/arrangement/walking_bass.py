"""Searches for a walking bass line: roots on chord changes, joined by steps and chord tones."""

import random
from collections.abc import Sequence
from itertools import pairwise

import numpy as np

from keepsong.engine.composition.arrangement.part_rhythm import ChordHit
from keepsong.engine.composition.arrangement.sung_pitches import SungPitches
from keepsong.engine.composition.limits import MIN_BASS_PITCH
from keepsong.engine.composition.melody.pitch_costs import compute_intervals, expand_interval_costs
from keepsong.engine.composition.search import (
    FORBIDDEN_COST,
    Costs,
    find_cheapest_second_order_path,
)
from keepsong.engine.composition.theory import OCTAVE, Chord

HALF_RANGE = 10
# By interval in semitones. A new root is approached by a semitone, a tone or a fifth.
MOTION_COSTS = (3.0, 0.1, 0.0, 0.2, 0.2, 0.7, 2.5, 0.8, 2.5, 2.0, 4.0, 4.0, 1.5, 9.0)
APPROACH_COSTS = (4.0, 0.0, 0.5, 2.5, 2.5, 1.0, 4.0, 1.0, 9.0)
RETURN_COST = 0.8
PASSING_NOTE_COST = 0.35
STRONG_PASSING_NOTE_COST = 1.0
EXPOSED_PASSING_NOTE_COST = 8.0  # Longer than a beat, or a semitone from a voice.
VARIATION_COST = 0.7  # The upper bound of a random cost that varies repeated progressions.


def choose_walking_pitches(
    hits: Sequence[ChordHit], center_pitch: int, sung_pitches: SungPitches, stream: random.Random
) -> list[int]:
    lowest_pitch = max(MIN_BASS_PITCH, center_pitch - HALF_RANGE)
    pitch_range = range(lowest_pitch, center_pitch + HALF_RANGE + 1)
    changes = [first.span.chord.bass != second.span.chord.bass for first, second in pairwise(hits)]
    note_costs = []
    for hit, is_new_chord, is_approach in zip(
        hits, [True, *changes], [*changes, False], strict=True
    ):
        costs = (
            _rate_pitch(pitch, hit, sung_pitches, is_new_chord, is_approach)
            for pitch in pitch_range
        )
        note_costs.append(np.array([cost + VARIATION_COST * stream.random() for cost in costs]))
    transition_costs = [
        _compute_approach_costs(hit.span.chord, pitch_range)
        if is_change
        else expand_interval_costs(MOTION_COSTS, pitch_range)
        for hit, is_change in zip(hits, changes, strict=False)
    ]
    intervals = compute_intervals(pitch_range)
    return_costs = RETURN_COST * (intervals[:, :, None] == -intervals[None, :, :])
    path = find_cheapest_second_order_path(note_costs, transition_costs, return_costs)
    return [pitch_range[state] for state in path.states]


def _rate_pitch(
    pitch: int, hit: ChordHit, sung_pitches: SungPitches, is_new_chord: bool, is_approach: bool
) -> float:
    chord, pitch_class = hit.span.chord, pitch % OCTAVE
    if is_new_chord:
        return 0.0 if pitch_class == chord.bass else FORBIDDEN_COST
    if pitch_class in chord.triad:
        return 0.0
    if pitch_class not in chord.scale and not is_approach:
        return FORBIDDEN_COST
    if sung_pitches.has_clash(pitch, hit.start_beat) or hit.end_beat - hit.start_beat > 1:
        return EXPOSED_PASSING_NOTE_COST
    return STRONG_PASSING_NOTE_COST if hit.start_beat % 2 == 0 else PASSING_NOTE_COST


def _compute_approach_costs(chord: Chord, pitch_range: range) -> Costs:
    """Return the costs of leaving chord. A chromatic approach note must resolve by a semitone."""
    is_chromatic = np.array([pitch % OCTAVE not in chord.scale for pitch in pitch_range])
    is_unresolved = is_chromatic[:, None] & (np.abs(compute_intervals(pitch_range)) != 1)
    return np.where(
        is_unresolved, FORBIDDEN_COST, expand_interval_costs(APPROACH_COSTS, pitch_range)
    )
