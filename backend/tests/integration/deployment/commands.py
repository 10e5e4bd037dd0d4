"""Runs the commands of docs/deployment.md as they are written there."""

import asyncio
import sys
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from pathlib import Path

from httpx2 import AsyncClient

from dev.processes import BACKEND_DIRECTORY, find_free_port, run_process, wait_for_port

DEPLOYMENT_PAGE = (BACKEND_DIRECTORY.parent / "docs" / "deployment.md").read_text()


def find_command(prefix: str) -> str:
    (command,) = (line for line in DEPLOYMENT_PAGE.splitlines() if line.startswith(prefix))
    return command.replace(".venv/bin", str(Path(sys.executable).parent))


def build_api_command(port: int) -> str:
    return find_command(".venv/bin/uvicorn").replace("--port 8000", f"--port {port}")


async def run_command(command: str, environment: Mapping[str, str]) -> tuple[int | None, str]:
    """Return the exit status and the standard error."""
    process = await asyncio.create_subprocess_shell(
        command, cwd=BACKEND_DIRECTORY, env=environment, stderr=asyncio.subprocess.PIPE
    )
    _, error_output = await process.communicate()
    return process.returncode, error_output.decode()


async def run_documented_commands(environment: Mapping[str, str], *prefixes: str) -> None:
    for prefix in prefixes:
        exit_status, error_output = await run_command(find_command(prefix), environment)
        assert exit_status == 0, error_output


@asynccontextmanager
async def run_production_api(
    environment: Mapping[str, str], log_path: Path
) -> AsyncIterator[AsyncClient]:
    port = find_free_port()
    command = f"exec {build_api_command(port)} >'{log_path}' 2>&1"
    async with run_process("sh", "-c", command, environment=environment):
        await wait_for_port(port)
        async with AsyncClient(
            base_url=f"http://127.0.0.1:{port}", timeout=30, trust_env=False
        ) as client:
            yield client
