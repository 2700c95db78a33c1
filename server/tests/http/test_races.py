"""Requests that overlap an account deletion or a sign-out."""

from functools import partial

import pytest
from sqlmodel import select

from keepsong.accounts.deletion import delete_account
from keepsong.accounts.sessions import authenticate_write
from keepsong.database import open_transaction
from keepsong.media.storage import remove_directory
from keepsong.notifications.models import Device
from tests.http.operations import OPERATIONS
from tests.support.concurrency import run_concurrently, run_during_transaction
from tests.support.images import upload_cover
from tests.support.statements import observe_statements

VERSION = {"versionNumber": 1}
FILE_PATHS = [
    operation.removeprefix("GET ")
    for operation in OPERATIONS
    if operation.startswith(("GET /songs/{song_id}/versions/", "GET /covers/{", "GET /s/"))
]
WRITES = {
    "update profile": lambda user, _: user.patch("/me", json={"notifyOnReady": False}),
    "register device": lambda user, _: user.register_device(),
    "upload cover": lambda user, _: upload_cover(user),
    "create song": lambda user, _: user.create_song(),
    "create version": lambda user, url: user.post(f"{url}/versions"),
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


def test_library_that_is_read_during_account_deletion_is_complete(context, user, ready_song):
    def delete_account_after_song_query(statement):
        if "FROM songs" in statement:
            with open_transaction(context.database) as session:
                delete_account(context, session, user.id)

    with observe_statements(context.database, delete_account_after_song_query):
        response = user.get("/songs")

    assert user.get("/me").status_code == 401
    assert [song["status"] for song in response.json()["items"]] == ["ready"]


@pytest.mark.parametrize("path", FILE_PATHS)
def test_file_that_is_deleted_after_its_row_was_read_is_not_found(
    context, user, ready_song, path_parameters, path
):
    user.patch(f"/songs/{ready_song['id']}", json={"coverId": path_parameters["cover_id"]})
    remove_directory(context.storage.get_user_directory(user.id))

    assert user.get(path.format_map(path_parameters)).status_code == 404


def test_creation_during_a_sign_out_is_not_charged(context, user):
    user.grant_credits(pack=1)

    response = run_during_transaction(
        context.database,
        lambda session: session.delete(
            authenticate_write(context, session, user.token).auth_session
        ),
        user.create_song,
    )

    assert (response.status_code, user.get_balance()["pack"]) == (401, 1)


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
