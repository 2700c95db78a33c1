"""The forms of the bank lines around a story."""

import re

import pytest

from keepsong.engine.lyrics.writing.assembly.catalog import PhraseCatalog
from keepsong.engine.lyrics.writing.assembly.song_context import build_song_context
from keepsong.engine.lyrics.writing.assembly.stanza_phrases import StanzaPhrases
from keepsong.engine.lyrics.writing.assembly.story_closings import (
    list_rhyming_intro_closings,
    list_story_closings,
)
from keepsong.engine.lyrics.writing.bank.phrases import list_templates, list_wordings, load_groups
from keepsong.engine.lyrics.writing.prosody import rate_rhyme
from keepsong.engine.lyrics.writing.stories.recipients.recipient import describe_recipient
from tests.engine.lyrics.writing.helpers import MEMORY, SISTER, WISH, list_statements, write_song
from tests.support.text_stages import build_request

SEEDS = range(4)


def build_phrases(memory):
    request = build_request(stories=[memory], **SISTER)
    statements = list_statements(memory)
    context = build_song_context(request, describe_recipient(request), [statements])
    return StanzaPhrases(statements, PhraseCatalog(context))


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


def test_rhyming_intros_rhyme_with_the_first_story_line():
    lines = ("You guessed it that day", "Before anybody else did", "And we won")
    (closing,) = list_rhyming_intro_closings(lines, build_phrases("she guessed it that day"))
    assert closing.intros
    assert all(rate_rhyme(*intro.lines, lines[0]) for intro in closing.intros)


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("You guessed it that day", True),
        ("I can picture it now, that day", False),
        ("Here's how it began, that day", False),
    ],
)
def test_story_line_gets_an_intro_unless_it_introduces_itself(line, expected):
    phrases = build_phrases("she guessed it that day")
    closings = list_story_closings((line, "And we won"), phrases, starts_story=True)
    assert any(closing.has_intro for closing in closings) is expected


@pytest.mark.parametrize("kind", ["memory", "trait"])
def test_answer_after_a_remark_does_not_start_with_it(kind):
    templates = list_templates(f"answers/{kind}", {kind, "pleasant", "remarked"})
    lines = [list_wordings(template, False)[0][0] for template, _ in templates]
    assert lines
    assert [line for line in lines if re.match(r"(And )?it\b", line, re.IGNORECASE)] == []


def test_rhyming_intro_and_one_answer_rhyme_four_story_lines():
    lines = (
        "You guessed it that day",
        "Before anybody else did",
        "And you were right",
        "And we won",
    )
    (closing,) = list_rhyming_intro_closings(lines, build_phrases("she guessed it that day"))
    assert any(rate_rhyme(*answer.lines, lines[2]) for answer in closing.phrases)
