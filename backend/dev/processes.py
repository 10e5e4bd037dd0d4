"""Real server processes on loopback, for tests and benchmarks."""

import asyncio
import os
import socket
import sys
from collections.abc import AsyncIterator, Awaitable, Callable, Mapping
from contextlib import asynccontextmanager
from pathlib import Path

from watchpost.settings import Settings

BACKEND_DIRECTORY = Path(__file__).parent.parent
STARTUP_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.02


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def build_environment(settings: Settings) -> dict[str, str]:
    return {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_NAMESPACE": settings.redis_namespace,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }


async def wait_until(condition: Callable[[], Awaitable[bool]], timeout_seconds: float = 30) -> None:
    async with asyncio.timeout(timeout_seconds):
        while not await condition():  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def wait_for_port(port: int) -> None:
    async def is_listening() -> bool:
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", port)) == 0

    await wait_until(is_listening, STARTUP_TIMEOUT_SECONDS)


@asynccontextmanager
async def run_process(
    *command: str, environment: Mapping[str, str] | None = None, is_silent: bool = False
) -> AsyncIterator[asyncio.subprocess.Process]:
    process = await asyncio.create_subprocess_exec(
        *command,
        cwd=BACKEND_DIRECTORY,
        env=environment,
        stdout=asyncio.subprocess.DEVNULL,
        stderr=asyncio.subprocess.DEVNULL if is_silent else None,
    )
    try:
        yield process
    finally:
        if process.returncode is None:
            process.kill()
        await process.wait()


@asynccontextmanager
async def run_api_process(
    environment: Mapping[str, str],
    port: int,
    entry: str = "dev.main:app",
    *,
    is_silent: bool = False,
) -> AsyncIterator[asyncio.subprocess.Process]:
    command = [sys.executable, "-m", "uvicorn", entry, "--port", str(port)]
    options = ["--ws-per-message-deflate", "false"]
    async with run_process(
        *command, *options, environment=environment, is_silent=is_silent
    ) as process:
        await wait_for_port(port)
        yield process


@asynccontextmanager
async def run_redis(port: int, directory: Path) -> AsyncIterator[asyncio.subprocess.Process]:
    options = ["--bind", "127.0.0.1", "--port", str(port), "--save", "", "--dir", str(directory)]
    async with run_process("redis-server", *options) as process:
        await wait_for_port(port)
        yield process
