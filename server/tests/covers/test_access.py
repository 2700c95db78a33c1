from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from keepsong.covers.files import CoverSize, get_artwork_path
from keepsong.covers.images import SIDE_PIXELS
from keepsong.engine.options import Occasion
from tests.support.images import upload_cover


@pytest.fixture
def song(user):
    user.grant_credits(pack=1)
    return user.create_song(coverId=upload_cover(user).json()["id"]).json()


def get_image_size(response):
    return Image.open(BytesIO(response.content)).size


def test_signed_urls_serve_both_sizes_without_a_session(client, song):
    assert get_image_size(client.get(song["coverUrl"])) == (1024, 1024)
    assert get_image_size(client.get(song["thumbnailUrl"])) == (256, 256)


def test_owner_needs_no_signed_url(user, song):
    response = user.get(f"/covers/{song['coverId']}")

    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/jpeg")


def test_shared_caches_may_not_store_a_cover(client, song):
    assert client.get(song["coverUrl"]).headers["Cache-Control"].startswith("private")


def test_other_user_gets_not_found(other_user, song):
    assert other_user.get(f"/covers/{song['coverId']}").status_code == 404


def test_unknown_cover_is_not_found(user):
    assert user.get(f"/covers/{uuid4()}").status_code == 404


def test_request_without_credentials_is_unauthorized(client, song):
    assert client.get(f"/covers/{song['coverId']}").status_code == 401


def test_token_of_one_cover_does_not_open_another(client, other_user, song):
    other_cover_id = upload_cover(other_user).json()["id"]

    response = client.get(song["coverUrl"].replace(song["coverId"], other_cover_id))

    assert response.status_code == 401


def test_song_without_a_cover_links_to_its_occasions_artwork(client, queued_song):
    expected_path = get_artwork_path(Occasion.BIRTHDAY, CoverSize.THUMBNAIL)

    assert client.get(queued_song["thumbnailUrl"]).content == expected_path.read_bytes()


@pytest.mark.parametrize("occasion", Occasion)
@pytest.mark.parametrize("size", CoverSize)
def test_every_occasion_has_artwork_in_every_size(occasion, size):
    with Image.open(get_artwork_path(occasion, size)) as artwork:
        assert (artwork.format, artwork.size) == ("JPEG", (SIDE_PIXELS[size],) * 2)
