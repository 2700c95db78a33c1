"""The entry point of the lyrics stage."""

from keepsong.engine.lyrics.model import Lyrics
from keepsong.engine.lyrics.parser import parse_lyrics
from keepsong.engine.lyrics.writing.writer import write_lyrics
from keepsong.engine.request import SongRequest
from keepsong.engine.validation import validate_request


def prepare_lyrics(request: SongRequest, seed: int) -> Lyrics:
    """Return the lyrics to sing, or raise RequestRefusedError."""
    validate_request(request)
    if request.verbatim_lyrics is not None:
        return parse_lyrics(request.verbatim_lyrics, request.title)
    return write_lyrics(request, seed)
