"""The inhalation before a phrase."""

import numpy as np

from keepsong.engine.audio import Audio
from keepsong.engine.composition.model import Voice
from keepsong.engine.vocals.frames import FRAME_SECONDS, build_frequency_curve
from keepsong.engine.vocals.vocal_tract import compute_envelope_db, get_vowel_cepstra
from keepsong.engine.vocals.vocoder import synthesize_noise

BREATH_HOLD_SECONDS = 0.03  # The silence while the airflow reverses.
MIN_BREATH_SECONDS = 0.16
BREATH_SECONDS = (0.26, 0.4)  # The range when the rest is long enough.
PEAK_LEVEL_DB = (-51, -47)  # RMS relative to full scale: 26 to 30 dB below a vowel.
SKEW_EXPONENT = 1.5  # An inhalation grows slowly and stops quickly.
# Replaces the glottal spectrum of a vowel with that of turbulence.
TURBULENCE_DB = build_frequency_curve(
    {0: -60, 400: -32, 1200: -4, 2500: 2, 6000: 0, 12_000: -14, 20_000: -60}
)


def synthesize_breath(voice: Voice, max_seconds: float, generator: np.random.Generator) -> Audio:
    """Return noise through the voice's neutral vocal tract, no longer than max_seconds."""
    frame_count = int(min(generator.uniform(*BREATH_SECONDS), max_seconds) / FRAME_SECONDS)
    progress = (np.arange(frame_count) + 0.5) / frame_count
    shape_db = 20 * np.log10(np.sin(np.pi * progress**SKEW_EXPONENT))
    neutral_cepstrum = get_vowel_cepstra(voice).mean(axis=0, keepdims=True)
    envelope_db = compute_envelope_db(neutral_cepstrum, voice) + TURBULENCE_DB
    return synthesize_noise(envelope_db, generator.uniform(*PEAK_LEVEL_DB) + shape_db, generator)
