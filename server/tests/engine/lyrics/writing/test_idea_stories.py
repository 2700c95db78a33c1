"""The user's own words in a free idea."""

import pytest

from keepsong.engine.lyrics.writing.stories.ideas.purposes import find_purpose
from tests.engine.lyrics.writing.helpers import FREE_IDEA, rewrite_story, write_text
from tests.engine.lyrics.writing.idea_helpers import (
    ANONYMOUS_IDEA,
    ENDING,
    IMAGES,
    build_idea_request,
)


@pytest.mark.parametrize(
    "song_request",
    [
        " and I need a pump up song",
        " so can you make a song about that",
        "!! song for the start line please",
        ", would love a song that keeps me going",
        ", can you write something for me",
        " make it a rap",
        " and i want something epic to play at mile 20",
    ],
)
def test_closing_request_for_a_song_is_not_sung(song_request):
    story = "I'm running my first marathon"
    assert rewrite_story(story + song_request, **ANONYMOUS_IDEA) == story


@pytest.mark.parametrize("story", ["we wrote a song together", "we need a holiday"])
def test_story_that_resembles_a_request_is_sung(story):
    assert rewrite_story(story, **ANONYMOUS_IDEA) == story


@pytest.mark.parametrize(
    ("subject", "expected"),
    [
        (
            "I want to thank my mum for all she does",
            "this one is for my mum | I want to thank you for all you do",
        ),
        (
            "my brother who I haven't spoken to in ten years",
            "this one is for my brother | I haven't spoken to you in ten years",
        ),
        ("my grandpa is turning 90", "this one is for my grandpa | you are turning 90"),
        (
            "my cat pickles who thinks shes a queen",
            "this one is for my cat Pickles | you think you're a queen",
        ),
        (
            "for my friend whose dad has just died",
            "this one is for my friend | your dad has just died",
        ),
    ],
)
def test_person_in_the_subject_is_addressed(subject, expected):
    assert rewrite_story(subject, mood="heartfelt", **ANONYMOUS_IDEA) == expected


@pytest.mark.parametrize("expected", ["He took us fishing", "You are really struggling"])
def test_tense_distinguishes_the_addressee_from_the_person_who_died(expected):
    stories = ["for my friend whose dad just died", "he took us fishing. he is really struggling"]
    assert expected in write_text(stories=stories, **ANONYMOUS_IDEA)


def test_images_are_sung_without_a_frame():
    story = "flour on my arms, rain against the window, bread in the oven"
    expected = "flour on my arms, rain against the window | bread in the oven"
    assert rewrite_story(story, IMAGES, **ANONYMOUS_IDEA) == expected


def test_regret_is_not_an_instruction():
    assert "should have" in rewrite_story("should have moved years ago", ENDING, **ANONYMOUS_IDEA)


def test_abstract_ending_gets_a_main_clause():
    expected = "it all comes down to new beginnings"
    assert rewrite_story("new beginnings", ENDING, **ANONYMOUS_IDEA) == expected


@pytest.mark.parametrize(
    ("story", "expected"),
    [("its all worth it", "it's all worth it"), ("I will pass", "I will pass, I will pass")],
)
def test_short_ending_is_lengthened_to_a_line(story, expected):
    assert rewrite_story(story, ENDING, **ANONYMOUS_IDEA) == expected


@pytest.mark.parametrize(
    "story", ["hopeful", "nostalgic but peaceful", "I want it to feel calm", "funny and upbeat"]
)
def test_named_feeling_is_not_sung(story):
    assert rewrite_story(story, ENDING, **ANONYMOUS_IDEA) == ""


def test_named_feeling_selects_the_closing_lines():
    request = build_idea_request("moss", "", "sad but hopeful")
    assert "theme_of_hope" in find_purpose(request).tags


@pytest.mark.parametrize(
    "direction",
    [
        "make it epic like a tavern song",
        "tell it like an outlaw legend",
        "not preachy pls",
        "no people in it please",
        "one toilet joke max",
        "put my kids in as the knights",
        "country vibes",
    ],
)
def test_style_direction_among_the_images_is_not_sung(direction):
    story = f"{direction}. sparks in the dark"
    assert rewrite_story(story, IMAGES, **ANONYMOUS_IDEA) == "sparks in the dark"


@pytest.mark.parametrize("story", ["we make it home by dark", "the water was not warm"])
def test_image_that_resembles_a_direction_is_sung(story):
    assert rewrite_story(story, IMAGES, **ANONYMOUS_IDEA) == story


@pytest.mark.parametrize("story", ["only 40 more days", "same time again next year"])
def test_closing_slogan_is_sung_as_typed(story):
    assert rewrite_story(story, ENDING, **ANONYMOUS_IDEA) == story


@pytest.mark.parametrize("story", ["make them cry", "I want it to be funny", "up to you"])
def test_direction_for_the_songs_effect_is_not_sung(story):
    assert rewrite_story(story, ENDING, **ANONYMOUS_IDEA) == ""


@pytest.mark.parametrize(
    "subject",
    ["Grandma is in the hospital", "Song for our teacher Mrs Kaur who is leaving", "my hamster"],
)
def test_addressee_without_a_name_field_is_never_she(subject):
    stories = [subject, "she hums and stuffs her cheeks"]
    text = write_text(stories=stories, mood="heartfelt", **ANONYMOUS_IDEA)
    assert "You hum and stuff your cheeks" in text


def test_breed_describes_a_named_pet():
    fields = {**FREE_IDEA, "recipient_name": "Moose", "relationship": "dog"}
    story = "our great dane thinks hes a lap dog"
    assert rewrite_story(story, **fields) == "you think you're a lap dog"


def test_order_to_tell_the_recipient_becomes_the_singers_wish():
    fields = {**FREE_IDEA, "recipient_name": "Ben", "relationship": "husband"}
    expected = "I want to tell you I'm pregnant"
    assert rewrite_story("tell my husband im pregnant", **fields) == expected


def test_short_comic_ending_is_not_repeated():
    stories = ["my toddler refuses to wear pants", "grocery store, snow", "send help"]
    assert "In short, send help" in write_text(stories=stories, mood="playful", **ANONYMOUS_IDEA)


def test_short_joyful_ending_is_a_chant():
    stories = ["the first day of vacation", "flip flops, airport beer", "let's go"]
    assert "Let's go, let's go" in write_text(stories=stories, mood="joyful", **ANONYMOUS_IDEA)


def test_images_without_a_theme_are_spread_over_both_verses():
    stories = ["moss", "green velvet, wet stones, the north side of the wall"]
    text = write_text(stories=stories, mood="calm", **ANONYMOUS_IDEA)
    first_verse, second_verse = (part.split("[")[0] for part in text.split("[Verse")[1:])
    assert "wet stones" in first_verse
    assert "north side" in second_verse
