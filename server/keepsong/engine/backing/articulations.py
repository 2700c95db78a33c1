"""Group the notes of a track that can share one waveform."""

from collections.abc import Callable, Iterable, Iterator, Sequence
from statistics import fmean
from typing import NamedTuple

from keepsong.engine.composition.model import Note, Track, TrackRole

MAX_VELOCITY_SPREAD = 24
MAX_DURATION_SPREAD_SECONDS = 0.04
# A drum rings for its natural length, whatever the duration of its note.
DRUM_HOLD_SECONDS = 3.0


class Articulation(NamedTuple):
    """One way to play a pitch, and the notes that are played that way."""

    pitch: int
    velocity: int
    hold_seconds: float
    notes: Sequence[Note]


def group_articulations(track: Track) -> Iterator[Articulation]:
    def get_hold_seconds(note: Note) -> float:
        return DRUM_HOLD_SECONDS if track.role is TrackRole.DRUMS else note.duration_seconds

    for same_pitch in _cluster_notes(track.notes, lambda note: note.pitch, max_spread=0):
        for same_hold in _cluster_notes(same_pitch, get_hold_seconds, MAX_DURATION_SPREAD_SECONDS):
            for notes in _cluster_notes(same_hold, lambda note: note.velocity, MAX_VELOCITY_SPREAD):
                velocity = round(fmean(note.velocity for note in notes))
                hold_seconds = fmean(map(get_hold_seconds, notes))
                yield Articulation(notes[0].pitch, velocity, hold_seconds, notes)


def _cluster_notes(
    notes: Iterable[Note], key: Callable[[Note], float], max_spread: float
) -> list[list[Note]]:
    """Partition notes so that the keys within a cluster differ by at most max_spread."""
    clusters: list[list[Note]] = []
    for note in sorted(notes, key=key):
        if not clusters or key(note) - key(clusters[-1][0]) > max_spread:
            clusters.append([])
        clusters[-1].append(note)
    return clusters
