import io
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import numpy as np
import pytest
from mutagen.mp4 import MP4

from benchmarks.meters import decode_m4a
from keepsong.engine.audio import count_frames
from keepsong.engine.backing.renderer import render_track
from keepsong.engine.composition.model import Note, TrackRole
from keepsong.engine.mixing import encoding
from keepsong.engine.mixing.encoding import (
    MIN_SEGMENT_PACKET_COUNT,
    OVERLAP_FRAME_COUNT,
    PACKET_FRAME_COUNT,
    start_encoding,
    write_m4a,
)
from keepsong.engine.mixing.filters import equalize_audio
from keepsong.engine.mixing.tags import write_tags
from tests.support.audio import build_track, generate_sine, measure_level_db

CHORD = np.stack([generate_sine(220, 6), generate_sine(331, 6)])
DRUM_PITCHES = (36, 37, 38, 42, 46, 51)


def encode_m4a(audio, path):
    with ThreadPoolExecutor(2) as executor:
        write_m4a(start_encoding(audio, executor), path)


def measure_coding_error(audio, directory):
    encode_m4a(audio, directory / "audio.m4a")
    return decode_m4a(directory / "audio.m4a")[:, : audio.shape[1]] - audio


def build_irregular_drums(seconds):
    """Return transients of every strength, without the treble that the encoder removes."""
    generator = np.random.default_rng(0)
    notes = [
        Note(start, 0.1, int(generator.choice(DRUM_PITCHES)), int(generator.integers(40, 127)))
        for start in generator.uniform(0, seconds, 10 * seconds)
    ]
    drums = render_track(build_track(notes, TrackRole.DRUMS), count_frames(seconds))
    return equalize_audio(drums, ((10_000, 0), (15_000, -60)))


@pytest.fixture
def m4a_path(tmp_path):
    encode_m4a(CHORD, tmp_path / "chord.m4a")
    return tmp_path / "chord.m4a"


@pytest.mark.parametrize("extra_frame_count", [-1, 0, 1, 1500])
def test_encoding_keeps_channels_and_timing_at_any_length(extra_frame_count, tmp_path):
    segment_frame_count = MIN_SEGMENT_PACKET_COUNT * PACKET_FRAME_COUNT + OVERLAP_FRAME_COUNT
    audio = CHORD[:, : segment_frame_count + extra_frame_count]

    assert measure_level_db(measure_coding_error(audio, tmp_path)) < measure_level_db(audio) - 30


def test_joining_segments_adds_no_coding_error(tmp_path, monkeypatch):
    drums = build_irregular_drums(seconds=20)
    monkeypatch.setattr(encoding, "SEGMENT_COUNT", 1)
    expected = measure_coding_error(drums, tmp_path)

    # In a short overlap, the two encoders often choose different windows.
    monkeypatch.setattr(encoding, "SEGMENT_COUNT", 100)
    monkeypatch.setattr(encoding, "MIN_SEGMENT_PACKET_COUNT", 10)
    monkeypatch.setattr(encoding, "OVERLAP_FRAME_COUNT", 10 * PACKET_FRAME_COUNT)
    error = measure_coding_error(drums, tmp_path)

    assert measure_level_db(error) < measure_level_db(expected) + 0.5
    assert np.abs(error).max() < 1.5 * np.abs(expected).max()


def test_an_output_path_is_not_read_as_an_option_or_protocol(tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)

    encode_m4a(CHORD, Path("-take:1.m4a"))

    assert MP4(tmp_path / "-take:1.m4a").info.length == pytest.approx(6, abs=0.05)


def test_tags_keep_text_as_typed(m4a_path):
    title, lyrics = '-y "Zoë’s" $HOME; 美玲 🎂', "[Verse 1]\nA = B \\ C"

    write_tags(m4a_path, title, lyrics)

    tags = MP4(m4a_path)
    assert (tags["©nam"], tags["©lyr"]) == ([title], [lyrics])


def test_retagging_in_memory_replaces_the_tags(m4a_path):
    write_tags(m4a_path, "Old title", "Old lyrics")
    m4a_file = io.BytesIO(m4a_path.read_bytes())

    write_tags(m4a_file, "New title", lyrics=None, cover_jpeg=b"cover")

    tags = dict(MP4(io.BytesIO(m4a_file.getvalue())))
    assert tags == {"©nam": ["New title"], "©ART": ["Keepsong"], "covr": [b"cover"]}


def test_a_large_cover_keeps_the_audio_and_the_faststart_layout(m4a_path):
    expected = decode_m4a(m4a_path)

    write_tags(m4a_path, "Title", "Lyrics", cover_jpeg=bytes(300_000))

    content = m4a_path.read_bytes()
    assert content.index(b"moov") < content.index(b"mdat")
    assert np.array_equal(decode_m4a(m4a_path), expected)
