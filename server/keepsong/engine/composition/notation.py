"""Notes and chords in musical time. A beat is a quarter note, and every bar is in 4/4."""

from bisect import bisect_left, bisect_right
from collections.abc import Iterable
from itertools import pairwise
from typing import NamedTuple

from keepsong.engine.composition.theory import Chord

BEATS_PER_BAR = 4
EIGHTH = 0.5
SIXTEENTH = 0.25
DEFAULT_VELOCITY = 92


class BeatNote(NamedTuple):
    start_beat: float
    end_beat: float
    pitch: int
    velocity: int = DEFAULT_VELOCITY

    @property
    def beat_count(self) -> float:
        return self.end_beat - self.start_beat

    def shift(self, beats: float = 0, semitones: int = 0) -> "BeatNote":
        return BeatNote(
            self.start_beat + beats, self.end_beat + beats, self.pitch + semitones, self.velocity
        )


# The notes of a sung line, with one entry per syllable.
LineMelody = tuple[tuple[BeatNote, ...], ...]


class ChordSpan(NamedTuple):
    start_beat: float
    end_beat: float
    chord: Chord

    def shift(self, beats: float, semitones: int = 0) -> "ChordSpan":
        chord = self.chord.transpose(semitones)
        return ChordSpan(self.start_beat + beats, self.end_beat + beats, chord)


class ChordChart:
    """Contiguous chord spans. The first and last chords also apply before and after the chart."""

    def __init__(self, spans: Iterable[ChordSpan]) -> None:
        self.spans = tuple(spans)
        self._change_beats = [span.start_beat for span in self.spans[1:]]

    def get_span(self, beat: float) -> ChordSpan:
        return self.spans[bisect_right(self._change_beats, beat)]

    def get_chord(self, beat: float) -> Chord:
        return self.get_span(beat).chord

    def list_abrupt_change_beats(self) -> tuple[float, ...]:
        """Return the beats of chord changes with no common tone, which no note can hold through."""
        return tuple(
            second.start_beat
            for first, second in pairwise(self.spans)
            if set(first.chord.triad).isdisjoint(second.chord.triad)
        )

    def list_spans(self, start_beat: float, end_beat: float) -> tuple[ChordSpan, ...]:
        """Return the spans that harmonize a note from start_beat to end_beat.

        A note that is tied over a chord change from at most an eighth before it is an
        anticipation, and belongs to the new chord only.
        """
        first_index = bisect_right(self._change_beats, start_beat + EIGHTH)
        last_index = bisect_left(self._change_beats, end_beat)
        return self.spans[min(first_index, last_index) : last_index + 1]


def flatten_melodies(melodies: Iterable[LineMelody]) -> list[BeatNote]:
    return [note for melody in melodies for syllable_notes in melody for note in syllable_notes]
