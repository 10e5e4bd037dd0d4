from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from fastapi import FastAPI
from httpx2 import ASGITransport, AsyncClient, Response
from sqlalchemy import event

from watchpost.runtime import Runtime


class ApiClient(AsyncClient):
    """Calls the app in this process, as one signed-in user or as nobody."""

    def __init__(self, app: FastAPI, token: str | None = None) -> None:
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        super().__init__(transport=ASGITransport(app), base_url="http://test", headers=headers)
        self.token = token

    async def get_json(self, path: str, **params: Any) -> Any:
        return parse_success(await self.get(path, params=params))

    async def post_json(self, path: str, body: Any = None) -> Any:
        return parse_success(await self.post(path, json=body))

    async def patch_json(self, path: str, body: Any) -> Any:
        return parse_success(await self.patch(path, json=body))

    async def put_json(self, path: str, body: Any = None) -> Any:
        return parse_success(await self.put(path, json=body))


def parse_success(response: Response) -> Any:
    assert response.is_success, f"{response.status_code} {response.text}"
    return response.json() if response.content else None


def get_refusal(response: Response) -> tuple[int, str]:
    """Return the status and the error code."""
    assert response.is_error, f"Expected an error, got {response.status_code} {response.text}"
    return response.status_code, response.json()["code"]


@contextmanager
def record_queries(runtime: Runtime) -> Iterator[list[str]]:
    statements: list[str] = []

    def record_statement(_connection, _cursor, statement, *_arguments) -> None:
        statements.append(statement)

    event.listen(runtime.engine.sync_engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(runtime.engine.sync_engine, "before_cursor_execute", record_statement)
