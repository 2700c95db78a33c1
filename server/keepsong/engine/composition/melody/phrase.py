"""One phrase of a tune, and the qualities of a phrase that a note-by-note search cannot see."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate, pairwise
from statistics import fmean

import numpy as np

from keepsong.engine.composition.melody.pitch_costs import MAX_STEP, MIN_LEAP
from keepsong.engine.composition.rhythm.model import LineRhythm
from keepsong.engine.composition.rhythm.phrasing import TimedSyllable
from keepsong.engine.composition.style.schema import Theme

CADENCE_APPROACH_BEATS = 1.5
STRESS_MISMATCH_BEATS = 0.6

NARROWNESS_COST_PER_SEMITONE = 0.6
MAX_SKIP_SHARE = 0.34
EXTRA_SKIP_COST = 0.6
MAX_REPETITION_SHARE = 0.25
REPETITION_COST = 0.7
TRILL_COST = 0.6
EXTRA_LEAP_COST = 0.8
REGISTER_COST = 0.18  # For each squared semitone between the mean and the register's center.
LOST_CONTRAST_COST = 0.45  # The same, for a low chorus or a high verse.
LOW_NAME_COST_PER_SEMITONE = 0.55
UNACCENTED_NAME_COST = 1.2
MAX_ENTRY_INTERVAL = 5
ENTRY_COST_PER_SEMITONE = 0.4
REPEATED_ENDING_COST = 2.2


@dataclass(frozen=True)
class Phrase:
    rhythm: LineRhythm
    pitches: tuple[int, ...]

    def map_pitches(self, rhythm: LineRhythm) -> list[int]:
        """Return the phrase's pitch for each onset of rhythm, never going back in the phrase."""
        indexes = [
            self._find_nearest_index(aligned_beat, is_stressed=beat in rhythm.stress_beats)
            for beat, aligned_beat in zip(
                rhythm.onset_beats, self._align_onsets(rhythm), strict=True
            )
        ]
        pitches = [self.pitches[index] for index in accumulate(indexes, max)]
        pitches[-1] = self.pitches[-1]
        if rhythm.has_weak_ending and not self.rhythm.has_weak_ending:
            # The stress falls onto the last note, as the voice does when it says "morning".
            pitches[-2] = max(self.pitches[-2:])
        elif self.rhythm.has_weak_ending and not rhythm.has_weak_ending:
            pitches[-1] = self.pitches[-2]
        return pitches

    def _align_onsets(self, rhythm: LineRhythm) -> list[float]:
        """Return the beat of the phrase that corresponds to each onset of rhythm.

        Stresses match one to one if their counts are equal. Otherwise, an onset keeps its position
        in the bar, and only the cadences are aligned.
        """
        new_anchors, anchors = rhythm.stress_beats, self.rhythm.stress_beats
        if len(new_anchors) != len(anchors):
            shared_beat = min(new_anchors[-1], anchors[-1]) - CADENCE_APPROACH_BEATS
            if rhythm.slot_beats != self.rhythm.slot_beats:
                shared_beat = min(shared_beat, 0)
            new_anchors, anchors = (shared_beat, new_anchors[-1]), (shared_beat, anchors[-1])
        shifts = np.interp(rhythm.onset_beats, new_anchors, np.subtract(anchors, new_anchors))
        return [
            beat + shift for beat, shift in zip(rhythm.onset_beats, shifts.tolist(), strict=True)
        ]

    def _find_nearest_index(self, beat: float, *, is_stressed: bool) -> int:
        distances = [
            abs(onset_beat - beat)
            + STRESS_MISMATCH_BEATS * ((onset_beat in self.rhythm.stress_beats) != is_stressed)
            for onset_beat in self.rhythm.onset_beats
        ]
        return distances.index(min(distances))


def compute_shape_cost(pitches: Sequence[int], min_span: int) -> float:
    """Penalize a phrase that is narrower than min_span semitones, static or jumpy."""
    pairs = list(pairwise(pitches))
    missing_span = min(min_span, len(pairs)) - (max(pitches) - min(pitches))
    repetition_count = sum(first == second for first, second in pairs)
    skip_count = sum(abs(second - first) > MAX_STEP for first, second in pairs)
    leap_count = sum(abs(second - first) >= MIN_LEAP for first, second in pairs)
    trill_count = sum(first == second for first, second in zip(pairs, pairs[2:], strict=False))
    return (
        NARROWNESS_COST_PER_SEMITONE * max(0, missing_span)
        + REPETITION_COST * max(0, repetition_count - MAX_REPETITION_SHARE * len(pairs))
        + EXTRA_SKIP_COST * max(0, skip_count - MAX_SKIP_SHARE * len(pairs))
        + EXTRA_LEAP_COST * max(0, leap_count - 1)
        + TRILL_COST * trill_count
    )


def compute_register_cost(pitches: Sequence[int], center_pitch: int, theme: Theme) -> float:
    """Penalize a phrase away from center_pitch. Its last note is held, so it counts twice."""
    offset = fmean([*pitches, pitches[-1]]) - center_pitch
    reduces_contrast = theme is (Theme.CHORUS if offset < 0 else Theme.VERSE)
    return (LOST_CONTRAST_COST if reduces_contrast else REGISTER_COST) * offset**2


def choose_hook_leap_index(syllables: Sequence[TimedSyllable]) -> int | None:
    """Return the stress that a hook leaps up to: the name, or else the longest inner stress."""

    def rank_stress(index: int) -> tuple[bool, bool, float]:
        start_beat, end_beat, prosody = syllables[index]
        return prosody.is_main_name_stress, index < len(syllables) - 1, end_beat - start_beat

    indexes = [index for index in range(1, len(syllables)) if syllables[index].prosody.is_stressed]
    return max(indexes, key=rank_stress, default=None)


def compute_name_cost(pitches: Sequence[int], syllables: Sequence[TimedSyllable]) -> float:
    """Penalize a name that lies below the peak of its phrase, or that the tune does not rise to."""
    costs = (
        LOW_NAME_COST_PER_SEMITONE * (max(pitches) - pitches[index])
        + UNACCENTED_NAME_COST * (index > 0 and pitches[index - 1] >= pitches[index])
        for index, syllable in enumerate(syllables)
        if syllable.prosody.is_main_name_stress
    )
    return min(costs, default=0.0)


def compute_continuity_cost(pitches: Sequence[int], previous: Phrase) -> float:
    """Penalize a phrase that starts far from the end of previous, or ends on the same note."""
    entry_interval = abs(pitches[0] - previous.pitches[-1])
    entry_cost = ENTRY_COST_PER_SEMITONE * max(0, entry_interval - MAX_ENTRY_INTERVAL)
    return entry_cost + REPEATED_ENDING_COST * (pitches[-1] == previous.pitches[-1])
