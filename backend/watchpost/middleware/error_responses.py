"""Gives every failure the `{code, message}` shape. No response echoes the caller's input."""

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from watchpost.errors import ApiError, InvalidInputError, NotFoundError, TooLargeError

MAX_REPORTED_PROBLEMS = 5


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse({"code": error.code, "message": error.message}, error.status_code)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        problems = [
            f"{'.'.join(map(str, problem['loc']))}: {problem['msg']}"
            for problem in error.errors()[:MAX_REPORTED_PROBLEMS]
        ]
        return build_error_response(InvalidInputError("; ".join(problems)))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == 413:
            return _build_body_limit_response(request.scope)
        code = NotFoundError.code if error.status_code == 404 else InvalidInputError.code
        content = {"code": code, "message": error.detail}
        return JSONResponse(content, error.status_code, error.headers)


class BodyLimitResponseMiddleware:
    """Replaces Starlette's plain-text 413 with an error that names the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == 413 and _is_plain_text(message):
                is_replaced = True
                await _build_body_limit_response(scope)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self._app(scope, receive, send_or_replace)


def _build_body_limit_response(scope: Scope) -> JSONResponse:
    megabytes = scope[MAX_BODY_SIZE_SCOPE_KEY] // 1024**2
    return build_error_response(TooLargeError(f"The request body is limited to {megabytes} MB."))


def _is_plain_text(response_start: Message) -> bool:
    content_type: bytes = dict(response_start["headers"]).get(b"content-type", b"")
    return content_type.startswith(b"text/plain")
