from tests.support.concurrency import run_concurrently
from tests.support.fake_store import (
    amend_receipt,
    buy_product,
    create_receipt,
    send_event,
    send_receipt,
)


def send_refund(user, receipt, is_refunded=True):
    send_event(user.client, amend_receipt(receipt, isRefunded=is_refunded))


def test_repeated_refund_reclaims_one_pack(user):
    receipt = buy_product(user, "pack_5")
    buy_product(user, "pack_11")

    send_refund(user, receipt)
    send_refund(user, receipt)

    assert user.get_balance()["pack"] == 11


def test_refund_stops_at_zero_and_leaves_the_other_bucket(user):
    receipt = buy_product(user, "pack_5")
    user.create_song()
    buy_product(user, "creator")

    send_refund(user, receipt)

    assert user.get_balance() == {"plan": 12, "pack": 0}


def test_refund_before_its_purchase_grants_nothing(user):
    receipt = create_receipt(user, "pack_5")
    send_refund(user, receipt)

    response = send_receipt(user, receipt)

    assert (response.status_code, user.get_ledger()) == (200, [])


def test_refunds_that_race_their_purchases_leave_nothing(client, user):
    purchases = [create_receipt(user, "pack_5") for _ in range(10)]
    events = [event for item in purchases for event in (item, amend_receipt(item, isRefunded=True))]

    run_concurrently(lambda: send_event(client, events.pop()), len(events))

    assert user.get_balance()["pack"] == 0


def test_reversal_returns_only_what_the_refund_took(user):
    receipt = buy_product(user, "pack_5")
    user.create_song()
    send_refund(user, receipt)

    send_refund(user, receipt, is_refunded=False)

    assert user.get_balance()["pack"] == 4


def test_refund_does_not_take_trimmed_credits_again(user):
    user.grant_credits(plan=30)
    receipt = buy_product(user, "creator")

    send_refund(user, receipt)

    assert user.get_balance()["plan"] == 30


def test_refund_does_not_take_expired_credits_again(client, user):
    old_receipt = buy_product(user, "creator")
    send_event(client, amend_receipt(old_receipt, status="expired"))
    buy_product(user, "creator")

    send_refund(user, old_receipt)

    assert user.get_balance()["plan"] == 12


def test_refunds_of_every_period_leave_nothing(user):
    receipts = [buy_product(user, "creator") for _ in range(5)]

    for receipt in receipts:
        send_refund(user, receipt)

    assert user.get_balance()["plan"] == 0
