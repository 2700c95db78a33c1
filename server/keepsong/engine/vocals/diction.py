"""Make the phones of blended speech as distinct as a singer's."""

from collections.abc import Sequence
from functools import cache

import numpy as np

from keepsong.engine.composition.model import Voice
from keepsong.engine.vocals.alignment import AlignedPhone
from keepsong.engine.vocals.cepstrum import COEFFICIENT_COUNT, FIT_FREQUENCIES, fit_cepstra
from keepsong.engine.vocals.frames import Contour, Matrix, interpolate_rows
from keepsong.engine.vocals.phonetics import ARTICULATIONS, EQUALIZER_HZ
from keepsong.engine.vocals.vocal_tract import get_vowel_cepstra

# A gain per coefficient on a frame's distance from the neutral vowel. The low coefficients are
# the spectrum's tilt, and the middle ones its formants.
CONTRAST_GAINS = np.interp(range(COEFFICIENT_COUNT), [1, 4, 8, 14, 24], [1.5, 1.65, 2.3, 2.5, 1.6])


def sharpen_cepstra(cepstra: Matrix, voice: Voice) -> Matrix:
    """Restore the variance that averaging, within a speech model and between models, removes."""
    neutral_cepstrum = get_vowel_cepstra(voice).mean(axis=0)
    return np.asarray(neutral_cepstrum + CONTRAST_GAINS * (cepstra - neutral_cepstrum), np.float32)


def build_equalizer_cepstra(times: Contour, phones: Sequence[AlignedPhone]) -> Matrix:
    """Return each phone's equalizer during its sustain, and crossfades between sustains."""
    knot_times = [time for phone in phones for time in phone.sung_sustain]
    cepstra = np.array([_get_equalizer_cepstrum(phone.sung.phone) for phone in phones])
    knot_positions = np.interp(times, knot_times, range(len(knot_times)))
    return interpolate_rows(cepstra.repeat(2, axis=0), knot_positions)


@cache
def _get_equalizer_cepstrum(phone: str) -> Matrix:
    return fit_cepstra(np.interp(FIT_FREQUENCIES, EQUALIZER_HZ, ARTICULATIONS[phone].equalizer_db))
