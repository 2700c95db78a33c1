"""Normalization and length limits of user-typed text."""

import re
import unicodedata

from pydantic import BeforeValidator

LINE_BREAK_PATTERN = re.compile("\r\n|[\r\v\f\x85\u2028\u2029]")
# Control characters, lone surrogates, soft hyphens, zero-width spaces and byte order marks.
INVISIBLE_PATTERN = re.compile("[\x00-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\u2060\ufeff\ud800-\udfff]")


def normalize_text(text: str) -> str:
    """Return text in NFC with LF line breaks, no invisible characters and no outer whitespace.

    Length limits count the code points of the result. The app's countCharacters does the same.
    """
    visible_text = INVISIBLE_PATTERN.sub("", LINE_BREAK_PATTERN.sub("\n", text))
    return unicodedata.normalize("NFC", visible_text).strip()


def normalize_line(text: str) -> str:
    """Return normalize_text(text) with each whitespace run replaced by one space."""
    return " ".join(normalize_text(text).split())


# Field annotations. Pydantic rejects the non-string values that they pass through.
MULTILINE = BeforeValidator(
    lambda value: normalize_text(value) if isinstance(value, str) else value
)
SINGLE_LINE = BeforeValidator(
    lambda value: normalize_line(value) if isinstance(value, str) else value
)
