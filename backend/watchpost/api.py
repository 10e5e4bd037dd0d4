"""The HTTP API, without any connection to the outside, so its OpenAPI file needs no services."""

from fastapi import FastAPI
from starlette.types import Lifespan

from watchpost.middleware.error_responses import add_error_handlers
from watchpost.routes import ROUTERS
from watchpost.schemas.errors import ErrorRead


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = FastAPI(
        title="Watchpost",
        lifespan=lifespan,
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorRead, "description": "The request was refused."}},
    )
    add_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    return api
