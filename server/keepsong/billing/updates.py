"""Applies a verified update. Receipts, store events and refund polling all end here."""

from uuid import UUID

from sqlmodel import Session, col, func, select

from keepsong.billing.acknowledgements import schedule_acknowledgement
from keepsong.billing.errors import OwnerMismatchError
from keepsong.billing.models import StoreTransaction, Subscription
from keepsong.billing.store import PurchaseUpdate
from keepsong.billing.subscriptions import close_expired_subscriptions, record_subscription
from keepsong.billing.transactions import credit_transaction, record_refund
from keepsong.context import Context
from keepsong.credits.models import CreditWallet
from keepsong.credits.service import lock_wallet_if_exists


def apply_update(
    context: Context, session: Session, update: PurchaseUpdate, caller_id: UUID | None = None
) -> int:
    """Return the number of credits granted. caller_id is the user who sent a receipt.

    Apply one update in each database transaction: a second one would invert the lock order.
    """
    lock_purchase(session, update)
    wallet = lock_owner_wallet(session, update, caller_id)
    if caller_id and (wallet is None or wallet.user_id != caller_id):
        raise OwnerMismatchError
    if update.subscription:
        record_subscription(session, wallet, update, update.subscription)
    if update.refund:
        record_refund(session, wallet, update, update.refund)
    if wallet is None:
        return 0
    close_expired_subscriptions(session, wallet)
    if update.transaction is None:
        return 0
    if update.needs_acknowledgement:
        schedule_acknowledgement(context, session, update, update.transaction.product_id)
    return credit_transaction(session, wallet, update, update.transaction)


def lock_purchase(session: Session, update: PurchaseUpdate) -> None:
    """Serialize the updates of one purchase, which may have neither a row nor an owner yet."""
    lock_key = func.hashtextextended(f"{update.store}:{update.purchase_id}", 0)
    session.exec(select(func.pg_advisory_xact_lock(lock_key)))


def lock_owner_wallet(
    session: Session, update: PurchaseUpdate, caller_id: UUID | None
) -> CreditWallet | None:
    """Lock the wallet of the first candidate whose account still exists."""
    candidate_ids = [
        *fetch_credited_user_ids(session, update),
        update.buyer_id,
        *fetch_subscriber_ids(session, update),
        caller_id,
    ]
    for user_id in candidate_ids:
        if user_id and (wallet := lock_wallet_if_exists(session, user_id)):
            return wallet
    return None


def fetch_credited_user_ids(session: Session, update: PurchaseUpdate) -> list[UUID | None]:
    transaction = update.transaction or update.refund
    if transaction is None:
        return []
    query = select(StoreTransaction.user_id).where(
        StoreTransaction.store == update.store,
        StoreTransaction.transaction_id == transaction.transaction_id,
    )
    return list(session.exec(query))


def fetch_subscriber_ids(session: Session, update: PurchaseUpdate) -> list[UUID | None]:
    if update.subscription is None:
        return []
    purchase_ids = [update.purchase_id, update.subscription.replaced_purchase_id]
    query = select(Subscription.user_id).where(
        Subscription.store == update.store, col(Subscription.purchase_id).in_(purchase_ids)
    )
    return list(session.exec(query.order_by(col(Subscription.started_at).desc())))
