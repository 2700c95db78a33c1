import pytest

from keepsong.engine.lyrics.writing.assembly.line_breaking import list_layouts
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from tests.engine.lyrics.writing.helpers import MEMORY, TRAIT, list_statements


@pytest.mark.parametrize(
    ("story", "is_hardship"),
    [
        ("she sat with me through chemo", True),
        ("she came over when i lost my dad", True),
        ("we lost her in january", True),
        ("she lost her keys again", False),
        ("she is scared of spiders", False),
        ("she told me by accident", False),
        ("she passed her exams", False),
        ("we nearly died laughing", False),
        ("she flooded the bathroom", False),
    ],
)
def test_hardship_is_recognized(story, is_hardship):
    [statement] = list_statements(story)
    assert ("hardship" in statement.tones) is is_hardship


def test_hardship_applies_to_every_event_of_its_story():
    statements = list_statements("She had a stroke in June. We sat in the garden for weeks.")
    assert [statement.topics for statement in statements] == [{"hardship"}, {"hardship"}]


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("she bakes for everyone", {"baking"}),
        ("she hates baking so much", set()),
        ("she adopted Biscuit", set()),
        ("she trains every day", set()),
    ],
)
def test_topic_needs_an_affirmed_keyword_in_its_usual_sense(story, expected):
    [statement] = list_statements(story, TRAIT)
    assert statement.topics == expected


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("she taught me to swim", {"lesson"}),
        ("she lent me her trumpet", {"favor"}),
        ("she made me wait for hours", set()),
        ("my uncle taught me to swim", set()),
        ("we met on a ferry", {"meeting"}),
        ("we met Santa at the mall", set()),
    ],
)
def test_kind_of_event_is_recognized(story, expected):
    [statement] = list_statements(story)
    assert statement.tones & {"lesson", "favor", "meeting"} == expected


def test_trait_in_the_memory_field_is_answered_as_a_trait():
    [statement] = list_statements("she bakes bread every sunday", MEMORY)
    assert statement.kind is StoryKind.TRAIT


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        (
            "she read to the chickens every night until they fell asleep",
            ("you read to the chickens every night", "until they fell asleep"),
        ),
        (
            "she built a little wooden boat in the middle of the kitchen",
            ("you built a little wooden boat", "in the middle of the kitchen"),
        ),
    ],
)
def test_long_statement_breaks_at_its_strongest_boundary(story, expected):
    [statement] = list_statements(story)
    assert min(list_layouts(statement), key=lambda layout: layout.cost).lines == expected
