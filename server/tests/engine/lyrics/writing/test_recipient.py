import pytest

from keepsong.engine.lyrics.writing.stories.recipient import clean_name, describe_recipient
from tests.support.text_stages import build_request


@pytest.mark.parametrize(
    ("typed_name", "expected"),
    [
        ("maya", "Maya"),
        ("GRANDPA JOE", "Grandpa Joe"),
        ("DJ", "DJ"),
        ("DeShawn", "DeShawn"),
        ("Mum ❤️", "Mum"),
        ("my mum", "Mum"),
        ("tom n anna", "Tom and Anna"),
        ("Robert (Bob)", "Robert"),
        ("美玲", "美玲"),
    ],
)
def test_name_is_cleaned_for_singing(typed_name, expected):
    assert clean_name(typed_name) == expected


@pytest.mark.parametrize(
    ("relationship", "expected"),
    [
        ("My Wife", "partner"),
        ("bf", "partner"),
        ("ex-husband", None),
        ("business partner", None),
        ("my wife's sister", "relative"),
        ("my brother's wife", "relative"),
        ("little bro", "sibling"),
        ("our dog", "pet"),
        ("boss", None),
    ],
)
def test_bond_follows_the_relationship(relationship, expected):
    assert describe_recipient(build_request(relationship=relationship)).bond == expected
