"""The recipient's routes. The token in the path is their only credential."""

from collections.abc import Callable, Coroutine
from typing import Annotated, Any

from fastapi import APIRouter, Depends, Request, Response
from fastapi.responses import FileResponse, HTMLResponse
from fastapi.routing import APIRoute

from keepsong.covers.files import get_cover_path
from keepsong.covers.router import JPEG_MEDIA_TYPE, JPEG_RESPONSES
from keepsong.engine.generator import SONG_FILE_NAME
from keepsong.errors import GoneError, NotFoundError, RateLimitedError
from keepsong.http.dependencies import AppContext, DatabaseSession
from keepsong.http.rate_limits import AppRateLimiter
from keepsong.media.responses import AUDIO_RESPONSES, MediaResponse, create_audio_response
from keepsong.sharing.downloads import (
    DOWNLOAD_RATE_LIMIT,
    DOWNLOAD_RESPONSES,
    AudioVariant,
    create_download_response,
)
from keepsong.sharing.gift_page import ERROR_TEXTS, render_error_page, render_gift_page
from keepsong.sharing.links import Gift, open_gift
from keepsong.songs.files import get_version_directory

# Without no-cache, a browser could keep showing a revoked link.
PRIVACY_HEADERS = {"X-Robots-Tag": "noindex, nofollow", "Cache-Control": "private, no-cache"}
HTML_CONTENT = {"text/html": {"schema": {"type": "string"}}}


class GiftRoute(APIRoute):
    """Adds PRIVACY_HEADERS, and answers a refused request with a page instead of JSON."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_gift_request(request: Request) -> Response:
            try:
                response = await handle_request(request)
            except (GoneError, NotFoundError, RateLimitedError) as error:
                response = render_error_page(error)
            response.headers.update(PRIVACY_HEADERS)
            return response

        return handle_gift_request


def get_requested_gift(token: str, context: AppContext, session: DatabaseSession) -> Gift:
    return open_gift(context, session, token)


RequestedGift = Annotated[Gift, Depends(get_requested_gift)]

router = APIRouter(
    prefix="/s/{token}",
    route_class=GiftRoute,
    responses={
        status.value: {"description": text.heading, "content": HTML_CONTENT}
        for status, text in ERROR_TEXTS.items()
    },
)


@router.get("", response_class=Response, responses={200: {"content": HTML_CONTENT}})
def get_gift_page(gift: RequestedGift, context: AppContext) -> HTMLResponse:
    return render_gift_page(context, gift)


@router.get("/audio", response_class=FileResponse, responses=AUDIO_RESPONSES)
async def get_gift_audio(gift: RequestedGift, context: AppContext) -> FileResponse:
    return create_audio_response(get_version_directory(context, gift.version) / SONG_FILE_NAME)


@router.get("/cover", response_class=FileResponse, responses=JPEG_RESPONSES)
async def get_gift_cover(gift: RequestedGift, context: AppContext) -> FileResponse:
    return MediaResponse(get_cover_path(context, gift.song), media_type=JPEG_MEDIA_TYPE)


@router.get("/download", response_class=Response, responses=DOWNLOAD_RESPONSES)
def download_gift(
    gift: RequestedGift, context: AppContext, rate_limiter: AppRateLimiter
) -> Response:
    rate_limiter.enforce_limit(DOWNLOAD_RATE_LIMIT, gift.link.id)
    return create_download_response(context, gift.song, gift.version, AudioVariant.SONG)
