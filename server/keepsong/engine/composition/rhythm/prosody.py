"""What the rhythm and pitch searches need to know about each syllable of a line."""

import re
from dataclasses import replace
from typing import NamedTuple

from keepsong.engine.pronunciation.model import PronouncedLine, Word
from keepsong.engine.pronunciation.pronouncer import pronounce_line

CLAUSE_END = re.compile(r"[,;:.!?…—]\W*$")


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
