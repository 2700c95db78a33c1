"""The audio format that the backing and mixing stages share."""

import math

import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE = 44_100
CHUNK_FRAME_COUNT = 2**16

# Shape (frames,) for mono or (2, frames) for stereo. Full scale is 1.
Audio = NDArray[np.float32]


def count_frames(seconds: float) -> int:
    return round(seconds * SAMPLE_RATE)


def create_stereo_silence(frame_count: int) -> Audio:
    return np.zeros((2, frame_count), np.float32)


def fold_to_mono(audio: Audio) -> Audio:
    """Return the sum of the channels, scaled so that a centred signal keeps its loudness."""
    if audio.ndim == 1:
        return audio
    mono: Audio = audio[0] + audio[1]
    mono *= math.sqrt(0.5)
    return mono


def add_audio(destination: Audio, source: Audio, gain: float | Audio) -> None:
    """Add source times gain to destination, in chunks that stay in the CPU cache."""
    for start in range(0, source.shape[-1], CHUNK_FRAME_COUNT):
        chunk = source[..., start : start + CHUNK_FRAME_COUNT]
        if not is_silent(chunk):
            destination[..., start : start + CHUNK_FRAME_COUNT] += chunk * gain


def is_silent(audio: Audio) -> bool:
    # Several times faster than audio.any(), which converts each sample to a boolean.
    return bool(audio.max() == 0 and audio.min() == 0)


def convert_db_to_gain(level_db: float) -> float:
    return float(10 ** (level_db / 20))
