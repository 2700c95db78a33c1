"""Checks on one song: a slow duet with tagged parts, from 40 distinct lines of own lyrics."""

import threading
from itertools import product
from types import SimpleNamespace

import pytest
import soundfile
from mutagen.mp4 import MP4

from benchmarks.meters import measure_file_loudness
from keepsong.engine.mixing.master import FADE_OUT_SECONDS
from keepsong.engine.pipeline import SongEngine
from keepsong.engine.rendering import ExtraOutput
from tests.support.audio import measure_level_db, slice_seconds
from tests.support.text_stages import build_request

OPENINGS = (
    "We wandered through the morning",
    "You carried all our blankets out",
    "I whistled while the thunder rolled",
    "We counted every shooting star",
    "You promised we would dance again",
)
PLACES = "harbour orchard station chapel meadow market lighthouse river".split()
LINES = [f"{opening} beside the {place}" for place, opening in product(PLACES, OPENINGS)]
LYRICS = "\n".join(("[Male]", *LINES[:20], "", "[Female]", *LINES[20:]))


@pytest.fixture(scope="module")
def song(tmp_path_factory):
    directory, engine, reports = tmp_path_factory.mktemp("song"), SongEngine(), []
    request = build_request(
        own_lyrics=LYRICS, vocal="duet", tempo="slow", genre="folk", era="1970s"
    )
    rendered = engine.render_song(
        request,
        engine.write_lyrics(request, seed=1),
        seed=1,
        output_directory=directory,
        report_progress=lambda fraction: reports.append((fraction, threading.current_thread())),
        extra_outputs=ExtraOutput.INSTRUMENTAL | ExtraOutput.STEMS,
    )
    return SimpleNamespace(
        directory=directory,
        duration_seconds=rendered.duration_seconds,
        lines=rendered.timings.lines,
        words=[word for line in rendered.timings.lines for word in line.words],
        progress_reports=reports,
    )


def test_the_file_has_the_reported_duration_within_the_limit(song):
    seconds = MP4(song.directory / "song.m4a").info.length

    assert seconds == pytest.approx(song.duration_seconds, abs=0.05)
    assert 120 <= song.duration_seconds <= 240


def test_the_instrumental_meets_the_loudness_and_peak_targets(song):
    report = measure_file_loudness(song.directory / "instrumental.m4a")

    assert report.integrated_lufs == pytest.approx(-14, abs=1)
    assert report.true_peak_db <= -1


def test_every_word_is_sung_in_order(song):
    expected = " ".join(LINES).split()

    assert [word.text for word in song.words] == expected


def test_every_word_is_audible_at_its_timing(song):
    lead, _ = soundfile.read(song.directory / "vocals.wav")

    levels_db = [
        measure_level_db(slice_seconds(lead, word.start_sec, word.end_sec)) for word in song.words
    ]

    assert min(levels_db) > max(levels_db) - 15


def test_the_last_word_ends_before_the_fade(song):
    assert song.words[-1].end_sec < song.duration_seconds - FADE_OUT_SECONDS


def test_the_parts_follow_the_tags(song):
    male_text = " ".join(line.text for line in song.lines if line.voice == "male")

    assert male_text == " ".join(LINES[:20])


def test_progress_rises_in_several_steps_to_one(song):
    fractions = [fraction for fraction, _ in song.progress_reports]

    assert fractions == sorted(set(fractions))
    assert len(fractions) >= 6
    assert fractions[-1] == 1


def test_progress_is_reported_on_the_calling_thread(song):
    assert {thread for _, thread in song.progress_reports} == {threading.current_thread()}
