"""The resources that an entry point passes to the API and worker factories."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass

from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import Engine

from keepsong.accounts.identity import IdentityProvider, ProviderName
from keepsong.billing.store import Store, StoreName
from keepsong.database import create_database_engine
from keepsong.engine.generator import SongGenerator
from keepsong.jobs import Job, JobQueue, create_job_queue
from keepsong.media.signing import MediaSigner
from keepsong.media.storage import MediaStorage
from keepsong.notifications.senders import MailSender, Platform, PushSender
from keepsong.settings import Settings

REDIS_TIMEOUT_SECONDS = 2


@dataclass(frozen=True)
class ExternalServices:
    identity_providers: Mapping[ProviderName, IdentityProvider]
    stores: Mapping[StoreName, Store]
    push_senders: Mapping[Platform, PushSender]
    mail_sender: MailSender


@dataclass(frozen=True)
class Context:
    settings: Settings
    services: ExternalServices
    database: Engine
    redis: Redis
    job_queue: JobQueue
    storage: MediaStorage
    media_signer: MediaSigner

    def get_redis_key(self, name: str) -> str:
        return self.settings.redis_key_prefix + name


@dataclass(frozen=True)
class WorkerContext(Context):
    generator: SongGenerator


# Each function receives a WorkerContext followed by the job's string arguments.
TaskTable = Mapping[Job, Callable[..., None]]


def create_context(settings: Settings, services: ExternalServices) -> Context:
    return Context(
        settings=settings,
        services=services,
        database=create_database_engine(settings.database_url.get_secret_value()),
        redis=Redis.from_url(
            settings.redis_url.get_secret_value(),
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), retries=1),
        ),
        job_queue=create_job_queue(settings),
        storage=MediaStorage(settings.media_directory),
        media_signer=MediaSigner(settings.secret_key.get_secret_value()),
    )


def create_worker_context(context: Context, generator: SongGenerator) -> WorkerContext:
    return WorkerContext(**vars(context), generator=generator)
