"""The producer side of Celery. A job is a service function, and its task name is its name."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial

from celery import Celery

from watchpost.database import Session
from watchpost.logs import log_exception
from watchpost.settings import Settings

logger = logging.getLogger(__name__)

# Receives a `Session`, then the string arguments given to `enqueue_job`.
JobFunction = Callable[..., Awaitable[None]]


@dataclass(frozen=True)
class Job:
    """A function that the worker runs on demand and, with an `interval`, periodically.

    It must be idempotent, because a task is redelivered after a worker crash.
    """

    function: JobFunction
    interval: timedelta | None = None


def create_celery_app(settings: Settings) -> Celery:
    celery_app = Celery("watchpost", broker=settings.redis_url, set_as_current=False)
    celery_app.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_namespace}:",
            "socket_connect_timeout": 2,
            "socket_timeout": 10,
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        task_acks_late=True,
        task_ignore_result=True,
        task_publish_retry=False,
        worker_hijack_root_logger=False,
        worker_prefetch_multiplier=1,
    )
    return celery_app


def enqueue_job(session: Session, function: JobFunction, *arguments: str) -> None:
    """Ask the worker to run `function` after the commit, once however often it is asked.

    The request is lost while Redis is down, so work that must happen is also stored as a row
    that a periodic job polls for.
    """
    enqueued_calls = session.info.setdefault("enqueued_calls", set())
    if (function, arguments) not in enqueued_calls:
        enqueued_calls.add((function, arguments))
        send_task = partial(session.runtime.celery_app.send_task, function.__name__, arguments)
        start_after_commit(session, partial(asyncio.to_thread, send_task))


def enqueue_delayed_job(session: Session, function: JobFunction, due_at: datetime) -> None:
    """Ask the worker to run `function` at `due_at`. A periodic run must cover a lost request."""
    send_task = partial(session.runtime.celery_app.send_task, function.__name__, eta=due_at)
    session.call_after_commit(partial(asyncio.to_thread, send_task))


def start_after_commit(session: Session, function: Callable[[], Awaitable[object]]) -> None:
    """Run `function` in this process, concurrently with the other after-commit callbacks."""

    async def run_function() -> None:
        try:
            await function()
        except Exception as error:
            log_exception(logger, "Background task failed", error)

    async def start_task() -> None:
        session.runtime.start_background_task(run_function())

    # The callbacks run in order, and an earlier one may be waiting for Redis.
    session.after_commit_callbacks.insert(0, start_task)
