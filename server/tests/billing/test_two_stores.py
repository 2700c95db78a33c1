from tests.support.fake_store import (
    amend_receipt,
    buy_product,
    create_receipt,
    get_subscription,
    send_event,
)


def test_both_plans_grant_under_the_higher_cap(user):
    buy_product(user, "studio", "apple")

    buy_product(user, "creator", "google")

    assert (get_subscription(user)["plan"], user.get_balance()["plan"]) == ("studio", 57)


def test_credits_outlast_the_first_expiry(client, user):
    receipt = buy_product(user, "studio", "apple")
    buy_product(user, "creator", "google")

    send_event(client, amend_receipt(receipt, status="expired"), "apple")

    assert (get_subscription(user)["store"], user.get_balance()["plan"]) == ("google", 57)


def test_credits_expire_with_the_last_subscription(client, user):
    receipts = {store: buy_product(user, "creator", store) for store in ("apple", "google")}

    for store, receipt in receipts.items():
        send_event(client, amend_receipt(receipt, status="expired"), store)

    assert user.get_ledger()[-1] == ("plan_expiry", -24)


def test_late_purchase_restores_the_credits_that_it_should_have_kept(client, user):
    apple_receipt = buy_product(user, "creator", "apple")
    google_receipt = create_receipt(user, "creator")
    send_event(client, amend_receipt(apple_receipt, status="expired"), "apple")

    send_event(client, google_receipt, "google")

    assert user.get_ledger()[1:] == [("plan_expiry", -12), ("plan_expiry", 12), ("plan_grant", 12)]


def test_late_purchase_restores_the_credits_that_its_cap_allowed(client, user):
    user.grant_credits(plan=36)
    google_receipt = create_receipt(user, "studio")
    buy_product(user, "creator", "apple")

    send_event(client, google_receipt, "google")

    assert user.get_balance()["plan"] == 36 + 12 + 45


def test_purchase_after_an_expiry_restores_nothing(client, user):
    send_event(client, amend_receipt(buy_product(user, "creator"), status="expired"), "apple")

    buy_product(user, "creator", "google")

    assert user.get_balance()["plan"] == 12


def test_late_purchase_does_not_restore_refunded_credits(client, user):
    user.grant_credits(plan=36)
    google_receipt = create_receipt(user, "studio")
    apple_receipt = buy_product(user, "creator", "apple")
    send_event(client, amend_receipt(apple_receipt, isRefunded=True), "apple")

    send_event(client, google_receipt, "google")

    assert user.get_balance()["plan"] == 36 + 45
