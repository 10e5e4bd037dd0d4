"""Runs the production worker and scheduler against a Redis that the test owns."""

import sys
from contextlib import asynccontextmanager

import pytest

from dev.fakes import create_fake_gateways
from dev.processes import (
    STARTUP_TIMEOUT_SECONDS,
    build_environment,
    find_free_port,
    run_process,
    run_redis,
    wait_until,
)
from tests.client import ApiClient
from tests.factories.alerts import post_announcement, register_push_token
from tests.integration.alerts.relay import serve_mock_relay
from watchpost.app import create_app


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
async def isolated_app(settings, redis_port):
    """An API on the test database and on the Redis at `redis_port`."""
    isolated_settings = settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{redis_port}"})
    app = create_app(isolated_settings, create_fake_gateways(isolated_settings))
    yield app
    await app.state.runtime.close()


@asynccontextmanager
async def run_celery(settings, relay, directory):
    environment = build_environment(settings) | {
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(find_free_port()),
        "MAIL_FROM": "watchpost@example.org",
        "PUSH_RELAY_URL": relay.url,
        "PUSH_IOS_BUNDLE_ID": "org.example.watchpost",
    }
    celery = [sys.executable, "-m", "celery", "--app", "watchpost.worker"]
    async with (
        run_process(*celery, "worker", "--pool", "solo", environment=environment),
        run_process(*celery, "beat", "-s", str(directory / "schedule"), environment=environment),
    ):
        yield


def list_pushed_subject_ids(relay):
    return [notification["data"]["body"]["subjectId"] for notification in relay.notifications]


async def wait_for_push(relay, announcement):
    async def is_pushed():
        return announcement["id"] in list_pushed_subject_ids(relay)

    await wait_until(is_pushed, STARTUP_TIMEOUT_SECONDS)


async def test_announcement_posted_while_redis_is_stopped_is_pushed_once_after_it_returns(
    team, isolated_app, redis_port, tmp_path
):
    runtime = isolated_app.state.runtime
    leader = ApiClient(isolated_app, team.leader.token)
    member = ApiClient(isolated_app, team.member.token)
    await register_push_token(member)

    async with (
        serve_mock_relay() as relay,
        run_redis(redis_port, tmp_path) as redis,
        run_celery(runtime.settings, relay, tmp_path),
    ):
        before = await post_announcement(leader)
        await wait_for_push(relay, before)
        redis.kill()
        await redis.wait()

        during = await post_announcement(leader)
        await runtime.wait_for_background_tasks()
        assert (await member.get_json("/home"))["announcements"][0]["id"] == during["id"]

        async with run_redis(redis_port, tmp_path):
            await wait_for_push(relay, during)
            after = await post_announcement(leader)
            await wait_for_push(relay, after)

    assert list_pushed_subject_ids(relay) == [before["id"], during["id"], after["id"]]
