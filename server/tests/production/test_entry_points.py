"""Runs the production API and workers, with the real engine, as child processes."""

import json
from types import SimpleNamespace

import pytest
from websockets.sync.client import connect

from dev.cluster import create_cluster, wait_until
from tests.support.app_store_mock import create_transaction
from tests.support.users import SONG_REQUEST, start_session

pytestmark = pytest.mark.xdist_group("production")

PROCESS_NAMES = ("api", "songs_1", "maintenance")
DEVICE_TOKEN = "device-token-1"


@pytest.fixture(scope="module")
def cluster(mocks, production_overrides):
    with create_cluster("keepsong.production", **production_overrides) as cluster:
        cluster.start_processes("redis", *PROCESS_NAMES)
        wait_until(cluster.is_serving)
        yield cluster


@pytest.fixture(scope="module")
def completed_flow(cluster, mocks):
    """Signs in, buys a pack, makes and plays a song, and deletes the account."""
    sign_in = mocks.identity.create_sign_in("apple")
    user = start_session(cluster.client, sign_in)
    user.register_device(token=DEVICE_TOKEN).raise_for_status()
    purchase = mocks.store.create_purchase(create_transaction(user.id, "pack_5"))
    user.post("/billing/verify", json=purchase).raise_for_status()
    song = user.create_song().raise_for_status().json()
    wait_until(lambda: mocks.push.payloads_by_device_token, timeout_seconds=300)

    [version] = user.get_song(song)["versions"]
    audio = cluster.client.get(version["audioUrl"].removeprefix(cluster.settings.public_url))
    wallet = user.get("/credits").json()
    user.delete("/me").raise_for_status()
    wait_until(lambda: mocks.smtp.messages)
    return SimpleNamespace(
        sign_in=sign_in, user=user, song=song, version=version, audio=audio, wallet=wallet
    )


def read_log_records(cluster, process_name):
    lines = cluster.get_log_path(process_name).read_text().splitlines()
    return [json.loads(line) for line in lines if line.startswith("{")]


def test_purchased_credit_pays_for_a_playable_song(completed_flow):
    assert completed_flow.wallet["packCredits"] == 4
    assert completed_flow.audio.headers["Content-Type"] == "audio/mp4"


def test_ready_notice_names_the_song(completed_flow, mocks):
    payload = mocks.push.payloads_by_device_token[DEVICE_TOKEN]

    assert payload["body"]["songId"] == completed_flow.song["id"]


def test_deletion_revokes_the_token_and_mails_a_receipt(completed_flow, mocks):
    assert (len(mocks.identity.revoked_tokens), len(mocks.smtp.messages)) == (1, 1)


def test_deletion_removes_the_files(completed_flow, cluster):
    assert list(cluster.context.storage.users_directory.iterdir()) == []


def test_logs_link_the_request_to_the_version(completed_flow, cluster):
    records = [*read_log_records(cluster, "api"), *read_log_records(cluster, "songs_1")]
    records_by_event = {record["event"]: record for record in records}

    assert records_by_event["version_created"]["request_id"]
    assert records_by_event["version_created"]["version_id"] == completed_flow.version["id"]
    assert records_by_event["version_ready"]["version_id"] == completed_flow.version["id"]


def test_logs_contain_no_token_or_story(completed_flow, cluster):
    private_values = [
        completed_flow.user.token,
        completed_flow.sign_in["idToken"],
        completed_flow.version["audioUrl"].partition("token=")[2],
        DEVICE_TOKEN,
        SONG_REQUEST["stories"][0],
    ]

    log_text = "".join(cluster.get_log_path(name).read_text() for name in PROCESS_NAMES)

    assert [value for value in private_values if value in log_text] == []


def test_api_log_has_only_json_lines(completed_flow, cluster):
    lines = cluster.get_log_path("api").read_text().splitlines()

    assert [line for line in lines if not line.startswith("{")] == []


def test_api_log_omits_the_address_of_a_websocket_client(cluster):
    with connect(cluster.url.replace("http", "ws") + "/ws", proxy=None) as websocket:
        host, port = websocket.local_address

    assert f"{host}:{port}" not in cluster.get_log_path("api").read_text()


@pytest.mark.parametrize("provider", ["apple", "google"])
def test_dev_login_is_refused(cluster, provider):
    response = cluster.client.post(
        "/auth/session", json={"provider": provider, "idToken": "developer"}
    )

    assert response.status_code == 401


def test_dev_receipt_is_refused(cluster, mocks):
    user = start_session(cluster.client, mocks.identity.create_sign_in("google"))
    purchase = {"productId": "pack_5", "transactionId": "1"}
    receipt = json.dumps(purchase | {"userId": str(user.id)})

    response = user.post("/billing/verify", json=purchase | {"store": "apple", "receipt": receipt})

    assert response.json()["code"] == "invalid_receipt"
