import pytest

from tests.support.app_store_mock import (
    create_leaf,
    create_signer,
    create_transaction,
    get_timestamp_ms,
)
from tests.support.fake_store import get_error, get_subscription

ACTIVE, EXPIRED, BILLING_RETRY, GRACE_PERIOD, REVOKED = range(1, 6)
INVALID_EVENT = (401, "invalid_event")


@pytest.fixture
def post_notification(app_store, client):
    def post_payload(notification, signer=None):
        body = {"signedPayload": app_store.sign_payload(notification, signer)}
        return client.post("/billing/events", json=body)

    return post_payload


@pytest.fixture
def send_notification(app_store, post_notification):
    return lambda *arguments, **data_fields: post_notification(
        app_store.create_notification(*arguments, **data_fields)
    )


@pytest.fixture
def ended_period(user, verify_transaction):
    """A credited Creator Plus transaction whose period has just ended."""
    dates = {"purchaseDate": get_timestamp_ms(days=-30), "expiresDate": get_timestamp_ms(hours=-1)}
    transaction = create_transaction(user.id, "creator_plus", **dates)
    verify_transaction(transaction)
    return transaction


def test_one_time_charge_credits_the_pack(user, send_notification):
    response = send_notification("ONE_TIME_CHARGE", create_transaction(user.id, "pack_5"))

    assert response.status_code == 204
    assert user.get_ledger() == [("pack_purchase", 5)]


def test_repeated_renewal_is_granted_once(user, ended_period, send_notification):
    renewal = create_transaction(user.id, "creator_plus", transactionReason="RENEWAL")

    send_notification("DID_RENEW", renewal, status=ACTIVE)
    send_notification("DID_RENEW", renewal, status=ACTIVE)

    assert user.get_ledger() == [("plan_grant", 28), ("plan_grant", 28)]


def test_upgrade_grants_the_new_plan_at_once(user, ended_period, send_notification):
    upgrade = create_transaction(user.id, "studio")

    send_notification("DID_CHANGE_RENEWAL_PREF", upgrade, status=ACTIVE)

    assert (get_subscription(user)["plan"], user.get_balance()["plan"]) == ("studio", 73)


def test_downgrade_only_announces_the_next_plan(user, ended_period, send_notification):
    renewal = {"autoRenewProductId": "creator"}

    send_notification("DID_CHANGE_RENEWAL_PREF", ended_period, renewal, status=ACTIVE)

    assert (get_subscription(user)["nextPlan"], user.get_balance()["plan"]) == ("creator", 28)


@pytest.mark.parametrize(
    ("notification_type", "status", "auto_renew_status", "expected_status"),
    [
        ("DID_CHANGE_RENEWAL_STATUS", ACTIVE, 0, "canceled"),
        ("DID_FAIL_TO_RENEW", GRACE_PERIOD, 1, "grace"),
        ("GRACE_PERIOD_EXPIRED", BILLING_RETRY, 1, "grace"),
    ],
)
def test_status_short_of_expiry_keeps_the_credits(
    user,
    ended_period,
    send_notification,
    notification_type,
    status,
    auto_renew_status,
    expected_status,
):
    renewal = {"autoRenewStatus": auto_renew_status}

    send_notification(notification_type, ended_period, renewal, status=status)

    assert (get_subscription(user)["status"], user.get_balance()["plan"]) == (expected_status, 28)


def test_expiry_ends_the_plan(user, ended_period, send_notification):
    send_notification("EXPIRED", ended_period, status=EXPIRED)

    assert user.get_ledger() == [("plan_grant", 28), ("plan_expiry", -28)]


def test_newly_signed_receipt_does_not_revive_an_expired_plan(
    user, ended_period, send_notification, verify_transaction
):
    send_notification("EXPIRED", ended_period, status=EXPIRED)

    verify_transaction(ended_period | {"signedDate": get_timestamp_ms(minutes=1)})

    assert get_subscription(user) is None


