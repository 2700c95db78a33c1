"""Users of a running cluster, created through its HTTP API."""

import json
from collections.abc import Mapping
from typing import Any
from uuid import UUID, uuid4

from dev.cluster import Cluster


class ClusterUser:
    """A new user who has bought 24 credits with the test login and the fake store."""

    def __init__(self, cluster: Cluster) -> None:
        self._client = cluster.client
        self.headers: dict[str, str] = {}
        session = self.post_json("/auth/session", {"provider": "apple", "idToken": uuid4().hex})
        self.id = UUID(session["user"]["id"])
        self.token: str = session["token"]
        self.headers["Authorization"] = f"Bearer {self.token}"
        purchase = {"productId": "pack_24", "transactionId": uuid4().hex}
        receipt = json.dumps(purchase | {"userId": str(self.id)})
        self.post_json("/billing/verify", purchase | {"store": "apple", "receipt": receipt})

    def post_json(self, path: str, body: Mapping[str, object]) -> dict[str, Any]:
        response = self._client.post(path, json=body, headers=self.headers)
        return dict(response.raise_for_status().json())
