from http import HTTPStatus
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.responses import FileResponse

from keepsong.accounts.dependencies import CurrentUserId, require_user_within
from keepsong.covers.files import CoverSize, get_artwork_path
from keepsong.covers.models import Cover
from keepsong.covers.service import store_cover
from keepsong.covers.uploads import MAX_FILE_BYTES, UPLOAD_OPENAPI, read_cover_upload
from keepsong.engine.options import Occasion
from keepsong.errors import NotFoundError
from keepsong.http.dependencies import AppContext, DatabaseSession
from keepsong.http.rate_limits import RateLimit
from keepsong.media.access import MediaAccess
from keepsong.media.responses import MediaResponse
from keepsong.schema import Schema

# Leaves room for the multipart boundaries and headers.
MAX_UPLOAD_BODY_BYTES = MAX_FILE_BYTES + 64 * 1024
UPLOAD_RATE_LIMIT = RateLimit("cover_upload", requests_per_minute=10)
JPEG_MEDIA_TYPE = "image/jpeg"
JPEG_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {JPEG_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
}
COVER_HEADERS = {"Cache-Control": "private, max-age=86400, immutable"}
ARTWORK_HEADERS = {"Cache-Control": "public, max-age=86400"}

router = APIRouter(prefix="/covers", tags=["covers"])


class CoverPublic(Schema):
    id: UUID


@router.post(
    "",
    status_code=HTTPStatus.CREATED,
    dependencies=[require_user_within(UPLOAD_RATE_LIMIT)],
    openapi_extra=UPLOAD_OPENAPI,
)
def upload_cover(
    # Dependencies run in this order, so no database connection is held while the body arrives.
    jpegs: Annotated[dict[CoverSize, bytes], Depends(read_cover_upload)],
    user_id: CurrentUserId,
    context: AppContext,
    session: DatabaseSession,
) -> CoverPublic:
    """Takes a JPEG, PNG, WebP or HEIC of up to 25 MB and 50 megapixels, and crops it square."""
    return CoverPublic(id=store_cover(context, session, user_id, jpegs).id)


@router.get("/defaults/{occasion}", response_class=FileResponse, responses=JPEG_RESPONSES)
async def get_default_cover(occasion: Occasion, size: CoverSize = CoverSize.FULL) -> FileResponse:
    path = get_artwork_path(occasion, size)
    return MediaResponse(path, media_type=JPEG_MEDIA_TYPE, headers=ARTWORK_HEADERS)


@router.get("/{cover_id}", response_class=FileResponse, responses=JPEG_RESPONSES)
def get_cover(
    cover_id: UUID,
    context: AppContext,
    session: DatabaseSession,
    access: MediaAccess,
    size: CoverSize = CoverSize.FULL,
) -> FileResponse:
    cover = session.get(Cover, cover_id)
    if not access.is_access_allowed(cover_id, cover.user_id if cover else None) or cover is None:
        raise NotFoundError("cover")
    path = context.storage.get_cover_directory(cover.user_id, cover.id) / size.file_name
    return MediaResponse(path, media_type=JPEG_MEDIA_TYPE, headers=COVER_HEADERS)
