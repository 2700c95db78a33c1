"""Mix dry vocal stems into the vocal bus."""

from dataclasses import dataclass

import numpy as np
from scipy import ndimage

from keepsong.engine.audio import (
    Audio,
    convert_db_to_gain,
    count_frames,
    fold_to_mono,
    is_silent,
    scale_audio,
)
from keepsong.engine.composition.model import Score, ScoreSection
from keepsong.engine.lyrics.model import SectionKind
from keepsong.engine.mixing.automation import (
    Envelope,
    LoudnessTarget,
    automate_loudness,
    fade_edges,
    interpolate_envelope,
)
from keepsong.engine.mixing.dynamic_equalizer import reduce_sibilance
from keepsong.engine.mixing.dynamics import compress_audio
from keepsong.engine.mixing.filters import Curve, convolve_blocks, equalize_in_place
from keepsong.engine.mixing.impulse_responses import (
    build_echo_response,
    build_reverb_response,
    sum_responses,
)
from keepsong.engine.mixing.loudness import (
    BLOCK_SIZE,
    K_WEIGHTING,
    BlockPowers,
    Span,
    find_active_blocks,
    integrate_loudness,
    measure_block_powers,
)
from keepsong.engine.mixing.production import (
    REFERENCE_LUFS,
    Compression,
    OctaveLimit,
    Production,
    load_production,
)
from keepsong.engine.mixing.stereo import add_panned_audio, create_doubles, scale_stereo_width
from keepsong.engine.mixing.tone import design_corrective_curve
from keepsong.engine.timings import Timings
from keepsong.engine.vocals.renderer import VocalStems

LEAD_LUFS = REFERENCE_LUFS - 0.25
# The lead's loudness difference between section intensities 0 and 1.
INTENSITY_RANGE_DB = 5.5
VOICE_TONE: Curve = ((40, -24), (90, -3), (160, -1), (350, -1.5), (800, 0), (7000, 0), (12000, 1.5))
VOICE_OCTAVE_LIMITS = {
    125: OctaveLimit(max_db=-10),
    250: OctaveLimit(max_db=-5),
    1000: OctaveLimit(min_db=-10),
    2000: OctaveLimit(min_db=-9.5, max_db=-8),
    4000: OctaveLimit(min_db=-14.5, max_db=-12),
    8000: OctaveLimit(min_db=-25, max_db=-17),
}
LEAD_COMPRESSION = Compression(threshold_db=-4.5, ratio=3, attack_ms=8, release_ms=120)
# Supporting voices leave the consonants to the lead.
PARTNER_TONE: Curve = ((3500, 0), (6000, -5))
HARMONY_TONE: Curve = ((100, -8), (300, -1), (1200, 0), (3000, -2), (6500, -7), (12000, -3))
PARTNER_DB = -3.0
PARTNER_PAN = 0.25
HARMONY_DB = -8.0
DOUBLE_FADE_SECONDS = 0.15
# Reverb and echo are lower under the words, and rise to their full level in the rests.
AMBIENCE_DUCKING_DB = 3.0
# They stay low through shorter rests than this, so that they do not pump between words.
AMBIENCE_HOLD_BLOCK_COUNT = 7
AMBIENCE_RAMP_BLOCK_COUNT = 3


@dataclass(frozen=True)
class VocalMix:
    lead: Audio  # Mono, at its level in bus, without doubles, reverb or echo.
    bus: Audio  # Stereo: every voice.
    singing: Envelope  # 1 during the lead's phrases, with ramps to 0 in its rests.
    timings: Timings

    @property
    def line_spans(self) -> list[Span]:
        return [(line.words[0].start_sec, line.words[-1].end_sec) for line in self.timings.lines]


def mix_voices(stems: VocalStems, score: Score) -> VocalMix:
    """Return the voices without effects. This overwrites the arrays of stems, to limit memory."""
    production = load_production(score.genre, score.era)
    lead = _process_lead(stems.lead, score, production)
    lead_powers = measure_block_powers(lead, K_WEIGHTING)
    bus = _mix_supporting_voices(stems, lead_powers, production)
    add_panned_audio(bus, lead, pan=0)
    return VocalMix(lead, bus, _detect_singing(lead_powers), stems.timings)


