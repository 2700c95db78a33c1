"""ASGI middleware: request logging and body size limits."""

import time
from collections.abc import Mapping
from dataclasses import dataclass
from http import HTTPStatus
from uuid import uuid4

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from keepsong.http.error_handlers import ErrorResponse, create_error_response

MAX_BODY_BYTES = 128 * 1024
INTERNAL_ERROR = ErrorResponse(code="internal_error", message="Something went wrong on our side.")

logger = structlog.get_logger()


@dataclass
class RequestLoggingMiddleware:
    """Gives each request an id, logs its outcome and answers an unhandled exception with a 500."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = uuid4().hex
        start_time = time.perf_counter()
        status = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message).append("X-Request-Id", request_id)
            await send(message)

        structlog.contextvars.clear_contextvars()
        structlog.contextvars.bind_contextvars(request_id=request_id)
        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception:
            logger.exception("request_failed")
            if status is None:
                response = create_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, INTERNAL_ERROR)
                await response(scope, receive, send_with_request_id)
        logger.info(
            "request_completed",
            method=scope["method"],
            # The route's template, because a path can contain a share token.
            route=getattr(scope.get("route"), "path", None),
            status=status,
            duration_ms=round(1000 * (time.perf_counter() - start_time), 1),
        )


@dataclass
class BodyLimitMiddleware:
    """Refuses an oversized body in the API's error format; Starlette's own replies with text."""

    app: ASGIApp
    max_bytes_by_path: Mapping[str, int]

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        max_bytes = self.max_bytes_by_path.get(scope["path"], MAX_BODY_BYTES)
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_body_size(int(Headers(scope=scope).get("content-length", 0)), max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(received_bytes, max_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


def check_body_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        # FastAPI turns any other exception that is raised while it reads a body into a 400.
        raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "That's too large to send.")
