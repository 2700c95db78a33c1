import pytest

from tests.support.fake_store import get_error, get_subscription
from tests.support.play_store_mock import create_line_item

EXPIRED = {"subscriptionState": "SUBSCRIPTION_STATE_EXPIRED"}
REPLACED = {"canceledStateContext": {"replacementCancellation": {}}}


@pytest.fixture
def token(user, play_store, verify_purchase):
    """The purchase token of a credited Studio subscription."""
    purchase = play_store.buy_plan(user.id, "studio")
    verify_purchase(purchase)
    return purchase["receipt"]


@pytest.fixture
def change_subscription(play_store, push_notification):
    def push_change(token, **fields):
        play_store.subscriptions[token].update(fields)
        push_notification(subscriptionNotification={"purchaseToken": token}).raise_for_status()

    return push_change


@pytest.fixture
def expire_subscription(play_store, change_subscription):
    def push_expiry(token, **fields):
        item = play_store.subscriptions[token]["lineItems"][0]
        item["expiryTime"] = play_store.subscriptions[token]["startTime"]
        change_subscription(token, **EXPIRED, **fields)

    return push_expiry


@pytest.fixture
def deferred_token(user, play_store, verify_purchase, token):
    """The new token of a deferred change from Studio to Creator."""
    old_item = create_line_item("studio", deferredItemReplacement={"productId": "creator"})
    play_store.free_order_ids.add(old_item["latestSuccessfulOrderId"])
    items = [{"productId": "creator"}, old_item]
    purchase = play_store.buy_plan(user.id, "creator", linkedPurchaseToken=token, lineItems=items)
    verify_purchase(purchase)
    return purchase["receipt"]


def test_credited_subscription_is_acknowledged(user, play_store, job_queue, token):
    job_queue.run_jobs()

    assert user.get_ledger() == [("plan_grant", 45)]
    assert play_store.acknowledged_tokens == [token]


def test_renewal_is_granted_once_for_its_order(user, token, change_subscription):
    change_subscription(token, lineItems=[create_line_item("studio", remaining_days=60)])
    change_subscription(token)

    assert user.get_ledger() == [("plan_grant", 45), ("plan_grant", 45)]


@pytest.mark.parametrize(
    ("state", "expected_status"),
    [
        ("CANCELED", "canceled"),
        ("IN_GRACE_PERIOD", "grace"),
        ("ON_HOLD", "grace"),
        ("PAUSED", "grace"),
    ],
)
def test_state_short_of_expiry_keeps_the_credits(
    user, token, change_subscription, state, expected_status
):
    change_subscription(token, subscriptionState=f"SUBSCRIPTION_STATE_{state}")

    assert (get_subscription(user)["status"], user.get_balance()["plan"]) == (expected_status, 45)


def test_expiry_ends_the_plan(user, token, expire_subscription):
    expire_subscription(token)

    assert user.get_ledger() == [("plan_grant", 45), ("plan_expiry", -45)]


def test_pending_subscription_is_refused(user, play_store, verify_purchase):
    purchase = play_store.buy_plan(
        user.id, "studio", subscriptionState="SUBSCRIPTION_STATE_PENDING"
    )

    assert get_error(verify_purchase(purchase)) == (409, "purchase_pending")
    assert user.get_ledger() == []


def test_upgrade_keeps_the_credits_if_the_old_token_expires_first(
    user, play_store, verify_purchase, expire_subscription
):
    old_purchase = play_store.buy_plan(user.id, "creator")
    verify_purchase(old_purchase)

    expire_subscription(old_purchase["receipt"], **REPLACED)
    verify_purchase(
        play_store.buy_plan(user.id, "studio", linkedPurchaseToken=old_purchase["receipt"])
    )

    assert user.get_ledger() == [("plan_grant", 12), ("plan_grant", 45)]


def test_deferred_downgrade_only_announces_the_next_plan(
    user, token, deferred_token, expire_subscription
):
    expire_subscription(token, **REPLACED)

    assert get_subscription(user)["nextPlan"] == "creator"
    assert user.get_ledger() == [("plan_grant", 45)]


def test_deferred_downgrade_applies_with_the_next_order(user, deferred_token, change_subscription):
    items = [create_line_item("studio", remaining_days=0), create_line_item("creator")]

    change_subscription(deferred_token, lineItems=items)

    assert user.get_ledger() == [("plan_grant", 45), ("plan_grant", 12), ("rollover_trim", -21)]


def test_new_token_with_a_credited_order_is_acknowledged(
    user, play_store, job_queue, verify_purchase, token
):
    items = play_store.subscriptions[token]["lineItems"]
    purchase = play_store.buy_plan(user.id, "studio", linkedPurchaseToken=token, lineItems=items)

    verify_purchase(purchase)
    job_queue.run_jobs()

    assert play_store.acknowledged_tokens == [token, purchase["receipt"]]
    assert user.get_ledger() == [("plan_grant", 45)]


def test_replaced_token_does_not_outlast_its_successor(user, deferred_token, change_subscription):
    change_subscription(deferred_token, lineItems=[create_line_item("creator", -1)], **EXPIRED)

    assert (get_subscription(user), user.get_balance()["plan"]) == (None, 0)


def test_resubscription_in_the_play_store_finds_its_buyer(user, play_store, change_subscription):
    identifiers = {"obfuscatedExternalAccountId": str(user.id)}
    purchase = play_store.buy_plan(
        user.id,
        "creator",
        externalAccountIdentifiers={},
        outOfAppPurchaseContext={"expiredExternalAccountIdentifiers": identifiers},
    )

    change_subscription(purchase["receipt"])

    assert user.get_balance()["plan"] == 12


def test_new_token_without_a_buyer_inherits_the_owner(user, play_store, token, change_subscription):
    purchase = play_store.buy_plan(
        user.id, "studio", externalAccountIdentifiers={}, linkedPurchaseToken=token
    )

    change_subscription(purchase["receipt"])

    assert user.get_balance()["plan"] == 90
