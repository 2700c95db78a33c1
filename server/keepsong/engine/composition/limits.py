"""Bounds on a song's duration and on the lyrics that fit it."""

MIN_DURATION_SECONDS = 120.0
TARGET_DURATION_SECONDS = 180.0
MAX_DURATION_SECONDS = 240.0

# Lyrics within both counts, with every repeat written out, fit MAX_DURATION_SECONDS.
MAX_SYLLABLE_COUNT = 900
MAX_LINE_COUNT = 200
