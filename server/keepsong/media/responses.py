"""Responses that serve media files."""

from http import HTTPStatus
from pathlib import Path
from typing import Any

from fastapi.responses import FileResponse
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import Message, Receive, Scope, Send

from keepsong.media.storage import report_missing_file

AUDIO_MEDIA_TYPE = "audio/mp4"
AUDIO_CONTENT = {AUDIO_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}
# The responses argument of a route that returns create_audio_response.
AUDIO_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"description": "The whole file", "content": AUDIO_CONTENT},
    206: {"description": "The requested range", "content": AUDIO_CONTENT},
}


class MediaResponse(FileResponse):
    """Reports an invalid Range header and a missing file in the API's error format."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_or_raise(message: Message) -> None:
            if message.get("status", HTTPStatus.OK) >= HTTPStatus.BAD_REQUEST:
                content_range = Headers(scope=message).get("Content-Range")
                headers = {"Content-Range": content_range} if content_range else None
                raise HTTPException(message["status"], headers=headers)
            await send(message)

        with report_missing_file(Path(self.path)):
            await super().__call__(scope, receive, send_or_raise)


def create_audio_response(path: Path) -> MediaResponse:
    return MediaResponse(path, media_type=AUDIO_MEDIA_TYPE, headers={"Cache-Control": "private"})
