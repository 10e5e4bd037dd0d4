"""The database engine and the session type that services receive."""

from collections.abc import Awaitable, Callable
from typing import TYPE_CHECKING

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from watchpost.settings import Settings

if TYPE_CHECKING:
    from watchpost.runtime import Runtime

AfterCommitCallback = Callable[[], Awaitable[object]]

CONNECT_TIMEOUT_SECONDS = 5


class Session(AsyncSession):
    """One transaction, with the side effects to run once it has committed."""

    def __init__(self, runtime: "Runtime") -> None:
        super().__init__(runtime.engine, expire_on_commit=False)
        self.runtime = runtime
        # True if the client changed a create's body since an attempt that may have been stored.
        self.requires_new_record = False
        self.after_commit_callbacks: list[AfterCommitCallback] = []

    def call_after_commit(self, callback: AfterCommitCallback) -> None:
        self.after_commit_callbacks.append(callback)


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
