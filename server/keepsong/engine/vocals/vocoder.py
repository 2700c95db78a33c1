"""A harmonic-plus-noise vocoder.

The harmonics of each frame become one period of a wavetable, which a phase accumulator reads. The
cost per sample is therefore independent of the number of harmonics, and the pitch is exact.
"""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from scipy import fft

from keepsong.engine.audio import SAMPLE_RATE, Audio
from keepsong.engine.vocals.frames import (
    BIN_HZ,
    FFT_SIZE,
    FREQUENCIES,
    HOP_LENGTH,
    Contour,
    Matrix,
    convert_db_to_amplitude,
)

MAX_HARMONIC_HZ = 11_000  # Only noise is significant above this frequency.
ROLLOFF_HZ = 2000
WAVETABLE_SIZE = 1024  # A power of two.
FORMANT_TUNING = 0.5  # From 0 (none) to 1 (the fundamental gets the full gain of a passed peak).
BELT_HZ = 280  # Above this pitch, a chest voice moves energy from the fundamental to its overtones.
BELT_DB_PER_OCTAVE = -8
MIN_SECOND_HARMONIC_DB = -26  # Relative to the first. Keeps a high "ee" from becoming a whistle.
NOISE_MODULATION_DEPTH = 0.6  # Noise that pulses with the glottis is heard as part of the voice.

GRAIN_LENGTH = 2 * HOP_LENGTH
GRAIN_BIN_STEP = FFT_SIZE // GRAIN_LENGTH
GRAIN_BINS = slice(GRAIN_BIN_STEP, None, GRAIN_BIN_STEP)
GRAIN_WINDOW = np.sin(np.pi * np.arange(GRAIN_LENGTH) / GRAIN_LENGTH).astype(np.float32)
HOP_RAMP = np.arange(HOP_LENGTH, dtype=np.float32) / HOP_LENGTH


@dataclass(frozen=True)
class VocoderFrames:
    """Each matrix has one column per value of FREQUENCIES."""

    f0_hz: Contour
    level_db: Contour  # The RMS level of the output, relative to full scale.
    envelope_db: Matrix  # Only the shape of a row matters.
    phase: Matrix
    noise_share: Matrix  # Of the power, from 0 to 1.


def synthesize_voice(frames: VocoderFrames, generator: np.random.Generator) -> Audio:
    """Return HOP_LENGTH samples per frame."""
    f0_hz = frames.f0_hz.astype(np.float32)[:, None]
    harmonic_hz = f0_hz * np.arange(1, MAX_HARMONIC_HZ / f0_hz.min(), dtype=np.float32)
    harmonics = _compute_harmonic_amplitudes(frames, harmonic_hz)
    noise = _compute_noise_amplitudes(frames)
    gains = _compute_gains(frames.level_db, harmonics, noise)
    phases = _sample_bins(frames.phase, harmonic_hz)
    wavetables = _sum_sinusoids(gains * harmonics, phases, WAVETABLE_SIZE)
    cycles = _accumulate_phase(frames.f0_hz)
    voicing = 1 - _sample_bins(frames.noise_share, f0_hz)
    modulation = 1 + NOISE_MODULATION_DEPTH * voicing * np.cos(2 * np.pi * cycles)
    samples = _read_wavetables(wavetables, cycles)
    samples += modulation * _generate_noise(gains * noise, generator)
    return samples.ravel()


def synthesize_noise(
    envelope_db: Matrix, level_db: Contour, generator: np.random.Generator
) -> Audio:
    """Return HOP_LENGTH samples per value of level_db. envelope_db may have a single row."""
    amplitudes = convert_db_to_amplitude(envelope_db[:, GRAIN_BINS])
    return _generate_noise(_compute_gains(level_db, amplitudes) * amplitudes, generator).ravel()


def _sample_bins(matrix: Matrix, frequencies: Matrix) -> Matrix:
    """Interpolate each row of matrix at the same row of frequencies."""
    positions = np.asarray(np.minimum(frequencies, MAX_HARMONIC_HZ) / BIN_HZ, np.float32)
    return _interpolate_columns(matrix, positions)


def _interpolate_columns(matrix: Matrix, positions: Matrix) -> Matrix:
    whole_positions = np.floor(positions)
    indexes = whole_positions.astype(np.intp)
    indexes += matrix.shape[1] * np.arange(len(matrix))[:, None]
    values = matrix.ravel()
    lower = values.take(indexes)
    return np.asarray(lower + (values[1:].take(indexes) - lower) * (positions - whole_positions))


