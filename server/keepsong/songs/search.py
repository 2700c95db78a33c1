"""Title normalization for the library search."""

import unicodedata

import regex
from anyascii import anyascii

# Combining diacritics and emoji presentation selectors. Vowel signs of other scripts are kept.
IGNORED_MARK_PATTERN = regex.compile(r"[\u0300-\u036f\ufe0e\ufe0f]")
# Letters such as "ø" and punctuation such as "’" have no Unicode decomposition.
TRANSLITERATED_PATTERN = regex.compile(r"[\p{Latin}\p{Punctuation}]+")


def fold_for_search(text: str) -> str:
    """Return text without case, accents or typographic punctuation."""
    unaccented_text = IGNORED_MARK_PATTERN.sub("", unicodedata.normalize("NFKD", text))
    return TRANSLITERATED_PATTERN.sub(lambda match: anyascii(match[0]), unaccented_text).casefold()
