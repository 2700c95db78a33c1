"""Gain that changes over time, and the section levels that give a song its build."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from keepsong.engine.audio import Audio, count_frames, iterate_audible_chunks
from keepsong.engine.mixing.loudness import (
    BLOCK_SECONDS,
    BLOCK_SIZE,
    K_WEIGHTING,
    get_block_range,
    integrate_loudness,
    measure_block_powers,
)

# One value for each block of audio.
Envelope = NDArray[np.floating]

# Limits how far one section moves against the others, so that the arrangement's dynamics remain.
MAX_CORRECTION_DB = 4.0


class LoudnessTarget(NamedTuple):
    start_seconds: float
    end_seconds: float
    lufs: float


def interpolate_envelope(envelope: Envelope, block_size: int, frames: slice) -> Audio:
    """Return the value at each of frames: linear between block centres, constant beyond them."""
    first_block, offset = divmod(frames.start - block_size // 2, block_size)
    blocks = np.arange(first_block, frames.stop // block_size + 2)
    points = envelope.take(blocks, mode="clip").astype(np.float32)
    ramp = np.arange(block_size, dtype=np.float32) / block_size
    values = np.column_stack((points[:-1], points[1:])) @ np.stack((1 - ramp, ramp))
    return np.asarray(values.ravel()[offset:][: frames.stop - frames.start])


def apply_gain_envelope(audio: Audio, gains: Envelope, block_size: int = BLOCK_SIZE) -> None:
    for frames, chunk in iterate_audible_chunks(audio):
        chunk *= interpolate_envelope(gains, block_size, frames)


def automate_loudness(audio: Audio, targets: Sequence[LoudnessTarget]) -> None:
    """Move each span of audio towards its target in place, with ramps between the spans."""
    powers = measure_block_powers(audio, K_WEIGHTING)
    corrections_db = [
        lufs - integrate_loudness(powers[get_block_range((start_seconds, end_seconds))])
        for start_seconds, end_seconds, lufs in targets
    ]
    median_db = np.median(corrections_db)
    gains_db = np.clip(corrections_db, median_db - MAX_CORRECTION_DB, median_db + MAX_CORRECTION_DB)
    boundaries = np.ravel([(target.start_seconds, target.end_seconds) for target in targets])
    block_times = (np.arange(len(powers)) + 0.5) * BLOCK_SECONDS
    envelope_db = np.interp(block_times, boundaries, np.repeat(gains_db, 2))
    apply_gain_envelope(audio, 10 ** (envelope_db / 20))


def fade_edges(audio: Audio, fade_in_seconds: float, fade_out_seconds: float) -> None:
    """Fade audio in from silence and out to silence, in place."""
    for view, seconds in ((audio, fade_in_seconds), (audio[..., ::-1], fade_out_seconds)):
        edge = view[..., : count_frames(seconds)]
        edge *= np.sin(np.linspace(0, np.pi / 2, edge.shape[-1])) ** 2
