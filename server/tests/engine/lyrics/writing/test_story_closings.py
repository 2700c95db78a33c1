"""The forms of the bank lines around a story."""

import re

import pytest

from keepsong.engine.lyrics.writing.bank.phrases import list_templates, list_wordings, load_groups
from keepsong.engine.lyrics.writing.prosody import rate_rhyme
from tests.engine.lyrics.writing.helpers import MEMORY, SISTER, TRAIT, WISH, write_song

SEEDS = range(4)


def list_story_sections(story, prompt_index):
    """Return, for each of SEEDS, the lines of the verse or the bridge that sings story."""
    stories = [""] * prompt_index + [story]
    sections = [
        tuple(line.text for line in section.lines)
        for seed in SEEDS
        for section in write_song(seed, stories=stories, **SISTER).sections
        if section.kind in ("verse", "bridge")
    ]
    story_ending = " ".join(story.split()[-2:])
    return [lines for lines in sections if story_ending in " ".join(lines)]


def list_collection_wordings(collection):
    templates = [template for group in load_groups(collection) for template in group.templates]
    return {lines for template in templates for lines in list_wordings(template, False)}


@pytest.mark.parametrize(
    ("story", "prompt_index"),
    [("she guessed it that day", MEMORY), ("I hope she gets a tray", WISH)],
)
def test_one_line_story_without_a_topic_is_answered_by_one_tercet(story, prompt_index):
    tercets = list_collection_wordings("people/tercets")
    sections = list_story_sections(story, prompt_index)
    assert [lines[1:] in tercets for lines in sections] == [True] * len(SEEDS)


def test_intro_rhymes_with_a_story_line_whose_topic_has_only_couplets():
    sections = list_story_sections("you carry cardamom in your purse", TRAIT)
    assert {lines[1] for lines in sections} == {"You carry cardamom in your purse"}
    assert all(rate_rhyme(*lines[:2]) for lines in sections)


@pytest.mark.parametrize("kind", ["memory", "trait"])
def test_answer_after_a_remark_does_not_start_with_it(kind):
    templates = list_templates(f"answers/{kind}", {kind, "pleasant", "remarked"})
    lines = [list_wordings(template, False)[0][0] for template, _ in templates]
    assert lines
    assert [line for line in lines if re.match(r"(And )?it\b", line, re.IGNORECASE)] == []
