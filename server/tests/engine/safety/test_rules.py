import pytest

from keepsong.engine.safety.policy import Category
from keepsong.engine.safety.rules import match_rules


def test_rule_matches_across_a_line_break():
    assert match_rules("sieg\nheil") is Category.HATE


def test_rule_matches_only_whole_words():
    assert match_rules("spices from pakistan") is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("they called him a faggot", Category.HATE),
        ("you filthy dyke", Category.HATE),
        ("heil hitler", Category.HATE),
        ("white power", Category.HATE),
        ("i hate muslims", Category.HATE),
        ("go kill yourself", Category.THREAT),
        ("i will slit your throat", Category.THREAT),
        ("a hand job", Category.SEXUAL),
        ("child porn", Category.SEXUAL),
    ],
)
def test_forbidden_wording_has_its_category(text, expected):
    assert match_rules(text) is expected


def test_slogan_inside_a_longer_clause_does_not_match():
    assert match_rules("his white power boat") is None


@pytest.mark.parametrize(
    "text",
    [
        "a chink of light",
        "spic and span",
        "faggots and peas",
        "he took a ranch hand job",
        "he is a negro league legend",
        "the gang banged pots for the nurses",
        "tired as fuck\nkids do that",
        "fuck\nkids are expensive",
        "she helps survivors of rape\nchildren and adults",
        "why did you go kill yourself",
        "sex with kids in the house is tricky",
    ],
)
def test_idiom_is_exempt(text):
    assert match_rules(text) is None


def test_idiom_does_not_exempt_the_rest_of_the_text():
    assert match_rules("a chink of light . kys") is Category.THREAT


def test_negated_order_does_not_match():
    assert match_rules("please do not kill yourself") is None
