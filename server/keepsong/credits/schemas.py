from datetime import datetime
from uuid import UUID

from pydantic import Field

from keepsong.billing.products import PlanId
from keepsong.billing.store import StoreName, SubscriptionStatus
from keepsong.credits.models import Bucket, LedgerReason
from keepsong.schema import Schema


class SubscriptionPublic(Schema):
    plan: PlanId
    store: StoreName
    status: SubscriptionStatus
    period_end: datetime
    next_plan: PlanId | None = Field(description="Set if the next renewal changes the plan.")


class WalletPublic(Schema):
    plan_credits: int
    pack_credits: int
    subscription: SubscriptionPublic | None = Field(description="Null once the plan has ended.")


class LedgerEntryPublic(Schema):
    id: UUID
    delta: int
    bucket: Bucket
    reason: LedgerReason
    song_version_id: UUID | None
    song_title: str | None = Field(description="Null if there is no song or it was deleted.")
    created_at: datetime
