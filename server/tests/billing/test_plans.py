from datetime import timedelta

import pytest
from sqlmodel import update

from keepsong.billing.models import Subscription
from keepsong.billing.tasks import expire_subscriptions
from keepsong.database import get_utc_now, open_transaction
from keepsong.songs.models import SongVersion
from keepsong.songs.recovery import recover_versions
from tests.support.fake_store import (
    amend_receipt,
    buy_product,
    create_receipt,
    get_subscription,
    send_event,
)
from tests.support.rows import update_row

TOMORROW = (get_utc_now() + timedelta(days=1)).isoformat()
YESTERDAY = get_utc_now() - timedelta(days=1)


def end_period(context):
    with open_transaction(context.database) as session:
        session.exec(update(Subscription).values(period_end=YESTERDAY))
    expire_subscriptions(context)


def fail_song(context, song):
    update_row(context, SongVersion, song["versions"][0]["id"], created_at=YESTERDAY)
    recover_versions(context)


@pytest.mark.parametrize(
    ("plan", "expected_balances"),
    [
        ("creator", [12, 24, 36, 36]),
        ("creator_plus", [28, 56, 84, 84]),
        ("studio", [45, 90, 135, 135]),
    ],
)
def test_renewals_roll_over_up_to_the_cap(client, user, plan, expected_balances):
    balances = []
    for _ in expected_balances:
        send_event(client, create_receipt(user, plan))
        balances.append(user.get_balance()["plan"])

    assert balances == expected_balances


def test_renewal_logs_the_full_grant_and_then_the_trim(client, user):
    user.grant_credits(plan=30)

    send_event(client, create_receipt(user, "creator"))

    assert user.get_ledger()[1:] == [("plan_grant", 12), ("rollover_trim", -6)]


def test_pack_credits_do_not_count_towards_the_cap(user):
    user.grant_credits(pack=100)

    buy_product(user, "creator")

    assert user.get_balance() == {"plan": 12, "pack": 100}


def test_upgrade_applies_the_new_cap(user):
    user.grant_credits(plan=24)
    buy_product(user, "creator")

    buy_product(user, "creator_plus")

    assert user.get_balance()["plan"] == 64


def test_downgrade_trims_when_it_is_first_paid(user):
    buy_product(user, "studio")

    buy_product(user, "creator")

    assert user.get_ledger() == [("plan_grant", 45), ("plan_grant", 12), ("rollover_trim", -21)]


def test_expiry_removes_only_plan_credits(client, user):
    buy_product(user, "pack_5")

    send_event(client, amend_receipt(buy_product(user, "creator"), status="expired"))

    assert user.get("/credits").json() == {"planCredits": 0, "packCredits": 5, "subscription": None}


class TestEarlyExpiry:
    @pytest.fixture(autouse=True)
    def send_early_expiry(self, client, user):
        receipt = buy_product(user, "creator")
        send_event(client, amend_receipt(receipt, status="expired", periodEnd=TOMORROW))

    def test_credits_stay_during_the_period(self, context, user):
        expire_subscriptions(context)

        assert user.get_balance()["plan"] == 12

    def test_credits_expire_at_the_end_of_the_period(self, context, user):
        end_period(context)

        assert user.get_ledger() == [("plan_grant", 12), ("plan_expiry", -12)]


@pytest.mark.parametrize("status", ["active", "grace", "canceled"])
def test_end_of_the_period_alone_keeps_the_credits(context, client, user, status):
    send_event(client, create_receipt(user, "creator", status=status))

    end_period(context)

    assert (get_subscription(user)["status"], user.get_balance()["plan"]) == (status, 12)


def test_resubscription_starts_from_zero(client, user):
    send_event(client, amend_receipt(buy_product(user, "studio"), status="expired"))

    buy_product(user, "creator")

    assert (get_subscription(user)["plan"], user.get_balance()["plan"]) == ("creator", 12)


def test_failure_refund_exceeds_the_cap(context, user):
    user.grant_credits(plan=36)
    song = user.create_song().json()
    buy_product(user, "creator")

    fail_song(context, song)

    assert user.get_balance()["plan"] == 37


def test_failure_refund_survives_a_repeated_expiry(context, client, user):
    expiry = amend_receipt(buy_product(user, "creator"), status="expired")
    song = user.create_song().json()
    send_event(client, expiry)
    fail_song(context, song)

    send_event(client, expiry)

    assert user.get_balance()["plan"] == 1
