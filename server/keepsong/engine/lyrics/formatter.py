"""Conversion of lyrics to the text that parse_lyrics reads."""

from keepsong.engine.lyrics.directions import ANY_VOICE_LABEL
from keepsong.engine.lyrics.model import Lyrics, Section, SectionKind, Singer


def format_lyrics(lyrics: Lyrics) -> str:
    """Return the lines under headers such as "[Verse 1]", with a blank line between sections."""
    blocks = []
    verse_number = 0
    for section in lyrics.sections:
        title = section.kind.replace("_", "-").title()
        if section.kind is SectionKind.VERSE:
            verse_number += 1
            title = f"{title} {verse_number}"
        blocks.append(format_section(section, title))
    return "\n\n".join(blocks)


def format_section(section: Section, title: str) -> str:
    rows = [f"[{title}]"]
    singer: Singer | None = None
    for line in section.lines:
        if line.singer is not singer:
            singer = line.singer
            rows.append(f"[{singer.title() if singer else ANY_VOICE_LABEL}]")
        rows.append(line.text)
    return "\n".join(rows)
