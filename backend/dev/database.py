"""Creating and dropping the databases of development, tests and benchmarks."""

from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from redis import Redis
from sqlalchemy import make_url

from watchpost.settings import Settings

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    name = _get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    command.upgrade(build_alembic_config(database_url), "head")


def delete_stored_data(settings: Settings) -> None:
    """Drop the database and the Redis keys of `settings`."""
    name = sql.Identifier(_get_database_name(settings.database_url))
    with _connect_to_server(settings.database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
    delete_redis_keys(settings)


def delete_redis_keys(settings: Settings) -> None:
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_namespace}:*", count=1000):
            redis.delete(key)


def _get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise ValueError("DATABASE_URL must name a database")
    return name


def _connect_to_server(database_url: str) -> psycopg.Connection:
    maintenance_url = replace_database_name(database_url, "postgres")
    return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)
