"""The checks that settings must pass in production."""

import re

from pydantic import DirectoryPath, Field, SecretStr, field_validator

from keepsong.notifications.smtp import SmtpSettings
from keepsong.settings import Settings

PLACEHOLDER_PATTERN = re.compile(
    r"change.?(me|this)|replace.?me|placeholder|insecure|example|password|secret", re.IGNORECASE
)
MIN_DISTINCT_KEY_CHARACTERS = 10


def refuse_placeholder(secret: SecretStr) -> SecretStr:
    if PLACEHOLDER_PATTERN.search(secret.get_secret_value()):
        raise ValueError("the value is a placeholder")
    return secret


def require_prefix(url: SecretStr, *prefixes: str) -> SecretStr:
    if not url.get_secret_value().startswith(prefixes):
        raise ValueError(f"the URL must start with {' or '.join(prefixes)}")
    return url


class ProductionSettings(Settings):
    public_url: str = Field(pattern=r"^https://")
    # Must exist, or a worker without the shared volume would store songs on its own disk.
    media_directory: DirectoryPath

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, url: SecretStr) -> SecretStr:
        return require_prefix(url, "postgresql://", "postgres://")

    @field_validator("redis_url")
    @classmethod
    def check_redis_url(cls, url: SecretStr) -> SecretStr:
        return require_prefix(url, "redis://", "rediss://")

    @field_validator("secret_key")
    @classmethod
    def check_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        if len(set(secret_key.get_secret_value())) < MIN_DISTINCT_KEY_CHARACTERS:
            raise ValueError("the value is not random; generate one with: openssl rand -hex 32")
        return refuse_placeholder(secret_key)


class ProductionSmtpSettings(SmtpSettings):
    check_password = field_validator("MAIL_PASSWORD")(refuse_placeholder)
