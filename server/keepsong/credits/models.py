from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import CheckConstraint, Field, Index, SQLModel, UniqueConstraint

from keepsong.database import create_enum_type, get_utc_now
from keepsong.record import Record


class Bucket(StrEnum):
    PLAN = "plan"
    PACK = "pack"


class LedgerReason(StrEnum):
    PLAN_GRANT = "plan_grant"
    PACK_PURCHASE = "pack_purchase"
    GENERATION = "generation"
    REFUND_FAILED = "refund_failed"
    ROLLOVER_TRIM = "rollover_trim"
    PLAN_EXPIRY = "plan_expiry"
    STORE_REFUND = "store_refund"


class CreditWallet(SQLModel, table=True):
    __tablename__ = "credit_wallets"
    __table_args__ = (
        CheckConstraint("plan_credits >= 0 AND pack_credits >= 0", name="credits_not_negative"),
    )

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    plan_credits: int = 0
    pack_credits: int = 0
    updated_at: datetime = Field(default_factory=get_utc_now)


class LedgerEntry(Record, table=True):
    __tablename__ = "credit_ledger"
    __table_args__ = (
        # One charge and at most one refund for each version.
        UniqueConstraint("song_version_id", "reason"),
        Index("ix_credit_ledger_page", "user_id", "created_at", "id"),
    )

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    delta: int
    bucket: Bucket = Field(sa_type=create_enum_type(Bucket))
    reason: LedgerReason = Field(sa_type=create_enum_type(LedgerReason))
    song_version_id: UUID | None = Field(
        default=None, foreign_key="song_versions.id", ondelete="SET NULL"
    )
    store_transaction_id: str | None = None
