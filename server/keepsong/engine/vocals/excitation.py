"""The sound source of each frame: its mix of glottal pulses and noise, and its spectrum."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from scipy import ndimage

from keepsong.engine.vocals.alignment import AlignedPhone
from keepsong.engine.vocals.frames import (
    BIN_HZ,
    Contour,
    Matrix,
    build_frequency_curve,
    convert_db_to_amplitude,
)
from keepsong.engine.vocals.phonetics import Excitation
from keepsong.engine.vocals.styles import VoiceProfile

CROSSFADE_FRAME_COUNT = 3
VOICING_BINS = slice(0, round(1500 / BIN_HZ))
FRICATION_BINS = slice(round(3000 / BIN_HZ), round(8000 / BIN_HZ))
MIN_FRICATION_RATIO = 2.0  # Of the amplitudes in FRICATION_BINS and VOICING_BINS.

# Removes rumble, and gives the extended top band the decay of a natural fricative.
FRICATION_SOURCE_DB = build_frequency_curve({0: -20, 90: 0, 7000: 0, 16_000: -22, 20_000: -60})
MIXED_NOISE_DB = build_frequency_curve({0: -16, 600: -13, 2500: -1, 5000: 0})
UNVOICED_NOISE_DB = build_frequency_curve({0: 0})
BRIGHTNESS_SHELF = build_frequency_curve({300: 0, 1000: 0.5, 3000: 1})
BREATHINESS_SHELF = build_frequency_curve({3000: 1, 8000: 0.2})


def build_excitation_weights(
    times: Contour, phones: Sequence[AlignedPhone], envelope_db: Matrix
) -> Matrix:
    """Return one column per Excitation. Each row sums to 1."""
    indexes = np.searchsorted([phone.sung.start_seconds for phone in phones[1:]], times)
    excitations = np.array([phone.sung.articulation.excitation for phone in phones])[indexes]
    # Frication spreads past phone boundaries and buzzes if voiced. A note is never interrupted.
    is_devoiced = _detect_frication(envelope_db)
    for phone in phones:
        if phone.sung.is_vowel:
            is_devoiced[slice(*np.searchsorted(times, phone.sung_sustain))] = False
    excitations[is_devoiced] = Excitation.UNVOICED
    weights = np.eye(len(Excitation), dtype=np.float32)[excitations]
    return np.asarray(ndimage.uniform_filter1d(weights, CROSSFADE_FRAME_COUNT, axis=0))


def build_source_db(weights: Matrix, profile: VoiceProfile, brightness_db: Contour) -> Matrix:
    """Return the source's spectrum, which adds to the vocal tract's envelope."""
    voiced_db = FRICATION_SOURCE_DB + build_frequency_curve(profile.source_db)
    curves = np.stack([voiced_db, FRICATION_SOURCE_DB, FRICATION_SOURCE_DB, BRIGHTNESS_SHELF])
    return _blend_curves(weights, brightness_db, curves)


def build_noise_share(weights: Matrix, profile: VoiceProfile, breathiness_db: Contour) -> Matrix:
    """Return the share of the power, from 0 to 1, that is noise at each frequency."""
    levels_db = np.stack(
        [build_frequency_curve(profile.noise_db), MIXED_NOISE_DB, UNVOICED_NOISE_DB]
    )
    amplitudes = convert_db_to_amplitude(levels_db)
    curves = np.vstack([amplitudes, amplitudes[Excitation.VOICED] * BREATHINESS_SHELF])
    return np.minimum(_blend_curves(weights, 10 ** (breathiness_db / 20) - 1, curves) ** 2, 1)


def _blend_curves(weights: Matrix, voiced_amount: Contour, curves: Matrix) -> Matrix:
    """Mix one curve per Excitation by weights. Add voiced_amount of a last curve where voiced."""
    last_weights = (weights[:, Excitation.VOICED] * voiced_amount).astype(np.float32)
    return np.asarray(np.column_stack([weights, last_weights]) @ curves)


def _detect_frication(envelope_db: Matrix) -> NDArray[np.bool]:
    frication = np.linalg.norm(convert_db_to_amplitude(envelope_db[:, FRICATION_BINS]), axis=1)
    voicing = np.linalg.norm(convert_db_to_amplitude(envelope_db[:, VOICING_BINS]), axis=1)
    return np.asarray(frication > MIN_FRICATION_RATIO * voicing)
