"""Isolated settings for tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

from pydantic import SecretStr
from redis import Redis

from dev.database import create_temporary_database
from dev.settings import DevSettings
from keepsong.settings import Settings


def delete_redis_keys(settings: Settings) -> None:
    with Redis.from_url(settings.redis_url.get_secret_value()) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}*", count=1000):
            redis.delete(key)


@contextmanager
def create_temporary_settings() -> Iterator[Settings]:
    """Yield settings with their own database, Redis keys and media directory, then remove those."""
    server_url = DevSettings().database_url.get_secret_value()
    with create_temporary_database(server_url) as database_url, TemporaryDirectory() as directory:
        settings = DevSettings(
            database_url=SecretStr(database_url),
            redis_key_prefix=f"keepsong_test_{uuid4().hex[:12]}:",
            media_directory=Path(directory, "media"),
        )
        try:
            yield settings
        finally:
            delete_redis_keys(settings)


def convert_to_environment(settings: Settings) -> dict[str, str]:
    """Return the environment variables from which a child process reads the same settings."""
    return {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
    }
