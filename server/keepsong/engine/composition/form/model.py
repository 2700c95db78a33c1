"""A song's form: its sections, their lengths in bars and the time that each line has."""

from dataclasses import dataclass
from enum import Enum, auto

from keepsong.engine.composition.notation import BEATS_PER_BAR
from keepsong.engine.composition.style.schema import Texture, Theme
from keepsong.engine.composition.tempo_map import TempoMap
from keepsong.engine.lyrics.model import SectionKind
from keepsong.engine.pronunciation.model import PronouncedLine

# A section's first line may start this early, so its last line leaves as much time free.
SECTION_PICKUP_BEATS = 1.0
INTENSITIES = {
    Texture.SOFT: 0.3,
    Texture.BRIDGE: 0.45,
    Texture.VERSE: 0.5,
    Texture.CHORUS: 0.8,
    Texture.FINALE: 1.0,
}


class Passage(Enum):
    """The content of a section without lyrics."""

    HOOK = auto()  # An instrument quotes the opening of the chorus.
    SOLO = auto()  # An instrument embellishes the section's theme.
    BUILD = auto()  # The band leads into a chorus.
    BREAK = auto()  # The band holds the dominant for a bar before the last chorus.
    ENDING = auto()  # The cadence before the final chord.


@dataclass(frozen=True)
class LineSlot:
    line: PronouncedLine
    start_beat: float  # From the start of the section. A pickup precedes it.
    beat_count: float


@dataclass(frozen=True)
class SectionPlan:
    kind: SectionKind
    theme: Theme
    bar_count: int
    texture: Texture = Texture.VERSE
    slots: tuple[LineSlot, ...] = ()
    passage: Passage | None = None  # Set if and only if slots is empty.
    step_beats: float = 0.5  # The usual length of a syllable: an eighth or a sixteenth.
    earliest_entry_beat: float = -SECTION_PICKUP_BEATS
    transposition: int = 0  # Semitones above the home key.
    is_twelve_bar: bool = False
    is_rapped: bool = False
    is_last_sung: bool = False

    @property
    def beat_count(self) -> int:
        return self.bar_count * BEATS_PER_BAR

    @property
    def intensity(self) -> float:
        return INTENSITIES[self.texture]

    @property
    def ends_on_tonic(self) -> bool:
        return self.theme is Theme.CHORUS or self.is_twelve_bar or self.is_last_sung


@dataclass(frozen=True)
class SongPlan:
    sections: tuple[SectionPlan, ...]
    tempo_map: TempoMap
    final_chord_seconds: float  # Follows the last section, and includes the decay.
