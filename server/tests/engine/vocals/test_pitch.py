import numpy as np
import pytest
from scipy import signal

from benchmarks.vocal_measures import PITCH_STEP_SECONDS, measure_frame_errors_cents, track_pitch
from keepsong.engine.composition.model import Delivery, Note, Voice
from tests.engine.vocals.builders import build_line, build_word, render_lines, set_words


def track_line(line, seed=0):
    return track_pitch(render_lines(line, seed=seed).lead)


@pytest.fixture(scope="module")
def held_note_track():
    return track_line(build_line("ah", note_seconds=3))


@pytest.mark.parametrize(
    ("voice", "pitches"), [(Voice.MALE, (45, 50, 57, 62)), (Voice.FEMALE, (55, 60, 67, 72))]
)
def test_median_pitch_error_is_under_10_cents_across_the_range(voice, pitches):
    line = build_line("We are sailing on the morning tide", pitches, voice=voice)

    errors = measure_frame_errors_cents(track_line(line), line.lead.notes)

    assert np.median(errors) < 10


def test_melisma_sings_each_note_on_one_syllable():
    notes = [Note(1.0, 0.3, 55, 90), Note(1.3, 0.3, 53, 90), Note(1.6, 0.6, 50, 90)]

    track = track_line(set_words([build_word("night", "n ay t")], [notes]))

    pitches = [np.median(track.select_note(note)) for note in notes]
    assert pitches == pytest.approx([55, 53, 50], abs=0.15)


def test_vibrato_rate_is_between_5_and_6_hz(held_note_track):
    pitches = held_note_track.select_span(1.8, 3.8)

    frequencies, power = signal.periodogram(pitches, 1 / PITCH_STEP_SECONDS, nfft=1024)

    assert 5 <= frequencies[power.argmax()] <= 6


def test_held_note_starts_straight_and_gains_vibrato(held_note_track):
    assert np.ptp(held_note_track.select_span(1.18, 1.38)) < 0.25
    assert 0.6 < np.ptp(held_note_track.select_span(2.0, 3.5)) < 1.4


def test_some_takes_scoop_up_to_the_first_note():
    line = build_line("my home")

    entry_pitches = [track_line(line, seed).select_span(1.0, 1.03).mean() for seed in range(10)]

    assert min(entry_pitches) < 51.5
    assert max(entry_pitches) == pytest.approx(52, abs=0.25)


def test_leap_overshoots_its_target_slightly():
    track = track_line(build_line("my my", pitches=(50, 57)))

    assert 57.15 < track.select_span(1.38, 1.5).max() < 58


def test_rap_raises_the_stressed_syllable():
    line = build_line("banana", note_seconds=0.25, delivery=Delivery.RAPPED)

    track = track_line(line)

    first, stressed, last = (np.median(track.select_note(note)) for note in line.lead.notes)
    assert stressed > max(first, last) + 0.5
