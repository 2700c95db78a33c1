"""Checks on one song, which the command line makes from examples/birthday.json."""

from pathlib import Path

import mido
import numpy as np
import pytest
import soundfile
from mutagen.mp4 import MP4

from benchmarks.meters import (
    compute_chorus_lift,
    decode_m4a,
    measure_file_loudness,
    measure_presence_margins,
)
from benchmarks.recognition import transcribe_audio
from keepsong.engine.audio import count_frames
from keepsong.engine.cli import run_command_line
from keepsong.engine.timings import Timings
from tests.support.audio import measure_level_db, slice_seconds
from tests.support.text_stages import parse_lines

REQUEST_PATH = Path(__file__).parents[3] / "examples" / "birthday.json"
STORY_WORDS = set("missed ferry watched sunrise pier talks tomato plants car opens bakery".split())


@pytest.fixture(scope="module")
def directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("song")
    assert run_command_line([str(REQUEST_PATH), f"--output-directory={directory}", "--stems"]) == 0
    return directory


@pytest.fixture(scope="module")
def timings(directory):
    return Timings.model_validate_json((directory / "timings.json").read_bytes(), by_name=False)


@pytest.fixture(scope="module")
def report(directory):
    return measure_file_loudness(directory / "song.m4a")


def test_the_command_writes_the_documented_files(directory):
    expected = {"lyrics.txt", "song.m4a", "timings.json", "vocals.wav", "backing.wav", "score.mid"}

    assert {path.name for path in directory.iterdir()} == expected


def test_the_song_is_three_minutes_of_stereo_aac(directory):
    info = MP4(directory / "song.m4a").info

    assert (info.codec, info.channels, info.sample_rate) == ("mp4a.40.2", 2, 44_100)
    assert 165 <= info.length <= 195


def test_the_song_has_title_and_lyrics_tags(directory):
    tags = MP4(directory / "song.m4a")

    assert tags["©nam"] == ["Niamh at Thirty"]
    assert tags["©lyr"][0].strip() == (directory / "lyrics.txt").read_text("utf-8").strip()


def test_the_timings_have_every_line_of_the_lyrics(directory, timings):
    expected = parse_lines((directory / "lyrics.txt").read_text("utf-8"))

    assert [line.text for line in timings.lines] == expected


def test_a_speech_recognizer_finds_story_words_in_the_vocal_stem(directory, timings):
    lead, _ = soundfile.read(directory / "vocals.wav", dtype="float32")
    story_lines = [line for line in timings.lines if STORY_WORDS & set(line.text.lower().split())]

    transcript = " ".join(
        transcribe_audio(slice_seconds(lead, line.words[0].start_sec, line.words[-1].end_sec))
        for line in story_lines[:4]
    )

    assert len(STORY_WORDS & set(transcript.split())) >= 2, transcript


def test_the_stems_are_on_the_timeline_of_the_song(directory):
    seconds = MP4(directory / "song.m4a").info.length

    assert soundfile.info(directory / "vocals.wav").duration == pytest.approx(seconds, abs=0.05)
    assert soundfile.info(directory / "backing.wav").duration == pytest.approx(seconds, abs=0.05)
    assert mido.MidiFile(directory / "score.mid").length == pytest.approx(seconds, abs=5)


def test_the_song_meets_the_loudness_and_peak_targets(report):
    assert report.integrated_lufs == pytest.approx(-14, abs=1)
    assert report.true_peak_db <= -1


def test_the_chorus_is_louder_than_verse_one(report, timings):
    assert compute_chorus_lift(report, timings) >= 2


def test_the_voice_is_above_the_backing_in_every_line(directory, timings):
    assert np.min(measure_presence_margins(directory, timings)) >= 4


def test_the_song_ends_in_silence(directory):
    ending = decode_m4a(directory / "song.m4a")[:, -count_frames(0.1) :]

    assert measure_level_db(ending) < -60
