"""The themes of free ideas, and the phrases that each theme and purpose needs."""

import re

import pytest

from keepsong.engine.lyrics.writing.bank.labeled_files import (
    LABELS_BY_COLLECTION,
    load_labeled_groups,
)
from keepsong.engine.lyrics.writing.bank.phrases import EXCLUSIONS, list_templates
from keepsong.engine.lyrics.writing.stories.purposes import PURPOSES, find_purpose
from keepsong.engine.lyrics.writing.stories.themes import THEME_TAG_PREFIX, THEMES, ThemeChoice
from tests.engine.lyrics.writing.helpers import FREE_IDEA, write_text
from tests.support.text_stages import build_request

ANONYMOUS_IDEA = {**FREE_IDEA, "relationship": None}
MIN_PURPOSE_PHRASE_COUNTS = {
    "choruses": 2,
    "chorus_tags": 1,
    "verse_couplets": 4,
    "subject_tercets": 1,
    "images_tercets": 1,
    "ending_tercets": 1,
    "bridge_couplets": 2,
    "outros": 1,
}


def find_theme(*stories, mood="heartfelt"):
    return find_purpose(build_request(stories=list(stories), mood=mood, **ANONYMOUS_IDEA)).theme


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
    assert find_theme(subject, mood=mood) == ThemeChoice(expected)


def test_late_keyword_is_only_the_background():
    assert find_theme("signing the contract papers in the rain").is_background


def test_second_keyword_among_the_images_confirms_a_theme():
    theme = find_theme("signing the contract papers in the rain", "puddles")
    assert theme == ThemeChoice("rain")


def test_disliked_subject_gets_no_fond_theme():
    assert find_theme("i hate coffee").name == ""


def test_subject_alone_gives_verses_about_it():
    verse = write_text(stories=["missing the last train home"], **ANONYMOUS_IDEA).split("[Chorus]")[
        0
    ]
    assert re.search("board|ticket|stairs|back yards", verse)


def test_second_verse_without_a_story_is_one_thought():
    text = write_text(stories=["night shifts at the bakery"], **ANONYMOUS_IDEA)
    assert "start of the night\nBut a sack and an empty tray\nAnd by the time" in text


def test_every_label_has_a_collection():
    labels = {label for _, rows in load_labeled_groups() for label, _ in rows}
    assert labels == set().union(*LABELS_BY_COLLECTION.values())


def test_themes_name_known_purposes():
    names = {name for theme in THEMES for name in theme.purposes.split()}
    assert names - PURPOSES.keys() == {"general"}


def test_every_theme_has_a_chorus():
    names = [theme.name for theme in THEMES]
    assert [
        name for name in names if not list_phrases("ideas/choruses", {THEME_TAG_PREFIX + name})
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
