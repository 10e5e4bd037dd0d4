"""The Redis subscription that brings other processes' events to this one's sockets."""

import asyncio
import logging
from collections.abc import AsyncIterator, Callable

import socketio
from redis import RedisError
from redis.asyncio import Redis

from watchpost.settings import Settings

logger = logging.getLogger(__name__)

RESUBSCRIBE_DELAY_SECONDS = 1


class RedisManager(socketio.AsyncRedisManager):  # type: ignore[misc]
    """Calls `on_resubscribe` after each gap in the subscription, whose events Redis has dropped."""

    def __init__(self, settings: Settings) -> None:
        super().__init__(
            settings.redis_url,
            channel=f"{settings.redis_namespace}:socketio",
            redis_options={"socket_connect_timeout": 2},
        )
        self.on_resubscribe: Callable[[], None] = lambda: None

    async def _listen(self) -> AsyncIterator[bytes]:
        """The library's hook for subclasses. Its default reports no gap, and retries slowly."""
        is_first_attempt = True
        while True:
            try:
                async with (
                    Redis.from_url(self.redis_url, **self.redis_options) as redis,
                    redis.pubsub() as pubsub,
                ):
                    await pubsub.subscribe(self.channel)
                    async for message in pubsub.listen():
                        if message["type"] == "message":
                            yield message["data"]
                        # redis-py can also resubscribe by itself, without raising an error.
                        elif message["type"] == "subscribe" and not is_first_attempt:
                            self.on_resubscribe()
                        is_first_attempt = False
            except (RedisError, OSError):
                logger.warning("The Redis subscription failed")
                is_first_attempt = False
                await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)
