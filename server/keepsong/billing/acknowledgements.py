"""Confirms delivery to a store. Google refunds a purchase after three days without that."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, delete, select

from keepsong.billing.jobs import ACKNOWLEDGE_PURCHASE
from keepsong.billing.models import PendingAcknowledgement
from keepsong.billing.store import PurchaseUpdate
from keepsong.context import Context
from keepsong.database import open_transaction, run_after_commit


def schedule_acknowledgement(
    context: Context, session: Session, update: PurchaseUpdate, product_id: str
) -> None:
    """Record the acknowledgement with the grant, and publish its job after their commit."""
    pending = PendingAcknowledgement(
        store=update.store, purchase_id=update.purchase_id, product_id=product_id
    )
    statement = insert(PendingAcknowledgement).values(pending.model_dump())
    session.exec(statement.on_conflict_do_nothing())
    run_after_commit(
        session, lambda: context.job_queue.publish_job(ACKNOWLEDGE_PURCHASE, str(pending.id))
    )


def acknowledge_purchase(context: Context, pending_id: str) -> None:
    with open_transaction(context.database) as session:
        if pending := session.get(PendingAcknowledgement, UUID(pending_id)):
            store = context.services.stores[pending.store]
            store.acknowledge_purchase(pending.purchase_id, pending.product_id)
            session.exec(delete(PendingAcknowledgement).filter_by(id=pending.id))


def recover_acknowledgements(context: Context) -> None:
    """Publish again each job that was lost or ran out of retries."""
    with open_transaction(context.database) as session:
        pending_ids = session.exec(select(PendingAcknowledgement.id)).all()
    for pending_id in pending_ids:
        context.job_queue.publish_job(ACKNOWLEDGE_PURCHASE, str(pending_id))
