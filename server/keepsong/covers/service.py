"""Stores covers, checks their ownership and purges unused ones."""

from collections.abc import Mapping
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlmodel import Session, col, exists, select

from keepsong.context import Context
from keepsong.covers.files import CoverSize
from keepsong.covers.models import Cover
from keepsong.database import get_utc_now, open_transaction
from keepsong.errors import InvalidRequestError
from keepsong.media.storage import remove_directory, sync_path
from keepsong.songs.models import Song

UNUSED_COVER_RETENTION = timedelta(days=1)
PURGE_BATCH_SIZE = 1000


def write_jpegs(directory: Path, jpegs: Mapping[CoverSize, bytes]) -> None:
    directory.mkdir(parents=True)
    for size, jpeg in jpegs.items():
        path = directory / size.file_name
        path.write_bytes(jpeg)
        sync_path(path)
    sync_path(directory)


def store_cover(
    context: Context, session: Session, user_id: UUID, jpegs: Mapping[CoverSize, bytes]
) -> Cover:
    cover = Cover(user_id=user_id)
    directory = context.storage.get_cover_directory(user_id, cover.id)
    try:
        write_jpegs(directory, jpegs)
    except OSError:
        remove_directory(directory)  # purge_unused_covers finds only covers that have a row.
        raise
    session.add(cover)
    return cover


def check_cover_owner(session: Session, user_id: UUID, cover_id: UUID | None) -> None:
    """Raise InvalidRequestError if cover_id is set and does not name one of the user's covers."""
    if cover_id is None:
        return
    cover = session.get(Cover, cover_id, with_for_update={"read": True})
    if cover is None or cover.user_id != user_id:
        message = "That cover is no longer available. Choose it again."
        raise InvalidRequestError("cover_not_found", message, {"coverId": message})


def purge_unused_covers(context: Context) -> None:
    """Remove covers older than the retention period that no song, even a deleted one, refers to."""
    unused_covers = select(Cover).where(~exists().where(col(Song.cover_id) == Cover.id))
    with open_transaction(context.database) as session:
        locked_covers = session.exec(
            unused_covers.where(Cover.created_at < get_utc_now() - UNUSED_COVER_RETENTION)
            .limit(PURGE_BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        locked_ids = [cover.id for cover in locked_covers]
        # A second statement sees songs that were committed while the first acquired its locks.
        for cover in session.exec(unused_covers.where(col(Cover.id).in_(locked_ids))).all():
            remove_directory(context.storage.get_cover_directory(cover.user_id, cover.id))
            session.delete(cover)
