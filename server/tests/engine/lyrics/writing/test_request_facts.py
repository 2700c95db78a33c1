import pytest

from keepsong.engine.lyrics.writing.assembly.request_facts import find_circumstances, find_relation
from keepsong.engine.lyrics.writing.assembly.stated_counts import find_count
from keepsong.engine.lyrics.writing.stories.recipients.recipient import describe_recipient
from tests.support.text_stages import build_request


def find_request_count(**fields):
    request = build_request(**{"title": "My song", "recipient_name": "Ana", **fields})
    return find_count(request, describe_recipient(request))


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("she's turning 40", "40"),
        ("We bake. Ana is turning 6.", "6"),
        ("Happy 90th!", "90"),
        ("he's 4 today", "4"),
        ("her son is turning 5", ""),
        ("when she was turning 7 we moved", ""),
        ("I hope she retires before she turns 60", ""),
        ("she is turning 3 sheds into studios", ""),
        ("we went to Galway for her 21st", ""),
        ("she's turning 40. happy 41st", ""),
    ],
)
def test_age_is_the_recipients_on_this_birthday(story, expected):
    assert find_request_count(occasion="birthday", stories=[story]) == expected


@pytest.mark.parametrize(
    ("title", "expected"), [("Mum's 60th", "60"), ("30th birthday", "30"), ("March 14th", "")]
)
def test_title_can_state_the_age(title, expected):
    assert find_request_count(occasion="birthday", title=title, stories=[]) == expected


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("we've been married for 12 years", "12"),
        ("25 years together", "25"),
        ("we were together for 3 years before we married", ""),
        ("we met 50 years ago", ""),
    ],
)
def test_year_count_is_that_of_this_anniversary(story, expected):
    assert find_request_count(occasion="anniversary", stories=[story]) == expected


@pytest.mark.parametrize(
    ("name", "relationship", "expected"),
    [
        ("Ana", "my big sister", "sister"),
        ("Ana", "Coach", "coach"),
        ("Ana", "ex wife", ""),
        ("Ana", "my brother's wife", ""),
        ("Ana", "mother in law", ""),
        ("Mum", "daughter", ""),
    ],
)
def test_relation_is_true_after_my(name, relationship, expected):
    request = build_request(recipient_name=name, relationship=relationship)
    assert find_relation(describe_recipient(request)) == expected


@pytest.mark.parametrize(
    ("story", "expected"),
    [("she takes her teddy everywhere", {"young"}), ("she took her teddy to college", set())],
)
def test_cue_of_childhood_counts_only_without_a_cue_of_adulthood(story, expected):
    assert find_circumstances(build_request(stories=[story])) == expected
