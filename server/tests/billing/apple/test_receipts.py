from dataclasses import replace

import jwt
import pytest

from tests.support.app_store_mock import (
    INTERMEDIATE_OID,
    LEAF_OID,
    create_leaf,
    create_signer,
    create_transaction,
    get_timestamp_ms,
)
from tests.support.fake_store import (
    create_receipt,
    get_error,
    get_subscription,
    post_receipt,
    send_receipt,
)

INVALID_RECEIPT = (422, "invalid_receipt")


def create_leaf_of_non_authority(store):
    issuer = create_signer("Intermediate", store.root, INTERMEDIATE_OID, is_authority=False)
    return create_signer("Leaf", issuer, LEAF_OID, is_authority=False)


UNTRUSTED_SIGNERS = {
    "unknown root": lambda _: create_leaf(create_signer("Root")),
    "key of another leaf": lambda store: replace(store.leaf, key=create_leaf(store.root).key),
    "unmarked leaf": lambda store: create_leaf(store.root, leaf_oid=None),
    "unmarked intermediate": lambda store: create_leaf(store.root, intermediate_oid=None),
    "issuer that is no authority": create_leaf_of_non_authority,
    "short chain": lambda store: replace(store.leaf, chain=store.leaf.chain[:1]),
}


def test_purchase_with_an_empty_account_token_credits_its_sender(user, verify_transaction):
    verify_transaction(create_transaction(user.id, "pack_5", appAccountToken=""))

    assert user.get_balance()["pack"] == 5


def test_pack_is_credited_for_its_quantity(user, verify_transaction):
    verify_transaction(create_transaction(user.id, "pack_11", quantity=2))

    assert user.get_ledger() == [("pack_purchase", 22)]


def test_plan_is_active_until_its_expiry_date(user, verify_transaction):
    verify_transaction(create_transaction(user.id, "studio", expiresDate=4102444800000))

    assert get_subscription(user) == {
        "plan": "studio",
        "store": "apple",
        "status": "active",
        "periodEnd": "2100-01-01T00:00:00Z",
        "nextPlan": None,
    }


@pytest.mark.parametrize("signer_name", UNTRUSTED_SIGNERS)
def test_receipt_of_untrusted_signer_is_refused(user, app_store, verify_transaction, signer_name):
    signer = UNTRUSTED_SIGNERS[signer_name](app_store)

    response = verify_transaction(create_transaction(user.id, "pack_5"), signer)

    assert get_error(response) == INVALID_RECEIPT
    assert user.get_ledger() == []


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"environment": "Xcode"},
        {"productId": "pack_1000"},
        {"signedDate": get_timestamp_ms(days=400)},
        {"signedDate": "0001-01-01T00:00:00+23:00"},
    ],
    ids=["other app", "local testing", "unknown product", "expired certificate", "date overflow"],
)
def test_signed_receipt_with_invalid_field_is_refused(user, verify_transaction, fields):
    response = verify_transaction(create_transaction(user.id, "pack_5", **fields))

    assert get_error(response) == INVALID_RECEIPT
    assert user.get_ledger() == []


def test_unsigned_receipt_with_a_trusted_chain_is_refused(user, app_store):
    claims = create_transaction(user.id, "pack_5", signedDate=get_timestamp_ms())
    chain = jwt.get_unverified_header(app_store.sign_payload(claims))["x5c"]
    receipt = jwt.encode(claims, None, "none", {"x5c": chain})

    assert get_error(post_receipt(user, "apple", "pack_5", receipt)) == INVALID_RECEIPT


@pytest.mark.parametrize("chain", [None, "abc", [1, 2, 3], ["é", "", "AAAA"]], ids=str)
def test_receipt_with_a_malformed_chain_is_refused(user, app_store, chain):
    claims = create_transaction(user.id, "pack_5", signedDate=get_timestamp_ms())
    receipt = jwt.encode(claims, jwt.Key.load(app_store.leaf.key, "ES256"), "ES256", {"x5c": chain})

    assert get_error(post_receipt(user, "apple", "pack_5", receipt)) == INVALID_RECEIPT


def test_deeply_nested_receipt_is_refused(user):
    receipt = jwt.PyJWS().encode(b"[" * 20000, None, "none")

    assert get_error(post_receipt(user, "apple", "pack_5", receipt)) == INVALID_RECEIPT


def test_development_receipt_is_refused(user):
    assert get_error(send_receipt(user, create_receipt(user, "pack_5"))) == INVALID_RECEIPT


def test_receipt_of_another_account_is_refused(user, other_user, verify_transaction):
    response = verify_transaction(create_transaction(other_user.id, "pack_5"))

    assert get_error(response) == (409, "owner_mismatch")
    assert user.get_ledger() == other_user.get_ledger() == []


def test_revoked_receipt_is_accepted_without_credits(user, verify_transaction):
    transaction = create_transaction(user.id, "pack_5", revocationDate=get_timestamp_ms())

    assert verify_transaction(transaction).json()["packCredits"] == 0


def test_sandbox_product_is_credited_three_times(user, verify_transaction):
    for _ in range(4):
        verify_transaction(create_transaction(user.id, "pack_24", environment="Sandbox"))

    assert user.get_balance()["pack"] == 3 * 24


def test_sandbox_limit_does_not_affect_paid_purchases(user, verify_transaction):
    verify_transaction(create_transaction(user.id, "pack_24", environment="Sandbox", quantity=10))

    verify_transaction(create_transaction(user.id, "pack_24"))

    assert user.get_balance()["pack"] == 4 * 24


def test_sandbox_renewals_do_not_use_up_the_limit_of_a_pack(user, verify_transaction):
    for _ in range(4):
        verify_transaction(create_transaction(user.id, "studio", environment="Sandbox"))

    verify_transaction(create_transaction(user.id, "pack_5", environment="Sandbox"))

    assert user.get_balance()["pack"] == 5
