"""Cuts whose depth changes over time: de-essing of the voice, and ducking of the band."""

from collections.abc import Iterable

import numpy as np
from scipy import ndimage

from keepsong.engine.audio import Audio, convert_db_to_gain
from keepsong.engine.mixing.automation import Envelope, interpolate_envelope
from keepsong.engine.mixing.filters import Curve, equalize_blocks
from keepsong.engine.mixing.loudness import (
    BLOCK_SIZE,
    SILENCE_POWER,
    Span,
    get_block_range,
    measure_block_powers,
)
from keepsong.engine.mixing.production import REFERENCE_LUFS

SIBILANCE_BAND: Curve = ((4000, -60), (5000, 0))
SIBILANCE_CUT: Curve = ((3000, 0), (5500, -9), (11000, -9), (18000, -5))
SIBILANCE_BLOCK_SIZE = 512
SIBILANCE_SMOOTHING_BLOCK_COUNT = 3
SIBILANCE_THRESHOLD_DB = REFERENCE_LUFS - 8

# 1-4 kHz carries the intelligibility of words. The slopes count the band's masking from outside.
PRESENCE_BAND: Curve = ((250, -60), (900, -6), (1200, 0), (3400, 0), (4400, -6), (16000, -60))
# How far ducking puts each line of the lead above the band in PRESENCE_BAND.
PRESENCE_MARGIN_DB = 6.0
MIN_DUCKING_DB = 2.0
MAX_DUCKING_DB = 14.0
PRESENCE_CUT: Curve = ((450, 0), (900, -MAX_DUCKING_DB), (4000, -MAX_DUCKING_DB), (7000, 0))
# Ducking holds through a rest of up to a second, so that the band does not pump between lines.
DUCKING_HOLD_BLOCK_COUNT = 11
DUCKING_RAMP_BLOCK_COUNT = 5


def reduce_sibilance(voice: Audio) -> None:
    """Cut the treble of a levelled voice in place, wherever it exceeds SIBILANCE_THRESHOLD_DB."""
    powers = measure_block_powers(voice, SIBILANCE_BAND, block_size=SIBILANCE_BLOCK_SIZE)
    levels_db = _convert_power_to_db(
        ndimage.uniform_filter1d(powers, SIBILANCE_SMOOTHING_BLOCK_COUNT)
    )
    depth_db = levels_db - SIBILANCE_THRESHOLD_DB
    _apply_dynamic_cut(voice, SIBILANCE_CUT, depth_db, SIBILANCE_BLOCK_SIZE)


def duck_band(band: Audio, lead: Audio, line_spans: Iterable[Span]) -> None:
    """Cut band at 1-4 kHz in place, by one depth for each sung line.

    A depth that followed single words would swing by 10 dB between dark and bright vowels.
    """
    lead_powers, band_powers = (measure_block_powers(stem, PRESENCE_BAND) for stem in (lead, band))
    depth_db = np.zeros_like(band_powers)
    for blocks in map(get_block_range, line_spans):
        lead_db = _convert_power_to_db(lead_powers[blocks].sum())
        band_db = _convert_power_to_db(band_powers[blocks].sum())
        depth_db[blocks] = np.maximum(MIN_DUCKING_DB, PRESENCE_MARGIN_DB - (lead_db - band_db))
    _apply_dynamic_cut(band, PRESENCE_CUT, _smooth_ducking(depth_db), BLOCK_SIZE)


def _smooth_ducking(depth_db: Envelope) -> Envelope:
    """Fill short rests, and add ramps that leave no block less deep than depth_db."""
    held_db = ndimage.grey_closing(depth_db, DUCKING_HOLD_BLOCK_COUNT)
    widened_db = ndimage.maximum_filter1d(held_db, DUCKING_RAMP_BLOCK_COUNT)
    return np.asarray(ndimage.uniform_filter1d(widened_db, DUCKING_RAMP_BLOCK_COUNT))


def _convert_power_to_db(powers: Envelope | np.floating) -> Envelope:
    return np.asarray(10 * np.log10(powers + SILENCE_POWER))


def _apply_dynamic_cut(audio: Audio, cut: Curve, depth_db: Envelope, block_size: int) -> None:
    """Crossfade audio in place towards its filtered copy, for a cut of depth_db in each block."""
    full_cut_gain = convert_db_to_gain(min(gain_db for _, gain_db in cut))
    wet_fractions = np.clip((1 - 10 ** (-depth_db / 20)) / (1 - full_cut_gain), 0, 1)
    for frames, change in equalize_blocks(audio, cut):
        change -= audio[..., frames]
        change *= interpolate_envelope(wet_fractions, block_size, frames)
        audio[..., frames] += change
