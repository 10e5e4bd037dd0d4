"""Each process is killed and restarted while a member writes, retrying as the app's outbox does."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from datetime import timedelta

import httpx2
import socketio

from dev.fakes import create_fake_gateways
from dev.processes import STARTUP_TIMEOUT_SECONDS, wait_until
from tests.factories.chat import build_message, find_channel_id
from tests.factories.schedule import create_shift
from tests.factories.team import Team, create_team, generate_id, load_rows
from tests.faults.installation import PROCESS_NAMES, run_installation
from watchpost.app import create_app
from watchpost.clock import get_now
from watchpost.models.chat import Message
from watchpost.models.incidents import Incident
from watchpost.models.schedule import AssignmentState, ShiftAssignment

MAX_ROUND_COUNT = 150
ROUND_INTERVAL_SECONDS = 0.2
RETRY_INTERVAL_SECONDS = 0.1
OUTAGE_SECONDS = 1


@dataclass
class WriteIds:
    reports: list[str] = field(default_factory=list)
    messages: list[str] = field(default_factory=list)
    shifts: list[str] = field(default_factory=list)


class Writer:
    """Each round submits a report, sends a message and accepts a shift."""

    def __init__(self, team: Team, url: str, channel_id: str, shift_ids: list[str]) -> None:
        self._team, self._url, self._channel_id, self._shift_ids = team, url, channel_id, shift_ids
        self._http = httpx2.AsyncClient(base_url=url, headers=team.member.headers, timeout=30)
        self._socket = socketio.AsyncClient(
            reconnection_delay=0.2, reconnection_delay_max=1, handle_sigint=False
        )
        self.acknowledged = WriteIds()
        self.should_stop = False

    async def write_rounds(self) -> None:
        auth = {"token": self._team.member.token}
        await self._socket.connect(self._url, auth=auth, transports=["websocket"], wait_timeout=30)
        for shift_id in self._shift_ids:
            await asyncio.gather(
                self._retry(self._submit_report, generate_id(), self.acknowledged.reports),
                self._retry(self._send_message, generate_id(), self.acknowledged.messages),
                self._retry(self._accept_shift, shift_id, self.acknowledged.shifts),
            )
            if self.should_stop:
                break
            await asyncio.sleep(ROUND_INTERVAL_SECONDS)
        await self._socket.shutdown()
        await self._http.aclose()

    async def wait_for_rounds(self, added_count: int) -> None:
        expected_count = min(len(self.acknowledged.messages) + added_count, MAX_ROUND_COUNT)

        async def has_written() -> bool:
            return len(self.acknowledged.messages) >= expected_count

        await wait_until(has_written, STARTUP_TIMEOUT_SECONDS)

    async def _retry(
        self, write: Callable[[str], Awaitable[bool]], write_id: str, acknowledged_ids: list[str]
    ) -> None:
        async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS * 2):
            while True:
                try:
                    if await write(write_id):
                        break
                except (httpx2.TransportError, socketio.exceptions.SocketIOError):
                    pass
                await asyncio.sleep(RETRY_INTERVAL_SECONDS)
        acknowledged_ids.append(write_id)

    async def _submit_report(self, report_id: str) -> bool:
        content = {
            "occurredAt": "2027-01-03T09:00:00",
            "campusId": self._team.campus_id,
            "category": "medical",
            "severity": 2,
            "narrative": "A guest slipped on the lobby steps.",
        }
        body = {"baseRevision": 0, "revision": 1, "content": content}
        return (await self._http.post(f"/incidents/{report_id}/submit", json=body)).is_success

    async def _send_message(self, message_id: str) -> bool:
        message = build_message(self._channel_id, id=message_id)
        return "code" not in await self._socket.call("message:send", message, timeout=5)

    async def _accept_shift(self, shift_id: str) -> bool:
        return (await self._http.post(f"/shifts/{shift_id}/accept")).is_success


async def create_writer(team: Team, url: str) -> Writer:
    shifts = [
        await create_shift(team, starts_at=get_now() + timedelta(days=day), assigned=[team.member])
        for day in range(1, MAX_ROUND_COUNT + 1)
    ]
    channel_id = await find_channel_id(team.member)
    return Writer(team, url, channel_id, [str(shift.id) for shift in shifts])


async def load_stored_ids(team: Team) -> WriteIds:
    is_accepted = ShiftAssignment.state == AssignmentState.ACCEPTED
    reports = await load_rows(team.runtime, Incident)
    messages = await load_rows(team.runtime, Message)
    assignments = await load_rows(team.runtime, ShiftAssignment, is_accepted)
    return WriteIds(
        reports=[str(row.id) for row in sorted(reports, key=lambda row: row.number_sequence)],
        messages=[str(row.id) for row in sorted(messages, key=lambda row: row.sequence)],
        shifts=[str(row.shift_id) for row in sorted(assignments, key=lambda row: row.created_at)],
    )


async def test_acknowledged_writes_are_stored_once_and_in_order_across_restarts():
    async with run_installation() as installation:
        app = create_app(installation.settings, create_fake_gateways(installation.settings))
        team = await create_team(app)
        writer = await create_writer(team, installation.url)
        await team.runtime.close()

        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(writer.write_rounds())
            for name in PROCESS_NAMES:
                await writer.wait_for_rounds(3)
                await installation.kill_process(name)
                await asyncio.sleep(OUTAGE_SECONDS)
                await installation.start_process(name)
            await writer.wait_for_rounds(3)
            writer.should_stop = True
        stored_ids = await load_stored_ids(team)
        await team.runtime.close()

    assert stored_ids == writer.acknowledged
