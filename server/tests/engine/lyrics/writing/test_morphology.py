import pytest

from keepsong.engine.lyrics.writing.parsing.lexicon import create_token
from keepsong.engine.lyrics.writing.parsing.morphology import inflect_verb


@pytest.mark.parametrize(
    ("word", "expected"),
    [("found", "finding"), ("saw", "seeing"), ("fell", "falling"), ("wound", "winding")],
)
def test_past_form_is_inflected_as_its_common_verb(word, expected):
    assert inflect_verb(word, "past", "ing") == expected


@pytest.mark.parametrize("word", ["found", "saw", "fell", "ground"])
def test_past_form_is_never_read_as_a_rare_present_verb(word):
    assert "VERB.p" not in {reading.category for reading in create_token(word).readings}


@pytest.mark.parametrize("word", ["", "s", "'s"])
def test_word_without_a_stem_is_not_inflected(word):
    assert inflect_verb(word, "s", "past") == word


def test_unknown_verb_loses_its_whole_suffix():
    assert inflect_verb("beatboxes", "s", "p") == "beatbox"
