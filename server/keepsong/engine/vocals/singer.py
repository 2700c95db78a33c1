"""Sing one part of one phrase."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from keepsong.engine.audio import Audio
from keepsong.engine.composition.model import VocalPart
from keepsong.engine.pronunciation.model import SpokenWord, Syllable
from keepsong.engine.vocals import diction, dynamics, excitation, vocal_tract
from keepsong.engine.vocals.alignment import AlignedPhone, align_phones, map_to_spoken_times
from keepsong.engine.vocals.frames import FRAME_SECONDS, Contour, interpolate_knots
from keepsong.engine.vocals.phonetics import Excitation, Segment
from keepsong.engine.vocals.pitch import build_pitch_contour, build_vibrato, convert_pitch_to_hz
from keepsong.engine.vocals.speech import Speech
from keepsong.engine.vocals.styles import DELIVERY_STYLES, VOICE_PROFILES
from keepsong.engine.vocals.vocoder import VocoderFrames, synthesize_voice

VOWEL_LEVEL_DB = -21  # RMS relative to full scale, at the reference velocity.
PRE_ROLL_SECONDS = 0.03
ATTACK_SECONDS = 0.035  # From the start of the first phone to its full level.
ATTACK_DB = -9
FADE_OUT_SECONDS = 0.08  # Retains the burst of a final plosive.
FADE_DB = -50
TREMOLO_DB_PER_SEMITONE = 2.0
BRIGHTNESS_PER_EFFORT = 0.6  # A louder voice gains more in its upper harmonics.
RELEASE_EFFORT_DB = -5
RELEASE_BREATHINESS_DB = 5
FOCUS_BREATHINESS_DB = -7  # A held note clears after its airy onset.
# Several voices never sound an "s" or "t" together, so the supporting ones soften theirs.
SUPPORTING_UNVOICED_DB = -8


@dataclass(frozen=True)
class Take:
    """Everything that determines the sound of one part of one phrase."""

    words: tuple[SpokenWord, ...]
    part: VocalPart
    max_onset_seconds: float  # The time available for consonants before the first note.
    layer_index: int  # 0 for the lead. Distinguishes the two takes of a doubled harmony.

    @property
    def syllables(self) -> tuple[Syllable, ...]:
        return tuple(syllable for word in self.words for syllable in word.syllables)


@dataclass(frozen=True)
class Recording:
    """Times count from the phrase's first note."""

    samples: Audio
    start_seconds: float
    segments: tuple[Segment, ...]


@dataclass(frozen=True)
class _Expression:
    f0_hz: Contour
    gain_db: Contour
    brightness_db: Contour
    breathiness_db: Contour


def sing_take(take: Take, speech: Speech, generator: np.random.Generator) -> Recording:
    """Resynthesize speech, which speaks take.words, on the notes of take.part."""
    phones = align_phones(speech.segments, take.part, take.max_onset_seconds)
    start_seconds = phones[0].sung.start_seconds - PRE_ROLL_SECONDS
    times = np.arange(start_seconds, phones[-1].sung.end_seconds + FADE_OUT_SECONDS, FRAME_SECONDS)
    expression = _build_expression(times, take, generator)
    frames = _build_frames(times, take, speech, phones, expression)
    samples = synthesize_voice(frames, generator)
    return Recording(samples, start_seconds, tuple(phone.sung for phone in phones))


def _build_expression(times: Contour, take: Take, generator: np.random.Generator) -> _Expression:
    style = DELIVERY_STYLES[take.part.delivery]
    vibrato = build_vibrato(times, take.part, generator)
    pitch = build_pitch_contour(times, take.part, take.syllables, generator) + vibrato
    release = dynamics.build_release(times, take.part.notes[-1])
    effort_db = dynamics.build_effort(times, take.part, take.syllables, generator)
    effort_db += RELEASE_EFFORT_DB * release
    focus = dynamics.build_focus(times, take.part)
    breathiness_db = FOCUS_BREATHINESS_DB * focus + RELEASE_BREATHINESS_DB * release
    return _Expression(
        f0_hz=convert_pitch_to_hz(pitch),
        gain_db=effort_db + TREMOLO_DB_PER_SEMITONE * vibrato + _build_fades(times),
        brightness_db=style.brightness_db + BRIGHTNESS_PER_EFFORT * effort_db,
        breathiness_db=style.breathiness_db + breathiness_db,
    )


def _build_fades(times: Contour) -> Contour:
    entry = times[0] + PRE_ROLL_SECONDS
    fade_in = [(times[0], FADE_DB), (entry, ATTACK_DB), (entry + ATTACK_SECONDS, 0.0)]
    fade_out = [(times[-1] - FADE_OUT_SECONDS, 0.0), (times[-1], FADE_DB)]
    return interpolate_knots(times, fade_in + fade_out)


def _build_frames(
    times: Contour,
    take: Take,
    speech: Speech,
    phones: Sequence[AlignedPhone],
    expression: _Expression,
) -> VocoderFrames:
    voice, profile = take.part.voice, VOICE_PROFILES[take.part.voice]
    spoken_cepstra = speech.sample_cepstra(map_to_spoken_times(times, phones))
    cepstra = diction.sharpen_cepstra(spoken_cepstra, voice)
    cepstra += diction.build_equalizer_cepstra(times, phones)
    envelope_db = vocal_tract.compute_envelope_db(cepstra, voice)
    weights = excitation.build_excitation_weights(times, phones, envelope_db)
    envelope_db += excitation.build_source_db(weights, profile, expression.brightness_db)
    spoken_level_db = vocal_tract.measure_spoken_level(spoken_cepstra, voice)
    level_db = dynamics.build_articulation_level(times, phones, spoken_level_db)
    level_db += dynamics.build_glottal_onsets(times, take.part, take.words)
    if take.layer_index > 0:
        level_db += SUPPORTING_UNVOICED_DB * weights[:, Excitation.UNVOICED]
    return VocoderFrames(
        f0_hz=expression.f0_hz,
        level_db=VOWEL_LEVEL_DB + level_db + expression.gain_db,
        envelope_db=envelope_db,
        phase=vocal_tract.compute_phase(cepstra, voice),
        noise_share=excitation.build_noise_share(weights, profile, expression.breathiness_db),
    )
