import time
from uuid import uuid4

import pytest

from keepsong.media.signing import SECONDS_PER_DAY


@pytest.fixture
def audio_url(ready_song):
    return ready_song["versions"][0]["audioUrl"]


@pytest.mark.parametrize("url_field", ["audioUrl", "instrumentalUrl"])
def test_signed_url_needs_no_bearer_token(client, ready_song, url_field):
    response = client.get(ready_song["versions"][0][url_field])

    assert (response.status_code, response.headers["Content-Type"]) == (200, "audio/mp4")


def test_bearer_token_needs_no_signed_url(user, ready_song):
    assert user.get(f"/songs/{ready_song['id']}/versions/1/audio").status_code == 200


def test_range_request_returns_those_bytes(client, audio_url):
    response = client.get(audio_url, headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.content) == (206, b"ftyp")


def test_signed_url_expires_within_two_days(client, audio_url, monkeypatch):
    later_time = time.time() + 2 * SECONDS_PER_DAY
    monkeypatch.setattr(time, "time", lambda: later_time)

    assert client.get(audio_url).status_code == 401


def test_token_of_another_song_is_refused(client, context, ready_song):
    token = context.media_signer.create_token(uuid4())

    assert (
        client.get(f"/songs/{ready_song['id']}/versions/1/audio?token={token}").status_code == 401
    )


def test_signed_url_of_a_deleted_song_is_not_found(client, user, ready_song, audio_url):
    user.delete(f"/songs/{ready_song['id']}")

    assert client.get(audio_url).status_code == 404


def test_unfinished_version_has_no_audio(user, queued_song):
    assert user.get(f"/songs/{queued_song['id']}/versions/1/audio").status_code == 404


def test_timings_list_the_sung_lines(user, ready_song):
    lines = ready_song["versions"][0]["lyrics"].splitlines()

    timings = user.get(f"/songs/{ready_song['id']}/versions/1/timings").json()

    sung_lines = [line for line in lines if line and not line.startswith("[")]
    assert [line["text"] for line in timings["lines"]] == sung_lines


def test_range_past_the_end_reports_the_file_size(client, audio_url):
    byte_count = len(client.get(audio_url).content)

    response = client.get(audio_url, headers={"Range": f"bytes={byte_count}-"})

    assert response.headers["Content-Range"] == f"bytes */{byte_count}"
