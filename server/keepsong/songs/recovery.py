"""The periodic job that finishes every version whose job or worker was lost."""

from contextlib import suppress
from datetime import timedelta

import structlog
from sqlalchemy.exc import SQLAlchemyError
from sqlmodel import Session, col, select

from keepsong.context import Context
from keepsong.database import get_utc_now, open_transaction
from keepsong.media.storage import remove_directory
from keepsong.songs.models import SongVersion
from keepsong.songs.queries import IS_IN_FLIGHT
from keepsong.songs.transitions import (
    StaleAttemptError,
    fail_version,
    get_current_attempt,
    is_leased,
    lock_attempt,
    publish_version,
)

# A version that has crashed this many workers is failed instead of being published again.
MAX_ATTEMPT_COUNT = 3

logger = structlog.get_logger()


def recover_versions(context: Context) -> None:
    for version in fetch_versions_in_flight(context):
        try:
            with suppress(StaleAttemptError), open_transaction(context.database) as session:
                recover_version(context, session, version)
        except SQLAlchemyError:
            logger.exception("version_recovery_failed", version_id=str(version.id))
    remove_abandoned_output(context)


def fetch_versions_in_flight(context: Context) -> list[SongVersion]:
    query = select(SongVersion).where(IS_IN_FLIGHT).order_by(col(SongVersion.created_at))
    with open_transaction(context.database) as session:
        return list(session.exec(query))


def recover_version(context: Context, session: Session, version: SongVersion) -> None:
    attempt = get_current_attempt(version)
    now = get_utc_now()
    if now - version.created_at > timedelta(seconds=context.settings.version_timeout_seconds):
        fail_version(context, session, attempt, "timeout")
    elif is_leased(version):
        return
    elif attempt.number >= MAX_ATTEMPT_COUNT:
        fail_version(context, session, attempt, "generation_failed")
    elif now - version.published_at > timedelta(seconds=context.settings.lease_seconds):
        publish_version(context, session, lock_attempt(session, attempt))


def remove_abandoned_output(context: Context) -> None:
    """Remove the staging directories of attempts that are no longer current."""
    # Listed before the query, so that a directory which is created in between is kept.
    directories = set(context.storage.staging_directory.glob("*"))
    current_directories = {
        context.storage.get_attempt_directory(version.id, version.attempt_number)
        for version in fetch_versions_in_flight(context)
    }
    for directory in directories - current_directories:
        remove_directory(directory)
