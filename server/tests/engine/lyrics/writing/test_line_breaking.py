import pytest

from keepsong.engine.lyrics.writing.assembly.line_breaking import list_layouts
from tests.engine.lyrics.writing.helpers import WISH, list_statements


def list_breakings(story):
    """Return every layout that the planner can choose for the first statement of story."""
    return [" / ".join(layout.lines) for layout in list_layouts(list_statements(story)[0])]


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        (
            "all nighters in the library living off ramen and red bull",
            "I remember all nighters in the library / living off ramen and Red Bull",
        ),
        (
            "we drove to Maine all night even though the heater was broken",
            "we drove to Maine all night / even though the heater was broken",
        ),
        (
            "I wish she could have met my daughter. She has her eyes",
            "I wish you could have met my daughter / she has your eyes",
        ),
    ],
)
def test_line_breaks_between_phrases(story, expected):
    assert expected in list_breakings(story)


def test_short_line_is_preferred_to_a_break_after_an_article():
    story = "We hope she finds a good engineering job close to home"
    assert list_breakings(story) == ["we hope you find / a good engineering job close to home"]


def test_no_layout_joins_the_end_of_a_clause_to_the_next():
    story = "Grandad taught me to play gin rummy at the kitchen table and never let me win"
    assert all(text.endswith("/ and never let me win") for text in list_breakings(story))


@pytest.mark.parametrize(
    ("story", "phrase"),
    [
        (
            "We've had two layoffs and a kitchen remodel since then and I'd do it again",
            "since then",
        ),
        ("The last night in our childhood home before it gets sold", "childhood home"),
        ("I wish somebody would look after her the way she looks after us", "the way you"),
        ("I admire the way she looks after her little brother", "look after"),
        ("We slow danced in the garage the night before she shipped out", "the night before"),
        ("She fell asleep ten minutes into the movie that she picked", "ten minutes into"),
        ("We finally had a long, quiet holiday without the children", "long, quiet holiday"),
    ],
)
def test_fixed_phrase_stays_on_one_line(story, phrase):
    assert {phrase in breaking for breaking in list_breakings(story)} == {True}


def test_short_remainder_does_not_get_a_line_of_its_own():
    statement = list_statements("We finished it on my phone in a Waffle House")[0]
    best_layout = min(list_layouts(statement), key=lambda layout: layout.cost)
    assert best_layout.lines == ("we finished it on my phone in a Waffle House",)


def test_list_item_is_set_apart_from_a_preceding_time_phrase():
    (statement,) = list_statements("a fresh start after the fire and some peace", WISH)
    assert statement.text.endswith("after the fire, and some peace")
