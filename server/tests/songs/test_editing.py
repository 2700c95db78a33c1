from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from sqlmodel import select

from keepsong.database import get_utc_now, open_transaction
from keepsong.songs.editing import purge_deleted_songs
from keepsong.songs.models import ContentReport, Song
from tests.support.rows import update_row


def test_renamed_song_is_found_by_its_new_title(user, ready_song):
    user.patch(f"/songs/{ready_song['id']}", json={"title": "Café Days"})

    songs = user.get("/songs", params={"search": "cafe"}).json()["items"]

    assert [song["title"] for song in songs] == ["Café Days"]


def test_title_against_the_content_policy_is_refused(user, ready_song):
    error = user.patch(
        f"/songs/{ready_song['id']}", json={"title": "I am going to kill you"}
    ).json()

    assert (error["code"], list(error["fields"])) == ("content_rejected", ["title"])


def test_unknown_cover_is_refused(user, ready_song):
    response = user.patch(f"/songs/{ready_song['id']}", json={"coverId": str(uuid4())})

    assert response.json()["code"] == "cover_not_found"


def test_deleted_song_is_hidden(user, ready_song):
    user.delete(f"/songs/{ready_song['id']}")

    assert user.get_song(ready_song)["code"] == "not_found"
    assert user.get("/songs").json()["items"] == []


def test_deletion_returns_no_credit(user, ready_song):
    user.delete(f"/songs/{ready_song['id']}")

    assert user.get_balance()["pack"] == 0


@pytest.mark.parametrize(("age_days", "is_kept"), [(29, True), (31, False)])
def test_files_are_purged_30_days_after_deletion(context, user, ready_song, age_days, is_kept):
    update_row(context, Song, ready_song["id"], deleted_at=get_utc_now() - timedelta(age_days))

    purge_deleted_songs(context)

    assert context.storage.get_song_directory(user.id, UUID(ready_song["id"])).exists() == is_kept


def test_purge_keeps_the_ledger(context, user, ready_song):
    update_row(context, Song, ready_song["id"], deleted_at=get_utc_now() - timedelta(days=31))

    purge_deleted_songs(context)

    assert user.get_ledger() == [("pack_purchase", 1), ("generation", -1)]


def test_report_is_stored(context, user, ready_song):
    body = {"versionNumber": 1, "reason": "offensive", "comment": "The second verse"}

    user.post(f"/songs/{ready_song['id']}/reports", json=body)

    with open_transaction(context.database) as session:
        report = session.exec(select(ContentReport)).one()
    assert (report.user_id, report.comment) == (user.id, "The second verse")
