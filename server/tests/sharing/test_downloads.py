from io import BytesIO
from urllib.parse import unquote

import pytest
from mutagen.mp4 import MP4

from dev.fake_generator import CLIP_SECONDS, SONG_SECONDS, encode_tone
from keepsong.engine.generator import INSTRUMENTAL_FILE_NAME
from keepsong.sharing.downloads import DOWNLOAD_RATE_LIMIT, convert_to_file_name
from tests.support.images import upload_cover


@pytest.fixture
def song_path(ready_song):
    return f"/songs/{ready_song['id']}"


@pytest.fixture
def download_path(song_path):
    return f"{song_path}/versions/1/download"


def parse_m4a(response):
    return MP4(BytesIO(response.content))


def get_file_name(response):
    return unquote(response.headers["Content-Disposition"].split("''")[1])


def test_download_is_the_whole_song(user, download_path):
    assert parse_m4a(user.get(download_path)).info.length == pytest.approx(SONG_SECONDS, abs=1)


def test_download_is_named_after_the_current_title(user, song_path, download_path):
    user.patch(song_path, json={"title": "Zoë's 30th"})

    assert get_file_name(user.get(download_path)) == "Zoë's 30th.m4a"


def test_download_is_tagged_with_the_current_title(user, song_path, download_path):
    user.patch(song_path, json={"title": "Zoë's 30th"})

    assert parse_m4a(user.get(download_path))["\xa9nam"] == ["Zoë's 30th"]


def test_download_is_tagged_with_the_lyrics(user, ready_song, download_path):
    assert parse_m4a(user.get(download_path))["\xa9lyr"] == [ready_song["versions"][0]["lyrics"]]


def test_download_is_tagged_with_the_current_cover(user, song_path, download_path):
    cover = upload_cover(user).json()
    song = user.patch(song_path, json={"coverId": cover["id"]}).json()

    assert (
        bytes(parse_m4a(user.get(download_path))["covr"][0]) == user.get(song["coverUrl"]).content
    )


def test_instrumental_download_has_the_instrumental_audio(user, settings, download_path):
    next(settings.media_directory.rglob(INSTRUMENTAL_FILE_NAME)).write_bytes(
        encode_tone(CLIP_SECONDS)
    )

    response = user.get(download_path, params={"variant": "instrumental"})

    assert parse_m4a(response).info.length == pytest.approx(CLIP_SECONDS, abs=1)


def test_instrumental_uses_no_credit(user, download_path):
    user.grant_credits(pack=1)

    response = user.get(download_path, params={"variant": "instrumental"})

    assert (response.status_code, user.get_balance()) == (200, {"plan": 0, "pack": 1})


@pytest.mark.usefixtures("second_version")
def test_file_name_distinguishes_version_and_variant(user, song_path):
    response = user.get(f"{song_path}/versions/2/download", params={"variant": "instrumental"})

    assert get_file_name(response) == "Maya at Thirty (Version 2) (Instrumental).m4a"


def test_excess_gift_downloads_get_a_page_with_a_retry_time(client, link_url):
    for _ in range(DOWNLOAD_RATE_LIMIT.requests_per_minute):
        client.get(f"{link_url}/download")

    response = client.get(f"{link_url}/download")

    assert (response.status_code, "Retry-After" in response.headers) == (429, True)
    assert "Try again in a minute" in response.text


@pytest.mark.parametrize(
    ("title", "expected_name"),
    [
        ("Mum/Dad: 40 years?", "Mum Dad 40 years"),
        ("../notes", "notes"),
        ("...And Then", "And Then"),
        ("???", "Song"),
        ("おめでとう 100%", "おめでとう 100%"),
        ("🎂" * 60, "🎂" * 50),
    ],
)
def test_title_becomes_a_portable_file_name(title, expected_name):
    assert convert_to_file_name(title) == expected_name
