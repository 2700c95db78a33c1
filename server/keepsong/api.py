"""The HTTP API's factory."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from redis.asyncio import Redis

from keepsong.accounts.router import router as accounts_router
from keepsong.billing.router import router as billing_router
from keepsong.catalog.router import router as catalog_router
from keepsong.context import REDIS_TIMEOUT_SECONDS, Context
from keepsong.covers.router import MAX_UPLOAD_BODY_BYTES
from keepsong.covers.router import router as covers_router
from keepsong.credits.router import router as credits_router
from keepsong.database import POOL_SIZE
from keepsong.http.error_handlers import ErrorResponse, register_error_handlers
from keepsong.http.health import router as health_router
from keepsong.http.middleware import BodyLimitMiddleware, RequestLoggingMiddleware
from keepsong.http.rate_limits import RateLimiter
from keepsong.legal.router import router as legal_router
from keepsong.media.router import router as media_router
from keepsong.notifications.router import router as notifications_router
from keepsong.pages.rendering import create_static_files
from keepsong.previews.router import router as previews_router
from keepsong.sharing.router import router as sharing_router
from keepsong.songs.router import router as songs_router
from keepsong.songs.websocket import router as websocket_router

ROUTERS = (
    songs_router,
    websocket_router,
    media_router,
    covers_router,
    credits_router,
    billing_router,
    accounts_router,
    notifications_router,
    catalog_router,
    previews_router,
    sharing_router,
    legal_router,
    health_router,
)
# Each open WebSocket and each pending preview holds one connection.
MAX_ASYNC_REDIS_CONNECTIONS = 2000


@asynccontextmanager
async def open_event_loop_resources(api: FastAPI) -> AsyncIterator[dict[str, object]]:
    async with Redis.from_url(
        api.state.context.settings.redis_url.get_secret_value(),
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=None,
        max_connections=MAX_ASYNC_REDIS_CONNECTIONS,
    ) as async_redis:
        yield {"async_redis": async_redis, "database_semaphore": asyncio.Semaphore(POOL_SIZE)}


def declare_api() -> FastAPI:
    """Return the routes and middleware without resources, which suffices to generate OpenAPI."""
    api = FastAPI(
        title="Keepsong",
        version="1.0.0",
        lifespan=open_event_loop_resources,
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    for router in ROUTERS:
        api.include_router(router)
    api.mount("/static", create_static_files())
    register_error_handlers(api)
    api.add_middleware(BodyLimitMiddleware, max_bytes_by_path={"/covers": MAX_UPLOAD_BODY_BYTES})
    api.add_middleware(RequestLoggingMiddleware)
    return api


def attach_context(api: FastAPI, context: Context) -> None:
    api.state.context = context
    api.state.rate_limiter = RateLimiter(context)


def create_api(context: Context) -> FastAPI:
    api = declare_api()
    attach_context(api, context)
    return api
