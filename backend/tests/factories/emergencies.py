from datetime import timedelta
from typing import Any

import time_machine

from tests.factories.team import Person, Team, generate_id, load_rows
from watchpost.clock import get_now
from watchpost.jobs.runner import run_job
from watchpost.models.alerts import AlertRecord
from watchpost.services.emergencies.escalation import escalate_emergencies


def build_emergency(team: Team, **overrides: Any) -> dict[str, Any]:
    return {
        "id": generate_id(),
        "campusId": team.campus_id,
        "type": "medical",
        "location": "Lobby steps",
        **overrides,
    }


async def raise_emergency(team: Team, sender: Person, **overrides: Any) -> dict[str, Any]:
    return await sender.post_json("/emergencies", build_emergency(team, **overrides))


async def send_response(person: Person, emergency: dict[str, Any], response: str) -> dict[str, Any]:
    return await person.put_json(f"/emergencies/{emergency['id']}/response", {"response": response})


async def post_update(person: Person, emergency: dict[str, Any], body: str) -> dict[str, Any]:
    update = {"id": generate_id(), "body": body}
    return await person.post_json(f"/emergencies/{emergency['id']}/updates", update)


async def end_emergency(person: Person, emergency: dict[str, Any], **body: Any) -> dict[str, Any]:
    return await person.post_json(f"/emergencies/{emergency['id']}/end", body)


async def reload_emergency(person: Person, emergency: dict[str, Any]) -> dict[str, Any]:
    return await person.get_json(f"/emergencies/{emergency['id']}")


async def run_escalation(team: Team, seconds_later: int) -> None:
    with time_machine.travel(get_now() + timedelta(seconds=seconds_later)):
        await run_job(team.runtime, escalate_emergencies)


def get_recipient_ids(emergency: dict[str, Any]) -> set[str]:
    return {recipient["person"]["id"] for recipient in emergency["recipients"]}


async def list_alert_titles(team: Team, person: Person) -> list[str]:
    alerts = await load_rows(
        team.runtime, AlertRecord, AlertRecord.membership_id == person.membership.id
    )
    return [alert.title for alert in sorted(alerts, key=lambda alert: alert.created_at)]
