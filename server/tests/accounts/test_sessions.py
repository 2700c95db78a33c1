from datetime import timedelta

from sqlmodel import select

from keepsong.accounts import sessions
from keepsong.accounts.models import AuthSession
from keepsong.database import open_transaction
from tests.support.users import start_session


def test_sign_out_revokes_only_that_token(client, user, identity_mock):
    second_phone = start_session(client, identity_mock.create_sign_in("apple"))

    user.post("/auth/signout")

    assert (user.get("/me").status_code, second_phone.get("/me").status_code) == (401, 200)


def test_expired_token_is_refused(user, monkeypatch):
    user.get("/me").raise_for_status()

    monkeypatch.setattr(sessions, "SESSION_LIFETIME", timedelta(0))

    assert user.get("/me").status_code == 401


def test_purge_keeps_a_valid_session(context, user):
    sessions.purge_expired_sessions(context)

    assert user.get("/me").status_code == 200


def test_purge_removes_an_expired_session(context, user, monkeypatch):
    monkeypatch.setattr(sessions, "SESSION_LIFETIME", timedelta(0))

    sessions.purge_expired_sessions(context)

    with open_transaction(context.database) as session:
        assert session.exec(select(AuthSession)).all() == []


def test_notification_choice_is_saved(user):
    user.patch("/me", json={"notifyOnReady": False})

    assert user.get("/me").json()["notifyOnReady"] is False
