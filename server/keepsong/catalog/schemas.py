from typing import Generic, TypeVar

from pydantic import Field

from keepsong.billing.products import Pack, Plan
from keepsong.engine.options import Era, Genre, Mood, Occasion, Tempo, Vocal
from keepsong.schema import Schema

OptionT = TypeVar("OptionT")


class SoundOption(Schema, Generic[OptionT]):
    id: OptionT
    label: str
    description: str


class Sound(Schema):
    genre: Genre
    mood: Mood
    tempo: Tempo
    vocal: Vocal
    era: Era


class StoryPrompt(Schema):
    label: str
    example: str


class OccasionDetails(Schema):
    id: Occasion
    label: str
    tagline: str
    heading: str
    is_name_required: bool = Field(description="If false, a story is required instead.")
    name_example: str
    relationship_example: str
    date_label: str
    title_template: str = Field(description="The suggested title, with {name} for the name.")
    prompts: list[StoryPrompt] = Field(description="The memory, trait and wish prompts, in order.")
    default_sound: Sound


class Limits(Schema):
    max_title_length: int
    max_name_length: int
    max_hint_length: int
    max_hint_count: int
    max_story_length: int
    min_lyrics_length: int
    max_lyrics_length: int
    max_comment_length: int
    max_versions_in_flight: int


class Catalog(Schema):
    occasions: list[OccasionDetails]
    genres: list[SoundOption[Genre]]
    moods: list[SoundOption[Mood]]
    tempos: list[SoundOption[Tempo]]
    vocals: list[SoundOption[Vocal]]
    eras: list[SoundOption[Era]]
    plans: list[Plan]
    packs: list[Pack]
    limits: Limits
