"""The locations of cover images."""

from enum import StrEnum
from pathlib import Path

from keepsong.context import Context
from keepsong.engine.options import Occasion
from keepsong.songs.models import Song

# Written by `npm run generate:artwork` from the app's default template.
ARTWORK_DIRECTORY = Path(__file__).parent / "artwork"


class CoverSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"

    @property
    def file_name(self) -> str:
        return f"{self}.jpg"


def get_artwork_path(occasion: Occasion, size: CoverSize) -> Path:
    return ARTWORK_DIRECTORY / occasion / size.file_name


def get_cover_path(context: Context, song: Song, size: CoverSize = CoverSize.FULL) -> Path:
    """Return a JPEG of the song's cover, or of its occasion's artwork if it has none."""
    if song.cover_id is None:
        return get_artwork_path(song.occasion, size)
    return context.storage.get_cover_directory(song.user_id, song.cover_id) / size.file_name
