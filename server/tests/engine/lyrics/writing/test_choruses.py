import re

import pytest

from keepsong.engine.lyrics.model import SectionKind
from keepsong.engine.lyrics.writing.prosody import have_similar_length
from tests.engine.lyrics.writing.helpers import FREE_IDEA, SISTER, write_song, write_versions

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


def test_last_chorus_can_toast_the_wish():
    versions = [write_choruses(seed, stories=STORIES, **SISTER) for seed in range(10)]
    indexes = {
        index
        for choruses in versions
        for index, chorus in enumerate(choruses)
        if "the northern lights" in " ".join(chorus).lower()
    }
    assert indexes == {2}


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


def test_free_idea_chorus_has_its_images_and_then_its_message():
    stories = ["growing up in a small town", "cornfields, church bells", "you can always go home"]
    first, _, last = write_choruses(stories=stories, relationship=None, **FREE_IDEA)
    assert (first[2], last[2]) == ("Cornfields and church bells", "You can always go home")
