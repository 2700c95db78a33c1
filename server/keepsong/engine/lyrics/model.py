"""The output of the lyrics stage."""

from dataclasses import dataclass
from enum import StrEnum


class SectionKind(StrEnum):
    INTRO = "intro"
    VERSE = "verse"
    PRE_CHORUS = "pre_chorus"
    CHORUS = "chorus"
    BRIDGE = "bridge"
    INSTRUMENTAL = "instrumental"
    OUTRO = "outro"


class Singer(StrEnum):
    FEMALE = "female"
    MALE = "male"
    BOTH = "both"


@dataclass(frozen=True)
class Line:
    text: str  # As displayed.
    singer: Singer | None = None  # Set only by a voice direction such as [Male].


@dataclass(frozen=True)
class Section:
    kind: SectionKind
    lines: tuple[Line, ...]  # Empty for an instrumental passage.


@dataclass(frozen=True)
class Lyrics:
    sections: tuple[Section, ...]  # In sung order, with every repeat written out.
