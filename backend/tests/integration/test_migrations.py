from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import Enum, text
from sqlmodel import SQLModel

from dev.demo import seed_demo_church
from tests.factories.team import load_rows
from watchpost.models.churches import Church


async def test_migrations_match_the_models(runtime):
    def list_differences(connection):
        return compare_metadata(MigrationContext.configure(connection), SQLModel.metadata)

    async with runtime.engine.connect() as connection:
        assert await connection.run_sync(list_differences) == []


async def test_database_enums_match_the_models(runtime):
    expected = {
        column.type.name: column.type.enums
        for table in SQLModel.metadata.tables.values()
        for column in table.columns
        if isinstance(column.type, Enum)
    }

    async with runtime.engine.connect() as connection:
        rows = await connection.execute(
            text("""
                SELECT typname, array_agg(enumlabel::text ORDER BY enumsortorder)
                FROM pg_enum JOIN pg_type ON pg_type.oid = enumtypid GROUP BY typname
            """)
        )

    assert dict(rows.all()) == expected


async def test_demo_church_seeds_into_the_migrated_schema(runtime):
    async with runtime.begin_transaction() as session:
        await seed_demo_church(session, "test", with_content=True)

    assert [church.name for church in await load_rows(runtime, Church)] == ["Grace Fellowship"]
