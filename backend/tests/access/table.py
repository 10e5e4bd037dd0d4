"""The row type of the access table. Each module in `rows/` adds its domain's operations."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from enum import IntEnum
from typing import Any

from tests.factories.team import Person, Team


class Level(IntEnum):
    PUBLIC = 0
    SIGNED_IN = 1
    MEMBER = 2
    LEADER = 3
    ADMIN = 4


@dataclass(frozen=True)
class Call:
    """A valid request. `path` holds the values of the path's parameters, in order."""

    path: tuple[Any, ...] = ()
    json: Any = None
    params: dict[str, Any] = field(default_factory=dict)
    files: dict[str, Any] | None = None


# Creates what the call needs in `Team`, owned by `Person` where ownership matters.
Arrange = Callable[[Team, Person], Awaitable[Call]]


@dataclass(frozen=True)
class Row:
    level: Level
    arrange: Arrange
    # True if the call names an id of the church, so that another church's admin gets 404.
    is_scoped: bool
    # The status that a persona gets for a reason other than access, such as a conflict.
    overrides: dict[str, int]


ROWS: dict[str, Row] = {}


def add_row(
    operation_id: str, level: Level, *, is_scoped: bool, **overrides: int
) -> Callable[[Arrange], Arrange]:
    def register_row(arrange: Arrange) -> Arrange:
        ROWS[operation_id] = Row(level, arrange, is_scoped, overrides)
        return arrange

    return register_row


def add_static_row(
    operation_id: str, level: Level, call: Call | None = None, **overrides: int
) -> None:
    """Add an operation whose request names no existing record."""

    @add_row(operation_id, level, is_scoped=False, **overrides)
    async def arrange_call(_team: Team, _owner: Person) -> Call:
        return call or Call()
