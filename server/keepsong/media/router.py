"""Routes that serve a ready version's audio and word timings."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.responses import FileResponse

from keepsong.engine.generator import INSTRUMENTAL_FILE_NAME, SONG_FILE_NAME
from keepsong.engine.timings import Timings
from keepsong.errors import NotFoundError
from keepsong.http.dependencies import AppContext, DatabaseSession
from keepsong.media.access import MediaAccess
from keepsong.media.responses import AUDIO_RESPONSES, create_audio_response
from keepsong.songs.files import get_version_directory, read_timings
from keepsong.songs.models import SongVersion
from keepsong.songs.queries import find_song, get_ready_version

router = APIRouter(prefix="/songs/{song_id}/versions/{version_number}", tags=["media"])


def get_accessible_version(
    song_id: UUID, version_number: int, session: DatabaseSession, access: MediaAccess
) -> SongVersion:
    song = find_song(session, song_id)
    if not access.is_access_allowed(song_id, song.user_id if song else None) or song is None:
        raise NotFoundError("song")
    return get_ready_version(song, version_number)


AccessibleVersion = Annotated[SongVersion, Depends(get_accessible_version)]


@router.get("/audio", response_class=FileResponse, responses=AUDIO_RESPONSES)
async def get_audio(version: AccessibleVersion, context: AppContext) -> FileResponse:
    return create_audio_response(get_version_directory(context, version) / SONG_FILE_NAME)


@router.get("/instrumental", response_class=FileResponse, responses=AUDIO_RESPONSES)
async def get_instrumental(version: AccessibleVersion, context: AppContext) -> FileResponse:
    return create_audio_response(get_version_directory(context, version) / INSTRUMENTAL_FILE_NAME)


@router.get("/timings")
def get_timings(version: AccessibleVersion, context: AppContext) -> Timings:
    return read_timings(get_version_directory(context, version))
