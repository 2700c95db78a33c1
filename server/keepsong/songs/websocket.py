"""WS /ws. The client sends {"token"}, receives {"type": "subscribed"} and then status events."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from redis import RedisError
from redis.asyncio import Redis

from keepsong.accounts.sessions import fetch_user_id
from keepsong.context import Context
from keepsong.errors import RateLimitedError, UnauthorizedError
from keepsong.http.dependencies import AppContext, AsyncRedis
from keepsong.http.error_handlers import OUTAGE_ERRORS
from keepsong.http.rate_limits import AppRateLimiter, RateLimit, RateLimiter
from keepsong.schema import Schema
from keepsong.songs.events import get_event_channel

AUTHENTICATION_TIMEOUT_SECONDS = 10
# Bounds the time for which a revoked session still receives events. Clients reconnect.
MAX_CONNECTION_SECONDS = 300
CONNECTION_RATE_LIMIT = RateLimit("websocket", requests_per_minute=20)

router = APIRouter()


class AuthenticationMessage(Schema):
    token: str


async def receive_payload(websocket: WebSocket) -> str:
    """Return the next text frame, or an empty string for a binary frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def forward_events(websocket: WebSocket, redis: Redis, channel: str) -> None:
    """Forward the channel's messages, and close websocket when Redis fails or its time is up."""
    with suppress(RedisError, TimeoutError):
        async with redis.pubsub() as subscription, asyncio.timeout(MAX_CONNECTION_SECONDS):
            await subscription.subscribe(channel)
            async for message in subscription.listen():
                if message["type"] == "subscribe":
                    await websocket.send_json({"type": "subscribed"})
                else:
                    await websocket.send_text(message["data"].decode())
    await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def serve_client(
    websocket: WebSocket, context: Context, redis: Redis, rate_limiter: RateLimiter
) -> None:
    try:
        payload = await asyncio.wait_for(receive_payload(websocket), AUTHENTICATION_TIMEOUT_SECONDS)
        token = AuthenticationMessage.model_validate_json(payload).token
        user_id = await run_in_threadpool(fetch_user_id, context, token)
        await run_in_threadpool(rate_limiter.enforce_limit, CONNECTION_RATE_LIMIT, user_id)
    except (TimeoutError, UnauthorizedError, ValidationError):
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
        return
    except (RateLimitedError, *OUTAGE_ERRORS):
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
        return
    async with asyncio.TaskGroup() as tasks:
        tasks.create_task(forward_events(websocket, redis, get_event_channel(context, user_id)))
        while True:  # Ends with WebSocketDisconnect, which cancels the forwarding task.
            await receive_payload(websocket)


@router.websocket("/ws")
async def stream_status_events(
    websocket: WebSocket, context: AppContext, redis: AsyncRedis, rate_limiter: AppRateLimiter
) -> None:
    await websocket.accept()
    try:
        await serve_client(websocket, context, redis, rate_limiter)
    except* WebSocketDisconnect:
        pass
