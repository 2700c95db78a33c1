"""The order of look-up for one term that has no hint."""

import re
from functools import lru_cache

from keepsong.engine.pronunciation.data_files import load_table
from keepsong.engine.pronunciation.english import (
    look_up_word,
    transcribe_dropped_g,
    transcribe_english,
)
from keepsong.engine.pronunciation.expansion import expand_text, spell_letters
from keepsong.engine.pronunciation.letter_to_sound import predict_transcription
from keepsong.engine.pronunciation.model import SpokenWord
from keepsong.engine.pronunciation.name_rules import transcribe_foreign_word
from keepsong.engine.pronunciation.name_variants import list_name_variants
from keepsong.engine.pronunciation.phones import (
    append_suffix,
    build_syllables,
    count_vowels,
    ensure_stress,
    ensure_vowel,
)
from keepsong.engine.pronunciation.respelling import split_segments, transcribe_respelling
from keepsong.engine.pronunciation.spelling import (
    fold_spelling,
    has_non_latin_letter,
    is_function_word,
    split_clitic,
)

# Letters whose sound is lost in the dictionary's unaccented spelling of a name.
DISTINCT_LETTER_PATTERN = re.compile("[čćçđğłńñřśşšșțźżžãõåø]|é$")
# Runs of vowel letters, except a lone "e" that may be silent.
SOUNDED_VOWEL_PATTERN = re.compile("[aeiouy]{2,}|[aiouy]|e(?=[lnrt]$|[^aeiouy]{2})")
# No vowel, or capitals that are too few or too clustered to form a word.
INITIALISM_PATTERN = re.compile(
    r"(?i:[b-df-hj-np-tv-xz]{2,6})|[A-Z]{2,3}|(?=[A-Z]{4,5}$).*[^AEIOUY]{3}.*"
)
INITIALS_PATTERN = re.compile(r"[b-df-hj-np-tv-xz]{2,3}|[aeo]j", re.IGNORECASE)


@lru_cache(maxsize=20_000)
def pronounce_term(term: str, is_name: bool = False) -> tuple[SpokenWord, ...]:
    """Return one spoken word, or several for an abbreviation or initialism."""
    stem, clitic = split_clitic(term)
    words = expand_abbreviation(stem, is_name)
    if not words:
        return (build_spoken_word(term, transcribe_term(term, is_name)),)
    *leading_words, last_word = words
    return (
        *(build_spoken_word(word, transcribe_term(word)) for word in leading_words),
        build_spoken_word(last_word + clitic, append_suffix(transcribe_term(last_word), clitic)),
    )


def build_spoken_word(term: str, transcription: str) -> SpokenWord:
    return SpokenWord(fold_spelling(term), build_syllables(transcription))


def expand_abbreviation(term: str, is_name: bool) -> list[str]:
    """Return the terms that term abbreviates, or an empty list."""
    spelling = fold_spelling(term)
    if term.endswith(".") or has_non_latin_letter(term) or look_up_name(term):
        return []
    if title := load_table("titles.txt").get(spelling):
        return expand_text(title)
    if not is_name and (words := load_table("abbreviations.txt").get(spelling)):
        return expand_text(words)
    pattern = INITIALS_PATTERN if is_name else INITIALISM_PATTERN
    if pattern.fullmatch(term) and (is_name or not transcribe_english(spelling)):
        return spell_letters(spelling)
    return []


def transcribe_term(term: str, is_name: bool = False) -> str:
    """Return a valid transcription. Only function words have no stress."""
    spelling = fold_spelling(term)
    if term.endswith("."):
        return str(look_up_word(f"{spelling}."))
    if is_function_word(spelling) and not is_name and not has_non_latin_letter(term):
        return re.sub("[12]", "", str(look_up_word(spelling)))
    stem, clitic = split_clitic(term)
    if clitic and fold_spelling(stem):
        return append_suffix(transcribe_word(stem, is_name), clitic)
    return transcribe_word(term, is_name)


def transcribe_name(name: str) -> str:
    return transcribe_term(name, is_name=True)


def transcribe_word(word: str, is_name: bool) -> str:
    transcription = (
        look_up_name(word)
        or transcribe_name_form(word)
        or (transcribe_unlisted_name(word) if is_name else transcribe_ordinary_word(word))
        or predict_english(fold_spelling(word))
    )
    return ensure_stress(ensure_vowel(transcription))


def transcribe_unlisted_name(word: str) -> str | None:
    """Try the dictionary, other languages' rules, then forms of known names and words."""
    spelling = fold_spelling(word)
    has_foreign_letter = has_non_latin_letter(word) or DISTINCT_LETTER_PATTERN.search(word.lower())
    return (
        look_up_name(word, "ambiguous_names.txt")
        or look_up_word(word.lower() if has_foreign_letter else spelling)
        or transcribe_foreign_word(word, is_name=True)
        or transcribe_name_variant(spelling)
        or transcribe_english(spelling)
    )


def transcribe_ordinary_word(word: str) -> str | None:
    """Try the dictionary and forms of known words, then other languages' rules."""
    if has_non_latin_letter(word):
        return transcribe_foreign_word(word, is_name=False)
    spelling = fold_spelling(word)
    return (
        load_table("words.txt").get(word.lower())  # "rosé", unlike "rose".
        or (word.endswith("'") and transcribe_dropped_g(spelling))
        or transcribe_english(spelling)
        or transcribe_foreign_word(word, is_name=False)
    )


def predict_english(spelling: str) -> str:
    """Return Flite's transcription, or read spelling as a respelling if Flite drops a sound."""
    transcription = predict_transcription(spelling)
    lacks_vowel = count_vowels(transcription) < len(SOUNDED_VOWEL_PATTERN.findall(spelling))
    if lacks_vowel or any(letter in spelling and letter not in transcription for letter in "rv"):
        return transcribe_respelling([spelling])
    return transcription


def look_up_name(word: str, file_name: str = "names.txt") -> str | None:
    """Return the transcription from file_name, preferring an entry with the same accents."""
    respellings = load_table(file_name)
    unaccented_name = fold_spelling(word).replace("'", "")
    respelling = respellings.get(word.lower()) or respellings.get(unaccented_name)
    return transcribe_respelling(split_segments(respelling)) if respelling else None


def transcribe_name_form(word: str) -> str | None:
    """Transcribe the plural of a listed name, or its possessive without an apostrophe."""
    spelling = fold_spelling(word)
    if not spelling.endswith("s") or spelling.endswith("ss") or look_up_word(spelling):
        return None
    transcription = look_up_name(word[:-1])
    return append_suffix(transcription, "s") if transcription else None


def transcribe_name_variant(spelling: str) -> str | None:
    """Return the transcription of the closest known variant of spelling, if any."""
    transcriptions = (
        look_up_name(variant) or look_up_word(variant) for variant in list_name_variants(spelling)
    )
    return next(filter(None, transcriptions), None)
