"""Convert between the speech models' mel-cepstra and spectra in dB. Both directions are linear."""

import numpy as np
from numpy.typing import NDArray

from keepsong.engine.vocals.frames import DB_PER_NEPER, Matrix

COEFFICIENT_COUNT = 25
WARPING_ALPHA = 0.42
SPEECH_NYQUIST_HZ = 8000
FIT_FREQUENCIES = np.linspace(0, SPEECH_NYQUIST_HZ, 200)


def build_cosine_basis(frequencies: NDArray[np.floating]) -> Matrix:
    """Return the matrix that maps mel-cepstra to dB at frequencies."""
    omega = np.pi * np.minimum(frequencies / SPEECH_NYQUIST_HZ, 1)
    warp = 2 * np.arctan2(WARPING_ALPHA * np.sin(omega), 1 - WARPING_ALPHA * np.cos(omega))
    cosines = np.cos(np.outer(np.arange(COEFFICIENT_COUNT), omega + warp))
    return np.asarray(DB_PER_NEPER * cosines, np.float32)


def fit_cepstra(spectra_db: NDArray[np.floating]) -> Matrix:
    """Return the least-squares mel-cepstrum of each row, which has levels at FIT_FREQUENCIES."""
    return np.asarray(spectra_db @ np.linalg.pinv(build_cosine_basis(FIT_FREQUENCIES)), np.float32)
