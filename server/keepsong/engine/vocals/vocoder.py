"""A harmonic-plus-noise vocoder.

The harmonics of each frame become one period of a wavetable, which a phase accumulator reads. The
cost per sample is therefore independent of the number of harmonics, and the pitch is exact.
"""

import numpy as np
from scipy import fft

from keepsong.engine.vocals.frames import (
    BIN_HZ,
    FFT_SIZE,
    HOP_LENGTH,
    SAMPLE_RATE,
    Float32Array,
    Float64Array,
    convert_db_to_amplitude,
)

MAX_HARMONIC_HZ = 11_000
ROLLOFF_HZ = 1000
WAVETABLE_SIZE = 1024
HOP_RAMP = np.arange(HOP_LENGTH, dtype=np.float32) / HOP_LENGTH
NOISE_WINDOW = np.sin(np.pi * np.arange(2 * HOP_LENGTH) / (2 * HOP_LENGTH)).astype(np.float32)


def synthesize_waveform(
    f0_hz: Float64Array,
    envelope_db: Float32Array,
    aperiodicity: Float32Array,
    generator: np.random.Generator,
) -> Float32Array:
    """Return HOP_LENGTH samples per frame. aperiodicity is the noise amplitude ratio, 0 to 1."""
    amplitude = convert_db_to_amplitude(envelope_db)
    wavetables = _build_wavetables(
        f0_hz, amplitude * np.sqrt(1 - aperiodicity**2), _compute_minimum_phase(envelope_db)
    )
    return _read_wavetables(wavetables, f0_hz) + _shape_noise(amplitude * aperiodicity, generator)


def _compute_minimum_phase(envelope_db: Float32Array) -> Float32Array:
    cepstra = fft.irfft(envelope_db * np.float32(np.log(10) / 10))
    return np.asarray(fft.rfft(cepstra[:, : FFT_SIZE // 2], FFT_SIZE).imag)


def _sample_bins(matrix: Float32Array, frequencies: Float32Array) -> Float32Array:
    positions = np.minimum(frequencies, MAX_HARMONIC_HZ) / BIN_HZ
    lower_bins = positions.astype(np.intp)
    lower = np.take_along_axis(matrix, lower_bins, axis=1)
    upper = np.take_along_axis(matrix, lower_bins + 1, axis=1)
    return np.asarray(lower + (upper - lower) * (positions - np.floor(positions)))


def _build_wavetables(
    f0_hz: Float64Array, amplitude: Float32Array, phase: Float32Array
) -> Float32Array:
    harmonic_numbers = np.arange(int(MAX_HARMONIC_HZ / f0_hz.min()) + 1)
    frequencies = np.outer(f0_hz, harmonic_numbers).astype(np.float32)
    rolloff = np.clip((MAX_HARMONIC_HZ - frequencies) / ROLLOFF_HZ, 0, 1)
    density = np.sqrt(f0_hz / SAMPLE_RATE).astype(np.float32)[:, None]
    spectra = _sample_bins(amplitude, frequencies) * rolloff * density
    spectra[:, 0] = 0
    phases = _sample_bins(phase, frequencies)
    rotations = np.cos(phases) + 1j * np.sin(phases)
    return np.asarray(fft.irfft(spectra * rotations, WAVETABLE_SIZE, norm="forward"))


def _read_wavetables(wavetables: Float32Array, f0_hz: Float64Array) -> Float32Array:
    frame_count = len(f0_hz)
    sample_hz = f0_hz[:, None] + np.diff(f0_hz, append=f0_hz[-1])[:, None] * HOP_RAMP
    positions = np.cumsum(sample_hz).reshape(frame_count, -1) * (WAVETABLE_SIZE / SAMPLE_RATE)
    whole_positions = positions.astype(np.intp)
    fractions = (positions - whole_positions).astype(np.float32)
    padded = np.pad(wavetables, (0, 1), mode="wrap").ravel()
    row_length = WAVETABLE_SIZE + 1
    indices = (whole_positions & (WAVETABLE_SIZE - 1)) + row_length * np.arange(frame_count)[
        :, None
    ]

    def read_tables(tables: Float32Array) -> Float32Array:
        lower = tables.take(indices)
        return np.asarray(lower + (tables[1:].take(indices) - lower) * fractions)

    current, following = read_tables(padded), read_tables(padded[row_length:])
    return np.asarray(current + (following - current) * HOP_RAMP).ravel()


def _shape_noise(amplitude: Float32Array, generator: np.random.Generator) -> Float32Array:
    amplitude = amplitude[:, :: FFT_SIZE // (2 * HOP_LENGTH)]
    parts = generator.standard_normal((len(amplitude), 2 * amplitude.shape[1]), np.float32)
    spectra = parts.view(np.complex64) * amplitude * np.float32(np.sqrt(0.5))
    grains = fft.irfft(spectra, norm="ortho") * NOISE_WINDOW
    samples = grains[:, HOP_LENGTH:].copy()
    samples[:-1] += grains[1:, :HOP_LENGTH]
    return np.asarray(samples.ravel())
