"""The fields that Keepsong reads from the Google Play Developer API and its notifications."""

from typing import Any

from pydantic import AwareDatetime

from keepsong.schema import Schema


class PurchaseStateContext(Schema):
    purchase_state: str


class ProductOfferDetails(Schema):
    quantity: int = 1
    consumption_state: str | None = None


class ProductLineItem(Schema):
    product_id: str
    product_offer_details: ProductOfferDetails = ProductOfferDetails()


class ProductPurchase(Schema):
    purchase_state_context: PurchaseStateContext
    product_line_item: tuple[ProductLineItem]
    obfuscated_external_account_id: str | None = None
    test_purchase_context: dict[str, Any] | None = None


class AccountIdentifiers(Schema):
    obfuscated_external_account_id: str | None = None


class OutOfAppPurchaseContext(Schema):
    expired_external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


class DeferredItemReplacement(Schema):
    product_id: str | None = None


class SubscriptionLineItem(Schema):
    product_id: str
    # Both are absent from the item that a deferred plan change has yet to start.
    expiry_time: AwareDatetime | None = None
    latest_successful_order_id: str | None = None
    deferred_item_replacement: DeferredItemReplacement = DeferredItemReplacement()


class PaidLineItem(SubscriptionLineItem):
    expiry_time: AwareDatetime
    latest_successful_order_id: str


class CanceledStateContext(Schema):
    replacement_cancellation: dict[str, Any] | None = None


class SubscriptionPurchase(Schema):
    subscription_state: str
    start_time: AwareDatetime | None = None
    line_items: tuple[SubscriptionLineItem, ...] = ()
    linked_purchase_token: str | None = None
    acknowledgement_state: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    out_of_app_purchase_context: OutOfAppPurchaseContext = OutOfAppPurchaseContext()
    canceled_state_context: CanceledStateContext = CanceledStateContext()
    test_purchase: dict[str, Any] | None = None


class Money(Schema):
    units: int = 0
    nanos: int = 0


class Order(Schema):
    total: Money = Money()


class VoidedPurchase(Schema):
    purchase_token: str
    order_id: str | None = None


class TokenPagination(Schema):
    next_page_token: str | None = None


class VoidedPurchasePage(Schema):
    voided_purchases: tuple[VoidedPurchase, ...] = ()
    token_pagination: TokenPagination = TokenPagination()


class PurchaseNotification(Schema):
    purchase_token: str


class VoidedPurchaseNotification(VoidedPurchase):
    product_type: int
    refund_type: int | None = None


class DeveloperNotification(Schema):
    package_name: str
    subscription_notification: PurchaseNotification | None = None
    one_time_product_notification: PurchaseNotification | None = None
    voided_purchase_notification: VoidedPurchaseNotification | None = None
