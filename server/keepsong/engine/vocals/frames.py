"""The time and frequency grid of the vocals stage. A matrix has one row per frame."""

import numpy as np
from numpy.typing import NDArray
from scipy import ndimage

from keepsong.engine.audio import SAMPLE_RATE

Matrix = NDArray[np.float32]
Contour = NDArray[np.float64]  # One value per frame.

HOP_LENGTH = 256
FRAME_SECONDS = HOP_LENGTH / SAMPLE_RATE
FFT_SIZE = 1024
BIN_HZ = SAMPLE_RATE / FFT_SIZE
FREQUENCIES = np.arange(FFT_SIZE // 2 + 1, dtype=np.float32) * BIN_HZ
DB_PER_NEPER = float(20 / np.log(10))


def convert_db_to_amplitude(level_db: Matrix) -> Matrix:
    return np.asarray(np.exp(level_db / DB_PER_NEPER))


def build_frequency_curve(values_by_hz: dict[int, float]) -> NDArray[np.float32]:
    """Interpolate values_by_hz, whose keys ascend, at FREQUENCIES."""
    curve = np.interp(FREQUENCIES, list(values_by_hz), list(values_by_hz.values()))
    return np.asarray(curve, np.float32)


def interpolate_knots(times: Contour, knots: list[tuple[float, float]]) -> Contour:
    """Evaluate the piecewise linear function through knots, which are (time, value) in order."""
    knot_times, knot_values = np.array(knots).T
    return np.asarray(np.interp(times, knot_times, knot_values))


def interpolate_rows(matrix: Matrix, positions: Contour) -> Matrix:
    """Return the rows of matrix at fractional positions, which are clamped to its bounds."""
    positions = np.clip(positions, 0, len(matrix) - 1)
    lower_indexes = np.minimum(positions.astype(int), len(matrix) - 2)
    fractions = (positions - lower_indexes).astype(np.float32)[:, None]
    lower_rows = matrix[lower_indexes]
    return np.asarray(lower_rows + (matrix[lower_indexes + 1] - lower_rows) * fractions)


def smooth_contour(contour: Contour, sigma_seconds: float) -> Contour:
    sigma = sigma_seconds / FRAME_SECONDS
    return np.asarray(ndimage.gaussian_filter1d(contour, sigma, mode="nearest"))


def build_ramp(times: Contour, start_seconds: float, end_seconds: float) -> Contour:
    """Return a smooth step from 0 at start_seconds to 1 at end_seconds."""
    progress = np.clip((times - start_seconds) / (end_seconds - start_seconds), 0, 1)
    return progress**2 * (3 - 2 * progress)


def generate_drift(
    frame_count: int, sigma_seconds: float, generator: np.random.Generator
) -> Contour:
    """Return Gaussian noise with unit variance, smoothed over sigma_seconds."""
    sigma = sigma_seconds / FRAME_SECONDS
    noise = ndimage.gaussian_filter1d(generator.normal(size=frame_count), sigma, mode="constant")
    return np.asarray(noise * np.sqrt(2 * np.sqrt(np.pi) * sigma))
