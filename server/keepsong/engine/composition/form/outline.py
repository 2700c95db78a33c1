"""Gives each section of the lyrics a theme, and repeats lyrics that are too short for a song."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass, replace
from functools import cached_property

from keepsong.engine.composition.form.line_size import LineSize, measure_line
from keepsong.engine.composition.style.schema import Theme
from keepsong.engine.lyrics.model import SectionKind
from keepsong.engine.pronunciation.model import PronouncedLine, PronouncedSection

# With less singing than this, instrumental passages would be half of the shortest song.
MIN_SUNG_SECONDS = 66
MAX_REQUESTED_SOLO_COUNT = 4
MAX_SECTION_LINE_COUNT = 12
SPLIT_SECTION_LINE_COUNT = 8
THEME_LINE_COUNT = 4
THEMES = {
    SectionKind.PRE_CHORUS: Theme.PRE_CHORUS,
    SectionKind.CHORUS: Theme.CHORUS,
    SectionKind.BRIDGE: Theme.BRIDGE,
    SectionKind.OUTRO: Theme.CHORUS,
}


@dataclass(frozen=True)
class OutlineSection:
    kind: SectionKind
    theme: Theme
    lines: tuple[PronouncedLine, ...]  # Empty for a solo that the lyrics request.

    @cached_property
    def line_sizes(self) -> tuple[LineSize, ...]:
        return tuple(map(measure_line, self.lines))


def outline_song(
    sections: Sequence[PronouncedSection], estimate_seconds: Callable[[OutlineSection], float]
) -> list[OutlineSection]:
    """Return sections in sung order. The first is sung, and at least one has the chorus theme."""
    single_pass = [
        part for section in _select_sections(sections) for part in _split_section(section)
    ]
    outline = _assign_themes(single_pass)
    pass_count = 1
    while sum(map(estimate_seconds, outline)) < MIN_SUNG_SECONDS:
        pass_count += 1
        outline = _assign_themes(_fill_single_section(single_pass) * pass_count)
        outline.append(next(section for section in outline if section.theme is Theme.CHORUS))
    return outline


def _select_sections(sections: Sequence[PronouncedSection]) -> list[PronouncedSection]:
    """Drop the empty sections that the song's own intro and outro replace, and surplus solos."""
    selected: list[PronouncedSection] = []
    solo_count = 0
    for section in sections:
        follows_singing = bool(selected and selected[-1].lines)
        is_solo = follows_singing and section.kind not in (SectionKind.INTRO, SectionKind.OUTRO)
        if section.lines:
            selected.append(section)
        elif is_solo and solo_count < MAX_REQUESTED_SOLO_COUNT:
            selected.append(PronouncedSection(SectionKind.INSTRUMENTAL, ()))
            solo_count += 1
    if not selected:
        raise ValueError("sections must contain at least one line")
    return selected


def _split_section(section: PronouncedSection) -> Iterator[PronouncedSection]:
    lines = section.lines
    while len(lines) > MAX_SECTION_LINE_COUNT:
        yield replace(section, lines=lines[:SPLIT_SECTION_LINE_COUNT])
        lines = lines[SPLIT_SECTION_LINE_COUNT:]
    yield replace(section, lines=lines)


def _fill_single_section(sections: list[PronouncedSection]) -> list[PronouncedSection]:
    """Repeat lyrics of one or two lines so that they carry a whole four-phrase tune."""
    if len(sections) > 1:
        return sections
    lines = sections[0].lines
    return [replace(sections[0], lines=lines * max(1, THEME_LINE_COUNT // len(lines)))]


def _assign_themes(sections: Sequence[PronouncedSection]) -> list[OutlineSection]:
    """In lyrics without a chorus, every second sung section takes the chorus theme."""
    outline = [
        OutlineSection(section.kind, THEMES.get(section.kind, Theme.VERSE), section.lines)
        for section in sections
    ]
    if all(section.kind is not SectionKind.CHORUS for section in sections):
        sung_indexes = [index for index, section in enumerate(outline) if section.lines]
        verse_indexes = [
            index for index in sung_indexes if outline[index].kind is SectionKind.VERSE
        ]
        for index in verse_indexes[1::2] or sung_indexes[1::2] or sung_indexes:
            outline[index] = replace(outline[index], theme=Theme.CHORUS)
    return outline
