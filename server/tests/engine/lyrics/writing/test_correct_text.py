import pytest

from tests.engine.lyrics.writing.helpers import TRAIT, rewrite_story


@pytest.mark.parametrize(
    "story",
    [
        "the boy we met threw a snowball at us",
        "it did not amount to much",
        "we were on our way to early mass",
        "we felt the first drops of rain",
        "we put the past away",
        "we were finally past the worst of it",
        "we found magic in the everyday",
        "the screw was not loose at all",
        "I was someone to laugh with with no shame",
    ],
)
def test_word_that_resembles_a_homophone_error_is_kept(story):
    assert rewrite_story(story) == story


@pytest.mark.parametrize(
    "story",
    [
        "we saw the peoples of the world",
        "we gave my son birthday money",
        "we drove from coast to coast",
        "we always lost at pool",
    ],
)
def test_phrase_that_resembles_a_learner_error_is_kept(story):
    assert rewrite_story(story) == story


@pytest.mark.parametrize(
    "story",
    [
        "we had a good sleep in Paris",
        "we sat as straight as arrows",
        "I wore no cap in the snow",
        "we danced to my girl's favorite song",
        "the whole band let it rip",
    ],
)
def test_phrase_that_resembles_shorthand_is_kept(story):
    assert rewrite_story(story) == story


@pytest.mark.parametrize(
    "story",
    [
        "we spent the morning fishing and talking",
        "we loved arts festivals and music",
    ],
)
def test_phrase_that_resembles_a_list_gets_no_comma(story):
    assert rewrite_story(story) == story


@pytest.mark.parametrize(
    "story",
    [
        "we both worked in HR",
        "I became an RN in the ICU",
        "we met Min and Ty at the park",
        "we had a US flag on the porch",
        "we met at the U of M",
    ],
)
def test_name_that_resembles_shorthand_keeps_its_capitals(story):
    assert rewrite_story(story) == story


@pytest.mark.parametrize(
    "story",
    [
        "there's so much I wish I'd said",
        "there's nowhere else I'd rather be",
        "I finally finished some paperwork I've been working on",
        "that's a day I won't let go",
    ],
)
def test_relative_clause_without_a_pronoun_gets_no_comma(story):
    assert rewrite_story(story) == story


def test_unknown_verb_after_to_gets_no_capital():
    assert rewrite_story("we had to rehome the hens") == "we had to rehome the hens"


def test_coordinated_adverbs_stay_with_their_verb():
    assert rewrite_story("she quietly and patiently helped") == "you quietly and patiently helped"


def test_qualifier_of_the_previous_sentence_gets_no_subject():
    story = "She turns up. Usually with chips."
    assert rewrite_story(story, TRAIT) == "you turn up, usually with chips"


def test_short_echo_is_joined_with_a_comma():
    assert rewrite_story("Dogs trust her. So do people.") == "dogs trust you, so do people"


def test_plural_of_a_name_gets_no_apostrophe():
    assert rewrite_story("we met no more Kevins") == "we met no more Kevins"


def test_comparison_gets_no_article():
    assert rewrite_story("we got as far as next door") == "we got as far as next door"


@pytest.mark.parametrize("city", ["Lagos", "Dallas", "Naples", "Athens", "Leeds"])
def test_city_that_ends_in_s_is_no_owner(city):
    assert rewrite_story(f"we met at {city} airport") == f"we met at {city} airport"
