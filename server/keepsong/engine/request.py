"""The engine's input, and the limits on its fields."""

from datetime import date
from typing import Annotated

from pydantic import Field, StringConstraints, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from keepsong.engine.options import Era, Genre, LyricsMode, Mood, Occasion, Tempo, Vocal
from keepsong.schema import Schema
from keepsong.text import MULTILINE, SINGLE_LINE

MAX_TITLE_LENGTH = 60
MAX_NAME_LENGTH = 40
MAX_HINT_LENGTH = 60
MAX_HINT_COUNT = 10
MAX_STORY_LENGTH = 500
MAX_STORY_COUNT = 3
MIN_LYRICS_LENGTH = 50
MAX_LYRICS_LENGTH = 3000

Title = Annotated[str, StringConstraints(min_length=1, max_length=MAX_TITLE_LENGTH), SINGLE_LINE]
Name = Annotated[str, StringConstraints(max_length=MAX_NAME_LENGTH), SINGLE_LINE]
Hint = Annotated[str, StringConstraints(max_length=MAX_HINT_LENGTH), SINGLE_LINE]
Story = Annotated[str, StringConstraints(max_length=MAX_STORY_LENGTH), MULTILINE]
LyricsText = Annotated[str, StringConstraints(max_length=MAX_LYRICS_LENGTH), MULTILINE]


class PronunciationHint(Schema):
    name: Name
    hint: Hint


class SongRequest(Schema):
    title: Title
    occasion: Occasion
    recipient_name: Name | None = Field(default=None, validate_default=True)
    relationship: Name | None = None
    event_date: date | None = None
    stories: tuple[Story, ...] = Field(
        default=(),
        max_length=MAX_STORY_COUNT,
        description="Answers to the memory, trait and wish prompts; a skipped prompt is empty.",
    )
    lyrics_mode: LyricsMode
    own_lyrics: LyricsText | None = Field(default=None, validate_default=True)
    approved_lyrics: LyricsText | None = Field(
        default=None, description="Previewed lyrics, sung verbatim when lyricsMode is generated."
    )
    genre: Genre
    mood: Mood
    tempo: Tempo
    vocal: Vocal
    era: Era
    pronunciations: tuple[PronunciationHint, ...] = Field(default=(), max_length=MAX_HINT_COUNT)

    @field_validator("recipient_name")
    @classmethod
    def require_recipient_name(cls, name: str | None, info: ValidationInfo) -> str | None:
        if not name and info.data.get("occasion") is not Occasion.FREE_IDEA:
            raise PydanticCustomError("name_required", "Tell us who the song is for.")
        return name or None

    @field_validator("own_lyrics")
    @classmethod
    def require_own_lyrics(cls, lyrics: str | None, info: ValidationInfo) -> str | None:
        if info.data.get("lyrics_mode") is LyricsMode.OWN and len(lyrics or "") < MIN_LYRICS_LENGTH:
            raise PydanticCustomError(
                "lyrics_too_short",
                "Write at least {min_length} characters.",
                {"min_length": MIN_LYRICS_LENGTH},
            )
        return lyrics or None

    @property
    def verbatim_lyrics(self) -> str | None:
        """The text to sing unchanged, or None if the engine writes the lyrics."""
        if self.lyrics_mode is LyricsMode.OWN:
            return self.own_lyrics
        return self.approved_lyrics or None
