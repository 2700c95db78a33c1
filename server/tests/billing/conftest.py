import dataclasses
import os
from unittest.mock import patch

import pytest

from dev.services import create_fake_services
from keepsong.billing.factory import create_stores


@pytest.fixture(scope="session")
def create_store_services():
    """Return a function that builds services with the production stores of an environment."""

    def create_services(environment):
        with patch.dict(os.environ, environment, clear=True):
            return dataclasses.replace(create_fake_services(), stores=create_stores())

    return create_services
