"""What the rhythm and pitch searches need to know about each syllable of a line."""

import re
from dataclasses import replace
from itertools import zip_longest
from typing import NamedTuple

from keepsong.engine.pronunciation.model import PronouncedLine, Word
from keepsong.engine.pronunciation.pronouncer import pronounce_line

CLAUSE_END = re.compile(r"[,;:.!?…—]\W*$")


class SyllableProsody(NamedTuple):
    is_stressed: bool
    is_name_stress: bool
    ends_clause: bool
    phone_count: int
    is_main_name_stress: bool = False  # "Ray" in "Uncle Ray", and "bel" in "Isabella".


def analyze_prosody(line: PronouncedLine) -> list[SyllableProsody]:
    """A final syllable after an unstressed one takes a stress, as "you" does in "sing to you"."""
    syllables = [
        syllable
        for word, next_word in zip_longest(line.words, line.words[1:])
        for syllable in _analyze_word(word, next_word)
    ]
    if not any(syllable.is_stressed for syllable in syllables[-2:]):
        syllables[-1] = syllables[-1]._replace(is_stressed=True)
    return syllables


def list_stress_indexes(syllables: list[SyllableProsody]) -> list[int]:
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


def _analyze_word(word: Word, next_word: Word | None) -> list[SyllableProsody]:
    syllables = word.syllables
    ends_clause = bool(CLAUSE_END.search(word.text))
    precedes_name = next_word is not None and next_word.is_name and not ends_clause
    main_index = _find_main_stress_index(word) if word.is_name and not precedes_name else None
    return [
        SyllableProsody(
            is_stressed=syllable.is_stressed,
            is_name_stress=syllable.is_stressed and word.is_name,
            ends_clause=ends_clause and index == len(syllables) - 1,
            phone_count=len(syllable.phones),
            is_main_name_stress=index == main_index,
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
