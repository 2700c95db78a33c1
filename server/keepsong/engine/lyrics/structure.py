"""Inference of verses and choruses for stanzas that have no header."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import combinations, pairwise, takewhile

from keepsong.engine.lyrics.directions import Direction, normalize_words
from keepsong.engine.lyrics.model import Line, SectionKind
from keepsong.engine.lyrics.stanzas import Stanza

MAX_SECTION_LINE_COUNT = 8
VERSE_LINE_COUNT = 4
MIN_CHORUS_LINE_COUNT = 2
MIN_SHARED_WORD_RATIO = 0.8


def infer_structure(stanzas: Sequence[Stanza]) -> list[Stanza]:
    """Return stanzas that all have a kind. A headerless stanza is a chorus if it recurs."""
    parts = [part for stanza in stanzas for part in split_stanza(stanza)]
    kinds = infer_kinds(parts)
    for index in find_preamble(parts):
        kinds[index] = SectionKind.INTRO
    if (chorus_index := find_implied_chorus(parts, kinds)) is not None:
        kinds[chorus_index] = SectionKind.CHORUS
    return [
        replace(part, header=replace(part.header, kind=kind))
        for part, kind in zip(parts, kinds, strict=True)
    ]


def insert_choruses(stanzas: list[Stanza]) -> list[Stanza]:
    """Add a bare chorus header after each verse that lacks one, if a header asks for that."""
    if not any(stanza.header.follows_each_verse for stanza in stanzas):
        return stanzas
    completed_stanzas = []
    for stanza, next_stanza in pairwise([*stanzas, Stanza()]):
        completed_stanzas.append(stanza)
        is_verse = stanza.header.kind is SectionKind.VERSE
        if is_verse and next_stanza.header.kind is not SectionKind.CHORUS:
            completed_stanzas.append(Stanza(Direction(kind=SectionKind.CHORUS)))
    return completed_stanzas


def find_preamble(stanzas: Sequence[Stanza]) -> list[int]:
    """Return the indexes of the lone lines, such as a title, above the first header."""
    preamble = list(takewhile(lambda stanza: not stanza.header.kind, stanzas))
    has_numbered_verse = any(stanza.header.number == 1 for stanza in stanzas)
    return [
        index
        for index, stanza in enumerate(preamble)
        if has_numbered_verse and len(stanza.lines) == 1
    ]


def find_implied_chorus(stanzas: Sequence[Stanza], kinds: Sequence[SectionKind]) -> int | None:
    """Return the index that "repeat chorus" refers to when no chorus has lines.

    By convention that is the second headerless stanza, or the only one.
    """
    chorus_indexes = [index for index, kind in enumerate(kinds) if kind is SectionKind.CHORUS]
    if not chorus_indexes or any(stanzas[index].lines for index in chorus_indexes):
        return None
    candidates = [index for index in range(chorus_indexes[0]) if not stanzas[index].header.kind]
    return max(candidates[:2], default=None)


def infer_kinds(stanzas: Sequence[Stanza]) -> list[SectionKind]:
    word_sets = {
        index: collect_words(stanza.lines)
        for index, stanza in enumerate(stanzas)
        if stanza.header.kind in (None, SectionKind.CHORUS)
    }
    chorus_indexes = {index for index in word_sets if stanzas[index].play_count > 1}
    for first_index, second_index in combinations(word_sets, 2):
        if are_similar(word_sets[first_index], word_sets[second_index]):
            chorus_indexes |= {first_index, second_index}
    return [
        stanza.header.kind or (SectionKind.CHORUS if index in chorus_indexes else SectionKind.VERSE)
        for index, stanza in enumerate(stanzas)
    ]


def collect_words(lines: Sequence[Line]) -> set[str]:
    return set(normalize_words(" ".join(line.text for line in lines)).split())


def are_similar(first_words: set[str], second_words: set[str]) -> bool:
    shared_count = len(first_words & second_words)
    return shared_count >= MIN_SHARED_WORD_RATIO * max(len(first_words), len(second_words))


def split_stanza(stanza: Stanza) -> list[Stanza]:
    """Split a long headerless stanza around its recurring lines, and the rest into verses."""
    lines = stanza.lines
    if stanza.header.kind or stanza.play_count > 1 or len(lines) <= MAX_SECTION_LINE_COUNT:
        return [stanza]
    boundaries = sorted({0, *find_chorus_boundaries(lines), len(lines)})
    return [
        Stanza(lines=verse)
        for start, end in pairwise(boundaries)
        for verse in split_verses(lines[start:end])
    ]


def find_chorus_boundaries(lines: Sequence[Line]) -> list[int]:
    """Return the start and end of each occurrence of the longest run of lines that recurs."""
    keys = tuple(normalize_words(line.text) for line in lines)
    for length in range(MAX_SECTION_LINE_COUNT, MIN_CHORUS_LINE_COUNT - 1, -1):
        starts_by_run: dict[tuple[str, ...], list[int]] = {}
        for start in range(len(keys) - length + 1):
            starts = starts_by_run.setdefault(keys[start : start + length], [])
            if not starts or start >= starts[-1] + length:
                starts.append(start)
        starts = max(starts_by_run.values(), key=len)
        if len(starts) > 1:
            return [index for start in starts for index in (start, start + length)]
    return []


def split_verses(lines: list[Line]) -> list[list[Line]]:
    """Split lines into verses of VERSE_LINE_COUNT lines; the last verse takes the remainder."""
    if len(lines) <= MAX_SECTION_LINE_COUNT:
        return [lines]
    starts = range(0, len(lines) - VERSE_LINE_COUNT + 1, VERSE_LINE_COUNT)
    return [lines[start:end] for start, end in pairwise([*starts, len(lines)])]
