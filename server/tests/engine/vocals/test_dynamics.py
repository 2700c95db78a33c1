import numpy as np
import pytest

from keepsong.engine.composition.model import Delivery, Note, Voice
from keepsong.engine.pronunciation.model import VOWELS
from tests.engine.vocals.builders import build_line, build_word, render_lines, set_words
from tests.support.audio import measure_level_db, slice_seconds


def measure_span_db(samples, start_seconds, end_seconds):
    return measure_level_db(slice_seconds(samples, start_seconds, end_seconds))


@pytest.mark.parametrize(("voice", "pitch"), [(Voice.MALE, 45), (Voice.FEMALE, 72)])
def test_all_vowels_have_the_same_level_within_3_db(voice, pitch):
    words = [build_word("la", f"l {vowel}") for vowel in sorted(VOWELS)]
    starts = [1 + 0.4 * index for index in range(len(words))]
    line = set_words(words, [[Note(start, 0.4, pitch, 90)] for start in starts], voice)

    lead = render_lines(line).lead

    assert np.ptp([measure_span_db(lead, start + 0.08, start + 0.18) for start in starts]) < 3


def test_twelve_second_note_has_no_level_jump():
    lead = render_lines(build_line("home", note_seconds=12)).lead

    levels = [measure_span_db(lead, start, start + 0.05) for start in np.arange(1.1, 12.5, 0.05)]

    assert np.abs(np.diff(levels)).max() < 2.5


def test_level_follows_velocity():
    quiet, loud = (render_lines(build_line("all my love", velocity=v)).lead for v in (74, 106))

    assert measure_level_db(loud) - measure_level_db(quiet) == pytest.approx(4, abs=0.5)


def test_last_note_relaxes_before_it_ends():
    lead = render_lines(build_line("you", note_seconds=2)).lead

    assert measure_span_db(lead, 2.8, 2.95) < measure_span_db(lead, 1.5, 2.5) - 3


def test_quiet_breath_precedes_a_phrase():
    lead = render_lines(build_line("all my love")).lead

    relative_level_db = measure_span_db(lead, 0.75, 0.9) - measure_span_db(lead, 1.1, 2.0)

    assert -35 < relative_level_db < -20


def test_rest_inside_a_line_is_silent():
    words = [build_word("go", "g ow"), build_word("home", "hh ow m")]

    lead = render_lines(set_words(words, [[Note(1, 0.5, 52, 90)], [Note(3, 0.5, 52, 90)]])).lead

    assert not slice_seconds(lead, 1.65, 2.2).any()


def test_rapped_line_does_not_hold_its_last_note():
    lead = render_lines(build_line("go", note_seconds=2, delivery=Delivery.RAPPED)).lead

    assert not slice_seconds(lead, 1.6, 3).any()


def test_level_dips_between_the_vowels_of_two_words():
    lead = render_lines(build_line("we eat")).lead

    assert measure_span_db(lead, 1.39, 1.41) < measure_span_db(lead, 1.2, 1.3) - 12
