"""Comparison forms and classes of written words."""

import re
from functools import lru_cache

import regex
from anyascii import anyascii

from keepsong.engine.pronunciation.data_files import load_word_set

# Styled letters, such as mathematical bold, have the script Common.
NON_LATIN_LETTER_PATTERN = regex.compile(r"(?![\p{Latin}\p{Common}])\p{Letter}")
CLITIC_PATTERN = regex.compile(r"(.+?)('(?:s|ll|d|ve|re))?'?", regex.IGNORECASE)


@lru_cache(maxsize=20_000)
def fold_spelling(word: str) -> str:
    """Return word as lowercase ASCII letters and inner apostrophes. The result may be empty."""
    return re.sub("[^a-z']", "", anyascii(word).lower()).strip("'")


def split_clitic(word: str) -> tuple[str, str]:
    """Split "Niamh's" into ("Niamh", "'s"). The clitic is empty if word has none."""
    match = CLITIC_PATTERN.fullmatch(word)
    return (match[1], (match[2] or "").lower()) if match else (word, "")


def build_name_key(word: str) -> str:
    """Return a key that is equal for variants in case, accents, apostrophes and clitics."""
    stem, _ = split_clitic(word)
    return fold_spelling(stem).replace("'", "")


def has_non_latin_letter(text: str) -> bool:
    return NON_LATIN_LETTER_PATTERN.search(text) is not None


def is_function_word(spelling: str) -> bool:
    return spelling in load_word_set("function_words.txt")


def is_common_word(spelling: str) -> bool:
    return is_function_word(spelling) or spelling in load_word_set("common_words.txt")


@lru_cache(maxsize=20_000)
def is_common_word_form(spelling: str) -> bool:
    """Return whether spelling is a common word or a regular inflection of one."""
    stem = re.sub("(?<=...)(ing|ed|es|'s|s|ly|er|est)$", "", spelling)
    if stem == spelling:
        return is_common_word(spelling)
    undoubled_stem = re.sub(r"(.)\1$", r"\1", stem)
    candidates = (spelling, stem, f"{stem}e", undoubled_stem, re.sub("i$", "y", stem))
    return any(map(is_common_word, candidates))
