"""Subscription state, and the expiry of plan credits."""

from dataclasses import asdict
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import aliased
from sqlmodel import Session, col, exists, select

from keepsong.billing.forfeitures import restore_forfeited_credits
from keepsong.billing.models import Subscription
from keepsong.billing.products import PLANS_BY_ID
from keepsong.billing.store import PurchaseUpdate, SubscriptionState, SubscriptionStatus
from keepsong.credits.models import Bucket, CreditWallet, LedgerReason
from keepsong.credits.service import deduct_credits
from keepsong.database import get_utc_now


def record_subscription(
    session: Session, wallet: CreditWallet | None, update: PurchaseUpdate, state: SubscriptionState
) -> None:
    """Store state unless a newer one is known, and link the subscription to the wallet's user."""
    query = select(Subscription).filter_by(store=update.store, purchase_id=update.purchase_id)
    subscription = session.exec(query).one_or_none()
    if subscription is None:
        subscription = Subscription(
            store=update.store, purchase_id=update.purchase_id, **asdict(state)
        )
        session.add(subscription)
        if wallet and state.status is not SubscriptionStatus.EXPIRED:
            # Another subscription's cap or expiry was applied while this one was unknown.
            restore_forfeited_credits(session, wallet, since=state.started_at)
    is_newest = is_newest_state(state, subscription)
    if is_newest:
        subscription.sqlmodel_update(asdict(state))
        if state.status is not SubscriptionStatus.EXPIRED:
            subscription.is_closed = False
    if wallet and (is_newest or subscription.user_id is None):
        subscription.user_id = wallet.user_id


def is_newest_state(state: SubscriptionState, stored: Subscription) -> bool:
    """An expiry never outranks a later payment, even if the store reported the expiry last."""
    involves_expiry = SubscriptionStatus.EXPIRED in (state.status, stored.status)
    if involves_expiry and state.started_at != stored.started_at:
        return state.started_at > stored.started_at
    return state.observed_at >= stored.observed_at


def fetch_open_subscriptions(session: Session, user_id: UUID) -> list[Subscription]:
    """Return the subscriptions that keep the user's plan credits from expiring."""
    successor = aliased(Subscription)
    is_replaced = exists().where(col(successor.replaced_purchase_id) == Subscription.purchase_id)
    query = select(Subscription).filter_by(user_id=user_id, is_closed=False).where(~is_replaced)
    return list(session.exec(query))


def find_primary_subscription(session: Session, user_id: UUID) -> Subscription | None:
    """Return the open subscription with the highest rollover cap, which is the cap in force."""
    return max(
        fetch_open_subscriptions(session, user_id),
        key=lambda row: (PLANS_BY_ID[row.plan].rollover_cap, row.period_end),
        default=None,
    )


def build_expiry_due_condition() -> ColumnElement[bool]:
    """Expiry needs both the store's confirmation and the end of the period."""
    return (
        (col(Subscription.status) == SubscriptionStatus.EXPIRED)
        & (col(Subscription.period_end) <= get_utc_now())
        & ~col(Subscription.is_closed)
    )


def close_expired_subscriptions(session: Session, wallet: CreditWallet) -> None:
    """Apply each due expiry once. Plan credits expire with the user's last open subscription."""
    query = select(Subscription).filter_by(user_id=wallet.user_id)
    due_subscriptions = session.exec(query.where(build_expiry_due_condition())).all()
    for subscription in due_subscriptions:
        subscription.is_closed = True
    if due_subscriptions and not fetch_open_subscriptions(session, wallet.user_id):
        deduct_credits(session, wallet, Bucket.PLAN, wallet.plan_credits, LedgerReason.PLAN_EXPIRY)
