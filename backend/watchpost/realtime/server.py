from typing import Any

import socketio
from starlette.types import ASGIApp

from watchpost.errors import ApiError
from watchpost.runtime import Runtime
from watchpost.services.sessions import authenticate_token

MAX_EVENT_BYTES = 100_000


def create_socket_app(runtime: Runtime) -> ASGIApp:
    server = socketio.AsyncServer(
        async_mode="asgi",
        client_manager=runtime.socket_publisher.manager,
        transports=["websocket"],
        # None keeps the same-origin check; an empty list would turn it off.
        cors_allowed_origins=runtime.settings.cors_origins or None,
        max_http_buffer_size=MAX_EVENT_BYTES,
    )

    async def handle_connect(socket_id: str, _environ: Any, auth: Any = None) -> None:
        token = str(auth.get("token")) if isinstance(auth, dict) else ""
        try:
            async with runtime.begin_transaction() as session:
                caller = await authenticate_token(session, token)
            caller.require_actor()
        except ApiError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.code) from error
        await server.save_session(socket_id, {"token": token})
        await server.enter_room(socket_id, str(caller.device_session.id))

    server.on("connect", handle_connect)
    socket_app: ASGIApp = socketio.ASGIApp(server, socketio_path=None)
    return socket_app
