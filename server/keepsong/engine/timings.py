"""Word timings: the content of timings.json."""

from keepsong.engine.lyrics.model import SectionKind, Singer
from keepsong.schema import Schema


class WordTiming(Schema):
    text: str
    start_sec: float
    end_sec: float


class LineTiming(Schema):
    """One sung line. Its words' texts, joined by spaces, equal text."""

    section: SectionKind
    section_index: int  # Position of the section in the song; separates adjacent verses.
    voice: Singer
    text: str
    words: tuple[WordTiming, ...]


class Timings(Schema):
    lines: tuple[LineTiming, ...]
