"""Letter-to-sound rules for names and words from other languages."""

from functools import cache
from typing import Literal

import regex
from pydantic import BaseModel

from keepsong.engine.pronunciation.data_files import read_toml
from keepsong.engine.pronunciation.rewrite_rules import (
    RewriteRules,
    apply_stress,
    find_stress,
    is_vowel,
)
from keepsong.engine.pronunciation.spelling import has_non_latin_letter
from keepsong.engine.pronunciation.transliteration import romanize_word

ENGLISH = "english"
GENERAL = "general"


class Language(BaseModel, frozen=True, extra="forbid"):
    """A table of name_rules.toml, which describes the fields."""

    pattern: str
    is_for_names_only: bool = False
    stress: Literal["first", "penultimate", "last"] = "penultimate"
    final_stress_pattern: str | None = None
    rules: dict[str, str] = {}


@cache
def load_languages() -> dict[str, Language]:
    return {name: Language(**fields) for name, fields in read_toml("name_rules.toml").items()}


@cache
def load_rules(language_name: str) -> RewriteRules:
    """Return the rules of language_name, followed by the general rules that it does not replace."""
    rules = dict(load_languages()[language_name].rules)
    for pattern, phones in load_languages()[GENERAL].rules.items():
        rules.setdefault(pattern, phones)
    return RewriteRules(rules)


@cache
def compile_pattern(pattern: str) -> regex.Pattern[str]:
    """Cache the pattern, because a look-up in the regex package's own cache is slow."""
    return regex.compile(pattern, regex.VERBOSE)


def detect_language(word: str, is_name: bool) -> str:
    for name, language in load_languages().items():
        is_applicable = is_name or not language.is_for_names_only
        if is_applicable and compile_pattern(language.pattern).search(word.lower()):
            return name
    return ENGLISH


def transcribe_foreign_word(word: str, is_name: bool) -> str | None:
    """Return the transcription of word in any script, or None if word looks English."""
    language_name = detect_language(word, is_name)
    if language_name == ENGLISH:
        return None
    letters = romanize_word(word) if has_non_latin_letter(word) else word.lower()
    phones = load_rules(language_name).convert_letters(letters)
    if not any(map(is_vowel, phones)):
        return None
    stress_index = find_stress(phones)
    if stress_index is None:
        stress_index = select_stress(load_languages()[language_name], letters, phones)
    return apply_stress(phones, stress_index)


def select_stress(language: Language, letters: str, phones: list[str]) -> int:
    """Return the index of the syllable that language stresses."""
    syllable_count = sum(map(is_vowel, phones))
    pattern = language.final_stress_pattern
    if language.stress == "last" or (pattern and compile_pattern(pattern).search(letters)):
        return syllable_count - 1
    if language.stress == "first":
        return 0
    # The "i" of Aurelia and Octavio is unstressed.
    unstressed_count = 2 if regex.search("[^aeiouy]i[ao]$", letters) and phones[-2] == "iy" else 1
    return max(syllable_count - 1 - unstressed_count, 0)
