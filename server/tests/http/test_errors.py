from unittest.mock import patch

import pytest
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from keepsong.http.middleware import MAX_BODY_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}


def test_unknown_route_uses_the_error_format(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not Found"}


@pytest.mark.parametrize("body", [b"{", b"\xff\xff\xff", b"[" * 50_000], ids=len)
def test_malformed_json_is_a_client_error(user, body):
    response = user.post("/songs", JSON_HEADERS, content=body)

    assert response.json()["code"] in ("invalid_request", "bad_request")


def test_oversized_body_is_refused(user):
    response = user.post("/songs", JSON_HEADERS, content=b" " * (MAX_BODY_BYTES + 1))

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


def test_oversized_body_without_content_length_is_refused(user):
    response = user.post("/songs", JSON_HEADERS, content=iter([b" " * MAX_BODY_BYTES, b" "]))

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


@pytest.mark.parametrize(
    ("error", "expected_error"),
    [(RuntimeError(), (500, "internal_error")), (PoolTimeoutError(), (503, "unavailable"))],
)
def test_exception_uses_the_error_format(client, context, error, expected_error):
    with patch.object(context.redis, "ping", side_effect=error):
        response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == expected_error


@pytest.mark.parametrize(
    "path", ["/songs/{song_id}/versions/1/audio", "/s/{token}/cover", "/covers/{cover_id}"]
)
@pytest.mark.parametrize(
    ("byte_range", "expected_error"),
    [("bytes=99999999-", (416, "invalid_range")), ("bytes", (400, "bad_request"))],
)
def test_refused_range_uses_the_error_format(
    user, path_parameters, path, byte_range, expected_error
):
    response = user.get(path.format_map(path_parameters), {"Range": byte_range})

    assert (response.status_code, response.json()["code"]) == expected_error


def test_health_reports_reachable_services(client):
    assert client.get("/health").json() == {"status": "ok"}
