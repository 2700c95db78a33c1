import pytest

from keepsong.engine.composition.rhythm.prosody import analyze_prosody
from keepsong.engine.pronunciation.model import PronouncedLine
from keepsong.engine.pronunciation.pronouncer import pronounce_line


def analyze_text(text, names=()):
    return analyze_prosody(PronouncedLine(pronounce_line(text, names=names)))


@pytest.mark.parametrize(
    ("name", "expected_index"),
    [("Tom", 0), ("Sarah", 0), ("Isabella", 2), ("Abigail", 0), ("Uncle Ray", 2), ("Mary-Kate", 2)],
)
def test_name_has_one_main_stress(name, expected_index):
    syllables = analyze_text(name, names=(name,))

    indexes = [index for index, syllable in enumerate(syllables) if syllable.is_main_name_stress]

    assert indexes == [expected_index]


@pytest.mark.parametrize(
    ("text", "expected_pattern"),
    [
        ("a friend like you", ".X.X"),
        ("I like it", ".X."),
        ("I miss you", ".X."),
        ("sing to you", "X.X"),
        ("hold on", "XX"),
        ("all of it", "X.."),
        ("a memory", ".X.X"),
        ("dear Jessica", "XX.."),
        ("of the", ".X"),
    ],
)
def test_sung_stress_depends_on_the_neighboring_words(text, expected_pattern):
    pattern = "".join("X" if syllable.is_stressed else "." for syllable in analyze_text(text))

    assert pattern == expected_pattern


def test_weak_vowels_and_function_words_are_reduced():
    syllables = analyze_text("to the happy morning")

    assert [syllable.is_reduced for syllable in syllables] == [
        True,
        True,
        False,
        False,
        False,
        True,
    ]


def test_note_holds_its_coda_and_the_next_onset():
    assert [syllable.consonant_count for syllable in analyze_text("a best friend")] == [1, 4, 2]
