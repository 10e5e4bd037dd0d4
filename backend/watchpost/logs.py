"""One JSON object a line, and never codes, tokens, URLs or users' text."""

import json
import logging
import sys
import sysconfig
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from typing import Any, TextIO

import psycopg
from celery import Task, signals
from sqlalchemy.exc import DBAPIError

logger = logging.getLogger(__name__)

# Added to each line that is logged during a request or a job.
log_context: ContextVar[dict[str, str] | None] = ContextVar("log_context", default=None)

_LIBRARY_DIRECTORIES = tuple(sysconfig.get_path(name) for name in ("stdlib", "purelib", "platlib"))


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname.lower(),
            "logger": record.name,
            "message": _get_safe_message(record),
            **(log_context.get() or {}),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and (error := record.exc_info[1]):
            entry["error"] = _describe_error(error)
            entry["stack"] = "".join(traceback.format_tb(error.__traceback__))
        return json.dumps(entry)


def configure_logging() -> None:
    logging.basicConfig(level=logging.INFO, handlers=[create_log_handler(sys.stderr)])
    logging.captureWarnings(True)
    # These come with handlers of their own, which would bypass the formatter.
    for name in ("uvicorn", "uvicorn.access", "socketio.server", "engineio.server"):
        library_logger = logging.getLogger(name)
        library_logger.handlers.clear()
        library_logger.propagate = True
        library_logger.setLevel(logging.WARNING)
    signals.setup_logging.connect(_keep_logging_configuration)
    signals.before_task_publish.connect(_forward_request_id)
    signals.task_prerun.connect(_enter_job_context)
    signals.task_postrun.connect(_exit_job_context)
    logger.info("Process starting")


def create_log_handler(stream: TextIO) -> logging.Handler:
    handler = logging.StreamHandler(stream)
    handler.setFormatter(JsonFormatter())
    handler.addFilter(lambda record: record.levelno >= logging.WARNING or not _is_library(record))
    return handler


def log_exception(logger: logging.Logger, summary: str, error: BaseException) -> None:
    """Log the error's class and stack, but not its message, which may quote users' text."""
    logger.error(summary, exc_info=error)


def _is_library(record: logging.LogRecord) -> bool:
    return record.pathname.startswith(_LIBRARY_DIRECTORIES)


def _get_safe_message(record: logging.LogRecord) -> str:
    """Libraries put URLs, payloads and error messages in their arguments and later lines."""
    return str(record.msg).partition("\n")[0] if _is_library(record) else record.getMessage()


def _describe_error(error: BaseException) -> str:
    if isinstance(error, DBAPIError) and isinstance(error.orig, psycopg.Error):
        return f"{type(error.orig).__name__} constraint={error.orig.diag.constraint_name}"
    return type(error).__name__


def _keep_logging_configuration(**_arguments: Any) -> None:
    """Celery installs its own handlers unless its `setup_logging` signal has a receiver."""


def _forward_request_id(headers: dict[str, Any], **_arguments: Any) -> None:
    if request_id := (log_context.get() or {}).get("request_id"):
        headers["request_id"] = request_id


def _enter_job_context(task_id: str, task: "Task[Any, Any]", **_arguments: Any) -> None:
    request_id = task.request.get("request_id") or task_id
    log_context.set({"request_id": request_id, "job": task.name})


def _exit_job_context(**_arguments: Any) -> None:
    logger.info("Job ended")
    log_context.set(None)
