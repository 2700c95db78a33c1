"""Converts songs to API responses, adding signed media URLs."""

from typing import TypeVar

from keepsong.context import Context
from keepsong.covers.urls import build_cover_urls
from keepsong.songs.models import Song, SongVersion, VersionStatus
from keepsong.songs.schemas import SongBase

SongSchemaT = TypeVar("SongSchemaT", bound=SongBase)


def get_version_fields(context: Context, version: SongVersion) -> dict[str, object]:
    if version.status is not VersionStatus.READY:
        return {**vars(version), "audio_url": None, "instrumental_url": None}
    url = f"{context.settings.public_url}/songs/{version.song_id}/versions/{version.number}"
    token = context.media_signer.create_token(version.song_id)
    return {
        **vars(version),
        "audio_url": f"{url}/audio?token={token}",
        "instrumental_url": f"{url}/instrumental?token={token}",
    }


def serialize_song(context: Context, song: Song, schema: type[SongSchemaT]) -> SongSchemaT:
    cover_urls = build_cover_urls(context, song.cover_id, song.occasion)
    return schema.model_validate(
        {
            **vars(song),
            "status": song.status,
            "approved_lyrics": song.approved_lyrics,
            "cover_url": cover_urls.full_size,
            "thumbnail_url": cover_urls.thumbnail,
            "versions": [get_version_fields(context, version) for version in song.versions],
        }
    )
