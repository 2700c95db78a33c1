"""Grants the credits of a store transaction once, and reclaims them after a store refund."""

from datetime import datetime
from uuid import UUID

import structlog
from sqlmodel import Session, func, select

from keepsong.billing.forfeitures import count_forfeited_credits
from keepsong.billing.models import StoreTransaction
from keepsong.billing.products import CREDITS_BY_PRODUCT_ID, PLANS_BY_ID
from keepsong.billing.store import PurchaseUpdate, RefundState, VerifiedTransaction
from keepsong.billing.subscriptions import find_primary_subscription
from keepsong.credits.models import Bucket, CreditWallet, LedgerReason
from keepsong.credits.service import (
    deduct_credits,
    grant_pack_credits,
    grant_plan_credits,
)
from keepsong.database import get_utc_now

# App Review and testers pay nothing. The limit is for each product, because a sandbox plan renews
# every few minutes and would exhaust a shared one before a reviewer has tried the other products.
MAX_SANDBOX_PURCHASE_COUNT = 3

logger = structlog.get_logger()


def get_or_create_transaction(
    session: Session, update: PurchaseUpdate, transaction_id: str
) -> StoreTransaction:
    query = select(StoreTransaction).filter_by(store=update.store, transaction_id=transaction_id)
    transaction = session.exec(query).one_or_none() or StoreTransaction(
        store=update.store, transaction_id=transaction_id
    )
    session.add(transaction)
    return transaction


def credit_transaction(
    session: Session, wallet: CreditWallet, update: PurchaseUpdate, verified: VerifiedTransaction
) -> int:
    """Return the number of credits granted: 0 if it is credited or refunded already."""
    transaction = get_or_create_transaction(session, update, verified.transaction_id)
    if transaction.credited_at or transaction.is_refunded:
        return 0
    transaction.granted_credits = count_credits_to_grant(session, wallet.user_id, verified)
    transaction.user_id = wallet.user_id
    transaction.product_id = verified.product_id
    transaction.is_sandbox = verified.is_sandbox
    transaction.credited_at = get_utc_now()
    grant_credits(session, wallet, transaction, transaction.granted_credits)
    logger.info("transaction_credited", store=update.store, product_id=verified.product_id)
    return transaction.granted_credits


def count_credits_to_grant(session: Session, user_id: UUID, verified: VerifiedTransaction) -> int:
    unit_credits = CREDITS_BY_PRODUCT_ID[verified.product_id]
    credit_count = unit_credits * verified.quantity
    if not verified.is_sandbox:
        return credit_count
    query = select(func.sum(StoreTransaction.granted_credits)).filter_by(
        user_id=user_id, product_id=verified.product_id, is_sandbox=True
    )
    granted_count = session.exec(query).one() or 0
    return min(credit_count, max(0, MAX_SANDBOX_PURCHASE_COUNT * unit_credits - granted_count))


def get_bucket(transaction: StoreTransaction) -> Bucket:
    return Bucket.PLAN if transaction.product_id in PLANS_BY_ID else Bucket.PACK


def grant_credits(
    session: Session, wallet: CreditWallet, transaction: StoreTransaction, credit_count: int
) -> None:
    if get_bucket(transaction) is Bucket.PACK:
        grant_pack_credits(session, wallet, credit_count, transaction.transaction_id)
        return
    # The cap in force now, not that of the transaction's plan: the transaction may be an old one.
    subscription = find_primary_subscription(session, wallet.user_id)
    rollover_cap = PLANS_BY_ID[subscription.plan].rollover_cap if subscription else None
    grant_plan_credits(session, wallet, credit_count, rollover_cap, transaction.transaction_id)


def record_refund(
    session: Session, wallet: CreditWallet | None, update: PurchaseUpdate, refund: RefundState
) -> None:
    """Store refund unless a newer state is known, and adjust the wallet that was credited."""
    transaction = get_or_create_transaction(session, update, refund.transaction_id)
    if transaction.refund_observed_at and transaction.refund_observed_at >= refund.observed_at:
        return
    transaction.refund_observed_at = refund.observed_at
    if transaction.is_refunded == refund.is_refunded:
        return
    transaction.is_refunded = refund.is_refunded
    if not (wallet and transaction.credited_at and transaction.user_id == wallet.user_id):
        return
    if refund.is_refunded:
        reclaim_credits(session, wallet, transaction, transaction.credited_at)
    else:
        grant_credits(session, wallet, transaction, transaction.reclaimed_credits)
        transaction.reclaimed_credits = transaction.waived_credits = 0


def reclaim_credits(
    session: Session, wallet: CreditWallet, transaction: StoreTransaction, credited_at: datetime
) -> None:
    bucket = get_bucket(transaction)
    if bucket is Bucket.PLAN:
        forfeited_credits = count_forfeited_credits(session, wallet.user_id, credited_at)
        transaction.waived_credits = min(transaction.granted_credits, forfeited_credits)
    credit_count = transaction.granted_credits - transaction.waived_credits
    transaction.reclaimed_credits = deduct_credits(
        session, wallet, bucket, credit_count, LedgerReason.STORE_REFUND, transaction.transaction_id
    )
