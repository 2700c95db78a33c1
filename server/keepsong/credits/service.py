"""The only code that changes a wallet. Each bucket always equals the sum of its ledger entries."""

from uuid import UUID

from sqlmodel import Session, select

from keepsong.credits.models import Bucket, CreditWallet, LedgerEntry, LedgerReason
from keepsong.errors import NotFoundError, PaymentRequiredError


def create_wallet(session: Session, user_id: UUID) -> None:
    session.add(CreditWallet(user_id=user_id))


def lock_wallet_if_exists(session: Session, user_id: UUID) -> CreditWallet | None:
    """Lock the wallet until the transaction ends.

    To avoid deadlocks, a transaction that needs the wallet locks it before the user's other rows.
    """
    session.flush()
    return session.get(CreditWallet, user_id, with_for_update=True, populate_existing=True)


def lock_wallet(session: Session, user_id: UUID) -> CreditWallet:
    """Like lock_wallet_if_exists, but raise NotFoundError if the user was deleted."""
    wallet = lock_wallet_if_exists(session, user_id)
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
    if delta == 0:
        return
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


def deduct_credits(
    session: Session,
    wallet: CreditWallet,
    bucket: Bucket,
    credit_count: int,
    reason: LedgerReason,
    transaction_id: str | None = None,
) -> int:
    """Remove up to credit_count credits, never going below zero. Return the number removed."""
    balance = wallet.plan_credits if bucket is Bucket.PLAN else wallet.pack_credits
    delta = -min(credit_count, balance)
    change_balance(session, wallet, bucket, delta, reason, store_transaction_id=transaction_id)
    return -delta


def grant_pack_credits(
    session: Session, wallet: CreditWallet, credit_count: int, transaction_id: str
) -> None:
    reason = LedgerReason.PACK_PURCHASE
    change_balance(
        session, wallet, Bucket.PACK, credit_count, reason, store_transaction_id=transaction_id
    )


def grant_plan_credits(
    session: Session,
    wallet: CreditWallet,
    credit_count: int,
    rollover_cap: int | None,
    transaction_id: str,
) -> None:
    """Log the full grant, then trim to rollover_cap. None means that the plan has ended."""
    if credit_count == 0:
        return
    reason = LedgerReason.PLAN_GRANT
    change_balance(
        session, wallet, Bucket.PLAN, credit_count, reason, store_transaction_id=transaction_id
    )
    if rollover_cap is None:
        excess, excess_reason = credit_count, LedgerReason.PLAN_EXPIRY
    else:
        excess = max(0, wallet.plan_credits - rollover_cap)
        excess_reason = LedgerReason.ROLLOVER_TRIM
    deduct_credits(session, wallet, Bucket.PLAN, excess, excess_reason, transaction_id)
