"""Which changes to a request or seed change the song. Equal scores render to equal audio."""

import pytest

from keepsong.engine.pipeline import SongEngine, compose_song
from tests.support.text_stages import build_request

OWN_LYRICS = (
    "You're the light in the hall\nYou're the best of us all\n\nSing it out loud\nYou make us proud"
)


def compose_request(seed=1, **fields):
    request = build_request(**fields)
    return compose_song(request, SongEngine().write_lyrics(request, seed), seed)


def list_vocal_lines(score):
    return [line for section in score.sections for line in section.lines]


def collect_words(score):
    return {word.text for line in list_vocal_lines(score) for word in line.words}


def list_melody_pitches(score):
    return [note.pitch for line in list_vocal_lines(score) for note in line.lead.notes]


def test_pasted_lyrics_give_the_same_score_as_clean_text():
    pasted = OWN_LYRICS.replace("\n", "\r\n").replace("'", "’").replace(" ", "\xa0") + "\r\n\r\n"

    assert compose_request(own_lyrics=pasted) == compose_request(own_lyrics=OWN_LYRICS)


def test_a_new_version_has_new_written_lyrics():
    assert collect_words(compose_request(seed=1)) != collect_words(compose_request(seed=2))


def test_a_new_version_sets_own_lyrics_to_a_new_melody():
    first, second = (compose_request(seed, own_lyrics=OWN_LYRICS) for seed in (1, 2))

    assert collect_words(first) == collect_words(second)
    assert list_melody_pitches(first) != list_melody_pitches(second)


@pytest.mark.parametrize("change", [{"era": "1950s"}, {"genre": "jazz"}])
def test_another_era_or_genre_has_other_instruments(change):
    first, second = (compose_request(own_lyrics=OWN_LYRICS, **fields) for fields in ({}, change))

    assert {track.program for track in first.tracks} != {track.program for track in second.tracks}
