import pytest

from tests.engine.lyrics.writing.helpers import PARENTS, TRAIT, WISH, rewrite_story


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("he stood on her foot", "Dad, you stood on Mum's foot"),
        ("dad fell and mum laughed at him", "Dad, you fell and Mum, you laughed at Dad"),
        ("my dad wrote her a poem", "Dad, you wrote Mum a poem"),
        ("mum lost her shoe at the fair", "Mum, you lost your shoe at the fair"),
    ],
)
def test_member_who_is_a_subject_is_addressed(story, expected):
    assert rewrite_story(story, **PARENTS) == expected


def test_given_names_tell_the_members_apart():
    fields = {"recipient_name": "Mike and Jen", "relationship": "friends"}
    assert rewrite_story("she hides his sweets", TRAIT, **fields) == "Jen, you hide Mike's sweets"


def test_third_party_is_not_taken_for_a_member():
    story = "my uncle drove them home and he got lost"
    assert rewrite_story(story, **PARENTS) == "my uncle drove you home and he got lost"


def test_member_in_a_wish_is_named_and_not_addressed():
    assert rewrite_story("that he gets his boat", WISH, **PARENTS) == "I hope Dad gets his boat"
