"""Turn the speech model's mel-cepstra into the frequency response of a singer's vocal tract.

Frequency warping, bandwidth extension and minimum phase are all linear in the cepstrum, so each
voice has one precomputed basis for magnitude and one for phase.
"""

from functools import cache

import numpy as np
from numpy.typing import NDArray
from scipy import fft

from keepsong.engine.composition.model import Voice
from keepsong.engine.pronunciation.model import VOWELS, SpokenWord, Syllable
from keepsong.engine.vocals.frames import (
    DB_PER_NEPER,
    FFT_SIZE,
    FREQUENCIES,
    Contour,
    Matrix,
    build_frequency_curve,
    convert_db_to_amplitude,
)
from keepsong.engine.vocals.speech import predict_speech
from keepsong.engine.vocals.styles import VOICE_PROFILES

# Properties of the rms voice.
COEFFICIENT_COUNT = 25
WARPING_ALPHA = 0.42
SPEECH_NYQUIST_HZ = 8000
SPEECH_BANDWIDTH_HZ = 6100  # The recording's low-pass filter leaves a ridge above this.

# Excludes the speaker's fundamental, whose energy would be far louder at a sung pitch.
LEVEL_FREQUENCIES = np.linspace(200, SPEECH_NYQUIST_HZ, 128)
EXTENSION_REFERENCE_FREQUENCIES = np.linspace(5000, SPEECH_BANDWIDTH_HZ, 32)
EXTENSION_CROSSFADE_HZ = 500

# A gain per coefficient. The high ones narrow the formants; the first two are level and tilt.
FORMANT_LIFTER = np.interp(range(COEFFICIENT_COUNT), [1, 8, 24], [1, 1.5, 1.6]).astype(np.float32)
VOWEL_EXPANSION = 0.22  # Added distance of each frame from the neutral vowel.


def measure_spoken_level(cepstra: Matrix) -> Contour:
    """Return the level of each frame in dB, relative to the speech model's median vowel."""
    return np.asarray(_measure_level(cepstra) - np.median(_measure_level(get_vowel_cepstra())))


def sharpen_cepstra(cepstra: Matrix) -> Matrix:
    """Undo the statistical model's averaging between phones and along frequency."""
    expanded = cepstra + VOWEL_EXPANSION * (cepstra - get_vowel_cepstra().mean(axis=0))
    return np.asarray(expanded * FORMANT_LIFTER)


def compute_envelope_db(cepstra: Matrix, voice: Voice) -> Matrix:
    """Return the magnitude response at FREQUENCIES."""
    return cepstra @ _get_envelope_basis(voice)


def compute_phase(cepstra: Matrix, voice: Voice) -> Matrix:
    """Return the minimum phase response at FREQUENCIES, in radians."""
    return cepstra @ _get_phase_basis(voice)


@cache
def get_vowel_cepstra() -> Matrix:
    """Return one row for the centre of each English vowel, spoken between "b" and "d"."""
    words = [SpokenWord("", (Syllable(("b", vowel, "d"), True),)) for vowel in sorted(VOWELS)]
    speech = predict_speech(words)
    centres = [(start + end) / 2 for phone, start, end in speech.segments if phone in VOWELS]
    return speech.sample_cepstra(np.array(centres))


def _measure_level(cepstra: Matrix) -> Contour:
    amplitudes = convert_db_to_amplitude(cepstra @ _build_cosine_basis(LEVEL_FREQUENCIES))
    return np.asarray(10 * np.log10(np.mean(amplitudes**2, axis=1)), np.float64)


def _build_cosine_basis(frequencies: NDArray[np.floating]) -> Matrix:
    """Return the matrix that maps mel-cepstra to dB at frequencies."""
    omega = np.pi * np.minimum(frequencies / SPEECH_NYQUIST_HZ, 1)
    warp = 2 * np.arctan2(WARPING_ALPHA * np.sin(omega), 1 - WARPING_ALPHA * np.cos(omega))
    cosines = np.cos(np.outer(np.arange(COEFFICIENT_COUNT), omega + warp))
    return np.asarray(DB_PER_NEPER * cosines, np.float32)


@cache
def _get_envelope_basis(voice: Voice) -> Matrix:
    """Shift the formants, and continue the speech model's top band at its mean level."""
    spoken_hz = FREQUENCIES / build_frequency_curve(VOICE_PROFILES[voice].formant_ratios)
    basis = _build_cosine_basis(spoken_hz)
    extension = _build_cosine_basis(EXTENSION_REFERENCE_FREQUENCIES).mean(axis=1, keepdims=True)
    crossfade = np.clip((spoken_hz - SPEECH_BANDWIDTH_HZ) / EXTENSION_CROSSFADE_HZ, 0, 1)
    return np.asarray(basis + (extension - basis) * crossfade)


@cache
def _get_phase_basis(voice: Voice) -> Matrix:
    real_cepstra = fft.irfft(_get_envelope_basis(voice) / DB_PER_NEPER)
    return np.ascontiguousarray(fft.rfft(2 * real_cepstra[:, : FFT_SIZE // 2], FFT_SIZE).imag)
