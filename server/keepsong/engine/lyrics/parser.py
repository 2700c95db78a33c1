"""Conversion of pasted text to sections and lines."""

import re

from keepsong.engine.lyrics.model import Line, Lyrics, Section, SectionKind, Singer
from keepsong.engine.pronunciation.pronouncer import pronounce_line
from keepsong.text import normalize_text

MAX_LINE_SYLLABLE_COUNT = 16


def parse_lyrics(text: str) -> Lyrics:
    sections = []
    for stanza in re.split(r"\n\s*\n", normalize_text(text)):
        kind, singer, lines = SectionKind.VERSE, None, []
        for row in stanza.splitlines():
            label = row.strip("[] 0123456789").lower().replace("-", "_")
            if label in list(SectionKind):
                kind = SectionKind(label)
            elif label in list(Singer):
                singer = Singer(label)
            else:
                lines += [Line(line, singer) for line in break_line(row)]
        sections.append(Section(kind, tuple(lines)))
    return Lyrics(tuple(sections))


def break_line(text: str) -> list[str]:
    words = pronounce_line(text)
    if len(words) < 2 or sum(len(word.syllables) for word in words) <= MAX_LINE_SYLLABLE_COUNT:
        return [" ".join(text.split())] if words else []
    halves = (words[: len(words) // 2], words[len(words) // 2 :])
    return [line for half in halves for line in break_line(" ".join(word.text for word in half))]
