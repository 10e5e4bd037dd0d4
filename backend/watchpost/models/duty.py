from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class CheckIn(SQLModel, table=True):
    __tablename__ = "check_in"

    assignment_id: UUID = Field(
        foreign_key="shift_assignment.id", ondelete="CASCADE", primary_key=True
    )
    checked_in_at: datetime
    checked_in_by_id: UUID = Field(foreign_key="membership.id")
