"""Settings that every process needs. Each is read from the environment variable of its name."""

from pathlib import Path

from pydantic import EmailStr, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(frozen=True, hide_input_in_errors=True)

    database_url: SecretStr
    redis_url: SecretStr
    redis_key_prefix: str = "keepsong:"
    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://")
    media_directory: Path
    operator_name: str = Field(min_length=1)
    operator_email: EmailStr

    sign_ins_per_minute: int = Field(default=30, gt=0)  # From one IP address.
    # Versions in flight, over all users, that the workers finish within version_timeout_seconds.
    max_backlog: int = Field(default=100, gt=0)
    version_timeout_seconds: float = Field(default=900, gt=0)
    attempt_timeout_seconds: int = Field(default=240, gt=0)
    lease_seconds: float = Field(default=45, gt=0)
    recovery_interval_seconds: float = Field(default=15, gt=0)

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")
