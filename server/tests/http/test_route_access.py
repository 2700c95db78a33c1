"""Every route is private unless it is listed here, so a new route is checked by default."""

import pytest

from tests.http.operations import OPERATIONS, VALID_BODIES

PUBLIC_OPERATIONS = {
    "POST /auth/session",
    "GET /health",
    "GET /catalog",
    "GET /beats",
    "GET /beats/{genre}/{era}/audio",
    "GET /covers/defaults/{occasion}",
    "GET /terms",
    "GET /privacy",
    "GET /delete-account",
}
# These take a store's signature or a signed URL in place of a session. Their packages test them.
SIGNED_OPERATIONS = {
    "POST /billing/events",
    "GET /previews/{preview_id}/audio",
    *(operation for operation in OPERATIONS if operation.startswith("GET /s/{token}")),
}
PRIVATE_OPERATIONS = sorted(set(OPERATIONS) - PUBLIC_OPERATIONS - SIGNED_OPERATIONS)
RESOURCE_OPERATIONS = [operation for operation in PRIVATE_OPERATIONS if "{" in operation]


def send_valid_request(caller, operation, path_parameters):
    method, path = operation.split()
    return caller.request(
        method, path.format_map(path_parameters), json=VALID_BODIES.get(operation)
    )


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS)
def test_anonymous_caller_is_refused(client, operation, path_parameters):
    assert send_valid_request(client, operation, path_parameters).status_code == 401


@pytest.mark.parametrize("operation", RESOURCE_OPERATIONS)
def test_resource_is_found_only_by_its_owner(user, other_user, operation, path_parameters):
    user.grant_credits(pack=1)
    other_user.grant_credits(pack=1)

    assert send_valid_request(other_user, operation, path_parameters).status_code == 404
    assert send_valid_request(user, operation, path_parameters).is_success
