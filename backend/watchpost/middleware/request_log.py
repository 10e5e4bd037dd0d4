import logging
import time
from uuid import uuid4

from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from watchpost.errors import InternalError, UnavailableError
from watchpost.logs import log_context, log_exception
from watchpost.middleware.error_responses import build_error_response

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    """Gives each request an id, logs it by its route template, and answers unhandled errors."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        # Never taken from the request, where a client could put any text.
        request_id = uuid4().hex
        context_token = log_context.set({"request_id": request_id})
        try:
            await self._handle_request(scope, receive, send, request_id)
        finally:
            log_context.reset(context_token)

    async def _handle_request(
        self, scope: Scope, receive: Receive, send: Send, request_id: str
    ) -> None:
        started_at = time.perf_counter()
        status_code = None

        async def send_and_record(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers["X-Request-ID"] = request_id
                # The phone's HTTP cache is unencrypted and outlives a sign-out.
                headers["Cache-Control"] = "no-store"
            await send(message)

        try:
            await self._app(scope, receive, send_and_record)
        except Exception as error:
            log_exception(logger, "Request failed", error)
            if status_code is None:
                is_outage = isinstance(error, OperationalError | PoolTimeoutError)
                response = build_error_response(
                    UnavailableError() if is_outage else InternalError()
                )
                await response(scope, receive, send_and_record)
        fields = {
            "method": scope["method"],
            "route": getattr(scope.get("route"), "path", "unmatched"),
            "status": status_code,
            "duration_ms": round((time.perf_counter() - started_at) * 1000, 1),
        }
        logger.info("Request ended", extra={"fields": fields})
