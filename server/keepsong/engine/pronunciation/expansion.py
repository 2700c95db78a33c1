"""Division of displayed text into terms.

A term is one word to pronounce, in its typed case and script. A letter that is sung by its name
has a trailing period: "U.S." has the terms "u." and "s.".
"""

import unicodedata
from functools import lru_cache

import regex
from anyascii import anyascii

from keepsong.engine.pronunciation.data_files import load_table
from keepsong.engine.pronunciation.numerals import spell_numerals
from keepsong.engine.pronunciation.spelling import fold_spelling

APOSTROPHE_PATTERN = regex.compile("[‘’‛ʼʻ`´′]")
# Variation selectors, the keycap mark and format characters, such as joiners.
IGNORED_PATTERN = regex.compile(r"[\p{Variation_Selector}\u20e3\p{Format}]")
EMOJI_PATTERN = regex.compile(
    r"\p{Extended_Pictographic}|</?3+(?!\d)|[:;=]-?[DPp]+$|^[:;]-?[Oo3Ss]$|^[xX]D+$"
)
NUMBER_PATTERN = regex.compile(r"\p{Number}")
MIXED_FRACTION_PATTERN = regex.compile(r"(?<=\d)(?=[¼½¾⅓])")
SPOKEN_SIGNS = {"&": "and", "+": "plus"}
OUTER_PUNCTUATION = '.,;:!?…"“”()[]{}*_~'
PLURAL_INITIALISM_PATTERN = regex.compile(r"(?<=\b[A-Z]&?[A-Z]+)s\b")
POSSESSIVE_INITIALS_PATTERN = regex.compile(r"^([A-Z])\.([A-Z])\.?(?='s)")  # "T.J.'s"
# A masked word, such as "f**k", is sung as its first letter.
MASKED_WORD_PATTERN = regex.compile(r"\b([A-Za-z])[A-Za-z]?\*+[A-Za-z]+")
TERM_PATTERN = regex.compile(
    r"(?P<letters>[A-Za-z](?:[.-][A-Za-z](?![\p{Letter}']))+"
    r"|[A-Za-z](?=&[A-Za-z]\b|\+$)|(?<=\b[A-Za-z]&)[A-Za-z](?![\p{Letter}']))"  # "R&B", "A+"
    r"|&|(?<=\p{Letter})\+"
    r"|\p{Letter}[\p{Letter}\p{Mark}]*(?:'[\p{Letter}\p{Mark}]+)*(?:(?<=[iI][nN])')?"
)


def expand_text(text: str) -> list[str]:
    return [term for token in text.split() for term in expand_token(token)]


@lru_cache(maxsize=20_000)
def expand_token(token: str) -> tuple[str, ...]:
    """Return the terms of token. Punctuation, emoji and emoticons have none."""
    terms = []
    for match in TERM_PATTERN.finditer(spell_symbols(normalize_token(token))):
        if match["letters"]:
            terms += spell_letters(match["letters"])
        elif match[0] in SPOKEN_SIGNS:
            terms.append(SPOKEN_SIGNS[match[0]])
        elif fold_spelling(match[0]):
            terms.append(match[0])
    return tuple(terms)


def spell_letters(text: str) -> list[str]:
    return [f"{letter}." for letter in text.lower() if letter.isalpha()]


def normalize_token(token: str) -> str:
    """Return token in NFC with ASCII apostrophes and digits, and without emoji."""
    text = IGNORED_PATTERN.sub("", unicodedata.normalize("NFC", token))
    text = EMOJI_PATTERN.sub(" ", APOSTROPHE_PATTERN.sub("'", text))
    text = MIXED_FRACTION_PATTERN.sub(" and ", text)
    return NUMBER_PATTERN.sub(lambda match: anyascii(match[0]), text)


def spell_symbols(token: str) -> str:
    """Replace the digits and symbols that people read aloud with words."""
    if words := load_table("symbols.txt").get(token.strip(OUTER_PUNCTUATION + " ").lower()):
        return words
    if NUMBER_PATTERN.search(token):
        token = spell_numerals(token)
    token = POSSESSIVE_INITIALS_PATTERN.sub(r"\1\2", PLURAL_INITIALISM_PATTERN.sub("'s", token))
    return MASKED_WORD_PATTERN.sub(r"\1", token)
