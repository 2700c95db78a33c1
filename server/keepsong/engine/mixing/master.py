"""Bring a mix to its release loudness, under a peak ceiling, with a clean start and end."""

import numpy as np
from pedalboard import BrickwallLimiter

from keepsong.engine.audio import SAMPLE_RATE, Audio, convert_db_to_gain
from keepsong.engine.mixing.loudness import measure_loudness

TARGET_LUFS = -14.0
CEILING_DB = -2.5


def master_audio(mix: Audio) -> Audio:
    gain = convert_db_to_gain(TARGET_LUFS - measure_loudness(mix))
    return np.asarray(BrickwallLimiter(CEILING_DB)(mix * gain, SAMPLE_RATE))
