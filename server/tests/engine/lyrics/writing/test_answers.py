"""The bank lines that follow a story's own lines."""

import re

import pytest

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


@pytest.mark.parametrize(
    ("story", "prompt_index", "pattern"),
    [
        ("we went fishing at the lake", MEMORY, "water|ripples|keeper|hook|get away|the fish"),
        ("she makes the best pancakes", TRAIT, "syrup|batter|diner"),
        ("she takes everything apart", TRAIT, "screw|inventor|wire"),
        ("I hope she opens her bakery", WISH, "in line|sign|opening day|register|regular"),
    ],
)
def test_answer_is_about_the_story(story, prompt_index, pattern):
    assert count_matches(pattern, list_stanza_texts(story, prompt_index)) == len(SEEDS)


def test_story_of_several_lines_gets_an_answer_on_its_topic():
    story = "she makes pancakes for all of the neighbors in her tiny yellow kitchen"
    assert count_matches(
        "syrup|diner|stack|batter|morning|of bed|start a day", list_stanza_texts(story, TRAIT)
    ) == len(SEEDS)


def test_love_of_a_dish_is_not_praised_as_cooking():
    texts = list_stanza_texts("she loves a good curry", TRAIT)
    assert texts
    assert count_matches("recipe|restaurant|chefs|cookbook|you're cooking", texts) == 0


def test_wish_in_a_memorial_does_not_look_forward():
    texts = list_stanza_texts("I hope she has a garden", WISH, MEMORIAL)
    assert count_matches("where you are|a word from you", texts) == len(SEEDS)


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
