"""The first line of a free idea's chorus."""

import pytest

from benchmarks.lyrics_measures import list_lines
from keepsong.engine.lyrics.model import SectionKind
from keepsong.engine.lyrics.writing.stories.ideas.hook import find_hook
from keepsong.engine.lyrics.writing.stories.ideas.purposes import find_purpose
from keepsong.engine.lyrics.writing.writer import write_lyrics
from tests.engine.lyrics.writing.helpers import write_song
from tests.engine.lyrics.writing.idea_helpers import ANONYMOUS_IDEA, build_idea_request


def find_hook_text(subject, mood="heartfelt"):
    request = build_idea_request(subject, mood=mood)
    return find_hook(request, find_purpose(request)).text


def write_chorus(subject, **fields):
    song = write_song(stories=[subject], **{**ANONYMOUS_IDEA, **fields})
    return list_lines(song, SectionKind.CHORUS)


@pytest.mark.parametrize(
    "opening",
    [
        "a song about",
        "Write me a sad country song about",
        "it's about",
        "Write about",
        "Hi! Could you please compose a reggae tune celebrating",
        "Generate lyrics about",
        "Topic:",
        "blues about",
        "dramatic opera for",
        "make a slow ambient thing about",
        "can you make one about",
        "I'd like a song that celebrates",
    ],
)
def test_hook_is_the_subject_without_the_request(opening):
    assert find_hook_text(f"{opening} losing my truck") == "losing my truck"


@pytest.mark.parametrize(
    ("subject", "expected"),
    [
        (
            "We drive to the coast with the radio on and the windows down",
            "we drive to the coast with the radio on",
        ),
        ("a lighthouse keeper writing to a woman he's never met", "a lighthouse keeper"),
        ("working the night shift at an extremely busy care home", "working the night shift"),
    ],
)
def test_long_subject_is_cut_to_a_complete_phrase(subject, expected):
    assert find_hook_text(subject) == expected


def test_hook_is_not_cut_inside_a_relative_clause():
    subject = "the house we grew up in being knocked down for a motorway"
    assert not find_hook_text(subject).endswith("grew up")


def test_hook_of_a_jingle_is_the_name_of_the_business():
    assert find_hook_text("Jingle for our shop Suds & Snouts", "joyful") == "Suds and Snouts"


def test_hook_comes_from_the_request_if_there_is_no_subject():
    assert find_hook_text("a christmas song", "joyful") == "Christmas"


def test_hook_is_not_cut_inside_a_time_clause():
    subject = "A lighthouse keeper on his last night before the light is automated"
    assert find_hook_text(subject) == "a lighthouse keeper on his last night"


def test_hook_is_not_cut_inside_a_compound_noun():
    subject = "two very old people meeting at a bus stop every single day"
    assert not find_hook_text(subject).endswith("bus")


def test_closing_message_is_the_hook_of_a_subject_that_cannot_be_cut():
    stories = ["The summer my grandmother taught me to make tortillas", "", "I still make them"]
    request = build_idea_request(*stories)
    assert find_hook(request, find_purpose(request)).text == "I still make them"


def test_hook_is_the_name_before_the_kind_of_song():
    assert "Johnson family reunion" in find_hook_text("Johnson family reunion anthem", "joyful")


def test_chorus_can_have_the_closing_message():
    stories = ["becoming a lay preacher", "", "there will always be room"]
    request = build_idea_request(*stories)
    choruses = [list_lines(write_lyrics(request, seed), SectionKind.CHORUS) for seed in range(5)]
    assert any("There will always be room" in chorus for chorus in choruses)


def test_title_is_sung_before_images_that_refer_to_it():
    song = write_song(stories=["the old garden gate", "it squeaks all night"], **ANONYMOUS_IDEA)
    assert "The old garden gate" in list_lines(song, SectionKind.VERSE)


def test_chorus_opens_with_the_hook():
    assert write_chorus("missing the last train home")[0] == "Missing the last train home"


def test_short_hook_gets_a_lead_instead_of_a_repetition():
    assert write_chorus("sunday rain", mood="calm")[0] == "Give me Sunday rain"


def test_verses_do_not_repeat_a_title():
    song = write_song(stories=["night shifts at the bakery"], **ANONYMOUS_IDEA)
    assert "Night shifts at the bakery" not in list_lines(song, SectionKind.VERSE)


@pytest.mark.parametrize("mood", ["calm", "playful", "joyful", "nostalgic", "uplifting"])
@pytest.mark.parametrize("subject", ["summer rain", "moss"])
def test_chorus_has_the_name(subject, mood):
    assert "Dale" in " ".join(write_chorus(subject, mood=mood, recipient_name="Dale"))


def test_team_chorus_has_the_name_of_the_team():
    chorus = write_chorus("chant for our team the Purple Otters", mood="joyful")
    assert "the Purple Otters" in chorus[0]
