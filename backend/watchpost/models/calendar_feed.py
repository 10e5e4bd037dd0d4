from uuid import UUID

from sqlmodel import Field, SQLModel


class CalendarFeed(SQLModel, table=True):
    """A member's private iCalendar link. Deleting the row revokes it."""

    __tablename__ = "calendar_feed"

    membership_id: UUID = Field(foreign_key="membership.id", primary_key=True)
    token: str = Field(unique=True)
