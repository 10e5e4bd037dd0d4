from datetime import UTC, date, datetime, time
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, Column, Index, Text
from sqlmodel import Field

from watchpost.clock import get_now, get_utc_offset_minutes
from watchpost.models.base import ChurchRecord, Record


class AlertKind(StrEnum):
    INCIDENT = "incident"
    SCHEDULE = "schedule"
    ANNOUNCEMENT = "announcement"
    TASK = "task"
    CHAT = "chat"
    EMERGENCY = "emergency"


class Church(Record, table=True):
    name: str
    time_zone: str
    allow_profile_photos: bool = True
    share_reports_team_wide: bool = False
    # `AlertKind` values.
    alert_kinds: list[str] = Field(
        default_factory=lambda: [kind.value for kind in AlertKind],
        sa_column=Column(ARRAY(Text), nullable=False),
    )
    emergency_number: str = "911"
    created_by_user_id: UUID | None = Field(
        default=None, foreign_key="user_account.id", ondelete="SET NULL"
    )

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    @property
    def utc_offset_minutes(self) -> int:
        return get_utc_offset_minutes(self.time_zone)

    def to_local(self, instant: datetime) -> datetime:
        """Give `instant` the church's offset, as every time in a response has."""
        return instant.astimezone(self.zone)

    def to_optional_local(self, instant: datetime | None) -> datetime | None:
        return self.to_local(instant) if instant else None

    def to_instant(self, requested_time: datetime) -> datetime:
        """Convert to UTC. A `requested_time` without an offset is the church's wall time."""
        return requested_time.replace(tzinfo=requested_time.tzinfo or self.zone).astimezone(UTC)

    def get_today(self) -> date:
        return self.to_local(get_now()).date()

    def get_day_start(self, day: date) -> datetime:
        return self.to_instant(datetime.combine(day, time.min))


class Campus(ChurchRecord, table=True):
    __table_args__ = (Index(None, "church_id"),)

    name: str
    address: str = ""
    is_archived: bool = False
