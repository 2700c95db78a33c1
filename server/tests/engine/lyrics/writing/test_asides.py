"""Private notes to the app."""

import pytest

from keepsong.engine.lyrics.writing.assembly.avoided_themes import THEME_TAGS, find_avoided_themes
from keepsong.engine.lyrics.writing.bank.phrases import list_templates
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.tone.asides import remove_asides
from keepsong.engine.options import Occasion


@pytest.mark.parametrize(
    "aside",
    [
        "don't mention his ex",
        "pls dont say cured",
        "not sad pls he'd hate that",
        "Nothing about cake or food",
        "(no lines about growing old)",
        "leave out where he was",
        "fyi she is in a wheelchair",
        "his mom will hear this",
    ],
)
def test_aside_is_removed(aside):
    assert remove_asides(f"A quiet year. {aside}") == "A quiet year."


def test_aside_without_punctuation_is_removed():
    assert remove_asides("a trip to rome and please dont mention her ex") == "a trip to rome."


@pytest.mark.parametrize(
    "story",
    [
        "she has memory loss so keep it simple",
        "we met in a bar but leave that out",
        "The tumor is back. He doesn't know yet",
        "She lost her job. Please don't mention it.",
        "Don't bring up his age. He hates it",
        "people call her an inspiration and she loathes that so don't",
    ],
)
def test_reason_for_an_aside_is_removed_too(story):
    assert remove_asides(story) == ""


@pytest.mark.parametrize(
    "story",
    [
        "I don't say it enough but she is the best",
        "he knows nothing about cars",
        "I told her secrets nobody else knows",
        "we don't talk about Vegas",
        "she doesn't know how brilliant she is",
        "never say no to dessert",
        "she always says, keep it simple",
        'he fixed my car and said "oh, don\'t mention it"',
    ],
)
def test_story_that_resembles_an_aside_is_kept(story):
    assert remove_asides(story) == story


def test_only_an_aside_names_an_avoided_theme():
    assert find_avoided_themes(["she loves cake", "nothing religious"]) == {"avoids_religion"}


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("This is probably his last birthday. He loves jazz", "He loves jazz"),
        ("she has dementia but still sings every hymn", "she still sings every hymn"),
        ("he only has a few weeks left and I want to thank him", "I want to thank him"),
    ],
)
def test_prognosis_is_not_sung(story, expected):
    assert remove_asides(story) == expected


def test_idiom_that_resembles_a_prognosis_is_kept():
    assert remove_asides("she is dying to see Paris") == "she is dying to see Paris"


@pytest.mark.parametrize(
    ("kind", "expected"),
    [(StoryKind.WISH, "Rest."), (StoryKind.MEMORY, "Rest. No cake or candles")],
)
def test_bare_refusal_is_an_aside_only_in_the_wish(kind, expected):
    assert remove_asides("Rest. No cake or candles", kind) == expected


def test_background_of_an_aside_in_the_wish_is_removed():
    story = "He thinks the move is for two weeks. I hope he settles. Don't say goodbye"
    assert remove_asides(story, StoryKind.WISH) == "I hope he settles."


@pytest.mark.parametrize("directory", ["people", "gentle"])
@pytest.mark.parametrize("name", ["choruses", "verses", "bridge_couplets", "outros"])
@pytest.mark.parametrize("occasion", sorted(set(Occasion) - {Occasion.FREE_IDEA}))
def test_section_can_be_written_when_every_theme_is_avoided(directory, name, occasion):
    tags = {occasion, "cautious", "distant", "first_verse", *THEME_TAGS}
    assert list(list_templates(f"{directory}/{name}", tags)) != []


def test_substitute_for_an_aside_is_sung_without_its_directive():
    assert remove_asides("Don't mention him. Just say I am here") == "I am here"


@pytest.mark.parametrize("aside", ["skip the empty nest stuff", "none of the warrior talk please"])
def test_aside_that_no_pattern_lists_is_removed(aside):
    assert remove_asides(f"A quiet year. {aside}", StoryKind.WISH) == "A quiet year."


@pytest.mark.parametrize(
    "wish", ["skip a few meetings", "keep the jokes coming", "no pain, no worries"]
)
def test_wish_in_the_form_of_an_instruction_is_kept(wish):
    assert remove_asides(wish, StoryKind.WISH) == wish
