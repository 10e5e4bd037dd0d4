import logging
from functools import partial
from typing import Any
from urllib.parse import urlsplit

import socketio
from pydantic import ValidationError
from starlette.types import ASGIApp

from watchpost.errors import ApiError, InternalError, InvalidInputError
from watchpost.logs import log_exception
from watchpost.realtime.client_events import CLIENT_EVENTS, ClientEvent
from watchpost.realtime.connections import ConnectionTracker
from watchpost.runtime import Runtime
from watchpost.schemas.base import Schema
from watchpost.schemas.errors import ErrorRead
from watchpost.services.sessions import authenticate_token

logger = logging.getLogger(__name__)

MAX_EVENT_BYTES = 100_000


def create_socket_app(runtime: Runtime) -> ASGIApp:
    def is_allowed_origin(origin: str | None, environ: dict[str, Any]) -> bool:
        # React Native sends the API's own origin.
        is_same_host = urlsplit(origin or "").netloc == environ.get("HTTP_HOST")
        return is_same_host or origin in runtime.settings.cors_origins

    server = socketio.AsyncServer(
        async_mode="asgi",
        client_manager=runtime.socket_publisher.manager,
        transports=["websocket"],
        cors_allowed_origins=is_allowed_origin,
        max_http_buffer_size=MAX_EVENT_BYTES,
        # Handles one socket's events sequentially, so its messages are stored in the order sent.
        async_handlers=False,
    )

    async def handle_connect(socket_id: str, _environ: Any, auth: Any = None) -> None:
        token = str(auth.get("token")) if isinstance(auth, dict) else ""
        try:
            async with runtime.begin_transaction() as session:
                caller = await authenticate_token(session, token)
            caller.require_actor()
        except Exception as error:
            code = _build_refusal("connect", error).code
            raise socketio.exceptions.ConnectionRefusedError(code) from error
        await server.save_session(socket_id, {"token": token})
        await server.enter_room(socket_id, str(caller.device_session.id))

    async def handle_event(
        event: ClientEvent, socket_id: str, payload: Any = None, *_extra_arguments: Any
    ) -> dict[str, Any]:
        try:
            token = (await server.get_session(socket_id))["token"]
            acknowledgement = await _run_event(runtime, event, token, payload)
        except Exception as error:
            acknowledgement = _build_refusal(event.name, error)
        return acknowledgement.model_dump(mode="json")

    server.on("connect", handle_connect)
    for event in CLIENT_EVENTS:
        server.on(event.name, partial(handle_event, event))
    socket_app = ConnectionTracker(socketio.ASGIApp(server, socketio_path=None))
    # Events may have been lost. The app refetches everything when it reconnects.
    runtime.socket_publisher.manager.on_resubscribe = lambda: runtime.start_background_task(
        socket_app.close_connections()
    )
    return socket_app


async def _run_event(runtime: Runtime, event: ClientEvent, token: str, payload: Any) -> Schema:
    """Run the event like a request: authenticated anew, and committed before it is answered."""
    async with runtime.begin_transaction() as session:
        actor = (await authenticate_token(session, token)).require_actor()
        return await event.service_function(session, actor, _parse_request(event, payload))


def _parse_request(event: ClientEvent, payload: Any) -> Schema:
    try:
        return event.request_schema.model_validate(payload)
    except ValidationError as error:
        problem = error.errors()[0]
        location = ".".join(map(str, ("payload", *problem["loc"])))
        raise InvalidInputError(f"{location}: {problem['msg']}") from error


def _build_refusal(event_name: str, error: Exception) -> ErrorRead:
    if not isinstance(error, ApiError):
        log_exception(logger, f"Socket event {event_name} failed", error)
        error = InternalError()
    return ErrorRead(code=error.code, message=error.message)
