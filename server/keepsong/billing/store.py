"""The interface of an app store, and the store-neutral values that it returns."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from keepsong.billing.products import PlanId


class StoreName(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class SubscriptionStatus(StrEnum):
    ACTIVE = "active"
    GRACE = "grace"  # Billing retry, account hold or pause.
    CANCELED = "canceled"  # Automatic renewal is off.
    EXPIRED = "expired"


@dataclass(frozen=True)
class VerifiedTransaction:
    """One payment: a pack, or one period of a plan."""

    transaction_id: str
    product_id: str
    quantity: int = 1  # 0 for a plan change that charged nothing.
    is_sandbox: bool = False


@dataclass(frozen=True)
class SubscriptionState:
    observed_at: datetime  # When this was true. The newest state wins, whichever arrives last.
    plan: PlanId
    status: SubscriptionStatus
    started_at: datetime  # The date of Apple's transaction or of Google's purchase token.
    period_end: datetime
    next_plan: PlanId | None = None  # Set if the next renewal changes the plan.
    replaced_purchase_id: str | None = None


@dataclass(frozen=True)
class RefundState:
    transaction_id: str
    observed_at: datetime
    is_refunded: bool = True  # False if the store reversed the refund.


@dataclass(frozen=True)
class PurchaseUpdate:
    """A store's verified statement about one purchase."""

    store: StoreName
    purchase_id: str  # Apple's originalTransactionId or Google's purchase token.
    buyer_id: UUID | None = None  # The user id that the app attached to the purchase.
    transaction: VerifiedTransaction | None = None
    subscription: SubscriptionState | None = None  # Accompanies every plan transaction.
    refund: RefundState | None = None
    needs_acknowledgement: bool = False


def parse_buyer_id(account_id: str | None) -> UUID | None:
    """A purchase that was made outside the app has an absent or empty account_id."""
    try:
        return UUID(account_id or "")
    except ValueError:
        return None


class Store(Protocol):
    """Each method raises an error of keepsong.billing.errors on failure."""

    def verify_receipt(self, receipt: str, product_id: str) -> PurchaseUpdate:
        """Verify a receipt from the app. product_id is untrusted and only locates the purchase."""

    def verify_event(self, payload: str, bearer_token: str) -> PurchaseUpdate | None:
        """Authenticate a server notification. Return None if it concerns no product on sale."""

    def acknowledge_purchase(self, purchase_id: str, product_id: str) -> None:
        """Confirm delivery of a purchase that needs acknowledgement. Idempotent."""

    def fetch_refunds(self) -> Sequence[PurchaseUpdate]:
        """Return recent refunds, if the store lists them."""
