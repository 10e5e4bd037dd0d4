from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator

from watchpost.models.churches import AlertKind
from watchpost.schemas.base import Name, Schema, limit_text


@cache
def _get_time_zone_names() -> frozenset[str]:
    return frozenset(name for name in available_timezones() if "/" in name or name == "UTC")


def _validate_time_zone(name: str) -> str:
    if name not in _get_time_zone_names():
        raise ValueError("must be an IANA time zone name, such as America/Chicago")
    return name


class ChurchCreate(Schema):
    id: UUID
    name: Name
    time_zone: Annotated[str, limit_text(64), AfterValidator(_validate_time_zone)]
    campus_name: Name


class ChurchRead(Schema):
    id: UUID
    name: str
    time_zone: str
    # The current offset, from which the app knows the church's "today" without zone data.
    utc_offset_minutes: int
    allow_profile_photos: bool
    share_reports_team_wide: bool
    alert_kinds: list[AlertKind]
    emergency_number: str


class TimeZoneRead(Schema):
    name: str
    # Legacy names that a phone may report for this zone, such as Asia/Calcutta.
    aliases: list[str]
    utc_offset_minutes: int
