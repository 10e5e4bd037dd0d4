import logging
import time

from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from watchpost.errors import InternalError, UnavailableError
from watchpost.logs import log_exception
from watchpost.middleware.error_responses import build_error_response

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    """Logs each request by its route template, and answers unhandled errors."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        started_at = time.perf_counter()
        status_code = None

        async def send_and_record(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                # The phone's HTTP cache is unencrypted and outlives a sign-out.
                MutableHeaders(scope=message)["Cache-Control"] = "no-store"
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
        route_template = getattr(scope.get("route"), "path", "unmatched")
        duration_ms = (time.perf_counter() - started_at) * 1000
        logger.info("%s %s %s %.1fms", scope["method"], route_template, status_code, duration_ms)
