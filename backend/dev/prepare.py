"""Checks the services, then creates and migrates the database: `python -m dev.prepare`."""

import argparse
import sys

import psycopg
from redis import Redis, RedisError

from dev.database import delete_stored_data, prepare_database
from dev.settings import DevSettings


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    arguments = parser.parse_args()
    settings = DevSettings()
    try:
        Redis.from_url(settings.redis_url, socket_connect_timeout=5).ping()
        if arguments.reset:
            delete_stored_data(settings)
        prepare_database(settings.database_url)
    except RedisError:
        sys.exit("Cannot reach Redis. Start it, or set REDIS_URL (redis://host:6379/0).")
    except psycopg.OperationalError:
        sys.exit(
            "Cannot connect to PostgreSQL. Start it, or set DATABASE_URL "
            "(postgresql://user:password@host:5432/watchpost_dev)."
        )


if __name__ == "__main__":
    main()
