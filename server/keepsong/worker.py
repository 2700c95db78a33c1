"""The Celery application's factory, for workers and the scheduler."""

from collections.abc import Callable

import structlog
from celery import Celery, signals

from keepsong.accounts.tasks import TASKS as ACCOUNT_TASKS
from keepsong.billing.tasks import TASKS as BILLING_TASKS
from keepsong.context import TaskTable, WorkerContext
from keepsong.covers.tasks import TASKS as COVER_TASKS
from keepsong.engine.errors import MissingDependencyError
from keepsong.jobs import Job, create_celery
from keepsong.notifications.tasks import TASKS as NOTIFICATION_TASKS
from keepsong.previews.tasks import TASKS as PREVIEW_TASKS
from keepsong.songs.jobs import RECOVER_VERSIONS
from keepsong.songs.tasks import TASKS as SONG_TASKS

TASKS: TaskTable = {
    **ACCOUNT_TASKS,
    **BILLING_TASKS,
    **COVER_TASKS,
    **NOTIFICATION_TASKS,
    **PREVIEW_TASKS,
    **SONG_TASKS,
}
# A task that ignores its soft time limit is killed after this multiple of it.
HARD_TIME_LIMIT_RATIO = 1.25

logger = structlog.get_logger()


def register_task(
    celery: Celery, context: WorkerContext, job: Job, task: Callable[..., None]
) -> None:
    def run_task(*arguments: str) -> None:
        structlog.contextvars.clear_contextvars()
        structlog.contextvars.bind_contextvars(job=job.name)
        try:
            task(context, *arguments)
        except Exception:
            logger.exception("job_failed")
            raise

    celery.task(
        name=job.name,
        shared=False,
        autoretry_for=(Exception,),
        max_retries=job.max_retries,
        retry_backoff=True,
    )(run_task)


def schedule_job(celery: Celery, job: Job, interval_seconds: float) -> None:
    celery.conf.beat_schedule[job.name] = {
        "task": job.name,
        "schedule": interval_seconds,
        "options": {"queue": job.queue_name.value, "expires": interval_seconds},
    }


def connect_signals(context: WorkerContext) -> None:
    def load_generator(**_: object) -> None:
        try:
            context.generator.load_resources()
        except MissingDependencyError as error:
            # Celery logs and ignores any Exception that a signal handler raises.
            raise SystemExit(str(error)) from error

    def discard_inherited_connections(**_: object) -> None:
        context.database.dispose(close=False)

    def keep_logging_configuration(**_: object) -> None:
        """Celery leaves logging as the entry point configured it if this signal has a receiver."""

    signals.worker_init.connect(load_generator, weak=False)
    signals.worker_process_init.connect(discard_inherited_connections, weak=False)
    signals.setup_logging.connect(keep_logging_configuration, weak=False)


def create_worker(context: WorkerContext, tasks: TaskTable = TASKS) -> Celery:
    settings = context.settings
    celery = create_celery(settings)
    celery.conf.update(
        # With late acknowledgement and no prefetch, a busy process reserves no second job.
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        task_soft_time_limit=settings.attempt_timeout_seconds,
        task_time_limit=settings.attempt_timeout_seconds * HARD_TIME_LIMIT_RATIO,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        beat_schedule={},
    )
    for job, task in tasks.items():
        register_task(celery, context, job, task)
        if job.interval_seconds:
            schedule_job(celery, job, job.interval_seconds)
    schedule_job(celery, RECOVER_VERSIONS, settings.recovery_interval_seconds)
    connect_signals(context)
    return celery
