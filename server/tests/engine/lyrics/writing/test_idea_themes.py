"""The themes of free ideas, and the phrases that each theme and purpose needs."""

import re

import pytest

from keepsong.engine.lyrics.writing.bank.labeled_files import (
    LABELS_BY_COLLECTION,
    load_labeled_groups,
)
from keepsong.engine.lyrics.writing.bank.phrases import EXCLUSIONS, list_templates
from keepsong.engine.lyrics.writing.stories.ideas.purposes import find_purpose, load_purposes
from keepsong.engine.lyrics.writing.stories.ideas.subject_kinds import find_subject_kind
from keepsong.engine.lyrics.writing.stories.ideas.themes import THEME_TAG_PREFIX, load_themes
from tests.engine.lyrics.writing.helpers import write_text
from tests.engine.lyrics.writing.idea_helpers import ANONYMOUS_IDEA, build_idea_request

PURPOSES = load_purposes()
THEMES = load_themes()
MIN_PURPOSE_PHRASE_COUNTS = {
    "choruses": 2,
    "chorus_tags": 1,
    "verse_couplets": 5,
    "subject_tercets": 1,
    "images_tercets": 1,
    "ending_tercets": 1,
    "bridge_couplets": 2,
    "outros": 1,
}


def find_theme(*stories, mood="heartfelt"):
    return find_purpose(build_idea_request(*stories, mood=mood)).theme


def list_phrases(collection, tags):
    return [template for template, _ in list_templates(collection, tags)]


@pytest.mark.parametrize(
    ("subject", "mood", "expected"),
    [
        ("night shifts at the bakery", "heartfelt", "baker"),
        ("our family bakery", "heartfelt", "baker"),
        ("mango season", "joyful", "fruit"),
        ("the office printer", "playful", "printer"),
        ("Lunar New Year at my grandparents", "joyful", "lunar_new_year"),
        ("bubble tea", "joyful", "cold_drinks"),
        ("time", "bittersweet", "time"),
        ("i hate rain", "playful", "bad_weather"),
        ("a sea shanty about knitting", "playful", "knitting"),
    ],
)
def test_subject_selects_the_theme(subject, mood, expected):
    assert find_theme(subject, mood=mood) == expected


@pytest.mark.parametrize(
    "subject",
    [
        "signing the contract papers in the rain",
        "running a hotel",
        "our office coffee machine",
        "being the only one in my family with red hair",
    ],
)
def test_keyword_that_is_not_the_head_selects_no_theme(subject):
    assert find_theme(subject) == ""


@pytest.mark.parametrize(
    ("subject", "mood", "expected"),
    [
        ("our first apartment", "joyful", "first_home"),
        ("dropping my youngest off at college", "bittersweet", "child_leaving"),
        ("my toddler refuses to wear pants", "playful", "toddler"),
        ("paid off my student loans", "joyful", "debt_paid"),
    ],
)
def test_situation_selects_the_theme_of_a_detailed_idea(subject, mood, expected):
    assert find_theme(subject, "a long day, a cold cup, the front door", mood=mood) == expected


def test_situation_outranks_a_keyword():
    assert find_theme("learning to swim at 52", mood="uplifting") == "late_learner"


def test_situation_needs_a_suitable_purpose():
    assert find_theme("the family group chat", mood="nostalgic") == ""


def test_death_in_another_answer_rules_out_a_situation():
    assert find_theme("fishing with my dad", "he died last spring", mood="nostalgic") == ""


@pytest.mark.parametrize(
    "collection", ["choruses", "images_tercets", "verses", "ending_tercets", "outros"]
)
def test_every_situation_can_fill_a_song(collection):
    names = [theme.name for theme in THEMES if theme.subject_pattern]
    assert [
        name for name in names if not list_phrases(f"ideas/{collection}", {THEME_TAG_PREFIX + name})
    ] == []


def test_three_keywords_select_a_theme_that_is_not_the_head():
    assert find_theme("signing the papers in the rain", "puddles, drizzle") == "rain"


def test_reversed_subject_gets_no_theme():
    assert find_theme("not going fishing") == ""


def test_subject_with_two_themes_gets_neither():
    assert find_theme("knitting on a train", "a flask of soup") == ""


def test_subject_without_details_gets_the_first_of_two_themes():
    assert find_theme("knitting on a train") == "knitting"


