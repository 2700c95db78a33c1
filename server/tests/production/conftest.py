"""The production entry points' environment, with a local mock of every external service."""

import os
import secrets
from types import SimpleNamespace
from unittest.mock import patch

import pytest
from pydantic import SecretStr

from tests.support.app_store_mock import AppStoreMock
from tests.support.identity_mock import run_identity_mock
from tests.support.push_mock import run_push_mock
from tests.support.smtp_mock import run_smtp_mock


@pytest.fixture(scope="module")
def production_overrides():
    return {"secret_key": SecretStr(secrets.token_hex(32)), "public_url": "https://keepsong.test"}


@pytest.fixture(scope="module")
def mocks(tmp_path_factory):
    directory = tmp_path_factory.mktemp("credentials")
    store = AppStoreMock(directory)
    with (
        run_identity_mock(directory) as identity,
        run_push_mock(directory) as push,
        run_smtp_mock() as smtp,
    ):
        environment = identity.environment | store.environment | push.environment | smtp.environment
        with patch.dict(os.environ, environment):
            yield SimpleNamespace(identity=identity, store=store, push=push, smtp=smtp)
