import re

import pytest

from keepsong.engine.lyrics.model import SectionKind
from keepsong.engine.lyrics.writing.assembly.candidates import list_slot_names
from keepsong.engine.lyrics.writing.bank.phrases import load_groups
from keepsong.engine.lyrics.writing.prosody import count_syllables, have_similar_length, rate_rhyme
from tests.engine.lyrics.writing.helpers import (
    BROTHER,
    SISTER,
    write_song,
    write_versions,
)

STORIES = ["we got stuck in vegas", "she loves tacos", "i hope she sees the northern lights"]
PERSONAL_OCCASIONS = ["birthday", "graduation", "anniversary", "memorial", "just_because"]


def write_choruses(seed=1, **fields):
    sections = write_song(seed, **fields).sections
    choruses = (section for section in sections if section.kind is SectionKind.CHORUS)
    return [[line.text for line in chorus.lines] for chorus in choruses]


@pytest.mark.parametrize("occasion", PERSONAL_OCCASIONS)
def test_chorus_has_a_detail(occasion):
    chorus, *_ = write_choruses(occasion=occasion, stories=STORIES, **SISTER)
    assert re.search("Vegas|tacos", " ".join(chorus))


@pytest.fixture(scope="module")
def turned_choruses():
    versions = (write_choruses(seed, stories=STORIES, **SISTER) for seed in range(10))
    choruses = [last for first, _, last in versions if first != last]
    assert choruses
    return choruses


def test_last_chorus_turns_toward_the_wish(turned_choruses):
    assert all("northern lights" in " ".join(last).lower() for last in turned_choruses)


def test_turn_keeps_the_name(turned_choruses):
    assert all("Ana" in " ".join(last[:4]) for last in turned_choruses)


def test_turn_rhymes_with_the_hook(turned_choruses):
    assert all(rate_rhyme(last[1], last[3]) for last in turned_choruses)


def test_hook_has_the_name_and_no_motif():
    templates = [item for group in load_groups("people/hook_choruses") for item in group.templates]
    halves = [half for item in templates for half in re.findall(r"[^/]+/[^/]+", item)]
    hook_slots = [set(list_slot_names(half)) for half in halves if "<name>" in half]
    assert len(hook_slots) == len(templates)
    assert set().union(*hook_slots) == {"name", "age", "years", "relation", "a_relation"}


@pytest.mark.parametrize("seed", range(5))
def test_last_chorus_fits_the_tune_of_the_first(seed):
    first, _, last = write_choruses(seed, stories=STORIES, **SISTER)
    assert all(have_similar_length(*pair) for pair in zip(first, last, strict=True))


def test_chorus_repeats_nothing_from_a_hardship():
    stories = ["she brought pizza to the hospital when i had cancer"]
    choruses = [write_choruses(seed, stories=stories, **SISTER) for seed in range(10)]
    assert re.findall("pizza|hospital|cancer", str(choruses)) == []


@pytest.mark.parametrize(
    ("story", "noun"), [("i remember the kitchen", "kitchen"), ("she had some tea", "tea")]
)
def test_chorus_does_not_repeat_one_common_noun(story, noun):
    choruses = [write_choruses(seed, stories=[story], **SISTER) for seed in range(5)]
    assert noun not in re.findall(r"\w+", str(choruses))


def test_memorial_does_not_toast_a_detail():
    text = write_versions(occasion="memorial", stories=STORIES[:2], **SISTER)
    assert re.findall("here's to|cheers", text, re.IGNORECASE) == []


def test_stated_age_is_sung_in_bank_lines():
    assert "60" in write_versions(title="Ana's 60th", stories=[], **SISTER)


@pytest.mark.parametrize("seed", range(5))
def test_prop_is_sung_as_the_name_of_its_story(seed):
    chorus, *_ = write_choruses(seed, stories=["the rice cooker"], **SISTER)
    assert re.search("(story of|one about) the rice cooker", " ".join(chorus))


def test_chorus_repeats_no_side_detail_of_a_milestone():
    stories = ["the day she told me her new name and we got milkshakes"]
    choruses = [write_choruses(seed, stories=stories, **SISTER) for seed in range(5)]
    assert "milkshakes" not in str(choruses)


def test_chorus_repeats_no_habit_that_depends_on_another():
    stories = ["", "she makes brown bread every morning and gives me the heel"]
    choruses = [write_choruses(seed, stories=stories, **SISTER) for seed in range(5)]
    assert "heel" not in str(choruses)


def test_joyful_memorial_chorus_does_not_dwell_on_grief():
    fields = {"occasion": "memorial", "mood": "joyful", "stories": ["no sad songs at her funeral"]}
    choruses = [write_choruses(seed, **fields, **SISTER) for seed in range(10)]
    assert re.findall(r"(?i)\bmiss|goodnight|sing it low", str(choruses)) == []


def test_memorial_chorus_can_quote_a_saying():
    fields = {
        "occasion": "memorial",
        "stories": ["", 'she always said "mind how you go"'],
        **SISTER,
    }
    assert any(
        "mind how you go" in str(write_choruses(seed, **fields)).lower() for seed in range(3)
    )


@pytest.mark.parametrize("occasion", PERSONAL_OCCASIONS)
@pytest.mark.parametrize("name", ["Al", "Anastasia Valentina Ross"])
def test_chorus_has_room_for_the_name(occasion, name):
    chorus, *_ = write_choruses(occasion=occasion, recipient_name=name, stories=STORIES)
    assert [line for line in chorus if not 5 <= count_syllables(line) <= 13] == []


@pytest.mark.parametrize("seed", range(10))
def test_chorus_tag_repeats_no_last_word_of_its_chorus(seed):
    chorus, *_ = write_choruses(seed, stories=[], tempo="fast", **SISTER)
    last_words = [line.split()[-1] for line in chorus]
    assert len(last_words) == 6
    assert set(last_words[4:]).isdisjoint(last_words[:4])


@pytest.mark.parametrize(
    ("stories", "noun"),
    [
        (["he died in a crash", "he loved his motorbike"], "motorbike"),
        (["we went to blackpool. we hated it"], "Blackpool"),
    ],
)
def test_chorus_repeats_nothing_that_another_statement_rules_out(stories, noun):
    fields = {"occasion": "memorial", "stories": stories, **BROTHER}
    assert noun not in str([write_choruses(seed, **fields) for seed in range(5)])
