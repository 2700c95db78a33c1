"""Whole songs, for the kinds of request that song makers get wrong."""

import pytest

from benchmarks.lyrics_measures import list_lines, pair_lines
from keepsong.engine.lyrics.model import SectionKind
from keepsong.engine.lyrics.writing.prosody import rate_rhyme
from keepsong.engine.lyrics.writing.writer import write_name_line
from keepsong.engine.options import Occasion
from tests.engine.lyrics.writing.helpers import (
    MEMORIAL_WITH_STORIES,
    SISTER,
    write_song,
    write_text,
    write_versions,
)
from tests.support.text_stages import build_request

RUN_ON_STORY = (
    "we drove to wales in his old van it broke down twice he fixed it with duct tape then we ate "
    "chips on the beach and a seagull stole his sausage i laughed so hard i cried he still talks "
    "about it every christmas and says that bird owes him money we slept in a tent that leaked all "
    "night and in the morning he made bacon sandwiches on a tiny stove it was the best weekend of "
    "my life and ill never forget it and on the way home we sang along to the radio until the "
    "battery died outside of cardiff"
)
PETS = ("gecko", "ferret", "toucan")


def join_lines(lyrics):
    return " ".join(list_lines(lyrics)).lower()


def test_story_is_sung_to_the_recipient():
    story = "She bakes bread every Sunday and her kitchen smells like cinnamon"
    lines = list_lines(write_song(stories=[story]))
    assert {"You bake bread every Sunday", "And your kitchen smells like cinnamon"} <= set(lines)


def test_pet_keeps_its_pronoun():
    song = write_song(stories=["her dog Rex hates the mailman, he barks all day"], **SISTER)
    assert "he barks all day" in join_lines(song)


def test_list_with_emoji_becomes_a_whole_sentence():
    text = join_lines(write_song(stories=["loves fishing, bad jokes, bbq 🎣😂"]))
    assert "you love fishing bad jokes and bbq" in text.replace(",", "")


def test_run_on_story_is_broken_between_clauses():
    lines = list_lines(write_song(recipient_name="Dad", stories=[RUN_ON_STORY]))
    assert {"We drove to Wales in your old van", "Then we ate chips on the beach"} <= set(lines)


def test_story_in_capitals_gives_the_same_song():
    assert write_song(stories=[RUN_ON_STORY.upper()]) == write_song(stories=[RUN_ON_STORY])


def test_stories_are_told_in_order():
    stories = ["We met in a laundromat", "She juggles lemons", "I hope she sees a volcano"]
    text = write_text(stories=stories)
    assert text.index("laundromat") < text.index("lemons") < text.index("volcano")


def test_three_full_stories_each_keep_a_detail():
    stories = [f"She keeps a giant purple {pet} in her attic. {RUN_ON_STORY}"[:500] for pet in PETS]
    text = write_text(stories=stories, tempo="slow")
    assert [pet for pet in PETS if pet not in text] == []


def test_numbers_and_abbreviations_are_displayed_as_typed():
    text = write_text(stories=["Born 1987, a '90s kid, her 21st, Dr. Lee, 5 & 6"])
    assert [item for item in ("1987", "'90s", "21st", "Dr. Lee", "5 & 6") if item not in text] == []


@pytest.mark.parametrize("occasion", Occasion)
@pytest.mark.parametrize("name", ["Al", "José", "美玲", "Great Aunt Wilhelmina"])
def test_chorus_has_the_name(occasion, name):
    song = write_song(occasion=occasion, recipient_name=name, stories=["a day at the fair"])
    assert name in " ".join(list_lines(song, SectionKind.CHORUS))


def test_memorial_tells_its_stories_in_the_past_tense():
    text = join_lines(write_song(**MEMORIAL_WITH_STORIES))
    assert "you died of cancer in may" in text
    assert "you loved opera" in text


def test_month_of_the_date_can_open_the_song():
    assert "March" in write_versions(event_date="2027-03-14")


def test_same_seed_gives_the_same_song():
    assert write_song(seed=7, **MEMORIAL_WITH_STORIES) == write_song(
        seed=7, **MEMORIAL_WITH_STORIES
    )


def test_new_seed_gives_mostly_new_lines():
    first, second = (set(list_lines(write_song(seed))) for seed in (1, 2))
    assert len(first & second) < len(first) / 2


def test_hint_does_not_change_the_words():
    hints = [{"name": "Siobhan", "hint": "see-oh-ba-HAN"}]
    assert write_song(pronunciations=hints) == write_song()


@pytest.mark.parametrize(
    ("occasion", "name", "expected"),
    [
        ("birthday", "Siobhan", "Happy birthday, Siobhan"),
        ("memorial", "Siobhan", "I remember you, Siobhan"),
        ("birthday", "Oaxaca", "I'm singing of Oaxaca"),
    ],
)
def test_name_line_suits_the_occasion_and_the_name(occasion, name, expected):
    assert write_name_line(build_request(occasion=occasion), name).text == expected


@pytest.mark.parametrize("seed", range(5))
def test_no_bank_line_interrupts_a_sentence(seed):
    song = write_song(seed, stories=["She laughs before the punchline and always burns the toast"])
    assert "before the punchline and you always burn the toast" in join_lines(song)


def test_emphatic_reflexive_stays_in_its_relative_clause():
    song = write_song(stories=["She met me at the airport with a sign she made herself"], **SISTER)
    assert "With a sign you made yourself" in list_lines(song)


def test_three_story_lines_without_a_rhyme_end_with_a_rhyming_quatrain():
    story = "She drove us to the island. She bought a giant orange. She ate it in the harbor."
    verse = write_song(stories=[story], **SISTER).sections[0]
    *_, last_pair = pair_lines([line.text for line in verse.lines])
    assert rate_rhyme(*last_pair)


@pytest.mark.parametrize("occasion", [item for item in Occasion if item is not Occasion.FREE_IDEA])
@pytest.mark.parametrize("relationship", ["", "wife", "parents", "dog", "son", "boss"])
def test_song_without_stories_has_two_different_verses(occasion, relationship):
    song = write_song(occasion=occasion, relationship=relationship or None, stories=[])
    assert len(set(list_lines(song, SectionKind.VERSE))) >= 8
