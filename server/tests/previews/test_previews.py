import os

import pytest

from keepsong.previews.router import PRONUNCIATION_RATE_LIMIT
from keepsong.previews.service import purge_previews
from keepsong.songs.jobs import GENERATE_VERSION
from tests.support.users import SONG_REQUEST


def preview_lyrics(user):
    return user.post("/previews/lyrics", json=SONG_REQUEST).json()


def preview_pronunciation(user):
    return user.post("/previews/pronunciation", json=SONG_REQUEST | {"name": "Maya"})


def test_draft_check_lists_the_names_in_the_song(user):
    request = SONG_REQUEST | {"stories": ["She met Niamh at school."]}

    assert user.post("/previews/draft", json=request).json() == {"names": ["Maya", "Niamh"]}


@pytest.mark.parametrize("kind", ["draft", "lyrics", "pronunciation"])
def test_preview_refuses_rejected_content(user, kind):
    request = SONG_REQUEST | {"name": "Maya", "stories": ["I am going to kill you and your family"]}

    assert user.post(f"/previews/{kind}", json=request).json()["code"] == "content_rejected"


@pytest.mark.parametrize(
    ("name", "expected_code"),
    [
        ("I am going to kill you", "content_rejected"),
        ("🎂", "unsupported_language"),
        ("7777 7777", "lyrics_too_long"),
    ],
)
def test_pronunciation_preview_refuses_an_unusable_name(user, name, expected_code):
    error = user.post("/previews/pronunciation", json=SONG_REQUEST | {"name": name}).json()

    assert (error["code"], list(error["fields"])) == (expected_code, ["name"])


def test_each_lyrics_preview_is_a_new_take(user):
    assert preview_lyrics(user)["lyrics"] != preview_lyrics(user)["lyrics"]


def test_previewed_lyrics_are_the_lyrics_sung(user, job_queue):
    lyrics = preview_lyrics(user)["lyrics"]
    user.grant_credits(pack=1)
    song = user.create_song(approvedLyrics=lyrics).json()

    job_queue.run_jobs(GENERATE_VERSION)

    assert user.get_song(song)["versions"][0]["lyrics"] == lyrics


def test_engine_error_is_reported_as_unavailable(user, generator):
    def raise_error(_):
        raise RuntimeError

    generator.on_stage = raise_error

    assert preview_lyrics(user)["code"] == "preview_unavailable"


def test_pronunciation_preview_plays_from_its_signed_url(client, user):
    response = client.get(preview_pronunciation(user).json()["audioUrl"])

    assert response.headers["Content-Type"] == "audio/mp4"


def test_pronunciation_preview_needs_its_token(client, user):
    unsigned_url, _, _ = preview_pronunciation(user).json()["audioUrl"].partition("?")

    assert client.get(unsigned_url).status_code == 404


def test_old_pronunciation_preview_is_purged(client, context, user):
    audio_url = preview_pronunciation(user).json()["audioUrl"]
    os.utime(next(context.storage.previews_directory.iterdir()), (0, 0))

    purge_previews(context)

    assert client.get(audio_url).status_code == 404


def test_previews_are_rate_limited_per_user(user, other_user):
    for _ in range(PRONUNCIATION_RATE_LIMIT.requests_per_minute):
        preview_pronunciation(user)

    assert preview_pronunciation(user).status_code == 429
    assert preview_pronunciation(other_user).status_code == 200


def test_preview_without_a_worker_times_out(user, job_queue, monkeypatch):
    monkeypatch.setattr("keepsong.previews.calls.CALL_TIMEOUT_SECONDS", 1)
    monkeypatch.setattr(job_queue, "publish_job", lambda *_: None)

    assert preview_lyrics(user)["code"] == "preview_unavailable"
