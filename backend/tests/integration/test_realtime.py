import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError
from sqlmodel import col

from dev.fakes import create_fake_gateways
from tests.factories.alerts import add_phone, build_alert_content
from watchpost.jobs.runner import run_job
from watchpost.models.members import LEADER_ROLES, Membership
from watchpost.realtime.emit import emit_to_members
from watchpost.runtime import Runtime
from watchpost.schemas.base import Topic
from watchpost.schemas.realtime import DataChanged
from watchpost.services.alerts import create_alerts

EVENT = DataChanged(topics=[Topic.WATCHLIST])
EVENT_PAYLOAD = {"topics": ["watchlist"]}


async def emit_event(team, *conditions):
    async with team.runtime.begin_transaction() as session:
        await emit_to_members(session, EVENT, *conditions)


async def emit_to_church(team):
    await emit_event(team, col(Membership.church_id) == team.church.id)


async def list_received_payloads(team, socket):
    """Broadcast a barrier event, and return what the socket received up to it."""
    await team.runtime.wait_for_background_tasks()
    await team.runtime.socket_publisher.manager.emit("barrier", {})
    await socket.wait_for_event("barrier")
    return socket.list_payloads("data:changed")


@pytest.mark.parametrize("token", [None, "invalid"])
async def test_connection_without_a_valid_token_is_refused(sockets, token):
    with pytest.raises(SocketConnectionError):
        await sockets.connect(token)


async def test_deactivated_member_cannot_connect(team, sockets):
    await team.deactivate_person(team.member)

    with pytest.raises(SocketConnectionError):
        await sockets.connect(team.member.token)


async def test_event_reaches_only_its_church(team, other_team, sockets):
    own_socket = await sockets.connect(team.member.token)
    other_socket = await sockets.connect(other_team.member.token)

    await emit_to_church(team)

    assert await list_received_payloads(team, other_socket) == []
    assert await own_socket.wait_for_event("data:changed") == EVENT_PAYLOAD


async def test_event_with_no_recipients_reaches_nobody(team, sockets):
    socket = await sockets.connect(team.member.token)

    await emit_event(team, col(Membership.name) == "Nobody")

    assert await list_received_payloads(team, socket) == []


async def test_deactivation_stops_events_on_an_open_socket(team, sockets):
    socket = await sockets.connect(team.member.token)

    await team.deactivate_person(team.member)
    await emit_to_church(team)

    assert await list_received_payloads(team, socket) == []
    assert socket.list_payloads("session:changed") == [{}]


async def test_sign_out_stops_events_on_an_open_socket(team, sockets):
    socket = await sockets.connect(team.member.token)

    await team.member.post_json("/auth/sign-out")
    await emit_to_church(team)

    assert await list_received_payloads(team, socket) == []
    assert socket.list_payloads("session:changed") == [{}]


async def test_remote_sign_out_tells_the_open_socket(team, sockets):
    lost_phone = await add_phone(team, team.member)
    device = (await lost_phone.get_json("/me/devices"))[0]
    socket = await sockets.connect(lost_phone.token)

    await team.member.delete(f"/me/devices/{device['id']}")

    assert await socket.wait_for_event("session:changed") == {}


@pytest.mark.parametrize(
    ("persona", "new_role", "expected_count"), [("leader", "member", 0), ("member", "leader", 1)]
)
async def test_role_change_applies_to_an_open_socket(
    team, sockets, persona, new_role, expected_count
):
    person = getattr(team, persona)
    socket = await sockets.connect(person.token)

    await team.admin.patch_json(f"/members/{person.id}", {"role": new_role})
    await emit_event(team, col(Membership.role).in_(LEADER_ROLES))

    assert (await list_received_payloads(team, socket)).count(EVENT_PAYLOAD) == expected_count
    assert socket.list_payloads("session:changed") == [{}]


async def test_job_with_its_own_runtime_reaches_a_socket_through_redis(team, sockets, settings):
    socket = await sockets.connect(team.member.token)
    content = build_alert_content()
    worker_runtime = Runtime(settings, create_fake_gateways(settings))

    async def alert_member(session):
        await create_alerts(session, team.church, [team.member.membership.id], content)

    await run_job(worker_runtime, alert_member)
    await worker_runtime.close()

    assert (await socket.wait_for_event("alert:new"))["title"] == content.title
