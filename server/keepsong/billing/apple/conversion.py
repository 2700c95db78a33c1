"""Converts verified App Store payloads to store-neutral updates."""

from dataclasses import replace
from datetime import timedelta

from keepsong.billing.apple.payloads import (
    AppleStatus,
    Environment,
    NotificationPayload,
    RenewalPayload,
    TransactionPayload,
)
from keepsong.billing.products import PLANS_BY_ID, PlanId, find_plan_id
from keepsong.billing.store import (
    PurchaseUpdate,
    RefundState,
    StoreName,
    SubscriptionState,
    SubscriptionStatus,
    VerifiedTransaction,
    parse_buyer_id,
)

STATUSES = {
    AppleStatus.ACTIVE: SubscriptionStatus.ACTIVE,
    AppleStatus.EXPIRED: SubscriptionStatus.EXPIRED,
    AppleStatus.BILLING_RETRY: SubscriptionStatus.GRACE,
    AppleStatus.BILLING_GRACE_PERIOD: SubscriptionStatus.GRACE,
    AppleStatus.REVOKED: SubscriptionStatus.EXPIRED,
}
# Every other type carries the subscription's latest transaction.
REFUND_NOTIFICATION_TYPES = {"CONSUMPTION_REQUEST", "REFUND", "REFUND_DECLINED", "REFUND_REVERSED"}
# Apple charges a renewal up to this long before its purchaseDate.
RENEWAL_LEAD_TIME = timedelta(hours=24)


def convert_transaction(payload: TransactionPayload) -> PurchaseUpdate:
    refund = RefundState(payload.transaction_id, payload.signed_date)
    return PurchaseUpdate(
        store=StoreName.APPLE,
        purchase_id=payload.original_transaction_id,
        buyer_id=parse_buyer_id(payload.app_account_token),
        transaction=VerifiedTransaction(
            transaction_id=payload.transaction_id,
            product_id=payload.product_id,
            quantity=payload.quantity,
            is_sandbox=payload.environment is Environment.SANDBOX,
        ),
        subscription=get_state_at_payment(payload),
        refund=refund if payload.revocation_date else None,
    )


def get_state_at_payment(payload: TransactionPayload) -> SubscriptionState | None:
    """A transaction shows only that the plan was active when paid, whenever it was signed."""
    if payload.product_id not in PLANS_BY_ID or payload.expires_date is None:
        return None
    lead_time = RENEWAL_LEAD_TIME if payload.transaction_reason == "RENEWAL" else timedelta()
    return SubscriptionState(
        observed_at=payload.purchase_date - lead_time,
        plan=PlanId(payload.product_id),
        status=SubscriptionStatus.ACTIVE,
        started_at=payload.purchase_date,
        period_end=payload.expires_date,
    )


def convert_notification(
    notification: NotificationPayload,
    transaction: TransactionPayload,
    renewal: RenewalPayload | None,
) -> PurchaseUpdate:
    """Every type reports the subscription's status, so only refunds need their type read."""
    update = convert_transaction(transaction)
    signed_date = notification.signed_date
    if notification.notification_type == "REFUND_REVERSED":
        reversal = RefundState(transaction.transaction_id, signed_date, is_refunded=False)
        update = replace(update, refund=reversal)
    if not (update.subscription and renewal and notification.data and notification.data.status):
        return update
    status = convert_status(notification.data.status, renewal)
    if is_about_past_period(notification, transaction) and status is not SubscriptionStatus.EXPIRED:
        return update
    is_plan_changing = renewal.auto_renew_product_id != transaction.product_id
    next_plan = find_plan_id(renewal.auto_renew_product_id) if is_plan_changing else None
    state = replace(
        update.subscription, observed_at=signed_date, status=status, next_plan=next_plan
    )
    return replace(update, subscription=state)


def convert_status(status: AppleStatus, renewal: RenewalPayload) -> SubscriptionStatus:
    if status is AppleStatus.ACTIVE and not renewal.auto_renew_status:
        return SubscriptionStatus.CANCELED
    return STATUSES[status]


def is_about_past_period(
    notification: NotificationPayload, transaction: TransactionPayload
) -> bool:
    """True if the transaction's plan and period may no longer be the subscription's."""
    has_ended = bool(
        transaction.expires_date and transaction.expires_date < notification.signed_date
    )
    is_about_refund = notification.notification_type in REFUND_NOTIFICATION_TYPES
    return is_about_refund and (has_ended or transaction.is_upgraded)
