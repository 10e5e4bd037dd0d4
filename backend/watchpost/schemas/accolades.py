from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from watchpost.schemas.base import Name, RequestDate, Schema

MAX_EXPIRES_MONTHS = 240


class AccoladeStatus(StrEnum):
    VALID = "valid"
    # Still valid, and within the longest expiry alert threshold.
    EXPIRING = "expiring"
    EXPIRED = "expired"


class AccoladeUpdate(Schema):
    name: Name
    # None for an accolade that never expires.
    expires_months: Annotated[int, Field(ge=1, le=MAX_EXPIRES_MONTHS)] | None


class AccoladeCreate(AccoladeUpdate):
    id: UUID


class AccoladeRead(Schema):
    id: UUID
    name: str
    expires_months: int | None
    # Active and invited members who have it, expired or not.
    holder_count: int


class AccoladeGrant(Schema):
    granted_on: RequestDate


class HeldAccoladeRead(Schema):
    """An accolade as one person holds it. `status` is for the church's current date."""

    accolade_id: UUID
    name: str
    granted_on: date
    # The last day on which it is valid.
    expires_on: date | None
    status: AccoladeStatus
