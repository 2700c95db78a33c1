"""Drives every operation with bad input. No reply may be a 5xx or differ from its schema."""

import json
from urllib.parse import quote

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from keepsong.http.rate_limits import RateLimiter
from keepsong.songs import creation
from tests.http.operations import OPENAPI_DOCUMENT, OPERATIONS, VALID_BODIES, list_url_parameters

SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]
BAD_STRINGS = ["\x00", "a\x00b", "\ud800", "a\udfffb", "🎂", "%", "-1", "9" * 40, "x" * 5000]
BAD_VALUES = [*BAD_STRINGS, "", None, True, -1, 10**40, float("inf"), float("nan"), [], {}]


@pytest.fixture(autouse=True)
def remove_request_limits(user, monkeypatch):
    """Lets every request reach the code behind the limits."""
    monkeypatch.setattr(RateLimiter, "enforce_limit", lambda *_: None)
    monkeypatch.setattr(creation, "check_capacity", lambda *_: None)
    user.grant_credits(pack=1000)


def replace_each_value(document):
    """Yield copies of a JSON document, each with one value replaced by one of BAD_VALUES."""
    yield from BAD_VALUES
    if isinstance(document, dict):
        for key, value in document.items():
            yield from (document | {key: variant} for variant in replace_each_value(value))
    elif isinstance(document, list):
        yield from ([variant, *document[1:]] for variant in replace_each_value(document[0]))


def encode_url_value(value):
    return quote(str(value), safe="", errors="surrogatepass")


def assert_valid_reply(user, operation, path_parameters, query, body):
    method, path = operation.split()
    url = path.format_map(
        {name: encode_url_value(value) for name, value in path_parameters.items()}
    )
    query_string = "&".join(f"{name}={encode_url_value(value)}" for name, value in query.items())
    response = user.request(
        method,
        f"{url}?{query_string}",
        {"Content-Type": "application/json"},
        content=json.dumps(body),
    )
    case = SCHEMA[path][method].Case(path_parameters=dict.fromkeys(path_parameters, "value"))
    case.validate_response(response, checks=CHECKS)


@pytest.mark.parametrize("operation", VALID_BODIES)
def test_bad_value_in_each_body_field(user, operation, path_parameters):
    for body in replace_each_value(VALID_BODIES[operation]):
        assert_valid_reply(user, operation, path_parameters, {}, body)


@pytest.mark.parametrize("operation", [name for name in OPERATIONS if list_url_parameters(name)])
def test_bad_value_in_each_url_parameter(user, operation, path_parameters):
    body = VALID_BODIES.get(operation)
    for name in list_url_parameters(operation):
        for value in BAD_STRINGS:
            assert_valid_reply(
                user, operation, path_parameters | {name: value}, {name: value}, body
            )


@pytest.mark.parametrize("operation", OPERATIONS)
def test_input_generated_from_the_schema(user, operation, path_parameters):
    method, path = operation.split()

    @given(SCHEMA[path][method].as_strategy())
    @hypothesis_settings(
        max_examples=20,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    def check_case(case):
        has_json_body = case.media_type == "application/json" and isinstance(case.body, dict)
        body = case.body if has_json_body else None
        assert_valid_reply(user, operation, path_parameters, case.query or {}, body)

    check_case()
