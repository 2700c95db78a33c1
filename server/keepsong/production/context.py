"""Builds the production context from the environment. It has no stand-ins."""

from pydantic import ValidationError

from keepsong.accounts.identity import ProviderName
from keepsong.accounts.providers.apple import AppleIdentityProvider, AppleSignInSettings
from keepsong.accounts.providers.google import GoogleIdentityProvider, GoogleSignInSettings
from keepsong.billing.factory import create_stores
from keepsong.context import Context, ExternalServices, create_context
from keepsong.notifications.apns import ApnsSender, ApnsSettings
from keepsong.notifications.fcm import FcmSender, FcmSettings
from keepsong.notifications.senders import Platform
from keepsong.notifications.smtp import SmtpSender
from keepsong.production.settings import ProductionSettings, ProductionSmtpSettings


def create_external_services() -> ExternalServices:
    return ExternalServices(
        identity_providers={
            ProviderName.APPLE: AppleIdentityProvider(AppleSignInSettings()),
            ProviderName.GOOGLE: GoogleIdentityProvider(GoogleSignInSettings()),
        },
        stores=create_stores(),
        push_senders={
            Platform.IOS: ApnsSender(ApnsSettings()),
            Platform.ANDROID: FcmSender(FcmSettings()),
        },
        mail_sender=SmtpSender(ProductionSmtpSettings()),
    )


def create_production_context() -> Context:
    """Exit with the name of each missing or invalid setting, and never with its value."""
    try:
        return create_context(ProductionSettings(), create_external_services())
    except ValidationError as error:
        lines = [
            f"Invalid setting {'.'.join(map(str, details['loc'])).upper()}: {details['msg']}"
            for details in error.errors()
        ]
        raise SystemExit("\n".join(lines)) from None
