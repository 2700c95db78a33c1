"""The pitches that the voices sing on each beat, which the bass must not clash with."""

from bisect import bisect_left
from collections.abc import Iterable

from keepsong.engine.composition.model import VocalLine
from keepsong.engine.composition.tempo_map import TempoMap
from keepsong.engine.composition.theory import is_semitone_apart

ROUNDING_TOLERANCE_SECONDS = 1e-6


class SungPitches:
    def __init__(self, lines: Iterable[VocalLine], last_beat: int, tempo_map: TempoMap) -> None:
        beat_times = [tempo_map.convert_beat(beat) for beat in range(last_beat + 1)]
        self._pitches_by_beat: dict[int, set[int]] = {}
        parts = [part for line in lines for part in (line.lead, *line.harmonies)]
        for note in (note for part in parts for note in part.notes):
            start_beat = bisect_left(beat_times, note.start_seconds - ROUNDING_TOLERANCE_SECONDS)
            end_beat = bisect_left(beat_times, note.end_seconds - ROUNDING_TOLERANCE_SECONDS)
            for beat in range(start_beat, end_beat):
                self._pitches_by_beat.setdefault(beat, set()).add(note.pitch)

    def has_clash(self, pitch: int, beat: float) -> bool:
        """Return whether any voice is a semitone from pitch on the whole beat at or before beat."""
        sung_pitches = self._pitches_by_beat.get(int(beat), ())
        return any(is_semitone_apart(pitch, sung_pitch) for sung_pitch in sung_pitches)
