import time

import pytest

from keepsong.integrations import id_tokens
from tests.support.concurrency import run_concurrently
from tests.support.keys import get_rsa_key

for_each_provider = pytest.mark.parametrize("provider", ["apple", "google"])


@pytest.fixture
def sign_in(client, identity_mock):
    def post_sign_in(provider, **options):
        return client.post("/auth/session", json=identity_mock.create_sign_in(provider, **options))

    return post_sign_in


def test_first_sign_in_creates_an_empty_wallet(user):
    assert user.get_balance() == {"plan": 0, "pack": 0}


@for_each_provider
def test_concurrent_sign_ins_of_one_subject_are_one_user(sign_in, provider):
    responses = run_concurrently(lambda: sign_in(provider), 8)

    assert len({response.json()["user"]["id"] for response in responses}) == 1


def test_equal_subjects_of_two_providers_are_two_users(sign_in):
    assert sign_in("apple").json()["user"]["id"] != sign_in("google").json()["user"]["id"]


@for_each_provider
@pytest.mark.parametrize(
    "claims",
    [{"iss": "https://example.com"}, {"aud": "another.app"}, {"exp": int(time.time()) - 120}],
    ids=["issuer", "audience", "expiry"],
)
def test_token_with_an_invalid_claim_is_refused(sign_in, provider, claims):
    assert sign_in(provider, **claims).json()["code"] == "sign_in_refused"


@for_each_provider
def test_token_signed_with_another_key_is_refused(sign_in, provider):
    assert sign_in(provider, signing_key=get_rsa_key("untrusted")).status_code == 401


@pytest.mark.parametrize("id_token", ["text", "a.b.c", "W10.e30.", "eyJhbGciOiJub25lIn0.e30."])
def test_malformed_token_is_refused(client, id_token):
    response = client.post("/auth/session", json={"provider": "google", "idToken": id_token})

    assert response.status_code == 401


@pytest.mark.parametrize("nonce", [None, "another-nonce"])
def test_apple_sign_in_needs_the_tokens_nonce(client, apple_sign_in, nonce):
    assert client.post("/auth/session", json=apple_sign_in | {"nonce": nonce}).status_code == 401


def test_apple_sign_in_cannot_be_replayed(client, user, apple_sign_in):
    assert client.post("/auth/session", json=apple_sign_in).status_code == 401


def test_apple_code_of_another_subject_is_refused(client, identity_mock, apple_sign_in):
    code = identity_mock.create_sign_in("apple", sub="subject-2")["authorizationCode"]

    response = client.post("/auth/session", json=apple_sign_in | {"authorizationCode": code})

    assert response.status_code == 401


@for_each_provider
def test_rotated_key_is_fetched(sign_in, identity_mock, monkeypatch, provider):
    monkeypatch.setattr(id_tokens, "MIN_KEY_AGE_SECONDS", 0)
    sign_in(provider)

    identity_mock.rotate_key()

    assert sign_in(provider).status_code == 200


def test_provider_outage_is_not_a_refusal(sign_in, identity_mock):
    identity_mock.is_available = False

    assert sign_in("google").status_code == 503


def test_sign_in_without_an_email_keeps_the_stored_one(user, sign_in):
    assert sign_in("apple", email=None).json()["user"]["email"] == "user@example.com"


def test_unverified_google_email_is_not_stored(sign_in):
    assert sign_in("google", email_verified=False).json()["user"]["email"] is None


class TestRateLimit:
    @pytest.fixture
    def settings(self, settings):
        return settings.model_copy(update={"sign_ins_per_minute": 2})

    def test_excess_sign_in_is_refused(self, sign_in):
        assert [sign_in("google").status_code for _ in range(3)] == [200, 200, 429]
