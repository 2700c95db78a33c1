"""Builds the development context: local settings, console logs and stand-in services."""

import structlog

from dev.services import create_fake_services
from dev.settings import DevSettings
from keepsong.context import Context, create_context


def configure_console_logging() -> None:
    # The default formatter takes seconds to render each traceback.
    structlog.dev.ConsoleRenderer.get_active().exception_formatter = structlog.dev.plain_traceback


def create_dev_context() -> Context:
    configure_console_logging()
    return create_context(DevSettings(), create_fake_services())
