"""Lyrics and pronunciation previews, made by the preview worker."""

import time
from pathlib import Path
from uuid import UUID, uuid4

from keepsong.context import Context, WorkerContext
from keepsong.engine.randomness import create_seed
from keepsong.engine.request import SongRequest
from keepsong.engine.validation import validate_content, validate_name_length, validate_request
from keepsong.previews.schemas import PronunciationPreviewCreate

PREVIEW_RETENTION_SECONDS = 3600


def get_preview_path(context: Context, preview_id: UUID) -> Path:
    return context.storage.previews_directory / f"{preview_id}.m4a"


def write_lyrics_preview(context: WorkerContext, request: SongRequest) -> str:
    return context.generator.write_lyrics(request, create_seed())


def validate_pronunciation_preview(request: PronunciationPreviewCreate) -> None:
    validate_request(request)
    validate_content("name", request.name, request.recipient_name)
    validate_name_length("name", request.name)


def render_pronunciation_preview(
    context: WorkerContext, request: PronunciationPreviewCreate
) -> str:
    """Render the preview and return its signed URL."""
    preview_id = uuid4()
    path = get_preview_path(context, preview_id)
    path.parent.mkdir(parents=True, exist_ok=True)
    context.generator.render_name_preview(request, request.name, path)
    token = context.media_signer.create_token(preview_id)
    return f"{context.settings.public_url}/previews/{preview_id}/audio?token={token}"


def purge_previews(context: Context) -> None:
    for path in context.storage.previews_directory.glob("*"):
        if time.time() - path.stat().st_mtime > PREVIEW_RETENTION_SECONDS:
            path.unlink(missing_ok=True)
