"""Errors that the engine raises to its callers."""

from typing import Literal

RefusalCode = Literal["content_rejected", "unsupported_language", "lyrics_too_long", "invalid_hint"]


class RequestRefusedError(Exception):
    """The request cannot be sung.

    field is a dotted camelCase path into the request, such as "stories.1". The app shows message
    beside that field.
    """

    def __init__(self, code: RefusalCode, field: str, message: str) -> None:
        super().__init__(code, field, message)
        self.code = code
        self.field = field
        self.message = message


class MissingDependencyError(Exception):
    """A program, shared library, voice or SoundFont is not installed. The message names it."""
