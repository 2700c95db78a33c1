"""Stereo placement and the modulation effects that widen a signal."""

import math

import numpy as np
from pedalboard import Chorus

from keepsong.engine.audio import SAMPLE_RATE, Audio, add_audio, iterate_audible_chunks

# (delay in ms, modulation rate in Hz) of the left and right doubles. Each drifts by about 9 cents.
DOUBLE_MODULATIONS = ((19, 0.83), (29, 0.61))
DOUBLE_DEPTH = 0.12


def compute_pan_gains(pan: float) -> Audio:
    """Return constant-power gains of shape (2, 1) for pan, from -1 (left) to 1 (right)."""
    angle = (min(1, max(-1, pan)) + 1) * math.pi / 4
    return np.array([[math.cos(angle)], [math.sin(angle)]], np.float32)


def add_panned_audio(destination: Audio, source: Audio, pan: float) -> None:
    """Add mono or stereo source to stereo destination at pan, keeping the loudness of source."""
    gains = compute_pan_gains(pan)
    add_audio(destination, source, gains if source.ndim == 1 else gains * math.sqrt(2))


def add_side_signal(audio: Audio, side: Audio) -> None:
    """Add mono side to stereo audio with opposite polarities, which leaves its mono sum intact."""
    audio[0] += side
    audio[1] -= side


def scale_stereo_width(audio: Audio, width: float) -> None:
    """Multiply the side signal of audio by width, in place."""
    if width != 1:
        for _, chunk in iterate_audible_chunks(audio):
            add_side_signal(chunk, (chunk[0] - chunk[1]) * ((width - 1) / 2))


def create_chorus(send: Audio) -> Audio:
    """Return the side signal of a stereo chorus of mono send."""
    side: Audio = Chorus(rate_hz=0.55, depth=0.22, centre_delay_ms=9, mix=1)(send, SAMPLE_RATE)
    side *= math.sqrt(0.5)
    return side


def create_doubles(voice: Audio) -> Audio:
    """Return two delayed copies of mono voice that drift in pitch, one in each channel."""
    doubles = np.stack(
        [
            Chorus(rate_hz, DOUBLE_DEPTH, delay_ms, mix=1)(voice, SAMPLE_RATE)
            for delay_ms, rate_hz in DOUBLE_MODULATIONS
        ]
    )
    return doubles * compute_pan_gains(0)
