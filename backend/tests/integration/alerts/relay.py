"""A loopback server that answers like Gorush's `POST /api/push` in sync mode."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from aiohttp import web
from aiohttp.test_utils import TestServer

MAX_NOTIFICATIONS = 100
PLATFORM_NAMES = {1: "ios", 2: "android"}


class MockRelay:
    def __init__(self) -> None:
        self.url = ""
        self.notifications: list[dict[str, Any]] = []
        self.errors_by_token: dict[str, str] = {}
        self.enabled_platforms = set(PLATFORM_NAMES)
        self.response_override: web.Response | None = None

    async def handle_push(self, request: web.Request) -> web.Response:
        if self.response_override is not None:
            return self.response_override
        notifications = (await request.json())["notifications"]
        if not 0 < len(notifications) <= MAX_NOTIFICATIONS:
            return web.json_response({"code": 400, "message": "Invalid count"}, status=400)
        accepted = [item for item in notifications if item["platform"] in self.enabled_platforms]
        self.notifications += accepted
        logs = [
            {
                "notif_id": notification["notif_id"],
                "type": "failed-push",
                "platform": PLATFORM_NAMES[notification["platform"]],
                "token": "*" * len(token),
                "message": notification["message"],
                "error": self.errors_by_token[token],
            }
            for notification in accepted
            for token in notification["tokens"]
            if token in self.errors_by_token
        ]
        token_count = sum(len(notification["tokens"]) for notification in accepted)
        return web.json_response({"success": "ok", "counts": token_count, "logs": logs})


@asynccontextmanager
async def serve_mock_relay() -> AsyncIterator[MockRelay]:
    relay = MockRelay()
    application = web.Application()
    application.router.add_post("/api/push", relay.handle_push)
    async with TestServer(application, host="127.0.0.1") as server:
        relay.url = str(server.make_url("/api/push"))
        yield relay
