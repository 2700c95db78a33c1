from datetime import timedelta

import pytest

from keepsong.covers.models import Cover
from keepsong.covers.service import UNUSED_COVER_RETENTION, check_cover_owner, purge_unused_covers
from keepsong.database import get_utc_now, open_transaction
from tests.support.images import upload_cover
from tests.support.rows import update_row


@pytest.fixture
def old_cover_id(user, context):
    user.grant_credits(pack=1)
    cover_id = upload_cover(user).json()["id"]
    created_at = get_utc_now() - UNUSED_COVER_RETENTION - timedelta(minutes=1)
    update_row(context, Cover, cover_id, created_at=created_at)
    return cover_id


def is_cover_served(user, cover_id):
    return user.get(f"/covers/{cover_id}").status_code == 200


def test_old_unused_cover_loses_its_files(user, context, old_cover_id):
    purge_unused_covers(context)

    assert not context.storage.get_cover_directory(user.id, old_cover_id).exists()


def test_song_with_a_purged_cover_is_refused_without_a_charge(user, context, old_cover_id):
    purge_unused_covers(context)

    assert user.create_song(coverId=old_cover_id).json()["code"] == "cover_not_found"
    assert user.get_balance()["pack"] == 1


def test_recent_unused_cover_is_kept(user, context):
    cover_id = upload_cover(user).json()["id"]

    purge_unused_covers(context)

    assert is_cover_served(user, cover_id)


def test_cover_of_a_song_is_kept(user, context, old_cover_id):
    user.create_song(coverId=old_cover_id)

    purge_unused_covers(context)

    assert is_cover_served(user, old_cover_id)


def test_replaced_cover_is_purged(user, context, old_cover_id):
    song = user.create_song(coverId=old_cover_id).json()
    user.patch(f"/songs/{song['id']}", json={"coverId": None})

    purge_unused_covers(context)

    assert not is_cover_served(user, old_cover_id)


def test_cover_that_a_request_is_attaching_is_kept(user, context, old_cover_id):
    with open_transaction(context.database) as session:
        check_cover_owner(session, user.id, old_cover_id)
        purge_unused_covers(context)

    assert is_cover_served(user, old_cover_id)
