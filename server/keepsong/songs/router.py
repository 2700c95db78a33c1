from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Query
from fastapi.concurrency import run_in_threadpool

from keepsong.accounts.dependencies import (
    BearerToken,
    CurrentUserId,
    LockedWallet,
    require_user_within,
)
from keepsong.accounts.sessions import authenticate_token
from keepsong.database import open_read_session
from keepsong.engine.validation import validate_request
from keepsong.http.dependencies import AppContext, DatabaseSession
from keepsong.http.pagination import Cursor, Page
from keepsong.http.rate_limits import AppRateLimiter, RateLimit
from keepsong.songs import creation, editing
from keepsong.songs.models import Song, SongStatus
from keepsong.songs.queries import fetch_song_page, get_owned_song
from keepsong.songs.schemas import (
    ReportCreate,
    SongCreate,
    SongPublic,
    SongSummary,
    SongUpdate,
    VersionCreate,
)
from keepsong.songs.serialization import serialize_song
from keepsong.text import normalize_line

# Refused requests cost no credit, but their validation costs CPU time.
CREATION_RATE_LIMIT = RateLimit("creation", requests_per_minute=120)
REPORT_RATE_LIMIT = RateLimit("report", requests_per_minute=10)

IdempotencyKey = Annotated[
    str | None,
    Header(
        alias="Idempotency-Key",
        pattern=r"^[!-~]+$",
        max_length=200,
        description="A retry with the same key returns the same song and is not charged.",
    ),
]

router = APIRouter(prefix="/songs", tags=["songs"])


def validate_song_create(request: SongCreate) -> SongCreate:
    validate_request(request)
    return request


def validate_version_create(
    song_id: UUID,
    user_id: Annotated[UUID, require_user_within(CREATION_RATE_LIMIT)],
    context: AppContext,
    request: VersionCreate | None = None,
) -> VersionCreate:
    request = request or VersionCreate()
    creation.validate_version(context, user_id, song_id, request)
    return request


@router.get("/{song_id}")
async def get_song(song_id: UUID, token: BearerToken, context: AppContext) -> SongPublic:
    # Every client polls this route, so it makes one thread switch and opens no transaction.
    def fetch_song() -> Song:
        with open_read_session(context.database) as session:
            user_id = authenticate_token(context, session, token).user_id
            return get_owned_song(session, user_id, song_id)

    return serialize_song(context, await run_in_threadpool(fetch_song), SongPublic)


@router.get("")
def list_songs(
    user_id: CurrentUserId,
    context: AppContext,
    session: DatabaseSession,
    search: Annotated[str, Query(max_length=200)] = "",
    status: SongStatus | None = None,
    cursor: Cursor = None,
) -> Page[SongSummary]:
    songs, next_cursor = fetch_song_page(session, user_id, normalize_line(search), status, cursor)
    items = [serialize_song(context, song, SongSummary) for song in songs]
    return Page[SongSummary](items=items, next_cursor=next_cursor)


# Dependencies run in order, so both creation routes validate before they lock the wallet.
@router.post(
    "", status_code=HTTPStatus.CREATED, dependencies=[require_user_within(CREATION_RATE_LIMIT)]
)
def create_song(
    request: Annotated[SongCreate, Depends(validate_song_create)],
    wallet: LockedWallet,
    context: AppContext,
    session: DatabaseSession,
    idempotency_key: IdempotencyKey = None,
) -> SongPublic:
    """Spends one credit and queues version 1."""
    song = creation.create_song(context, session, wallet, request, idempotency_key)
    return serialize_song(context, song, SongPublic)


@router.post("/{song_id}/versions", status_code=HTTPStatus.CREATED)
def create_version(
    song_id: UUID,
    request: Annotated[VersionCreate, Depends(validate_version_create)],
    wallet: LockedWallet,
    context: AppContext,
    session: DatabaseSession,
    idempotency_key: IdempotencyKey = None,
) -> SongPublic:
    """Spends one credit and queues the next version."""
    song = creation.create_version(context, session, wallet, song_id, request, idempotency_key)
    return serialize_song(context, song, SongPublic)


@router.patch("/{song_id}")
def update_song(
    song_id: UUID,
    update: SongUpdate,
    user_id: CurrentUserId,
    context: AppContext,
    session: DatabaseSession,
) -> SongPublic:
    song = get_owned_song(session, user_id, song_id)
    editing.update_song(session, song, update)
    return serialize_song(context, song, SongPublic)


@router.delete("/{song_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_song(song_id: UUID, user_id: CurrentUserId, session: DatabaseSession) -> None:
    """Hides the song at once. Its files are purged after 30 days. No credit is returned."""
    editing.delete_song(get_owned_song(session, user_id, song_id))


@router.post("/{song_id}/reports", status_code=HTTPStatus.NO_CONTENT)
def report_song(
    song_id: UUID,
    report: ReportCreate,
    user_id: CurrentUserId,
    session: DatabaseSession,
    rate_limiter: AppRateLimiter,
) -> None:
    rate_limiter.enforce_limit(REPORT_RATE_LIMIT, user_id)
    editing.report_song(session, get_owned_song(session, user_id, song_id), report)
