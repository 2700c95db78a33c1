"""Checks that a developer's machine has what the server needs."""

import psycopg
from redis import Redis, RedisError

from dev.database import prepare_database
from dev.settings import DevSettings
from keepsong.engine.errors import MissingDependencyError
from keepsong.engine.pipeline import SongEngine
from keepsong.settings import Settings


def prepare_prerequisites(settings: Settings) -> None:
    """Create and migrate the database. Exit with one line that names a missing prerequisite."""
    try:
        Redis.from_url(settings.redis_url.get_secret_value()).ping()
        prepare_database(settings.database_url.get_secret_value())
        SongEngine().load_resources()
    except RedisError as error:
        raise SystemExit(f"Redis is not reachable at REDIS_URL: {error}") from error
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(f"PostgreSQL is not usable at DATABASE_URL: {reason}") from error
    except MissingDependencyError as error:
        raise SystemExit(str(error)) from error


if __name__ == "__main__":
    prepare_prerequisites(DevSettings())
