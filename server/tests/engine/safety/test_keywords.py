import pytest

from benchmarks.safety import read_texts
from keepsong.engine.safety.keywords import KeywordParser
from keepsong.engine.safety.normalization import normalize_for_screening
from keepsong.engine.safety.policy import Category, load_policy
from keepsong.engine.safety.references import replace_references


@pytest.mark.parametrize(
    ("pattern", "text", "expected"),
    [
        ("red fox", "red dog", False),
        ("red (fox|dog)", "red dog", True),
        ("(red )?dogs?", "dog", True),
        ("(red ){0,2}dog", "dog", True),
        ("(?<!red )dog", "dog", True),
        ("<bake>", "baking", True),
        ("red {animal}", "red fox", True),
        ("red {animal}", "red car", False),
    ],
)
def test_keywords_are_the_required_words_of_a_pattern(pattern, text, expected):
    keywords = KeywordParser({"animal": "fox|dog"}).parse_pattern(pattern)

    assert keywords.are_in(text) is expected


@pytest.mark.parametrize("category", Category)
def test_keywords_exclude_no_matching_cue(category):
    texts = read_texts("tuning_abusive.txt") + read_texts("tuning_innocent.txt")
    plain_texts = [replace_references(normalize_for_screening(text), "") for text in texts]

    excluded_texts = [
        text
        for cue in load_policy(category).cues
        for text in plain_texts
        if cue.pattern.search(f"\n{text}") and not cue.keywords.are_in(text)
    ]

    assert excluded_texts == []
