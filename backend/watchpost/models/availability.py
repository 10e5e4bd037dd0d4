from datetime import date
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, Column, Index, Integer
from sqlmodel import Field, SQLModel

from watchpost.models.base import ChurchRecord

# Week 1 is days 1 to 7 of the month, so week 2 holds the second Sunday.
ALL_WEEKS = (1, 2, 3, 4, 5)


class Unavailability(ChurchRecord, table=True):
    """Dates on which a member cannot serve. Both ends are inclusive."""

    __table_args__ = (
        Index(None, "membership_id", "ends_on"),
        CheckConstraint("ends_on >= starts_on", name="ordered_dates"),
    )

    membership_id: UUID = Field(foreign_key="membership.id")
    starts_on: date
    ends_on: date


class ServingPreference(SQLModel, table=True):
    """A member without a row serves in all weeks and has no monthly maximum."""

    __tablename__ = "serving_preference"
    __table_args__ = (
        CheckConstraint("weeks <@ ARRAY[1, 2, 3, 4, 5]", name="weeks_range"),
        CheckConstraint("monthly_maximum > 0", name="positive_monthly_maximum"),
    )

    membership_id: UUID = Field(foreign_key="membership.id", primary_key=True)
    weeks: list[int] = Field(
        default_factory=lambda: list(ALL_WEEKS), sa_column=Column(ARRAY(Integer), nullable=False)
    )
    monthly_maximum: int | None = None
