"""The owner's routes: share links and tagged downloads."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from keepsong.accounts.dependencies import CurrentUserId
from keepsong.http.dependencies import AppContext, DatabaseSession
from keepsong.http.rate_limits import AppRateLimiter, RateLimit
from keepsong.sharing import links
from keepsong.sharing.downloads import (
    DOWNLOAD_RATE_LIMIT,
    DOWNLOAD_RESPONSES,
    AudioVariant,
    create_download_response,
)
from keepsong.sharing.gift_router import router as gift_router
from keepsong.sharing.schemas import ShareLinkCreate, ShareLinkPublic, ShareStatus
from keepsong.songs.queries import get_owned_song, get_ready_version

SHARE_RATE_LIMIT = RateLimit("share", requests_per_minute=20)

router = APIRouter(tags=["sharing"])


@router.post("/songs/{song_id}/share", status_code=HTTPStatus.CREATED)
def create_share_link(
    song_id: UUID,
    request: ShareLinkCreate,
    user_id: CurrentUserId,
    context: AppContext,
    session: DatabaseSession,
    rate_limiter: AppRateLimiter,
) -> ShareLinkPublic:
    """Creates a private link to one ready version, valid for 30 days."""
    rate_limiter.enforce_limit(SHARE_RATE_LIMIT, user_id)
    song = get_owned_song(session, user_id, song_id)
    link = links.create_link(session, song, request.version_number)
    return ShareLinkPublic(url=links.build_link_url(context, link), expires_at=link.expires_at)


@router.get("/songs/{song_id}/share")
def get_share_status(
    song_id: UUID, user_id: CurrentUserId, session: DatabaseSession
) -> ShareStatus:
    song = get_owned_song(session, user_id, song_id)
    return ShareStatus(expires_at=links.find_latest_expiry(session, song))


@router.delete("/songs/{song_id}/share", status_code=HTTPStatus.NO_CONTENT)
def revoke_share_links(song_id: UUID, user_id: CurrentUserId, session: DatabaseSession) -> None:
    """Ends every link to every version of the song."""
    links.revoke_links(session, get_owned_song(session, user_id, song_id))


@router.get(
    "/songs/{song_id}/versions/{version_number}/download",
    response_class=Response,
    responses=DOWNLOAD_RESPONSES,
)
def download_version(
    song_id: UUID,
    version_number: int,
    user_id: CurrentUserId,
    context: AppContext,
    session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    variant: AudioVariant = AudioVariant.SONG,
) -> Response:
    """Returns an m4a with the song's current title, cover and lyrics. It uses no credit."""
    rate_limiter.enforce_limit(DOWNLOAD_RATE_LIMIT, user_id)
    song = get_owned_song(session, user_id, song_id)
    return create_download_response(context, song, get_ready_version(song, version_number), variant)


router.include_router(gift_router)
