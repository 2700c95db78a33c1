"""Mix a score's tracks into the band."""

from collections.abc import Callable, Sequence
from dataclasses import replace

import numpy as np

from keepsong.engine.audio import Audio, convert_db_to_gain, count_frames, create_stereo_silence
from keepsong.engine.backing.renderer import render_track
from keepsong.engine.composition.model import Score, Track, TrackRole
from keepsong.engine.mixing.automation import LoudnessTarget, automate_loudness
from keepsong.engine.mixing.dynamics import compress_audio, saturate_audio
from keepsong.engine.mixing.filters import convolve_audio, equalize_audio
from keepsong.engine.mixing.impulse_responses import build_gated_response, build_reverb_response
from keepsong.engine.mixing.loudness import measure_loudness
from keepsong.engine.mixing.production import REFERENCE_LUFS, Production, load_production
from keepsong.engine.mixing.stereo import add_chorus, compute_pan_gains, fold_to_mono

# The band's loudness difference between section intensities 0 and 1.
INTENSITY_RANGE_DB = 7.0
SECTION_RAMP_SECONDS = 0.4
SNARE_AND_TOM_PITCHES = frozenset((38, 39, 40, 41, 43, 45, 47, 48, 50))


def mix_band(score: Score, report_track: Callable[[], None] = lambda: None) -> Audio:
    """Return the stereo band with its effects. Call report_track after rendering each track."""
    production = load_production(score.genre, score.era)
    band = _mix_roles(score, production, report_track)
    automate_loudness(band, _build_section_targets(score))
    saturate_audio(band, production.era.tape_ceiling_db)
    return band


def _mix_roles(score: Score, production: Production, report_track: Callable[[], None]) -> Audio:
    era, frame_count = production.era, count_frames(score.duration_seconds)
    band = create_stereo_silence(frame_count)
    reverb_send, chorus_send = np.zeros((2, frame_count), np.float32)
    for role in dict.fromkeys(track.role for track in score.tracks):
        strip = production.strips[role]
        tracks = [track for track in score.tracks if track.role is role]
        bus = _sum_tracks(tracks, frame_count, production, report_track)
        bus = apply_channel_strip(bus, role, production)
        band += bus
        if strip.reverb_db is not None:
            reverb_send += fold_to_mono(bus, convert_db_to_gain(strip.reverb_db))
        if strip.has_chorus and era.chorus_db is not None:
            chorus_send += fold_to_mono(bus, convert_db_to_gain(era.chorus_db))
    if era.chorus_db is not None:
        add_chorus(band, chorus_send)
    reverb_db = era.band_reverb_db + production.genre.reverb_db
    band += convolve_audio(reverb_send, build_reverb_response(production.reverb, reverb_db))
    return band


def _sum_tracks(
    tracks: Sequence[Track],
    frame_count: int,
    production: Production,
    report_track: Callable[[], None],
) -> Audio:
    bus = create_stereo_silence(frame_count)
    for track in tracks:
        bus += render_levelled_track(track, frame_count, production)
        report_track()
    return bus


def render_levelled_track(track: Track, frame_count: int, production: Production) -> Audio:
    """Return track panned, at the level that meets its role's target after equalization."""
    audio = render_track(track, frame_count)
    if track.role is TrackRole.DRUMS and production.era.gated_snare_db is not None:
        audio += _render_gated_reverb(track, frame_count, production.era.gated_snare_db)
    audio *= compute_pan_gains(track.pan * production.era.pan_ratio)
    measured_lufs = measure_loudness(audio, *production.get_tone_curves(track.role))
    audio *= convert_db_to_gain(
        production.get_target_lufs(track.role) + track.gain_db - measured_lufs
    )
    return audio


def _render_gated_reverb(drums: Track, frame_count: int, level_db: float) -> Audio:
    notes = tuple(note for note in drums.notes if note.pitch in SNARE_AND_TOM_PITCHES)
    send = fold_to_mono(render_track(replace(drums, notes=notes), frame_count))
    return convolve_audio(send, build_gated_response(level_db))


def apply_channel_strip(bus: Audio, role: TrackRole, production: Production) -> Audio:
    strip = production.strips[role]
    if strip.is_mono:
        bus = fold_to_mono(bus)
    bus = equalize_audio(bus, *production.get_tone_curves(role))
    if strip.compression:
        bus = compress_audio(bus, strip.compression)
    saturate_audio(bus, strip.saturation_ceiling_db)
    return bus * compute_pan_gains(0) if strip.is_mono else bus


def _build_section_targets(score: Score) -> list[LoudnessTarget]:
    return [
        LoudnessTarget(
            section.start_seconds,
            section.end_seconds - SECTION_RAMP_SECONDS,
            REFERENCE_LUFS - INTENSITY_RANGE_DB * (1 - section.intensity),
        )
        for section in score.sections
    ]
