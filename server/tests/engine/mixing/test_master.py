import numpy as np
import pytest

from keepsong.engine.audio import convert_db_to_gain
from keepsong.engine.mixing.loudness import measure_loudness
from keepsong.engine.mixing.master import CEILING_DB, master_audio
from tests.support.audio import generate_sine

TRANSIENT_FRAMES = range(10_000, 250_000, 40_007)


def build_master(gain=1, transient_frames=TRANSIENT_FRAMES):
    mix = np.stack([generate_sine(220, 6), generate_sine(331, 6)])
    mix[:, transient_frames] = 0.6
    mix *= gain
    master_audio(mix)
    return mix


@pytest.mark.parametrize("gain", [0.05, 20])
def test_the_master_reaches_its_loudness_from_any_level(gain):
    assert measure_loudness(build_master(gain)) == pytest.approx(-14, abs=0.1)


def test_the_master_limits_a_peak_at_any_offset_in_a_control_block():
    master = build_master(transient_frames=range(10_000, 250_000, 6401))

    assert np.abs(master).max() == pytest.approx(convert_db_to_gain(CEILING_DB), abs=0.001)


def test_the_limiter_adds_no_delay():
    assert build_master()[0, :20_000].argmax() == TRANSIENT_FRAMES[0]


def test_the_limiter_adds_no_click_before_a_peak():
    before_peak = build_master()[0, 5000 : TRANSIENT_FRAMES[0]]

    assert np.abs(np.diff(before_peak, 2)).max() < 1e-3


def test_the_master_ends_in_silence():
    assert np.abs(build_master()[:, -100:]).max() < 1e-4
