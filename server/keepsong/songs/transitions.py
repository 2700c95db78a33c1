"""The version state machine. Every change happens under the version's row lock.

queued -> writing_lyrics (generated lyrics only) -> generating -> ready | failed
"""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import structlog
from sqlmodel import Session

from keepsong.context import Context
from keepsong.credits.service import lock_wallet_if_exists, refund_credit
from keepsong.database import get_utc_now, run_after_commit
from keepsong.media.storage import move_files, remove_directory
from keepsong.notifications.jobs import SEND_READY_NOTICE
from keepsong.songs.events import publish_status_event
from keepsong.songs.files import get_version_directory
from keepsong.songs.jobs import GENERATE_VERSION
from keepsong.songs.models import SongVersion, VersionStatus

logger = structlog.get_logger()


@dataclass(frozen=True)
class Attempt:
    """One worker's claim on a version. number is 0 before the first claim."""

    version_id: UUID
    user_id: UUID
    number: int


class StaleAttemptError(Exception):
    """The version was completed, deleted or claimed by a later attempt."""


def get_current_attempt(version: SongVersion) -> Attempt:
    return Attempt(version.id, version.user_id, version.attempt_number)


def is_leased(version: SongVersion) -> bool:
    return version.lease_expires_at is not None and version.lease_expires_at > get_utc_now()


def lock_version(session: Session, version_id: UUID) -> SongVersion | None:
    return session.get(SongVersion, version_id, with_for_update=True, populate_existing=True)


def lock_attempt(session: Session, attempt: Attempt) -> SongVersion:
    version = lock_version(session, attempt.version_id)
    if version is None or not version.is_in_flight or version.attempt_number != attempt.number:
        raise StaleAttemptError(attempt)
    return version


def publish_version(context: Context, session: Session, version: SongVersion) -> None:
    """Publish the generation job after the commit. recover_versions repeats a lost publication."""
    version.published_at = get_utc_now()
    run_after_commit(
        session, lambda: context.job_queue.publish_job(GENERATE_VERSION, str(version.id))
    )


def renew_lease(context: Context, version: SongVersion) -> None:
    version.lease_expires_at = get_utc_now() + timedelta(seconds=context.settings.lease_seconds)


def claim_version(context: Context, session: Session, version_id: UUID) -> SongVersion | None:
    """Start a new attempt. Return None if the version is finished or another worker holds it."""
    version = lock_version(session, version_id)
    if version is None or not version.is_in_flight or is_leased(version):
        return None
    version.attempt_number += 1
    renew_lease(context, version)
    return version


def advance_version(
    context: Context, session: Session, attempt: Attempt, status: VersionStatus, progress: float
) -> SongVersion:
    version = lock_attempt(session, attempt)
    version.status = status
    version.progress = round(progress, 2)
    publish_status_event(context, session, version)
    return version


def complete_version(
    context: Context, session: Session, attempt: Attempt, duration_seconds: float
) -> None:
    """Move the attempt's files to the version's directory and mark the version ready."""
    version = advance_version(context, session, attempt, VersionStatus.READY, progress=1)
    version.duration_sec = round(duration_seconds)
    version.completed_at = get_utc_now()
    move_files(
        context.storage.get_attempt_directory(attempt.version_id, attempt.number),
        get_version_directory(context, version),
    )
    run_after_commit(
        session, lambda: context.job_queue.publish_job(SEND_READY_NOTICE, str(version.id))
    )


def fail_version(context: Context, session: Session, attempt: Attempt, error_code: str) -> None:
    """Mark the version failed and refund its credit in the same transaction."""
    wallet = lock_wallet_if_exists(session, attempt.user_id)
    if wallet is None:
        raise StaleAttemptError(attempt)
    version = advance_version(context, session, attempt, VersionStatus.FAILED, progress=0)
    version.error_code = error_code
    version.completed_at = get_utc_now()
    refund_credit(session, wallet, version.id)
    # Files exist here if an earlier attempt moved them and then failed to commit.
    run_after_commit(session, lambda: remove_directory(get_version_directory(context, version)))
    logger.warning("version_failed", version_id=str(version.id), error_code=error_code)
