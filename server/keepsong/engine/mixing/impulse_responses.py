"""Synthetic stereo impulse responses: reverb, gated reverb and echo."""

import numpy as np

from keepsong.engine.audio import (
    SAMPLE_RATE,
    Audio,
    convert_db_to_gain,
    count_frames,
    create_stereo_silence,
)
from keepsong.engine.mixing.filters import Curve, equalize_audio
from keepsong.engine.mixing.production import Echo, Reverb
from keepsong.engine.mixing.stereo import compute_pan_gains

NOISE_SEED = 0
ONSET_SECONDS = 0.012
# A power-complementary crossover at 3 kHz, above which a reverb decays faster.
MIDRANGE_BAND: Curve = ((1500, 0), (3000, -3), (6000, -14), (12000, -36))
TREBLE_BAND: Curve = ((750, -36), (1500, -14), (3000, -3), (6000, 0))
REVERB_TONE: Curve = ((60, -30), (150, -10), (350, -1), (600, 0), (6000, 0), (14000, -9))
ECHO_TONE: Curve = ((100, -18), (350, 0), (2500, 0), (8000, -14))
ECHO_REPEAT_COUNT = 3
# (seconds, gain): a dense burst that is cut off before it decays.
GATE_ENVELOPE = ((0, 0), (ONSET_SECONDS, 1), (0.21, 0.7), (0.24, 0))


def build_reverb_response(reverb: Reverb, level_db: float) -> Audio:
    """Return decaying noise that makes a mono input's reverb about level_db louder than it."""
    midrange_noise, treble_noise = _generate_noise(reverb.decay_seconds)
    times = np.arange(midrange_noise.shape[1], dtype=np.float32) / SAMPLE_RATE
    onset = np.minimum(times / ONSET_SECONDS, 1)
    decay = convert_db_to_gain(-60) ** (times / reverb.decay_seconds)
    midrange = midrange_noise * onset * decay
    treble = treble_noise * onset * decay ** (1 / reverb.treble_decay_ratio)
    response = equalize_audio(midrange, MIDRANGE_BAND, REVERB_TONE)
    response += equalize_audio(treble, TREBLE_BAND, REVERB_TONE)
    response *= _compute_normalizing_gain(midrange, level_db)
    return np.pad(response, ((0, 0), (count_frames(reverb.predelay_seconds), 0)))


def build_gated_response(level_db: float) -> Audio:
    seconds, gains = np.transpose(GATE_ENVELOPE)
    burst, _ = _generate_noise(seconds[-1])
    burst *= np.interp(np.arange(burst.shape[1]) / SAMPLE_RATE, seconds, gains)
    return equalize_audio(burst, REVERB_TONE) * _compute_normalizing_gain(burst, level_db)


def build_echo_response(echo: Echo, beats_per_minute: float) -> Audio:
    delay_frame_count = count_frames(echo.delay_seconds + echo.delay_beats * 60 / beats_per_minute)
    response = create_stereo_silence(delay_frame_count * (ECHO_REPEAT_COUNT + 1))
    for index in range(ECHO_REPEAT_COUNT):
        gain = convert_db_to_gain(echo.level_db + index * echo.feedback_db)
        pan = -echo.pan if index % 2 else echo.pan
        response[:, [(index + 1) * delay_frame_count]] = gain * compute_pan_gains(pan)
    return equalize_audio(response, ECHO_TONE)


def sum_responses(*responses: Audio) -> Audio:
    """Return the response of effects in parallel, so that one convolution applies them all."""
    total = create_stereo_silence(max(response.shape[1] for response in responses))
    for response in responses:
        total[:, : response.shape[1]] += response
    return total


def _generate_noise(seconds: float) -> Audio:
    """Return two independent stereo white noises."""
    generator = np.random.default_rng(NOISE_SEED)
    return generator.standard_normal((2, 2, count_frames(seconds)), np.float32)


def _compute_normalizing_gain(noise: Audio, level_db: float) -> float:
    return convert_db_to_gain(level_db) / float(np.sqrt(np.square(noise).sum()))
