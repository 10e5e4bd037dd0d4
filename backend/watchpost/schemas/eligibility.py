"""Reasons not to put a person on a shift. `kind` tells the warning types apart."""

from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from watchpost.schemas.base import Schema


class MissingAccoladeWarning(Schema):
    kind: Literal["missing_accolade"]
    accolade_name: str


class ExpiredAccoladeWarning(Schema):
    """The accolade expires before the event. `has_expired` is true if it already has."""

    kind: Literal["expired_accolade"]
    accolade_name: str
    expires_on: date
    has_expired: bool


class UnavailableWarning(Schema):
    kind: Literal["unavailable"]
    starts_on: date
    ends_on: date


class OverlappingShiftWarning(Schema):
    kind: Literal["overlapping_shift"]
    shift_id: UUID
    role_name: str
    event_title: str
    starts_at: datetime
    ends_at: datetime


class OffWeekWarning(Schema):
    """The person does not serve in `week` of the month, from 1 to 5."""

    kind: Literal["off_week"]
    week: int


class MonthlyMaximumWarning(Schema):
    """The person's other shifts of that month already reach `monthly_maximum`."""

    kind: Literal["monthly_maximum"]
    monthly_maximum: int


AssignmentWarning = Annotated[
    MissingAccoladeWarning
    | ExpiredAccoladeWarning
    | UnavailableWarning
    | OverlappingShiftWarning
    | OffWeekWarning
    | MonthlyMaximumWarning,
    Field(discriminator="kind"),
]
