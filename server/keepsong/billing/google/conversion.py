"""Converts Google Play purchases to store-neutral updates."""

from uuid import UUID

from keepsong.billing.errors import PendingPurchaseError, VoidPurchaseError
from keepsong.billing.google.api import PlayApi
from keepsong.billing.google.payloads import (
    PaidLineItem,
    SubscriptionPurchase,
    VoidedPurchase,
)
from keepsong.billing.products import CREDITS_BY_PRODUCT_ID, PLANS_BY_ID, PlanId, find_plan_id
from keepsong.billing.store import (
    PurchaseUpdate,
    RefundState,
    StoreName,
    SubscriptionState,
    SubscriptionStatus,
    VerifiedTransaction,
    parse_buyer_id,
)
from keepsong.database import get_utc_now

# Any other state of a paid subscription keeps the credits: grace period, account hold and pause.
STATUSES = {
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionStatus.ACTIVE,
    "SUBSCRIPTION_STATE_CANCELED": SubscriptionStatus.CANCELED,
    "SUBSCRIPTION_STATE_EXPIRED": SubscriptionStatus.EXPIRED,
}


def fetch_pack_update(api: PlayApi, purchase_token: str) -> PurchaseUpdate:
    purchase = api.fetch_product(purchase_token)
    state = purchase.purchase_state_context.purchase_state
    (item,) = purchase.product_line_item
    if state == "PENDING":
        raise PendingPurchaseError
    if state != "PURCHASED" or item.product_id not in CREDITS_BY_PRODUCT_ID:
        raise VoidPurchaseError
    details = item.product_offer_details
    return PurchaseUpdate(
        store=StoreName.GOOGLE,
        purchase_id=purchase_token,
        buyer_id=parse_buyer_id(purchase.obfuscated_external_account_id),
        transaction=VerifiedTransaction(
            transaction_id=purchase_token,  # A promo code's purchase has no order id.
            product_id=item.product_id,
            quantity=details.quantity,
            is_sandbox=purchase.test_purchase_context is not None,
        ),
        needs_acknowledgement=details.consumption_state != "CONSUMPTION_STATE_CONSUMED",
    )


def fetch_plan_update(api: PlayApi, purchase_token: str) -> PurchaseUpdate:
    request_time = get_utc_now()
    purchase = api.fetch_subscription(purchase_token)
    item = get_current_item(purchase)
    return PurchaseUpdate(
        store=StoreName.GOOGLE,
        purchase_id=purchase_token,
        buyer_id=get_subscriber_id(purchase),
        transaction=VerifiedTransaction(
            transaction_id=item.latest_successful_order_id,
            product_id=item.product_id,
            quantity=0 if is_free_plan_change(api, purchase, item) else 1,
            is_sandbox=purchase.test_purchase is not None,
        ),
        subscription=SubscriptionState(
            observed_at=request_time,
            plan=PlanId(item.product_id),
            status=get_status(purchase),
            started_at=purchase.start_time or request_time,
            period_end=item.expiry_time,
            next_plan=find_plan_id(item.deferred_item_replacement.product_id),
            replaced_purchase_id=purchase.linked_purchase_token,
        ),
        needs_acknowledgement=purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING",
    )


def get_current_item(purchase: SubscriptionPurchase) -> PaidLineItem:
    """A deferred plan change lists the old plan and the new one, both before and after it."""
    if purchase.subscription_state == "SUBSCRIPTION_STATE_PENDING":
        raise PendingPurchaseError
    paid_items = [
        PaidLineItem.model_validate(item.model_dump())
        for item in purchase.line_items
        if item.latest_successful_order_id and item.expiry_time and item.product_id in PLANS_BY_ID
    ]
    is_abandoned = purchase.subscription_state == "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"
    if is_abandoned or not paid_items:
        raise VoidPurchaseError
    return max(paid_items, key=lambda item: item.expiry_time)


def get_subscriber_id(purchase: SubscriptionPurchase) -> UUID | None:
    """A resubscription in the Play Store names its buyer only through the expired purchase."""
    expired_identifiers = purchase.out_of_app_purchase_context.expired_external_account_identifiers
    return parse_buyer_id(
        purchase.external_account_identifiers.obfuscated_external_account_id
        or expired_identifiers.obfuscated_external_account_id
    )


def get_status(purchase: SubscriptionPurchase) -> SubscriptionStatus:
    # A plan change expires the old token at once, possibly before the new token is known.
    if purchase.canceled_state_context.replacement_cancellation is not None:
        return SubscriptionStatus.CANCELED
    return STATUSES.get(purchase.subscription_state, SubscriptionStatus.GRACE)


def is_free_plan_change(api: PlayApi, purchase: SubscriptionPurchase, item: PaidLineItem) -> bool:
    """True if the order only carries a period that is already paid over to a new token."""
    if purchase.linked_purchase_token is None:
        return False
    total = api.fetch_order(item.latest_successful_order_id).total
    return total.units == total.nanos == 0


def convert_voided_purchase(purchase: VoidedPurchase, *, is_pack: bool) -> PurchaseUpdate:
    order_id = None if is_pack else purchase.order_id
    return PurchaseUpdate(
        store=StoreName.GOOGLE,
        purchase_id=purchase.purchase_token,
        refund=RefundState(order_id or purchase.purchase_token, get_utc_now()),
    )
