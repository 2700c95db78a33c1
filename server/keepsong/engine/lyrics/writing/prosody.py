"""Syllable counts and rhyme. Pronunciation hints are ignored, so they never change the words."""

import re
from dataclasses import dataclass
from enum import IntEnum
from functools import cached_property, lru_cache

from keepsong.engine.pronunciation.model import VOWELS, Syllable
from keepsong.engine.pronunciation.pronouncer import pronounce_line

MIN_LINE_SYLLABLES = 5
MAX_LINE_SYLLABLES = 13
MAX_PAIR_DIFFERENCE = 2  # In syllables, between two lines that rhyme.
CACHE_SIZE = 50_000
DIGIT_OR_PERIOD_PATTERN = re.compile(r"[\d.]")
# Two consonants are related if they share a manner and a voicing, or differ only in voicing.
CONSONANT_FAMILIES = tuple(
    frozenset(family.split())
    for family in (
        *("p t k", "b d g", "f th s sh ch", "v dh z zh jh", "m n ng"),
        *("p b", "t d", "k g", "f v", "th dh", "s z", "sh zh", "ch jh"),
    )
)
HOMOGRAPHS = frozenset("bow close lead live lives read row tear tears wind".split())
# Vowels that are alike when sung.
MERGED_VOWELS = {"ax": "ah", "ao": "aa"}
MERGED_VOWELS_BEFORE_R = {"iy": "ih", "uh": "ao"}
WEAK_SOUNDS = {"ih": "ax", "ah": "ax", "ng": "n"}
# Vowels that keep their quality without stress, as in "Sunday" and "window".
FULL_VOWELS = frozenset("ey ay ow aw oy uw ae aa ao eh".split())

Phones = tuple[str, ...]
RhymeClass = tuple[str, bool]  # A vowel, and whether an unstressed syllable follows it.


class RhymeQuality(IntEnum):
    NONE = 0
    NEAR = 1  # One related consonant differs: "lake" and "late", "summer" and "runner".
    PERFECT = 2


@dataclass(frozen=True)
class LineEnding:
    """The sounds from the last prominent vowel of a line to its end."""

    word: str
    vowel: str
    consonants: Phones  # Between vowel and the next vowel or the end.
    weak_syllable: Phones  # The vowel and coda of a final unstressed syllable, if there is one.
    is_stressed: bool = True  # False for the last vowel of "window" and "melody".

    @cached_property
    def rhyme_class(self) -> RhymeClass:
        """Endings can rhyme only if their classes are equal."""
        is_before_r = self.consonants[:1] == ("r",)
        vowel = (
            f"{MERGED_VOWELS_BEFORE_R.get(self.vowel, self.vowel)}r"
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
    if DIGIT_OR_PERIOD_PATTERN.search(text):
        return len(list_syllables(text))
    return sum(map(len, map(list_syllables, text.split())))


def have_similar_length(first_line: str, second_line: str) -> bool:
    return abs(count_syllables(first_line) - count_syllables(second_line)) <= MAX_PAIR_DIFFERENCE


def choose_indefinite_article(next_word: str) -> str:
    starts_with_vowel = any(item.phones[0] in VOWELS for item in list_syllables(next_word)[:1])
    return "an" if starts_with_vowel else "a"


@lru_cache(CACHE_SIZE)
def find_line_ending(text: str) -> LineEnding:
    word = text.rpartition(" ")[2].strip('",?')
    # A homograph needs the words before it: "take a bow" and "tie a bow".
    words = pronounce_line(text) if word in HOMOGRAPHS else ()
    return describe_ending(word, words[-1].syllables if words else list_syllables(word))


@lru_cache(CACHE_SIZE)
def describe_ending(word: str, syllables: tuple[Syllable, ...]) -> LineEnding:
    if not syllables:
        return LineEnding(word.lower(), "", (), ())
    onset, vowel, coda = split_syllable(syllables[-1])
    is_weak = not syllables[-1].is_stressed and vowel not in FULL_VOWELS
    if is_weak and len(syllables) > 1 and syllables[-2].is_stressed:
        _, stressed_vowel, stressed_coda = split_syllable(syllables[-2])
        return LineEnding(word.lower(), stressed_vowel, stressed_coda + onset, (vowel, *coda))
    return LineEnding(word.lower(), vowel, coda, (), syllables[-1].is_stressed or not syllables[1:])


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
        is_near = are_related(first.consonants, second.consonants) and (
            reduce_weak_syllable(first.weak_syllable) == reduce_weak_syllable(second.weak_syllable)
        )
    else:
        has_same_stem = strip_plural(first.consonants) == strip_plural(second.consonants)
        is_prominent = first.is_stressed and second.is_stressed
        is_near = has_same_stem or (is_prominent and are_near_codas(first, second))
    return RhymeQuality.NEAR if is_near else RhymeQuality.NONE


def are_near_codas(first: LineEnding, second: LineEnding) -> bool:
    """Return True for "lake" and "late", "times" and "mine", and "friend" and "again"."""
    shorter, longer = sorted((first.consonants, second.consonants), key=len)
    has_extra_stop = bool(shorter) and strip_plural(longer) in ((*shorter, "t"), (*shorter, "d"))
    stems = (strip_plural(shorter), strip_plural(longer))
    return has_extra_stop or are_related(shorter, longer) or are_related(*stems)


def are_related(first: Phones, second: Phones) -> bool:
    """Return whether two consonant clusters differ in at most one related consonant."""
    if len(first) != len(second):
        return False
    differences = [{*pair} for pair in zip(first, second, strict=True) if pair[0] != pair[1]]
    return len(differences) <= 1 and all(
        any(pair <= family for family in CONSONANT_FAMILIES) for pair in differences
    )


def strip_plural(consonants: Phones) -> Phones:
    """Remove a final -z, or an -s after another consonant."""
    is_plural = consonants[-1:] == ("z",) or (consonants[-1:] == ("s",) and len(consonants) > 1)
    return consonants[:-1] if is_plural else consonants


def reduce_weak_syllable(phones: Phones) -> Phones:
    """Merge the weak syllables that are alike when sung, such as "-ing", "-in" and "-ens"."""
    vowel, *coda = phones
    sung_coda = (WEAK_SOUNDS.get(phone, phone) for phone in strip_plural(tuple(coda)))
    is_plural_syllable = coda == ["z"] and vowel in ("ih", "ax", "ah")  # As in "wishes".
    return (WEAK_SOUNDS.get(vowel, vowel), *(["s"] if is_plural_syllable else sung_coda))
