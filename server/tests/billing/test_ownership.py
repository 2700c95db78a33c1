import json

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.fake_store import (
    amend_receipt,
    buy_product,
    create_receipt,
    get_error,
    get_subscription,
    send_event,
    send_receipt,
)


@pytest.mark.parametrize("product_id", ["pack_5", "creator"])
def test_credited_receipt_of_another_account_is_refused(user, other_user, product_id):
    receipt = buy_product(user, product_id)
    wallet = user.get("/credits").json()

    response = send_receipt(other_user, receipt)

    assert get_error(response) == (409, "owner_mismatch")
    assert (user.get("/credits").json(), other_user.get_ledger()) == (wallet, [])


def test_refused_receipt_still_works_for_its_buyer(user, other_user):
    receipt = create_receipt(user, "pack_5")
    send_receipt(other_user, receipt)

    send_receipt(user, receipt)

    assert (user.get_balance()["pack"], other_user.get_balance()["pack"]) == (5, 0)


def test_session_token_does_not_authenticate_an_event(user):
    body = {"signedPayload": json.dumps(create_receipt(user, "pack_5"))}

    response = user.post("/billing/events", json=body)

    assert get_error(response) == (401, "invalid_event")
    assert user.get_ledger() == []


@pytest.mark.parametrize("product_id", ["pack_5", "creator"])
def test_deleted_account_purchase_is_not_credited_again(user, other_user, product_id):
    receipt = buy_product(user, product_id)
    user.delete("/me")

    response = send_receipt(other_user, receipt)

    assert (response.status_code, other_user.get_ledger()) == (200, [])


def test_restore_links_future_renewals_to_the_new_account(client, user, other_user):
    receipt = buy_product(user, "creator")
    user.delete("/me")
    send_receipt(other_user, receipt)

    send_event(client, create_receipt(user, "creator"))

    assert other_user.get_ledger() == [("plan_grant", 12)]


def test_restore_credits_a_period_that_was_paid_without_an_account(client, user, other_user):
    buy_product(user, "creator")
    user.delete("/me")
    renewal = create_receipt(user, "creator")
    send_event(client, renewal)

    send_receipt(other_user, renewal)

    assert other_user.get_ledger() == [("plan_grant", 12)]


def test_restore_shows_a_cancellation_made_without_an_account(client, user, other_user):
    receipt = buy_product(user, "creator")
    user.delete("/me")
    send_event(client, amend_receipt(receipt, status="canceled"))

    send_receipt(other_user, receipt)

    assert get_subscription(other_user)["status"] == "canceled"


def test_refund_of_a_deleted_account_period_spares_the_new_account(client, user, other_user):
    receipt = buy_product(user, "creator")
    user.delete("/me")
    send_receipt(other_user, create_receipt(user, "creator"))

    send_event(client, amend_receipt(receipt, isRefunded=True))

    assert other_user.get_balance()["plan"] == 12


def test_store_account_can_resubscribe_for_another_user(client, user, other_user):
    expiry = create_receipt(user, "creator", subscriptionId="shared", status="expired")
    send_event(client, expiry)

    send_receipt(other_user, create_receipt(other_user, "studio", subscriptionId="shared"))
    send_event(client, expiry)

    assert (get_subscription(user), get_subscription(other_user)["plan"]) == (None, "studio")


def test_renewals_that_race_a_deletion_are_accepted(client, user):
    def send_renewal():
        return send_event(client, create_receipt(user, "creator"))

    requests = [send_renewal] * 8 + [lambda: user.delete("/me")] + [send_renewal] * 8

    responses = run_concurrently(lambda: requests.pop()(), len(requests))

    assert {response.status_code for response in responses} == {204}
