"""Which stories count as a hardship, and which lines may follow them."""

import re

import pytest

from keepsong.engine.lyrics.writing.assembly.stanza_tags import list_stanza_tags
from keepsong.engine.lyrics.writing.bank.phrases import list_templates
from tests.engine.lyrics.writing.helpers import SISTER, list_statements, write_versions

CHEERFUL_PATTERN = re.compile(
    r"smil|laugh|\bgrin|funny|\bfun\b|celebrat|party|cake|never stop|love to tell|wouldn't .?change"
)


def list_tags(story):
    return list_stanza_tags(list_statements(story))


@pytest.mark.parametrize(
    "story",
    [
        "she raised three kids alone",
        "her husband just left",
        "this year was awful for her",
        "we haven't spoken in 3 years",
        "she doesnt always know who I am",
        "she can't dance anymore",
        "her grandpa would be so proud",
        "she has been trying for a baby",
    ],
)
def test_implied_hardship_is_found(story):
    assert "hardship" in list_tags(story)


@pytest.mark.parametrize(
    "story",
    ["she passed her driving test", "she left her keys in the fridge", "we met by accident"],
)
def test_harmless_use_of_a_hardship_word_is_no_hardship(story):
    assert "hardship" not in list_tags(story)


@pytest.mark.parametrize(
    ("story", "expected"),
    [("we ate chips on the beach", True), ("she signed the papers that morning", False)],
)
def test_only_a_known_subject_is_pleasant(story, expected):
    assert ("pleasant" in list_tags(story)) is expected


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("she took me in when I was 12", True),
        ("she held my hand before she died", False),
        ("she showed me her one year chip", False),
    ],
)
def test_support_is_help_in_the_singers_hardship(story, expected):
    assert ("support" in list_tags(story)) is expected


@pytest.mark.parametrize("occasion", ["birthday", "anniversary", "memorial", "just_because"])
@pytest.mark.parametrize("kind", ["memory", "trait"])
def test_no_cheerful_phrase_can_follow_a_hardship(occasion, kind):
    names = [f"answers/{kind}", "answers/two_lines", "people/tercets", "people/verse_couplets"]
    tags = {occasion, kind, "hardship", "comic", "shared", "playful"}
    templates = [template for name in names for template, _ in list_templates(name, tags)]
    assert list(filter(CHEERFUL_PATTERN.search, templates)) == []


def test_wish_for_someone_who_is_ill_gets_no_cheerful_answer():
    text = write_versions(stories=["", "She has dementia", "comfort and cake"], **SISTER)
    assert re.findall(r"comfort and cake\n.*(?:celebrat|luck|cheer)", text) == []
