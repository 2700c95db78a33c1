import pytest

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


def test_unhandled_exception_uses_the_error_format(client):
    @client.app.get("/failing")
    def raise_error():
        raise RuntimeError

    response = client.get("/failing")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")


def test_health_reports_reachable_services(client):
    assert client.get("/health").json() == {"status": "ok"}
