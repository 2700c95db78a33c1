"""Render one track of a score to dry audio.

An arrangement plays a few hundred distinct notes thousands of times, so each distinct note is
synthesized once and added to the track wherever it occurs.
"""

from collections.abc import Callable, Iterable, Mapping
from itertools import groupby
from operator import attrgetter

import numpy as np

from keepsong.engine.audio import Audio, convert_db_to_gain, count_frames, fold_to_mono
from keepsong.engine.backing.articulations import Articulation, group_articulations
from keepsong.engine.backing.drums import find_choke_delays, get_drum_level_db
from keepsong.engine.backing.synthesizer import MELODIC_BANK, PERCUSSION_BANK, open_synthesizer
from keepsong.engine.backing.waveforms import (
    compute_calibration_gains,
    is_mono_sample,
    synthesize_note,
    synthesize_reference,
)
from keepsong.engine.composition.model import Note, Track, TrackRole

# Maps a pitch and its stereo waveform to the stereo waveform to play.
NoteEffect = Callable[[int, Audio], Audio]

CHOKE_FADE = np.linspace(1, 0, count_frames(0.03), dtype=np.float32)


def check_soundfont() -> None:
    """Raise MissingDependencyError unless FluidSynth can load the SoundFont's drum kit."""
    with open_synthesizer(PERCUSSION_BANK, program=0):
        pass


def render_track(track: Track, frame_count: int, effect: NoteEffect | None = None) -> Audio:
    """Return track without its pan and gain.

    Without effect, the result is mono for a bass or an instrument that is sampled in mono.
    """
    bank = PERCUSSION_BANK if track.role is TrackRole.DRUMS else MELODIC_BANK
    with open_synthesizer(bank, track.program) as synthesizer:
        pitches = sorted({note.pitch for note in track.notes})
        references = {pitch: synthesize_reference(synthesizer, pitch) for pitch in pitches}
        gains = {pitch: _compute_gains(track, pitch, references[pitch]) for pitch in pitches}
        is_mono = effect is None and _is_mono_instrument(track, references.values())
        audio = np.zeros(frame_count if is_mono else (2, frame_count), np.float32)
        choke_delays = find_choke_delays(track)
        for articulation in group_articulations(track):
            waveform = synthesize_note(synthesizer, articulation)
            waveform *= gains[articulation.pitch]
            if effect:
                waveform = effect(articulation.pitch, waveform)
            if is_mono:
                waveform = fold_to_mono(waveform)
            _add_articulation(audio, articulation, waveform, choke_delays)
    return audio


def _is_mono_instrument(track: Track, references: Iterable[Audio]) -> bool:
    return track.role is TrackRole.BASS or all(map(is_mono_sample, references))


def _compute_gains(track: Track, pitch: int, reference: Audio) -> Audio:
    level_db = get_drum_level_db(pitch) if track.role is TrackRole.DRUMS else 0
    return compute_calibration_gains(reference) * convert_db_to_gain(level_db)


def _add_articulation(
    audio: Audio, articulation: Articulation, waveform: Audio, choke_delays: Mapping[Note, float]
) -> None:
    for velocity, notes in groupby(articulation.notes, attrgetter("velocity")):
        # In the SoundFont standard, amplitude follows the square of velocity.
        scaled_waveform = waveform * (velocity / articulation.velocity) ** 2
        for note in notes:
            _add_note(audio, note, scaled_waveform, choke_delays.get(note))


def _add_note(audio: Audio, note: Note, waveform: Audio, choke_delay: float | None) -> None:
    if choke_delay is not None:
        waveform = _choke_waveform(waveform, count_frames(choke_delay))
    destination = audio[..., max(0, count_frames(note.start_seconds)) :][..., : waveform.shape[-1]]
    destination += waveform[..., : destination.shape[-1]]


def _choke_waveform(waveform: Audio, choke_frame: int) -> Audio:
    tail = waveform[..., choke_frame : choke_frame + len(CHOKE_FADE)]
    return np.hstack((waveform[..., :choke_frame], tail * CHOKE_FADE[: tail.shape[-1]]))
