"""These rows outlive an account, without user_id, so that no payment is credited twice."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Field, Index, UniqueConstraint, text

from keepsong.billing.products import PlanId
from keepsong.billing.store import StoreName, SubscriptionStatus
from keepsong.database import create_enum_type
from keepsong.record import Record


class Subscription(Record, table=True):
    """The newest SubscriptionState of a purchase."""

    __tablename__ = "subscriptions"
    __table_args__ = (
        UniqueConstraint("store", "purchase_id"),
        Index(
            "ix_subscriptions_expiring",
            "period_end",
            postgresql_where=text("status = 'expired' AND NOT is_closed"),
        ),
    )

    user_id: UUID | None = Field(
        default=None, foreign_key="users.id", ondelete="SET NULL", index=True
    )
    store: StoreName = Field(sa_type=create_enum_type(StoreName))
    purchase_id: str
    observed_at: datetime
    plan: PlanId = Field(sa_type=create_enum_type(PlanId))
    status: SubscriptionStatus = Field(sa_type=create_enum_type(SubscriptionStatus))
    started_at: datetime
    period_end: datetime
    next_plan: PlanId | None = Field(sa_type=create_enum_type(PlanId))
    replaced_purchase_id: str | None = Field(index=True)
    is_closed: bool = False  # True once the expiry has been applied to the wallet.


class StoreTransaction(Record, table=True):
    __tablename__ = "store_transactions"
    __table_args__ = (UniqueConstraint("store", "transaction_id"),)

    # The user whose wallet was credited.
    user_id: UUID | None = Field(
        default=None, foreign_key="users.id", ondelete="SET NULL", index=True
    )
    store: StoreName = Field(sa_type=create_enum_type(StoreName))
    transaction_id: str
    product_id: str | None = None  # None until the transaction is credited.
    is_sandbox: bool = False

    credited_at: datetime | None = None
    granted_credits: int = 0

    is_refunded: bool = False
    refund_observed_at: datetime | None = None
    # A refund's split of granted_credits: taken from the wallet, and already trimmed or expired.
    reclaimed_credits: int = 0
    waived_credits: int = 0


class PendingAcknowledgement(Record, table=True):
    """A credited purchase whose delivery the store has yet to be told of."""

    __tablename__ = "pending_acknowledgements"
    __table_args__ = (UniqueConstraint("store", "purchase_id"),)

    store: StoreName = Field(sa_type=create_enum_type(StoreName))
    purchase_id: str
    product_id: str
