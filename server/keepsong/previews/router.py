"""Everything that a user can check, read or hear before spending a credit."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse

from keepsong.accounts.dependencies import require_user_within
from keepsong.engine.options import Era, Genre
from keepsong.engine.pronunciation.name_detection import find_names
from keepsong.engine.request import SongRequest
from keepsong.engine.validation import validate_request
from keepsong.errors import NotFoundError
from keepsong.http.dependencies import AppContext, AsyncRedis
from keepsong.http.pagination import Page
from keepsong.http.rate_limits import RateLimit
from keepsong.media.responses import AUDIO_RESPONSES, create_audio_response
from keepsong.previews.beats import BEAT_STYLES, get_beat_path, serialize_beat
from keepsong.previews.calls import call_worker
from keepsong.previews.jobs import PREVIEW_LYRICS, PREVIEW_PRONUNCIATION, RENDER_BEAT
from keepsong.previews.schemas import (
    BeatExample,
    BeatStyle,
    DraftCheck,
    LyricsPreview,
    PronunciationPreview,
    PronunciationPreviewCreate,
)
from keepsong.previews.service import get_preview_path, validate_pronunciation_preview

DRAFT_RATE_LIMIT = RateLimit("draft_check", requests_per_minute=60)
LYRICS_RATE_LIMIT = RateLimit("lyrics_preview", requests_per_minute=20)
PRONUNCIATION_RATE_LIMIT = RateLimit("pronunciation_preview", requests_per_minute=12)

router = APIRouter(tags=["previews"])


@router.post("/previews/draft", dependencies=[require_user_within(DRAFT_RATE_LIMIT)])
def check_draft(request: SongRequest) -> DraftCheck:
    """Refuses what POST /songs would refuse, and lists the names that the song will contain."""
    validate_request(request)
    return DraftCheck(names=list(find_names(request)))


@router.post("/previews/lyrics", dependencies=[require_user_within(LYRICS_RATE_LIMIT)])
async def preview_lyrics(
    request: SongRequest, context: AppContext, redis: AsyncRedis
) -> LyricsPreview:
    """Returns a new take on each call. Own or approved lyrics come back as they will be sung."""
    await run_in_threadpool(validate_request, request)
    return LyricsPreview(lyrics=await call_worker(context, redis, PREVIEW_LYRICS, request))


@router.post(
    "/previews/pronunciation", dependencies=[require_user_within(PRONUNCIATION_RATE_LIMIT)]
)
async def preview_pronunciation(
    request: PronunciationPreviewCreate, context: AppContext, redis: AsyncRedis
) -> PronunciationPreview:
    """Sings one line with name, using the request's voice, hints and backing."""
    await run_in_threadpool(validate_pronunciation_preview, request)
    audio_url = await call_worker(context, redis, PREVIEW_PRONUNCIATION, request)
    return PronunciationPreview(audio_url=audio_url)


@router.get("/previews/{preview_id}/audio", response_class=FileResponse, responses=AUDIO_RESPONSES)
def get_preview_audio(
    preview_id: UUID, context: AppContext, token: Annotated[str, Query(max_length=200)] = ""
) -> FileResponse:
    path = get_preview_path(context, preview_id)
    if not context.media_signer.is_token_valid(preview_id, token) or not path.exists():
        raise NotFoundError("preview")
    return create_audio_response(path)


@router.get("/beats")
def list_beats(
    context: AppContext, genre: Genre | None = None, era: Era | None = None
) -> Page[BeatExample]:
    items = [
        serialize_beat(context, style)
        for style in BEAT_STYLES
        if genre in (None, style.genre) and era in (None, style.era)
    ]
    return Page[BeatExample](items=items, next_cursor=None)


@router.get("/beats/{genre}/{era}/audio", response_class=FileResponse, responses=AUDIO_RESPONSES)
async def get_beat_audio(
    genre: Genre, era: Era, context: AppContext, redis: AsyncRedis
) -> FileResponse:
    style = BeatStyle(genre=genre, era=era)
    path = await run_in_threadpool(get_beat_path, context, style)
    if not path.exists():
        await call_worker(context, redis, RENDER_BEAT, style)
    return create_audio_response(path)