def _compute_harmonic_amplitudes(frames: VocoderFrames, harmonic_hz: Matrix) -> Matrix:
    """Return the RMS amplitude of each harmonic, which carries a band as wide as F0."""
    f0_hz = harmonic_hz[:, :1]
    levels_db = _sample_bins(frames.envelope_db, harmonic_hz)
    levels_db[:, 0] = _compute_fundamental_db(frames.envelope_db, f0_hz)
    levels_db[:, 1] = np.maximum(levels_db[:, 1], levels_db[:, 0] + MIN_SECOND_HARMONIC_DB)
    periodic_share = np.maximum(1 - _sample_bins(frames.noise_share, harmonic_hz), 0)
    rolloff = np.clip((MAX_HARMONIC_HZ - harmonic_hz) / ROLLOFF_HZ, 0, 1)
    return np.asarray(
        convert_db_to_amplitude(levels_db) * np.sqrt(periodic_share * f0_hz) * rolloff
    )


def _compute_fundamental_db(envelope_db: Matrix, f0_hz: Matrix) -> NDArray[np.float32]:
    """Singers raise a resonance that the pitch has passed, so that it stays on the fundamental."""
    bin_count = int(f0_hz.max() / BIN_HZ) + 1
    passed_db = np.where(FREQUENCIES[:bin_count] <= f0_hz, envelope_db[:, :bin_count], -np.inf)
    untuned_db = _sample_bins(envelope_db, f0_hz)[:, 0]
    tuning_db = FORMANT_TUNING * np.maximum(passed_db.max(axis=1) - untuned_db, 0)
    belt_db = BELT_DB_PER_OCTAVE * np.maximum(np.log2(f0_hz[:, 0] / BELT_HZ), 0)
    return np.asarray(untuned_db + tuning_db + belt_db)


def _compute_noise_amplitudes(frames: VocoderFrames) -> Matrix:
    """Return the RMS amplitude of each of GRAIN_BINS."""
    bandwidths_hz = frames.noise_share[:, GRAIN_BINS] * (SAMPLE_RATE / GRAIN_LENGTH)
    densities = convert_db_to_amplitude(frames.envelope_db[:, GRAIN_BINS])
    return np.asarray(densities * np.sqrt(bandwidths_hz))


def _compute_gains(level_db: Contour, *components: Matrix) -> Matrix:
    """Return a column that scales the components' combined RMS amplitudes to level_db."""
    power = sum(np.vecdot(amplitudes, amplitudes) for amplitudes in components)
    return np.asarray(10 ** (level_db / 20) / np.sqrt(power), np.float32)[:, None]


def _sum_sinusoids(amplitudes: Matrix, phases: Matrix, sample_count: int) -> Matrix:
    """Return sample_count samples per row. Column k of the RMS amplitudes has k + 1 cycles."""
    spectra = np.zeros((len(amplitudes), amplitudes.shape[1] + 1), np.complex64)
    spectra.real[:, 1:] = amplitudes * np.cos(phases)
    spectra.imag[:, 1:] = amplitudes * np.sin(phases)
    return np.asarray(fft.irfft(spectra * 0.5**0.5, sample_count, norm="forward"))


def _accumulate_phase(f0_hz: Contour) -> Matrix:
    """Return the position in the glottal cycle, in [0, 1), of each sample of each frame."""
    hop_cycles = f0_hz * HOP_LENGTH / SAMPLE_RATE
    acceleration = np.diff(hop_cycles, append=hop_cycles[-1]) / 2  # F0 is linear within a frame.
    starts = np.cumulative_sum(hop_cycles + acceleration, include_initial=True)[:-1] % 1
    coefficients = np.column_stack([starts, hop_cycles, acceleration]).astype(np.float32)
    cycles = coefficients @ np.stack([np.ones_like(HOP_RAMP), HOP_RAMP, HOP_RAMP**2])
    return np.asarray(cycles - np.floor(cycles))


def _read_wavetables(wavetables: Matrix, cycles: Matrix) -> Matrix:
    """Read each frame's wavetable at cycles while crossfading to the next frame's."""
    padded = np.pad(wavetables, (0, 1))
    padded[:, -1] = padded[:, 0]
    positions = cycles * WAVETABLE_SIZE
    current = _interpolate_columns(padded[:-1], positions)
    following = _interpolate_columns(padded[1:], positions)
    return current + (following - current) * HOP_RAMP


def _generate_noise(amplitudes: Matrix, generator: np.random.Generator) -> Matrix:
    """Overlap and add one random-phase grain per frame. Return one row of samples per frame."""
    phases = 2 * np.pi * generator.random(amplitudes.shape, np.float32)
    grains = _sum_sinusoids(amplitudes, phases, GRAIN_LENGTH) * GRAIN_WINDOW
    samples = grains[:, HOP_LENGTH:].copy()
    samples[:-1] += grains[1:, :HOP_LENGTH]
    return np.asarray(samples)
