from datetime import timedelta
from uuid import UUID

import pytest
from sqlmodel import delete

from keepsong.credits.models import LedgerEntry
from keepsong.database import create_database_engine, create_session, get_utc_now, open_transaction
from keepsong.songs.jobs import GENERATE_VERSION
from keepsong.songs.models import SongVersion
from keepsong.songs.recovery import MAX_ATTEMPT_COUNT, recover_versions
from keepsong.songs.transitions import lock_version
from tests.support.rows import update_row


@pytest.fixture
def version_id(queued_song, job_queue):
    """A queued version whose job was lost."""
    job_queue.pending_jobs.clear()
    return queued_song["versions"][0]["id"]


def get_time_in(minutes):
    return get_utc_now() + timedelta(minutes=minutes)


def test_unclaimed_version_is_published_again_once(context, version_id, job_queue):
    update_row(context, SongVersion, version_id, published_at=get_time_in(-1))

    recover_versions(context)
    recover_versions(context)

    assert job_queue.pending_jobs == [(GENERATE_VERSION, (version_id,))]


@pytest.mark.parametrize(("lease_minutes", "expected_job_count"), [(-1, 1), (1, 0)])
def test_claimed_version_is_published_again_after_its_lease(
    context, version_id, job_queue, lease_minutes, expected_job_count
):
    update_row(
        context,
        SongVersion,
        version_id,
        attempt_number=1,
        published_at=get_time_in(-2),
        lease_expires_at=get_time_in(lease_minutes),
    )

    recover_versions(context)

    assert len(job_queue.pending_jobs) == expected_job_count


def test_version_fails_with_one_refund_after_15_minutes(context, user, queued_song, version_id):
    update_row(context, SongVersion, version_id, created_at=get_time_in(-15.1))

    recover_versions(context)
    recover_versions(context)

    assert user.get_song(queued_song)["versions"][0]["errorCode"] == "timeout"
    assert user.get_balance()["pack"] == 1


def test_version_that_crashes_every_worker_fails(context, user, queued_song, version_id):
    update_row(context, SongVersion, version_id, attempt_number=MAX_ATTEMPT_COUNT)

    recover_versions(context)

    assert user.get_song(queued_song)["status"] == "failed"


def test_only_the_current_attempts_output_is_kept(context, version_id):
    update_row(context, SongVersion, version_id, attempt_number=2)
    directories = [context.storage.get_attempt_directory(UUID(version_id), n) for n in (1, 2)]
    for directory in directories:
        directory.mkdir(parents=True)

    recover_versions(context)

    assert [directory.exists() for directory in directories] == [False, True]


def test_error_in_one_version_does_not_prevent_the_next_refund(
    context, user, other_user, version_id
):
    other_user.grant_credits(pack=1)
    other_version_id = other_user.create_song().json()["versions"][0]["id"]
    update_row(context, SongVersion, version_id, created_at=get_time_in(-17))
    update_row(context, SongVersion, other_version_id, created_at=get_time_in(-16))
    with open_transaction(context.database) as session:
        session.exec(delete(LedgerEntry).filter_by(user_id=user.id))

    recover_versions(context)

    assert other_user.get_balance()["pack"] == 1


def test_row_lock_of_a_frozen_worker_does_not_prevent_the_refund(
    context, settings, user, version_id, monkeypatch
):
    update_row(context, SongVersion, version_id, created_at=get_time_in(-16))
    monkeypatch.setattr("keepsong.database.IDLE_TRANSACTION_TIMEOUT_SECONDS", 1)
    worker_database = create_database_engine(settings.database_url.get_secret_value())
    worker_session = create_session(worker_database)
    lock_version(worker_session, UUID(version_id))

    recover_versions(context)

    worker_session.invalidate()
    assert user.get_balance()["pack"] == 1
