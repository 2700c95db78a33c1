"""Account deletion. The rows go in the request's transaction; a job does the remaining steps."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlmodel import Session, select

from keepsong.accounts.jobs import FINISH_ACCOUNT_DELETIONS
from keepsong.accounts.models import AccountDeletion
from keepsong.accounts.service import get_user
from keepsong.context import Context
from keepsong.credits.service import lock_wallet
from keepsong.database import get_utc_now, open_transaction, run_after_commit
from keepsong.media.storage import remove_directory
from keepsong.pages.rendering import templates

# After this period the email address and token are discarded, even if their steps still fail.
RETRY_PERIOD = timedelta(days=6)
RECEIPT_SUBJECT = "Your Keepsong account has been deleted"

logger = structlog.get_logger()


def delete_account(context: Context, session: Session, user_id: UUID) -> None:
    """Delete the user. Foreign keys cascade to every row that the user owns."""
    lock_wallet(session, user_id)
    user = get_user(session, user_id)
    session.add(
        AccountDeletion(
            id=user.id, provider=user.provider, email=user.email, refresh_token=user.refresh_token
        )
    )
    session.delete(user)
    run_after_commit(session, lambda: context.job_queue.publish_job(FINISH_ACCOUNT_DELETIONS))


def finish_account_deletions(context: Context) -> None:
    with open_transaction(context.database) as session:
        deletion_ids = session.exec(select(AccountDeletion.id)).all()
    for deletion_id in deletion_ids:
        with open_transaction(context.database) as session:
            lock_options = {"skip_locked": True}
            if deletion := session.get(AccountDeletion, deletion_id, with_for_update=lock_options):
                run_deletion_steps(context, session, deletion)


def run_deletion_steps(context: Context, session: Session, deletion: AccountDeletion) -> None:
    """Run every step, and keep the row for another try if any failed."""
    if get_utc_now() - deletion.created_at > RETRY_PERIOD:
        deletion.email = deletion.refresh_token = None
    is_finished = True
    for step in (remove_user_files, revoke_refresh_token, send_receipt):
        try:
            step(context, deletion)
        except Exception:
            logger.exception("account_deletion_step_failed", step=step.__name__)
            is_finished = False
    if is_finished:
        session.delete(deletion)


def remove_user_files(context: Context, deletion: AccountDeletion) -> None:
    remove_directory(context.storage.get_user_directory(deletion.id))


def revoke_refresh_token(context: Context, deletion: AccountDeletion) -> None:
    if deletion.refresh_token:
        context.services.identity_providers[deletion.provider].revoke_token(deletion.refresh_token)
        deletion.refresh_token = None


def send_receipt(context: Context, deletion: AccountDeletion) -> None:
    if deletion.email:
        body = templates.get_template("deletion_receipt.txt").render(
            operator_name=context.settings.operator_name,
            operator_email=context.settings.operator_email,
        )
        context.services.mail_sender.send_mail(deletion.email, RECEIPT_SUBJECT, body)
        deletion.email = None
