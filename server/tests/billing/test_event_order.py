"""Each history is delivered in every order, and then all over again."""

from itertools import permutations
from uuid import uuid4

import pytest

from tests.support.fake_store import apply_receipt, create_receipt
from tests.support.users import sign_in

EXPIRED = {"status": "expired"}
REFUNDED = {"isRefunded": True}
# Events are (transaction number, product id, fields), in the order in which they happened.
HISTORIES = {
    "renewals and expiry": ([(1, "creator", {}), (2, "creator", {}), (3, "creator", EXPIRED)], {0}),
    "grace and recovery": (
        [(1, "creator", {}), (1, "creator", {"status": "grace"}), (2, "creator", {})],
        {24},
    ),
    "upgrade": ([(1, "creator", {}), (2, "creator", {}), (3, "studio", {})], {69}),
    "downgrade below the balance": (
        [(1, "studio", {}), (2, "studio", {}), (3, "creator", {})],
        {36},
    ),
    "refunded renewal": ([(1, "creator", {}), (2, "creator", {}), (2, "creator", REFUNDED)], {12}),
    "reversed refund": (
        [(1, "pack_5", {}), (1, "pack_5", REFUNDED), (1, "pack_5", {"isRefunded": False})],
        {5},
    ),
    # Once the resubscription is known, the old period's 12 credits are no longer expired.
    "expiry and resubscription": (
        [(1, "creator", {}), (1, "creator", EXPIRED), (2, "studio", {})],
        {45, 57},
    ),
}


def deliver_history(client, events, order):
    """Return the balances of a new user after the first delivery and after the second."""
    user = sign_in(client, uuid4().hex)
    receipts = [
        create_receipt(user, product_id, transactionId=f"{user.id}-{number}", **fields)
        for number, product_id, fields in events
    ]
    balances = []
    for _ in range(2):
        for index in order:
            apply_receipt(client.app.state.context, receipts[index])
        balances.append(sum(user.get_balance().values()))
    return tuple(balances)


@pytest.mark.parametrize("history_name", HISTORIES)
def test_order_and_repetition_leave_the_expected_balance(client, history_name):
    events, expected_balances = HISTORIES[history_name]

    results = {deliver_history(client, events, order) for order in permutations(range(len(events)))}

    assert results == {(balance, balance) for balance in expected_balances}
