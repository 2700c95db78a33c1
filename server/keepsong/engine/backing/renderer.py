"""Render one track of a score to dry stereo audio.

An arrangement repeats a few hundred distinct notes thousands of times, so each distinct note is
synthesized once and added to the track wherever it occurs.
"""

import math
from collections import defaultdict
from collections.abc import Sequence
from itertools import pairwise
from typing import NamedTuple

import numpy as np

from keepsong.engine.audio import Audio, convert_db_to_gain, count_frames, create_stereo_silence
from keepsong.engine.backing.synthesizer import (
    MELODIC_BANK,
    PERCUSSION_BANK,
    Synthesizer,
    open_synthesizer,
)
from keepsong.engine.composition.model import Note, Track, TrackRole

VELOCITY_STEP = 16
DURATION_STEPS_PER_OCTAVE = 8
# A drum rings for its natural length, whatever the duration of its note.
DRUM_HOLD_SECONDS = 4.0
MAX_RELEASE_SECONDS = 3.0
CHUNK_FRAME_COUNT = 4096
DECAY_FLOOR_GAIN = convert_db_to_gain(-54)
HI_HAT_PITCHES = (42, 44, 46)
CHOKE_FADE = np.linspace(1, 0, count_frames(0.03), dtype=np.float32)


class Articulation(NamedTuple):
    """What determines a note's waveform, apart from its exact level."""

    pitch: int
    velocity: int
    hold_frame_count: int


def check_soundfont() -> None:
    """Raise MissingDependencyError unless FluidSynth can load the SoundFont's drum kit."""
    with open_synthesizer(PERCUSSION_BANK, program=0):
        pass


def render_track(track: Track, frame_count: int) -> Audio:
    """Return frame_count frames of track, without its pan and gain."""
    is_drums = track.role is TrackRole.DRUMS
    notes_by_articulation = defaultdict(list)
    for note in track.notes:
        notes_by_articulation[_quantize_note(note, is_drums)].append(note)
    choke_times = _find_hi_hat_choke_times(track.notes) if is_drums else {}
    audio = create_stereo_silence(frame_count)
    with open_synthesizer(PERCUSSION_BANK if is_drums else MELODIC_BANK, track.program) as synth:
        for articulation, notes in notes_by_articulation.items():
            waveform = _synthesize_note(synth, articulation)
            for note in notes:
                # In the SoundFont standard, amplitude follows the square of velocity.
                scaled = waveform * (note.velocity / articulation.velocity) ** 2
                if note in choke_times:
                    scaled = _choke_waveform(scaled, choke_times[note] - note.start_seconds)
                _add_waveform(audio, scaled, note.start_seconds)
    return audio


def _quantize_note(note: Note, is_drums: bool) -> Articulation:
    velocity = note.velocity // VELOCITY_STEP * VELOCITY_STEP + VELOCITY_STEP // 2
    hold_frame_count = count_frames(DRUM_HOLD_SECONDS if is_drums else note.duration_seconds)
    step = round(math.log2(max(1, hold_frame_count)) * DURATION_STEPS_PER_OCTAVE)
    return Articulation(note.pitch, velocity, round(2 ** (step / DURATION_STEPS_PER_OCTAVE)))


def _synthesize_note(synthesizer: Synthesizer, articulation: Articulation) -> Audio:
    synthesizer.start_note(articulation.pitch, articulation.velocity)
    chunks = [synthesizer.render_frames(articulation.hold_frame_count // 64 * 64 + 64)]
    synthesizer.release_note(articulation.pitch)
    floor = chunks[0].max() * DECAY_FLOOR_GAIN
    for _ in range(count_frames(MAX_RELEASE_SECONDS) // CHUNK_FRAME_COUNT):
        chunks.append(synthesizer.render_frames(CHUNK_FRAME_COUNT))
        if chunks[-1].max() <= floor:
            break
    synthesizer.stop_all_sound()
    waveform = np.concatenate(chunks, axis=1)
    return waveform[:, : np.flatnonzero((waveform > floor).any(axis=0)).max(initial=0)]


def _find_hi_hat_choke_times(notes: Sequence[Note]) -> dict[Note, float]:
    """Map each hi-hat note to the start of the next one, which silences it."""
    hi_hats = sorted(
        (note for note in notes if note.pitch in HI_HAT_PITCHES),
        key=lambda note: note.start_seconds,
    )
    return {note: following.start_seconds for note, following in pairwise(hi_hats)}


def _choke_waveform(waveform: Audio, choke_seconds: float) -> Audio:
    choke_frame = count_frames(choke_seconds)
    choked = waveform[:, : choke_frame + len(CHOKE_FADE)]
    tail = choked[:, choke_frame:]
    tail *= CHOKE_FADE[: tail.shape[1]]
    return choked


def _add_waveform(audio: Audio, waveform: Audio, start_seconds: float) -> None:
    destination = audio[:, max(0, count_frames(start_seconds)) :][:, : waveform.shape[1]]
    destination += waveform[:, : destination.shape[1]]
