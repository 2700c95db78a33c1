"""Equalization and convolution."""

import math
from collections.abc import Iterator, Sequence

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray
from scipy import fft

from keepsong.engine.audio import SAMPLE_RATE, Audio, create_stereo_silence, is_silent

# Points of (frequency in Hz, gain in dB), joined by straight lines on a logarithmic frequency
# axis and flat beyond both ends.
Curve = tuple[tuple[float, float], ...]

EQUALIZER_TAP_COUNT = 2048
MIN_FFT_SIZE = 16_384
# SciPy transforms several rows at once with SIMD instructions.
BLOCKS_PER_BATCH = 4


def compute_response(curves: Sequence[Curve], fft_size: int) -> NDArray[np.float32]:
    """Return the amplitude response of curves in series, at each bin of a real FFT."""
    octaves = np.log2(np.maximum(fft.rfftfreq(fft_size, 1 / SAMPLE_RATE), 1))
    response_db = np.zeros(len(octaves), np.float32)
    for curve in curves:
        frequencies, gains_db = np.transpose(curve)
        response_db += np.interp(octaves, np.log2(frequencies), gains_db)
    return np.asarray(10 ** (response_db / 20))


def equalize_audio(audio: Audio, *curves: Curve) -> Audio:
    """Return a copy of audio, filtered by curves."""
    output = audio.copy()
    equalize_in_place(output, *curves)
    return output


def equalize_in_place(audio: Audio, *curves: Curve) -> None:
    for frames, filtered in equalize_blocks(audio, *curves):
        audio[..., frames] = filtered


def equalize_blocks(audio: Audio, *curves: Curve) -> Iterator[tuple[slice, Audio]]:
    """Filter audio by curves, at minimum phase so that transients do not pre-ring.

    Each result is a frame range and its output. The caller may overwrite that range of audio.
    """
    fft_size = 4 * EQUALIZER_TAP_COUNT
    cepstrum = fft.irfft(np.log(compute_response(curves, fft_size)))[: fft_size // 2]
    cepstrum[1:] *= 2
    taps = fft.irfft(np.exp(fft.rfft(cepstrum, fft_size)))[:EQUALIZER_TAP_COUNT]
    return convolve_blocks(audio, taps)


def convolve_audio(send: Audio, impulse_response: Audio) -> Audio:
    """Return mono send convolved with stereo impulse_response, cut to the length of send."""
    output = create_stereo_silence(len(send))
    add_convolution(output, send, impulse_response)
    return output


def add_convolution(destination: Audio, send: Audio, impulse_response: Audio) -> None:
    for frames, filtered in convolve_blocks(send, impulse_response):
        destination[:, frames] += filtered


def convolve_blocks(audio: Audio, impulse_response: Audio) -> Iterator[tuple[slice, Audio]]:
    """Yield the frame range and samples of each non-silent block of the convolution.

    This is overlap-save, from the last batch to the first so that blocks can overwrite audio.
    scipy.signal.oaconvolve gives the same result, but it transforms a whole song at once, which
    takes several times the time and memory.
    """
    frame_count, overlap = audio.shape[-1], impulse_response.shape[-1] - 1
    fft_size = fft.next_fast_len(max(MIN_FFT_SIZE, 3 * overlap), real=True)
    hop = fft_size - overlap
    response = fft.rfft(impulse_response, fft_size)[..., np.newaxis, :]
    for start in reversed(range(0, frame_count, hop * BLOCKS_PER_BATCH)):
        length = min(hop * BLOCKS_PER_BATCH, frame_count - start)
        padded = _slice_with_padding(audio, start - overlap, start + hop * math.ceil(length / hop))
        if is_silent(padded):
            continue
        blocks = sliding_window_view(padded, fft_size, axis=-1)[..., ::hop, :]
        filtered = fft.irfft(fft.rfft(blocks) * response, fft_size)[..., overlap:]
        for index, block_start in enumerate(range(start, start + length, hop)):
            block = filtered[..., index, : frame_count - block_start]
            yield slice(block_start, block_start + block.shape[-1]), block


def _slice_with_padding(audio: Audio, start: int, end: int) -> Audio:
    """Return frames start to end of audio, with silence for indices outside it."""
    frames = audio[..., max(0, start) : end]
    padding = (max(0, -start), max(0, end - audio.shape[-1]))
    return np.pad(frames, [(0, 0)] * (audio.ndim - 1) + [padding]) if any(padding) else frames
