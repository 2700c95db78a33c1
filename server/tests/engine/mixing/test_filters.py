import numpy as np
import pytest
from scipy import signal

from keepsong.engine.mixing.filters import convolve_audio, equalize_audio
from keepsong.engine.mixing.production import OctaveLimit
from keepsong.engine.mixing.tone import MAX_BOOST_DB, design_corrective_curve
from tests.support.audio import generate_sine, generate_stereo_noise, measure_level_db


@pytest.mark.parametrize("seconds", [0.01, 1, 7.3])
@pytest.mark.parametrize("response_seconds", [0.001, 0.5])
def test_convolution_equals_scipy(seconds, response_seconds):
    audio, response = generate_stereo_noise(seconds)[0], generate_stereo_noise(response_seconds)
    audio[50_000:250_000] = 0

    expected = signal.fftconvolve(audio[np.newaxis], response)[:, : len(audio)]

    np.testing.assert_allclose(convolve_audio(audio, response), expected, atol=1e-4)


@pytest.mark.parametrize(
    ("frequency_hz", "expected_db"), [(100, -6), (500, 0), (1000, 6), (8000, 4)]
)
def test_equalizer_applies_the_sum_of_its_curves(frequency_hz, expected_db):
    sine = generate_sine(frequency_hz)

    output = equalize_audio(sine, ((250, -6), (1000, 6)), ((2000, 0), (4000, -2)))

    assert measure_level_db(output) - measure_level_db(sine) == pytest.approx(expected_db, abs=0.2)


def test_equalizer_does_not_pre_ring():
    impulse = signal.unit_impulse(10_000, 5000, np.float32)

    output = equalize_audio(impulse, ((50, -20), (200, 0)))

    assert np.abs(output[:5000]).max() < 1e-6


def test_corrective_curve_brings_a_loud_octave_to_its_limit():
    audio = generate_sine(250) + generate_sine(2000)

    output = equalize_audio(audio, design_corrective_curve(audio, {2000: OctaveLimit(max_db=-10)}))

    share_db = measure_level_db(output, 1400, 2800) - measure_level_db(output)
    assert share_db == pytest.approx(-10, abs=0.3)


def test_corrective_curve_is_flat_within_the_limits():
    audio = generate_sine(250) + generate_sine(2000)

    curve = design_corrective_curve(audio, {2000: OctaveLimit(min_db=-6, max_db=-1)})

    assert {gain_db for _, gain_db in curve} == {0}


def test_corrective_boost_of_an_empty_octave_is_limited():
    curve = design_corrective_curve(generate_sine(250), {4000: OctaveLimit(min_db=-10)})

    assert dict(curve)[4000] == MAX_BOOST_DB
