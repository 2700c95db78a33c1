"""Corrective equalization, designed from the measured spectrum of a track."""

from collections.abc import Mapping

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray
from scipy import fft

from keepsong.engine.audio import SAMPLE_RATE, Audio
from keepsong.engine.mixing.filters import Curve, compute_response
from keepsong.engine.mixing.production import OctaveLimit

OCTAVE_CENTRES_HZ = (125, 250, 500, 1000, 2000, 4000, 8000, 16_000)
MAX_CUT_DB = 12.0
MAX_BOOST_DB = 9.0
# Changing one octave changes every octave's share, so the design is iterative.
ITERATION_COUNT = 4
FFT_SIZE = 2048
# An average spectrum needs only a sample of a long track.
ANALYSIS_BLOCK_COUNT = 400
NOISE_FLOOR_POWER = 1e-12


def design_corrective_curve(audio: Audio, limits: Mapping[int, OctaveLimit]) -> Curve:
    """Return the curve that moves each octave of audio within its limit, keyed by centre."""
    spectrum = _measure_power_spectrum(audio)
    gains_db = dict.fromkeys(OCTAVE_CENTRES_HZ, 0.0)
    for _ in range(ITERATION_COUNT):
        corrected = spectrum * compute_response([tuple(gains_db.items())], FFT_SIZE) ** 2
        for centre_hz, limit in limits.items():
            share_db = _compute_octave_share_db(corrected, centre_hz)
            error_db = np.clip(share_db, limit.min_db, limit.max_db) - share_db
            gains_db[centre_hz] = np.clip(gains_db[centre_hz] + error_db, -MAX_CUT_DB, MAX_BOOST_DB)
    return tuple(gains_db.items())


def _measure_power_spectrum(audio: Audio) -> NDArray[np.float32]:
    hop = max(FFT_SIZE, audio.shape[-1] // ANALYSIS_BLOCK_COUNT)
    blocks = sliding_window_view(np.atleast_2d(audio), FFT_SIZE, axis=1)[:, ::hop]
    spectra = fft.rfft(blocks * np.hanning(FFT_SIZE).astype(np.float32))
    return np.asarray(np.square(np.abs(spectra)).sum(axis=(0, 1)) + NOISE_FLOOR_POWER)


def _compute_octave_share_db(spectrum: NDArray[np.floating], centre_hz: int) -> float:
    centre_bin = centre_hz * FFT_SIZE / SAMPLE_RATE
    octave = spectrum[round(centre_bin / np.sqrt(2)) : round(centre_bin * np.sqrt(2))]
    return float(10 * np.log10(octave.sum() / spectrum.sum()))
