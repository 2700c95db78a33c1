"""Letter case: after normalization, only names have capitals."""

import re

from keepsong.engine.lyrics.writing.parsing.spelling import (
    correct_spelling,
    is_common_word,
    is_dictionary_word,
)
from keepsong.engine.lyrics.writing.parsing.vocabulary import (
    CONTENT_WORDS,
    FUNCTION_WORDS,
    RESPELLINGS,
)

MAX_CAPITALIZED_SHARE = 0.75
MAX_ACRONYM_LENGTH = 4
CODE_PATTERN = re.compile(r"[a-zA-Z]-?\d{1,3}")  # As in "M25" and "I-80".
# Months that are also verbs, and the words after which they are months.
AMBIGUOUS_MONTHS = frozenset({"may", "march"})
MONTH_MARKERS = frozenset("in last this next since of every until".split())
# Names and grades that count as such only after the first word of a sentence.
AMBIGUOUS_NAMES = frozenset("A's May Min Ong Wen Will".split())
# Names and acronyms that are ordinary words or shorthand only in lowercase.
CASED_NAMES = frozenset("AC-DC BC BT HR ID PA RN Ty".split())
# Acronyms and letters that can be emphasized words, unless one of ACRONYM_MARKERS is before them.
AMBIGUOUS_ACRONYMS = frozenset("A ACT AM CAT IT OR SAT U US V W WHO".split())
ACRONYM_MARKERS = frozenset("a an grade her his my our plan straight the type vitamin your".split())
NAME_PHRASES = frozenset({"all As", "in IT"})
PERSONAL_WORDS = frozenset("I And You Your He Him His She Her We They Them Their".split())
DERIVATION_SUFFIXES = tuple(
    "able ally ssed pped tted ked dly ely ful gly iest ish less ness ous sly tion".split()
)
TITLES = frozenset("mr mrs ms dr st mt".split())


def has_reliable_capitals(text: str) -> bool:
    """Return False for text in all capitals or in title case."""
    words = [word for word in text.split() if word[0].isalpha()]
    capitalized_words = [word for word in words[1:] if word[0].isupper() and word != "I"]
    has_capitalized_function_word = any(
        word.lower() in FUNCTION_WORDS for word in capitalized_words
    )
    max_capitalized_count = max(MAX_CAPITALIZED_SHARE * (len(words) - 1), 1)
    is_mostly_capitalized = len(capitalized_words) > max_capitalized_count
    return not (text.isupper() or (is_mostly_capitalized and has_capitalized_function_word))


def normalize_case(words: list[str], keeps_capitals: bool) -> list[str]:
    """Return the words of one sentence with every word but the names in lowercase."""
    result: list[str] = []
    for index, word in enumerate(words):
        previous_key = result[-1].lower().rstrip(".") if result else ""
        is_month = word.lower() in AMBIGUOUS_MONTHS and previous_key in MONTH_MARKERS
        if word.startswith('"') or (keeps_capitals and is_typed_name(words, index)):
            result.append(word)
        elif CODE_PATTERN.fullmatch(word) and word.lower() not in RESPELLINGS:
            result.append(word.upper())
        elif is_month or word.lower().rstrip(".") in TITLES or is_surname(word, previous_key):
            result.append(word.capitalize())
        else:
            result.append(word.lower())
    return result


def is_surname(word: str, previous_key: str) -> bool:
    return previous_key in TITLES and word.lower() not in FUNCTION_WORDS


def is_typed_name(words: list[str], index: int) -> bool:
    word = words[index]
    key = word.lower()
    if word == key:
        return False
    stem = key if key.endswith("n't") else key.partition("'")[0]
    is_marked = index > 0 and is_marked_name(words[index - 1].lower(), word)
    if is_marked or word in CASED_NAMES or is_in_title(words, index):
        return True
    is_numeral = key[0].isdigit() and key.endswith(("st", "nd", "rd", "th", "am", "pm"))
    if is_numeral or stem in FUNCTION_WORDS or stem in RESPELLINGS:
        return False
    if word.isupper():
        return len(word) <= MAX_ACRONYM_LENGTH and not is_common_word(stem)
    return index > 0 or starts_with_name(words)


def is_marked_name(previous_key: str, word: str) -> bool:
    """Return True for "gave Will", "the US" and "named Lucky"."""
    is_named = previous_key in ("called", "named") and word.istitle() and word not in PERSONAL_WORDS
    is_acronym = previous_key in ACRONYM_MARKERS and word in AMBIGUOUS_ACRONYMS
    is_listed = word in AMBIGUOUS_NAMES or f"{previous_key} {word}" in NAME_PHRASES
    return is_named or is_acronym or is_listed


def starts_with_name(words: list[str]) -> bool:
    """Return whether words[0] is a name, ignoring its sentence-initial capital."""
    if " ".join(words[:2]).lower() in CONTENT_WORDS["extra_nouns"]:  # "Med school"
        return False
    stem, apostrophe, _ = words[0].lower().partition("'")
    is_name_prefix = len(stem) == 1 and bool(apostrophe)  # As in "O'Brien".
    is_gerund = stem.endswith("ing") and is_dictionary_word(stem)
    is_derived = is_gerund or stem.endswith(DERIVATION_SUFFIXES)
    return is_name_prefix or not (
        is_derived or is_common_word(correct_spelling(stem.partition("-")[0]))
    )


def is_in_title(words: list[str], index: int) -> bool:
    """Return True for both words of "My Way" and "Big Sur" in the middle of a sentence."""
    pairs = (words[start : start + 2] for start in (index - 1, index) if start > 0)
    return any(
        len(pair) == 2 and all(word.istitle() and word not in PERSONAL_WORDS for word in pair)
        for pair in pairs
    )
