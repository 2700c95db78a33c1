"""Settings for a developer's machine. Environment variables override each default."""

from pathlib import Path

from pydantic import SecretStr

from keepsong.settings import Settings

REPOSITORY_DIRECTORY = Path(__file__).parents[2]


class DevSettings(Settings):
    database_url: SecretStr = SecretStr("postgresql://localhost/keepsong_dev")
    redis_url: SecretStr = SecretStr("redis://localhost:6379")
    secret_key: SecretStr = SecretStr("insecure-secret-key-for-development-only")
    public_url: str = "http://localhost:8000"
    media_directory: Path = REPOSITORY_DIRECTORY / "build" / "media"
    operator_name: str = "Keepsong Development"
    operator_email: str = "support@example.com"
    sign_ins_per_minute: int = 10_000  # Every test and benchmark user has the same IP address.
