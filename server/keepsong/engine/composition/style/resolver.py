"""Combines a genre, an era, a mood and a tempo into one style."""

from dataclasses import dataclass

from keepsong.engine.composition.style.data_files import (
    load_eras,
    load_genre,
    load_harmony,
    load_moods,
)
from keepsong.engine.composition.style.schema import (
    DrumLanes,
    GenreStyle,
    GrooveLayer,
    MelodyScale,
    MoodStyle,
    Palette,
    Part,
    Progressions,
    Texture,
)
from keepsong.engine.composition.tempo_map import TempoMap
from keepsong.engine.composition.theory import Mode
from keepsong.engine.options import Era, Genre, Mood, Tempo

SHUFFLE_RATIO = 2 / 3
BLUES_SKIP_SHARE = 0.35  # Two of the blues scale's five steps are minor thirds.


@dataclass(frozen=True)
class Style:
    genre_id: Genre
    era_id: Era
    tempo_id: Tempo
    genre: GenreStyle
    mood: MoodStyle
    preferred_tempo: TempoMap  # The planner departs from it only to fit the duration limits.
    progressions: Progressions
    grooves: tuple[GrooveLayer, ...]
    parts: tuple[Part, ...]
    is_light: bool  # The instrumental-light vocal direction.

    @property
    def mode(self) -> Mode:
        return Mode.MINOR if self.mood.palette is Palette.MINOR else Mode.MAJOR

    @property
    def key_change_semitones(self) -> int:
        return max(self.genre.key_change_semitones, self.mood.key_change_semitones)

    @property
    def has_blues_scale(self) -> bool:
        return self.genre.melody_scale is MelodyScale.BLUES

    @property
    def skip_share(self) -> float:
        return max(self.mood.skip_share, BLUES_SKIP_SHARE * self.has_blues_scale)

    def merge_grooves(self, texture: Texture) -> DrumLanes:
        layers = (layer for layer in self.grooves if texture in layer.textures)
        return {drum: pattern for layer in layers for drum, pattern in layer.lanes.items()}


def resolve_style(
    genre: Genre, era: Era, mood: Mood, tempo: Tempo, *, is_light: bool = False
) -> Style:
    genre_style, era_style, mood_style = load_genre(genre), load_eras()[era], load_moods()[mood]
    preferred_tempo = TempoMap(
        round(genre_style.beats_per_minute[tempo] * mood_style.tempo_factor),
        SHUFFLE_RATIO if genre in era_style.shuffled_genres else genre_style.swing_ratio,
        genre_style.swing_pair_beats,
    )
    grooves = genre_style.grooves + era_style.grooves
    parts = genre_style.parts + era_style.parts
    return Style(
        genre_id=genre,
        era_id=era,
        tempo_id=tempo,
        genre=genre_style,
        mood=mood_style,
        preferred_tempo=preferred_tempo,
        progressions=load_harmony(genre_style.harmony)[mood_style.palette],
        grooves=tuple(layer for layer in grooves if layer.matches_options(genre, era, tempo)),
        parts=tuple(part for part in parts if part.matches_options(genre, era, tempo)),
        is_light=is_light,
    )
