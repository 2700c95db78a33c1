"""The lengths of syllables, which decide whether the words are understood."""

from itertools import pairwise

import pytest

from benchmarks import composition_metrics as metrics
from keepsong.engine.options import Tempo
from tests.engine.composition.builders import (
    QUATRAIN_LYRICS,
    create_score,
    create_song,
    list_lines,
    list_sections,
)


def list_second_line_seconds(text, **fields):
    """Return the length of each syllable of text, sung as the second line of a verse."""
    lyrics = QUATRAIN_LYRICS.replace("And I remember every mistake", text)
    line = list_lines(create_score(approved_lyrics=lyrics, **fields))[1]
    return [notes[-1].end_seconds - notes[0].start_seconds for notes in line.lead.syllable_notes]


@pytest.mark.parametrize("tempo", Tempo)
def test_weak_ending_holds_its_stress_and_not_its_last_syllable(tempo):
    *_, stress_seconds, last_seconds = list_second_line_seconds(
        "We swam in the morning", tempo=tempo
    )

    assert last_seconds < 0.55 < stress_seconds


@pytest.mark.parametrize("tempo", Tempo)
def test_function_words_are_short_in_a_line_with_spare_time(tempo):
    _, *function_word_seconds, _ = list_second_line_seconds("Top of the world", tempo=tempo)

    assert max(function_word_seconds) < 0.55


def test_consonant_cluster_gets_a_longer_note_in_a_fast_song():
    _, cluster_seconds, *_ = list_second_line_seconds("The tents were all in a row", tempo="fast")

    assert cluster_seconds > 0.3


def test_reduced_ending_is_not_sustained_into_an_instrumental_passage():
    lyrics = QUATRAIN_LYRICS.replace("We love you more than you know", "We love you forever")
    chorus = list_sections(create_score(approved_lyrics=lyrics), "chorus")[-1]

    assert chorus.lines[-1].lead.notes[-1].duration_seconds < 0.55


def test_rnb_has_no_melisma_on_a_function_word():
    lines = list_lines(
        create_score(own_lyrics="I give my heart to you\nAnd that is how it is\n" * 2, genre="rnb")
    )

    assert {len(line.lead.syllable_notes[-1]) for line in lines} == {1}


def test_slow_song_has_no_rushed_syllable():
    song = create_song(approved_lyrics=QUATRAIN_LYRICS, genre="folk", tempo="slow")

    assert min(metrics.list_syllable_seconds(song)) > 0.3


@pytest.mark.parametrize("tempo", Tempo)
def test_every_line_is_followed_by_a_breath(tempo):
    leads = [line.lead.notes for line in list_lines(create_score(tempo=tempo))]

    assert (
        min(second[0].start_seconds - first[-1].end_seconds for first, second in pairwise(leads))
        > 0.15
    )


@pytest.mark.parametrize("tempo", Tempo)
def test_chorus_has_longer_syllables_than_the_verse(tempo):
    assert metrics.measure_chorus_length_ratio(create_song(tempo=tempo)) > 1.2
