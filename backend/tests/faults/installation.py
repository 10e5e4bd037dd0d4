"""A whole installation on loopback, whose processes a test kills and starts again."""

import asyncio
import os
import shutil
import signal
import subprocess
import sys
import tempfile
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from pathlib import Path

from dev.database import prepare_database
from dev.processes import (
    build_environment,
    find_free_port,
    run_api_process,
    run_process,
    run_redis,
    wait_until,
)
from dev.settings import DevSettings

PROCESS_NAMES = ("postgres", "redis", "api", "worker")
# PostgreSQL refuses to run as root.
POSTGRES_USER = "nobody" if os.geteuid() == 0 else None


def find_postgres_program(name: str) -> Path:
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip()) / name


class Installation:
    def __init__(self, directory: Path) -> None:
        self._directory = directory
        self._postgres_port, self._redis_port, self._api_port = (find_free_port() for _ in range(3))
        self._running: dict[str, AsyncExitStack] = {}
        self.url = f"http://127.0.0.1:{self._api_port}"
        self.settings = DevSettings(
            database_url=f"postgresql://postgres@127.0.0.1:{self._postgres_port}/watchpost",
            redis_url=f"redis://127.0.0.1:{self._redis_port}",
            media_directory=directory / "media",
        )

    async def start_process(self, name: str) -> None:
        environment = build_environment(self.settings)
        worker = [sys.executable, "-m", "celery", "--app", "dev.worker", "worker", "--pool", "solo"]
        runners = {
            "postgres": self._run_postgres,
            "redis": lambda: run_redis(self._redis_port, self._directory),
            "api": lambda: run_api_process(environment, self._api_port),
            "worker": lambda: run_process(*worker, environment=environment),
        }
        self._running[name] = AsyncExitStack()
        await self._running[name].enter_async_context(runners[name]())

    async def kill_process(self, name: str) -> None:
        await self._running.pop(name).aclose()

    async def kill_all_processes(self) -> None:
        for name in reversed(list(self._running)):
            await self.kill_process(name)

    async def _start_postgres_program(self, name: str, *options: str) -> asyncio.subprocess.Process:
        return await asyncio.create_subprocess_exec(
            find_postgres_program(name),
            *options,
            cwd=self._directory,
            user=POSTGRES_USER,
            stdout=subprocess.DEVNULL,
        )

    async def create_cluster(self) -> None:
        options = ["-D", "data", "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-locale", "-N"]
        process = await self._start_postgres_program("initdb", *options)
        assert await process.wait() == 0

    @asynccontextmanager
    async def _run_postgres(self) -> AsyncIterator[None]:
        address = ["-h", "127.0.0.1", "-p", str(self._postgres_port)]

        async def is_ready() -> bool:
            return await (await self._start_postgres_program("pg_isready", *address)).wait() == 0

        process = await self._start_postgres_program("postgres", "-D", "data", "-k", "", *address)
        try:
            await wait_until(is_ready, timeout_seconds=90)
            yield
        finally:
            # Aborts every backend without a checkpoint, so the next start is a crash recovery.
            process.send_signal(signal.SIGQUIT)
            await process.wait()


@asynccontextmanager
async def run_installation() -> AsyncIterator[Installation]:
    with tempfile.TemporaryDirectory() as directory:
        if POSTGRES_USER:
            shutil.chown(directory, POSTGRES_USER)
        installation = Installation(Path(directory))
        try:
            await installation.create_cluster()
            for name in PROCESS_NAMES:
                await installation.start_process(name)
                if name == "postgres":
                    prepare_database(installation.settings.database_url)
            yield installation
        finally:
            await installation.kill_all_processes()
