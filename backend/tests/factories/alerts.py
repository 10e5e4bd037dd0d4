from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import Any
from uuid import uuid4

import time_machine

from tests.client import ApiClient
from tests.factories.team import Person, Team, create_token, generate_id
from watchpost.clock import get_now
from watchpost.jobs.runner import run_job
from watchpost.models.alerts import AlertSubject
from watchpost.models.churches import AlertKind
from watchpost.runtime import Runtime
from watchpost.schemas.alerts import AlertContent
from watchpost.services.alert_delivery import deliver_pending_alerts
from watchpost.services.alerts import create_alerts


def build_alert_content(**overrides: Any) -> AlertContent:
    defaults = {
        "kind": AlertKind.SCHEDULE,
        "title": "North doors moved",
        "body": "Omar Reyes moved your shift at Main Campus.",
        "subject": AlertSubject.EVENT,
        "subject_id": uuid4(),
    }
    return AlertContent(**defaults | overrides)


async def alert_people(team: Team, *people: Person, **overrides: Any) -> AlertContent:
    content = build_alert_content(**overrides)
    async with team.runtime.begin_transaction() as session:
        await create_alerts(
            session, team.church, [person.membership.id for person in people], content
        )
    await team.runtime.wait_for_background_tasks()
    return content


async def list_inbox(client: ApiClient) -> list[dict[str, Any]]:
    return (await client.get_json("/alerts"))["items"]


async def register_push_token(client: ApiClient, token: str | None = None) -> str:
    token = token or uuid4().hex
    await client.put_json("/me/push-token", {"token": token, "platform": "ios"})
    return token


async def add_phone(team: Team, person: Person) -> ApiClient:
    return ApiClient(team.app, await create_token(team.runtime, person.user))


@contextmanager
def advance_clock(offset: timedelta) -> Iterator[None]:
    with time_machine.travel(get_now() + offset):
        yield


async def deliver_alerts(runtime: Runtime, after: timedelta = timedelta()) -> None:
    """Run the delivery job, as the worker would once `after` has passed."""
    with advance_clock(after):
        await run_job(runtime, deliver_pending_alerts)


def build_announcement(**overrides: Any) -> dict[str, Any]:
    return {
        "id": generate_id(),
        "title": "East lot closed",
        "body": "Use the school lot.",
        "campusId": None,
        **overrides,
    }


async def post_announcement(author: ApiClient, **overrides: Any) -> dict[str, Any]:
    return await author.post_json("/announcements", build_announcement(**overrides))
