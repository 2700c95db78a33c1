"""The fields that Keepsong reads from the App Store's payloads. Dates arrive in milliseconds."""

from enum import IntEnum, StrEnum

from pydantic import AwareDatetime

from keepsong.schema import Schema


class Environment(StrEnum):
    PRODUCTION = "Production"
    SANDBOX = "Sandbox"


class AppleStatus(IntEnum):
    ACTIVE = 1
    EXPIRED = 2
    BILLING_RETRY = 3
    BILLING_GRACE_PERIOD = 4
    REVOKED = 5


class SignedPayload(Schema):
    signed_date: AwareDatetime


class TransactionPayload(SignedPayload):
    bundle_id: str
    environment: Environment
    transaction_id: str
    original_transaction_id: str
    transaction_reason: str | None = None
    product_id: str
    quantity: int = 1
    is_upgraded: bool = False
    app_account_token: str | None = None
    purchase_date: AwareDatetime
    expires_date: AwareDatetime | None = None
    revocation_date: AwareDatetime | None = None


class RenewalPayload(SignedPayload):
    auto_renew_status: bool
    auto_renew_product_id: str | None = None


class NotificationData(Schema):
    environment: Environment
    app_apple_id: int | None = None  # Absent in the sandbox.
    status: AppleStatus | None = None
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class NotificationPayload(SignedPayload):
    notification_type: str
    data: NotificationData | None = None
