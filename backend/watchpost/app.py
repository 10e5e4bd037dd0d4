from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from watchpost.api import create_api
from watchpost.gateways import Gateways
from watchpost.middleware.error_responses import BodyLimitResponseMiddleware
from watchpost.middleware.request_log import RequestLogMiddleware
from watchpost.realtime.server import create_socket_app
from watchpost.runtime import Runtime
from watchpost.settings import Settings

MAX_JSON_BODY_BYTES = 1024 * 1024


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    runtime = Runtime(settings, gateways)

    @asynccontextmanager
    async def manage_runtime(_app: FastAPI) -> AsyncIterator[None]:
        yield
        await runtime.close()

    app = create_api(manage_runtime)
    app.state.runtime = runtime
    app.mount("/socket.io", create_socket_app(runtime))
    # Added here, not through FastAPI's `max_body_size`, so that the next middleware wraps it.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES)
    app.add_middleware(BodyLimitResponseMiddleware)
    app.add_middleware(RequestLogMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
        )
    return app
