"""The qualities of a whole phrase, which a note-by-note search cannot see.

Each function returns one cost for each row of pitches.
"""

from collections.abc import Sequence

import numpy as np

from keepsong.engine.composition.melody.figures import PitchRows
from keepsong.engine.composition.melody.pitch_costs import MAX_STEP, MIN_LEAP
from keepsong.engine.composition.rhythm.phrasing import TimedSyllable
from keepsong.engine.composition.search import Costs

MIN_PITCH_COUNT = 4
MISSING_PITCH_COST = 2.2
SKIP_COUNT_COST = 1.3  # For each skip more or fewer than the mood prefers.
MAX_REPETITION_SHARE = 0.2
REPETITION_COST = 1.0
TRILL_COST = 0.6
EXTRA_LEAP_COST = 1.0
WEAK_PEAK_COST = 1.0
REGISTER_TOLERANCE = 0.75  # Semitones.
REGISTER_COST = 0.8  # For each squared semitone beyond the tolerance.
MISSING_LEAP_COST = 10.0
LEAP_TO_NAME_COST = -1.0
LOW_NAME_COST_PER_SEMITONE = 0.4
MAX_ENTRY_INTERVAL = 4
ENTRY_COST_PER_SEMITONE = 0.5
REPEATED_ENDING_COST = 2.0


def compute_shape_costs(pitches: PitchRows, skip_share: float) -> Costs:
    """Penalize a phrase that is narrow, static or jumpy, or whose skips differ from skip_share."""
    intervals = np.diff(pitches)
    sizes = np.abs(intervals)
    interval_count = sizes.shape[1]
    move_counts = np.count_nonzero(sizes, axis=1)
    pitch_counts = 1 + np.count_nonzero(np.diff(np.sort(pitches)), axis=1)
    extra_repetition_counts = (1 - MAX_REPETITION_SHARE) * interval_count - move_counts
    is_return = intervals[:, 1:] == -intervals[:, :-1]
    costs: Costs = (
        MISSING_PITCH_COST * (MIN_PITCH_COUNT - pitch_counts).clip(min=0)
        + REPETITION_COST * extra_repetition_counts.clip(min=0)
        + SKIP_COUNT_COST * np.abs((sizes > MAX_STEP).sum(axis=1) - skip_share * move_counts)
        + EXTRA_LEAP_COST * ((sizes >= MIN_LEAP).sum(axis=1) - 1).clip(min=0)
        + TRILL_COST * (is_return[:, 1:] & is_return[:, :-1]).sum(axis=1)
    )
    return costs


def compute_register_costs(
    pitches: PitchRows, syllables: Sequence[TimedSyllable], center_pitch: int
) -> Costs:
    """Penalize a phrase whose mean pitch over time is away from center_pitch."""
    beat_counts = [syllable.end_beat - syllable.start_beat for syllable in syllables]
    distances = np.abs(np.average(pitches, axis=1, weights=beat_counts) - center_pitch)
    costs: Costs = REGISTER_COST * (distances - REGISTER_TOLERANCE).clip(min=0) ** 2
    return costs


def compute_accent_costs(pitches: PitchRows, syllables: Sequence[TimedSyllable]) -> Costs:
    """Penalize a phrase with no stress at its peak, and a name more than a step below the peak."""
    depths = pitches.max(axis=1, keepdims=True) - pitches
    stress_depths = depths[:, [syllable.prosody.is_stressed for syllable in syllables]]
    name_depths = depths[:, [syllable.prosody.is_main_name_stress for syllable in syllables]]
    costs: Costs = WEAK_PEAK_COST * (stress_depths.min(axis=1) > 0)
    if name_depths.size:
        costs += LOW_NAME_COST_PER_SEMITONE * (name_depths.min(axis=1) - MAX_STEP).clip(min=0)
    return costs


def compute_hook_costs(pitches: PitchRows, syllables: Sequence[TimedSyllable]) -> Costs:
    """A hook leaps up to a stress, and preferably to the name."""
    is_leap = np.diff(pitches) >= MIN_LEAP
    to_stress = is_leap[:, [syllable.prosody.is_stressed for syllable in syllables[1:]]]
    to_name = is_leap[:, [syllable.prosody.is_main_name_stress for syllable in syllables[1:]]]
    costs: Costs = np.where(to_stress.any(axis=1), 0.0, MISSING_LEAP_COST)
    costs += LEAP_TO_NAME_COST * to_name.any(axis=1)
    return costs


def compute_continuity_costs(pitches: PitchRows, previous_pitch: int) -> Costs:
    """Penalize a phrase that starts far from previous_pitch, or ends on it."""
    entry_excesses = (np.abs(pitches[:, 0] - previous_pitch) - MAX_ENTRY_INTERVAL).clip(min=0)
    costs: Costs = ENTRY_COST_PER_SEMITONE * entry_excesses
    costs += REPEATED_ENDING_COST * (pitches[:, -1] == previous_pitch)
    return costs
