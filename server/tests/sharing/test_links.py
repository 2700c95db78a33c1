from datetime import datetime, timedelta

import pytest

from keepsong.database import get_utc_now
from keepsong.sharing import links
from keepsong.sharing.router import SHARE_RATE_LIMIT

each_gift_route = pytest.mark.parametrize("suffix", ["", "/audio", "/cover", "/download"])


@pytest.fixture
def advance_clock(monkeypatch):
    def set_offset(**duration):
        monkeypatch.setattr(links, "get_utc_now", lambda: get_utc_now() + timedelta(**duration))

    return set_offset


def assert_gone(response):
    assert response.status_code == 410
    assert "This link is no longer active" in response.text


@each_gift_route
def test_link_needs_no_account(client, link_url, suffix):
    assert client.get(link_url + suffix).status_code == 200


@each_gift_route
def test_link_is_neither_indexed_nor_reused_from_a_cache(client, link_url, suffix):
    headers = client.get(link_url + suffix).headers

    assert headers["X-Robots-Tag"] == "noindex, nofollow"
    assert headers["Cache-Control"] == "private, no-cache"


def test_link_audio_honours_range_requests(client, link_url):
    response = client.get(f"{link_url}/audio", headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.content) == (206, b"ftyp")


def test_link_reports_its_expiry_30_days_ahead(user, share_path):
    link = user.post(share_path, json={"versionNumber": 1}).json()

    remaining_time = datetime.fromisoformat(link["expiresAt"]) - get_utc_now()
    assert timedelta(days=29, hours=23) < remaining_time <= timedelta(days=30)


def test_link_works_in_its_last_hour(client, link_url, advance_clock):
    advance_clock(days=29, hours=23)

    assert client.get(link_url).status_code == 200


@each_gift_route
def test_expired_link_is_gone(client, link_url, advance_clock, suffix):
    advance_clock(days=30)

    assert_gone(client.get(link_url + suffix))


@each_gift_route
def test_revoked_link_is_gone(client, user, share_path, link_url, suffix):
    user.delete(share_path)

    assert_gone(client.get(link_url + suffix))


@each_gift_route
def test_link_to_deleted_song_is_gone(client, user, ready_song, link_url, suffix):
    user.delete(f"/songs/{ready_song['id']}")

    assert_gone(client.get(link_url + suffix))


def test_link_of_deleted_account_is_gone(client, user, link_url):
    user.delete("/me")

    assert_gone(client.get(link_url))


def test_sharing_again_does_not_restore_a_revoked_link(client, user, share_path, link_url):
    user.delete(share_path)

    new_url = user.post(share_path, json={"versionNumber": 1}).json()["url"]

    assert (client.get(link_url).status_code, client.get(new_url).status_code) == (410, 200)


@pytest.mark.usefixtures("second_version")
def test_link_stays_on_its_version(client, link_url):
    disposition = client.get(f"{link_url}/download").headers["Content-Disposition"]

    assert disposition.endswith("''Maya%20at%20Thirty.m4a")


def test_truncated_link_gets_a_not_found_page(client, link_url):
    response = client.get(link_url[:-5])

    assert response.status_code == 404
    assert "Part of the link may be missing" in response.text


@pytest.mark.parametrize("token", ["x", "a.b", "%00", "é.é"])
def test_malformed_token_is_not_found(client, token):
    assert client.get(f"/s/{token}").status_code == 404


def test_status_reports_the_latest_expiry(user, share_path):
    user.post(share_path, json={"versionNumber": 1})
    latest_link = user.post(share_path, json={"versionNumber": 1}).json()

    assert user.get(share_path).json() == {"expiresAt": latest_link["expiresAt"]}


@pytest.mark.usefixtures("link_url")
def test_status_ignores_expired_links(user, share_path, advance_clock):
    advance_clock(days=30)

    assert user.get(share_path).json() == {"expiresAt": None}


def test_unfinished_version_cannot_be_shared(user, queued_song):
    response = user.post(f"/songs/{queued_song['id']}/share", json={"versionNumber": 1})

    assert response.status_code == 404


def test_link_creation_is_rate_limited(user, share_path):
    for _ in range(SHARE_RATE_LIMIT.requests_per_minute):
        user.post(share_path, json={"versionNumber": 1})

    assert user.post(share_path, json={"versionNumber": 1}).status_code == 429
