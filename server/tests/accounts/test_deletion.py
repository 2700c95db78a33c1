from datetime import timedelta

from sqlalchemy import event
from sqlmodel import SQLModel

from keepsong.accounts.deletion import finish_account_deletions
from keepsong.accounts.identity import Identity, ProviderName
from keepsong.accounts.models import AccountDeletion
from keepsong.accounts.service import get_or_create_user
from keepsong.accounts.sessions import create_session_token
from keepsong.database import get_utc_now
from keepsong.songs.models import VersionStatus
from tests.support.concurrency import run_during_transaction
from tests.support.rows import update_row


def list_tables_with_rows(context):
    with context.database.connect() as connection:
        tables = SQLModel.metadata.sorted_tables
        return [table.name for table in tables if connection.execute(table.select()).first()]


def list_media_files(context):
    return [path for path in context.settings.media_directory.rglob("*") if path.is_file()]


def test_deletion_removes_every_row(context, user, ready_song, job_queue):
    song_url = f"/songs/{ready_song['id']}"
    user.register_device().raise_for_status()
    user.post(f"{song_url}/share", json={"versionNumber": 1}).raise_for_status()
    user.post(
        f"{song_url}/reports", json={"versionNumber": 1, "reason": "other"}
    ).raise_for_status()

    user.delete("/me")
    job_queue.run_jobs()

    assert list_tables_with_rows(context) == []


def test_deletion_removes_every_file(context, user, ready_song, job_queue):
    user.delete("/me")
    job_queue.run_jobs()

    assert list_media_files(context) == []


def test_deletion_during_generation_leaves_nothing(
    context, user, queued_song, generator, job_queue
):
    def delete_account(status):
        if status is VersionStatus.GENERATING:
            user.delete("/me")

    generator.on_stage = delete_account
    job_queue.run_jobs()

    assert (list_tables_with_rows(context), list_media_files(context)) == ([], [])


def test_deletion_revokes_apples_token(user, apple_sign_in, identity_mock, job_queue):
    user.delete("/me")
    job_queue.run_jobs()

    assert identity_mock.revoked_tokens == [f"refresh-{apple_sign_in['authorizationCode']}"]


def test_receipt_explains_how_to_cancel_the_subscription(user, smtp_mock, job_queue):
    user.delete("/me")
    job_queue.run_jobs()

    [message] = smtp_mock.messages
    assert message["To"].addresses[0].addr_spec == "user@example.com"
    assert "https://apps.apple.com/account/subscriptions" in message.get_body().get_content()


def test_failed_mail_is_retried_without_a_second_revocation(
    context, user, smtp_mock, identity_mock, job_queue
):
    smtp_mock.is_available = False
    user.delete("/me")
    job_queue.run_jobs()

    smtp_mock.is_available = True
    finish_account_deletions(context)

    assert (len(smtp_mock.messages), len(identity_mock.revoked_tokens)) == (1, 1)


def test_failed_revocation_does_not_prevent_the_receipt(user, smtp_mock, identity_mock, job_queue):
    identity_mock.is_available = False

    user.delete("/me")
    job_queue.run_jobs()

    assert len(smtp_mock.messages) == 1


def test_undeliverable_address_is_discarded_within_seven_days(context, user, smtp_mock, job_queue):
    smtp_mock.is_available = False
    user.delete("/me")
    update_row(context, AccountDeletion, user.id, created_at=get_utc_now() - timedelta(days=6.5))

    job_queue.run_jobs()

    assert list_tables_with_rows(context) == []


def test_deletion_waits_for_a_sign_in_and_ends_its_session(context, user, job_queue):
    def sign_in_again(session):
        same_user = get_or_create_user(session, ProviderName.APPLE, Identity("subject-1", None))
        event.listen(
            session, "before_commit", lambda _: create_session_token(context, session, same_user.id)
        )

    run_during_transaction(context.database, sign_in_again, lambda: user.delete("/me"))
    job_queue.run_jobs()

    assert list_tables_with_rows(context) == []
