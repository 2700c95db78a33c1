import numpy as np
import pytest

from keepsong.engine.mixing.dynamics import (
    MIN_DUCKING_DB,
    compress_audio,
    detect_singing,
    duck_band,
    reduce_sibilance,
)
from keepsong.engine.mixing.production import Compression
from tests.support.audio import generate_sine, measure_level_db, slice_seconds

BAND = np.stack([generate_sine(100, 8) + generate_sine(2500, 8, amplitude=0.07)] * 2)


def duck_under_lead(amplitude):
    """Return a lead that sings for the first half of BAND, and BAND ducked under it."""
    lead = generate_sine(1500, 8, amplitude)
    slice_seconds(lead, 4, 8)[:] = 0
    band = BAND.copy()
    duck_band(band, lead, detect_singing(lead))
    return lead, band


def measure_change_db(output, source, span, *band_hz):
    output_db = measure_level_db(slice_seconds(output, *span), *band_hz)
    return output_db - measure_level_db(slice_seconds(source, *span), *band_hz)


def test_ducking_puts_the_lead_above_the_band_in_the_presence_band():
    lead, ducked = duck_under_lead(amplitude=0.1)

    assert 4 < measure_change_db(lead, ducked, (1, 3), 1000, 4000) < 7


def test_ducking_is_shallow_under_a_lead_that_is_already_clear():
    _, ducked = duck_under_lead(amplitude=0.5)

    change_db = measure_change_db(ducked, BAND, (1, 3), 1000, 4000)

    assert change_db == pytest.approx(-MIN_DUCKING_DB, abs=0.2)


def test_ducking_keeps_the_bass():
    _, ducked = duck_under_lead(amplitude=0.1)

    assert measure_change_db(ducked, BAND, (1, 3), 0, 300) == pytest.approx(0, abs=0.1)


def test_the_band_is_unchanged_in_rests():
    _, ducked = duck_under_lead(amplitude=0.1)

    np.testing.assert_allclose(slice_seconds(ducked, 5, 8), slice_seconds(BAND, 5, 8), atol=1e-6)


def test_de_essing_lowers_a_sibilant_and_not_the_vowel_before_it():
    source = np.concatenate([generate_sine(400, 1), generate_sine(7000, 1)])
    voice = source.copy()

    reduce_sibilance(voice)

    assert measure_change_db(voice, source, (0, 0.9)) == pytest.approx(0, abs=0.01)
    assert measure_change_db(voice, source, (1.1, 2)) < -5


def test_compression_narrows_a_level_difference():
    audio = np.concatenate([generate_sine(400, 1, 0.1), generate_sine(400, 1, 0.2)])
    compression = Compression(threshold_db=-12, ratio=3, attack_ms=5, release_ms=100)

    compress_audio(audio, compression)

    soft, loud = np.split(audio, 2)
    assert measure_level_db(loud) - measure_level_db(soft) == pytest.approx(2, abs=0.3)
