"""Changes to an existing song: title, cover, reports and deletion."""

from datetime import timedelta

from sqlmodel import Session, col, select

from keepsong.context import Context
from keepsong.covers.service import check_cover_owner
from keepsong.database import get_utc_now, open_transaction
from keepsong.engine.validation import validate_content
from keepsong.media.storage import remove_directory
from keepsong.songs.models import ContentReport, Song
from keepsong.songs.queries import get_ready_version
from keepsong.songs.schemas import ReportCreate, SongUpdate
from keepsong.songs.search import fold_for_search

DELETED_SONG_RETENTION = timedelta(days=30)
PURGE_BATCH_SIZE = 1000


def update_song(session: Session, song: Song, update: SongUpdate) -> None:
    if "cover_id" in update.model_fields_set:
        check_cover_owner(session, song.user_id, update.cover_id)
        song.cover_id = update.cover_id
    if update.title is not None:
        validate_content("title", update.title, song.recipient_name)
        song.title = update.title
        song.search_title = fold_for_search(update.title)


def report_song(session: Session, song: Song, report: ReportCreate) -> None:
    session.add(
        ContentReport(
            user_id=song.user_id,
            song_id=song.id,
            version_number=get_ready_version(song, report.version_number).number,
            reason=report.reason,
            comment=report.comment,
        )
    )


def delete_song(song: Song) -> None:
    song.deleted_at = get_utc_now()


def purge_deleted_songs(context: Context) -> None:
    """Remove the files and rows of songs that were deleted more than the retention period ago."""
    query = (
        select(Song)
        .where(col(Song.deleted_at) < get_utc_now() - DELETED_SONG_RETENTION)
        .limit(PURGE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    with open_transaction(context.database) as session:
        for song in session.exec(query).all():
            remove_directory(context.storage.get_song_directory(song.user_id, song.id))
            session.delete(song)
