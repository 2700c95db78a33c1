"""Average several speakers' speech models into one voice.

Each model blurs or colours some phones, and they seldom agree on which. Their weighted mean is
clearer than any one of them.
"""

from collections.abc import Mapping, Sequence
from functools import cache

import numpy as np

from keepsong.engine.composition.model import Voice
from keepsong.engine.pronunciation.model import SpokenWord
from keepsong.engine.vocals.cepstrum import FIT_FREQUENCIES, build_cosine_basis, fit_cepstra
from keepsong.engine.vocals.flite import Speaker
from keepsong.engine.vocals.frames import Matrix
from keepsong.engine.vocals.speech import Speech, predict_speech
from keepsong.engine.vocals.styles import VOICE_PROFILES

# A blend has this speaker's phone durations and vocal tract length.
REFERENCE_SPEAKER = Speaker.AMERICAN_MALE
# From a formant's frequency in Hz for the reference speaker to its frequency for each speaker.
FORMANT_MAPS = {
    Speaker.AMERICAN_MALE: {0: 0, 8000: 8000},
    Speaker.AMERICAN_FEMALE: {0: 0, 600: 770, 3200: 4000, 6100: 6600, 8000: 8000},
    Speaker.SCOTTISH_MALE: {0: 0, 8000: 8000},
}


def predict_speeches(words: Sequence[SpokenWord]) -> dict[Speaker, Speech]:
    return {speaker: predict_speech(words, speaker) for speaker in Speaker}


def blend_speeches(speeches: Mapping[Speaker, Speech], voice: Voice) -> Speech:
    """Average speeches, which have the same phones, with the speaker weights of voice."""
    reference = speeches[REFERENCE_SPEAKER]
    cepstra = np.zeros_like(reference.cepstra)
    for speaker, weight in VOICE_PROFILES[voice].speaker_weights.items():
        aligned_cepstra = _align_cepstra(speeches[speaker], reference)
        cepstra += weight * aligned_cepstra @ _get_frequency_warp(speaker)
    return Speech(reference.segments, cepstra)


def _align_cepstra(speech: Speech, reference: Speech) -> Matrix:
    """Return a row of speech for each frame of reference, at the same point of the same phone."""
    offsets = speech.boundary_times - reference.boundary_times
    times = reference.frame_times
    return speech.sample_cepstra(times + np.interp(times, reference.boundary_times, offsets))


@cache
def _get_frequency_warp(speaker: Speaker) -> Matrix:
    """Return the matrix that moves the speaker's formants to the reference speaker's."""
    formant_map = FORMANT_MAPS[speaker]
    frequencies = np.interp(FIT_FREQUENCIES, list(formant_map), list(formant_map.values()))
    return fit_cepstra(build_cosine_basis(frequencies))
