from typing import Annotated

from pydantic import Field

from keepsong.billing.store import StoreName
from keepsong.credits.schemas import WalletPublic
from keepsong.schema import Schema

PRINTABLE_ASCII_PATTERN = r"^[ -~]+$"

StoreIdentifier = Annotated[str, Field(pattern=PRINTABLE_ASCII_PATTERN, max_length=1000)]
StorePayload = Annotated[str, Field(pattern=PRINTABLE_ASCII_PATTERN, max_length=65536)]


class PurchaseRequest(Schema):
    """The product, transaction and buyer that count are those in the verified receipt."""

    store: StoreName
    product_id: StoreIdentifier
    transaction_id: StoreIdentifier
    receipt: StorePayload


class PurchaseResult(WalletPublic):
    granted_credits: int = Field(description="0 if the transaction had been credited before.")


class AppleEvent(Schema):
    """An App Store Server Notification, version 2."""

    signed_payload: StorePayload


class PubSubMessage(Schema):
    data: StorePayload


class GoogleEvent(Schema):
    """A Google Play developer notification, pushed by Pub/Sub."""

    message: PubSubMessage
