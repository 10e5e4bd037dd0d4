"""The consumer side of Celery."""

import asyncio
import logging
from collections.abc import Callable

from celery import Celery

from watchpost.gateways import Gateways
from watchpost.job_queue import JobFunction, create_celery_app
from watchpost.jobs import JOBS
from watchpost.logs import log_exception
from watchpost.runtime import Runtime
from watchpost.settings import Settings

logger = logging.getLogger(__name__)


def create_worker(settings: Settings, gateways: Gateways) -> Celery:
    celery_app = create_celery_app(settings)
    for job in JOBS:
        name = job.function.__name__
        celery_app.task(name=name, shared=False)(_build_task(settings, gateways, job.function))
        if job.interval:
            seconds = job.interval.total_seconds()
            celery_app.conf.beat_schedule[name] = {
                "task": name,
                "schedule": seconds,
                "options": {"expires": seconds},
            }
    return celery_app


async def run_job(runtime: Runtime, function: JobFunction, *arguments: str) -> None:
    async with runtime.begin_transaction() as session:
        await function(session, *arguments)
    await runtime.wait_for_background_tasks()


def _build_task(
    settings: Settings, gateways: Gateways, function: JobFunction
) -> Callable[..., None]:
    async def run_with_new_runtime(*arguments: str) -> None:
        # Connection pools belong to one event loop, and each task has its own loop.
        runtime = Runtime(settings, gateways)
        try:
            await run_job(runtime, function, *arguments)
        except Exception as error:
            log_exception(logger, f"Job {function.__name__} failed", error)
        finally:
            await runtime.close()

    def run_task(*arguments: str) -> None:
        asyncio.run(run_with_new_runtime(*arguments))

    return run_task
