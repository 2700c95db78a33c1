import pytest

from tests.engine.lyrics.writing.helpers import TRAIT, list_statements


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("she names the snails in the garden", {"small_creatures"}),
        ("she sings to the cat", {"made_up_songs", "singing"}),
        ("she waves when she passes a dog", set()),
        ("she hugs the mailman", set()),
        ("she paints her mom's house", set()),
        ("she naps at the beach", {"sea"}),
        ("she cheats at dominoes", {"cheating"}),
        ("she never cheats at dominoes", set()),
    ],
)
def test_topic_is_what_the_main_clause_is_about(story, expected):
    [statement] = list_statements(story, TRAIT)
    assert statement.topics == expected
