"""What the backing and the mix know about General MIDI percussion keys."""

import tomllib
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


def get_piece_pitches(*piece_names: str) -> set[int]:
    """Return the keys of the named pieces in drums.toml."""
    return {pitch for name in piece_names for pitch in DRUM_DATA["pieces"][name]["pitches"]}


def find_choke_delays(track: Track) -> dict[Note, float]:
    """Map each hi-hat note to the seconds until the next one, which silences it."""
    if track.role is not TrackRole.DRUMS:
        return {}
    pitches = get_piece_pitches(*HI_HAT_PIECES)
    notes = [note for note in track.notes if note.pitch in pitches]
    notes.sort(key=lambda note: note.start_seconds)
    return {
        note: next_note.start_seconds - note.start_seconds for note, next_note in pairwise(notes)
    }
