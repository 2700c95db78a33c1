"""Level-dependent processing: compression, limiting, saturation, de-essing and ducking."""

import math

import numpy as np
from pedalboard import BrickwallLimiter, Compressor, Plugin
from scipy import ndimage

from keepsong.engine.audio import SAMPLE_RATE, Audio, convert_db_to_gain, iterate_audible_chunks
from keepsong.engine.mixing.automation import Envelope, apply_gain_envelope, interpolate_envelope
from keepsong.engine.mixing.filters import Curve, equalize_batches
from keepsong.engine.mixing.loudness import (
    BLOCK_SIZE,
    PRESENCE_BAND,
    SILENCE_POWER,
    find_active_blocks,
    measure_block_powers,
    measure_loudness,
)
from keepsong.engine.mixing.production import REFERENCE_LUFS, Compression

# The compressor and the limiter compute one gain for each block of this many frames (0.7 ms).
CONTROL_BLOCK_SIZE = 32
CONTROL_RATE = SAMPLE_RATE / CONTROL_BLOCK_SIZE
MIN_CONTROL_LEVEL = 1e-6
LIMITER_ATTACK_BLOCK_COUNT = 7
LIMITER_RELEASE_MS = 60

SIBILANCE_BAND: Curve = ((4000, -60), (5000, 0))
SIBILANCE_CUT: Curve = ((3000, 0), (5500, -9), (11000, -9), (18000, -5))
SIBILANCE_BLOCK_SIZE = 512
SIBILANCE_THRESHOLD_DB = REFERENCE_LUFS - 8

# How far ducking aims to put the lead above the band in PRESENCE_BAND.
PRESENCE_MARGIN_DB = 5.5
MIN_DUCKING_DB = 2.0
MAX_DUCKING_DB = 9.0
PRESENCE_CUT: Curve = ((550, 0), (1100, -MAX_DUCKING_DB), (3700, -MAX_DUCKING_DB), (6500, 0))
# Lowers the whole band under a phrase of dark vowels, for which the presence cut is not enough.
MAX_BROADBAND_DUCKING_DB = 4.0
PHRASE_BLOCK_COUNT = 21
# Ducking holds through rests shorter than this, so that the band does not pump between words.
HOLD_BLOCK_COUNT = 7
RAMP_BLOCK_COUNT = 3


def compress_audio(audio: Audio, compression: Compression) -> None:
    """Compress audio in place, with linked channels and without make-up gain."""
    compressor = Compressor(
        threshold_db=measure_loudness(audio) + compression.threshold_db,
        ratio=compression.ratio,
        attack_ms=compression.attack_ms,
        release_ms=compression.release_ms,
    )
    powers = measure_block_powers(audio, block_size=CONTROL_BLOCK_SIZE)
    levels = np.sqrt(powers / len(np.atleast_2d(audio)))
    apply_gain_envelope(audio, _compute_plugin_gains(levels, compressor), CONTROL_BLOCK_SIZE)


