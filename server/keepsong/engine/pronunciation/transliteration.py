"""Romanization of words in other scripts, with the vowels that those scripts leave unwritten."""

import regex
from anyascii import anyascii

# In these scripts one character is one syllable.
SYLLABLE_PATTERN = regex.compile(r"[\p{Han}\p{Hangul}]")
ABJAD_PATTERN = regex.compile(r"[\p{Arabic}\p{Hebrew}]")
CONSONANT = r"\p{Indic_Syllabic_Category=Consonant}"
# An Indic consonant without a vowel sign carries "a". Northern languages drop it at a word's end.
INHERENT_VOWEL_PATTERN = regex.compile(
    rf"(?<=[\u0900-\u0dff])(?<={CONSONANT})(?={CONSONANT})|(?<=[\u0b80-\u0dff])(?<={CONSONANT})$"
)
# Arabic and Hebrew letters that stand for a vowel in the given position, applied in order.
ABJAD_VOWELS = (
    ("^إي?|^אי", "i"),
    ("[اأآىةعאע]|ה$|ه$", "a"),
    ("(?<=[^a])[يیי](?!a)|[يیי]$", "i"),
    ("(?<=[^a])و(?!a)", "u"),
    ("(?<=[^a])ו(?![ai])", "o"),
    ("ש", "sh"),
)
CONSONANT_PAIR_PATTERN = regex.compile(r"((?>[sktdgc]h|[^aeiou]))(?=[^aeiou])")


def romanize_word(word: str) -> str:
    """Return lowercase ASCII letters, with a hyphen after each Chinese or Korean syllable."""
    if ABJAD_PATTERN.search(word):
        return romanize_abjad(word)
    text = INHERENT_VOWEL_PATTERN.sub("a", SYLLABLE_PATTERN.sub(r"\g<0>-", word))
    return regex.sub("[^a-z-]", "", anyascii(text).lower()).strip("-")


def romanize_abjad(word: str) -> str:
    for pattern, letters in ABJAD_VOWELS:
        word = regex.sub(pattern, letters, word)
    return CONSONANT_PAIR_PATTERN.sub(r"\1a", regex.sub("[^a-z]", "", anyascii(word).lower()))
