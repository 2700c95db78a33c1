import numpy as np
import pytest

from benchmarks.vocal_scores import build_test_melody, build_vocal_score
from benchmarks.word_boundaries import measure_timing_errors_seconds
from keepsong.engine.composition.model import Voice
from keepsong.engine.vocals.renderer import render_vocals
from tests.engine.vocals.builders import build_line, render_lines
from tests.support.audio import measure_level_db, slice_seconds


def get_word_timings(*lines):
    return [word for line in render_lines(*lines).timings.lines for word in line.words]


@pytest.mark.parametrize(("voice", "root_pitch"), [(Voice.MALE, 46), (Voice.FEMALE, 58)])
def test_median_distance_from_a_forced_alignment_is_under_20_ms(voice, root_pitch):
    text = "We met beside the station in the pouring rain and you gave me your favorite jacket"
    score = build_vocal_score([build_test_melody(text, voice, root_pitch, seed=0)])

    errors = measure_timing_errors_seconds(score, render_vocals(score, seed=0))

    assert np.median(errors) < 0.02


def test_token_of_several_spoken_words_has_one_timing():
    timings = get_word_timings(build_line("Born 1987, Sam"))

    assert [word.text for word in timings] == ["Born", "1987,", "Sam"]


def test_word_that_starts_with_a_vowel_starts_on_its_note():
    assert get_word_timings(build_line("my own"))[1].start_sec == 1.4


def test_initial_consonants_precede_the_note():
    assert 0.75 < get_word_timings(build_line("stay"))[0].start_sec < 0.92


def test_line_ends_early_for_the_consonants_of_an_adjacent_line():
    first, second = get_word_timings(
        build_line("go", note_seconds=1), build_line("straight", start_seconds=2)
    )

    assert first.end_sec < second.start_sec < 1.85


def test_first_word_never_starts_before_the_song():
    assert get_word_timings(build_line("stay", start_seconds=0))[0].start_sec == 0


def test_last_word_ends_when_its_sound_has_faded():
    stems = render_lines(build_line("me", note_seconds=1))
    end_seconds = stems.timings.lines[0].words[0].end_sec

    held_db = measure_level_db(slice_seconds(stems.lead, 1.4, 1.6))
    before_db = measure_level_db(slice_seconds(stems.lead, end_seconds - 0.05, end_seconds))
    after_db = measure_level_db(slice_seconds(stems.lead, end_seconds, end_seconds + 0.05))

    assert before_db > held_db - 20 > after_db
