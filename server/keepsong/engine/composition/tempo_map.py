"""Conversion from beats to seconds, with swing and the closing ritardando."""

from dataclasses import dataclass
from typing import TypeVar

import numpy as np
from numpy.typing import NDArray

from keepsong.engine.composition.model import Note
from keepsong.engine.composition.notation import BeatNote

STRAIGHT_RATIO = 0.5
# After n beats of ritardando, the music is RITARDANDO_RATE * n ** 2 beats late.
RITARDANDO_RATE = 0.015

Times = TypeVar("Times", float, NDArray[np.float64])


@dataclass(frozen=True)
class TempoMap:
    beats_per_minute: float
    swing_ratio: float = STRAIGHT_RATIO  # The share of a swung pair that its first note takes.
    swing_pair_beats: float = 1.0  # 1 swings eighth notes and 0.5 swings sixteenth notes.
    ritardando_start_beat: float | None = None

    @property
    def beat_seconds(self) -> float:
        return 60 / self.beats_per_minute

    @property
    def has_triplet_feel(self) -> bool:
        """Whether eighths swing, which makes a beat's first three sixteenths a triplet."""
        return self.swing_pair_beats == 1 and self.swing_ratio > STRAIGHT_RATIO

    def convert_beat(self, beat: Times) -> Times:
        """Return the time in seconds of a beat, or of each beat in an array."""
        phase = beat / self.swing_pair_beats % 1
        swing_delay = (2 * self.swing_ratio - 1) * (0.5 - abs(phase - 0.5))
        played_beat = beat + swing_delay * self.swing_pair_beats
        if self.ritardando_start_beat is not None:
            elapsed_beats = beat - self.ritardando_start_beat
            played_beat += RITARDANDO_RATE * (elapsed_beats > 0) * elapsed_beats**2
        return played_beat * self.beat_seconds

    def convert_note(self, note: BeatNote) -> Note:
        start_seconds = self.convert_beat(note.start_beat)
        duration_seconds = self.convert_beat(note.end_beat) - start_seconds
        return Note(start_seconds, duration_seconds, note.pitch, note.velocity)
