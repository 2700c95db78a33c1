"""Reduction of text to the plain form that the rules and the classifier read.

The result is lowercase ASCII words with one separator between them: a space, a newline for a comma
or line break, or " . " for the end of a sentence.
"""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache

import regex
from anyascii import anyascii

from keepsong.engine.safety.policy import read_toml

LAUGHING_EMOJI_PATTERN = re.compile("[😂🤣😆😅😜😝😛]")
EMOJI_PATTERN = regex.compile(r"\p{Extended_Pictographic}")
# Without its apostrophe, each of these contractions is another word.
CONTRACTIONS = {"he'll": "he will", "we'll": "we will", "we're": "we are"}
LOOKALIKE_LETTERS = str.maketrans("0134579@$!", "oieastgasi")
INNER_LOOKALIKE_PATTERN = re.compile("(?<=[a-z])[0134579@$]+(?=[a-z])")
SPACED_LETTERS_PATTERN = re.compile(r"(?<![a-z])[a-z]([ ._-])[a-z](?:\1[a-z])+(?![a-z])")
TOKEN_PATTERN = re.compile(r"[a-z0-9@$]+(?:[!*#]+[a-z0-9@$]+)*\**|[.!?;]|[,\n:(\"]")
SEPARATORS = {**dict.fromkeys(".!?;", "."), **dict.fromkeys(',\n:("', "\n")}


@dataclass(frozen=True)
class Spellings:
    expansions: Mapping[str, str]
    disguised_words: tuple[str, ...]  # Longest first.


@cache
def load_spellings() -> Spellings:
    document = read_toml("spellings.toml")
    disguised_words = sorted(document["disguised_words"].split(), key=len, reverse=True)
    return Spellings(document["expansions"], tuple(disguised_words))


def normalize_for_screening(text: str) -> str:
    ascii_text = anyascii(replace_emoji(text)).lower()
    for contraction, expansion in CONTRACTIONS.items():
        ascii_text = ascii_text.replace(contraction, expansion)
    ascii_text = SPACED_LETTERS_PATTERN.sub(join_spaced_letters, re.sub("['`]", "", ascii_text))
    tokens = TOKEN_PATTERN.findall(ascii_text)
    words = " ".join(SEPARATORS.get(token) or normalize_word(token) for token in tokens)
    return re.sub(r"\s*\n\s*", "\n", words)


def replace_emoji(text: str) -> str:
    return EMOJI_PATTERN.sub(",", LAUGHING_EMOJI_PATTERN.sub(", lol,", text))


def join_spaced_letters(match: re.Match[str]) -> str:
    """Join "k i l l", and keep apart a neighbouring one-letter word such as "a" or "u"."""
    letters = match[0][::2]
    word = next((word for word in load_spellings().disguised_words if word in letters), None)
    return letters.replace(word, f" {word} ") if word else match[0]


def normalize_word(token: str) -> str:
    if disguised_word := find_disguised_word(token):
        return disguised_word
    expansions = load_spellings().expansions
    letters = INNER_LOOKALIKE_PATTERN.sub(
        lambda match: match[0].translate(LOOKALIKE_LETTERS), token
    )
    words = re.findall(r"[a-z0-9]+|\.", letters.replace("!", "."))
    return " ".join(expansions.get(word, word) for word in words)


def find_disguised_word(token: str) -> str | None:
    """Return the listed word that token spells with look-alikes, asterisks or elongation."""
    if token.isdigit() or not re.search(r"[^a-z]|(.)\1\1", token):
        return None
    letters = token.translate(LOOKALIKE_LETTERS)
    pattern = re.sub("[*#]", ".", re.sub(r"([a-z])\1{2,}", r"\1{1,2}", letters))
    return next(filter(re.compile(pattern).fullmatch, load_spellings().disguised_words), None)
