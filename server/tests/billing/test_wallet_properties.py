"""A seeded random walk over everything that changes a wallet, with late and repeated events."""

from uuid import UUID, uuid4

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlmodel import select

from keepsong.billing.products import CREDITS_BY_PRODUCT_ID
from keepsong.credits.models import LedgerEntry
from keepsong.database import open_transaction
from keepsong.songs.transitions import Attempt, fail_version
from tests.support.fake_store import amend_receipt, apply_receipt, create_receipt
from tests.support.users import sign_in

SETTINGS = settings(
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=15,
    stateful_step_count=30,
    suppress_health_check=list(HealthCheck),
)
PRODUCT_IDS = st.sampled_from(list(CREDITS_BY_PRODUCT_ID))
STORES = st.sampled_from(["apple", "google"])
CHANGES = st.sampled_from(
    [{"status": "expired"}, {"isRefunded": True}, {"isRefunded": False}, {"status": "grace"}]
)


class WalletMachine(RuleBasedStateMachine):
    events = Bundle("events")

    def __init__(self, context, client):
        super().__init__()
        self.context = context
        self.user = sign_in(client, uuid4().hex)
        self.paid_credits_by_transaction_id = {}
        self.version_ids = []

    def create_event(self, receipt, store, is_delayed):
        if not is_delayed:
            self.deliver_event((receipt, store))
        return receipt, store

    @initialize(target=events)
    def subscribe_to_plan(self):
        return self.pay_for_product("creator", "apple", is_delayed=False)

    @rule(target=events, product_id=PRODUCT_IDS, store=STORES, is_delayed=st.booleans())
    def pay_for_product(self, product_id, store, is_delayed):
        receipt = create_receipt(self.user, product_id)
        paid_credits = CREDITS_BY_PRODUCT_ID[product_id]
        self.paid_credits_by_transaction_id[receipt["transactionId"]] = paid_credits
        return self.create_event(receipt, store, is_delayed)

    @rule(target=events, event=events, changes=CHANGES, is_delayed=st.booleans())
    def change_purchase(self, event, changes, is_delayed):
        receipt, store = event
        return self.create_event(amend_receipt(receipt, **changes), store, is_delayed)

    @rule(event=events)
    def deliver_event(self, event):
        apply_receipt(self.context, *event)

    @rule()
    def spend_credit(self):
        response = self.user.create_song()
        if response.is_success:
            self.version_ids.append(UUID(response.json()["versions"][0]["id"]))
        else:
            assert response.json()["code"] in ("insufficient_credits", "too_many_in_flight")

    @precondition(lambda self: self.version_ids)
    @rule()
    def fail_generation(self):
        attempt = Attempt(self.version_ids.pop(), self.user.id, number=0)
        with open_transaction(self.context.database) as session:
            fail_version(self.context, session, attempt, "generation_failed")

    def fetch_entries(self):
        with open_transaction(self.context.database) as session:
            return session.exec(select(LedgerEntry).filter_by(user_id=self.user.id)).all()

    @invariant()
    def check_buckets_equal_their_ledger_sums(self):
        entries = self.fetch_entries()
        for bucket, balance in self.user.get_balance().items():
            assert 0 <= balance == sum(entry.delta for entry in entries if entry.bucket == bucket)

    @invariant()
    def check_no_transaction_exceeds_its_credits(self):
        entries = [
            entry
            for entry in self.fetch_entries()
            if entry.reason in ("pack_purchase", "plan_grant", "store_refund")
        ]
        for transaction_id, paid_credits in self.paid_credits_by_transaction_id.items():
            deltas = [item.delta for item in entries if item.store_transaction_id == transaction_id]
            assert 0 <= sum(deltas) <= paid_credits


def test_wallet_invariants_hold(context, client):
    run_state_machine_as_test(lambda: WalletMachine(context, client), settings=SETTINGS)
