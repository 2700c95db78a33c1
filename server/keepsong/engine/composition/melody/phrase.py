"""One phrase of a tune, and its correspondence to a line with another rhythm."""

from dataclasses import dataclass

import numpy as np

from keepsong.engine.composition.rhythm.model import LineRhythm
from keepsong.engine.composition.search import FORBIDDEN_COST, find_cheapest_path

DISPLACEMENT_COST_PER_BEAT = 0.4
STRESS_MISMATCH_COST = 0.6
IRREGULAR_ADVANCE_COST = 0.5  # For each note of the phrase that is repeated or dropped.


@dataclass(frozen=True)
class Phrase:
    rhythm: LineRhythm
    pitches: tuple[int, ...]

    def map_pitches(self, rhythm: LineRhythm) -> list[int]:
        """Return the phrase's pitch for each onset of rhythm."""
        return [self.pitches[index] for index in align_onsets(self.rhythm, rhythm)]


def align_onsets(source: LineRhythm, rhythm: LineRhythm) -> list[int]:
    """Return the index in source for each onset of rhythm, never going back.

    The last stresses correspond, and any later onset takes the last index of source.
    """
    source_count, count = source.cadence_index + 1, rhythm.cadence_index + 1
    source_beats, beats = source.onset_beats[:source_count], rhythm.onset_beats[:count]
    outer_beats = (rhythm.stress_beats[0], beats[-1])
    outer_shifts = np.subtract((source.stress_beats[0], source_beats[-1]), outer_beats)
    aligned_beats = beats + np.interp(beats, outer_beats, outer_shifts)
    costs = DISPLACEMENT_COST_PER_BEAT * np.abs(np.subtract.outer(aligned_beats, source_beats))
    costs += STRESS_MISMATCH_COST * np.not_equal.outer(
        [beat in rhythm.stress_beats for beat in beats],
        [beat in source.stress_beats for beat in source_beats],
    )
    costs[-1, :-1] = FORBIDDEN_COST
    advances = np.arange(source_count) - np.arange(source_count)[:, None]
    advance_costs = np.where(
        advances < 0, FORBIDDEN_COST, IRREGULAR_ADVANCE_COST * np.abs(advances - 1)
    )
    indexes = find_cheapest_path(list(costs), [advance_costs] * (count - 1)).states
    return indexes + [len(source.onset_beats) - 1] * (len(rhythm.onset_beats) - count)
