"""Level-dependent gain: compression, limiting and saturation."""

import math

import numpy as np
from pedalboard import BrickwallLimiter, Compressor, Plugin
from scipy import ndimage

from keepsong.engine.audio import SAMPLE_RATE, Audio, convert_db_to_gain, iterate_audible_chunks
from keepsong.engine.mixing.automation import Envelope, apply_gain_envelope, interpolate_envelope
from keepsong.engine.mixing.loudness import measure_block_powers, measure_loudness
from keepsong.engine.mixing.production import REFERENCE_LUFS, Compression

# The compressor and the limiter compute one gain for each block of this many frames (0.7 ms).
CONTROL_BLOCK_SIZE = 32
CONTROL_RATE = SAMPLE_RATE / CONTROL_BLOCK_SIZE
MIN_CONTROL_LEVEL = 1e-6
LIMITER_ATTACK_BLOCK_COUNT = 7
LIMITER_RELEASE_MS = 60
# The moving average contains only frequencies below 20 Hz.
DC_BLOCK_SIZE = 64
DC_SIGMA_BLOCK_COUNT = 16


def compress_audio(audio: Audio, compression: Compression) -> None:
    """Compress audio in place, with linked channels and without make-up gain."""
    compressor = Compressor(
        threshold_db=measure_loudness(audio) + compression.threshold_db,
        ratio=compression.ratio,
        attack_ms=compression.attack_ms,
        release_ms=compression.release_ms,
    )
    powers = measure_block_powers(audio, block_size=CONTROL_BLOCK_SIZE)
    levels = np.sqrt(powers / len(np.atleast_2d(audio)))
    apply_gain_envelope(audio, _compute_plugin_gains(levels, compressor), CONTROL_BLOCK_SIZE)


def measure_control_peaks(audio: Audio) -> Envelope:
    """Return the largest sample magnitude in each control block of stereo audio."""
    peaks = np.zeros(math.ceil(audio.shape[1] / CONTROL_BLOCK_SIZE), np.float32)
    for frames, chunk in iterate_audible_chunks(audio):
        starts = np.arange(0, chunk.shape[1], CONTROL_BLOCK_SIZE)
        chunk_peaks = np.maximum.reduceat(np.abs(chunk).max(axis=0), starts)
        peaks[frames.start // CONTROL_BLOCK_SIZE :][: len(starts)] = chunk_peaks
    return peaks


def compute_limiter_gains(peaks: Envelope, ceiling_db: float) -> Envelope:
    """Return the gain of each control block that keeps peaks under ceiling_db of full scale."""
    gains = _compute_plugin_gains(peaks, BrickwallLimiter(ceiling_db, LIMITER_RELEASE_MS))
    # The plugin's attack is a step, which clicks. This ramp ends one block before each peak.
    held_gains = ndimage.minimum_filter1d(gains, LIMITER_ATTACK_BLOCK_COUNT + 2)
    return np.asarray(ndimage.uniform_filter1d(held_gains, LIMITER_ATTACK_BLOCK_COUNT))


def saturate_audio(audio: Audio, ceiling_db: float | None) -> None:
    """Soft-clip audio in place at ceiling_db above REFERENCE_LUFS, unless ceiling_db is None."""
    if ceiling_db is not None:
        ceiling = convert_db_to_gain(REFERENCE_LUFS + ceiling_db)
        for _, chunk in iterate_audible_chunks(audio):
            chunk *= 1 / ceiling
            np.tanh(chunk, out=chunk)
            chunk *= ceiling


def remove_dc_offset(audio: Audio) -> None:
    """Subtract the moving average of mono audio in place."""
    block_count = len(audio) // DC_BLOCK_SIZE
    means = audio[: block_count * DC_BLOCK_SIZE].reshape(block_count, -1).mean(axis=1)
    offsets = ndimage.gaussian_filter1d(means, DC_SIGMA_BLOCK_COUNT)
    audio -= interpolate_envelope(offsets, DC_BLOCK_SIZE, slice(0, len(audio)))


def _compute_plugin_gains(levels: Envelope, plugin: Plugin) -> Envelope:
    """Return the gain that plugin applies to a signal with levels, one for each control block."""
    signal = np.maximum(levels, MIN_CONTROL_LEVEL, dtype=np.float32)
    return np.asarray(plugin(signal, CONTROL_RATE) / signal)
