import io
from itertools import accumulate

import mido
import pytest

from keepsong.engine.composition.midi import build_midi_file
from tests.engine.composition.builders import create_score, list_lines


@pytest.fixture(scope="module")
def midi_file():
    buffer = io.BytesIO()
    build_midi_file(create_score()).save(file=buffer)
    return mido.MidiFile(file=io.BytesIO(buffer.getvalue()))


def get_program_change(track):
    return next(message for message in track if message.type == "program_change")


def test_file_has_the_vocal_and_every_backing_track(midi_file):
    expected_names = ["lead vocal", *(track.name for track in create_score().tracks)]

    assert [track.name for track in midi_file.tracks[1:]] == expected_names


def test_backing_tracks_keep_their_programs(midi_file):
    programs = [get_program_change(track).program for track in midi_file.tracks[2:]]

    assert programs == [track.program for track in create_score().tracks]


def test_only_the_drums_use_the_percussion_channel(midi_file):
    names = [track.name for track in midi_file.tracks[1:] if get_program_change(track).channel == 9]

    assert names == ["drums"]


def test_vocal_notes_keep_their_times(midi_file):
    messages = list(midi_file)
    start_seconds = [
        seconds
        for message, seconds in zip(
            messages, accumulate(message.time for message in messages), strict=True
        )
        if message.type == "note_on" and message.channel == 0 and message.velocity
    ]

    expected_seconds = [
        note.start_seconds for line in list_lines(create_score()) for note in line.lead.notes
    ]
    assert start_seconds == pytest.approx(expected_seconds, abs=0.002)
