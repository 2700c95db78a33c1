"""The tense of what a memorial says about its recipient."""

import pytest

from tests.engine.lyrics.writing.helpers import TRAIT, WISH, rewrite_story


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("she hums when she cooks", "you hummed when you cooked"),
        ("she is the bravest woman i know", "you were the bravest woman I ever knew"),
        ("her house smells of coffee", "your house smelled of coffee"),
        ("she's never missed a game", "you never missed a game"),
        ("she's always said what she thinks", "you always said what you thought"),
        ("she never let go of my hand", "you never let go of my hand"),
        ("cant pass a bakery", "you couldn't pass a bakery"),
    ],
)
def test_memorial_traits_are_in_the_past_tense(story, expected):
    assert rewrite_story(story, TRAIT, occasion="memorial") == expected


def test_memorial_wish_keeps_its_tense():
    story = "i hope shes dancing somewhere"
    assert rewrite_story(story, WISH, occasion="memorial") == "I hope you're dancing somewhere"


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("my son has her dimples", "my son has your dimples"),
        ("nobody makes lasagna like she does", "nobody makes lasagna like you did"),
        ("she is the reason i love jazz", "you were the reason I love jazz"),
    ],
)
def test_memorial_leaves_the_living_in_the_present_tense(story, expected):
    assert rewrite_story(story, TRAIT, occasion="memorial") == expected


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("she always knows what I need", "you always knew what I needed"),
        ("everybody loves her", "everybody loved you"),
        ("someone who never gives up", "you were someone who never gave up"),
        ("she is the reason I bake", "you were the reason I bake"),
    ],
)
def test_memorial_keeps_the_present_only_for_what_continues(story, expected):
    assert rewrite_story(story, TRAIT, occasion="memorial") == expected
