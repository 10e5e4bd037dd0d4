from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from watchpost.models.availability import ALL_WEEKS
from watchpost.schemas.base import RequestDate, Schema

MAX_RANGE_DAY_COUNT = 366
MAX_MONTHLY_MAXIMUM = 31

Week = Annotated[int, Field(ge=min(ALL_WEEKS), le=max(ALL_WEEKS))]


class InclusiveDateRange(Schema):
    starts_on: RequestDate
    ends_on: RequestDate

    @model_validator(mode="after")
    def validate_day_count(self) -> Self:
        if not 0 <= (self.ends_on - self.starts_on).days < MAX_RANGE_DAY_COUNT:
            raise ValueError(f"startsOn to endsOn must cover 1 to {MAX_RANGE_DAY_COUNT} days")
        return self


class UnavailabilityCreate(InclusiveDateRange):
    id: UUID


class ConflictingShiftRead(Schema):
    id: UUID
    role_name: str
    event_id: UUID
    event_title: str
    starts_at: datetime
    ends_at: datetime


class UnavailabilityRead(Schema):
    id: UUID
    starts_on: date
    ends_on: date
    # The member's undeclined shifts on these dates that have not ended.
    conflicting_shifts: list[ConflictingShiftRead]


class ServingPreferenceUpdate(Schema):
    """Week 1 is days 1 to 7 of the month, so week 2 holds the second Sunday."""

    weeks: Annotated[list[Week], Field(min_length=1, max_length=len(ALL_WEEKS))]
    monthly_maximum: Annotated[int, Field(ge=1, le=MAX_MONTHLY_MAXIMUM)] | None


class AvailabilityRead(Schema):
    weeks: list[int]
    monthly_maximum: int | None
    # Those that have not ended, earliest first.
    unavailabilities: list[UnavailabilityRead]
