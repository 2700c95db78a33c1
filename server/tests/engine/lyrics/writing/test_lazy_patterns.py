import re

import pytest

from keepsong.engine.lyrics.writing.patterns.lazy_pattern import CompositePattern, LazyPattern
from keepsong.engine.lyrics.writing.patterns.literals import find_required_literals


@pytest.mark.parametrize(
    ("expression", "expected"),
    [
        (r"\bpassed away\b", ("passed away",)),
        (r"a \w+ stroke", (" stroke",)),
        (r"chemo|rehab", ("chemo", "rehab")),
        (r"a (?:heart|kidney)", ("heart", "kidney")),
        (r"(?P<subject>she|they)+", ("she", "they")),
        (r"(?i)colou?r", ("colo",)),
        (r"hmm+", ("hm",)),
        (r"(really )?ill", ("ill",)),
        (r"(really )*ill", ("ill",)),
        (r"(really ){0,12}ill", ("ill",)),
        (r"(?<!feeling )ill(?! at ease)", ("ill",)),
        (r"[a-z|(\]]+ed", ("ed",)),
        (r"\(sic\)", ("sic",)),
        (r"ill|\d+", ("ill", "")),
    ],
)
def test_required_literals_exclude_what_a_match_can_lack(expression, expected):
    assert find_required_literals(expression) == expected


def test_text_without_a_required_literal_is_ruled_out():
    assert not LazyPattern(r"passed (away|on)").could_match("she bakes bread")


def test_literal_test_ignores_case():
    assert LazyPattern("passed AWAY", re.IGNORECASE).sub("died", "He Passed away") == "He died"


def test_composite_pattern_returns_the_leftmost_match_of_any_part():
    pattern = CompositePattern(r"no (?:jokes|pity)", ("jokes", "pity"))

    assert pattern.search("jokes are fine, no pity, no jokes")[0] == "no pity"


def test_composite_pattern_rules_out_text_that_has_only_the_literal_of_a_part():
    pattern = CompositePattern(r"no (?:\w+ jokes|pity)", (r"\w+ jokes", "pity"))

    assert not pattern.could_match("no, jokes")


@pytest.mark.parametrize(
    ("expression", "flags"),
    [("(?x) c a t", re.NOFLAG), ("c a t", re.VERBOSE), (r"\x63at", re.NOFLAG)],
)
def test_syntax_without_extractable_literals_still_matches(expression, flags):
    assert LazyPattern(expression, flags).search("the cat")[0] == "cat"
