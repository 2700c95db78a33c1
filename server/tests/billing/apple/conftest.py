import pytest

from tests.support.app_store_mock import AppStoreMock


@pytest.fixture(scope="session")
def app_store(tmp_path_factory):
    return AppStoreMock(tmp_path_factory.mktemp("app_store"))


@pytest.fixture
def services(app_store, create_store_services):
    return create_store_services(app_store.environment)


@pytest.fixture
def verify_transaction(app_store, user):
    def post_transaction(transaction, signer=None):
        return user.post("/billing/verify", json=app_store.create_purchase(transaction, signer))

    return post_transaction
