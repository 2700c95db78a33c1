"""Rate limits, counted in Redis so that all API processes share them."""

import math
import time
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

import structlog
from fastapi import Depends
from fastapi.requests import HTTPConnection
from limits import RateLimitItemPerMinute
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter
from redis import RedisError

from keepsong.context import Context
from keepsong.errors import RateLimitedError

logger = structlog.get_logger()


@dataclass(frozen=True)
class RateLimit:
    name: str
    requests_per_minute: int


class RateLimiter:
    def __init__(self, context: Context) -> None:
        storage = RedisStorage(
            context.settings.redis_url.get_secret_value(),
            connection_pool=context.redis.connection_pool,
            key_prefix=context.get_redis_key("rate_limit"),
        )
        self._limiter = MovingWindowRateLimiter(storage)

    def enforce_limit(self, limit: RateLimit, caller_id: UUID | str) -> None:
        """Count one request and raise RateLimitedError past limit. Allow it if Redis is down."""
        window = (RateLimitItemPerMinute(limit.requests_per_minute), limit.name, str(caller_id))
        try:
            if not self._limiter.hit(*window):
                reset_time = self._limiter.get_window_stats(*window).reset_time
                raise RateLimitedError(max(1, math.ceil(reset_time - time.time())))
        except RedisError:
            logger.warning("rate_limit_unavailable", limit=limit.name)


async def get_rate_limiter(connection: HTTPConnection) -> RateLimiter:
    rate_limiter: RateLimiter = connection.app.state.rate_limiter
    return rate_limiter


AppRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]
