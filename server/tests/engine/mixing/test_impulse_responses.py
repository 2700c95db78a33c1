import numpy as np
import pytest

from keepsong.engine.audio import SAMPLE_RATE
from keepsong.engine.mixing.filters import convolve_audio
from keepsong.engine.mixing.impulse_responses import build_echo_response, build_reverb_response
from keepsong.engine.mixing.production import Echo, Reverb
from tests.support.audio import generate_stereo_noise, measure_level_db, slice_seconds

REVERB = Reverb(decay_seconds=2, predelay_seconds=0.03, treble_decay_ratio=0.5)


def measure_half_second_decay_db(*band_hz):
    response = build_reverb_response(REVERB, level_db=0)
    early, late = (slice_seconds(response, start, start + 0.25) for start in (0.125, 0.625))
    return measure_level_db(early, *band_hz) - measure_level_db(late, *band_hz)


def test_reverb_decays_by_60_db_in_its_decay_time():
    assert measure_half_second_decay_db(400, 1500) == pytest.approx(15, abs=1)


def test_reverb_treble_decays_faster():
    assert measure_half_second_decay_db(8000, 14_000) > 22


def test_reverb_has_its_level_in_the_midrange():
    dry = generate_stereo_noise(10)[0]

    wet = convolve_audio(dry, build_reverb_response(REVERB, level_db=-10))

    level_db = measure_level_db(wet, 500, 2000) - measure_level_db(dry, 500, 2000)
    assert level_db == pytest.approx(-10, abs=1)


def test_reverb_channels_are_uncorrelated():
    assert abs(np.corrcoef(build_reverb_response(REVERB, level_db=0))[0, 1]) < 0.1


@pytest.mark.parametrize(("beats_per_minute", "delay_seconds"), [(90, 0.5), (120, 0.375)])
def test_echo_repeats_follow_the_tempo_on_alternate_sides(beats_per_minute, delay_seconds):
    echo = Echo(delay_beats=0.75, level_db=-10, feedback_db=-6, pan=-1)

    peak_times = build_echo_response(echo, beats_per_minute).argmax(axis=1) / SAMPLE_RATE

    assert peak_times == pytest.approx([delay_seconds, 2 * delay_seconds], abs=0.001)
