"""Bounds on a song's duration, on the lyrics that fit it, and on the notes of voices and bass."""

from keepsong.engine.composition.model import Voice

MIN_DURATION_SECONDS = 120.0
TARGET_DURATION_SECONDS = 180.0
MAX_DURATION_SECONDS = 240.0
WRITTEN_DURATION_RANGE = (165.0, 195.0)  # For lyrics that the engine writes.

# Lyrics within both counts, with every repeat written out, fit MAX_DURATION_SECONDS.
MAX_SYLLABLE_COUNT = 900
MAX_LINE_COUNT = 200

MIN_CLEAR_NOTE_SECONDS = 0.18  # Shorter syllables are hard to understand.
MIN_HELD_NOTE_SECONDS = 0.55  # A dissonance of this length no longer sounds like a passing note.
VOICE_RANGES = {Voice.MALE: range(45, 63), Voice.FEMALE: range(55, 73)}  # MIDI pitches.
MIN_BASS_PITCH = 28  # A bass's open E string.
