"""The dates and times of a series. Nothing here reads the database."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Self

from dateutil.relativedelta import relativedelta

from watchpost.errors import ApiError
from watchpost.models.churches import Church
from watchpost.models.schedule import RepeatFrequency
from watchpost.services.eligibility import get_week_of_month

EXPANSION_PERIOD = relativedelta(months=12)
MAX_EVENT_DURATION = timedelta(days=14)
ONE_DAY = timedelta(days=1)


class EventDurationError(ApiError):
    status_code = 422
    code = "event_duration"
    default_message = f"endsAt must be after startsAt, by at most {MAX_EVENT_DURATION.days} days."


class EventOutOfRangeError(ApiError):
    status_code = 422
    code = "event_out_of_range"
    default_message = "startsAt must be within 12 months of today."


class RepeatUntilError(ApiError):
    status_code = 422
    code = "repeat_until_before_start"
    default_message = "repeat.until must not be before the date of the event."


class NotLastWeekdayError(ApiError):
    status_code = 422
    code = "not_last_weekday"
    default_message = "monthly_by_last_weekday requires startsAt in the last 7 days of a month."


@dataclass(frozen=True)
class RepeatRule:
    """A pattern of dates that extends both ways from `anchor_date`."""

    frequency: RepeatFrequency
    anchor_date: date

    def includes_date(self, day: date) -> bool:
        if self.frequency == RepeatFrequency.MONTHLY_BY_DATE:
            # A month that is too short for the anchor's day uses its last day.
            return day == day + relativedelta(day=self.anchor_date.day)
        if day.weekday() != self.anchor_date.weekday():
            return False
        if self.frequency == RepeatFrequency.MONTHLY_BY_WEEKDAY:
            return get_week_of_month(day) == get_week_of_month(self.anchor_date)
        if self.frequency == RepeatFrequency.MONTHLY_BY_LAST_WEEKDAY:
            return (day + timedelta(weeks=1)).month != day.month
        return True

    def list_dates(self, first_day: date, last_day: date) -> list[date]:
        days = (first_day + timedelta(days=n) for n in range((last_day - first_day).days + 1))
        return [day for day in days if self.includes_date(day)]


@dataclass(frozen=True)
class RuleChange:
    """A new rule, whose anchor replaces the occurrence on `replaced_date`."""

    old_frequency: RepeatFrequency
    replaced_date: date
    new_rule: RepeatRule

    def map_date(self, old_date: date) -> date | None:
        """Return the new rule's counterpart of `old_date`, or None if it has none."""
        anchor_date = self.new_rule.anchor_date
        if RepeatFrequency.WEEKLY in (self.old_frequency, self.new_rule.frequency):
            new_date = old_date + (anchor_date - self.replaced_date)
            return new_date if self.new_rule.includes_date(new_date) else None
        month_start = anchor_date.replace(day=1) + relativedelta(
            old_date.replace(day=1), self.replaced_date.replace(day=1)
        )
        new_dates = self.new_rule.list_dates(month_start, month_start + relativedelta(day=31))
        return new_dates[0] if new_dates else None


@dataclass(frozen=True)
class WallTimes:
    """A start and a duration on the church's clock, so both ends hold across clock changes."""

    start_time: time
    duration: timedelta

    @classmethod
    def from_range(cls, church: Church, starts_at: datetime, ends_at: datetime) -> Self:
        wall_start = to_wall_time(church, starts_at)
        duration = to_wall_time(church, ends_at) - wall_start
        if duration <= timedelta():
            # The range spans the moment when the clocks go back.
            duration = church.to_instant(ends_at) - church.to_instant(starts_at)
        return cls(wall_start.time(), duration)

    def to_instants(self, church: Church, day: date) -> tuple[datetime, datetime]:
        wall_start = datetime.combine(day, self.start_time)
        starts_at = church.to_instant(wall_start)
        ends_at = church.to_instant(wall_start + self.duration)
        # A start in the skipped hour moves forward, possibly beyond the end.
        return starts_at, ends_at if ends_at > starts_at else starts_at + self.duration


def to_wall_time(church: Church, requested_time: datetime) -> datetime:
    if requested_time.tzinfo is None:
        return requested_time
    return church.to_local(requested_time).replace(tzinfo=None, fold=0)


def get_expansion_limit(church: Church) -> date:
    return church.get_today() + EXPANSION_PERIOD


def require_valid_times(church: Church, starts_at: datetime, ends_at: datetime) -> None:
    duration = church.to_instant(ends_at) - church.to_instant(starts_at)
    if not timedelta() < duration <= MAX_EVENT_DURATION:
        raise EventDurationError
    day = to_wall_time(church, starts_at).date()
    if not church.get_today() - EXPANSION_PERIOD <= day <= get_expansion_limit(church):
        raise EventOutOfRangeError


def require_valid_repeat(rule: RepeatRule, day: date, until: date | None) -> None:
    """Check that a series with `rule` and `until` has an occurrence on `day`."""
    if until is not None and until < day:
        raise RepeatUntilError
    if not rule.includes_date(day):
        raise NotLastWeekdayError
