import pytest

from keepsong.billing.tasks import poll_refunds
from tests.support.fake_store import get_error
from tests.support.keys import get_rsa_key
from tests.support.play_store_mock import PUSH_CLAIMS, create_push_body

INVALID_EVENT = (401, "invalid_event")


@pytest.fixture
def pack_notification(user, play_store):
    token = play_store.buy_pack(user.id, "pack_5")["receipt"]
    return {"oneTimeProductNotification": {"purchaseToken": token, "sku": "pack_5"}}


@pytest.fixture
def voided_pack(user, play_store, verify_purchase):
    purchase = play_store.buy_pack(user.id, "pack_5")
    verify_purchase(purchase)
    return {"purchaseToken": purchase["receipt"], "orderId": "GPA.1"}


@pytest.fixture
def voided_plan(user, play_store, verify_purchase):
    purchase = play_store.buy_plan(user.id, "creator")
    verify_purchase(purchase)
    (item,) = play_store.subscriptions[purchase["receipt"]]["lineItems"]
    return {"purchaseToken": purchase["receipt"], "orderId": item["latestSuccessfulOrderId"]}


def test_notification_credits_a_pack_that_the_app_never_sent(
    user, push_notification, pack_notification
):
    response = push_notification(**pack_notification)

    assert response.status_code == 204
    assert user.get_ledger() == [("pack_purchase", 5)]


def test_push_without_a_token_is_refused(client, user, pack_notification):
    response = client.post("/billing/events", json=create_push_body(**pack_notification))

    assert get_error(response) == INVALID_EVENT
    assert user.get_ledger() == []


@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "https://other.example.com"},
        {"iss": "https://example.com"},
        {"email": "other@example.iam.gserviceaccount.com"},
        {"email_verified": False},
        {"exp": 1},
    ],
    ids=str,
)
def test_push_with_an_invalid_claim_is_refused(
    user, google_identity, push_notification, pack_notification, claims
):
    bearer_token = google_identity.create_id_token(PUSH_CLAIMS | claims)

    assert get_error(push_notification(bearer_token, **pack_notification)) == INVALID_EVENT
    assert user.get_ledger() == []


def test_push_with_a_forged_signature_is_refused(
    google_identity, push_notification, pack_notification
):
    bearer_token = google_identity.create_id_token(PUSH_CLAIMS, get_rsa_key("untrusted"))

    assert get_error(push_notification(bearer_token, **pack_notification)) == INVALID_EVENT


def test_notification_of_another_package_is_ignored(user, push_notification, pack_notification):
    response = push_notification(packageName="com.example.other", **pack_notification)

    assert (response.status_code, user.get_ledger()) == (204, [])


def test_notification_without_a_purchase_is_accepted(push_notification):
    assert push_notification(testNotification={"version": "1.0"}).status_code == 204


@pytest.mark.parametrize(("api_status", "expected_status"), [(500, 503), (410, 204)])
def test_notification_is_redelivered_only_if_its_purchase_can_still_be_fetched(
    play_store, push_notification, pack_notification, api_status, expected_status
):
    play_store.error_status = api_status

    assert push_notification(**pack_notification).status_code == expected_status


def test_purchase_without_an_owner_is_left_for_google_to_refund(
    user, play_store, job_queue, push_notification, pack_notification
):
    user.delete("/me")

    push_notification(**pack_notification).raise_for_status()
    job_queue.run_jobs()

    assert play_store.acknowledged_tokens == []


def test_voided_pack_is_reclaimed(user, push_notification, voided_pack):
    push_notification(voidedPurchaseNotification=voided_pack | {"productType": 2, "refundType": 1})

    assert user.get_ledger() == [("pack_purchase", 5), ("store_refund", -5)]


def test_voided_plan_order_is_reclaimed(user, push_notification, voided_plan):
    push_notification(voidedPurchaseNotification=voided_plan | {"productType": 1, "refundType": 1})

    assert user.get_ledger() == [("plan_grant", 12), ("store_refund", -12)]


def test_polling_reclaims_each_refund_once(context, user, play_store, voided_pack, voided_plan):
    user.grant_credits(plan=20, pack=20)
    play_store.voided_purchases = [voided_plan, voided_pack]

    poll_refunds(context)
    poll_refunds(context)

    assert user.get_balance() == {"plan": 20, "pack": 20}
