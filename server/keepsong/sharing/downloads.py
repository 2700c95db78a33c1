"""Downloads: an m4a that is named and tagged with the song's current title, cover and lyrics."""

import re
from enum import StrEnum
from io import BytesIO
from typing import Any
from urllib.parse import quote

from fastapi import Response

from keepsong.context import Context
from keepsong.covers.files import get_cover_path
from keepsong.engine.generator import INSTRUMENTAL_FILE_NAME, SONG_FILE_NAME
from keepsong.engine.mixing.tags import write_tags
from keepsong.http.rate_limits import RateLimit
from keepsong.media.responses import AUDIO_CONTENT, AUDIO_MEDIA_TYPE
from keepsong.media.storage import read_media_file
from keepsong.songs.files import get_version_directory
from keepsong.songs.models import Song, SongVersion

DOWNLOAD_RATE_LIMIT = RateLimit("download", requests_per_minute=30)
# The responses argument of a route that returns create_download_response.
DOWNLOAD_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"description": "The tagged file", "content": AUDIO_CONTENT}
}
# Characters that some file system forbids, and controls that reorder the displayed name.
UNSAFE_NAME_PATTERN = re.compile(r'[<>:"/\\|?*\u202a-\u202e\u2066-\u2069]')
# File systems allow 255 bytes, which must also hold the suffixes and the extension.
MAX_NAME_BYTES = 200
DEFAULT_NAME = "Song"


class AudioVariant(StrEnum):
    SONG = "song"
    INSTRUMENTAL = "instrumental"


def convert_to_file_name(title: str) -> str:
    name = " ".join(UNSAFE_NAME_PATTERN.sub(" ", title).split())
    return name.encode()[:MAX_NAME_BYTES].decode(errors="ignore").strip(". ") or DEFAULT_NAME


def get_title_suffix(version: SongVersion, variant: AudioVariant) -> str:
    version_suffix = f" (Version {version.number})" if version.number > 1 else ""
    return version_suffix + (" (Instrumental)" if variant is AudioVariant.INSTRUMENTAL else "")


def read_tagged_audio(
    context: Context, song: Song, version: SongVersion, variant: AudioVariant
) -> bytes:
    file_name = SONG_FILE_NAME if variant is AudioVariant.SONG else INSTRUMENTAL_FILE_NAME
    audio_file = BytesIO(read_media_file(get_version_directory(context, version) / file_name))
    title = song.title + get_title_suffix(version, variant)
    write_tags(audio_file, title, version.lyrics, read_media_file(get_cover_path(context, song)))
    return audio_file.getvalue()


def create_download_response(
    context: Context, song: Song, version: SongVersion, variant: AudioVariant
) -> Response:
    file_name = f"{convert_to_file_name(song.title)}{get_title_suffix(version, variant)}.m4a"
    return Response(
        read_tagged_audio(context, song, version, variant),
        media_type=AUDIO_MEDIA_TYPE,
        headers={
            "Content-Disposition": f"attachment; filename*=utf-8''{quote(file_name)}",
            "Cache-Control": "no-store",
        },
    )
