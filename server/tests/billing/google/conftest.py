import pytest

from tests.support.identity_mock import run_identity_mock
from tests.support.play_store_mock import PUSH_CLAIMS, create_push_body, run_play_store_mock


@pytest.fixture(scope="session")
def google_identity(tmp_path_factory):
    with run_identity_mock(tmp_path_factory.mktemp("identity")) as mock:
        yield mock


@pytest.fixture(scope="session")
def play_store(tmp_path_factory):
    with run_play_store_mock(tmp_path_factory.mktemp("play_store")) as mock:
        yield mock


@pytest.fixture
def services(play_store, google_identity, create_store_services):
    play_store.reset_state()
    return create_store_services(play_store.environment | google_identity.environment)


@pytest.fixture
def verify_purchase(user):
    return lambda purchase: user.post("/billing/verify", json=purchase)


@pytest.fixture
def push_notification(client, google_identity):
    def post_notification(bearer_token=None, **notification):
        bearer_token = bearer_token or google_identity.create_id_token(PUSH_CLAIMS)
        headers = {"Authorization": f"Bearer {bearer_token}"}
        return client.post(
            "/billing/events", json=create_push_body(**notification), headers=headers
        )

    return post_notification
