"""Dependencies that routes of every domain use."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from redis.asyncio import Redis
from sqlmodel import Session

from keepsong.context import Context
from keepsong.database import commit_session, create_session, get_snapshot_engine


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


async def get_async_redis(connection: HTTPConnection) -> Redis:
    redis: Redis = connection.state.async_redis
    return redis


async def open_request_transaction(connection: HTTPConnection) -> AsyncIterator[Session]:
    """Yield the request's session, and commit it before the response is sent.

    Requests wait for a connection on the semaphore, not in the pool. Otherwise the waiting requests
    could occupy every thread while the requests that hold connections need one to finish.
    """
    engine = (await get_context(connection)).database
    if connection.scope["method"] == "GET":
        # A GET takes no lock, so rows could otherwise be deleted between its statements.
        engine = get_snapshot_engine(engine)
    async with connection.state.database_semaphore:
        with create_session(engine) as session:
            try:
                yield session
            except Exception:
                await run_in_threadpool(session.rollback)
                raise
            await run_in_threadpool(commit_session, session)


AppContext = Annotated[Context, Depends(get_context)]
AsyncRedis = Annotated[Redis, Depends(get_async_redis)]
DatabaseSession = Annotated[Session, Depends(open_request_transaction, scope="function")]
