"""The test login: any token signs in, and equal tokens are the same user."""

from keepsong.accounts.identity import Identity, IdentityProvider, ProviderName, SignInRequest


class FakeIdentityProvider:
    def verify_sign_in(self, request: SignInRequest) -> Identity:
        subject = request.id_token[:100]
        return Identity(subject=subject, email=f"{subject}@example.com")


def create_fake_identity_providers() -> dict[ProviderName, IdentityProvider]:
    return {name: FakeIdentityProvider() for name in ProviderName}
