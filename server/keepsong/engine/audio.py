"""The audio format that the backing and mixing stages share."""

import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE = 44_100

# Shape (frames,) for mono or (2, frames) for stereo. Full scale is 1.
Audio = NDArray[np.float32]


def count_frames(seconds: float) -> int:
    return round(seconds * SAMPLE_RATE)


def create_stereo_silence(frame_count: int) -> Audio:
    return np.zeros((2, frame_count), np.float32)


def convert_db_to_gain(level_db: float) -> float:
    return float(10 ** (level_db / 20))
