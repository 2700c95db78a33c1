import pytest

from tests.engine.lyrics.writing.helpers import BROTHER, rewrite_story


@pytest.mark.parametrize(
    "expected",
    [
        "we lived on ramen and Red Bull",
        "we got lost in Jaipur",
        "we watched Lord of the Rings all night",
        "we went fishing with Uncle Ray",
        "we locked Kevin out of the house",
        "we had a goat named Pickle",
        "we matched on Hinge in the spring",
    ],
)
def test_lowercase_name_gets_its_capitals(expected):
    assert rewrite_story(expected.lower()) == expected


@pytest.mark.parametrize(
    ("name", "expected"), [("chick fil a", "Chick-fil-A"), ("mcdonalds", "McDonald's")]
)
def test_brand_gets_its_punctuation(name, expected):
    assert rewrite_story(f"we worked nights at {name}") == f"we worked nights at {expected}"


@pytest.mark.parametrize(
    "story",
    [
        "we fixed the hinge on the gate",
        "we split the bill and ran",
        "we never hit the target",
        "we watched my cat videos",
        "we planted a rose by the door",
    ],
)
def test_common_word_stays_lowercase(story):
    assert rewrite_story(story) == story


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("we grew jasmine at home", "we grew jasmine at home"),
        ("we went there with jasmine", "we went there with Jasmine"),
    ],
)
def test_plant_name_is_capitalized_only_as_a_person(story, expected):
    assert rewrite_story(story) == expected


def test_holiday_with_an_apostrophe_is_capitalized():
    assert rewrite_story("we met on new year's eve") == "we met on New Year's Eve"


def test_opening_gerund_is_not_a_name():
    assert rewrite_story("Stargazing on the roof").endswith(" stargazing on the roof")


def test_capitalized_pronoun_for_god_is_not_the_recipient():
    assert rewrite_story("He always trusted His plan", **BROTHER) == "you always trusted God's plan"
