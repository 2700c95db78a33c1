"""The schemas of the data files. docs/composition.md describes the pattern symbols."""

import random
from enum import StrEnum

from pydantic import BaseModel, ConfigDict, Field

from keepsong.engine.composition.model import TrackRole
from keepsong.engine.composition.tempo_map import STRAIGHT_RATIO
from keepsong.engine.options import Era, Genre, Tempo


class Theme(StrEnum):
    """A tune and its chord progression. Sections with the same theme share both."""

    VERSE = "verse"
    PRE_CHORUS = "pre_chorus"
    CHORUS = "chorus"
    BRIDGE = "bridge"


class Texture(StrEnum):
    """Selects the patterns that the band plays in a section."""

    SOFT = "soft"
    VERSE = "verse"
    BRIDGE = "bridge"
    CHORUS = "chorus"
    FINALE = "finale"


class Palette(StrEnum):
    """The group of a genre's chord progressions that a mood selects."""

    BRIGHT = "bright"
    WARM = "warm"
    WISTFUL = "wistful"
    MINOR = "minor"


class MelodyScale(StrEnum):
    DIATONIC = "diatonic"
    PENTATONIC = "pentatonic"
    BLUES = "blues"


class Voicing(StrEnum):
    CLOSE = "close"
    OPEN = "open"  # A close voicing with its second-highest note an octave lower.
    ROOTED = "rooted"  # A close voicing above the bass note, as on a guitar or a two-handed piano.
    ROOTLESS = "rootless"
    POWER = "power"  # Root, fifth and octave.
    BASS_LINE = "bass_line"  # One note at a time, written with the bass symbols.


class DataModel(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


class Instrument(DataModel):
    program: int = Field(ge=0, le=127)
    highest_melody_pitch: int = 86


class Conditional(DataModel):
    """An entry that applies only to the listed options; each list defaults to every option."""

    genres: frozenset[Genre] = frozenset(Genre)
    eras: frozenset[Era] = frozenset(Era)
    tempos: frozenset[Tempo] = frozenset(Tempo)

    def matches_options(self, genre: Genre, era: Era, tempo: Tempo) -> bool:
        return genre in self.genres and era in self.eras and tempo in self.tempos


class Player(DataModel):
    """The instrument of a track and its position in the mix."""

    instrument: str
    era_instruments: dict[Era, str] = {}
    pan: float = Field(default=0.0, ge=-1, le=1)
    gain_db: float = 0.0


class Part(Player, Conditional):
    """A pitched accompaniment. It rests in a texture for which it has no pattern."""

    name: str
    role: TrackRole
    voicing: Voicing = Voicing.CLOSE
    center_pitch: int
    is_ringing: bool = False  # Arpeggio notes overlap, as with a sustain pedal.
    patterns: dict[Texture, tuple[str, ...]]  # Alternatives; FINALE defaults to CHORUS.


DrumLanes = dict[str, str]  # The pattern of each drum.


class GrooveLayer(Conditional):
    """Matching layers merge in order; a later lane replaces an earlier one for the same drum."""

    textures: frozenset[Texture]
    lanes: DrumLanes


class Drums(Player):
    accent_cymbal: str = "crash"
    fills: tuple[DrumLanes, ...]  # Alternatives for the end of a phrase.
    build: DrumLanes  # The bar before a chorus.
    always_builds: bool = False  # Otherwise light drums play a fill in place of the build.


class GenreStyle(DataModel):
    beats_per_minute: dict[Tempo, float]
    harmony: str  # The stem of a file in data/harmony.
    melody_scale: MelodyScale
    syncopation: float = Field(ge=0, le=1)
    melisma_probability: float = Field(ge=0, le=1)
    swing_ratio: float = STRAIGHT_RATIO
    swing_pair_beats: float = 1.0
    timing_deviation_seconds: float = 0.005
    key_change_semitones: int = 0
    has_rapped_verses: bool = False
    has_twelve_bar_form: bool = False
    has_call_and_response: bool = False  # A counter-line answers every line that leaves a gap.
    has_vocal_turns: bool = False  # A neighbor note decorates a line end where no run fits.
    has_choir: bool = False
    has_ritardando: bool = True
    lead: Player
    counter_line: Player
    drums: Drums
    grooves: tuple[GrooveLayer, ...]
    parts: tuple[Part, ...]


class EraStyle(DataModel):
    shuffled_genres: frozenset[Genre] = frozenset()
    grooves: tuple[GrooveLayer, ...]
    parts: tuple[Part, ...] = ()


class MoodStyle(DataModel):
    palette: Palette
    added_intervals: tuple[int, ...] = ()  # A plain triad gains the first one that is in the key.
    tempo_factor: float
    note_length_factor: float  # Scales the preferred length of a sung syllable.
    skip_share: float  # The preferred share of a tune's pitch changes that exceed a step.
    gate_ratio: float  # The sounding share of a short accompaniment note.
    soft_velocity_factor: float  # At intensity 0.
    loud_velocity_factor: float  # At intensity 1.
    key_change_semitones: int = 0
    has_hook_leap: bool = True
    has_light_drums: bool = False
    has_soft_intro: bool = False  # A slow song has one in every mood.
    has_loud_ending: bool = False  # A sung outro after the finale keeps the chorus's band.


class Progressions(DataModel):
    """Alternative chord progressions. "|" separates bars, and a bar has one or two chords."""

    verse: tuple[str, ...]  # Eight bars.
    chorus: tuple[str, ...]  # Eight bars that end on the tonic.
    bridge: tuple[str, ...]  # Eight bars that end on the dominant.
    ending: tuple[str, ...]  # Two bars and the final chord.
    fixed_forms: tuple[str, ...] = ()  # Played whole by a verse or chorus of the same length.


class RhythmMotifs(DataModel):
    straight: tuple[str, ...]
    syncopated: tuple[str, ...]

    def choose_group(self, syncopation: float, stream: random.Random) -> tuple[str, ...]:
        return self.syncopated if stream.random() < syncopation else self.straight


class Motifs(DataModel):
    rhythms: dict[Theme, RhythmMotifs]
    rap_rhythms: tuple[str, ...]
    counter_line_rhythms: tuple[str, ...]
    ending_rhythms: tuple[str, ...]
    solo_lick_rhythms: RhythmMotifs
    solo_run_rhythms: RhythmMotifs


class Figures(DataModel):
    """data/figures.toml describes the notation and each group."""

    hooks: tuple[str, ...]
    statements: tuple[str, ...]
    answers: tuple[str, ...]
    departures: tuple[str, ...]
    cadences: tuple[str, ...]
    half_cadences: tuple[str, ...]
    runs: tuple[str, ...]
