"""Detection of text that is not mostly English."""

from collections.abc import Iterable

from keepsong.engine.pronunciation.data_files import load_word_set
from keepsong.engine.pronunciation.english import transcribe_english
from keepsong.engine.pronunciation.expansion import expand_text
from keepsong.engine.pronunciation.spelling import (
    build_name_key,
    fold_spelling,
    has_non_latin_letter,
    is_common_word_form,
)
from keepsong.engine.pronunciation.terms import expand_abbreviation, look_up_name

MAX_NON_LATIN_SHARE = 0.3
# Up to this many romanized letters are taken for a name, whatever their share.
MAX_NON_LATIN_NAME_LENGTH = 16
# An unknown word is weak evidence, because it may be a typo, a dish or a name.
UNKNOWN_WORD_WEIGHT = 0.4
MIN_FOREIGN_SCORE = 2


def is_english(text: str, names: Iterable[str] = ()) -> bool:
    """Return whether text is English apart from names and short phrases. Empty text is."""
    name_keys = set(map(build_name_key, expand_text(" ".join(names))))
    terms = [term for term in expand_text(text) if build_name_key(term) not in name_keys]
    latin_terms = [term for term in terms if not has_non_latin_letter(term)]
    english_count = sum(map(is_english_evidence, latin_terms))
    non_latin_length = count_letters(terms) - count_letters(latin_terms)
    name_allowance = MAX_NON_LATIN_NAME_LENGTH if english_count else 0
    if non_latin_length > max(MAX_NON_LATIN_SHARE * count_letters(terms), name_allowance):
        return False
    foreign_score = sum(map(weigh_foreign_evidence, latin_terms))
    return foreign_score < MIN_FOREIGN_SCORE or foreign_score <= english_count


def count_letters(terms: Iterable[str]) -> int:
    return sum(len(fold_spelling(term)) for term in terms)


def is_english_evidence(term: str) -> bool:
    spelling = fold_spelling(term)
    is_shared = spelling in load_word_set("shared_words.txt")
    return term.isascii() and is_common_word_form(spelling) and not is_shared


def weigh_foreign_evidence(term: str) -> float:
    spelling = fold_spelling(term)
    if term.endswith(".") or term.istitle():
        return 0
    if spelling in load_word_set("foreign_words.txt"):
        return 1
    if look_up_name(term) or expand_abbreviation(term, is_name=False):
        return 0
    return 0 if transcribe_english(spelling) else UNKNOWN_WORD_WEIGHT