def add_vocal_effects(voices: VocalMix, score: Score) -> VocalMix:
    """Add the doubles, reverb and echo to the bus of voices in place, and return voices."""
    production = load_production(score.genre, score.era)
    _add_chorus_doubles(voices.bus, voices.lead, score, production)
    _add_ambience(voices.bus, voices.singing, score, production)
    scale_stereo_width(voices.bus, production.era.stereo_width)
    return voices


def _process_lead(lead: Audio, score: Score, production: Production) -> Audio:
    _equalize_voice(lead, production.era.tone)
    compress_audio(lead, LEAD_COMPRESSION)
    sung_sections = (section for section in score.sections if section.lines)
    automate_loudness(lead, [_build_lead_target(section) for section in sung_sections])
    reduce_sibilance(lead)
    return lead


def _build_lead_target(section: ScoreSection) -> LoudnessTarget:
    lufs = LEAD_LUFS - INTENSITY_RANGE_DB * (1 - section.intensity)
    return LoudnessTarget(*_get_sung_span(section), lufs)


def _equalize_voice(stem: Audio, *curves: Curve) -> None:
    correction = design_corrective_curve(stem, VOICE_OCTAVE_LIMITS)
    equalize_in_place(stem, correction, VOICE_TONE, *curves)


def _mix_supporting_voices(
    stems: VocalStems, lead_powers: BlockPowers, production: Production
) -> Audio:
    bus = stems.harmonies.T
    _equalize_voice(bus, HARMONY_TONE, production.era.tone)
    _match_lead_level(bus, lead_powers, HARMONY_DB)
    if not is_silent(stems.partner):
        _equalize_voice(stems.partner, PARTNER_TONE, production.era.tone)
        _match_lead_level(stems.partner, lead_powers, PARTNER_DB)
        add_panned_audio(bus, stems.partner, PARTNER_PAN)
    return bus


def _match_lead_level(voice: Audio, lead_powers: BlockPowers, offset_db: float) -> None:
    """Scale voice in place to offset_db from the lead's loudness in the passages they share."""
    powers = measure_block_powers(voice, K_WEIGHTING)
    is_active = find_active_blocks(powers)
    target_lufs = integrate_loudness(lead_powers[is_active]) + offset_db
    scale_audio(voice, convert_db_to_gain(target_lufs - integrate_loudness(powers[is_active])))


def _add_chorus_doubles(bus: Audio, lead: Audio, score: Score, production: Production) -> None:
    for section in score.sections:
        if section.kind is SectionKind.CHORUS and section.lines:
            start_seconds, end_seconds = _get_sung_span(section)
            start = max(0, count_frames(start_seconds - DOUBLE_FADE_SECONDS))
            end = count_frames(end_seconds + DOUBLE_FADE_SECONDS)
            doubles = create_doubles(lead[start:end])
            fade_edges(doubles, DOUBLE_FADE_SECONDS, DOUBLE_FADE_SECONDS)
            bus[:, start:end] += doubles * convert_db_to_gain(production.era.double_db)


def _detect_singing(lead_powers: BlockPowers) -> Envelope:
    activity = find_active_blocks(lead_powers).astype(np.float32)
    held = ndimage.grey_closing(activity, AMBIENCE_HOLD_BLOCK_COUNT)
    return np.asarray(ndimage.uniform_filter1d(held, AMBIENCE_RAMP_BLOCK_COUNT))


def _add_ambience(bus: Audio, singing: Envelope, score: Score, production: Production) -> None:
    reverb_db = production.era.voice_reverb_db + production.genre.reverb_db
    response = sum_responses(
        build_reverb_response(production.reverb, reverb_db),
        build_echo_response(production.era.echo, score.beats_per_minute),
    )
    gains = convert_db_to_gain(-AMBIENCE_DUCKING_DB) ** singing
    for frames, ambience in convolve_blocks(fold_to_mono(bus), response):
        ambience *= interpolate_envelope(gains, BLOCK_SIZE, frames)
        bus[:, frames] += ambience


def _get_sung_span(section: ScoreSection) -> Span:
    """Return the times of the first and last note, which pickups can place outside section."""
    first_note = section.lines[0].lead.notes[0]
    last_note = section.lines[-1].lead.notes[-1]
    return first_note.start_seconds, last_note.end_seconds
