"""The output of the composition stage. Times are seconds from the start of the song."""

from dataclasses import dataclass
from enum import StrEnum

from keepsong.engine.lyrics.model import SectionKind, Singer
from keepsong.engine.options import Era, Genre
from keepsong.engine.pronunciation.model import Word


class Voice(StrEnum):
    FEMALE = "female"
    MALE = "male"


class Delivery(StrEnum):
    SUNG = "sung"
    SOFT = "soft"
    RAPPED = "rapped"  # Note pitches are the centre of a speech-like contour.


class TrackRole(StrEnum):
    """The function of a track in the arrangement, which determines its treatment in the mix."""

    DRUMS = "drums"  # Pitches are General MIDI percussion keys.
    BASS = "bass"
    CHORDS = "chords"
    PAD = "pad"
    MELODY = "melody"  # Hooks, solos and counter-lines.


@dataclass(frozen=True)
class Note:
    start_seconds: float
    duration_seconds: float
    pitch: int  # MIDI note number.
    velocity: int  # From 1 to 127.

    @property
    def end_seconds(self) -> float:
        return self.start_seconds + self.duration_seconds


@dataclass(frozen=True)
class VocalPart:
    """One voice's notes for one line.

    syllable_notes has one entry per syllable; several notes in an entry are a melisma. A vowel
    starts at its note's start. A gap between notes is a rest and occurs only between words.
    """

    voice: Voice
    delivery: Delivery
    syllable_notes: tuple[tuple[Note, ...], ...]

    @property
    def notes(self) -> tuple[Note, ...]:
        return tuple(note for notes in self.syllable_notes for note in notes)


@dataclass(frozen=True)
class VocalLine:
    words: tuple[Word, ...]
    singer: Singer  # With BOTH, harmonies[0] is the duet partner at lead level.
    lead: VocalPart
    harmonies: tuple[VocalPart, ...] = ()  # Each has the lead's rhythm.


@dataclass(frozen=True)
class ScoreSection:
    kind: SectionKind
    start_seconds: float
    end_seconds: float
    intensity: float  # From 0 (sparsest) to 1 (last chorus).
    lines: tuple[VocalLine, ...]


@dataclass(frozen=True)
class Track:
    name: str
    role: TrackRole
    program: int  # Zero-based General MIDI program; the drum kit for DRUMS.
    pan: float  # From -1 (left) to 1 (right).
    notes: tuple[Note, ...]
    gain_db: float = 0.0  # Offset from the mix's standard level for role.


@dataclass(frozen=True)
class Score:
    genre: Genre
    era: Era
    beats_per_minute: float
    duration_seconds: float  # Includes the decay of the last chord.
    sections: tuple[ScoreSection, ...]
    tracks: tuple[Track, ...]  # At most 12.
