"""Keyset pagination."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated, Any, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import tuple_
from sqlalchemy.orm import Mapped
from sqlmodel.sql.expression import SelectOfScalar

from watchpost.database import Session
from watchpost.errors import InvalidInputError
from watchpost.schemas.base import MAXIMUM_YEAR, MINIMUM_YEAR

RowT = TypeVar("RowT")

# A year's margin admits every time that a request can store, whatever its offset was.
_CursorTime = Annotated[
    AwareDatetime,
    Field(
        gt=datetime(MINIMUM_YEAR - 1, 1, 1, tzinfo=UTC),
        lt=datetime(MAXIMUM_YEAR + 2, 1, 1, tzinfo=UTC),
    ),
]
# The key of an ordering by a time, then `id`.
TIME_KEY_ADAPTER = TypeAdapter(tuple[_CursorTime, UUID])


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None
    limit: int


@dataclass(frozen=True)
class Ordering:
    """A total order: non-null `columns` of the selected table, and a tuple of their types."""

    columns: Sequence[Mapped[Any]]
    key_adapter: TypeAdapter[Any]
    is_descending: bool = False


async def fetch_page(
    session: Session, statement: SelectOfScalar[RowT], ordering: Ordering, page: PageRequest
) -> tuple[Sequence[RowT], str | None]:
    """Return one page of `statement` and the cursor of the next, which is None at the end."""
    if page.cursor:
        key, last_key = tuple_(*ordering.columns), _decode_cursor(ordering, page.cursor)
        statement = statement.where(key < last_key if ordering.is_descending else key > last_key)
    order = [column.desc() if ordering.is_descending else column for column in ordering.columns]
    rows = (await session.exec(statement.order_by(*order).limit(page.limit + 1))).all()
    if len(rows) <= page.limit:
        return rows, None
    return rows[: page.limit], _encode_cursor(ordering, rows[page.limit - 1])


def _encode_cursor(ordering: Ordering, row: object) -> str:
    key = tuple(getattr(row, column.key) for column in tuple_(*ordering.columns) if column.key)
    return base64.urlsafe_b64encode(ordering.key_adapter.dump_json(key)).decode()


def _decode_cursor(ordering: Ordering, cursor: str) -> tuple[Any, ...]:
    try:
        return tuple(ordering.key_adapter.validate_json(base64.urlsafe_b64decode(cursor)))
    except ValueError as error:
        raise InvalidInputError("cursor is not a nextCursor value of this list.") from error
