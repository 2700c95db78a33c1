"""Bring a mix to its release loudness, under a peak ceiling, with a clean start and end."""

import numpy as np

from keepsong.engine.audio import Audio, convert_db_to_gain
from keepsong.engine.mixing.automation import fade_edges
from keepsong.engine.mixing.dynamics import limit_peaks
from keepsong.engine.mixing.loudness import (
    BLOCK_SIZE,
    K_WEIGHTING,
    integrate_loudness,
    measure_block_powers,
)

TARGET_LUFS = -14.0
# A sample peak. Inter-sample peaks and AAC's coding error must fit between it and -1 dBTP.
CEILING_DB = -3.2
GAIN_ITERATION_COUNT = 4
FADE_IN_SECONDS = 0.003
FADE_OUT_SECONDS = 0.8


def master_audio(mix: Audio) -> Audio:
    master = mix * _compute_master_gain(mix)
    fade_edges(master, FADE_IN_SECONDS, FADE_OUT_SECONDS)
    limit_peaks(master, CEILING_DB)
    return master


def _compute_master_gain(mix: Audio) -> float:
    """Return the gain that reaches TARGET_LUFS, allowing for the loudness that limiting removes."""
    powers = measure_block_powers(mix, K_WEIGHTING)
    blocks = mix[:, : len(powers) * BLOCK_SIZE].reshape(2, len(powers), -1)
    peak_ratios = np.maximum(blocks.max(axis=2), -blocks.min(axis=2)).max(axis=0)
    peak_ratios /= convert_db_to_gain(CEILING_DB)
    gain = 1.0
    for _ in range(GAIN_ITERATION_COUNT):
        limited_gains = gain / np.maximum(1, gain * peak_ratios)
        gain *= convert_db_to_gain(TARGET_LUFS - integrate_loudness(powers * limited_gains**2))
    return gain
