"""Request and reply between the API and the preview worker.

The argument travels in an expiring Redis key, so the worker skips a call that has timed out and no
user text stays in the job queue. The API awaits the reply without occupying a thread.
"""

import asyncio
from collections.abc import Callable
from contextlib import suppress
from typing import TypeVar
from uuid import uuid4

import structlog
from fastapi.concurrency import run_in_threadpool
from redis.asyncio import Redis

from keepsong.context import Context, WorkerContext
from keepsong.errors import UnavailableError
from keepsong.jobs import Job
from keepsong.schema import Schema

CALL_TIMEOUT_SECONDS = 13  # Below the app's 15 s request timeout.

ArgumentT = TypeVar("ArgumentT", bound=Schema)

logger = structlog.get_logger()


class Reply(Schema):
    result: str | None  # None if the worker raised an exception.


async def call_worker(context: Context, redis: Redis, job: Job, argument: Schema) -> str:
    call_id = uuid4().hex
    argument_key, reply_key = get_call_keys(context, call_id)
    key_and_reply = None
    with suppress(TimeoutError):
        async with asyncio.timeout(CALL_TIMEOUT_SECONDS):
            await redis.set(argument_key, argument.model_dump_json(), ex=CALL_TIMEOUT_SECONDS)
            await run_in_threadpool(context.job_queue.publish_job, job, call_id)
            key_and_reply = await redis.blpop([reply_key])
    result = Reply.model_validate_json(key_and_reply[1]).result if key_and_reply else None
    if result is None:
        raise UnavailableError("preview_unavailable", "We couldn't make that preview. Try again.")
    return result


def create_call_handler(
    argument_class: type[ArgumentT], function: Callable[[WorkerContext, ArgumentT], str]
) -> Callable[[WorkerContext, str], None]:
    """Return a task that answers call_worker with function's result."""

    def handle_call(context: WorkerContext, call_id: str) -> None:
        argument_key, reply_key = get_call_keys(context, call_id)
        argument_json = context.redis.getdel(argument_key)
        if argument_json is None:
            return
        result = None
        try:
            result = function(context, argument_class.model_validate_json(argument_json))
        except Exception:
            logger.exception("preview_failed")
        with context.redis.pipeline() as pipeline:
            pipeline.rpush(reply_key, Reply(result=result).model_dump_json())
            pipeline.expire(reply_key, CALL_TIMEOUT_SECONDS)
            pipeline.execute()

    return handle_call


def get_call_keys(context: Context, call_id: str) -> tuple[str, str]:
    key = context.get_redis_key(f"call:{call_id}")
    return f"{key}:argument", f"{key}:reply"
