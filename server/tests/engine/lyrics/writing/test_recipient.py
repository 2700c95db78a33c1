import pytest

from keepsong.engine.lyrics.writing.stories.recipients.recipient import describe_recipient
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
        ("my wife", "my wife"),
        ("The Girls", "my girls"),
        ("my best friend jo", "Jo"),
        ("my uncle Ray", "Uncle Ray"),
        ("Sarah, my wife", "Sarah"),
        ("Her name is Sarah", "Sarah"),
        ("Elizabeth but we call her Lizzie", "Lizzie"),
        ('Robert "Bob" Jones', "Bob"),
        ("Tran My Linh", "Tran My Linh"),
    ],
)
def test_name_is_cleaned_for_singing(typed_name, expected):
    assert describe_recipient(build_request(recipient_name=typed_name)).name == expected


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
        ("she's my granddaughter", "child"),
        ("wife and best friend", "partner"),
        ("other half", "partner"),
        ("friend from work", "friend"),
        ("bonus mom", "parent"),
        ("dog walker", None),
        ("our nanny", None),
        ("mother of my children", None),
    ],
)
def test_bond_follows_the_relationship(relationship, expected):
    assert describe_recipient(build_request(relationship=relationship)).bond == expected


def test_name_field_can_state_the_relationship():
    request = build_request(recipient_name="Sarah (my wife)", relationship=None)
    assert describe_recipient(request).bond == "partner"


@pytest.mark.parametrize(
    ("name", "relationship", "expected"),
    [
        ("Dave", "I'm his daughter", "parent"),
        ("Dad", "daughter", "parent"),
        ("Oliver", "proud grandma", "child"),
        ("Oliver", "mom", "child"),
        ("Alex", "wife", "partner"),
    ],
)
def test_singers_own_role_is_inverted(name, relationship, expected):
    request = build_request(recipient_name=name, relationship=relationship, stories=["He sings"])
    recipient = describe_recipient(request)
    assert (recipient.bond, recipient.gender == "female") == (expected, False)


def test_mutual_relationship_with_one_name_is_one_person():
    recipient = describe_recipient(build_request(recipient_name="Jo", relationship="best friends"))
    assert (recipient.is_plural, recipient.relationship) == (False, ("best", "friend"))


def test_free_idea_for_the_singer_has_no_name():
    request = build_request(recipient_name="myself", occasion="free_idea")
    assert describe_recipient(request).name == ""


@pytest.mark.parametrize(
    ("name", "relationship", "expected"),
    [
        ("Tom and Ana", "family", True),
        ("the Smiths", "neighbors", True),
        ("Tom, Ana and Jo", "friends", False),
        ("Book club", "friends", False),
        ("the girls", "friends", False),
        ("Ana", "friend", False),
    ],
)
def test_only_two_people_are_a_couple(name, relationship, expected):
    request = build_request(recipient_name=name, relationship=relationship)
    assert describe_recipient(request).is_couple is expected
