from unittest.mock import patch

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy.exc import OperationalError

from keepsong.songs.jobs import GENERATE_VERSION
from keepsong.songs.websocket import CONNECTION_RATE_LIMIT


@pytest.fixture
def websocket(client, user):
    with client.websocket_connect("/ws") as connection:
        connection.send_json({"token": user.token})
        assert connection.receive_json() == {"type": "subscribed"}
        yield connection


def test_events_follow_the_version_to_ready(websocket, queued_song, job_queue):
    job_queue.run_jobs(GENERATE_VERSION)

    events = [websocket.receive_json() for _ in range(4)]

    assert [(event["status"], event["progress"]) for event in events] == [
        ("writing_lyrics", 0.03),
        ("generating", 0.1),
        ("generating", 0.62),
        ("ready", 1),
    ]


def test_other_users_events_are_not_sent(websocket, user, other_user, job_queue):
    other_user.grant_credits(pack=1)
    other_user.create_song()
    user.grant_credits(pack=1)
    song = user.create_song().json()

    job_queue.run_jobs(GENERATE_VERSION)

    assert websocket.receive_json()["songId"] == song["id"]


@pytest.mark.parametrize("payload", ['{"token": "invalid"}', "{}", "not json"])
def test_connection_without_a_valid_token_is_closed(client, payload):
    with client.websocket_connect("/ws") as connection:
        connection.send_text(payload)
        with pytest.raises(WebSocketDisconnect) as disconnect:
            connection.receive_json()

    assert disconnect.value.code == 1008


def test_database_outage_asks_the_client_to_try_later(client, database, user):
    outage = patch.object(database, "connect", side_effect=OperationalError(None, None, OSError()))
    with outage, client.websocket_connect("/ws") as connection:
        connection.send_json({"token": user.token})
        with pytest.raises(WebSocketDisconnect) as disconnect:
            connection.receive_json()

    assert disconnect.value.code == 1013


def test_excess_connection_is_closed(client, user):
    for _ in range(CONNECTION_RATE_LIMIT.requests_per_minute):
        client.app.state.rate_limiter.enforce_limit(CONNECTION_RATE_LIMIT, user.id)

    with client.websocket_connect("/ws") as connection:
        connection.send_json({"token": user.token})

        assert connection.receive()["code"] == 1013
