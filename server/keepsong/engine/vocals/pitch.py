"""The pitch contour of a phrase, in fractional MIDI note numbers."""

from collections.abc import Sequence
from itertools import pairwise

import numpy as np
from numpy.typing import ArrayLike

from keepsong.engine.composition.model import Delivery, Note, VocalPart
from keepsong.engine.pronunciation.model import Syllable
from keepsong.engine.vocals.frames import (
    FRAME_SECONDS,
    Contour,
    build_ramp,
    generate_drift,
    interpolate_knots,
    smooth_contour,
)
from keepsong.engine.vocals.styles import DELIVERY_STYLES, VOICE_PROFILES

GLIDE_SECONDS = 0.02
GLIDE_LEAD_SECONDS = 0.025  # The pitch moves during the consonant before a note.
OVERSHOOT_SECONDS = 0.03
OVERSHOOT_GAIN = 0.8
MAX_OVERSHOOT_SEMITONES = 0.8

MIN_SCOOP_NOTE_SECONDS = 0.28
MIN_HELD_NOTE_SECONDS = 0.45
SCOOP_SEMITONES = (0.6, 1.4)
SCOOP_NOTE_SHARE = 0.3
MAX_SCOOP_SECONDS = 0.14
FALL_SEMITONES = 0.7
FALL_SECONDS = 0.07

VIBRATO_DELAY_SHARE = 0.3
MAX_VIBRATO_DELAY_SECONDS = 0.35
VIBRATO_RISE_SECONDS = 0.35
VIBRATO_FADE_SECONDS = 0.06
VIBRATO_RATE_VARIATION = 0.05
VIBRATO_DEPTH_VARIATION = 0.15
VIBRATO_VARIATION_SECONDS = 0.15

# Standard deviation in semitones by time scale in seconds: wander, flutter and jitter.
FLUCTUATIONS = {0.15: 0.02, 0.02: 0.03, 0.003: 0.025}

RAP_ACCENT_SEMITONES = 2.0
RAP_SYLLABLE_FALL_SEMITONES = 1.4
RAP_DECLINATION_SEMITONES = 2.0
RAP_VARIATION_SEMITONES = 0.4


def convert_pitch_to_hz(pitch: ArrayLike) -> Contour:
    return np.asarray(440 * 2 ** ((np.asarray(pitch) - 69) / 12))


def build_pitch_contour(
    times: Contour, part: VocalPart, syllables: Sequence[Syllable], generator: np.random.Generator
) -> Contour:
    """Return the pitch at times, without vibrato."""
    if part.delivery is Delivery.RAPPED:
        contour = _build_rap_contour(times, part, syllables, generator)
    else:
        contour = _connect_notes(times, part.notes) + _build_scoops(times, part, generator)
    end_seconds = part.notes[-1].end_seconds
    fall = build_ramp(times, end_seconds - FALL_SECONDS, end_seconds + FALL_SECONDS)
    for seconds, semitones in FLUCTUATIONS.items():
        contour += semitones * generate_drift(len(times), seconds, generator)
    return contour - FALL_SEMITONES * fall


def build_vibrato(times: Contour, part: VocalPart, generator: np.random.Generator) -> Contour:
    """Return the deviation in semitones. It grows during each held note and is never regular."""
    depth = np.zeros_like(times)
    for note in part.notes:
        if note.duration_seconds >= MIN_HELD_NOTE_SECONDS:
            depth += _build_vibrato_envelope(times, note)
    depth_drift = generate_drift(len(times), VIBRATO_VARIATION_SECONDS, generator)
    rate_drift = generate_drift(len(times), VIBRATO_VARIATION_SECONDS, generator)
    depth *= 1 + VIBRATO_DEPTH_VARIATION * depth_drift
    rate_hz = VOICE_PROFILES[part.voice].vibrato_hz * (1 + VIBRATO_RATE_VARIATION * rate_drift)
    cycles = generator.random() + np.cumsum(rate_hz) * FRAME_SECONDS
    return DELIVERY_STYLES[part.delivery].vibrato_semitones * depth * np.sin(2 * np.pi * cycles)


def _build_vibrato_envelope(times: Contour, note: Note) -> Contour:
    delay_seconds = min(VIBRATO_DELAY_SHARE * note.duration_seconds, MAX_VIBRATO_DELAY_SECONDS)
    start, end = note.start_seconds + delay_seconds, note.end_seconds
    rise = build_ramp(times, start, start + VIBRATO_RISE_SECONDS)
    return rise * (1 - build_ramp(times, end - VIBRATO_FADE_SECONDS, end + VIBRATO_FADE_SECONDS))


def _connect_notes(times: Contour, notes: Sequence[Note]) -> Contour:
    """Glide between notes. Unsharp masking adds a preparation before and an overshoot after."""
    change_times = [note.start_seconds - GLIDE_LEAD_SECONDS for note in notes[1:]]
    pitches = np.array([note.pitch for note in notes], float)
    glides = smooth_contour(pitches[np.searchsorted(change_times, times)], GLIDE_SECONDS)
    overshoot = OVERSHOOT_GAIN * (glides - smooth_contour(glides, OVERSHOOT_SECONDS))
    return glides + MAX_OVERSHOOT_SEMITONES * np.tanh(overshoot / MAX_OVERSHOOT_SEMITONES)


def _build_scoops(times: Contour, part: VocalPart, generator: np.random.Generator) -> Contour:
    """Approach some notes from below."""
    scoops = np.zeros_like(times)
    for note in _find_scoop_candidates(part):
        if generator.random() < DELIVERY_STYLES[part.delivery].scoop_probability:
            start = note.start_seconds
            seconds = min(SCOOP_NOTE_SHARE * note.duration_seconds, MAX_SCOOP_SECONDS)
            descent = build_ramp(times, start - seconds, start)
            ascent = build_ramp(times, start, start + seconds)
            scoops -= generator.uniform(*SCOOP_SEMITONES) * (descent - ascent)
    return scoops


def _find_scoop_candidates(part: VocalPart) -> list[Note]:
    """Return the phrase's first note and the held notes that the melody does not descend to."""
    held_notes = [
        notes[0]
        for previous_notes, notes in pairwise(part.syllable_notes)
        if notes[0].duration_seconds >= MIN_HELD_NOTE_SECONDS
        and notes[0].pitch >= previous_notes[-1].pitch
    ]
    candidates = [part.notes[0], *held_notes]
    return [note for note in candidates if note.duration_seconds >= MIN_SCOOP_NOTE_SECONDS]


def _build_rap_contour(
    times: Contour, part: VocalPart, syllables: Sequence[Syllable], generator: np.random.Generator
) -> Contour:
    """Imitate speech: stressed syllables are higher, and each syllable and the phrase fall."""
    knots = []
    for syllable, notes in zip(syllables, part.syllable_notes, strict=True):
        accent = RAP_ACCENT_SEMITONES * (0.5 if syllable.is_stressed else -0.5)
        pitch = notes[0].pitch + generator.normal(accent, RAP_VARIATION_SEMITONES)
        start, end = notes[0].start_seconds, notes[-1].end_seconds
        knots.append((start, pitch + RAP_SYLLABLE_FALL_SEMITONES / 2))
        knots.append((start + 0.75 * (end - start), pitch - RAP_SYLLABLE_FALL_SEMITONES / 2))
    declination = RAP_DECLINATION_SEMITONES * np.linspace(0.5, -0.5, len(times))
    return smooth_contour(interpolate_knots(times, knots), GLIDE_SECONDS) + declination