def measure_control_peaks(audio: Audio) -> Envelope:
    """Return the largest sample magnitude in each control block of stereo audio."""
    peaks = np.zeros(math.ceil(audio.shape[1] / CONTROL_BLOCK_SIZE), np.float32)
    for frames, chunk in iterate_audible_chunks(audio):
        starts = np.arange(0, chunk.shape[1], CONTROL_BLOCK_SIZE)
        chunk_peaks = np.maximum.reduceat(np.abs(chunk).max(axis=0), starts)
        peaks[frames.start // CONTROL_BLOCK_SIZE :][: len(starts)] = chunk_peaks
    return peaks


def compute_limiter_gains(peaks: Envelope, ceiling_db: float) -> Envelope:
    """Return the gain of each control block that keeps peaks under ceiling_db of full scale."""
    gains = _compute_plugin_gains(peaks, BrickwallLimiter(ceiling_db, LIMITER_RELEASE_MS))
    # The plugin's attack is a step, which clicks. This ramp ends one block before each peak.
    held_gains = ndimage.minimum_filter1d(gains, LIMITER_ATTACK_BLOCK_COUNT + 2)
    return np.asarray(ndimage.uniform_filter1d(held_gains, LIMITER_ATTACK_BLOCK_COUNT))


def saturate_audio(audio: Audio, ceiling_db: float | None) -> None:
    """Soft-clip audio in place at ceiling_db above REFERENCE_LUFS, unless ceiling_db is None."""
    if ceiling_db is not None:
        ceiling = convert_db_to_gain(REFERENCE_LUFS + ceiling_db)
        for _, chunk in iterate_audible_chunks(audio):
            chunk *= 1 / ceiling
            np.tanh(chunk, out=chunk)
            chunk *= ceiling


def reduce_sibilance(voice: Audio) -> None:
    """Cut the treble of a levelled voice in place, wherever it exceeds SIBILANCE_THRESHOLD_DB."""
    powers = measure_block_powers(voice, SIBILANCE_BAND, block_size=SIBILANCE_BLOCK_SIZE)
    excess_db = _smooth_to_db(powers, RAMP_BLOCK_COUNT) - SIBILANCE_THRESHOLD_DB
    _apply_dynamic_cut(voice, SIBILANCE_CUT, excess_db, SIBILANCE_BLOCK_SIZE)


def detect_singing(voice: Audio) -> Envelope:
    """Return an envelope that is 1 during the phrases of a dry voice and ramps to 0 in rests."""
    is_active = find_active_blocks(measure_block_powers(voice))
    held = ndimage.grey_closing(is_active.astype(np.float32), HOLD_BLOCK_COUNT)
    return np.asarray(ndimage.uniform_filter1d(held, RAMP_BLOCK_COUNT))


def attenuate_audio(audio: Audio, depth_db: Envelope) -> None:
    apply_gain_envelope(audio, 10 ** (-depth_db / 20))


def duck_band(band: Audio, lead: Audio, singing: Envelope) -> None:
    """Cut band at 1-4 kHz in place, as far as each phrase of lead needs."""
    lead_db, band_db = (
        _smooth_to_db(measure_block_powers(stem, PRESENCE_BAND) * singing, PHRASE_BLOCK_COUNT)
        for stem in (lead, band)
    )
    depth_db = np.maximum(MIN_DUCKING_DB, PRESENCE_MARGIN_DB - (lead_db - band_db))
    _apply_dynamic_cut(band, PRESENCE_CUT, depth_db * singing, BLOCK_SIZE)
    broadband_db = np.clip(depth_db - MAX_DUCKING_DB, 0, MAX_BROADBAND_DUCKING_DB)
    attenuate_audio(band, broadband_db * singing)


def _compute_plugin_gains(levels: Envelope, plugin: Plugin) -> Envelope:
    """Return the gain that plugin applies to a signal with levels, one for each control block."""
    signal = np.maximum(levels, MIN_CONTROL_LEVEL, dtype=np.float32)
    return np.asarray(plugin(signal, CONTROL_RATE) / signal)


def _smooth_to_db(powers: Envelope, block_count: int) -> Envelope:
    return np.asarray(10 * np.log10(ndimage.uniform_filter1d(powers, block_count) + SILENCE_POWER))


def _apply_dynamic_cut(audio: Audio, cut: Curve, depth_db: Envelope, block_size: int) -> None:
    """Crossfade audio in place towards its filtered copy, for a cut of depth_db in each block."""
    full_cut_gain = convert_db_to_gain(min(gain_db for _, gain_db in cut))
    wet_fractions = np.clip((1 - 10 ** (-depth_db / 20)) / (1 - full_cut_gain), 0, 1)
    for frames, change in equalize_batches(audio, cut):
        change -= audio[..., frames]
        change *= interpolate_envelope(wet_fractions, block_size, frames)
        audio[..., frames] += change
