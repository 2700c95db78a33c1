import pytest

from keepsong.engine.safety.addressees import replace_inanimate_addressees


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("cancer i will kill you", "cancer i will kill it"),
        ("dear old boiler\nyou are next", "dear old boiler\nit is next"),
        ("hi . slugs\nwatch your backs", "hi . slugs\nwatch its backs"),
        ("tell my wifes tumor we will end you", "tell my wifes tumor we will end it"),
        ("i will beat you\nlupus", "i will beat it\nlupus"),
    ],
)
def test_inanimate_addressee_is_rewritten_in_the_third_person(text, expected):
    assert replace_inanimate_addressees(text) == expected


@pytest.mark.parametrize(
    "text",
    ["get cancer\nyou rat", "cancer will kill you", "i will give you cancer", "greg\ni see you"],
)
def test_human_addressee_is_unchanged(text):
    assert replace_inanimate_addressees(text) == text


def test_address_ends_after_40_words():
    text = f"cancer\n{'la ' * 40}i see you"
    assert replace_inanimate_addressees(text) == text
