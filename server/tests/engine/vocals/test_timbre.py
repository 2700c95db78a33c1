import numpy as np
import parselmouth
import pytest
from scipy import signal

from benchmarks.vocal_measures import track_pitch
from keepsong.engine.audio import SAMPLE_RATE
from keepsong.engine.composition.model import Delivery, Voice
from tests.engine.vocals.builders import build_line, render_lines
from tests.support.audio import measure_level_db, slice_seconds


def sing_vowel(text="ah", pitch=57, **options):
    line = build_line(text, (pitch,), note_seconds=1, **options)
    return slice_seconds(render_lines(line).lead, 1.2, 1.6)


def measure_brightness_db(samples):
    return measure_level_db(samples, low_hz=2000) - measure_level_db(samples)


def measure_harmonicity_db(samples):
    harmonicity = parselmouth.Sound(samples, SAMPLE_RATE).to_harmonicity()
    return np.median(harmonicity.values)


def measure_second_formant_hz(samples):
    formants = parselmouth.Sound(samples, SAMPLE_RATE).to_formant_burg()
    return np.median([formants.get_value_at_time(2, time) for time in formants.xs()])


def test_female_voice_has_higher_formants_on_the_same_pitch():
    female, male = (sing_vowel("ed", 48, voice=voice) for voice in (Voice.FEMALE, Voice.MALE))

    assert measure_second_formant_hz(female) > 1.08 * measure_second_formant_hz(male)


@pytest.mark.parametrize(("voice", "pitch"), [(Voice.MALE, 52), (Voice.FEMALE, 64)])
def test_sustained_vowel_is_not_hoarse(voice, pitch):
    assert measure_harmonicity_db(sing_vowel(pitch=pitch, voice=voice)) > 23


def test_soft_delivery_is_darker():
    soft, sung = sing_vowel(delivery=Delivery.SOFT), sing_vowel()

    assert measure_brightness_db(soft) < measure_brightness_db(sung) - 2


def test_soft_delivery_is_breathier():
    soft = sing_vowel(voice=Voice.FEMALE, delivery=Delivery.SOFT)
    sung = sing_vowel(voice=Voice.FEMALE)

    assert measure_harmonicity_db(soft) < measure_harmonicity_db(sung) - 1


def test_loud_note_is_brighter():
    loud, quiet = sing_vowel(velocity=110), sing_vowel(velocity=70)

    assert measure_brightness_db(loud) > measure_brightness_db(quiet) + 1


def test_sibilant_has_no_pitch():
    track = track_pitch(render_lines(build_line("I see")).lead)

    assert len(track.select_span(1.3, 1.37)) == 0


@pytest.mark.parametrize("voice", Voice)
def test_line_has_no_clicks(voice):
    line = build_line("Pack a big blue kite and stop at eight", (55, 62, 57), voice=voice)
    highpass = signal.butter(8, 20_000, "highpass", fs=SAMPLE_RATE, output="sos")

    # The voice has no energy in this band, whereas a discontinuity has energy in every band.
    residue = signal.sosfilt(highpass, render_lines(line).lead)

    assert np.abs(residue).max() < 3e-4
