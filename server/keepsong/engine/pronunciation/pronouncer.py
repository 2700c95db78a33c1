"""Conversion of lyrics to words, syllables and phones."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from functools import lru_cache

from keepsong.engine.lyrics.model import Line, Lyrics
from keepsong.engine.pronunciation.context import Reading, find_context_reading
from keepsong.engine.pronunciation.expansion import expand_text, expand_token
from keepsong.engine.pronunciation.hints import transcribe_hint
from keepsong.engine.pronunciation.model import PronouncedLine, PronouncedSection, SpokenWord, Word
from keepsong.engine.pronunciation.phones import append_suffix
from keepsong.engine.pronunciation.proper_nouns import find_proper_nouns
from keepsong.engine.pronunciation.spelling import (
    build_name_key,
    is_common_word,
    is_common_word_form,
    split_clitic,
)
from keepsong.engine.pronunciation.terms import build_spoken_word, pronounce_term
from keepsong.engine.request import PronunciationHint, SongRequest

# Words that join the parts of a name, as in "Mum and Dad".
CONNECTIVES = frozenset("a and the of our".split())


@dataclass(frozen=True, eq=False)
class NameTable:
    """The name parts of one song, by name key. Hashed by identity, to serve as a cache key."""

    keys: frozenset[str]
    hint_transcriptions: Mapping[str, str]


def pronounce_lyrics(lyrics: Lyrics, request: SongRequest) -> tuple[PronouncedSection, ...]:
    """Pronounce the lyrics of a request that validate_request has accepted."""
    texts = (line.text for section in lyrics.sections for line in section.lines)
    names = (request.recipient_name or "", *find_proper_nouns(texts))

    def convert_line(line: Line) -> PronouncedLine:
        return PronouncedLine(pronounce_line(line.text, request.pronunciations, names), line.singer)

    return tuple(
        PronouncedSection(section.kind, tuple(map(convert_line, section.lines)))
        for section in lyrics.sections
    )


def pronounce_line(
    text: str, hints: Sequence[PronunciationHint] = (), names: Sequence[str] = ()
) -> tuple[Word, ...]:
    """Return the words of text, or none if it has nothing to sing.

    Raise InvalidHintError for a hint that validate_request would refuse.
    """
    name_table = build_name_table(tuple(hints), tuple(names))
    tokens = text.split()
    return merge_silent_words(
        [
            pronounce_token(token, find_context_reading(tokens, index), name_table)
            for index, token in enumerate(tokens)
        ]
    )


def count_syllables(text: str) -> int:
    return sum(len(word.syllables) for word in pronounce_line(text))


@lru_cache(maxsize=256)
def build_name_table(hints: tuple[PronunciationHint, ...], names: tuple[str, ...]) -> NameTable:
    transcriptions: dict[str, str] = {}
    # A hint for "Siobhan" overrides the matching part of a hint for "Siobhan O'Brien".
    for hint in sorted(hints, key=lambda hint: len(hint.name), reverse=True):
        transcriptions |= transcribe_hint(hint)
    terms = expand_text(" ".join([*names, *(hint.name for hint in hints)]))
    return NameTable(frozenset(map(build_name_key, terms)) - CONNECTIVES, transcriptions)


@lru_cache(maxsize=50_000)
def pronounce_token(token: str, reading: Reading | None, name_table: NameTable) -> Word:
    """Return a word that has no spoken words if token is only punctuation or emoji."""
    terms = [restore_apostrophe(term, name_table) for term in expand_token(token)]
    name_terms = {term for term in terms if is_name_term(term, token, name_table)}
    has_hint = any(build_name_key(term) in name_table.hint_transcriptions for term in name_terms)
    if reading and not has_hint:
        return Word(token, pronounce_reading(reading), is_name=bool(name_terms))
    spoken_words: list[SpokenWord] = []
    for term in terms:
        is_name = term in name_terms
        spoken_words += pronounce_name(term, name_table) if is_name else pronounce_term(term)
    return Word(token, tuple(spoken_words), is_name=bool(name_terms))


def restore_apostrophe(term: str, name_table: NameTable) -> str:
    """Convert "Niamhs" to "Niamh's" if only "Niamh" has a hint."""
    key, hinted_keys = build_name_key(term), name_table.hint_transcriptions
    is_possessive = term.endswith(("s", "S")) and "'" not in term[-2:] and key[:-1] in hinted_keys
    if is_possessive and key not in hinted_keys and not is_common_word_form(key):
        return f"{term[:-1]}'s"
    return term


def is_name_term(term: str, token: str, name_table: NameTable) -> bool:
    """A name that is also a common word, such as "Will" or "An", needs its capital or accent."""
    key = build_name_key(term)
    is_ordinary_word = token == token.lower() and term.isascii() and is_common_word(key)
    return key in name_table.keys and not is_ordinary_word


def pronounce_name(term: str, name_table: NameTable) -> tuple[SpokenWord, ...]:
    transcription = name_table.hint_transcriptions.get(build_name_key(term))
    if transcription is None:
        return pronounce_term(term, is_name=True)
    _, clitic = split_clitic(term)
    return (build_spoken_word(term, append_suffix(transcription, clitic)),)


def pronounce_reading(reading: Reading) -> tuple[SpokenWord, ...]:
    if reading.transcription:
        return (build_spoken_word(reading.text, reading.transcription),)
    return tuple(word for term in expand_text(reading.text) for word in pronounce_term(term))


def merge_silent_words(words: Sequence[Word]) -> tuple[Word, ...]:
    """Attach the text of each word without spoken words to a neighbour, for display."""
    merged_words: list[Word] = []
    for word in words:
        if merged_words and not (word.spoken_words and merged_words[-1].spoken_words):
            previous_word = merged_words.pop()
            sung_word = word if word.spoken_words else previous_word
            word = replace(sung_word, text=f"{previous_word.text} {word.text}")
        merged_words.append(word)
    return tuple(word for word in merged_words if word.spoken_words)
