import threading
import time
from unittest.mock import patch

import pytest

from keepsong.covers import uploads
from keepsong.covers.router import MAX_UPLOAD_BODY_BYTES, UPLOAD_RATE_LIMIT
from tests.support.concurrency import run_concurrently
from tests.support.images import create_photo, encode_image, upload_cover

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}


class BodySpy:
    was_read = False

    def __iter__(self):
        self.was_read = True
        yield b"--boundary--\r\n"


def test_uploaded_cover_can_be_used_for_a_song(user):
    user.grant_credits(pack=1)
    cover_id = upload_cover(user).json()["id"]

    assert user.create_song(coverId=cover_id).json()["coverId"] == cover_id


def test_format_is_identified_by_content_and_not_by_name(user):
    assert upload_cover(user, encode_image(create_photo(), "HEIF")).status_code == 201


def test_refusal_names_the_file_field(user):
    response = upload_cover(user, b"plain text")

    assert (response.status_code, list(response.json()["fields"])) == (422, ["file"])


def test_refused_upload_stores_nothing(user, context):
    upload_cover(user, b"plain text")

    assert not context.storage.get_user_directory(user.id).exists()


def test_full_disk_leaves_no_partial_cover(user, context):
    with patch("os.fsync", side_effect=OSError("No space left on device")):
        upload_cover(user)

    assert list(context.storage.users_directory.rglob("*.jpg")) == []


def test_unwritable_media_directory_is_reported_as_an_outage(user):
    with patch("pathlib.Path.mkdir", side_effect=PermissionError):
        response = upload_cover(user)

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_unwritable_temporary_directory_is_reported_as_an_outage(user, tmp_path):
    # Starlette moves a part of over 1 MB to a temporary file.
    content = encode_image(create_photo()).ljust(2 * 1024 * 1024, b"\0")

    with patch("tempfile.tempdir", str(tmp_path / "missing")):
        assert upload_cover(user, content).status_code == 503


def test_file_of_25_megabytes_is_accepted(user):
    content = encode_image(create_photo()).ljust(uploads.MAX_FILE_BYTES, b"\0")

    assert upload_cover(user, content).status_code == 201


@pytest.mark.parametrize("byte_count", [uploads.MAX_FILE_BYTES + 1, MAX_UPLOAD_BODY_BYTES + 1])
def test_larger_file_is_refused_with_the_limit(user, byte_count):
    response = upload_cover(user, bytes(byte_count))

    assert response.status_code == 413
    assert "25 MB" in response.json()["fields"]["file"]


@pytest.mark.parametrize(
    "options",
    [
        {},
        {"json": {"file": "text"}},
        {"data": {"file": "text"}},
        {"files": {"photo": b"content"}},
        {"files": [("file", b"first"), ("file", b"second")]},
        {"content": b"malformed", "headers": MULTIPART_HEADERS},
    ],
)
def test_body_without_exactly_one_file_part_is_refused(user, options):
    response = user.post("/covers", **options)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


def test_body_is_not_read_without_a_session(client):
    body = BodySpy()

    response = client.post("/covers", content=body, headers=MULTIPART_HEADERS)

    assert (response.status_code, body.was_read) == (401, False)


def test_body_is_not_read_past_the_rate_limit(user):
    bodies = [BodySpy() for _ in range(UPLOAD_RATE_LIMIT.requests_per_minute + 1)]

    responses = [user.post("/covers", MULTIPART_HEADERS, content=body) for body in bodies]

    assert responses[-1].status_code == 429
    assert [body.was_read for body in bodies[-2:]] == [True, False]


def test_no_database_connection_is_held_while_decoding(user, context, monkeypatch):
    connection_counts = []

    def record_connection_count(_):
        connection_counts.append(context.database.pool.checkedout())
        return {}

    monkeypatch.setattr(uploads, "convert_to_jpegs", record_connection_count)

    upload_cover(user)

    assert connection_counts == [0]


def test_concurrent_decodes_are_bounded(user, monkeypatch):
    thread_ids = set()

    def record_thread(_):
        thread_ids.add(threading.get_ident())
        time.sleep(0.05)
        return {}

    monkeypatch.setattr(uploads, "convert_to_jpegs", record_thread)

    responses = run_concurrently(lambda: upload_cover(user), 6)

    assert {response.status_code for response in responses} == {201}
    assert len(thread_ids) <= uploads.MAX_CONCURRENT_DECODES