def test_expiry_signed_after_a_resubscription_is_ignored(
    user, ended_period, send_notification, verify_transaction
):
    verify_transaction(create_transaction(user.id, "studio"))

    send_notification("EXPIRED", ended_period, status=EXPIRED)

    assert (get_subscription(user)["status"], user.get_balance()["plan"]) == ("active", 73)


def test_renewal_receipt_just_after_an_expiry_restarts_the_plan(
    user, ended_period, send_notification, verify_transaction
):
    send_notification("EXPIRED", ended_period, status=EXPIRED)

    verify_transaction(create_transaction(user.id, "creator_plus", transactionReason="RENEWAL"))

    assert (get_subscription(user)["status"], user.get_balance()["plan"]) == ("active", 28)


def test_postdated_renewal_receipt_does_not_undo_an_upgrade(
    user, ended_period, send_notification, verify_transaction
):
    fields = {"transactionReason": "RENEWAL", "purchaseDate": get_timestamp_ms(hours=8)}
    send_notification(
        "DID_CHANGE_RENEWAL_PREF", create_transaction(user.id, "studio"), status=ACTIVE
    )

    verify_transaction(create_transaction(user.id, "creator_plus", **fields))

    assert (get_subscription(user)["plan"], user.get_balance()["plan"]) == ("studio", 101)


def test_refund_of_an_old_period_keeps_the_current_plan(user, ended_period, send_notification):
    send_notification("DID_RENEW", create_transaction(user.id, "studio"), status=ACTIVE)

    send_notification(
        "REFUND", ended_period | {"revocationDate": get_timestamp_ms()}, status=ACTIVE
    )

    assert (get_subscription(user)["plan"], user.get_balance()["plan"]) == ("studio", 45)


def test_refund_that_revokes_the_subscription_ends_the_plan(user, ended_period, send_notification):
    send_notification(
        "REFUND", ended_period | {"revocationDate": get_timestamp_ms()}, status=REVOKED
    )

    assert get_subscription(user) is None
    assert user.get_ledger() == [("plan_grant", 28), ("store_refund", -28)]


def test_reversed_refund_returns_the_credits(user, send_notification):
    transaction = create_transaction(user.id, "pack_5")
    refund_time = get_timestamp_ms(minutes=-1)
    send_notification("ONE_TIME_CHARGE", transaction)
    send_notification(
        "REFUND", transaction | {"revocationDate": refund_time, "signedDate": refund_time}
    )

    send_notification("REFUND_REVERSED", transaction)

    assert user.get_ledger() == [("pack_purchase", 5), ("store_refund", -5), ("pack_purchase", 5)]


def test_sandbox_notification_needs_no_app_id(user, send_notification):
    transaction = create_transaction(user.id, "pack_5", environment="Sandbox")

    send_notification("ONE_TIME_CHARGE", transaction, appAppleId=None)

    assert user.get_balance()["pack"] == 5


def test_notification_without_a_transaction_is_accepted(post_notification):
    response = post_notification({"notificationType": "TEST", "data": {"environment": "Sandbox"}})

    assert response.status_code == 204


def test_notification_of_another_app_is_refused(user, send_notification):
    transaction = create_transaction(user.id, "pack_5")

    response = send_notification("ONE_TIME_CHARGE", transaction, appAppleId=1)

    assert get_error(response) == INVALID_EVENT
    assert user.get_ledger() == []


def test_forged_notification_is_refused(user, app_store, ended_period, post_notification):
    notification = app_store.create_notification("EXPIRED", ended_period, status=EXPIRED)

    response = post_notification(notification, create_leaf(create_signer("Root")))

    assert get_error(response) == INVALID_EVENT
    assert user.get_balance()["plan"] == 28


def test_forged_nested_transaction_is_refused(user, app_store, send_notification):
    transaction = create_transaction(user.id, "pack_5")
    forgery = app_store.sign_payload(transaction, create_leaf(create_signer("Root")))

    response = send_notification("ONE_TIME_CHARGE", transaction, signedTransactionInfo=forgery)

    assert get_error(response) == INVALID_EVENT
    assert user.get_ledger() == []
