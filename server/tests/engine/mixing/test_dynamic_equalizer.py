import numpy as np
import pytest

from keepsong.engine.mixing.dynamic_equalizer import (
    MIN_DUCKING_DB,
    PRESENCE_MARGIN_DB,
    duck_band,
    reduce_sibilance,
)
from tests.support.audio import generate_sine, measure_level_db, slice_seconds

BAND = np.stack([generate_sine(100, 8) + generate_sine(2500, 8, amplitude=0.07)] * 2)


def duck_under_lead(*amplitudes, line_spans=((0, 4),)):
    """Return a lead that sings amplitudes in the first half of BAND, and BAND ducked under it."""
    words = [generate_sine(1500, 4 / len(amplitudes), amplitude) for amplitude in amplitudes]
    lead, band = np.concatenate([*words, generate_sine(1500, 4, amplitude=0)]), BAND.copy()
    duck_band(band, lead, line_spans)
    return lead, band


def measure_change_db(output, source, span, *band_hz):
    output_db = measure_level_db(slice_seconds(output, *span), *band_hz)
    return output_db - measure_level_db(slice_seconds(source, *span), *band_hz)


@pytest.mark.parametrize("amplitude", [0.04, 0.1])
def test_ducking_puts_the_lead_above_the_band_in_the_presence_band(amplitude):
    lead, ducked = duck_under_lead(amplitude)

    assert 4 < measure_change_db(lead, ducked, (0, 4), 1000, 4000) < 7


def test_a_weak_line_has_its_own_ducking_depth():
    lead, ducked = duck_under_lead(0.3, 0.06, line_spans=((0, 2), (2.1, 4)))

    margin_db = measure_change_db(lead, ducked, (2.1, 4), 1000, 4000)

    assert margin_db == pytest.approx(PRESENCE_MARGIN_DB, abs=0.3)


def test_ducking_is_steady_within_a_line():
    _, ducked = duck_under_lead(0.02, 0.2)

    weak_db, strong_db = (measure_change_db(ducked, BAND, span) for span in ((0, 1), (3, 4)))

    assert weak_db == pytest.approx(strong_db, abs=0.05)


def test_ducking_holds_through_a_breath():
    _, ducked = duck_under_lead(0.1, line_spans=((0, 1.5), (2.3, 4)))

    line_db, breath_db = (measure_change_db(ducked, BAND, span) for span in ((0, 1), (1.5, 2.3)))

    assert breath_db == pytest.approx(line_db, abs=0.05)


def test_ducking_is_shallow_under_a_lead_that_is_already_clear():
    _, ducked = duck_under_lead(0.5)

    change_db = measure_change_db(ducked, BAND, (1, 3), 1000, 4000)

    assert change_db == pytest.approx(-MIN_DUCKING_DB, abs=0.2)


def test_ducking_keeps_the_bass():
    _, ducked = duck_under_lead(0.1)

    assert measure_change_db(ducked, BAND, (1, 3), 0, 300) == pytest.approx(0, abs=0.1)


def test_the_band_is_unchanged_in_rests():
    _, ducked = duck_under_lead(0.1)

    np.testing.assert_allclose(slice_seconds(ducked, 5, 8), slice_seconds(BAND, 5, 8), atol=1e-6)


def test_de_essing_lowers_a_sibilant_and_not_the_vowel_before_it():
    source = np.concatenate([generate_sine(400, 1), generate_sine(7000, 1)])
    voice = source.copy()

    reduce_sibilance(voice)

    assert measure_change_db(voice, source, (0, 0.9)) == pytest.approx(0, abs=0.01)
    assert measure_change_db(voice, source, (1.1, 2)) < -5
