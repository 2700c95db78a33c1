"""The rules of melody writing, as costs over the pitches of the singer's range."""

from functools import lru_cache

import numpy as np
from numpy.typing import NDArray

from keepsong.engine.composition.search import FORBIDDEN_COST, Costs
from keepsong.engine.composition.style.schema import MelodyScale
from keepsong.engine.composition.theory import OCTAVE, Chord, Key, Mode, is_semitone_apart

# Interval sizes in semitones. A skip is wider than a step.
MAX_STEP = 2
MAX_PENTATONIC_STEP = 3
MIN_LEAP = 5
# By interval in semitones. Steps are free, and the tritone and sevenths are hard to sing.
INTERVAL_COSTS = (0.05, 0.0, 0.0, 0.1, 0.25, 0.45, 5.0, 0.65, 1.8, 1.7, 5.0, 8.0, 3.0, 12.0)

# The preferred notes of each scale, in semitones above the tonic.
PREFERRED_INTERVALS = {
    (MelodyScale.PENTATONIC, Mode.MAJOR): (0, 2, 4, 7, 9),
    (MelodyScale.PENTATONIC, Mode.MINOR): (0, 2, 3, 5, 7, 10),
    (MelodyScale.BLUES, Mode.MAJOR): (0, 3, 5, 7, 10),
    (MelodyScale.BLUES, Mode.MINOR): (0, 3, 5, 7, 10),
}
# The degrees that pull towards a neighbor a semitone away, and make poor resting points.
TENDENCY_INTERVALS = {Mode.MAJOR: (1, 5, 6, 8, 11), Mode.MINOR: (4, 8, 11)}
UNPREFERRED_NOTE_COST = 0.25
NON_BLUES_NOTE_COST = 1.6
CHROMATIC_NOTE_COST = 0.7
EXTENSION_DISSONANCE = 0.12
SEMITONE_DISSONANCE = 1.5

UNRECOVERED_LEAP_COST = 1.2
CONSECUTIVE_LEAP_COST = 3.0
CONSECUTIVE_SKIP_COST = 0.25
OSCILLATION_COST = 0.12
SKIP_OSCILLATION_COST = 0.4
THIRD_REPETITION_COST = 0.8


@lru_cache(maxsize=64)
def compute_intervals(pitch_range: range) -> Costs:
    """Return the matrix of signed semitones from pitch_range[a] to pitch_range[b]."""
    pitches = np.array(pitch_range, dtype=np.float64)
    return pitches[None, :] - pitches[:, None]


@lru_cache(maxsize=64)
def expand_interval_costs(costs_by_size: tuple[float, ...], pitch_range: range) -> Costs:
    """Return a cost for each pair of pitches. The last of costs_by_size covers wider intervals."""
    sizes = np.abs(compute_intervals(pitch_range))
    costs: Costs = np.interp(sizes, range(len(costs_by_size)), costs_by_size)
    return costs


def compute_interval_costs(pitch_range: range) -> Costs:
    return expand_interval_costs(INTERVAL_COSTS, pitch_range)


@lru_cache(maxsize=64)
def compute_triple_costs(pitch_range: range) -> Costs:
    """Return the cost of each three consecutive pitches: a leap turns back, and a tune moves."""
    intervals = compute_intervals(pitch_range)
    first, second = intervals[:, :, None], intervals[None, :, :]
    first_size, second_size = np.abs(first), np.abs(second)
    is_return = first == -second
    costs: Costs = UNRECOVERED_LEAP_COST * ((first_size >= MIN_LEAP) & (first * second > 0))
    costs += CONSECUTIVE_LEAP_COST * (np.minimum(first_size, second_size) >= MIN_LEAP)
    costs += CONSECUTIVE_SKIP_COST * (np.minimum(first_size, second_size) > MAX_STEP)
    costs += OSCILLATION_COST * (is_return & (first_size > 0))
    costs += SKIP_OSCILLATION_COST * (is_return & (first_size > MAX_STEP))
    costs += THIRD_REPETITION_COST * (is_return & (first_size == 0))
    return costs


@lru_cache(maxsize=256)
def find_tendency_tones(pitch_range: range, key: Key) -> NDArray[np.bool]:
    intervals = (np.array(pitch_range) - key.tonic) % OCTAVE
    return np.isin(intervals, TENDENCY_INTERVALS[key.mode])


@lru_cache(maxsize=1024)
def compute_scale_costs(pitch_range: range, chord: Chord, key: Key, scale: MelodyScale) -> Costs:
    """Return the cost of each pitch as a note of any length over chord."""
    return np.array([_rate_scale_fit(pitch % OCTAVE, chord, key, scale) for pitch in pitch_range])


@lru_cache(maxsize=1024)
def compute_dissonances(pitch_range: range, chord: Chord) -> Costs:
    """Return each pitch's dissonance: 0 in the triad of chord, and at least 1 outside chord."""
    return np.array([_rate_dissonance(pitch % OCTAVE, chord) for pitch in pitch_range])


def _rate_scale_fit(pitch_class: int, chord: Chord, key: Key, scale: MelodyScale) -> float:
    preferred_intervals = PREFERRED_INTERVALS.get((scale, key.mode), range(OCTAVE))
    is_preferred = (pitch_class - key.tonic) % OCTAVE in preferred_intervals
    if scale is MelodyScale.BLUES:
        other_cost = NON_BLUES_NOTE_COST if pitch_class in chord.triad else FORBIDDEN_COST
        return 0.0 if is_preferred else other_cost
    if pitch_class not in chord.scale:
        return FORBIDDEN_COST
    chromatic_cost = 0.0 if pitch_class in key.scale else CHROMATIC_NOTE_COST
    return chromatic_cost + (0.0 if is_preferred else UNPREFERRED_NOTE_COST)


def _rate_dissonance(pitch_class: int, chord: Chord) -> float:
    if pitch_class in chord.triad:
        return 0.0
    if any(is_semitone_apart(pitch_class, tone) for tone in chord.triad):
        return SEMITONE_DISSONANCE
    return EXTENSION_DISSONANCE if pitch_class in chord.extensions else 1.0
