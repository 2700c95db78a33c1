"""Turn the speech model's mel-cepstra into the frequency response of a singer's vocal tract.

Frequency warping, bandwidth extension and minimum phase are all linear in the cepstrum, so each
voice has one precomputed basis for magnitude and one for phase.
"""

from functools import cache

import numpy as np
from scipy import fft

from keepsong.engine.composition.model import Voice
from keepsong.engine.pronunciation.model import VOWELS, SpokenWord, Syllable
from keepsong.engine.vocals.blending import blend_speeches, predict_speeches
from keepsong.engine.vocals.cepstrum import SPEECH_NYQUIST_HZ, build_cosine_basis
from keepsong.engine.vocals.flite import Speaker
from keepsong.engine.vocals.frames import (
    DB_PER_NEPER,
    FFT_SIZE,
    FREQUENCIES,
    Contour,
    Matrix,
    build_frequency_curve,
    convert_db_to_amplitude,
)
from keepsong.engine.vocals.speech import Speech
from keepsong.engine.vocals.styles import VOICE_PROFILES

SPEECH_BANDWIDTH_HZ = 6100  # The recordings' low-pass filter leaves a ridge above this.

# Excludes the speaker's fundamental, whose energy would be far louder at a sung pitch.
LEVEL_BASIS = build_cosine_basis(np.linspace(200, SPEECH_NYQUIST_HZ, 128))
EXTENSION_REFERENCE_FREQUENCIES = np.linspace(5000, SPEECH_BANDWIDTH_HZ, 32)
EXTENSION_CROSSFADE_HZ = 500


def measure_spoken_level(cepstra: Matrix, voice: Voice) -> Contour:
    """Return the level of each frame in dB, relative to the voice's median spoken vowel."""
    return np.asarray(_measure_level(cepstra) - np.median(_measure_level(get_vowel_cepstra(voice))))


def compute_envelope_db(cepstra: Matrix, voice: Voice) -> Matrix:
    """Return the magnitude response at FREQUENCIES."""
    return cepstra @ _get_envelope_basis(voice)


def compute_phase(cepstra: Matrix, voice: Voice) -> Matrix:
    """Return the minimum phase response at FREQUENCIES, in radians."""
    return cepstra @ _get_phase_basis(voice)


@cache
def get_vowel_cepstra(voice: Voice) -> Matrix:
    """Return one row for the centre of each English vowel, spoken between "b" and "d"."""
    speech = blend_speeches(_get_vowel_speeches(), voice)
    centres = [(start + end) / 2 for phone, start, end in speech.segments if phone in VOWELS]
    return speech.sample_cepstra(np.array(centres))


@cache
def _get_vowel_speeches() -> dict[Speaker, Speech]:
    words = [SpokenWord("", (Syllable(("b", vowel, "d"), True),)) for vowel in sorted(VOWELS)]
    return predict_speeches(words)


def _measure_level(cepstra: Matrix) -> Contour:
    amplitudes = convert_db_to_amplitude(cepstra @ LEVEL_BASIS)
    return np.asarray(10 * np.log10(np.mean(amplitudes**2, axis=1)), np.float64)


@cache
def _get_envelope_basis(voice: Voice) -> Matrix:
    """Shift the formants, and continue the speech model's top band at its mean level."""
    spoken_hz = FREQUENCIES / build_frequency_curve(VOICE_PROFILES[voice].formant_ratios)
    basis = build_cosine_basis(spoken_hz)
    extension = build_cosine_basis(EXTENSION_REFERENCE_FREQUENCIES).mean(axis=1, keepdims=True)
    crossfade = np.clip((spoken_hz - SPEECH_BANDWIDTH_HZ) / EXTENSION_CROSSFADE_HZ, 0, 1)
    return np.asarray(basis + (extension - basis) * crossfade)


@cache
def _get_phase_basis(voice: Voice) -> Matrix:
    real_cepstra = fft.irfft(_get_envelope_basis(voice) / DB_PER_NEPER)
    return np.ascontiguousarray(fft.rfft(2 * real_cepstra[:, : FFT_SIZE // 2], FFT_SIZE).imag)
