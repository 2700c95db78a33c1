"""Render one track of a score to dry stereo audio.

An arrangement plays a few hundred distinct notes thousands of times, so each distinct note is
synthesized once and added to the track wherever it occurs.
"""

from collections import defaultdict
from collections.abc import Iterator

import numpy as np

from keepsong.engine.audio import Audio, convert_db_to_gain, count_frames, create_stereo_silence
from keepsong.engine.backing.drums import find_choke_delays, get_drum_level_db
from keepsong.engine.backing.synthesizer import MELODIC_BANK, PERCUSSION_BANK, open_synthesizer
from keepsong.engine.backing.waveforms import (
    Articulation,
    measure_calibration_gains,
    quantize_note,
    synthesize_note,
)
from keepsong.engine.composition.model import Note, Track, TrackRole

CHOKE_FADE = np.linspace(1, 0, count_frames(0.03), dtype=np.float32)


def check_soundfont() -> None:
    """Raise MissingDependencyError unless FluidSynth can load the SoundFont's drum kit."""
    with open_synthesizer(PERCUSSION_BANK, program=0):
        pass


def render_track(track: Track, frame_count: int) -> Audio:
    """Return frame_count frames of track, without its pan and gain."""
    audio = create_stereo_silence(frame_count)
    choke_delays = find_choke_delays(track)
    for note, waveform in _generate_waveforms(track):
        if note in choke_delays:
            waveform = _choke_waveform(waveform, choke_delays[note])
        destination = audio[:, max(0, count_frames(note.start_seconds)) :][:, : waveform.shape[1]]
        destination += waveform[:, : destination.shape[1]]
    return audio


def _generate_waveforms(track: Track) -> Iterator[tuple[Note, Audio]]:
    """Yield each note of track with a waveform that the caller may modify."""
    is_drums = track.role is TrackRole.DRUMS
    bank = PERCUSSION_BANK if is_drums else MELODIC_BANK
    with open_synthesizer(bank, track.program) as synthesizer:
        gains_by_pitch = {
            pitch: measure_calibration_gains(synthesizer, pitch)
            * convert_db_to_gain(get_drum_level_db(pitch) if is_drums else 0)
            for pitch in {note.pitch for note in track.notes}
        }
        for articulation, notes in _group_notes(track).items():
            waveform = synthesize_note(synthesizer, articulation)
            waveform *= gains_by_pitch[articulation.pitch]
            for note in notes:
                # In the SoundFont standard, amplitude follows the square of velocity.
                yield note, waveform * (note.velocity / articulation.velocity) ** 2


def _group_notes(track: Track) -> dict[Articulation, list[Note]]:
    notes_by_articulation = defaultdict(list)
    for note in track.notes:
        notes_by_articulation[quantize_note(note, track.role is TrackRole.DRUMS)].append(note)
    return notes_by_articulation


def _choke_waveform(waveform: Audio, delay_seconds: float) -> Audio:
    fade_start = count_frames(delay_seconds)
    choked = waveform[:, : fade_start + len(CHOKE_FADE)]
    tail = choked[:, fade_start:]
    tail *= CHOKE_FADE[: tail.shape[1]]
    return choked
