"""The operations of the OpenAPI document, and a valid JSON body for each that takes one."""

from keepsong.api import declare_api
from tests.support.users import SONG_REQUEST

OPENAPI_DOCUMENT = declare_api().openapi()
OPERATIONS = [
    f"{method.upper()} {path}"
    for path, definitions in OPENAPI_DOCUMENT["paths"].items()
    for method in definitions
]
FULL_SONG_REQUEST = SONG_REQUEST | {"ownLyrics": None, "approvedLyrics": None}
VALID_BODIES = {
    "POST /auth/session": {
        "provider": "apple",
        "idToken": "a",
        "nonce": "b",
        "authorizationCode": "c",
    },
    "PATCH /me": {"notifyOnReady": True},
    "PUT /me/devices": {"platform": "ios", "token": "abc"},
    "POST /billing/verify": {
        "store": "apple",
        "productId": "pack_5",
        "transactionId": "1",
        "receipt": "{}",
    },
    "POST /billing/events": {"signedPayload": "{}", "message": {"data": "e30="}},
    "POST /previews/draft": FULL_SONG_REQUEST,
    "POST /previews/lyrics": FULL_SONG_REQUEST,
    "POST /previews/pronunciation": FULL_SONG_REQUEST | {"name": "Maya"},
    "POST /songs": FULL_SONG_REQUEST | {"coverId": None},
    "PATCH /songs/{song_id}": {"title": "New title", "coverId": None},
    "POST /songs/{song_id}/versions": {"rewriteLyrics": False},
    "POST /songs/{song_id}/reports": {"versionNumber": 1, "reason": "other", "comment": ""},
    "POST /songs/{song_id}/share": {"versionNumber": 1},
}


def list_url_parameters(operation):
    method, path = operation.split()
    parameters = OPENAPI_DOCUMENT["paths"][path][method.lower()].get("parameters", [])
    return [parameter["name"] for parameter in parameters if parameter["in"] in ("path", "query")]
