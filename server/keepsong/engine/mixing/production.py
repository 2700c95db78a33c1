"""The mix settings of a genre and era, from the files in data/."""

import math
import tomllib
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Any

from pydantic import BaseModel, ConfigDict

from keepsong.engine.composition.model import TrackRole
from keepsong.engine.mixing.filters import Curve
from keepsong.engine.options import Era, Genre

DATA_DIRECTORY = Path(__file__).parent / "data"
# The band's loudness at full intensity, before mastering. Levels and ceilings are relative to it.
REFERENCE_LUFS = -23.0


class MixSettings(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


class OctaveLimit(MixSettings):
    """Bounds on one octave's share of a track's power, before any other equalization."""

    min_db: float = -math.inf
    max_db: float = 0


class Compression(MixSettings):
    threshold_db: float  # Relative to the loudness of the input.
    ratio: float
    attack_ms: float
    release_ms: float


class Reverb(MixSettings):
    decay_seconds: float  # Midrange RT60.
    predelay_seconds: float
    treble_decay_ratio: float


class Echo(MixSettings):
    """A delay line whose time is the sum of delay_seconds and delay_beats."""

    delay_seconds: float = 0
    delay_beats: float = 0
    level_db: float  # Of the first repeat, relative to the dry voice.
    feedback_db: float  # Of each repeat, relative to the previous one.
    pan: float  # Of the first repeat. Repeats alternate sides.


class ChannelStrip(MixSettings):
    """The treatment of the tracks that share a role. None turns an effect off."""

    level_db: float  # The loudness of each track while it plays.
    tone: Curve
    octave_limits: dict[int, OctaveLimit]  # Keyed by centre frequency in Hz.
    compression: Compression | None = None
    saturation_ceiling_db: float | None = None
    reverb_db: float | None = None  # Added to the era's band_reverb_db.
    has_chorus: bool = False


class EraProduction(MixSettings):
    """Effect levels are relative to the dry signal. None turns an effect off."""

    tone: Curve  # Applies to every instrument and voice.
    stereo_width: float  # Gain of the side signal: 0 is mono.
    pan_ratio: float  # Multiplies each track's pan.
    tape_ceiling_db: float | None = None  # A lower ceiling saturates more.
    reverb: Reverb
    band_reverb_db: float
    voice_reverb_db: float
    echo: Echo
    double_db: float  # The lead's doubles in choruses.
    chorus_db: float | None = None
    gated_snare_db: float | None = None
    level_db: dict[TrackRole, float] = {}  # Added to the channel strip's level_db.
    role_tone: dict[TrackRole, Curve] = {}  # In series with the channel strip's tone.


class GenreProduction(MixSettings):
    reverb_db: float = 0  # Added to the era's reverb levels.
    reverb_decay_ratio: float = 1


@dataclass(frozen=True)
class Production:
    strips: dict[TrackRole, ChannelStrip]
    genre: GenreProduction
    era: EraProduction

    @property
    def reverb(self) -> Reverb:
        decay_seconds = self.era.reverb.decay_seconds * self.genre.reverb_decay_ratio
        return self.era.reverb.model_copy(update={"decay_seconds": decay_seconds})

    def get_target_lufs(self, role: TrackRole) -> float:
        return REFERENCE_LUFS + self.strips[role].level_db + self.era.level_db.get(role, 0)

    def get_tone_curves(self, role: TrackRole) -> tuple[Curve, ...]:
        curves = (self.strips[role].tone, self.era.tone, self.era.role_tone.get(role))
        return tuple(curve for curve in curves if curve)


@cache
def load_production(genre: Genre, era: Era) -> Production:
    strips = _read_data_file("roles.toml")
    return Production(
        strips={role: ChannelStrip.model_validate(strips[role]) for role in TrackRole},
        genre=GenreProduction.model_validate(_read_data_file("genres.toml")[genre]),
        era=EraProduction.model_validate(_read_data_file("eras.toml")[era]),
    )


def _read_data_file(file_name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))
