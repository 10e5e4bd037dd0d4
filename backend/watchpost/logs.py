"""Logging that never records codes, tokens, URLs or users' text."""

import logging
import traceback

import psycopg
from sqlalchemy.exc import DBAPIError


def configure_logging() -> None:
    logging.basicConfig(level=logging.INFO, format="%(levelname)s %(name)s %(message)s")
    # The access log holds query strings, and httpx2 logs each request's URL.
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("httpx2").setLevel(logging.WARNING)


def log_exception(logger: logging.Logger, summary: str, error: BaseException) -> None:
    """Log the error's class and stack, but not its message, which may quote users' text."""
    description = type(error).__name__
    if isinstance(error, DBAPIError) and isinstance(error.orig, psycopg.Error):
        description = f"{type(error.orig).__name__} constraint={error.orig.diag.constraint_name}"
    stack = "".join(traceback.format_tb(error.__traceback__))
    logger.error("%s: %s\n%s", summary, description, stack)
