"""Conservative correction of typing errors."""

import re
from functools import cache, lru_cache

from spellchecker import SpellChecker

from keepsong.engine.lyrics.writing.parsing.morphology import (
    CACHE_SIZE,
    conjugate_verb,
    find_lemmas,
    is_proper_noun,
)
from keepsong.engine.lyrics.writing.parsing.typos import TypoCorrector
from keepsong.engine.lyrics.writing.parsing.vocabulary import (
    CONTENT_WORDS,
    FUNCTION_WORDS,
    GIVEN_NAMES,
    HOMOGRAPHS,
    PROPER_SPELLINGS,
    RESPELLINGS,
)
from keepsong.engine.pronunciation.dictionary import look_up_dictionary
from keepsong.engine.pronunciation.terms import look_up_name

NAME_WORDS = GIVEN_NAMES.union(*map(str.split, PROPER_SPELLINGS))
CORRECTABLE_PATTERN = re.compile("[a-z]{3,15}")
STRETCHED_LETTER_PATTERN = re.compile(r"([a-z])\1{2,}")


@cache
def load_spell_checker() -> SpellChecker:
    return SpellChecker()


@cache
def load_typo_corrector() -> TypoCorrector:
    return TypoCorrector(load_spell_checker().word_frequency.dictionary)


def is_common_word(word: str) -> bool:
    """Return whether a lowercase word is a known word other than a name."""
    is_listed = word in FUNCTION_WORDS or word in RESPELLINGS or word in HOMOGRAPHS
    return is_listed or bool(find_lemmas(word))


def is_dictionary_word(word: str) -> bool:
    """Return whether lowercase word is an ordinary word, even one that the lexicon lacks."""
    is_loanword = not CONTENT_WORDS["loanwords"].isdisjoint({word, word.removesuffix("s")})
    return is_loanword or (word in load_spell_checker() and word not in NAME_WORDS)


@lru_cache(CACHE_SIZE)
def correct_spelling(word: str) -> str:
    """Return the intended spelling of a lowercase word; return any other word unchanged."""
    if not CORRECTABLE_PATTERN.fullmatch(word) or is_common_word(word):
        return word
    is_possessive = word.removesuffix("s") in CONTENT_WORDS["family_titles"]  # "Daddys"
    if is_possessive or word in NAME_WORDS or is_proper_noun(word) or look_up_name(word):
        return word
    for variant in list_informal_variants(word):
        if is_common_word(variant):
            return variant
    if past_form := correct_past_form(word):
        return past_form
    if look_up_dictionary(word):  # A name or slang.
        return word
    return word if is_dictionary_word(word) else load_typo_corrector().correct_word(word)


def correct_past_form(word: str) -> str | None:
    """Return "taught" for "teached", and "stopped" for "stoped"."""
    lemma = word.removesuffix("ed")
    is_verb = lemma != word and lemma in find_lemmas(lemma).get("VERB", ())
    return conjugate_verb(lemma)["past"][0] if is_verb else None


def list_informal_variants(word: str) -> list[str]:
    """Return the standard spellings that word may stand for, as in "sooo", "dancin" and "crys"."""
    variants = [STRETCHED_LETTER_PATTERN.sub(repeat, word) for repeat in (r"\1\1", r"\1")]
    if not word.endswith(("in", "ys")) or word in load_spell_checker():
        return variants
    return [*variants, re.sub("in$", "ing", word), re.sub("ys$", "ies", word)]
