"""Fixtures for tests of the API and workers, on a migrated temporary PostgreSQL database."""

import dataclasses

import pytest
from fastapi.testclient import TestClient
from sqlmodel import SQLModel

from dev.context import configure_console_logging
from dev.environment import create_temporary_settings, delete_redis_keys
from dev.fake_generator import FakeGenerator
from dev.services import create_fake_services
from keepsong.api import attach_context, declare_api
from keepsong.context import create_context, create_worker_context
from keepsong.database import create_database_engine
from keepsong.media.storage import remove_directory
from keepsong.songs.jobs import GENERATE_VERSION
from tests.support.job_queue import InProcessJobQueue
from tests.support.users import sign_in


def pytest_configure():
    configure_console_logging()


@pytest.fixture(scope="session")
def temporary_settings():
    with create_temporary_settings() as settings:
        yield settings.model_copy(update={"public_url": "http://testserver"})


@pytest.fixture(scope="session")
def database(temporary_settings):
    engine = create_database_engine(temporary_settings.database_url.get_secret_value())
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def api():
    return declare_api()


@pytest.fixture
def settings(temporary_settings):
    return temporary_settings


@pytest.fixture
def services():
    return create_fake_services()


@pytest.fixture
def generator():
    return FakeGenerator()


@pytest.fixture
def job_queue():
    return InProcessJobQueue()


@pytest.fixture
def context(settings, services, database, generator, job_queue):
    api_context = dataclasses.replace(
        create_context(settings, services), database=database, job_queue=job_queue
    )
    job_queue.context = create_worker_context(api_context, generator)
    yield job_queue.context
    with database.begin() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(table.delete())
    delete_redis_keys(settings)
    remove_directory(settings.media_directory)


@pytest.fixture
def client(api, context):
    """A client without credentials."""
    attach_context(api, context)
    with TestClient(api) as test_client:
        yield test_client


@pytest.fixture
def user(client):
    return sign_in(client, "user")


@pytest.fixture
def other_user(client):
    return sign_in(client, "other-user")


@pytest.fixture
def queued_song(user):
    """The JSON of a song on which user has spent their only credit."""
    user.grant_credits(pack=1)
    return user.create_song().json()


@pytest.fixture
def ready_song(user, queued_song, job_queue):
    job_queue.run_jobs(GENERATE_VERSION)
    return user.get_song(queued_song)
