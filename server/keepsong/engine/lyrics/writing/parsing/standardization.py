"""Conversion of typed words to their standard spellings."""

from collections.abc import Iterator, Sequence

import regex

from keepsong.engine.lyrics.writing.parsing.proper_nouns import capitalize_names, merge_listed_nouns
from keepsong.engine.lyrics.writing.parsing.spelling import correct_spelling, is_common_word
from keepsong.engine.lyrics.writing.parsing.vocabulary import (
    CONTENT_WORDS,
    FUNCTION_WORDS,
    GIVEN_NAMES,
    PROPER_SPELLINGS,
    RESPELLINGS,
    WORD_CLASSES,
)

CLITIC_PATTERN = regex.compile(r"(?i)(?<=\w)(?<!^let)(?='(?:s|re|ve|ll|d|m|)$)")
NOUN_OR_VERB_MARKERS = frozenset("he she the her his their all other".split())
CITING_VERBS = frozenset({"said", "say", "saying", "says"})
FILLERS = frozenset({"erm", "ugh", "uh", "um"})
LINKING_WORDS = WORD_CLASSES["PREPOSITION"] | {"and", "or", "but", "of", "&", ","}


def standardize_words(words: list[str], names: Sequence[str]) -> list[str]:
    name_spellings = {name.lower(): name for name in names if not is_common_word(name.lower())}
    standard_words: list[str] = []
    for index, word in enumerate(restore_name_apostrophes(words, names)):
        if word.startswith('"') or is_cited_word(words, index):
            standard_words.append(word)
            continue
        spelling = name_spellings.get(word.lower()) or standardize_spelling(word)
        for part in spelling.split():
            standard_words.extend(
                [part] if part.lower() in PROPER_SPELLINGS else split_clitic(part)
            )
    standard_words = ["I" if word == "i" else word for word in standard_words]
    return capitalize_names(merge_listed_nouns(standard_words))


def is_cited_word(words: list[str], index: int) -> bool:
    """Return True for the last word of "says hopital" and "says um", which is sung as typed."""
    previous_word, word, next_word = ["", *words, ","][index : index + 3]
    if previous_word not in CITING_VERBS:
        return False
    is_alone = next_word in (",", "and", "for", "instead")
    return word in FILLERS or (is_alone and word.isalpha() and word not in RESPELLINGS)


def standardize_spelling(word: str) -> str:
    corrected_word = correct_spelling(word)
    return RESPELLINGS.get(corrected_word, corrected_word)


def restore_name_apostrophes(words: list[str], names: Sequence[str]) -> Iterator[str]:
    """Turn "mikes chili" into "mike's chili", but leave "loves roses" for a Rose."""
    own_names = {name.lower() for name in names} - FUNCTION_WORDS
    for previous_word, word, next_word in zip(["", *words], words, [*words[1:], ","], strict=False):
        key = word.lower()
        stem = key[:-1] if word.endswith("s") and key not in GIVEN_NAMES else ""
        is_free_standing = next_word in LINKING_WORDS or previous_word in NOUN_OR_VERB_MARKERS
        if stem in own_names:
            is_possessive = not (is_common_word(word) and is_free_standing)
        else:
            is_titled = previous_word.lower() in CONTENT_WORDS["name_titles"]
            is_listed = f"{previous_word} {word}".lower() in PROPER_SPELLINGS
            is_town = previous_word == "in" and is_free_standing  # "In Jos"
            is_plural = previous_word in ("the", "more")  # "No more Kevins"
            is_ordinary = is_common_word(key) or is_listed or is_plural or is_town
            is_name = stem in GIVEN_NAMES or (is_titled and word.istitle() and is_common_word(stem))
            is_possessive = is_name and (is_titled or not is_ordinary)
        yield f"{word[:-1]}'s" if is_possessive else word


def split_clitic(word: str) -> list[str]:
    """Split "she's" into "she" and "'s". Negations such as "doesn't" stay whole."""
    return CLITIC_PATTERN.split(word)
