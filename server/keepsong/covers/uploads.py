"""Reads a multipart cover upload.

FastAPI would read a declared File parameter before it runs any dependency, and so before
authentication. The route therefore takes the raw request and declares its body with UPLOAD_OPENAPI.
"""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus

from fastapi import Request
from python_multipart.exceptions import FormParserError
from starlette.datastructures import UploadFile
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from keepsong.covers.files import CoverSize
from keepsong.covers.images import convert_to_jpegs
from keepsong.errors import InvalidRequestError, TooLargeError

MAX_FILE_BYTES = 25 * 1024 * 1024
# Decoding the largest accepted image takes about 600 MB.
MAX_CONCURRENT_DECODES = 2

UPLOAD_SCHEMA = {
    "type": "object",
    "properties": {"file": {"type": "string", "format": "binary"}},
    "required": ["file"],
}
UPLOAD_OPENAPI = {
    "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}}}
}

decoding_executor = ThreadPoolExecutor(MAX_CONCURRENT_DECODES, "cover-decoding")


class FileTooLargeError(TooLargeError):
    def __init__(self) -> None:
        message = "That photo is over 25 MB. Choose a smaller one."
        super().__init__("too_large", message, {"file": message})


class MissingFileError(InvalidRequestError):
    def __init__(self) -> None:
        message = "The photo didn't arrive. Choose it again."
        super().__init__("invalid_request", message, {"file": message})


async def read_cover_upload(request: Request) -> dict[CoverSize, bytes]:
    """Return the JPEGs of the request's "file" part."""
    try:
        async with request.form(max_files=1) as form:
            return await convert_upload(form.get("file"))
    except (FormParserError, ClientDisconnect) as error:
        raise MissingFileError from error
    except HTTPException as error:
        if error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
            raise FileTooLargeError from error
        raise MissingFileError from error


async def convert_upload(upload: UploadFile | str | None) -> dict[CoverSize, bytes]:
    if not isinstance(upload, UploadFile):
        raise MissingFileError
    if upload.size and upload.size > MAX_FILE_BYTES:
        raise FileTooLargeError
    return await asyncio.wrap_future(decoding_executor.submit(convert_to_jpegs, upload.file))
