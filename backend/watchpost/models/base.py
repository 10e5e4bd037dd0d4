"""Base classes for tables.

Tables declare no ORM relationships: services load related rows with explicit queries, so no
query is hidden. It follows that a parent row is flushed before rows that refer to it are added.
"""

from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from watchpost.clock import get_now

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}


class Record(SQLModel):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    created_at: datetime = Field(default_factory=get_now)


class ChurchRecord(Record):
    """A row that belongs to one church. `created_by_id` is None if no member created it."""

    church_id: UUID = Field(foreign_key="church.id")
    created_by_id: UUID | None = Field(default=None, foreign_key="membership.id")
