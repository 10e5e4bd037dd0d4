"""Two API instances share a Redis that the test owns. Its outage drops the events between them."""

import asyncio
from contextlib import asynccontextmanager

from dev.fakes import create_fake_gateways
from dev.processes import find_free_port, run_redis, wait_until
from tests.client import ApiClient
from tests.factories.tasks import create_task
from tests.sockets import serve_app
from watchpost.app import create_app


@asynccontextmanager
async def create_instance(settings, redis_port):
    instance_settings = settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{redis_port}"})
    app = create_app(instance_settings, create_fake_gateways(instance_settings))
    yield app
    await app.state.runtime.close()


async def wait_for_delivery(writer, socket):
    """Write until an event arrives, because an instance subscribes in the background."""
    socket.events.clear()

    async def has_event():
        await create_task(writer)
        return bool(socket.events)

    await wait_until(has_event)


async def test_socket_reconnects_and_receives_events_after_a_redis_outage(
    team, settings, sockets, tmp_path
):
    port = find_free_port()
    async with (
        create_instance(settings, port) as writing_app,
        create_instance(settings, port) as reading_app,
        serve_app(reading_app) as url,
    ):
        writer = ApiClient(writing_app, team.leader.token)
        has_reconnected = asyncio.Event()
        async with run_redis(port, tmp_path):
            socket = await sockets.connect(team.member.token, url, reconnection=True)
            await wait_for_delivery(writer, socket)
            socket.client.on("connect", has_reconnected.set)

        async with run_redis(port, tmp_path):
            await asyncio.wait_for(has_reconnected.wait(), timeout=30)
            await wait_for_delivery(writer, socket)
            await sockets.disconnect_all()

    assert socket.list_payloads("data:changed")[0] == {"topics": ["tasks"]}
