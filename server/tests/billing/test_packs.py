import json

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.fake_store import (
    buy_product,
    create_receipt,
    post_receipt,
    send_event,
    send_receipt,
)


@pytest.mark.parametrize("credit_count", [5, 11, 24])
def test_pack_adds_its_credits(user, credit_count):
    buy_product(user, f"pack_{credit_count}")

    assert user.get_balance() == {"plan": 0, "pack": credit_count}
    assert user.get_ledger() == [("pack_purchase", credit_count)]


def test_verification_returns_the_new_wallet(user):
    response = send_receipt(user, create_receipt(user, "pack_5"))

    assert response.json() == {
        "planCredits": 0,
        "packCredits": 5,
        "subscription": None,
        "grantedCredits": 5,
    }


def test_50_concurrent_replays_credit_once(user):
    receipt = create_receipt(user, "pack_5")

    responses = run_concurrently(lambda: send_receipt(user, receipt), 50)

    assert sorted(response.json()["grantedCredits"] for response in responses) == [0] * 49 + [5]
    assert user.get_ledger() == [("pack_purchase", 5)]


def test_event_and_receipt_of_one_transaction_credit_once(client, user):
    receipt = create_receipt(user, "pack_5")

    send_event(client, receipt)
    send_receipt(user, receipt)

    assert user.get_ledger() == [("pack_purchase", 5)]


def test_equal_transaction_ids_of_two_stores_are_two_purchases(user):
    receipt = buy_product(user, "pack_5", "apple")

    send_receipt(user, receipt, "google")

    assert user.get_balance()["pack"] == 10


def test_product_comes_from_the_receipt(user):
    post_receipt(user, "apple", "pack_24", json.dumps(create_receipt(user, "pack_5")))

    assert user.get_balance()["pack"] == 5


def test_unknown_product_is_refused(user):
    response = send_receipt(user, create_receipt(user, "pack_1000"))

    assert (response.status_code, response.json()["code"]) == (422, "invalid_receipt")
