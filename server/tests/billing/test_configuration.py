import pytest
from pydantic import ValidationError

from tests.support.fake_store import create_receipt, get_error, send_receipt


@pytest.fixture
def services(create_store_services):
    return create_store_services({})


@pytest.mark.parametrize("store", ["apple", "google"])
def test_unconfigured_store_refuses_purchases(user, store):
    response = send_receipt(user, create_receipt(user, "pack_5"), store)

    assert get_error(response) == (503, "store_not_configured")
    assert user.get_ledger() == []


@pytest.mark.parametrize("body", [{"signedPayload": "x"}, {"message": {"data": "x"}}])
def test_unconfigured_store_refuses_events(client, body):
    assert get_error(client.post("/billing/events", json=body)) == (503, "store_not_configured")


@pytest.mark.parametrize(
    ("environment", "missing_name"),
    [
        ({"APP_STORE_APP_ID": "1"}, "app_store_root_directory"),
        ({"PLAY_PUSH_EMAIL": "push@example.com"}, "play_service_account_path"),
    ],
)
def test_partial_configuration_names_the_missing_setting(
    create_store_services, environment, missing_name
):
    with pytest.raises(ValidationError, match=missing_name):
        create_store_services(environment)


def test_root_directory_without_certificates_is_refused(create_store_services, tmp_path):
    with pytest.raises(ValidationError, match=r"no \.cer file"):
        create_store_services({"APP_STORE_APP_ID": "1", "APP_STORE_ROOT_DIRECTORY": str(tmp_path)})
