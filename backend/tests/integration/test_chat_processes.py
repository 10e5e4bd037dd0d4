"""Chat across real API processes, which share only PostgreSQL and Redis."""

from contextlib import asynccontextmanager

import pytest
from httpx2 import AsyncClient

from dev.processes import build_environment, find_free_port, run_api_process
from tests.client import parse_success
from tests.factories.chat import (
    build_message,
    emit_join,
    emit_message,
    find_channel,
    find_channel_id,
    list_bodies,
)


@asynccontextmanager
async def serve_api(settings):
    port = find_free_port()
    async with run_api_process(build_environment(settings), port):
        yield f"http://127.0.0.1:{port}"


@pytest.fixture(scope="module")
async def urls(settings):
    async with serve_api(settings) as first_url, serve_api(settings) as second_url:
        yield first_url, second_url


async def test_messages_are_delivered_between_processes(team, sockets, urls):
    channel_id = await find_channel_id(team.leader)
    leader_socket = await sockets.connect(team.leader.token, urls[0])
    member_socket = await sockets.connect(team.member.token, urls[1])

    question = await emit_message(leader_socket, build_message(channel_id, "Doors locked?"))
    assert await member_socket.wait_for_event("message:new") == question

    answer = await emit_message(member_socket, build_message(channel_id, "Yes"))
    assert await leader_socket.wait_for_event("message:new", count=2) == answer


async def test_deactivation_on_one_process_applies_to_a_socket_on_another(team, sockets, urls):
    channel_id = await find_channel_id(team.leader)
    leader_socket = await sockets.connect(team.leader.token, urls[0])
    member_socket = await sockets.connect(team.member.token, urls[1])
    admin_socket = await sockets.connect(team.admin.token, urls[1])

    async with AsyncClient(base_url=urls[0], headers=team.admin.headers, timeout=30) as admin:
        parse_success(await admin.post(f"/members/{team.member.id}/deactivate"))
    await emit_message(leader_socket, build_message(channel_id))
    # The second process has now delivered the message to all of its recipients.
    await admin_socket.wait_for_event("message:new")

    assert (await emit_message(member_socket, build_message(channel_id)))["code"] == "no_membership"
    assert (await emit_join(member_socket, channel_id, 0))["code"] == "no_membership"
    assert member_socket.list_payloads("message:new") == []


async def test_resend_after_a_server_restart_stores_one_message(team, sockets, settings, urls):
    channel_id = await find_channel_id(team.member)
    message = build_message(channel_id, "Lock the doors")
    async with serve_api(settings) as url:
        socket = await sockets.connect(team.member.token, url)
        await socket.client.emit("message:send", message)
        stored_message = await socket.wait_for_event("message:new")

    acknowledgement = await emit_message(await sockets.connect(team.member.token, urls[0]), message)

    assert acknowledgement == stored_message
    assert await list_bodies(team.leader, channel_id) == ["Lock the doors"]
    assert (await find_channel(team.leader))["unreadCount"] == 1
