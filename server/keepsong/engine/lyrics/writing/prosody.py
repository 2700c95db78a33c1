"""Syllable counts and rhyme. Pronunciation hints are ignored, so they never change the words."""

from dataclasses import dataclass
from enum import IntEnum
from functools import cached_property, lru_cache

from keepsong.engine.pronunciation.model import VOWELS, Syllable
from keepsong.engine.pronunciation.pronouncer import pronounce_line

MIN_LINE_SYLLABLES = 5
MAX_LINE_SYLLABLES = 13
MAX_PAIR_DIFFERENCE = 2  # In syllables, between two lines that rhyme.
CACHE_SIZE = 50_000
CONSONANT_FAMILIES = {
    **dict.fromkeys("p t k b d g".split(), "plosive"),
    **dict.fromkeys("f v th dh s z sh zh ch jh".split(), "fricative"),
    **dict.fromkeys("m n ng".split(), "nasal"),
}
# Vowels that are alike when sung.
MERGED_VOWELS = {"ax": "ah", "ao": "aa"}
# Vowels that keep their quality without stress, as in "Sunday" and "window".
FULL_VOWELS = frozenset("ey ay ow aw oy uw ae aa ao eh".split())

Phones = tuple[str, ...]
RhymeClass = tuple[str, bool]  # A vowel, and whether an unstressed syllable follows it.


class RhymeQuality(IntEnum):
    NONE = 0
    NEAR = 1  # The same vowel with related consonants: "lake" and "late", "dinner" and "river".
    PERFECT = 2


@dataclass(frozen=True)
class LineEnding:
    """The sounds from the last prominent vowel of a line to its end."""

    word: str
    vowel: str
    consonants: Phones  # Between vowel and the next vowel or the end.
    weak_syllable: Phones  # The vowel and coda of a final unstressed syllable, if there is one.

    @cached_property
    def rhyme_class(self) -> RhymeClass:
        """Endings can rhyme only if their classes are equal."""
        is_before_r = self.consonants[:1] == ("r",)
        vowel = (
            f"{self.vowel.replace('iy', 'ih')}r"
            if is_before_r
            else MERGED_VOWELS.get(self.vowel, self.vowel)
        )
        return vowel, bool(self.weak_syllable)


@lru_cache(CACHE_SIZE)
def list_syllables(text: str) -> tuple[Syllable, ...]:
    return tuple(syllable for word in pronounce_line(text) for syllable in word.syllables)


@lru_cache(CACHE_SIZE)
def count_syllables(text: str) -> int:
    # Only numerals and abbreviations depend on their neighbors, as in "May 5" and "Dr. Lee".
    if any(character.isdigit() or character == "." for character in text):
        return len(list_syllables(text))
    return sum(len(list_syllables(word)) for word in text.split())


def starts_with_vowel(word: str) -> bool:
    return any(syllable.phones[0] in VOWELS for syllable in list_syllables(word)[:1])


@lru_cache(CACHE_SIZE)
def find_line_ending(text: str) -> LineEnding:
    return find_word_ending(text.rpartition(" ")[2].strip('",?'))


@lru_cache(CACHE_SIZE)
def find_word_ending(word: str) -> LineEnding:
    syllables = list_syllables(word)
    if not syllables:
        return LineEnding(word.lower(), "", (), ())
    onset, vowel, coda = split_syllable(syllables[-1])
    is_weak = not syllables[-1].is_stressed and vowel not in FULL_VOWELS
    if is_weak and len(syllables) > 1 and syllables[-2].is_stressed:
        _, stressed_vowel, stressed_coda = split_syllable(syllables[-2])
        return LineEnding(word.lower(), stressed_vowel, stressed_coda + onset, (vowel, *coda))
    return LineEnding(word.lower(), vowel, coda, ())


def split_syllable(syllable: Syllable) -> tuple[Phones, str, Phones]:
    """Return the onset, the vowel and the coda."""
    phones = syllable.phones
    index = next(index for index, phone in enumerate(phones) if phone in VOWELS)
    return phones[:index], phones[index], phones[index + 1 :]


def rate_rhyme(first_line: str, second_line: str) -> RhymeQuality:
    return compare_endings(find_line_ending(first_line), find_line_ending(second_line))


@lru_cache(CACHE_SIZE)
def compare_endings(first: LineEnding, second: LineEnding) -> RhymeQuality:
    is_same_word = first.word.rstrip("sd") == second.word.rstrip("sd")
    if is_same_word or first.rhyme_class != second.rhyme_class:
        return RhymeQuality.NONE
    if (first.consonants, first.weak_syllable) == (second.consonants, second.weak_syllable):
        return RhymeQuality.PERFECT
    if first.weak_syllable:
        is_near = classify_weak_syllable(first.weak_syllable) == classify_weak_syllable(
            second.weak_syllable
        )
    else:
        is_near = bool(list_coda_classes(first.consonants) & list_coda_classes(second.consonants))
    return RhymeQuality.NEAR if is_near else RhymeQuality.NONE


def list_coda_classes(coda: Phones) -> set[str]:
    """Return the family of the first consonant, and "open" if there is at most an -s or -d."""
    classes = {CONSONANT_FAMILIES.get(phone, phone) for phone in coda[:1]}
    return classes | {"open"} if coda in ((), ("z",), ("d",)) else classes


def classify_weak_syllable(phones: Phones) -> str:
    vowel, *coda = phones
    if vowel in ("er", "iy") or not coda:
        return "er" if vowel == "ax" else vowel
    family = CONSONANT_FAMILIES.get(coda[0], coda[0])
    return "obstruent" if family in ("plosive", "fricative") else family
