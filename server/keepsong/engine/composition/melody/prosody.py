"""What the rhythm and pitch searches need to know about each syllable of a line."""

import re
from dataclasses import replace
from typing import NamedTuple

from keepsong.engine.pronunciation.model import PronouncedLine, SpokenWord, Syllable, Word

CLAUSE_END = re.compile(r"[,;:.!?…—]\W*$")
GENERIC_NAME = (SpokenWord("anna", (Syllable(("ae",), True), Syllable(("n", "ax"), False))),)


class SyllableProsody(NamedTuple):
    is_stressed: bool
    is_name_stress: bool
    ends_clause: bool
    phone_count: int


def analyze_prosody(line: PronouncedLine) -> list[SyllableProsody]:
    """A final syllable after an unstressed one takes a stress, as "you" does in "sing to you"."""
    syllables = [syllable for word in line.words for syllable in _analyze_word(word)]
    if not any(syllable.is_stressed for syllable in syllables[-2:]):
        syllables[-1] = syllables[-1]._replace(is_stressed=True)
    return syllables


def list_stress_indexes(syllables: list[SyllableProsody]) -> list[int]:
    return [index for index, syllable in enumerate(syllables) if syllable.is_stressed]


def generalize_names(line: PronouncedLine) -> PronouncedLine:
    """Give every name in line one fixed pronunciation, so that no hint affects the result."""
    words = (
        replace(word, spoken_words=GENERIC_NAME) if word.is_name else word for word in line.words
    )
    return replace(line, words=tuple(words))


def _analyze_word(word: Word) -> list[SyllableProsody]:
    syllables = word.syllables
    ends_clause = bool(CLAUSE_END.search(word.text))
    return [
        SyllableProsody(
            is_stressed=syllable.is_stressed,
            is_name_stress=syllable.is_stressed and word.is_name,
            ends_clause=ends_clause and index == len(syllables) - 1,
            phone_count=len(syllable.phones),
        )
        for index, syllable in enumerate(syllables)
    ]
