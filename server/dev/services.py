"""Stand-ins for every external service."""

from dev.identity import create_fake_identity_providers
from dev.notifications import create_fake_mail_sender, create_fake_push_senders
from dev.store import create_fake_stores
from keepsong.context import ExternalServices


def create_fake_services() -> ExternalServices:
    return ExternalServices(
        identity_providers=create_fake_identity_providers(),
        stores=create_fake_stores(),
        push_senders=create_fake_push_senders(),
        mail_sender=create_fake_mail_sender(),
    )
