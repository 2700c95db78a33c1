"""The bank lines that follow a story's own lines."""

import re

import pytest

from keepsong.engine.lyrics.writing.bank.phrases import list_wordings, load_groups
from keepsong.engine.lyrics.writing.bank.topic_index import TOPIC_COLLECTION
from tests.engine.lyrics.writing.helpers import MEMORY, PARENTS, SISTER, TRAIT, WISH, write_song

SEEDS = range(6)
MEMORIAL = {**SISTER, "occasion": "memorial"}


def list_stanza_texts(story, prompt_index, fields=SISTER):
    """Return, for each of SEEDS, the verse or the bridge that sings story."""
    stories = [""] * prompt_index + [story]
    kind = "bridge" if prompt_index == WISH else "verse"
    last_word = story.split()[-1]
    texts = [
        " / ".join(line.text for line in section.lines)
        for seed in SEEDS
        for section in write_song(seed, stories=stories, **fields).sections
        if section.kind == kind
    ]
    return [text for text in texts if last_word in text]


def count_matches(pattern, texts):
    return sum(re.search(pattern, text) is not None for text in texts)


def build_topic_pattern(situation, *topics):
    """Return a pattern for the first line of any phrase about topics in situation."""
    templates = [
        template
        for group in load_groups(TOPIC_COLLECTION)
        if group.conditions[0].present_tags.intersection(topics)
        and situation in group.conditions[1].present_tags
        for template in group.templates
    ]
    is_past = situation == "farewell"
    first_lines = [lines[0] for item in templates for lines in list_wordings(item, is_past)]
    assert first_lines
    return "|".join(map(re.escape, first_lines))


@pytest.mark.parametrize(
    ("story", "prompt_index", "tags"),
    [
        ("we went fishing at the lake", MEMORY, "memory fishing"),
        ("she makes the best pancakes", TRAIT, "trait pancakes breakfast"),
        (
            "she makes pancakes for all of the neighbors in her tiny yellow kitchen",
            TRAIT,
            "trait pancakes breakfast",
        ),
        ("she takes everything apart", TRAIT, "trait taking_apart"),
        ("I hope she opens her bakery", WISH, "wish shop_opening"),
    ],
)
def test_answer_is_about_the_story(story, prompt_index, tags):
    pattern = build_topic_pattern(*tags.split())
    assert count_matches(pattern, list_stanza_texts(story, prompt_index)) == len(SEEDS)


def test_love_of_a_dish_is_not_praised_as_cooking():
    texts = list_stanza_texts("she loves a good curry", TRAIT)
    assert texts
    assert count_matches("recipe|restaurant|chefs|cookbook|you're cooking", texts) == 0


def test_wish_in_a_memorial_is_answered_by_a_farewell():
    texts = list_stanza_texts("I hope she has a garden", WISH, MEMORIAL)
    assert count_matches(build_topic_pattern("farewell", "garden"), texts) == len(SEEDS)


def test_singer_is_not_the_receiver_of_what_a_couple_does():
    texts = list_stanza_texts("they finish each other's sentences", TRAIT, PARENTS)
    assert texts
    assert count_matches("spell it out|between the lines", texts) == 0


def test_two_stories_on_one_topic_share_no_line():
    stories = ["we made pancakes at midnight", "she makes the best pancakes"]
    for seed in SEEDS:
        sections = write_song(seed, stories=stories, **SISTER).sections
        lines = [line.text for item in sections if item.kind == "verse" for line in item.lines]
        assert len(set(lines)) == len(lines)
