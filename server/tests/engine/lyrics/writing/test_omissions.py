"""The parts of a story that are not sung."""

import pytest

from tests.engine.lyrics.writing.helpers import FREE_IDEA, TRAIT, WISH, rewrite_story


def test_direction_for_the_ending_is_not_sung():
    story = "it should end on the feeling that home is always there"
    assert rewrite_story(story, WISH, **FREE_IDEA) == "home is always there"


def test_subject_that_the_user_withholds_is_not_sung():
    story = "She grows sunflowers. Please don't mention her divorce"
    assert rewrite_story(story) == "you grow sunflowers"


@pytest.mark.parametrize(
    "story", ["", "n/a", "idk", "🎂🎂", "...", "lol", "so many!", "Where do I start"]
)
def test_story_without_content_has_no_statements(story):
    assert rewrite_story(story) == ""


def test_style_for_the_ending_is_not_sung():
    assert rewrite_story("funny and upbeat", WISH, **FREE_IDEA) == ""


def test_story_with_a_question_tag_is_sung_without_it():
    assert rewrite_story("proved them all wrong didnt she", TRAIT) == "you proved them all wrong"


def test_sign_off_is_not_sung():
    assert rewrite_story("Enjoy every minute. Love Grandma", WISH) == "enjoy every minute"


def test_final_hedge_is_not_sung():
    assert rewrite_story("sleep, honestly", WISH) == "I'm wishing you sleep"
