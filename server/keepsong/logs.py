"""Structured logging: one JSON object a line on standard error."""

import logging
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def format_exception_without_message(exc_info: ExcInfo) -> str:
    """Return the stack and exception type. The message is omitted: it may quote user text."""
    exception_type, _, stack = exc_info
    return "".join(traceback.format_tb(stack)) + exception_type.__qualname__


def configure_logging() -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception_without_message),
    ]
    structlog.configure(
        processors=[*processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=processors
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.INFO, force=True)
    # uvicorn has installed a plain-text handler, and logs each WebSocket's IP address at INFO.
    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
    logging.getLogger("uvicorn.error").setLevel(logging.WARNING)
    # These loggers print URLs, which can contain share, media, purchase and device tokens, or
    # exception messages. The request middleware and the task wrapper log the same events.
    for logger_name in ("uvicorn.access", "httpx2", "celery.app.trace"):
        logging.getLogger(logger_name).disabled = True
