"""The audio format that the backing and mixing stages share."""

import math
from collections.abc import Iterator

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


def iterate_audible_chunks(audio: Audio) -> Iterator[tuple[slice, Audio]]:
    """Yield the frame range and a view of each non-silent chunk. A chunk fits in the CPU cache."""
    for start in range(0, audio.shape[-1], CHUNK_FRAME_COUNT):
        chunk = audio[..., start : start + CHUNK_FRAME_COUNT]
        if not is_silent(chunk):
            yield slice(start, start + chunk.shape[-1]), chunk


def add_audio(destination: Audio, source: Audio, gain: float | Audio) -> None:
    for frames, chunk in iterate_audible_chunks(source):
        destination[..., frames] += chunk * gain


def scale_audio(audio: Audio, gain: float) -> None:
    for _, chunk in iterate_audible_chunks(audio):
        chunk *= gain


def is_silent(audio: Audio) -> bool:
    # The first sample settles most cases, and a dot product is several times faster than any().
    return bool(audio.flat[0] == 0 and not np.vecdot(audio, audio).any())


def convert_db_to_gain(level_db: float) -> float:
    return float(10 ** (level_db / 20))
