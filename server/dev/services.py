"""Stand-ins for every external service."""

from dev.identity import FakeIdentityProvider
from dev.notifications import FakeMailSender, FakePushSender
from dev.store import create_fake_stores
from keepsong.accounts.identity import ProviderName
from keepsong.context import ExternalServices
from keepsong.notifications.senders import Platform


def create_fake_services() -> ExternalServices:
    return ExternalServices(
        identity_providers={name: FakeIdentityProvider() for name in ProviderName},
        stores=create_fake_stores(),
        push_senders={platform: FakePushSender() for platform in Platform},
        mail_sender=FakeMailSender(),
    )
