"""Level-dependent processing: compression, limiting, saturation, de-essing and ducking."""

import numpy as np
from pedalboard import BrickwallLimiter, Compressor, Plugin
from scipy import ndimage

from keepsong.engine.audio import CHUNK_FRAME_COUNT, SAMPLE_RATE, Audio, convert_db_to_gain
from keepsong.engine.mixing.automation import Envelope, apply_gain_envelope
from keepsong.engine.mixing.filters import Curve, equalize_audio
from keepsong.engine.mixing.loudness import (
    BLOCK_SIZE,
    PRESENCE_BAND,
    SILENCE_POWER,
    find_active_blocks,
    measure_block_powers,
    measure_loudness,
)
from keepsong.engine.mixing.production import REFERENCE_LUFS, Compression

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
    """Compress audio in place, without make-up gain."""
    compressor = Compressor(
        threshold_db=measure_loudness(audio) + compression.threshold_db,
        ratio=compression.ratio,
        attack_ms=compression.attack_ms,
        release_ms=compression.release_ms,
    )
    _apply_plugin(audio, compressor)


def limit_peaks(audio: Audio, ceiling_db: float) -> None:
    """Keep the samples of audio under ceiling_db (relative to full scale), in place."""
    _apply_plugin(audio, BrickwallLimiter(ceiling_db, LIMITER_RELEASE_MS))


def saturate_audio(audio: Audio, ceiling_db: float | None) -> None:
    """Soft-clip audio in place at ceiling_db above REFERENCE_LUFS, unless ceiling_db is None."""
    if ceiling_db is not None:
        ceiling = convert_db_to_gain(REFERENCE_LUFS + ceiling_db)
        audio /= ceiling
        np.tanh(audio, out=audio)
        audio *= ceiling


def reduce_sibilance(voice: Audio) -> Audio:
    """Return a levelled voice with its treble cut wherever it exceeds SIBILANCE_THRESHOLD_DB."""
    powers = measure_block_powers(voice, SIBILANCE_BAND, block_size=SIBILANCE_BLOCK_SIZE)
    excess_db = _smooth_to_db(powers, RAMP_BLOCK_COUNT) - SIBILANCE_THRESHOLD_DB
    return _apply_dynamic_cut(voice, SIBILANCE_CUT, excess_db, SIBILANCE_BLOCK_SIZE)


def detect_singing(voice: Audio) -> Envelope:
    """Return an envelope that is 1 during the phrases of a dry voice and ramps to 0 in rests."""
    is_active = find_active_blocks(measure_block_powers(voice))
    held = ndimage.grey_closing(is_active.astype(np.float32), HOLD_BLOCK_COUNT)
    return np.asarray(ndimage.uniform_filter1d(held, RAMP_BLOCK_COUNT))


def attenuate_audio(audio: Audio, depth_db: Envelope) -> None:
    apply_gain_envelope(audio, 10 ** (-depth_db / 20))


def duck_band(band: Audio, lead: Audio, singing: Envelope) -> Audio:
    """Return band with 1-4 kHz cut as far as each phrase of lead needs."""
    lead_db, band_db = (
        _smooth_to_db(measure_block_powers(stem, PRESENCE_BAND) * singing, PHRASE_BLOCK_COUNT)
        for stem in (lead, band)
    )
    depth_db = np.maximum(MIN_DUCKING_DB, PRESENCE_MARGIN_DB - (lead_db - band_db))
    ducked = _apply_dynamic_cut(band, PRESENCE_CUT, depth_db * singing, BLOCK_SIZE)
    broadband_db = np.clip(depth_db - MAX_DUCKING_DB, 0, MAX_BROADBAND_DUCKING_DB)
    attenuate_audio(ducked, broadband_db * singing)
    return ducked


def _apply_plugin(audio: Audio, plugin: Plugin) -> None:
    """Stream audio through plugin in place. Trailing silence flushes the plugin's latency."""
    chunks = np.array_split(audio, audio.shape[-1] // CHUNK_FRAME_COUNT + 1, axis=-1)
    unwritten = audio
    for chunk in (*chunks, np.zeros_like(chunks[0])):
        output = plugin(chunk, SAMPLE_RATE, reset=False)[..., : unwritten.shape[-1]]
        unwritten[..., : output.shape[-1]] = output
        unwritten = unwritten[..., output.shape[-1] :]


def _smooth_to_db(powers: Envelope, block_count: int) -> Envelope:
    return np.asarray(10 * np.log10(ndimage.uniform_filter1d(powers, block_count) + SILENCE_POWER))


def _apply_dynamic_cut(audio: Audio, cut: Curve, depth_db: Envelope, block_size: int) -> Audio:
    """Return audio crossfaded towards its filtered copy, for a cut of depth_db in each block."""
    full_cut_gain = convert_db_to_gain(min(gain_db for _, gain_db in cut))
    wet_fractions = np.clip((1 - 10 ** (-depth_db / 20)) / (1 - full_cut_gain), 0, 1)
    output = equalize_audio(audio, cut)
    output -= audio
    apply_gain_envelope(output, wet_fractions, block_size)
    output += audio
    return output
