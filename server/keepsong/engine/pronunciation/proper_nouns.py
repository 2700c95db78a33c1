"""Detection of proper nouns in free text."""

from collections.abc import Iterable, Iterator

import regex

from keepsong.engine.pronunciation.data_files import load_table
from keepsong.engine.pronunciation.english import transcribe_english
from keepsong.engine.pronunciation.expansion import PLURAL_INITIALISM_PATTERN, normalize_token
from keepsong.engine.pronunciation.spelling import (
    build_name_key,
    fold_spelling,
    has_non_latin_letter,
    is_common_word,
    is_common_word_form,
    split_clitic,
)
from keepsong.engine.pronunciation.terms import expand_abbreviation, look_up_name

SENTENCE_BOUNDARY_PATTERN = regex.compile(r"(?<!\b(?:Dr|Mr|Mrs|Ms|St|Mt))[.!?…:\n(\"“]")
WORD_PATTERN = regex.compile(r"(?<!\w)\p{Letter}[\p{Letter}\p{Mark}]*+(?:['-]\p{Letter}+)*+(?!\d)")


def find_proper_nouns(texts: Iterable[str]) -> tuple[str, ...]:
    """Return each distinct proper noun as first typed, without a possessive ending."""
    names_by_key: dict[str, str] = {}
    for text in texts:
        for sentence in SENTENCE_BOUNDARY_PATTERN.split(normalize_token(text)):
            for name in find_sentence_names(sentence):
                names_by_key.setdefault(build_name_key(name), name)
    return tuple(names_by_key.values())


def find_sentence_names(sentence: str) -> Iterator[str]:
    sentence = PLURAL_INITIALISM_PATTERN.sub("", sentence)
    words = [split_clitic(word)[0] for word in WORD_PATTERN.findall(sentence)]
    # Capitals carry no information in a sentence that is typed in capitals or title case.
    is_sentence_case = any(word.islower() for word in words)
    for index, word in enumerate(words):
        is_case_reliable = is_sentence_case and index > 0
        if any(is_proper_noun(part, is_case_reliable) for part in word.split("-")):
            yield word


def is_proper_noun(word: str, is_case_reliable: bool) -> bool:
    spelling = fold_spelling(word)
    if has_non_latin_letter(word):
        return bool(spelling)
    if len(spelling) < 2 or is_common_word(spelling) or expand_abbreviation(word, is_name=False):
        return False
    if look_up_name(word):
        return True
    if not word[0].isupper() or spelling in load_table("words.txt"):
        return False
    if is_case_reliable and not word.isupper():
        return not is_common_word_form(spelling)
    return transcribe_english(spelling) is None
