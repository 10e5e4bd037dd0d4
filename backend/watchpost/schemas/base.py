"""Base classes and field types that every schema shares."""

from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar, Generic, TypeVar

from pydantic import AfterValidator, BaseModel, ConfigDict, EmailStr, Field, StringConstraints
from pydantic.alias_generators import to_camel

MINIMUM_YEAR = 1970
MAXIMUM_YEAR = 2100

ItemT = TypeVar("ItemT")
DateT = TypeVar("DateT", bound=date)


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class ServerEvent(Schema):
    """A Socket.IO payload. Each subclass is published in OpenAPI under `ServerEvents`."""

    event_name: ClassVar[str]


class Topic(StrEnum):
    """The OpenAPI tags. A `data:changed` event makes the app refetch the queries of a tag."""

    ACCOLADES = "accolades"
    ACCOUNT = "account"
    ALERTS = "alerts"
    ANNOUNCEMENTS = "announcements"
    AUDIT = "audit"
    AVAILABILITY = "availability"
    CAMPUSES = "campuses"
    CHAT = "chat"
    DUTY = "duty"
    EMERGENCIES = "emergencies"
    INCIDENTS = "incidents"
    MEMBERS = "members"
    RESOURCES = "resources"
    SCHEDULE = "schedule"
    TASKS = "tasks"
    WATCHLIST = "watchlist"


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def limit_text(max_length: int, *, min_length: int = 0, multiline: bool = False) -> Any:
    """Constrain users' text: trimmed, bounded, and free of the NUL that PostgreSQL refuses.

    Single-line text also excludes line breaks and control characters, so it is safe in headers.
    Pydantic refuses lone surrogates in any constrained string.
    """
    # The app's forms are generated from these patterns, so they are also valid JavaScript.
    return StringConstraints(
        strip_whitespace=True,
        min_length=min_length,
        max_length=max_length,
        pattern=r"^[^\x00]*$" if multiline else r"^[^\x00-\x1f\x7f-\x9f]*$",
    )


def _validate_year(value: DateT) -> DateT:
    if not MINIMUM_YEAR <= value.year <= MAXIMUM_YEAR:
        raise ValueError(f"the year must be from {MINIMUM_YEAR} to {MAXIMUM_YEAR}")
    return value


Name = Annotated[str, limit_text(80, min_length=1)]
Title = Annotated[str, limit_text(120, min_length=1)]
SearchText = Annotated[str, limit_text(100)]
PhoneNumber = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=30, pattern=r"^[0-9+()./ x-]*$")
]
EmailAddress = Annotated[EmailStr, Field(max_length=254), AfterValidator(str.lower)]
RequestDate = Annotated[date, AfterValidator(_validate_year)]
# Without an offset it is the church's wall time. `Church.to_instant` converts both forms.
RequestTime = Annotated[datetime, AfterValidator(_validate_year)]
