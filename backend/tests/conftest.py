"""Fixtures. Each pytest process has its own database and Redis namespace."""

from collections.abc import AsyncIterator, Iterator
from uuid import uuid4

import pytest
from fastapi import FastAPI
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text
from sqlmodel import SQLModel

from dev.database import delete_stored_data, prepare_database, replace_database_name
from dev.fakes import FakeMailer, FakePushGateway, create_fake_gateways
from dev.settings import DevSettings
from tests.client import ApiClient
from tests.factories.team import Team, create_team
from tests.sockets import SocketConnector, serve_app
from watchpost.app import create_app
from watchpost.runtime import Runtime
from watchpost.settings import Settings

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def settings(tmp_path_factory: pytest.TempPathFactory) -> Iterator[Settings]:
    name = f"watchpost_test_{uuid4().hex[:12]}"
    test_settings = DevSettings(
        database_url=replace_database_name(DevSettings().database_url, name),
        redis_namespace=name,
        media_directory=tmp_path_factory.mktemp("media"),
        database_pool_size=10,
    )
    try:
        prepare_database(test_settings.database_url)
        yield test_settings
    finally:
        delete_stored_data(test_settings)


@pytest.fixture(scope="session")
async def shared_app(settings: Settings) -> AsyncIterator[FastAPI]:
    app = create_app(settings, create_fake_gateways(settings))
    yield app
    await app.state.runtime.close()


@pytest.fixture
async def app(shared_app: FastAPI, settings: Settings) -> AsyncIterator[FastAPI]:
    """The app with new fakes and an empty database."""
    runtime: Runtime = shared_app.state.runtime
    runtime.gateways = create_fake_gateways(settings)
    yield shared_app
    await runtime.wait_for_background_tasks()
    await delete_all_rows(runtime)


async def delete_all_rows(runtime: Runtime) -> None:
    # Several times faster than TRUNCATE. One statement defers the foreign key checks to its end.
    deletes = ", ".join(
        f'delete_{table} AS (DELETE FROM "{table}")' for table in SQLModel.metadata.tables
    )
    async with runtime.engine.begin() as connection:
        rows = await connection.execute(
            text("SELECT DISTINCT tgrelid::regclass::text FROM pg_trigger WHERE NOT tgisinternal")
        )
        guarded_tables = rows.scalars().all()
        for table in guarded_tables:
            await connection.execute(text(f"ALTER TABLE {table} DISABLE TRIGGER USER"))
        await connection.execute(text(f"WITH {deletes} SELECT 1"))
        for table in guarded_tables:
            await connection.execute(text(f"ALTER TABLE {table} ENABLE TRIGGER USER"))


@pytest.fixture
def runtime(app: FastAPI) -> Runtime:
    return app.state.runtime


@pytest.fixture
def mailer(runtime: Runtime) -> FakeMailer:
    return runtime.gateways.mailer


@pytest.fixture
def push_gateway(runtime: Runtime) -> FakePushGateway:
    return runtime.gateways.push


@pytest.fixture
def anonymous(app: FastAPI) -> ApiClient:
    return ApiClient(app)


@pytest.fixture
async def team(app: FastAPI) -> Team:
    return await create_team(app)


@pytest.fixture
async def other_team(app: FastAPI) -> Team:
    return await create_team(app, church_name="Hillside Chapel")


@pytest.fixture(scope="session")
async def server_url(shared_app: FastAPI) -> AsyncIterator[str]:
    async with serve_app(shared_app) as url:
        yield url


@pytest.fixture
async def sockets(app: FastAPI, server_url: str) -> AsyncIterator[SocketConnector]:
    connector = SocketConnector(server_url)
    yield connector
    await connector.disconnect_all()
