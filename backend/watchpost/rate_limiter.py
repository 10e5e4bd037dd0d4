import logging

from limits import RateLimitItem
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis import RedisError

from watchpost.errors import RateLimitedError
from watchpost.settings import Settings

logger = logging.getLogger(__name__)


class RateLimiter:
    def __init__(self, settings: Settings) -> None:
        storage = RedisStorage(
            f"async+{settings.redis_url}",
            implementation="redispy",
            key_prefix=f"{settings.redis_namespace}:limits",
            socket_timeout=1,
            socket_connect_timeout=1,
        )
        self._strategy = FixedWindowRateLimiter(storage)

    async def enforce_limit(self, limit: RateLimitItem, *identifiers: str) -> None:
        """Count one use of `limit`. Without Redis the use is allowed, so sign-in keeps working."""
        try:
            is_allowed = await self._strategy.hit(limit, *identifiers)
        except RedisError:
            logger.warning("Redis is unreachable; the rate limit was not applied")
            return
        if not is_allowed:
            raise RateLimitedError(f"The rate limit of {limit} was exceeded.")
