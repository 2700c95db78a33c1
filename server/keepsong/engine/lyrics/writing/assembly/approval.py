"""The checks that written lyrics meet when the user sends them back as approved."""

from collections.abc import Sequence

from keepsong.engine.lyrics.formatter import format_lyrics
from keepsong.engine.lyrics.model import Lyrics
from keepsong.engine.lyrics.rows import SungRow, parse_rows
from keepsong.engine.safety.screening import find_violation
from keepsong.engine.validation import list_screened_forms


def can_be_approved(lyrics: Lyrics, recipient_name: str | None) -> bool:
    lines = [line.text for section in lyrics.sections for line in section.lines]
    return has_no_directions(lines) and passes_policy(format_lyrics(lyrics), recipient_name)


def is_allowed(lines: Sequence[str], recipient_name: str | None) -> bool:
    return has_no_directions(lines) and passes_policy("\n".join(lines), recipient_name)


def has_no_directions(lines: Sequence[str]) -> bool:
    rows = parse_rows("\n".join(lines))
    return all(isinstance(row, SungRow) and row.play_count == 1 for row in rows)


def passes_policy(lyrics_text: str, recipient_name: str | None) -> bool:
    return not any(
        find_violation(text, recipient_name) for text in list_screened_forms(lyrics_text)
    )
