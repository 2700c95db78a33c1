import pytest

from keepsong.engine.lyrics.writing.stories.analysis import analyze_stories
from keepsong.engine.lyrics.writing.stories.recipients.recipient import describe_recipient
from tests.engine.lyrics.writing.helpers import BROTHER, FirstChoiceStream, list_statements
from tests.support.text_stages import build_request


@pytest.mark.parametrize(
    ("memory", "wish", "expected"),
    [
        ("his mum died in May", "she would be so proud", "your mum would be so proud"),
        ("his dad died in May", "he would be proud of him", "your dad would be proud of you"),
        ("he met Sara at my party", "I hope she says yes", "I hope Sara says yes"),
    ],
)
def test_pronoun_for_a_person_of_an_earlier_story_is_named(memory, wish, expected):
    request = build_request(stories=[memory, "", wish], **BROTHER)
    stories = analyze_stories(request, describe_recipient(request), FirstChoiceStream())
    assert [statement.text for statement in stories[-1]] == [expected]


def test_statements_between_a_pronoun_and_its_antecedent_are_linked():
    story = "We went to the fair. My uncle won a fish. The rain came pouring. He lost a slipper"
    assert [item.needs_previous for item in list_statements(story)] == [False, False, True, True]


def test_pronoun_with_an_antecedent_in_its_own_statement_needs_no_other():
    story = "We went to the fair. She won a goldfish by staring at it"
    assert not list_statements(story)[-1].needs_previous
