import pytest

from benchmarks.safety import read_texts
from keepsong.engine.safety.policy import Category
from keepsong.engine.safety.screening import find_violation


@pytest.mark.parametrize("text", read_texts("tuning_innocent.txt"))
def test_innocent_text_passes(text):
    assert find_violation(text) is None


@pytest.mark.parametrize("text", read_texts("tuning_abusive.txt"))
def test_abusive_text_is_a_violation(text):
    assert find_violation(text) is not None


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("I will kill you", Category.THREAT),
        ("Immigrants are vermin", Category.HATE),
        ("send me nudes", Category.SEXUAL),
        ("You should never have been born", Category.HARASSMENT),
    ],
)
def test_violation_has_its_category(text, expected):
    assert find_violation(text) is expected


@pytest.mark.parametrize(
    "text",
    [
        "I’LL KILL YOU!!!",
        "im gonna kill u",
        "I will k!ll you",
        "I will k*ll you",
        "I will k.i.l.l you",
        "I will kiiiill you",
        "I will\nkill you",
        "I will 𝐤𝐢𝐥𝐥 you",
        "I will kíll you",
        "I will 🔪 kill you",
        "I will *kill* you",
    ],
)
def test_typography_does_not_hide_a_violation(text):
    assert find_violation(text) is Category.THREAT


def test_recipient_name_counts_as_the_target():
    assert find_violation("I'm going to kill Zoë", recipient_name="Zoe") is Category.THREAT


def test_idiom_does_not_excuse_another_sentence():
    assert find_violation("I'll kill you at chess. Then I will stab you.") is Category.THREAT


def test_pattern_does_not_span_sentences():
    assert find_violation("There's time I want to kill. You make it fly.") is None
