"""Conversion of pasted text to sections and lines."""

from collections.abc import Sequence
from dataclasses import replace

from keepsong.engine.lyrics.model import Line, Lyrics, Section, SectionKind
from keepsong.engine.lyrics.rows import parse_rows
from keepsong.engine.lyrics.stanzas import Stanza, check_repeat_limit, group_stanzas
from keepsong.engine.lyrics.structure import infer_structure, insert_choruses
from keepsong.engine.lyrics.title import starts_with_title

# What a header becomes when it has no lines and repeats none. Other kinds are dropped.
INSTRUMENTAL_KINDS = {
    SectionKind.INTRO: SectionKind.INTRO,
    SectionKind.BRIDGE: SectionKind.INSTRUMENTAL,
    SectionKind.INSTRUMENTAL: SectionKind.INSTRUMENTAL,
    SectionKind.OUTRO: SectionKind.OUTRO,
}


def parse_lyrics(text: str, song_title: str = "") -> Lyrics:
    """Return every sung word of text in order, with its directions followed.

    A first row that stands alone and repeats song_title is not sung. Raise RepeatLimitError if one
    repeat direction alone makes the lyrics too long.
    """
    stanzas = group_stanzas(parse_rows(text))
    if starts_with_title(text, stanzas, song_title):
        stanzas = stanzas[1:]
    stanzas = insert_choruses(infer_structure(stanzas))
    sections: list[Section] = []
    for index, stanza in enumerate(stanzas):
        kind = stanza.header.kind or SectionKind.VERSE
        if lines := stanza.lines or find_repeated_lines(stanzas, index):
            check_repeat_limit(len(lines), stanza.play_count)
            sections += [Section(kind, tuple(lines))] * stanza.play_count
        elif kind in INSTRUMENTAL_KINDS:
            section = Section(INSTRUMENTAL_KINDS[kind], ())
            if sections[-1:] != [section]:
                sections.append(section)
    return Lyrics(tuple(sections))


def find_repeated_lines(stanzas: Sequence[Stanza], index: int) -> list[Line]:
    """Return the lines that the bare header at index refers to, or an empty list."""
    header = stanzas[index].header
    if header.is_instrumental or header.kind in (SectionKind.INTRO, SectionKind.OUTRO):
        return []
    find_sources = find_verse_sources if header.kind is SectionKind.VERSE else find_section_sources
    lines = next((stanza.lines for stanza in find_sources(stanzas, index)), [])
    return [replace(line, singer=header.singer) for line in lines] if header.sets_singer else lines


def find_verse_sources(stanzas: Sequence[Stanza], index: int) -> list[Stanza]:
    """Return the verse that "Repeat verse 2" counts to. A bare "Verse" repeats nothing."""
    header = stanzas[index].header
    sources = find_section_sources(stanzas, index)
    if header.number:
        earlier_verses = [stanza for stanza in stanzas[:index] if stanza in sources]
        return earlier_verses[header.number - 1 : header.number]
    return sources if header.is_repeat else []


def find_section_sources(stanzas: Sequence[Stanza], index: int) -> list[Stanza]:
    """Return the stanzas of the header's kind: those with its number first, then the nearest."""
    header = stanzas[index].header
    sources = [
        stanza
        for stanza in (*reversed(stanzas[:index]), *stanzas[index:])
        if stanza.lines
        and stanza.header.kind is header.kind
        and stanza.header.is_post_chorus == header.is_post_chorus
    ]
    if not header.number:
        return sources
    return sorted(sources, key=lambda stanza: stanza.header.number != header.number)
