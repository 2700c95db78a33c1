"""Responses that serve audio files."""

from pathlib import Path
from typing import Any

from fastapi.responses import FileResponse

AUDIO_MEDIA_TYPE = "audio/mp4"
AUDIO_CONTENT = {AUDIO_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}
# The responses argument of a route that returns create_audio_response.
AUDIO_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"description": "The whole file", "content": AUDIO_CONTENT},
    206: {"description": "The requested range", "content": AUDIO_CONTENT},
}


def create_audio_response(path: Path) -> FileResponse:
    """Return a response that honours Range requests."""
    return FileResponse(path, media_type=AUDIO_MEDIA_TYPE, headers={"Cache-Control": "private"})
