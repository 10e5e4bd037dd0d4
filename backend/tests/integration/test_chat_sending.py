import asyncio

import pytest
import socketio
from sqlalchemy import text

from dev.processes import wait_until
from tests.client import parse_success, record_queries
from tests.factories.chat import (
    build_message,
    create_channel,
    emit_join,
    emit_message,
    find_channel,
    find_channel_id,
    list_bodies,
    open_direct_channel,
    store_message,
)
from tests.factories.team import create_newcomer
from watchpost.schemas.realtime import SessionChanged
from watchpost.services.records import acquire_lock


@pytest.fixture
async def channel_id(team):
    return await find_channel_id(team.member)


@pytest.fixture
async def socket(team, sockets):
    return await sockets.connect(team.member.token)


async def test_message_reaches_a_member_who_has_not_joined(team, sockets, socket, channel_id):
    leader_socket = await sockets.connect(team.leader.token)

    sent = await emit_message(socket, build_message(channel_id, "Doors are open"))

    assert (sent["body"], sent["sender"]["name"]) == ("Doors are open", "Maria Bell")
    assert await leader_socket.wait_for_event("message:new") == sent


async def test_message_does_not_reach_people_outside_the_channel(team, socket, channel_id):
    await store_message(team, team.leader, await create_channel(team.leader, team.admin))
    await store_message(team, team.leader, await open_direct_channel(team.leader, team.admin))
    await team.runtime.wait_for_background_tasks()

    await store_message(team, team.leader, channel_id, "For everyone")

    assert (await socket.wait_for_event("message:new"))["body"] == "For everyone"
    assert socket.list_payloads("data:changed") == []


async def test_event_without_recipients_is_not_broadcast(team, socket, channel_id):
    await team.runtime.socket_publisher.publish_event([], SessionChanged())

    await emit_join(socket, channel_id)

    assert socket.events == []


async def test_concurrent_resends_store_one_message(team, sockets, channel_id):
    phones = [await sockets.connect(team.member.token) for _ in range(4)]
    message = build_message(channel_id)

    acknowledgements = await asyncio.gather(*(emit_message(phone, message) for phone in phones))

    assert [acknowledgement["sequence"] for acknowledgement in acknowledgements] == [1] * 4
    assert (await find_channel(team.leader))["unreadCount"] == 1


async def test_resend_does_not_restore_a_deleted_message(team, socket, channel_id):
    message = build_message(channel_id)
    await emit_message(socket, message)
    parse_success(await team.leader.delete(f"/messages/{message['id']}"))

    acknowledgement = await emit_message(socket, message)

    assert (acknowledgement["status"], acknowledgement["body"]) == ("removed", "")


async def test_another_senders_message_id_is_refused(team, socket, channel_id):
    message = await store_message(team, team.leader, channel_id)

    acknowledgement = await emit_message(socket, build_message(channel_id, id=message["id"]))

    assert acknowledgement["code"] == "id_conflict"


async def test_queued_messages_keep_their_order_when_the_first_is_slow(team, socket, channel_id):
    first_message = build_message(channel_id, "Lock the doors")

    async def is_send_blocked():
        async with team.runtime.engine.connect() as connection:
            return await connection.scalar(
                text(
                    "SELECT count(*) > 0 FROM pg_stat_activity "
                    "WHERE datname = current_database() AND wait_event = 'advisory'"
                )
            )

    async with team.runtime.begin_transaction() as blocking_session:
        await acquire_lock(blocking_session, first_message["id"])
        await socket.client.emit("message:send", first_message)
        await socket.client.emit("message:send", build_message(channel_id, "All clear"))
        await wait_until(is_send_blocked)
        assert await list_bodies(team.leader, channel_id) == []
    await socket.wait_for_event("message:new", count=2)

    assert await list_bodies(team.leader, channel_id) == ["Lock the doors", "All clear"]


async def test_concurrent_senders_get_gapless_sequences(team, channel_id):
    senders = [team.admin, team.leader, team.member] * 5

    messages = await asyncio.gather(*(store_message(team, each, channel_id) for each in senders))

    assert sorted(message["sequence"] for message in messages) == list(range(1, 16))


async def test_send_query_count_does_not_depend_on_the_member_count(team, channel_id):
    with record_queries(team.runtime) as small_channel_queries:
        await store_message(team, team.member, channel_id)
    for _ in range(5):
        await team.add_person()

    with record_queries(team.runtime) as large_channel_queries:
        await store_message(team, team.member, channel_id)

    assert len(small_channel_queries) == len(large_channel_queries) == 7


@pytest.mark.parametrize("body", ["", "  \n", "a" * 4001, "a\x00b", "a\ud800b", 7], ids=range(6))
async def test_invalid_body_is_refused(socket, channel_id, body):
    acknowledgement = await emit_message(socket, build_message(channel_id, body))

    assert acknowledgement["code"] == "invalid_input"


@pytest.mark.parametrize("payload", [None, "text", [], ("two", "arguments")])
async def test_payload_that_is_not_an_object_is_refused(socket, payload):
    assert (await emit_message(socket, payload))["code"] == "invalid_input"


async def test_longest_message_fits_in_one_event(socket, channel_id):
    body = "🙏" * 4000

    assert (await emit_message(socket, build_message(channel_id, body)))["body"] == body


async def test_another_churchs_channel_refuses_joins_and_sends(other_team, socket):
    foreign_id = await find_channel_id(other_team.member)

    assert (await emit_join(socket, foreign_id))["code"] == "not_found"
    assert (await emit_message(socket, build_message(foreign_id)))["code"] == "not_found"


async def test_open_socket_is_refused_after_sign_out(team, socket, channel_id):
    await team.member.post_json("/auth/sign-out")

    assert (await emit_message(socket, build_message(channel_id)))["code"] == "unauthenticated"


async def test_connection_is_refused_without_a_valid_token(sockets):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await sockets.connect("not-a-token")


async def test_connection_is_refused_without_a_church(app, sockets):
    newcomer = await create_newcomer(app)

    with pytest.raises(socketio.exceptions.ConnectionError):
        await sockets.connect(newcomer.token)


async def test_direct_channel_with_a_deactivated_member_is_read_only(team, socket):
    direct_id = await open_direct_channel(team.member, team.leader)

    await team.deactivate_person(team.leader)

    assert (await team.member.get_json(f"/channels/{direct_id}"))["canSend"] is False
    assert (await emit_message(socket, build_message(direct_id)))["code"] == "channel_read_only"


async def test_archived_campus_channel_is_read_only(team, socket):
    campus_channel_id = await find_channel_id(team.member, "campus")
    await team.add_campus()

    await team.admin.patch_json(f"/campuses/{team.campus_id}", {"isArchived": True})

    acknowledgement = await emit_message(socket, build_message(campus_channel_id))
    assert acknowledgement["code"] == "channel_read_only"
