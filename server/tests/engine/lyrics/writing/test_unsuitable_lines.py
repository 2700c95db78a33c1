"""Bank lines that a request must not get, at any seed."""

import re

import pytest

from tests.engine.lyrics.writing.helpers import (
    MEMORIAL_WITH_STORIES,
    PARENTS,
    SISTER,
    write_versions,
)

ROMANTIC_PATTERN = r"my love\n|you and me|here's to us|take my hand|dance with me|love songs"


def find_matches(pattern, text):
    return re.findall(pattern, text, re.IGNORECASE)


def test_song_without_stories_recalls_no_event():
    assert find_matches(r"\bwe (?:were|went|had)|I remember", write_versions()) == []


@pytest.mark.parametrize("mood", ["heartfelt", "joyful", "playful"])
def test_memorial_never_celebrates(mood):
    pattern = r"!|celebrat|happy|cheer|here's to|congratul|party|holiday|applause|may you always"
    assert find_matches(pattern, write_versions(mood=mood, **MEMORIAL_WITH_STORIES)) == []


def test_singer_is_not_the_partner_of_a_couple():
    assert find_matches(ROMANTIC_PATTERN, write_versions(mood="romantic", **PARENTS)) == []


def test_romantic_mood_gives_a_son_no_romantic_lines():
    assert find_matches(ROMANTIC_PATTERN, write_versions(mood="romantic", relationship="son")) == []


def test_partner_gets_romantic_lines():
    assert find_matches(
        ROMANTIC_PATTERN, write_versions(occasion="anniversary", relationship="wife")
    )


def test_colleague_is_not_told_of_love():
    text = write_versions(relationship="boss", stories=["", "She always holds the door"])
    assert find_matches("love you", text) == []


def test_lack_gets_no_glowing_answer():
    text = write_versions(stories=["Our first flat had no heating"])
    assert find_matches(r"no heating\n.*(?:warm|shin|smil)", text) == []


def test_death_is_not_answered_as_a_fond_memory():
    text = write_versions(occasion="memorial", stories=["She died of an overdose in 2019"])
    assert find_matches(r"2019\n(?:.*\n)?.*(?:that memory|that story|that means)", text) == []


def test_shared_wish_is_not_answered_with_good_luck():
    stories = ["", "", "To see our grandchildren grow up"]
    text = write_versions(occasion="anniversary", relationship="husband", stories=stories)
    assert find_matches(r"grow up\n.*luck\b", text) == []


def test_hardship_is_never_followed_by_a_general_couplet():
    story = "We built a go kart out of a pram. He took his own life in 2021."
    text = write_versions(occasion="memorial", relationship="brother", stories=[story])
    assert find_matches(r"2021\nWhat you gave", text) == []


def test_wish_for_a_recovery_gets_no_cheerful_answer():
    text = write_versions(stories=["", "", "I hope her heart surgery goes well"], **SISTER)
    assert find_matches(r"goes well\n.*(?:tales to tell|luck|celebrat|cheer)", text) == []


def test_singer_does_not_claim_the_recipients_deed():
    text = write_versions(stories=["She pulled me up the whole of the mountain"], **SISTER)
    assert find_matches(r"I'd do it again", text) == []


def test_lack_is_not_approved_of():
    text = write_versions(stories=["", "She never thought she was clever enough"], **SISTER)
    assert find_matches(r"never stop|wouldn't change|any other way", text) == []


def test_memorial_for_a_baby_recalls_no_deeds():
    text = write_versions(occasion="memorial", relationship="baby son", stories=[])
    assert find_matches(r"stories|kindness|should call", text) == []


def test_anniversary_of_months_counts_no_years():
    text = write_versions(occasion="anniversary", relationship="boyfriend", title="Six months")
    assert find_matches(r"\byears?\b", text) == []
