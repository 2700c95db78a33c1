"""Checks that a request can be sung, made before any credit is spent."""

from keepsong.engine.errors import RequestRefusedError
from keepsong.engine.lyrics.parser import parse_lyrics
from keepsong.engine.request import SongRequest


def validate_request(request: SongRequest) -> None:
    if request.verbatim_lyrics is None:
        return
    if not any(section.lines for section in parse_lyrics(request.verbatim_lyrics).sections):
        raise RequestRefusedError("unsupported_language", "ownLyrics", "Add some words to sing.")
