import numpy as np
import pytest

from keepsong.engine.composition.model import Voice
from keepsong.engine.vocals.alignment import AlignedPhone
from keepsong.engine.vocals.cepstrum import build_cosine_basis
from keepsong.engine.vocals.diction import build_equalizer_cepstra, sharpen_cepstra
from keepsong.engine.vocals.phonetics import ARTICULATIONS, EQUALIZER_HZ, Segment
from keepsong.engine.vocals.vocal_tract import get_vowel_cepstra


def test_no_equalizer_gain_exceeds_8_db():
    gains_db = np.array([articulation.equalizer_db for articulation in ARTICULATIONS.values()])

    assert np.abs(gains_db).max() <= 8


@pytest.mark.parametrize(("phone", "seconds"), [("m", 0.05), ("ae", 0.6)])
def test_sustain_has_the_equalizer_of_its_phone(phone, seconds):
    phones = [
        AlignedPhone(spoken=Segment("m", 0, 0.1), sung=Segment("m", 0, 0.1)),
        AlignedPhone(spoken=Segment("ae", 0.1, 0.2), sung=Segment("ae", 0.1, 1.1)),
    ]

    (cepstrum,) = build_equalizer_cepstra(np.array([seconds]), phones)

    gains_db = cepstrum @ build_cosine_basis(np.array(EQUALIZER_HZ))
    assert gains_db == pytest.approx(ARTICULATIONS[phone].equalizer_db, abs=1.5)


def test_sharpening_moves_vowels_apart():
    vowels = get_vowel_cepstra(Voice.MALE)

    assert np.all(sharpen_cepstra(vowels, Voice.MALE).std(axis=0) > 1.4 * vowels.std(axis=0))


def test_sharpening_keeps_the_mean_timbre():
    vowels = get_vowel_cepstra(Voice.FEMALE)

    sharpened_vowels = sharpen_cepstra(vowels, Voice.FEMALE)

    assert sharpened_vowels.mean(axis=0) == pytest.approx(vowels.mean(axis=0), abs=1e-4)
