from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from keepsong.engine.options import Era, Genre, LyricsMode, Mood, Occasion, Tempo, Vocal
from keepsong.engine.request import PronunciationHint, SongRequest, Title
from keepsong.schema import Schema
from keepsong.songs.models import ReportReason, SongStatus, VersionStatus
from keepsong.text import MULTILINE

MAX_COMMENT_LENGTH = 500


class SongCreate(SongRequest):
    cover_id: UUID | None = None


class SongUpdate(Schema):
    title: Title | None = None
    cover_id: UUID | None = Field(default=None, description="null restores the default cover.")


class VersionCreate(Schema):
    rewrite_lyrics: bool = Field(
        default=False, description="Write new lyrics instead of singing the approved ones."
    )


class ReportCreate(Schema):
    version_number: int
    reason: ReportReason
    comment: Annotated[str, StringConstraints(max_length=MAX_COMMENT_LENGTH), MULTILINE] = ""


class VersionSummary(Schema):
    id: UUID
    number: int
    status: VersionStatus
    progress: float = Field(description="Completed fraction, from 0 to 1.")
    audio_url: str | None
    duration_sec: int | None


class VersionPublic(VersionSummary):
    lyrics: str | None
    instrumental_url: str | None
    error_code: str | None
    created_at: datetime
    completed_at: datetime | None


class SongBase(Schema):
    id: UUID
    title: str
    status: SongStatus
    occasion: Occasion
    recipient_name: str | None
    genre: Genre
    era: Era
    cover_id: UUID | None
    cover_url: str = Field(description="The occasion's artwork if coverId is null.")
    thumbnail_url: str
    created_at: datetime


class SongSummary(SongBase):
    versions: list[VersionSummary]


class SongPublic(SongBase):
    relationship: str | None
    event_date: date | None
    stories: list[str]
    lyrics_mode: LyricsMode
    own_lyrics: str | None
    approved_lyrics: str | None
    mood: Mood
    tempo: Tempo
    vocal: Vocal
    pronunciations: list[PronunciationHint]
    versions: list[VersionPublic]
