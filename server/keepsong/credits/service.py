"""The only code that changes a wallet. Each bucket always equals the sum of its ledger entries."""

from uuid import UUID

from sqlmodel import Session, select

from keepsong.credits.models import Bucket, CreditWallet, LedgerEntry, LedgerReason
from keepsong.errors import NotFoundError, PaymentRequiredError


def create_wallet(session: Session, user_id: UUID) -> None:
    session.add(CreditWallet(user_id=user_id))


def lock_wallet(session: Session, user_id: UUID) -> CreditWallet:
    """Lock the wallet until the transaction ends. Raise NotFoundError if the user was deleted.

    To avoid deadlocks, a transaction that needs the wallet locks it before the user's other rows.
    """
    session.flush()
    wallet = session.get(CreditWallet, user_id, with_for_update=True, populate_existing=True)
    if wallet is None:
        raise NotFoundError("account")
    return wallet


def change_balance(
    session: Session,
    wallet: CreditWallet,
    bucket: Bucket,
    delta: int,
    reason: LedgerReason,
    *,
    song_version_id: UUID | None = None,
    store_transaction_id: str | None = None,
) -> None:
    """Add delta to a bucket of the locked wallet and record it in the ledger."""
    entry = LedgerEntry(
        user_id=wallet.user_id,
        delta=delta,
        bucket=bucket,
        reason=reason,
        song_version_id=song_version_id,
        store_transaction_id=store_transaction_id,
    )
    session.add(entry)
    if bucket is Bucket.PLAN:
        wallet.plan_credits += delta
    else:
        wallet.pack_credits += delta
    wallet.updated_at = entry.created_at


def spend_credit(session: Session, wallet: CreditWallet, version_id: UUID) -> None:
    if wallet.plan_credits + wallet.pack_credits == 0:
        raise PaymentRequiredError("insufficient_credits", "You need a credit to make this song.")
    bucket = Bucket.PLAN if wallet.plan_credits else Bucket.PACK
    change_balance(session, wallet, bucket, -1, LedgerReason.GENERATION, song_version_id=version_id)


def refund_credit(session: Session, wallet: CreditWallet, version_id: UUID) -> None:
    """Return a failed version's credit to the bucket that paid for it."""
    charge = session.exec(
        select(LedgerEntry).where(
            LedgerEntry.song_version_id == version_id, LedgerEntry.reason == LedgerReason.GENERATION
        )
    ).one()
    change_balance(
        session, wallet, charge.bucket, 1, LedgerReason.REFUND_FAILED, song_version_id=version_id
    )
