from collections.abc import Collection
from uuid import UUID

from watchpost.realtime.redis_manager import RedisManager
from watchpost.schemas.base import ServerEvent
from watchpost.settings import Settings


class SocketPublisher:
    """Sends events through Redis to the sockets of every API process.

    Each socket is in exactly one room, named by its `DeviceSession` id.
    """

    def __init__(self, settings: Settings) -> None:
        self.manager = RedisManager(settings)

    async def publish_event(self, device_session_ids: Collection[UUID], event: ServerEvent) -> None:
        # python-socketio treats an empty room list as a broadcast to every client.
        if not device_session_ids:
            return
        rooms = [str(device_session_id) for device_session_id in device_session_ids]
        await self.manager.emit(event.event_name, event.model_dump(mode="json"), to=rooms)

    async def close(self) -> None:
        if self.manager.redis is not None:
            await self.manager.redis.aclose()
