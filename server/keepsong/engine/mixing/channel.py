"""The channel strip, which takes one track from the synthesizer to its place in the band."""

from keepsong.engine.audio import Audio, convert_db_to_gain, fold_to_mono, scale_audio
from keepsong.engine.backing.drums import select_pieces
from keepsong.engine.backing.renderer import render_track
from keepsong.engine.composition.model import Track, TrackRole
from keepsong.engine.mixing.dynamics import compress_audio, saturate_audio
from keepsong.engine.mixing.filters import convolve_audio, equalize_in_place
from keepsong.engine.mixing.impulse_responses import build_gated_response
from keepsong.engine.mixing.loudness import measure_loudness
from keepsong.engine.mixing.production import Production
from keepsong.engine.mixing.stereo import add_panned_audio
from keepsong.engine.mixing.tone import design_corrective_curve

GATED_PIECES = ("snare", "clap", "tom")


def render_channel(track: Track, frame_count: int, production: Production) -> Audio:
    """Return track unpanned, at its role's loudness plus gain_db over the time that it plays."""
    strip = production.strips[track.role]
    audio = render_track(track, frame_count)
    if track.role is TrackRole.DRUMS and production.era.gated_snare_db is not None:
        audio = _apply_gated_reverb(audio, track, production.era.gated_snare_db)
    correction = design_corrective_curve(audio, strip.octave_limits)
    equalize_in_place(audio, correction, *production.get_tone_curves(track.role))
    if strip.compression:
        compress_audio(audio, strip.compression)
    target_lufs = production.get_target_lufs(track.role) + track.gain_db
    scale_audio(audio, convert_db_to_gain(target_lufs - measure_loudness(audio)))
    saturate_audio(audio, strip.saturation_ceiling_db)
    return audio


def _apply_gated_reverb(dry: Audio, drums: Track, level_db: float) -> Audio:
    send = fold_to_mono(render_track(select_pieces(drums, *GATED_PIECES), dry.shape[-1]))
    audio = convolve_audio(send, build_gated_response(level_db))
    add_panned_audio(audio, dry, pan=0)
    return audio
