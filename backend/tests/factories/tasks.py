from typing import Any

from tests.client import ApiClient
from tests.factories.team import generate_id


def build_task(**overrides: Any) -> dict[str, Any]:
    return {"id": generate_id(), "title": "Check AED pads", **overrides}


def build_checklist(*texts: str) -> list[dict[str, str]]:
    return [{"id": generate_id(), "text": text} for text in texts]


async def create_task(client: ApiClient, **overrides: Any) -> dict[str, Any]:
    return await client.post_json("/tasks", build_task(**overrides))


async def move_task(
    client: ApiClient, task: dict[str, Any], status: str, after: dict[str, Any] | None = None
) -> dict[str, Any]:
    body = {"status": status, "afterTaskId": after["id"] if after else None}
    return await client.post_json(f"/tasks/{task['id']}/move", body)


async def mark_item_done(client: ApiClient, task: dict[str, Any], index: int) -> dict[str, Any]:
    path = f"/tasks/{task['id']}/checklist/{task['checklist'][index]['id']}"
    return await client.patch_json(path, {"isDone": True})


async def get_column(client: ApiClient, status: str, **filters: Any) -> dict[str, Any]:
    board = await client.get_json("/tasks/board", **filters)
    return next(column for column in board["columns"] if column["status"] == status)


async def list_column_titles(client: ApiClient, status: str, **filters: Any) -> list[str]:
    return [task["title"] for task in (await get_column(client, status, **filters))["items"]]
