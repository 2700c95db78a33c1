"""Arbitrary phone sequences on arbitrary rhythms, as hints and the composer may produce them."""

import numpy as np
from hypothesis import Phase, given, settings
from hypothesis import strategies as st

from keepsong.engine.composition.model import Delivery, Note, Voice
from keepsong.engine.pronunciation.model import CONSONANTS, VOWELS
from tests.engine.vocals.builders import build_word, render_lines, set_words
from tests.support.audio import measure_level_db, slice_seconds

# Shrinking a failure would take minutes of synthesis.
PROPERTY_SETTINGS = settings(
    phases=[Phase.generate], max_examples=30, derandomize=True, deadline=None, database=None
)
# 19 dB below a sustained vowel: the first half of a 60 ms note can lie wholly in its attack.
MIN_NOTE_LEVEL_DB = -40

clusters = st.lists(st.sampled_from(sorted(CONSONANTS)), max_size=4).map(" ".join)
transcriptions = st.tuples(clusters, st.sampled_from(sorted(VOWELS)), clusters).map(" ".join)
rest_durations = st.sampled_from([0, 0.02, 0.13, 0.6])
melisma_durations = st.lists(st.sampled_from([0.06, 0.1, 0.3, 0.9]), min_size=1, max_size=2)


@st.composite
def draw_line(draw, start_seconds):
    words, syllable_notes = [], []
    for _ in range(draw(st.integers(1, 3))):
        words.append(build_word("a", *draw(st.lists(transcriptions, min_size=1, max_size=2))))
        start_seconds += draw(rest_durations)
        for _ in words[-1].syllables:
            notes = []
            for duration in draw(melisma_durations):
                notes.append(Note(start_seconds, duration, draw(st.integers(40, 79)), 90))
                start_seconds += duration
            syllable_notes.append(notes)
    voice, delivery = draw(st.sampled_from(Voice)), draw(st.sampled_from(Delivery))
    return set_words(words, syllable_notes, voice, delivery)


@st.composite
def draw_two_lines(draw):
    first_line = draw(draw_line(0))
    return first_line, draw(draw_line(first_line.lead.notes[-1].end_seconds))


@PROPERTY_SETTINGS
@given(draw_two_lines())
def test_samples_are_finite_and_below_full_scale(lines):
    assert np.abs(render_lines(*lines).lead).max() < 1


@PROPERTY_SETTINGS
@given(draw_two_lines())
def test_every_note_is_audible(lines):
    lead = render_lines(*lines).lead

    for note in (note for line in lines for note in line.lead.notes):
        middle_seconds = note.start_seconds + note.duration_seconds / 2
        assert (
            measure_level_db(slice_seconds(lead, note.start_seconds, middle_seconds))
            > MIN_NOTE_LEVEL_DB
        )


@PROPERTY_SETTINGS
@given(draw_two_lines())
def test_every_word_is_timed_in_order(lines):
    timings = [word for line in render_lines(*lines).timings.lines for word in line.words]

    times = [time for word in timings for time in (word.start_sec, word.end_sec)]
    assert len(timings) == sum(len(line.words) for line in lines)
    assert times == sorted(times)
    assert all(word.start_sec < word.end_sec for word in timings)
