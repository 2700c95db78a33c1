from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, Index, Relationship, UniqueConstraint, text

from keepsong.database import create_enum_type, get_utc_now
from keepsong.engine.options import Era, Genre, LyricsMode, Mood, Occasion, Tempo, Vocal
from keepsong.engine.request import SongRequest
from keepsong.record import Record


class VersionStatus(StrEnum):
    QUEUED = "queued"
    WRITING_LYRICS = "writing_lyrics"
    GENERATING = "generating"
    READY = "ready"
    FAILED = "failed"


class SongStatus(StrEnum):
    IN_PROGRESS = "in_progress"
    READY = "ready"
    FAILED = "failed"


class ReportReason(StrEnum):
    OFFENSIVE = "offensive"
    WRONG_LYRICS = "wrong_lyrics"
    POOR_AUDIO = "poor_audio"
    OTHER = "other"


class SongVersion(Record, table=True):
    __tablename__ = "song_versions"
    __table_args__ = (
        UniqueConstraint("song_id", "number"),
        UniqueConstraint("user_id", "idempotency_key"),
        Index("ix_song_versions_status", "user_id", "status"),
        Index(
            "ix_song_versions_in_flight", "user_id", postgresql_where=text("completed_at IS NULL")
        ),
    )

    song_id: UUID = Field(foreign_key="songs.id", ondelete="CASCADE")
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    number: int
    seed: int
    approved_lyrics: str | None = None
    idempotency_key: str | None = None
    request_digest: str  # Detects an idempotency_key that is reused for a different request.

    status: VersionStatus = Field(
        default=VersionStatus.QUEUED, sa_type=create_enum_type(VersionStatus)
    )
    progress: float = 0
    attempt_number: int = 0
    published_at: datetime = Field(default_factory=get_utc_now)
    lease_expires_at: datetime | None = None

    lyrics: str | None = None
    duration_sec: int | None = None
    error_code: str | None = None
    completed_at: datetime | None = None  # Set exactly when status is READY or FAILED.

    @property
    def is_in_flight(self) -> bool:
        return self.completed_at is None


class Song(Record, table=True):
    __tablename__ = "songs"
    __table_args__ = (
        Index("ix_songs_page", "user_id", "created_at", "id"),
        Index(
            "ix_songs_search_title",
            "search_title",
            postgresql_using="gin",
            postgresql_ops={"search_title": "gin_trgm_ops"},
        ),
        Index("ix_songs_deleted_at", "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    title: str
    search_title: str  # fold_for_search(title)
    occasion: Occasion = Field(sa_type=create_enum_type(Occasion))
    recipient_name: str | None
    relationship: str | None
    event_date: date | None
    stories: list[str] = Field(sa_type=JSONB)
    lyrics_mode: LyricsMode = Field(sa_type=create_enum_type(LyricsMode))
    own_lyrics: str | None
    genre: Genre = Field(sa_type=create_enum_type(Genre))
    mood: Mood = Field(sa_type=create_enum_type(Mood))
    tempo: Tempo = Field(sa_type=create_enum_type(Tempo))
    vocal: Vocal = Field(sa_type=create_enum_type(Vocal))
    era: Era = Field(sa_type=create_enum_type(Era))
    pronunciations: list[dict[str, str]] = Field(sa_type=JSONB)
    cover_id: UUID | None = Field(
        default=None, foreign_key="covers.id", ondelete="SET NULL", index=True
    )
    deleted_at: datetime | None = None

    versions: list[SongVersion] = Relationship(
        cascade_delete=True,
        passive_deletes=True,
        sa_relationship_kwargs={"order_by": "SongVersion.number"},
    )

    @property
    def approved_lyrics(self) -> str | None:
        """The lyrics that the user approved when creating the song."""
        return self.versions[0].approved_lyrics

    @property
    def status(self) -> SongStatus:
        if any(version.is_in_flight for version in self.versions):
            return SongStatus.IN_PROGRESS
        if any(version.status is VersionStatus.READY for version in self.versions):
            return SongStatus.READY
        return SongStatus.FAILED

    def build_request(self, approved_lyrics: str | None) -> SongRequest:
        """Return the engine's input for a version that has approved_lyrics."""
        return SongRequest.model_validate(self.model_dump() | {"approved_lyrics": approved_lyrics})


class ContentReport(Record, table=True):
    __tablename__ = "content_reports"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    song_id: UUID = Field(foreign_key="songs.id", ondelete="CASCADE", index=True)
    version_number: int
    reason: ReportReason = Field(sa_type=create_enum_type(ReportReason))
    comment: str
