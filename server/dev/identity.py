"""The test login: any token signs in, and equal tokens are the same user."""

from keepsong.accounts.identity import Identity, SignInRequest

MAX_SUBJECT_LENGTH = 64


class FakeIdentityProvider:
    def verify_sign_in(self, request: SignInRequest) -> Identity:
        subject = request.id_token[:MAX_SUBJECT_LENGTH]
        return Identity(subject=subject, email=f"{subject}@example.com")

    def revoke_token(self, refresh_token: str) -> None:
        raise NotImplementedError("verify_sign_in returns no refresh_token")