def test_hardship_in_another_answer_rules_out_a_general_theme():
    assert find_theme("fishing", "it got me through chemo") == ""


def test_denial_in_another_answer_rules_out_a_general_theme():
    assert find_theme("home", "not a place, its my people") == ""


def test_comic_theme_does_not_suit_an_earnest_mood():
    assert find_theme("golf", mood="heartfelt") == ""


@pytest.mark.parametrize(
    ("stories", "expected"),
    [
        (["gardening"], {"scenic", "sparse"}),
        (["my garden"], {"scenic"}),
        (["gardening", "seed trays, muddy gloves"], {"scenic"}),
        (["my garden", "seed trays, muddy gloves"], set()),
        (["gardening", "seed trays, muddy gloves, a robin on the spade"], set()),
    ],
)
def test_own_details_limit_what_a_theme_adds(stories, expected):
    tags = find_purpose(build_idea_request(*stories)).tags
    assert tags & {"scenic", "sparse"} == expected


@pytest.mark.parametrize(
    ("subject", "expected"),
    [
        ("the video shop where I worked", "place"),
        ("my grandmother's sewing machine", "thing"),
        ("summers in Punjab", "time"),
        ("watching my fish tank", "activity"),
        ("becoming a foster parent", "change"),
        ("I paid off the mortgage", "statement"),
        ("we paid off the mortgage", "group"),
        ("the woman who paid for my groceries", "person"),
        ("moss", ""),
    ],
)
def test_head_word_selects_the_kind_of_subject(subject, expected):
    assert find_subject_kind(subject) == expected


def test_disliked_subject_gets_no_fond_theme():
    assert find_theme("i hate coffee") == ""


def test_subject_alone_gives_verses_about_it():
    text = write_text(stories=["missing the last train home"], **ANONYMOUS_IDEA)
    first_verse = text.split("[Chorus]")[0]
    assert re.search("board|ticket|stairs|back yards", first_verse)


def test_second_verse_without_a_story_is_one_thought():
    text = write_text(stories=["night shifts at the bakery"], **ANONYMOUS_IDEA)
    assert "start of the night\nBut a sack and an empty tray\nAnd by the time" in text


def test_every_label_has_a_collection():
    labels = {label for _, rows in load_labeled_groups() for label in rows}
    assert labels == set().union(*LABELS_BY_COLLECTION.values())


def test_themes_name_known_purposes():
    names = {name for theme in THEMES for name in theme.purposes.split()}
    assert names - PURPOSES.keys() == {"general"}


def test_every_theme_has_a_chorus():
    names = [theme.name for theme in THEMES]
    assert [
        name
        for name in names
        if not list_phrases("ideas/choruses", {THEME_TAG_PREFIX + name, "scenic", "sparse"})
    ] == []


@pytest.mark.parametrize(("collection", "min_count"), MIN_PURPOSE_PHRASE_COUNTS.items())
def test_every_purpose_can_fill_a_song(collection, min_count):
    counts = {
        name: len(list_phrases(f"ideas/{collection}", purpose.tags))
        for name, purpose in PURPOSES.items()
    }
    assert [name for name, count in counts.items() if count < min_count] == []


@pytest.mark.parametrize("collection", ["choruses", "chorus_tags", "bridge_couplets", "outros"])
def test_no_exclusion_leaves_a_purpose_without_phrases(collection):
    song_tags = [tag for tag in EXCLUSIONS if re.match("apart|avoids_|solemn|young", tag)]
    uncovered_pairs = [
        (name, tag)
        for name, purpose in PURPOSES.items()
        for tag in song_tags
        if not list_phrases(f"ideas/{collection}", purpose.tags | {tag})
    ]
    assert uncovered_pairs == []


def test_every_purpose_has_rhyming_answers():
    assert [
        name for name in PURPOSES if not list_phrases("answers/idea", PURPOSES[name].tags)
    ] == []


def test_chorus_without_an_addressee_has_the_subject():
    purposes = [purpose for purpose in PURPOSES.values() if not purpose.address]
    choruses = [
        item for purpose in purposes for item in list_phrases("ideas/choruses", purpose.tags)
    ]
    assert [item for item in choruses if not re.search("<(hook|subject|refrain)>", item)] == []
