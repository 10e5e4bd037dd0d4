import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

import socketio
import uvicorn
from fastapi import FastAPI

from dev.processes import find_free_port, wait_for_port, wait_until


@asynccontextmanager
async def serve_app(app: FastAPI) -> AsyncIterator[str]:
    """Serve `app` on loopback from the current event loop."""
    port = find_free_port()
    server = uvicorn.Server(uvicorn.Config(app, port=port, lifespan="off", log_config=None))
    serving = asyncio.create_task(server.serve())
    await wait_for_port(port)
    yield f"http://127.0.0.1:{port}"
    server.should_exit = True
    await serving


class RecordingSocket:
    """A Socket.IO client that keeps each event that it receives."""

    def __init__(self, *, reconnection: bool = False) -> None:
        self.client = socketio.AsyncClient(reconnection=reconnection, handle_sigint=False)
        self.events: list[tuple[str, Any]] = []
        self.client.on("*", lambda name, payload: self.events.append((name, payload)))

    def list_payloads(self, event_name: str) -> list[Any]:
        return [payload for name, payload in self.events if name == event_name]

    async def wait_for_event(self, event_name: str, count: int = 1) -> Any:
        """Wait until `count` such events have arrived, and return the last one's payload."""

        async def has_arrived() -> bool:
            return len(self.list_payloads(event_name)) >= count

        await wait_until(has_arrived)
        return self.list_payloads(event_name)[count - 1]


class SocketConnector:
    def __init__(self, default_url: str) -> None:
        self._default_url = default_url
        self._sockets: list[RecordingSocket] = []

    async def connect(
        self, token: str | None, url: str | None = None, *, reconnection: bool = False
    ) -> RecordingSocket:
        socket = RecordingSocket(reconnection=reconnection)
        self._sockets.append(socket)
        await socket.client.connect(
            url or self._default_url,
            auth={"token": token},
            transports=["websocket"],
            wait_timeout=30,
        )
        return socket

    async def disconnect_all(self) -> None:
        for socket in self._sockets:
            await socket.client.disconnect()
