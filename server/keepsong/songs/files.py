"""The files of a ready version."""

from pathlib import Path

from keepsong.context import Context
from keepsong.engine.timings import Timings
from keepsong.media.storage import read_media_file
from keepsong.songs.models import SongVersion

TIMINGS_FILE_NAME = "timings.json"


def get_version_directory(context: Context, version: SongVersion) -> Path:
    song_directory = context.storage.get_song_directory(version.user_id, version.song_id)
    return song_directory / str(version.number)


def write_timings(directory: Path, timings: Timings) -> None:
    (directory / TIMINGS_FILE_NAME).write_text(timings.model_dump_json(), "utf-8")


def read_timings(directory: Path) -> Timings:
    return Timings.model_validate_json(read_media_file(directory / TIMINGS_FILE_NAME))
