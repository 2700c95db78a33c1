"""The checks that written lyrics meet when the user sends them back as approved."""

from collections.abc import Sequence

from keepsong.engine.lyrics.formatter import format_lyrics
from keepsong.engine.lyrics.model import Lyrics
from keepsong.engine.lyrics.rows import SungRow, parse_rows
from keepsong.engine.safety.screening import find_violation


def can_be_approved(lyrics: Lyrics, recipient_name: str | None) -> bool:
    """Screen lyrics both with and without section headers, as validate_request does."""
    lines = [line.text for section in lyrics.sections for line in section.lines]
    return is_allowed(lines, recipient_name) and (
        find_violation(format_lyrics(lyrics), recipient_name) is None
    )


def is_allowed(lines: Sequence[str], recipient_name: str | None) -> bool:
    """Return whether lines pass the content policy, and none would be parsed as a direction."""
    text = "\n".join(lines)
    is_sung_once = (isinstance(row, SungRow) and row.play_count == 1 for row in parse_rows(text))
    return all(is_sung_once) and find_violation(text, recipient_name) is None
