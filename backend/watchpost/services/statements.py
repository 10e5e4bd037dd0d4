"""Parts of the statements that frequent requests run.

SQLAlchemy takes longer to build a statement with several joins than PostgreSQL takes to run it,
so such a statement is built once, at import, with the bound parameters of this module.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, Row, SQLColumnExpression, Uuid, bindparam
from sqlalchemy.orm import Bundle
from sqlmodel.sql.expression import SelectOfScalar

from watchpost.clock import get_now
from watchpost.services.actor import Actor

ACTOR_ID = bindparam("actor_id", type_=Uuid())
CHURCH_ID = bindparam("church_id", type_=Uuid())
# Unlike a list in `IN (...)`, an array gives the same SQL for any number of ids.
IDS = bindparam("ids", type_=ARRAY(Uuid))
# Read from the clock at each execution.
NOW = bindparam("now", callable_=get_now, type_=DateTime(timezone=True))

# Has an attribute for each selected column.
NamedRow = Row[*tuple[Any, ...]]


def bind_actor(actor: Actor) -> dict[str, UUID]:
    """Return the values of `ACTOR_ID` and `CHURCH_ID`."""
    return {"actor_id": actor.id, "church_id": actor.church.id}


def select_rows(*columns: SQLColumnExpression[Any] | Bundle[Any]) -> SelectOfScalar[NamedRow]:
    """Select read-only rows, which load in half the time of ORM objects."""
    return SelectOfScalar(Bundle("row", *columns))
