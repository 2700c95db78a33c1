import numpy as np
import pytest
import soundfile

from benchmarks.meters import measure_file_loudness
from keepsong.engine.audio import SAMPLE_RATE
from keepsong.engine.mixing.automation import MAX_CORRECTION_DB, LoudnessTarget, automate_loudness
from keepsong.engine.mixing.loudness import SILENCE_LUFS, measure_loudness
from tests.support.audio import generate_sine, slice_seconds


@pytest.mark.parametrize("frequency_hz", [55, 220, 997, 2500, 10_000])
def test_loudness_agrees_with_ffmpeg(frequency_hz, tmp_path):
    audio = np.stack([generate_sine(frequency_hz)] * 2)
    soundfile.write(tmp_path / "sine.wav", audio.T, SAMPLE_RATE)

    expected = measure_file_loudness(tmp_path / "sine.wav").integrated_lufs

    assert measure_loudness(audio) == pytest.approx(expected, abs=0.2)


def test_rests_do_not_lower_loudness():
    sine = generate_sine(997, seconds=10)

    with_rests = np.pad(sine, len(sine))

    assert measure_loudness(with_rests) == pytest.approx(measure_loudness(sine), abs=0.2)


def test_silence_has_a_finite_loudness():
    assert measure_loudness(generate_sine(997, amplitude=0)) == SILENCE_LUFS


def test_automation_brings_each_span_to_its_target():
    audio = generate_sine(997, seconds=7)

    automate_loudness(audio, [LoudnessTarget(0, 3, -36), LoudnessTarget(4, 7, -30)])

    assert measure_loudness(slice_seconds(audio, 0, 3)) == pytest.approx(-36, abs=0.1)
    assert measure_loudness(slice_seconds(audio, 4, 7)) == pytest.approx(-30, abs=0.1)


def test_automation_limits_the_correction_of_one_span():
    audio = generate_sine(997, seconds=9)
    targets = [LoudnessTarget(0, 2, -30), LoudnessTarget(3, 5, -30), LoudnessTarget(6, 9, -10)]

    automate_loudness(audio, targets)

    expected = -30 + MAX_CORRECTION_DB
    assert measure_loudness(slice_seconds(audio, 6, 9)) == pytest.approx(expected, abs=0.1)


def test_automation_adds_no_clicks():
    audio = generate_sine(200, seconds=6)

    automate_loudness(audio, [LoudnessTarget(0, 3, -30), LoudnessTarget(3, 6, -23)])

    assert np.abs(np.diff(audio, 2)).max() < 1e-3
