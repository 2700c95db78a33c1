"""Bring a mix to its release loudness, under a peak ceiling, with a clean start and end."""

from keepsong.engine.audio import Audio, convert_db_to_gain
from keepsong.engine.mixing.automation import Envelope, apply_gain_envelope, fade_edges
from keepsong.engine.mixing.dynamics import (
    CONTROL_BLOCK_SIZE,
    compute_limiter_gains,
    measure_control_peaks,
)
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


def master_audio(mix: Audio) -> None:
    """Master stereo mix in place."""
    fade_edges(mix, FADE_IN_SECONDS, FADE_OUT_SECONDS)
    apply_gain_envelope(mix, _compute_master_gains(mix), CONTROL_BLOCK_SIZE)


def _compute_master_gains(mix: Audio) -> Envelope:
    """Return the gain of each control block, such that the limited mix is at TARGET_LUFS."""
    powers, peaks = measure_block_powers(mix, K_WEIGHTING), measure_control_peaks(mix)
    input_gain, output_powers = 1.0, powers
    for _ in range(GAIN_ITERATION_COUNT):
        input_gain *= convert_db_to_gain(TARGET_LUFS - integrate_loudness(output_powers))
        gains = input_gain * compute_limiter_gains(input_gain * peaks, CEILING_DB)
        power_gains = measure_block_powers(gains, block_size=BLOCK_SIZE // CONTROL_BLOCK_SIZE)
        output_powers = powers * power_gains[: len(powers)]
    return gains
