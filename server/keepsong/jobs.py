"""Background jobs: their declarations and the queue that publishes them."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

from celery import Celery

from keepsong.settings import Settings

BROKER_TIMEOUT_SECONDS = 5


class QueueName(StrEnum):
    SONGS = "songs"
    PREVIEWS = "previews"
    MAINTENANCE = "maintenance"


@dataclass(frozen=True)
class Job:
    name: str
    queue_name: QueueName = QueueName.MAINTENANCE
    max_retries: int = 0  # Retries follow any exception, with exponential backoff.
    interval_seconds: float | None = None  # If set, the scheduler publishes the job periodically.


class JobQueue(Protocol):
    def publish_job(self, job: Job, *arguments: str) -> None: ...


@dataclass(frozen=True)
class CeleryJobQueue:
    celery: Celery

    def publish_job(self, job: Job, *arguments: str) -> None:
        # argsrepr replaces the arguments in Celery's logs.
        self.celery.send_task(job.name, arguments, queue=job.queue_name.value, argsrepr="()")


def create_celery(settings: Settings) -> Celery:
    celery = Celery("keepsong", broker=settings.redis_url.get_secret_value(), set_as_current=False)
    celery.conf.broker_transport_options = {
        "global_keyprefix": settings.redis_key_prefix,
        "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        "socket_timeout": BROKER_TIMEOUT_SECONDS,
    }
    return celery


def create_job_queue(settings: Settings) -> CeleryJobQueue:
    """Return a queue that fails fast if Redis is down, so that no request waits for it."""
    celery = create_celery(settings)
    celery.conf.broker_transport_options["max_retries"] = 0
    celery.conf.task_publish_retry_policy = {"max_retries": 1, "interval_start": 0}
    return CeleryJobQueue(celery)
