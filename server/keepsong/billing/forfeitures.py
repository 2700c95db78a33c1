"""Plan credits that were trimmed or expired. Each can offset a refund or be restored, not both."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, func, select

from keepsong.billing.models import StoreTransaction
from keepsong.credits.models import Bucket, CreditWallet, LedgerEntry, LedgerReason
from keepsong.credits.service import change_balance

FORFEITURE_REASONS = (LedgerReason.ROLLOVER_TRIM, LedgerReason.PLAN_EXPIRY)


def count_removed_credits(
    session: Session, user_id: UUID, since: datetime, *reasons: LedgerReason
) -> int:
    query = select(func.sum(LedgerEntry.delta)).where(
        LedgerEntry.user_id == user_id,
        LedgerEntry.created_at >= since,
        col(LedgerEntry.reason).in_(reasons),
    )
    return max(0, -(session.exec(query).one() or 0))


def count_forfeited_credits(session: Session, user_id: UUID, since: datetime) -> int:
    """Count the credits trimmed or expired from since onwards that no refund has waived."""
    query = select(func.sum(StoreTransaction.waived_credits)).where(
        StoreTransaction.user_id == user_id, col(StoreTransaction.refund_observed_at) >= since
    )
    waived_count = session.exec(query).one() or 0
    removed_count = count_removed_credits(session, user_id, since, *FORFEITURE_REASONS)
    return max(0, removed_count - waived_count)


def restore_forfeited_credits(session: Session, wallet: CreditWallet, since: datetime) -> None:
    remaining_count = count_forfeited_credits(session, wallet.user_id, since)
    for reason in FORFEITURE_REASONS:
        removed_count = count_removed_credits(session, wallet.user_id, since, reason)
        credit_count = min(remaining_count, removed_count)
        change_balance(session, wallet, Bucket.PLAN, credit_count, reason)
        remaining_count -= credit_count
