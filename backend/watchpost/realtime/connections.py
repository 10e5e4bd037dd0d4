import asyncio
from contextlib import suppress

from starlette.status import WS_1012_SERVICE_RESTART
from starlette.types import ASGIApp, Receive, Scope, Send


class ConnectionTracker:
    """Wraps the Socket.IO app, so that its WebSockets can be closed beneath it.

    A client reconnects by itself after a closed WebSocket, but not after a Socket.IO disconnect.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app
        self._send_functions: set[Send] = set()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "websocket":
            self._send_functions.add(send)
        try:
            await self._app(scope, receive, send)
        finally:
            self._send_functions.discard(send)

    async def close_connections(self) -> None:
        await asyncio.gather(*map(_close_connection, self._send_functions))


async def _close_connection(send: Send) -> None:
    # The connection may have closed already.
    with suppress(OSError, RuntimeError):
        await send({"type": "websocket.close", "code": WS_1012_SERVICE_RESTART})
