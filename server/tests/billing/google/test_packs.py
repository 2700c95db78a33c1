import pytest

from keepsong.billing.acknowledgements import recover_acknowledgements
from keepsong.billing.errors import StoreUnavailableError
from tests.support.fake_store import get_error, post_receipt


@pytest.fixture
def credited_token(user, play_store, verify_purchase):
    """The token of a credited pack whose acknowledgement job is pending."""
    purchase = play_store.buy_pack(user.id, "pack_5")
    verify_purchase(purchase)
    return purchase["receipt"]


def test_pack_is_credited_once_for_its_token(user, play_store, verify_purchase):
    purchase = play_store.buy_pack(user.id, "pack_11")

    verify_purchase(purchase)
    verify_purchase(purchase | {"transactionId": "another-id"})

    assert user.get_ledger() == [("pack_purchase", 11)]


def test_product_comes_from_google(user, play_store, verify_purchase):
    verify_purchase(play_store.buy_pack(user.id, "pack_5") | {"productId": "pack_24"})

    assert user.get_balance()["pack"] == 5


@pytest.mark.parametrize(
    ("state", "expected_error"),
    [("PENDING", (409, "purchase_pending")), ("CANCELLED", (422, "invalid_receipt"))],
)
def test_unpaid_pack_is_refused(user, play_store, verify_purchase, state, expected_error):
    response = verify_purchase(play_store.buy_pack(user.id, "pack_5", state))

    assert get_error(response) == expected_error
    assert user.get_ledger() == []


@pytest.mark.parametrize("template", ["unknown", "{}?alt=json", "{}#", "x/../{}", ".."])
def test_token_that_google_did_not_issue_is_refused(user, credited_token, template):
    response = post_receipt(user, "google", "pack_5", template.format(credited_token))

    assert get_error(response) == (422, "invalid_receipt")
    assert user.get_balance()["pack"] == 5


def test_pack_of_another_account_is_refused(user, other_user, play_store, verify_purchase):
    response = verify_purchase(play_store.buy_pack(other_user.id, "pack_5"))

    assert get_error(response) == (409, "owner_mismatch")
    assert user.get_ledger() == other_user.get_ledger() == []


def test_promo_code_without_a_buyer_goes_to_the_caller(user, play_store, verify_purchase):
    verify_purchase(play_store.buy_pack(user.id, "pack_5", obfuscatedExternalAccountId=None))

    assert user.get_balance()["pack"] == 5


def test_license_testers_share_the_sandbox_limit(user, play_store, verify_purchase):
    for _ in range(4):
        verify_purchase(play_store.buy_pack(user.id, "pack_24", testPurchaseContext={}))

    assert user.get_balance()["pack"] == 3 * 24


@pytest.mark.parametrize("status", [401, 403, 429, 500])
def test_api_failure_asks_the_app_to_retry(user, play_store, verify_purchase, status):
    play_store.error_status = status

    response = verify_purchase(play_store.buy_pack(user.id, "pack_5"))

    assert get_error(response) == (503, "store_unavailable")


def test_pack_is_consumed_by_a_job_after_the_commit(play_store, job_queue, credited_token):
    assert play_store.acknowledged_tokens == []

    job_queue.run_jobs()

    assert play_store.acknowledged_tokens == [credited_token]


def test_lost_acknowledgement_job_is_recovered(context, play_store, job_queue, credited_token):
    job_queue.pending_jobs.clear()

    recover_acknowledgements(context)
    job_queue.run_jobs()

    assert play_store.acknowledged_tokens == [credited_token]


def test_failed_acknowledgement_is_recovered(context, play_store, job_queue, credited_token):
    play_store.error_status = 503
    with pytest.raises(StoreUnavailableError):
        job_queue.run_jobs()
    job_queue.pending_jobs.clear()
    play_store.error_status = None

    recover_acknowledgements(context)
    job_queue.run_jobs()

    assert play_store.acknowledged_tokens == [credited_token]


def test_consumed_pack_is_not_consumed_again(play_store, job_queue, credited_token):
    play_store.consume_product(credited_token)

    job_queue.run_jobs()

    assert play_store.acknowledged_tokens == [credited_token]


def test_finished_acknowledgement_is_not_recovered(context, job_queue, credited_token):
    job_queue.run_jobs()

    recover_acknowledgements(context)

    assert job_queue.get_pending_jobs() == []
