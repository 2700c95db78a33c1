"""The production identity and mail adapters, pointed at local mocks."""

import dataclasses
import os
from unittest.mock import patch

import pytest

from keepsong.accounts.providers.apple import AppleIdentityProvider, AppleSignInSettings
from keepsong.accounts.providers.google import GoogleIdentityProvider, GoogleSignInSettings
from keepsong.notifications.smtp import SmtpSender, SmtpSettings
from tests.support.identity_mock import run_identity_mock
from tests.support.smtp_mock import run_smtp_mock
from tests.support.users import start_session


@pytest.fixture
def identity_mock(tmp_path):
    with run_identity_mock(tmp_path) as mock:
        yield mock


@pytest.fixture
def smtp_mock():
    with run_smtp_mock() as mock:
        yield mock


@pytest.fixture
def services(services, identity_mock, smtp_mock):
    with patch.dict(os.environ, identity_mock.environment | smtp_mock.environment):
        identity_providers = {
            "apple": AppleIdentityProvider(AppleSignInSettings()),
            "google": GoogleIdentityProvider(GoogleSignInSettings()),
        }
        return dataclasses.replace(
            services, identity_providers=identity_providers, mail_sender=SmtpSender(SmtpSettings())
        )


@pytest.fixture
def apple_sign_in(identity_mock):
    return identity_mock.create_sign_in("apple")


@pytest.fixture
def user(client, apple_sign_in):
    return start_session(client, apple_sign_in)
