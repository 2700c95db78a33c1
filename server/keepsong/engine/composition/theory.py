"""Keys, chords and Roman numeral chord symbols. A pitch class is a MIDI pitch modulo 12."""

import re
from dataclasses import dataclass
from enum import StrEnum

OCTAVE = 12
MAJOR_SCALE = (0, 2, 4, 5, 7, 9, 11)
MINOR_SCALE = (0, 2, 3, 5, 7, 8, 10)
MAJOR_TRIAD = (0, 4, 7)
MINOR_TRIAD = (0, 3, 7)
NUMERALS = ("I", "II", "III", "IV", "V", "VI", "VII")

# Semitones above the root, by chord symbol suffix.
EXTENSIONS: dict[str, tuple[int, ...]] = {
    "": (),
    "6": (9,),
    "69": (9, 2),
    "7": (10,),
    "9": (10, 2),
    "maj7": (11,),
    "maj9": (11, 2),
    "add9": (2,),
    "sus": (),
    "7sus": (10,),
    "9sus": (10, 2),
    "7b5": (10,),
    "dim7": (9,),
}
ALTERED_TRIADS = {
    "sus": (0, 5, 7),
    "7sus": (0, 5, 7),
    "9sus": (0, 5, 7),
    "7b5": (0, 3, 6),
    "dim7": (0, 3, 6),
}
ACCIDENTALS = {"": 0, "b": -1, "#": 1}
CHORD_SYMBOL = re.compile(
    r"(?P<accidental>[b#]?)(?P<numeral>[IV]+|[iv]+)(?P<suffix>\w*)"
    r"(?:/(?P<bass_accidental>[b#]?)(?P<bass_degree>[1-7]))?"
)


class Mode(StrEnum):
    MAJOR = "major"
    MINOR = "minor"


@dataclass(frozen=True)
class Key:
    tonic: int  # Pitch class.
    mode: Mode

    @property
    def scale(self) -> tuple[int, ...]:
        intervals = MAJOR_SCALE if self.mode is Mode.MAJOR else MINOR_SCALE
        return transpose_pitch_classes(intervals, self.tonic)


@dataclass(frozen=True)
class Chord:
    """Every field holds pitch classes."""

    triad: tuple[int, ...]  # Root, third (or suspended fourth) and fifth.
    extensions: tuple[int, ...]
    bass: int
    scale: frozenset[int]  # The key's scale, altered to contain the chord.

    @property
    def root(self) -> int:
        return self.triad[0]

    @property
    def tones(self) -> tuple[int, ...]:
        return self.triad + self.extensions

    def transpose(self, semitones: int) -> "Chord":
        return Chord(
            transpose_pitch_classes(self.triad, semitones),
            transpose_pitch_classes(self.extensions, semitones),
            (self.bass + semitones) % OCTAVE,
            frozenset(transpose_pitch_classes(tuple(self.scale), semitones)),
        )


def transpose_pitch_classes(pitch_classes: tuple[int, ...], semitones: int) -> tuple[int, ...]:
    return tuple((pitch_class + semitones) % OCTAVE for pitch_class in pitch_classes)


def is_semitone_apart(first_pitch: int, second_pitch: int) -> bool:
    """Return whether the pitches are a minor second apart in any octave."""
    return (first_pitch - second_pitch) % OCTAVE in (1, OCTAVE - 1)


def find_pitch_from(lowest_pitch: int, pitch_class: int) -> int:
    """Return the first pitch of pitch_class at or above lowest_pitch."""
    return lowest_pitch + (pitch_class - lowest_pitch) % OCTAVE


def find_scale_neighbor(pitch: int, direction: int, scale: frozenset[int]) -> int:
    """Return the nearest pitch of scale above (direction 1) or below (direction -1) pitch."""
    neighbor = pitch + direction
    while neighbor % OCTAVE not in scale:
        neighbor += direction
    return neighbor


def parse_chord(symbol: str, key: Key) -> Chord:
    """Parse a symbol such as "vi", "bVII", "ii7" or "V/7".

    Upper case is major. In both modes, the numeral and the bass degree after the slash count along
    the major scale.
    """
    match = CHORD_SYMBOL.fullmatch(symbol)
    if not match or match["suffix"] not in EXTENSIONS:
        raise ValueError(f"Invalid chord symbol {symbol!r}")
    degree_index = NUMERALS.index(match["numeral"].upper())
    bass = root = key.tonic + MAJOR_SCALE[degree_index] + ACCIDENTALS[match["accidental"]]
    if match["bass_degree"]:
        bass_interval = MAJOR_SCALE[int(match["bass_degree"]) - 1]
        bass = key.tonic + bass_interval + ACCIDENTALS[match["bass_accidental"]]
    plain_triad = MAJOR_TRIAD if match["numeral"].isupper() else MINOR_TRIAD
    triad = transpose_pitch_classes(ALTERED_TRIADS.get(match["suffix"], plain_triad), root)
    extensions = transpose_pitch_classes(EXTENSIONS[match["suffix"]], root)
    leading_tone = triad[0] if match["accidental"] == "#" else (root + MAJOR_TRIAD[1]) % OCTAVE
    scale = _alter_scale(key, triad + extensions, leading_tone)
    return Chord(triad, extensions, bass % OCTAVE, scale)


def _alter_scale(key: Key, tones: tuple[int, ...], leading_tone: int) -> frozenset[int]:
    """A chromatic leading_tone raises a degree of key; any other chromatic tone lowers one."""
    replaced_degrees = {
        (tone - 1 if tone == leading_tone else tone + 1) % OCTAVE
        for tone in tones
        if tone not in key.scale
    }
    return frozenset(key.scale).difference(replaced_degrees).union(tones)
