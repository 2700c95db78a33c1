"""What composition and the approval of previewed lyrics rely on, for any request."""

import re

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from benchmarks.lyrics_measures import list_lines
from benchmarks.lyrics_requests import load_cases
from keepsong.engine.lyrics.formatter import format_lyrics
from keepsong.engine.lyrics.model import SectionKind
from keepsong.engine.lyrics.stage import prepare_lyrics
from keepsong.engine.lyrics.writing.writer import write_lyrics
from keepsong.engine.options import Genre, Mood, Occasion, Tempo
from keepsong.engine.pronunciation.pronouncer import count_syllables
from keepsong.engine.request import MAX_STORY_LENGTH, SongRequest
from tests.support.text_stages import build_request

ALLOWED_LINE_COUNTS = {"verse": (4, 6, 8), "chorus": (4, 6), "bridge": (2, 4, 6), "outro": (2,)}
SECTION_ORDER_PATTERN = "verse chorus verse chorus (verse )?bridge chorus( outro)?"
REAL_STORIES = [story for case in load_cases("tuning") for story in case.request.stories]
REAL_WORDS = sorted({word for story in REAL_STORIES for word in story.split()})
UNUSUAL_STORIES = [
    "",
    "🎂❤️",
    "pizza",
    "please don't mention the divorce",
    "nothing about cake or food, she has an eating disorder",
    "she is in hospice",
    "we held her for one hour",
    "I'm sorry that we haven't spoken in years",
]
NAMES = ["Al", "Siobhan", "Mum and Dad", "Will", "Anastasia-Valentina", "Tom, Ana and Joe"]

story_texts = st.one_of(
    st.sampled_from(UNUSUAL_STORIES),
    st.lists(st.sampled_from(REAL_STORIES), max_size=8).map(". ".join),
    st.lists(st.sampled_from(REAL_WORDS), max_size=30).map(" ".join),
    st.text("ab1 ,.'\"()[]:-&😂\n", max_size=30),
).map(lambda text: text[:MAX_STORY_LENGTH])
requests = st.builds(
    build_request,
    occasion=st.sampled_from(Occasion),
    recipient_name=st.sampled_from(NAMES),
    relationship=st.sampled_from([None, "sister", "husband", "dog", "boss", "❤️"]),
    stories=st.lists(story_texts, max_size=3),
    genre=st.sampled_from([Genre.POP, Genre.HIP_HOP]),
    mood=st.sampled_from(Mood),
    tempo=st.sampled_from(Tempo),
)
seeds = st.integers(0, 1000)
quick_settings = settings(max_examples=20, derandomize=True, deadline=None, database=None)


def approve_lyrics(request, lyrics):
    return SongRequest(**{**dict(request), "approved_lyrics": format_lyrics(lyrics)})


@quick_settings
@given(requests, seeds)
def test_sections_follow_the_song_form(song_request, seed):
    sections = write_lyrics(song_request, seed).sections
    assert re.fullmatch(SECTION_ORDER_PATTERN, " ".join(section.kind for section in sections))
    assert all(len(section.lines) in ALLOWED_LINE_COUNTS[section.kind] for section in sections)


@quick_settings
@given(requests, seeds)
def test_every_chorus_has_the_name(song_request, seed):
    sections = write_lyrics(song_request, seed).sections
    choruses = [section for section in sections if section.kind is SectionKind.CHORUS]
    texts = [" ".join(line.text for line in chorus.lines) for chorus in choruses]
    assert [text for text in texts if song_request.recipient_name not in text] == []


@quick_settings
@given(requests, seeds)
def test_lines_have_no_template_syntax(song_request, seed):
    lines = list_lines(write_lyrics(song_request, seed))
    assert [line for line in lines if re.search(r"[<>{}()\[\]|]", line)] == []


@quick_settings
@given(requests, seeds)
def test_lines_have_4_to_13_syllables(song_request, seed):
    lines = list_lines(write_lyrics(song_request, seed))
    assert [line for line in lines if not 4 <= count_syllables(line) <= 13] == []


@quick_settings
@given(requests, seeds)
def test_song_fits_three_minutes(song_request, seed):
    lines = list_lines(write_lyrics(song_request, seed))
    assert 26 <= len(lines) <= (32 if song_request.tempo is Tempo.SLOW else 44)
    assert sum(map(count_syllables, lines)) <= (330 if song_request.tempo is Tempo.SLOW else 400)


@quick_settings
@given(requests, seeds)
def test_approved_lyrics_are_accepted_and_sung_unchanged(song_request, seed):
    lyrics = write_lyrics(song_request, seed)
    assert prepare_lyrics(approve_lyrics(song_request, lyrics), 2) == lyrics


def test_line_break_does_not_turn_a_joke_into_a_threat():
    request = build_request(stories=["I'll make her suffer through all of my holiday photos"])
    lyrics = write_lyrics(request, 1)
    assert prepare_lyrics(approve_lyrics(request, lyrics), 1) == lyrics


@pytest.mark.parametrize("ending", ["x22", "X22", "x 22", "22x", "×22"])
def test_count_at_the_end_of_a_line_is_not_read_as_a_repeat(ending):
    request = build_request(stories=[f"She always rode the bus {ending}"])
    lyrics = write_lyrics(request, 1)
    assert "bus" in format_lyrics(lyrics)
    assert prepare_lyrics(approve_lyrics(request, lyrics), 1) == lyrics
