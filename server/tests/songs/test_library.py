import base64

import pytest

from keepsong.database import get_utc_now
from keepsong.songs.models import SongVersion, VersionStatus
from tests.support.rows import update_row


@pytest.fixture
def add_song(context, user):
    def add_song_with_status(title, status=VersionStatus.READY):
        user.grant_credits(pack=1)
        version_id = user.create_song(title=title).json()["versions"][0]["id"]
        if status is not VersionStatus.QUEUED:
            update_row(context, SongVersion, version_id, status=status, completed_at=get_utc_now())

    return add_song_with_status


def list_titles(user, **parameters):
    return [song["title"] for song in user.get("/songs", params=parameters).json()["items"]]


def test_pages_list_every_song_newest_first(user, add_song):
    titles = [f"Song {index}" for index in range(25)]
    for title in titles:
        add_song(title)

    cursor = user.get("/songs").json()["nextCursor"]

    assert list_titles(user) + list_titles(user, cursor=cursor) == titles[::-1]


def test_last_page_has_no_cursor(user, queued_song):
    assert user.get("/songs").json()["nextCursor"] is None


@pytest.mark.parametrize(
    ("title", "search"),
    [
        ("Zoë at Nine", "ZOE"),
        ("Jose's Song", "josé’s"),
        ("For Søren and Łucja", "soren and lucja"),
        ("100% Dad", "%"),
        ("a_b", "_"),
        ("Back\\slash", "\\"),
        ("美玲", "玲"),
        ("Привет", " привет "),
    ],
)
def test_search_finds_only_the_matching_title(user, add_song, title, search):
    add_song(title)
    add_song("Unrelated")

    assert list_titles(user, search=search) == [title]


@pytest.mark.parametrize("status", ["in_progress", "ready", "failed"])
def test_status_filter_lists_only_that_status(user, add_song, status):
    add_song("in_progress", VersionStatus.QUEUED)
    add_song("ready", VersionStatus.READY)
    add_song("failed", VersionStatus.FAILED)

    assert list_titles(user, status=status) == [status]


def test_library_omits_other_users_songs(queued_song, other_user):
    assert list_titles(other_user) == []


@pytest.mark.parametrize("cursor", ["x", "é", base64.urlsafe_b64encode(b"[1, 2]").decode()])
def test_malformed_cursor_is_refused(user, cursor):
    assert user.get("/songs", params={"cursor": cursor}).json()["code"] == "invalid_cursor"
