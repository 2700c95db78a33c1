"""What the rhythm and pitch searches need to know about each syllable of a line."""

import re
from collections.abc import Container, Sequence
from dataclasses import replace
from functools import lru_cache
from itertools import pairwise, zip_longest
from typing import NamedTuple

from keepsong.engine.pronunciation.model import VOWELS, PronouncedLine, Word
from keepsong.engine.pronunciation.pronouncer import pronounce_line

CLAUSE_END = re.compile(r"[,;:.!?…—]\W*$")
WEAK_VOWELS = frozenset(("ax", "ah", "er", "ih"))
# Function words that the dictionary gives a full vowel.
REDUCED_WORDS = frozenset("an and as at for nor or than the to".split())
# These lose their stress beside another stress, as in "a friend like you" and "may go".
LIGHT_WORDS = frozenset(
    "each just like may might must one's round since some there there's though while who".split()
)
OBJECT_PRONOUNS = frozenset("em her him it me them us ya you".split())
MAX_TRAILING_SYLLABLE_COUNT = 2  # After the last stress of a line, as in "Jessica".


class SyllableProsody(NamedTuple):
    is_stressed: bool
    is_name_stress: bool = False
    is_main_name_stress: bool = False  # "Ray" in "Uncle Ray", and "bel" in "Isabella".
    is_cadence: bool = False  # The last stress of the line.
    is_reduced: bool = False  # Too weak to hold, like "the" and "-ing".
    ends_clause: bool = False
    consonant_count: int = 0  # Between this vowel and the next, which all sound within this note.


@lru_cache(maxsize=512)
def analyze_prosody(line: PronouncedLine) -> tuple[SyllableProsody, ...]:
    stresses = _list_sung_stresses(line)
    cadence_index = max(index for index, is_stressed in enumerate(stresses) if is_stressed)
    consonant_counts = _count_consonants(line)
    syllables = (
        syllable
        for word, next_word in zip_longest(line.words, line.words[1:])
        for syllable in _analyze_word(word, next_word)
    )
    return tuple(
        syllable._replace(
            is_stressed=stresses[index],
            is_cadence=index == cadence_index,
            is_reduced=syllable.is_reduced and not stresses[index],
            consonant_count=consonant_counts[index],
        )
        for index, syllable in enumerate(syllables)
    )


def list_stress_indexes(syllables: Sequence[SyllableProsody]) -> list[int]:
    return [index for index, syllable in enumerate(syllables) if syllable.is_stressed]


def remove_hints(line: PronouncedLine) -> PronouncedLine:
    """Give every name in line its default pronunciation."""
    return replace(line, words=tuple(map(_remove_hint, line.words)))


def _remove_hint(word: Word) -> Word:
    if not word.is_name:
        return word
    default_words = pronounce_line(word.text, names=(word.text,))
    return replace(
        word, spoken_words=tuple(part for default in default_words for part in default.spoken_words)
    )


def _list_sung_stresses(line: PronouncedLine) -> list[bool]:
    """Adjust each word's stresses to its neighbors. At least one of the last three is true."""
    stresses = [syllable.is_stressed for syllable in line.syllables]
    index = len(stresses)
    previous_words = (None, *line.words[:-1])
    for previous_word, word in zip(reversed(previous_words), reversed(line.words), strict=True):
        index -= len(word.syllables)
        if len(word.syllables) > 1 or word.is_name:
            continue
        follows_stress = index > 0 and stresses[index - 1]
        if index == len(stresses) - 1 or CLAUSE_END.search(word.text):
            follows_light_word = _is_listed(previous_word, LIGHT_WORDS)
            stresses[index] |= _has_final_stress(word, follows_stress and not follows_light_word)
        elif _is_listed(word, LIGHT_WORDS) and any(stresses[index + 1 :]):
            stresses[index] &= not (follows_stress or stresses[index + 1])
    # "Memory" takes a stress on its last vowel, but "Jessica" does not.
    is_weak = not WEAK_VOWELS.isdisjoint(line.syllables[-1].phones)
    trailing_count = MAX_TRAILING_SYLLABLE_COUNT if is_weak else 1
    stresses[-1] |= not any(stresses[-trailing_count - 1 :])
    return stresses


def _has_final_stress(word: Word, follows_stress: bool) -> bool:
    """A clause's last word is stressed in "hold on" and "sing to you", but not in "miss you"."""
    return not _is_listed(word, OBJECT_PRONOUNS if follows_stress else {"it"})


def _is_listed(word: Word | None, spellings: Container[str]) -> bool:
    return word is not None and " ".join(part.spelling for part in word.spoken_words) in spellings


def _count_consonants(line: PronouncedLine) -> list[int]:
    phones = [phone for syllable in line.syllables for phone in syllable.phones]
    vowel_indexes = [index for index, phone in enumerate(phones) if phone in VOWELS]
    return [second - first - 1 for first, second in pairwise([*vowel_indexes, len(phones)])]


def _analyze_word(word: Word, next_word: Word | None) -> list[SyllableProsody]:
    syllables = word.syllables
    ends_clause = next_word is None or bool(CLAUSE_END.search(word.text))
    is_reduced_word = _is_listed(word, REDUCED_WORDS)
    precedes_name = next_word is not None and next_word.is_name and not ends_clause
    main_index = _find_main_stress_index(word) if word.is_name and not precedes_name else None
    return [
        SyllableProsody(
            is_stressed=syllable.is_stressed,
            is_name_stress=syllable.is_stressed and word.is_name,
            ends_clause=ends_clause and index == len(syllables) - 1,
            is_main_name_stress=index == main_index,
            is_reduced=is_reduced_word or not WEAK_VOWELS.isdisjoint(syllable.phones),
        )
        for index, syllable in enumerate(syllables)
    ]


def _find_main_stress_index(word: Word) -> int | None:
    """Return the index of word's last stress, but prefer "Ab" to the final "gail" of "Abigail"."""
    last_part = word.spoken_words[-1].syllables
    start_index = len(word.syllables) - len(last_part)
    indexes = [
        index for index, syllable in enumerate(last_part, start_index) if syllable.is_stressed
    ]
    inner_indexes = [index for index in indexes if index < len(word.syllables) - 1]
    return max(inner_indexes or indexes, default=None)
