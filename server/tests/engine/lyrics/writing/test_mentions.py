"""Mentions of the recipient by name or by relationship."""

import pytest

from tests.engine.lyrics.writing.helpers import BROTHER, WISH, rewrite_story


@pytest.mark.parametrize(
    "mention", ["Ana", "ana", "my sister", "My big sister Ana", "my sis", "My sister, Ana,", "u"]
)
def test_each_way_to_mention_the_recipient_becomes_you(mention):
    assert rewrite_story(f"{mention} taught me to swim") == "you taught me to swim"


@pytest.mark.parametrize("possessive", ["Ana's", "anas", "Ana’s", "my sister's"])
def test_possessive_mention_becomes_your(possessive):
    assert rewrite_story(f"{possessive} chili is famous") == "your chili is famous"


@pytest.mark.parametrize(
    ("name", "story", "expected"),
    [
        ("Will", "will says he will fix it", "you say you will fix it"),
        ("Joy", "brings joy wherever she goes", "you bring joy wherever you go"),
        ("Rose", "rose grows roses in pots", "you grow roses in pots"),
        ("Grace", "she handles everything with grace", "you handle everything with grace"),
    ],
)
def test_name_that_is_also_a_word_changes_only_as_a_name(name, story, expected):
    assert rewrite_story(story, recipient_name=name, relationship="friend") == expected


def test_description_of_the_recipient_is_not_a_mention():
    assert rewrite_story("she will always be my sister") == "you will always be my sister"


def test_name_between_commas_belongs_to_its_subject():
    expected = "your teacher, Miss Cole, gave you a microscope"
    assert rewrite_story("Her teacher, Miss Cole, gave her a microscope") == expected


@pytest.mark.parametrize("subject", ["dude", "this man", "bro"])
def test_informal_subject_becomes_you(subject):
    assert rewrite_story(f"{subject} never loses at chess", **BROTHER) == "you never lose at chess"


def test_name_that_addresses_the_recipient_stays():
    assert rewrite_story("Slow down a bit, Tom", WISH, **BROTHER) == "slow down a bit, Tom"


def test_common_word_of_a_long_name_is_not_a_mention():
    story = "we had class under the oak tree"
    assert rewrite_story(story, recipient_name="Class of 2027", relationship=None) == story


def test_particle_follows_the_pronoun_that_replaces_a_name():
    assert rewrite_story("I picked up Ana at the airport") == "I picked you up at the airport"


def test_miss_before_the_name_and_a_verb_is_a_title():
    assert rewrite_story("Miss Ana taught me to read") == "you taught me to read"
