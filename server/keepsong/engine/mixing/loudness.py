"""Loudness (ITU-R BS.1770) and band power, from the spectra of short blocks."""

import math

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray
from scipy import fft

from keepsong.engine.audio import CHUNK_FRAME_COUNT, SAMPLE_RATE, Audio, is_silent
from keepsong.engine.mixing.filters import Curve, compute_response

# The mean square of each consecutive block, summed over channels.
BlockPowers = NDArray[np.float32]
BlockMask = NDArray[np.bool_]
# A start and an end in seconds.
Span = tuple[float, float]

# The fastest FFT size near the standard's 100 ms.
BLOCK_SIZE = 4096
BLOCK_SECONDS = BLOCK_SIZE / SAMPLE_RATE
BLOCKS_PER_GATING_WINDOW = 4
LUFS_OFFSET = -0.691
SILENCE_LUFS = -70.0
SILENCE_POWER = 10 ** ((SILENCE_LUFS - LUFS_OFFSET) / 10)
RELATIVE_GATE_RATIO = 0.1
ACTIVITY_POWER_RATIO = 0.003
SAMPLED_BLOCK_COUNT = 200
K_WEIGHTING: Curve = (
    *((10, -23.8), (20, -13.3), (30, -8.3), (40, -5.6), (60, -2.9), (100, -1.1), (200, -0.25)),
    *((500, 0.05), (700, 0.2), (1000, 0.7), (1500, 2.0), (2000, 3.05), (3000, 3.8), (5000, 4.0)),
)


def measure_block_powers(audio: Audio, *curves: Curve, block_size: int = BLOCK_SIZE) -> BlockPowers:
    """Return the power of each whole block of audio, as if it were filtered by curves."""
    block_count = audio.shape[-1] // block_size
    blocks = audio[..., : block_count * block_size].reshape(-1, block_count, block_size)
    if not curves:
        return np.asarray(np.einsum("cbf,cbf->b", blocks, blocks) / block_size)
    batch_size = CHUNK_FRAME_COUNT // block_size
    # Parseval's theorem, with one weight for each bin's real part and one for its imaginary part.
    weights = np.repeat(2 * (compute_response(curves, block_size) / block_size) ** 2, 2)
    powers = np.zeros(block_count, np.float32)
    for start in range(0, block_count, batch_size):
        batch = blocks[:, start : start + batch_size]
        if not is_silent(batch):
            squares = np.square(fft.rfft(batch).view(np.float32))
            powers[start : start + batch_size] = (squares @ weights).sum(axis=0)
    return powers


def integrate_loudness(powers: BlockPowers) -> float:
    """Return the gated loudness of K-weighted powers in LUFS, or SILENCE_LUFS for silence."""
    if len(powers) == 0:
        return SILENCE_LUFS
    windows = sliding_window_view(powers, min(BLOCKS_PER_GATING_WINDOW, len(powers))).mean(axis=1)
    audible = windows[windows > SILENCE_POWER]
    if len(audible) == 0:
        return SILENCE_LUFS
    gated = audible[audible > audible.mean() * RELATIVE_GATE_RATIO]
    return LUFS_OFFSET + 10 * math.log10(gated.mean())


def measure_loudness(audio: Audio) -> float:
    """Return the integrated loudness of audio in LUFS.

    The gain of the K-weighting is measured on a sample of the active blocks and applied to all.
    """
    powers = measure_block_powers(audio)
    indexes = np.flatnonzero(find_active_blocks(powers))
    if len(indexes) == 0:
        return SILENCE_LUFS
    # A regular stride could lock to the beat.
    indexes = np.random.default_rng(0).permutation(indexes)[:SAMPLED_BLOCK_COUNT]
    sample = np.hstack([audio[..., index * BLOCK_SIZE :][..., :BLOCK_SIZE] for index in indexes])
    weighting_gain = measure_block_powers(sample, K_WEIGHTING).sum() / powers[indexes].sum()
    return integrate_loudness(powers * weighting_gain)


def get_block_range(span: Span) -> slice:
    start_seconds, end_seconds = span
    return slice(round(start_seconds / BLOCK_SECONDS), round(end_seconds / BLOCK_SECONDS))


def find_active_blocks(powers: BlockPowers) -> BlockMask:
    """Return which blocks of a dry stem contain a performance rather than a rest."""
    return np.asarray(powers > powers.max() * ACTIVITY_POWER_RATIO)
