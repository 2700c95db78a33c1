"""What the backing and the mix know about General MIDI percussion keys."""

import tomllib
from dataclasses import replace
from itertools import pairwise
from pathlib import Path

from keepsong.engine.composition.model import Note, Track, TrackRole

DRUM_DATA = tomllib.loads((Path(__file__).parent / "data" / "drums.toml").read_text("utf-8"))
HI_HAT_PIECES = ("closed_hi_hat", "pedal_hi_hat", "open_hi_hat")


def get_drum_level_db(pitch: int) -> float:
    levels_db = (
        piece["level_db"] for piece in DRUM_DATA["pieces"].values() if pitch in piece["pitches"]
    )
    return float(next(levels_db, DRUM_DATA["default_level_db"]))


def select_pieces(drums: Track, *piece_names: str) -> Track:
    """Return drums with only the notes of the named pieces in drums.toml."""
    pitches = {pitch for name in piece_names for pitch in DRUM_DATA["pieces"][name]["pitches"]}
    return replace(drums, notes=tuple(note for note in drums.notes if note.pitch in pitches))


def find_choke_delays(track: Track) -> dict[Note, float]:
    """Map each hi-hat note to the seconds until the next one, which silences it."""
    if track.role is not TrackRole.DRUMS:
        return {}
    notes = sorted(select_pieces(track, *HI_HAT_PIECES).notes, key=lambda note: note.start_seconds)
    return {
        note: next_note.start_seconds - note.start_seconds for note, next_note in pairwise(notes)
    }
