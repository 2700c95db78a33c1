from sqlmodel import select

from keepsong.billing import jobs
from keepsong.billing.acknowledgements import acknowledge_purchase, recover_acknowledgements
from keepsong.billing.models import Subscription
from keepsong.billing.subscriptions import build_expiry_due_condition, close_expired_subscriptions
from keepsong.billing.updates import apply_update
from keepsong.context import Context, TaskTable
from keepsong.credits.service import lock_wallet_if_exists
from keepsong.database import open_transaction


def expire_subscriptions(context: Context) -> None:
    """Apply the expiries that a store confirmed before the period had ended."""
    query = select(Subscription.user_id).where(build_expiry_due_condition()).distinct()
    with open_transaction(context.database) as session:
        user_ids = session.exec(query).all()
    for user_id in filter(None, user_ids):
        with open_transaction(context.database) as session:
            if wallet := lock_wallet_if_exists(session, user_id):
                close_expired_subscriptions(session, wallet)


def poll_refunds(context: Context) -> None:
    """Apply the refunds whose notification was lost."""
    for store in context.services.stores.values():
        for update in store.fetch_refunds():
            with open_transaction(context.database) as session:
                apply_update(context, session, update)


TASKS: TaskTable = {
    jobs.ACKNOWLEDGE_PURCHASE: acknowledge_purchase,
    jobs.RECOVER_ACKNOWLEDGEMENTS: recover_acknowledgements,
    jobs.EXPIRE_SUBSCRIPTIONS: expire_subscriptions,
    jobs.POLL_REFUNDS: poll_refunds,
}
