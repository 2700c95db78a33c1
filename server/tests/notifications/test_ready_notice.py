import dataclasses
import os
import time
from unittest.mock import patch

import httpx2
import pytest
from sqlmodel import select

from keepsong.database import open_transaction
from keepsong.notifications.apns import ApnsSender, ApnsSettings
from keepsong.notifications.fcm import FcmSender, FcmSettings
from keepsong.notifications.models import Device
from tests.support.push_mock import run_push_mock
from tests.support.users import sign_in


@pytest.fixture
def push_mock(tmp_path):
    with run_push_mock(tmp_path) as mock:
        yield mock


@pytest.fixture
def services(services, push_mock):
    with patch.dict(os.environ, push_mock.environment):
        push_senders = {"ios": ApnsSender(ApnsSettings()), "android": FcmSender(FcmSettings())}
    return dataclasses.replace(services, push_senders=push_senders)


def list_device_tokens(context):
    with open_transaction(context.database) as session:
        return session.exec(select(Device.token)).all()


def test_apns_notice_names_the_song(user, ready_song, job_queue, push_mock):
    user.register_device("ios")

    job_queue.run_jobs()

    payload = push_mock.payloads_by_device_token["device-1"]
    assert payload["aps"]["alert"]["body"] == "Tap to hear “Maya at Thirty”."
    assert payload["body"] == {"songId": ready_song["id"], "versionNumber": "1"}


def test_fcm_notice_names_the_song(user, ready_song, job_queue, push_mock):
    user.register_device("android")

    job_queue.run_jobs()

    payload = push_mock.payloads_by_device_token["device-1"]
    assert payload["data"]["message"] == "Tap to hear “Maya at Thirty”."
    assert payload["data"]["songId"] == ready_song["id"]


def test_apns_provider_token_is_reused(client, user, ready_song, job_queue, push_mock):
    user.register_device()
    sign_in(client, "user").register_device(token="device-2")

    job_queue.run_jobs()

    assert (len(push_mock.payloads_by_device_token), len(push_mock.provider_tokens)) == (2, 1)


def test_no_notice_is_sent_with_the_toggle_off(user, ready_song, job_queue, push_mock):
    user.register_device()
    user.patch("/me", json={"notifyOnReady": False})

    job_queue.run_jobs()

    assert push_mock.payloads_by_device_token == {}


def test_no_notice_is_sent_for_a_deleted_song(user, ready_song, job_queue, push_mock):
    user.register_device()
    user.delete(f"/songs/{ready_song['id']}")

    job_queue.run_jobs()

    assert push_mock.payloads_by_device_token == {}


def test_next_account_on_a_phone_gets_no_notice(user, other_user, ready_song, job_queue, push_mock):
    user.register_device()
    other_user.register_device()

    job_queue.run_jobs()

    assert push_mock.payloads_by_device_token == {}


def test_sign_out_removes_the_registration(context, user):
    user.register_device()

    user.post("/auth/signout")

    assert list_device_tokens(context) == []


def test_new_token_replaces_the_sessions_old_one(context, user):
    user.register_device(token="device-1")
    user.register_device(token="device-2")

    assert list_device_tokens(context) == ["device-2"]


@pytest.mark.parametrize(("age_seconds", "expected_tokens"), [(0, []), (60, ["device-1"])])
def test_apns_410_drops_a_token_unless_it_was_registered_later(
    context, user, ready_song, job_queue, push_mock, age_seconds, expected_tokens
):
    user.register_device("ios")
    body = {"reason": "Unregistered", "timestamp": 1000 * (time.time() - age_seconds)}
    push_mock.errors_by_device_token["device-1"] = (body, 410)

    job_queue.run_jobs()

    assert list_device_tokens(context) == expected_tokens


def test_unregistered_fcm_token_is_dropped(context, user, ready_song, job_queue, push_mock):
    user.register_device("android")
    body = {"error": {"status": "NOT_FOUND", "details": [{"errorCode": "UNREGISTERED"}]}}
    push_mock.errors_by_device_token["device-1"] = (body, 404)

    job_queue.run_jobs()

    assert list_device_tokens(context) == []


class TestPushOutage:
    @pytest.fixture(autouse=True)
    def run_jobs_with_one_failing_device(self, client, user, queued_song, job_queue, push_mock):
        user.register_device("ios", "device-1")
        sign_in(client, "user").register_device("android", "device-2")
        push_mock.errors_by_device_token["device-1"] = ({"reason": "ServiceUnavailable"}, 503)
        for _ in range(3):
            with pytest.raises(httpx2.HTTPStatusError):
                job_queue.run_jobs()

    def test_song_is_ready(self, user, queued_song):
        assert user.get_song(queued_song)["status"] == "ready"

    def test_other_device_is_notified_once(self, push_mock):
        assert push_mock.delivered_tokens == ["device-2"]
