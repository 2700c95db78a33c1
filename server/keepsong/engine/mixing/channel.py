"""The channel strip, which takes one track from the synthesizer to its place in the band."""

from functools import partial

import numpy as np

from keepsong.engine.audio import Audio, convert_db_to_gain, fold_to_mono, scale_audio
from keepsong.engine.backing.drums import get_piece_pitches
from keepsong.engine.backing.renderer import NoteEffect, render_track
from keepsong.engine.composition.model import Track, TrackRole
from keepsong.engine.mixing.dynamics import compress_audio, remove_dc_offset, saturate_audio
from keepsong.engine.mixing.filters import convolve_audio, equalize_in_place
from keepsong.engine.mixing.impulse_responses import build_gated_response
from keepsong.engine.mixing.loudness import measure_loudness
from keepsong.engine.mixing.production import Production
from keepsong.engine.mixing.tone import design_corrective_curve

GATED_PITCHES = get_piece_pitches("snare", "clap", "tom")


def render_channel(track: Track, frame_count: int, production: Production) -> Audio:
    """Return track unpanned, at its role's loudness plus gain_db over the time that it plays."""
    strip = production.strips[track.role]
    audio = render_track(track, frame_count, _select_note_effect(track, production))
    correction = design_corrective_curve(audio, strip.octave_limits)
    equalize_in_place(audio, correction, *production.get_tone_curves(track.role))
    if strip.compression:
        compress_audio(audio, strip.compression)
    target_lufs = production.get_target_lufs(track.role) + track.gain_db
    scale_audio(audio, convert_db_to_gain(target_lufs - measure_loudness(audio)))
    saturate_audio(audio, strip.saturation_ceiling_db)
    if track.role is TrackRole.BASS:
        # Saturation turns the asymmetry of a bass waveform into an offset.
        remove_dc_offset(audio)
    return audio


def _select_note_effect(track: Track, production: Production) -> NoteEffect | None:
    if track.role is TrackRole.DRUMS and production.era.gated_snare_db is not None:
        return partial(_apply_gated_reverb, build_gated_response(production.era.gated_snare_db))
    return None


def _apply_gated_reverb(response: Audio, pitch: int, waveform: Audio) -> Audio:
    if pitch not in GATED_PITCHES:
        return waveform
    dry = np.pad(waveform, ((0, 0), (0, response.shape[1])))
    return dry + convolve_audio(fold_to_mono(dry), response)
