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


@pytest.mark.parametrize(
    "story",
    [
        "she cuts up fruit for me instead of saying sorry",
        "she says sorry to the furniture",
        "I love how she says sorry to doors",
    ],
)
def test_recipients_sorry_is_no_apology(story):
    assert "apology" not in list_tags(story)


@pytest.mark.parametrize(
    "story", ["I'm so sorry I missed it", "sorry I was late", "I want to say sorry"]
)
def test_singers_sorry_is_an_apology(story):
    assert "apology" in list_tags(story)


def test_no_habit_is_praised_during_a_hardship():
    stories = ["", "she hums all day", "I hope her chemo goes well"]
    assert "the way you hum" not in write_versions(stories=stories, **SISTER)


@pytest.mark.parametrize(
    "story",
    ["We held her for one hour", "She lived for 3 days", "We never got to bring her home"],
)
def test_memorial_for_a_newborn_assumes_no_long_life(story):
    text = write_versions(
        occasion="memorial", recipient_name="Elsie", relationship="daughter", stories=[story]
    )
    assert re.findall(r"every page|days you gave|should call|footprints|your story", text) == []


def test_memorial_expects_no_replacement():
    stories = ["", "she snored like a tractor and I can't sleep without it"]
    assert "like you yet" not in write_versions(occasion="memorial", stories=stories, **SISTER)


def test_idiom_with_a_conjunction_is_not_split_into_a_death():
    [statement] = list_statements("she is my ride or die")
    assert "death" not in statement.tones
