"""The order of a song's sections, and the limits on its length."""

from dataclasses import dataclass, field

from keepsong.engine.lyrics.model import Line, Lyrics, Section, SectionKind
from keepsong.engine.lyrics.writing.prosody import count_syllables
from keepsong.engine.options import Genre, Tempo, Vocal
from keepsong.engine.request import SongRequest

# A sung line takes two bars, so these counts give about three minutes at each tempo.
TARGET_LINE_COUNTS = {Tempo.SLOW: 26, Tempo.MEDIUM: 26, Tempo.FAST: 32}
MAX_LINE_COUNTS = {Tempo.SLOW: 32, Tempo.MEDIUM: 44, Tempo.FAST: 44}
MAX_VERSE_COUNTS = {Tempo.SLOW: 2, Tempo.MEDIUM: 3, Tempo.FAST: 3}
MAX_SYLLABLE_COUNTS = {Tempo.SLOW: 330, Tempo.MEDIUM: 400, Tempo.FAST: 400}
RAPPED_EXTRA_LINE_COUNT = 8  # A rapped line takes one bar.


@dataclass(frozen=True)
class SongLength:
    target_line_count: int  # Bank lines fill a song up to this; only stories take it further.
    max_line_count: int
    max_syllable_count: int
    max_verse_count: int


def choose_length(request: SongRequest) -> SongLength:
    line_count = TARGET_LINE_COUNTS[request.tempo]
    is_light = request.vocal is Vocal.INSTRUMENTAL_LIGHT
    if not is_light and request.genre is Genre.HIP_HOP and request.tempo is Tempo.MEDIUM:
        line_count += RAPPED_EXTRA_LINE_COUNT
    return SongLength(
        line_count,
        MAX_LINE_COUNTS[request.tempo],
        MAX_SYLLABLE_COUNTS[request.tempo],
        MAX_VERSE_COUNTS[request.tempo],
    )


@dataclass
class Draft:
    chorus: list[str]
    last_chorus: list[str]
    verses: list[list[str]]
    bridge: list[str]
    outro: list[str] = field(default_factory=list)

    def list_sections(self) -> list[tuple[SectionKind, list[str]]]:
        """Return the sections that have lines, in sung order."""
        chorus = (SectionKind.CHORUS, self.chorus)
        first, second, *others = ((SectionKind.VERSE, verse) for verse in self.verses)
        bridge = (SectionKind.BRIDGE, self.bridge)
        last_chorus = (SectionKind.CHORUS, self.last_chorus)
        outro = (SectionKind.OUTRO, self.outro)
        sections = [first, chorus, second, chorus, *others, bridge, last_chorus, outro]
        return [(kind, lines) for kind, lines in sections if lines]

    def list_lines(self) -> list[str]:
        return [line for _, lines in self.list_sections() for line in lines]

    def fits(self, length: SongLength) -> bool:
        counts = [count_syllables(line) for line in self.list_lines()]
        return len(counts) <= length.max_line_count and sum(counts) <= length.max_syllable_count

    def build_lyrics(self) -> Lyrics:
        return Lyrics(
            tuple(
                Section(kind, tuple(Line(capitalize_line(line)) for line in lines))
                for kind, lines in self.list_sections()
            )
        )


def capitalize_line(line: str) -> str:
    index = int(line.startswith('"'))
    return line[:index] + line[index].upper() + line[index + 1 :]
