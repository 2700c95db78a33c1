"""Capitals for the names of people, places and brands that were typed in lowercase."""

from collections.abc import Sequence

from keepsong.engine.lyrics.writing.parsing.morphology import find_lemmas, is_proper_noun
from keepsong.engine.lyrics.writing.parsing.spelling import is_common_word
from keepsong.engine.lyrics.writing.parsing.vocabulary import (
    CONTENT_WORDS,
    FUNCTION_WORDS,
    GIVEN_NAMES,
    PROPER_NOUNS,
    PROPER_SPELLINGS,
    WORD_CLASSES,
)

MAX_NAME_LENGTH = max(len(name.split()) for name in PROPER_SPELLINGS)
MIN_LEXICON_NAME_LENGTH = 4  # Shorter words, such as "mir" and "ti", are more often foreign.
NAMING_VERBS = frozenset({"named", "nicknamed"})
PET_NOUNS = frozenset("bunny cat dog hamster horse kitten puppy rabbit".split())
OWNERS = WORD_CLASSES["POSSESSIVE"] | {"her"}


def merge_listed_nouns(words: Sequence[str]) -> list[str]:
    """Join each listed noun of several words into one, and spell proper nouns as listed."""
    result: list[str] = []
    start = 0
    while start < len(words):
        for end in range(min(start + MAX_NAME_LENGTH, len(words)), start, -1):
            if spelling := look_up_noun(" ".join(words[start:end])):
                break
        result.extend(spelling or [words[start]])
        start = end
    return result


def look_up_noun(text: str) -> list[str]:
    """Return the tokens of text, or an empty list if it is not a listed noun."""
    if name := PROPER_SPELLINGS.get(text.lower().replace(" 's", "'s")):
        return name.split() if name in PROPER_NOUNS["in_context"] else [name]
    return [text] if text.removesuffix("s") in CONTENT_WORDS["extra_nouns"] else []


def capitalize_names(words: Sequence[str]) -> list[str]:
    keys = ["", "", *(word.lower() for word in words), ""]
    return [
        word.capitalize() if word.islower() and is_name(*keys[index : index + 4]) else word
        for index, word in enumerate(words)
    ]


def is_name(earlier_key: str, previous_key: str, key: str, next_key: str) -> bool:
    """Return whether key is a name, given the two words before it and the one after it."""
    if key in FUNCTION_WORDS or not key.isalpha():
        return False
    if key in CONTENT_WORDS["name_titles"]:
        return next_key in GIVEN_NAMES and next_key not in CONTENT_WORDS["rarely_verbs"]
    if key == "god":
        return previous_key not in ("a", "the", "greek", "rock")
    is_relative = earlier_key in OWNERS and previous_key in CONTENT_WORDS["owner_nouns"]
    if key in GIVEN_NAMES and (is_relative or previous_key in CONTENT_WORDS["name_titles"]):
        return True
    is_named_object = earlier_key in NAMING_VERBS and previous_key in ("him", "it")
    if previous_key in NAMING_VERBS or is_named_object:
        return key not in CONTENT_WORDS["honors"]
    if earlier_key in OWNERS and previous_key in PET_NOUNS:
        return is_pet_name(key, next_key)
    is_in_lexicon = len(key) >= MIN_LEXICON_NAME_LENGTH and is_proper_noun(key)
    return not is_common_word(key) and (key in GIVEN_NAMES or is_in_lexicon)


def is_pet_name(key: str, next_key: str) -> bool:
    """Return True for "my cat pickles who", but not for "my cat snores" or "her dog treats"."""
    if next_key in ("who", "is", "was", "has"):
        return key not in CONTENT_WORDS["pet_compounds"]
    return find_lemmas(key).keys() <= {"NOUN"} and key not in CONTENT_WORDS["pet_compounds"]
