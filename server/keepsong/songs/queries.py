"""Read-only queries of songs. Deleted songs are never returned."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Exists, bindparam
from sqlalchemy.orm import joinedload, selectinload
from sqlmodel import Session, col, exists, func, select

from keepsong.errors import NotFoundError
from keepsong.http.pagination import fetch_page
from keepsong.songs.models import Song, SongStatus, SongVersion, VersionStatus
from keepsong.songs.search import fold_for_search

# SQLModel types a relationship as its value, but loader options take the mapped attribute.
VERSIONS_ATTRIBUTE: Any = Song.versions
IS_IN_FLIGHT = col(SongVersion.completed_at).is_(None)
IS_NOT_DELETED = col(Song.deleted_at).is_(None)
# Built once, because every client polls this query.
SONG_QUERY = (
    select(Song)
    .where(Song.id == bindparam("song_id"), IS_NOT_DELETED)
    .options(joinedload(VERSIONS_ATTRIBUTE))
)


def find_song(session: Session, song_id: UUID) -> Song | None:
    return session.exec(SONG_QUERY, params={"song_id": song_id}).unique().one_or_none()


def get_owned_song(session: Session, user_id: UUID, song_id: UUID) -> Song:
    song = find_song(session, song_id)
    if song is None or song.user_id != user_id:
        raise NotFoundError("song")
    return song


def get_ready_version(song: Song, version_number: int) -> SongVersion:
    for version in song.versions:
        if version.number == version_number and version.status is VersionStatus.READY:
            return version
    raise NotFoundError("version")


def count_versions_in_flight(session: Session, user_id: UUID | None = None) -> int:
    """Count one user's versions, or all users' if user_id is None."""
    query = select(func.count()).select_from(SongVersion).where(IS_IN_FLIGHT)
    if user_id:
        query = query.where(SongVersion.user_id == user_id)
    return session.exec(query).one()


def build_status_condition(user_id: UUID, status: SongStatus) -> ColumnElement[bool]:
    """Return the SQL equivalent of Song.status == status."""

    def has_version(condition: ColumnElement[bool]) -> Exists:
        return exists().where(
            col(SongVersion.song_id) == Song.id, col(SongVersion.user_id) == user_id, condition
        )

    is_in_progress = has_version(IS_IN_FLIGHT)
    has_ready_version = has_version(col(SongVersion.status) == VersionStatus.READY)
    has_failed_version = has_version(col(SongVersion.status) == VersionStatus.FAILED)
    match status:
        case SongStatus.IN_PROGRESS:
            return is_in_progress
        case SongStatus.READY:
            return has_ready_version & ~is_in_progress
        case SongStatus.FAILED:
            return has_failed_version & ~has_ready_version & ~is_in_progress


def fetch_song_page(
    session: Session, user_id: UUID, search: str, status: SongStatus | None, cursor: str | None
) -> tuple[Sequence[Song], str | None]:
    query = select(Song).where(Song.user_id == user_id, IS_NOT_DELETED)
    if search:
        search_title = fold_for_search(search)
        query = query.where(col(Song.search_title).contains(search_title, autoescape=True))
    if status:
        query = query.where(build_status_condition(user_id, status))
    return fetch_page(session, Song, query.options(selectinload(VERSIONS_ATTRIBUTE)), cursor)
