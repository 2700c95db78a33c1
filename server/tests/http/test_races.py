"""Requests that overlap an account deletion or a sign-out."""

from functools import partial

import pytest
from sqlmodel import select

from keepsong.accounts.deletion import delete_account
from keepsong.database import open_transaction
from keepsong.notifications.models import Device
from tests.support.concurrency import run_concurrently, run_during_transaction
from tests.support.images import upload_cover

VERSION = {"versionNumber": 1}


WRITES = {
    "update profile": lambda user, _: user.patch("/me", json={"notifyOnReady": False}),
    "register device": lambda user, _: user.register_device(),
    "upload cover": lambda user, _: upload_cover(user),
    "create song": lambda user, _: user.create_song(),
    "delete account": lambda user, _: user.delete("/me"),
    "rename song": lambda user, url: user.patch(url, json={"title": "Another title"}),
    "delete song": lambda user, url: user.delete(url),
    "share song": lambda user, url: user.post(f"{url}/share", json=VERSION),
    "report song": lambda user, url: user.post(
        f"{url}/reports", json=VERSION | {"reason": "other"}
    ),
}


@pytest.mark.parametrize("write_name", WRITES)
def test_write_during_account_deletion_is_unauthorized(context, user, ready_song, write_name):
    response = run_during_transaction(
        context.database,
        lambda session: delete_account(context, session, user.id),
        lambda: WRITES[write_name](user, f"/songs/{ready_song['id']}"),
    )

    assert response.status_code == 401


def test_registrations_that_race_a_sign_out_succeed_or_are_unauthorized(user):
    registrations = [user.register_device] * 5
    requests = [*registrations, partial(user.post, "/auth/signout"), *registrations]

    responses = run_concurrently(lambda: requests.pop()(), len(requests))

    assert {response.status_code for response in responses} <= {204, 401}


def test_concurrent_registrations_leave_a_session_one_device(context, user):
    tokens = [f"device-{index}" for index in range(10)]

    run_concurrently(lambda: user.register_device(token=tokens.pop()), len(tokens))

    with open_transaction(context.database) as session:
        assert len(session.exec(select(Device)).all()) == 1
