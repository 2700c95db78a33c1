"""Properties of the score for any lyrics within the limits."""

from itertools import accumulate, pairwise

import pytest
from hypothesis import example, given, settings
from hypothesis import strategies as st

from keepsong.engine.composition.composer import compose_score
from keepsong.engine.composition.limits import MAX_LINE_COUNT, MAX_SYLLABLE_COUNT, VOICE_RANGES
from keepsong.engine.lyrics.model import SectionKind, Singer
from keepsong.engine.options import Era, Genre, Mood, Tempo, Vocal
from keepsong.engine.pronunciation.model import (
    PronouncedLine,
    PronouncedSection,
    SpokenWord,
    Syllable,
    Word,
)
from tests.engine.composition.builders import LYRICS, build_request, list_lines

TOLERANCE_SECONDS = 1e-6


def build_word(stresses, text="la", is_name=False):
    syllables = tuple(Syllable(("l", "aa"), is_stressed) for is_stressed in stresses)
    return Word(text, (SpokenWord("la", syllables),), is_name)


def build_verse(syllable_count):
    return PronouncedSection(
        SectionKind.VERSE, (PronouncedLine((build_word([True] * syllable_count),)),)
    )


def is_within_limits(sections):
    return (
        0
        < sum(len(line.syllables) for section in sections for line in section.lines)
        <= MAX_SYLLABLE_COUNT
    )


WORDS = st.builds(
    build_word,
    st.lists(st.booleans(), min_size=1, max_size=3),
    st.sampled_from(["la", "la,"]),
    st.booleans(),
)
LINES = st.builds(
    PronouncedLine,
    st.lists(WORDS, min_size=1, max_size=8).map(tuple),
    st.sampled_from([None, *Singer]),
)
SECTIONS = st.builds(
    PronouncedSection, st.sampled_from(SectionKind), st.lists(LINES, max_size=14).map(tuple)
)
SOUNDS = st.fixed_dictionaries(
    {
        option.__name__.lower(): st.sampled_from(option)
        for option in (Genre, Mood, Tempo, Vocal, Era)
    }
)
# Reaches both limits, with every line in its own section.
FRAGMENTED_LYRICS = [build_verse(4), build_verse(5)] * (MAX_LINE_COUNT // 2)


def assert_lines_are_sung_in_order(score, sections):
    expected_words = [line.words for section in sections for line in section.lines]
    assert [line.words for line in list_lines(score)][: len(expected_words)] == expected_words


def assert_lead_is_monophonic(score):
    notes = [note for line in list_lines(score) for note in line.lead.notes]
    assert min(note.duration_seconds for note in notes) > 0
    for note, next_note in pairwise(notes):
        assert note.end_seconds <= next_note.start_seconds + TOLERANCE_SECONDS


def assert_line_is_singable(line):
    word_ends = set(accumulate(len(word.syllables) for word in line.words))
    assert {len(part.syllable_notes) for part in (line.lead, *line.harmonies)} == {max(word_ends)}
    assert all(note.pitch in VOICE_RANGES[line.lead.voice] for note in line.lead.notes)
    for index, (notes, next_notes) in enumerate(pairwise(line.lead.syllable_notes), start=1):
        assert index in word_ends or notes[-1].end_seconds == pytest.approx(
            next_notes[0].start_seconds
        )


def assert_backing_is_playable(score):
    for note in (note for track in score.tracks for note in track.notes):
        assert 0 <= note.start_seconds < note.end_seconds < score.duration_seconds
        assert 28 <= note.pitch <= 100
        assert 1 <= note.velocity <= 127


@settings(derandomize=True, database=None, deadline=None, max_examples=20)
@given(sections=st.lists(SECTIONS, min_size=1, max_size=14).filter(is_within_limits), sound=SOUNDS)
@example(sections=[build_verse(1)], sound={"tempo": "fast"})
@example(sections=[build_verse(MAX_SYLLABLE_COUNT)], sound={"tempo": "slow"})
@example(sections=FRAGMENTED_LYRICS, sound={"tempo": "slow", "genre": "blues"})
def test_any_lyrics_give_a_valid_score(sections, sound):
    score = compose_score(sections, build_request(own_lyrics=LYRICS, **sound), seed=0)

    assert 120 <= score.duration_seconds <= 240
    assert 0 < list_lines(score)[0].lead.notes[0].start_seconds <= 15
    assert_lines_are_sung_in_order(score, sections)
    assert_lead_is_monophonic(score)
    assert_backing_is_playable(score)
    for line in list_lines(score):
        assert_line_is_singable(line)
