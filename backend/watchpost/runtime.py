"""The connections and gateways that one process shares between requests or jobs."""

import asyncio
import logging
from collections.abc import AsyncIterator, Coroutine
from contextlib import asynccontextmanager
from typing import Any

from watchpost.database import Session, create_database_engine
from watchpost.gateways import Gateways
from watchpost.job_queue import create_celery_app
from watchpost.logs import log_exception
from watchpost.rate_limiter import RateLimiter
from watchpost.realtime.publisher import SocketPublisher
from watchpost.settings import Settings

logger = logging.getLogger(__name__)


class Runtime:
    def __init__(self, settings: Settings, gateways: Gateways) -> None:
        self.settings = settings
        self.gateways = gateways
        self.engine = create_database_engine(settings)
        self.celery_app = create_celery_app(settings)
        self.rate_limiter = RateLimiter(settings)
        self.socket_publisher = SocketPublisher(settings)
        self._background_tasks: set[asyncio.Task[None]] = set()

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[Session]:
        """Commit on success, then start the session's after-commit callbacks.

        The callbacks run in the background, so a Redis outage neither fails nor delays a write.
        """
        async with Session(self) as session, session.begin():
            yield session
        if session.after_commit_callbacks:
            self.start_background_task(_run_after_commit_callbacks(session))

    def start_background_task(self, coroutine: Coroutine[Any, Any, None]) -> None:
        task = asyncio.create_task(coroutine)
        self._background_tasks.add(task)
        task.add_done_callback(self._background_tasks.discard)

    async def wait_for_background_tasks(self) -> None:
        while self._background_tasks:
            await asyncio.wait(self._background_tasks)

    async def close(self) -> None:
        await self.wait_for_background_tasks()
        await self.socket_publisher.close()
        await self.engine.dispose()
        self.celery_app.close()


async def _run_after_commit_callbacks(session: Session) -> None:
    for callback in session.after_commit_callbacks:
        try:
            await callback()
        except Exception as error:
            log_exception(logger, "After-commit callback failed", error)
