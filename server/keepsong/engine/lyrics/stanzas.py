"""Grouping of rows into stanzas, with voice and repeat directions applied."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from itertools import pairwise

from keepsong.engine.composition.limits import MAX_LINE_COUNT
from keepsong.engine.lyrics.directions import Direction
from keepsong.engine.lyrics.line_breaking import break_lines
from keepsong.engine.lyrics.model import Line, SectionKind, Singer
from keepsong.engine.lyrics.rows import BlankRow, Row, SungRow

MIN_DOUBLE_SPACED_ROW_COUNT = 4


class RepeatLimitError(ValueError):
    """A repeat direction would produce more than MAX_LINE_COUNT lines."""


@dataclass
class Stanza:
    header: Direction = field(default_factory=Direction)  # Its kind is None if there is no header.
    lines: list[Line] = field(default_factory=list)
    play_count: int = 1


def check_repeat_limit(line_count: int, play_count: int) -> None:
    if play_count > 1 and line_count * play_count > MAX_LINE_COUNT:
        raise RepeatLimitError(f"{line_count=} with {play_count=} exceeds {MAX_LINE_COUNT=}")


def group_stanzas(rows: Sequence[Row]) -> list[Stanza]:
    builder = StanzaBuilder()
    for row in remove_double_spacing(rows):
        match row:
            case SungRow():
                builder.add_text(row)
            case BlankRow():
                builder.add_blank_row()
            case Direction(kind=None):
                builder.add_direction(row)
            case Direction():
                builder.add_header(row)
    return builder.stanzas


def remove_double_spacing(rows: Sequence[Row]) -> Sequence[Row]:
    """Remove one blank row after each row, if a blank row follows every line."""
    texts = [row.text for row in rows if isinstance(row, SungRow)]
    is_double_spaced = (
        len(texts) >= MIN_DOUBLE_SPACED_ROW_COUNT
        and all(BlankRow() in pair for pair in pairwise(rows) if isinstance(pair[0], SungRow))
        # Paragraphs are stanzas, not lines.
        and sum(len(break_lines(text)) for text in texts) < 2 * len(texts)
    )
    if not is_double_spaced:
        return rows
    return [
        row
        for previous_row, row in pairwise([BlankRow(), *rows])
        if row != BlankRow() or previous_row == BlankRow()
    ]


class StanzaBuilder:
    def __init__(self) -> None:
        self.stanzas: list[Stanza] = []
        self._is_open = False  # Whether the next line joins the last stanza.
        self._singer: Singer | None = None
        self._is_singer_pending = False  # Whether no line has followed the voice direction yet.
        self._has_spaced_headers = False  # Whether a blank row has followed a header.

    def add_text(self, row: SungRow) -> None:
        if not self._is_open:
            self.stanzas.append(Stanza())
        lines = [Line(text, self._singer) for text in break_lines(row.text)]
        check_repeat_limit(len(lines), row.play_count)
        self.stanzas[-1].lines += lines * row.play_count
        self._is_open, self._is_singer_pending = True, False

    def add_header(self, header: Direction) -> None:
        """Start a stanza. A voice lasts until the next header, unless it directly precedes it."""
        self.stanzas.append(Stanza(header, play_count=header.play_count or 1))
        self._is_open = not header.is_instrumental and not header.is_repeat
        if header.sets_singer or not self._is_singer_pending:
            self._singer = header.singer if self._is_open else None

    def add_direction(self, direction: Direction) -> None:
        if direction.sets_singer:
            self._singer, self._is_singer_pending = direction.singer, True
        if (direction.play_count or direction.is_repeat) and self.stanzas:
            self._add_repeat(direction.play_count or 2, direction.repeated_line_count)

    def add_blank_row(self) -> None:
        if not self._is_open:
            return
        if self.stanzas[-1].lines or self._is_header_complete():
            self._is_open = False
        else:
            self._has_spaced_headers = True

    def _add_repeat(self, play_count: int, line_count: int | None) -> None:
        stanza = self.stanzas[-1]
        if line_count:
            check_repeat_limit(line_count, play_count)
            stanza.lines += stanza.lines[-line_count:] * (play_count - 1)
        else:
            stanza.play_count = play_count
            self._is_open = self._is_open and not stanza.lines

    def _is_header_complete(self) -> bool:
        """Return whether the last header needs no lines, as an intro or a repeated chorus."""
        *earlier_stanzas, stanza = self.stanzas
        kind = stanza.header.kind
        is_repeated = any(earlier.header.kind is kind for earlier in earlier_stanzas)
        is_complete = kind is SectionKind.INTRO or (is_repeated and kind is not SectionKind.VERSE)
        return is_complete and not self._has_spaced_headers
