"""The level contour of a phrase, in dB."""

from collections.abc import Sequence
from itertools import accumulate, pairwise

import numpy as np

from keepsong.engine.composition.model import Note, VocalPart
from keepsong.engine.pronunciation.model import VOWELS, SpokenWord, Syllable
from keepsong.engine.vocals.alignment import AlignedPhone
from keepsong.engine.vocals.frames import (
    Contour,
    build_ramp,
    generate_drift,
    interpolate_knots,
    smooth_contour,
)
from keepsong.engine.vocals.phonetics import Excitation, Segment
from keepsong.engine.vocals.styles import DELIVERY_STYLES

SUSTAIN_KNOT_COUNT = 4
MIN_LEVEL_DB = -60
MIN_SONORANT_LEVEL_DB = -12
MIN_VOWEL_LEVEL_DB = -5
FLOOR_EDGE_SECONDS = 0.025
ARTICULATION_SMOOTHING_SECONDS = 0.004
GLOTTAL_ONSET_DB = -7
HIATUS_ONSET_DB = -16  # Between two vowels, nothing else marks the start of the word.
GLOTTAL_ONSET_SECONDS = 0.04

REFERENCE_VELOCITY = 90
DB_PER_VELOCITY_STEP = 1 / 8
DB_PER_SEMITONE = 0.2  # Relative to the phrase's mean pitch.
NOTE_SMOOTHING_SECONDS = 0.04
ARCH_DB = 1.2
SWELL_DB_PER_SECOND = 1.0
MAX_SWELL_DB = 1.8
SHIMMER_DB = 0.25
SHIMMER_SECONDS = 0.03

FOCUS_SECONDS = (0.08, 0.35)  # After the start of a syllable.
RELEASE_NOTE_SHARE = 0.45
MAX_RELEASE_SECONDS = 0.45


def build_articulation_level(
    times: Contour, phones: Sequence[AlignedPhone], spoken_level_db: Contour
) -> Contour:
    """Bring every vowel's sustain to 0 dB and keep the spoken shape of the consonants.

    spoken_level_db is the speech's level at times, relative to a typical spoken vowel.
    """
    gain_knots: list[tuple[float, float]] = []
    for phone in phones:
        if phone.sung.is_vowel:
            knot_times = np.linspace(*phone.sung_sustain, SUSTAIN_KNOT_COUNT)
            gains_db = -np.interp(knot_times, times, spoken_level_db)
            gain_knots += zip(knot_times, gains_db, strict=True)
        else:
            gain_knots += [(time, phone.sung.articulation.gain_db) for time in phone.sung_sustain]
    level_db = spoken_level_db + interpolate_knots(times, gain_knots)
    level_db = np.clip(level_db, _build_level_floor(times, phones), 0)
    return smooth_contour(level_db, ARTICULATION_SMOOTHING_SECONDS)


def build_glottal_onsets(times: Contour, part: VocalPart, words: Sequence[SpokenWord]) -> Contour:
    """Dip before each word that starts with a vowel, which separates "an aim" from "a name"."""
    dips_db = np.zeros_like(times)
    syllable_indexes = accumulate(len(word.syllables) for word in words[:-1])
    for (previous_word, word), index in zip(pairwise(words), syllable_indexes, strict=True):
        if word.syllables[0].phones[0] in VOWELS:
            follows_vowel = previous_word.syllables[-1].phones[-1] in VOWELS
            start = part.syllable_notes[index][0].start_seconds
            descent = build_ramp(times, start - GLOTTAL_ONSET_SECONDS, start)
            ascent = build_ramp(times, start, start + GLOTTAL_ONSET_SECONDS)
            dips_db += (HIATUS_ONSET_DB if follows_vowel else GLOTTAL_ONSET_DB) * (descent - ascent)
    return dips_db


def build_effort(
    times: Contour, part: VocalPart, syllables: Sequence[Syllable], generator: np.random.Generator
) -> Contour:
    """Return the musical dynamics: note levels, an arch over the phrase and swells on notes."""
    arch = np.sin(np.linspace(0, np.pi, len(times)))
    return np.asarray(
        _build_note_levels(times, part, syllables)
        + ARCH_DB * (arch - arch.mean())
        + _build_swells(times, part.notes)
        + SHIMMER_DB * generate_drift(len(times), SHIMMER_SECONDS, generator)
    )


def build_release(times: Contour, last_note: Note) -> Contour:
    """Return the progress, from 0 to 1, of the voice's relaxation at the end of a phrase."""
    seconds = min(RELEASE_NOTE_SHARE * last_note.duration_seconds, MAX_RELEASE_SECONDS)
    start_seconds = last_note.end_seconds - seconds
    return build_ramp(times, start_seconds, start_seconds + MAX_RELEASE_SECONDS)


def build_focus(times: Contour, part: VocalPart) -> Contour:
    """Return how far, from 0 to 1, the voice has settled into the current syllable."""
    starts = np.array([notes[0].start_seconds for notes in part.syllable_notes])
    elapsed_seconds = times - starts[np.searchsorted(starts[1:], times)]
    return smooth_contour(build_ramp(elapsed_seconds, *FOCUS_SECONDS), NOTE_SMOOTHING_SECONDS)


def _build_level_floor(times: Contour, phones: Sequence[AlignedPhone]) -> Contour:
    """Keep the melody audible where speech all but drops a vowel or a final "n"."""
    knots: list[tuple[float, float]] = []
    floors_db = [MIN_LEVEL_DB, *(_get_floor_db(phone.sung) for phone in phones)]
    for phone, (previous_db, floor_db) in zip(phones, pairwise(floors_db), strict=True):
        _, start, end = phone.sung
        edge = min(FLOOR_EDGE_SECONDS, (end - start) / 4)
        knots.append((start, min(previous_db, floor_db)))
        knots += [(start + edge, floor_db), (end - edge, floor_db)]
    return interpolate_knots(times, [*knots, (phones[-1].sung.end_seconds, MIN_LEVEL_DB)])


def _get_floor_db(segment: Segment) -> float:
    if segment.articulation.excitation is not Excitation.VOICED:
        return MIN_LEVEL_DB
    return MIN_VOWEL_LEVEL_DB if segment.is_vowel else MIN_SONORANT_LEVEL_DB


def _build_note_levels(times: Contour, part: VocalPart, syllables: Sequence[Syllable]) -> Contour:
    mean_pitch = np.mean([note.pitch for note in part.notes])
    levels_db = np.array(
        [
            DB_PER_VELOCITY_STEP * (note.velocity - REFERENCE_VELOCITY)
            + DB_PER_SEMITONE * (note.pitch - mean_pitch)
            + (0 if syllable.is_stressed else DELIVERY_STYLES[part.delivery].unstressed_db)
            for syllable, notes in zip(syllables, part.syllable_notes, strict=True)
            for note in notes
        ]
    )
    change_times = [note.start_seconds - NOTE_SMOOTHING_SECONDS for note in part.notes[1:]]
    return smooth_contour(levels_db[np.searchsorted(change_times, times)], NOTE_SMOOTHING_SECONDS)


def _build_swells(times: Contour, notes: Sequence[Note]) -> Contour:
    swells_db = np.zeros_like(times)
    for note in notes:
        progress = np.clip((times - note.start_seconds) / note.duration_seconds, 0, 1)
        peak_db = min(SWELL_DB_PER_SECOND * note.duration_seconds, MAX_SWELL_DB)
        swells_db += peak_db * np.sin(np.pi * progress) ** 2
    return swells_db
