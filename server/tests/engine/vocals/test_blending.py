import numpy as np
import pytest

from keepsong.engine.composition.model import Voice
from keepsong.engine.pronunciation.pronouncer import pronounce_line
from keepsong.engine.vocals.blending import blend_speeches, predict_speeches
from keepsong.engine.vocals.cepstrum import (
    COEFFICIENT_COUNT,
    FIT_FREQUENCIES,
    build_cosine_basis,
    fit_cepstra,
)
from keepsong.engine.vocals.flite import Speaker
from keepsong.engine.vocals.phonetics import Segment
from keepsong.engine.vocals.speech import SPEECH_FRAME_SECONDS, Speech
from keepsong.engine.vocals.styles import VOICE_PROFILES


def build_speech(formant_hz, start_seconds=0.2, end_seconds=0.4):
    """Return one vowel with a single formant, in a second of flat spectra."""
    times = np.arange(0, 1, SPEECH_FRAME_SECONDS)
    cepstra = np.zeros((len(times), COEFFICIENT_COUNT), np.float32)
    spectrum_db = 20 * np.exp(-(((FIT_FREQUENCIES - formant_hz) / 400) ** 2))
    cepstra[(times >= start_seconds) & (times <= end_seconds)] = fit_cepstra(spectrum_db)
    return Speech((Segment("aa", start_seconds, end_seconds),), cepstra)


def get_spectrum_db(speech, seconds):
    return speech.sample_cepstra(np.array([seconds]))[0] @ build_cosine_basis(FIT_FREQUENCIES)


@pytest.mark.parametrize("voice", Voice)
def test_speaker_weights_sum_to_one(voice):
    assert sum(VOICE_PROFILES[voice].speaker_weights.values()) == pytest.approx(1)


def test_every_speaker_has_the_same_phones():
    (word,) = pronounce_line("car")

    speeches = predict_speeches(word.spoken_words)

    phones = {tuple(segment.phone for segment in speech.segments) for speech in speeches.values()}
    assert phones == {("k", "aa", "r")}


def test_higher_formant_of_the_female_speaker_joins_the_reference_formant():
    speeches = {speaker: build_speech(1600) for speaker in Speaker}
    speeches[Speaker.AMERICAN_FEMALE] = build_speech(2000)

    spectrum_db = get_spectrum_db(blend_speeches(speeches, Voice.FEMALE), 0.3)

    assert FIT_FREQUENCIES[spectrum_db.argmax()] == pytest.approx(1600, abs=50)


def test_later_phone_of_another_speaker_joins_the_reference_phone():
    speeches = {speaker: build_speech(1600) for speaker in Speaker}
    speeches[Speaker.AMERICAN_FEMALE] = build_speech(2000, start_seconds=0.5, end_seconds=0.9)

    spectrum_db = get_spectrum_db(blend_speeches(speeches, Voice.FEMALE), 0.3)

    assert spectrum_db.max() == pytest.approx(20, abs=1.5)
