"""The server's half of dev/FakeBilling.js. Receipts and events are unsigned JSON."""

from datetime import datetime, timedelta
from hashlib import sha256
from uuid import UUID

from pydantic import AwareDatetime, Field, ValidationError, field_validator

from keepsong.billing.errors import InvalidEventError, InvalidReceiptError
from keepsong.billing.products import CREDITS_BY_PRODUCT_ID, PLANS_BY_ID, PlanId
from keepsong.billing.schemas import StoreIdentifier
from keepsong.billing.store import (
    PurchaseUpdate,
    RefundState,
    Store,
    StoreName,
    SubscriptionState,
    SubscriptionStatus,
    VerifiedTransaction,
)
from keepsong.database import get_utc_now
from keepsong.schema import Schema

EVENT_TOKEN = "fake-store"
BILLING_PERIOD = timedelta(days=30)


class FakeReceipt(Schema):
    """An event is a receipt too. Only the first three fields are required."""

    product_id: str
    transaction_id: StoreIdentifier
    user_id: UUID
    subscription_id: StoreIdentifier | None = None  # Defaults to one subscription for each user.
    observed_at: AwareDatetime = Field(default_factory=get_utc_now)
    status: SubscriptionStatus = SubscriptionStatus.ACTIVE
    period_end: AwareDatetime | None = None
    next_plan: PlanId | None = None
    is_refunded: bool | None = None

    @field_validator("product_id")
    @classmethod
    def check_product_id(cls, product_id: str) -> str:
        if product_id not in CREDITS_BY_PRODUCT_ID:
            raise ValueError("product_id is not on sale")
        return product_id

    @property
    def purchase_id(self) -> str:
        if self.product_id not in PLANS_BY_ID:
            return self.transaction_id
        return self.subscription_id or sha256(self.user_id.bytes).hexdigest()

    @property
    def default_period_end(self) -> datetime:
        has_ended = self.status in (SubscriptionStatus.GRACE, SubscriptionStatus.EXPIRED)
        return get_utc_now() if has_ended else self.observed_at + BILLING_PERIOD

    @property
    def subscription(self) -> SubscriptionState | None:
        if self.product_id not in PLANS_BY_ID:
            return None
        return SubscriptionState(
            observed_at=self.observed_at,
            plan=PlanId(self.product_id),
            status=self.status,
            started_at=self.observed_at,
            period_end=self.period_end or self.default_period_end,
            next_plan=self.next_plan,
        )

    @property
    def refund(self) -> RefundState | None:
        if self.is_refunded is None:
            return None
        return RefundState(self.transaction_id, self.observed_at, self.is_refunded)


class FakeStore:
    def __init__(self, name: StoreName) -> None:
        self._name = name

    def verify_receipt(self, receipt: str, product_id: str) -> PurchaseUpdate:
        return self._parse_update(receipt)

    def verify_event(self, payload: str, bearer_token: str) -> PurchaseUpdate:
        if bearer_token != EVENT_TOKEN:
            raise InvalidEventError
        return self._parse_update(payload)

    def acknowledge_purchase(self, purchase_id: str, product_id: str) -> None:
        """Fake transactions need no acknowledgement."""

    def fetch_refunds(self) -> list[PurchaseUpdate]:
        return []

    def _parse_update(self, receipt_json: str) -> PurchaseUpdate:
        try:
            receipt = FakeReceipt.model_validate_json(receipt_json)
        except ValidationError as error:
            raise InvalidReceiptError from error
        return PurchaseUpdate(
            store=self._name,
            purchase_id=receipt.purchase_id,
            buyer_id=receipt.user_id,
            transaction=VerifiedTransaction(receipt.transaction_id, receipt.product_id),
            subscription=receipt.subscription,
            refund=receipt.refund,
        )


def create_fake_stores() -> dict[StoreName, Store]:
    return {name: FakeStore(name) for name in StoreName}
