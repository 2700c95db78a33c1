"""Converts every exception to the API's one error format."""

from http import HTTPStatus

import httpx2
import redis
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from kombu.exceptions import OperationalError as BrokerError
from pydantic_core import ErrorDetails
from sqlalchemy.exc import OperationalError as DatabaseError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from keepsong.engine.errors import RequestRefusedError
from keepsong.errors import ApiError, InvalidRequestError, UnavailableError
from keepsong.schema import Schema, format_field_path

# User-facing replacements for Pydantic's messages, by error type.
FIELD_MESSAGES = {
    "missing": "This can't be empty.",
    "string_too_short": "This can't be empty.",
    "string_too_long": "Use {max_length} characters or fewer.",
    "too_long": "Use {max_length} or fewer.",
}
OUTAGE_ERRORS = (
    DatabaseError,
    PoolTimeoutError,
    BrokerError,
    redis.ConnectionError,
    redis.TimeoutError,
    httpx2.HTTPError,
    OSError,  # A full, read-only or failing disk.
)
HTTP_ERROR_CODES = {
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "too_large",
    HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE: "invalid_range",
}

logger = structlog.get_logger()


class ErrorResponse(Schema):
    code: str
    message: str
    fields: dict[str, str] | None = None


def create_error_response(status: int, error: ErrorResponse) -> JSONResponse:
    return JSONResponse(error.model_dump(exclude_none=True), status)


def get_field_message(details: ErrorDetails) -> str:
    template = FIELD_MESSAGES.get(details["type"])
    return template.format_map(details.get("ctx", {})) if template else details["msg"]


def get_field_path(details: ErrorDetails) -> str:
    source, *path = details["loc"]
    if not path or details["type"] == "json_invalid":
        return str(source)
    return format_field_path(path)


async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
    response = create_error_response(error.status, ErrorResponse.model_validate(error))
    response.headers.update(error.headers)
    return response


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    fields = {get_field_path(details): get_field_message(details) for details in error.errors()}
    message = "Some details need another look."
    return await handle_api_error(request, InvalidRequestError("invalid_request", message, fields))


async def handle_refusal(request: Request, error: RequestRefusedError) -> JSONResponse:
    fields = {error.field: error.message}
    return await handle_api_error(request, InvalidRequestError(error.code, error.message, fields))


async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
    status = HTTPStatus(error.status_code)
    code = HTTP_ERROR_CODES.get(status, status.name.lower())
    response = create_error_response(status, ErrorResponse(code=code, message=error.detail))
    response.headers.update(error.headers or {})
    return response


async def handle_outage(request: Request, error: Exception) -> JSONResponse:
    logger.error("dependency_unavailable", exc_info=error)
    message = "Keepsong is having trouble right now. Try again in a moment."
    return await handle_api_error(request, UnavailableError("unavailable", message))


def register_error_handlers(api: FastAPI) -> None:
    api.exception_handler(ApiError)(handle_api_error)
    api.exception_handler(RequestValidationError)(handle_validation_error)
    api.exception_handler(RequestRefusedError)(handle_refusal)
    api.exception_handler(HTTPException)(handle_http_exception)
    for error_class in OUTAGE_ERRORS:
        api.exception_handler(error_class)(handle_outage)
