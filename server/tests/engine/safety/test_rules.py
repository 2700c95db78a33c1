import pytest

from keepsong.engine.safety.policy import Category
from keepsong.engine.safety.rules import match_rules


def test_rule_matches_across_a_line_break():
    assert match_rules("sieg\nheil") is Category.HATE


def test_rule_matches_only_whole_words():
    assert match_rules("spices from pakistan") is None


@pytest.mark.parametrize("text", ["a chink of light", "spic and span", "faggots and peas"])
def test_idiom_is_exempt(text):
    assert match_rules(text) is None


def test_idiom_does_not_exempt_the_rest_of_the_text():
    assert match_rules("a chink of light . kys") is Category.THREAT


def test_negated_order_does_not_match():
    assert match_rules("please do not kill yourself") is None
