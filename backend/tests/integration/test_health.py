from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from dev.fakes import create_fake_gateways
from dev.processes import find_free_port
from tests.client import ApiClient, get_refusal
from watchpost.app import create_app


@asynccontextmanager
async def open_client(settings, **changed_settings) -> AsyncIterator[ApiClient]:
    app = create_app(settings.model_copy(update=changed_settings), create_fake_gateways(settings))
    yield ApiClient(app)
    await app.state.runtime.close()


async def test_process_with_its_services_is_ready(anonymous):
    assert await anonymous.get_json("/health/ready") == {"isRedisReachable": True}


async def test_process_without_postgresql_is_live_but_not_ready(settings):
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/watchpost"
    async with open_client(settings, database_url=database_url) as client:
        assert (await client.get("/health/live")).status_code == 204
        assert get_refusal(await client.get("/health/ready")) == (503, "unavailable")


async def test_process_without_redis_is_ready_and_says_so(settings):
    async with open_client(settings, redis_url=f"redis://127.0.0.1:{find_free_port()}") as client:
        assert await client.get_json("/health/ready") == {"isRedisReachable": False}
