from collections import Counter
from string import ascii_lowercase

import pytest

from keepsong.engine.pronunciation.context import ABBREVIATION_RULES, load_homographs
from keepsong.engine.pronunciation.data_files import load_table, load_word_set, read_rows, read_toml
from keepsong.engine.pronunciation.english import look_up_word
from keepsong.engine.pronunciation.model import CONSONANTS, VOWELS
from keepsong.engine.pronunciation.name_rules import load_languages
from keepsong.engine.pronunciation.phones import build_syllables, split_phones
from keepsong.engine.pronunciation.spelling import is_common_word
from keepsong.engine.pronunciation.terms import look_up_name

NAME_FILES = ["ambiguous_names.txt", "names.txt"]


@pytest.mark.parametrize(
    "file_name",
    [*NAME_FILES, "abbreviations.txt", "symbols.txt", "titles.txt", "units.txt", "words.txt"],
)
def test_table_keys_are_unique(file_name):
    counts = Counter(key for row in read_rows(file_name) for key in row.split(": ")[0].split())
    assert [key for key, count in counts.items() if count > 1] == []


def test_data_files_contain_only_known_phones():
    transcriptions = [
        *load_table("words.txt").values(),
        *read_toml("respelling_rules.toml").values(),
        *(rule.get("transcription", "") for rule in read_toml(ABBREVIATION_RULES)["rules"]),
        *(rule.transcription for rules in load_homographs().values() for rule in rules),
        *(phones for language in load_languages().values() for phones in language.rules.values()),
    ]
    assert set(split_phones(" ".join(transcriptions).replace("/", " "))) <= VOWELS | CONSONANTS


@pytest.mark.parametrize("file_name", NAME_FILES)
def test_listed_names_have_the_syllables_and_stress_of_their_respelling(file_name):
    mismatches = [
        name
        for name, respelling in load_table(file_name).items()
        if [syllable.is_stressed for syllable in build_syllables(look_up_name(name, file_name))]
        != [segment.isupper() for segment in respelling.split("-")]
    ]
    assert mismatches == []


def test_no_listed_name_replaces_a_common_word():
    assert list(filter(is_common_word, load_table("names.txt"))) == []


def test_function_words_and_letters_have_transcriptions():
    spellings = [
        *load_word_set("function_words.txt"),
        *(f"{letter}." for letter in ascii_lowercase),
    ]
    assert [spelling for spelling in spellings if not look_up_word(spelling)] == []


@pytest.mark.parametrize("transcription", ["", "s t", "q aa1"])
def test_invalid_transcription_is_an_error(transcription):
    with pytest.raises(ValueError, match="no vowel or an unknown phone"):
        build_syllables(transcription)
