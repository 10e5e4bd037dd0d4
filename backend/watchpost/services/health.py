import asyncio

from redis import RedisError
from redis.asyncio import Redis
from sqlalchemy import text
from sqlalchemy.exc import SQLAlchemyError

from watchpost.errors import UnavailableError
from watchpost.runtime import Runtime
from watchpost.schemas.health import ReadinessRead

PROBE_TIMEOUT_SECONDS = 2


async def check_readiness(runtime: Runtime) -> ReadinessRead:
    """Fail without PostgreSQL only: a process without Redis must keep receiving reports."""
    try:
        async with asyncio.timeout(PROBE_TIMEOUT_SECONDS), runtime.engine.connect() as connection:
            await connection.execute(text("SELECT version_num FROM alembic_version"))
    except (SQLAlchemyError, TimeoutError) as error:
        raise UnavailableError("PostgreSQL is unreachable or was never migrated.") from error
    return ReadinessRead(is_redis_reachable=await _is_redis_reachable(runtime.settings.redis_url))


async def _is_redis_reachable(redis_url: str) -> bool:
    try:
        async with asyncio.timeout(PROBE_TIMEOUT_SECONDS), Redis.from_url(redis_url) as redis:
            return bool(await redis.ping())
    except (RedisError, TimeoutError):
        return False
