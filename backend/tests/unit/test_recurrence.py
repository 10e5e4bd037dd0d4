from datetime import UTC, date, datetime, time, timedelta

from dateutil import rrule, tz
from dateutil.relativedelta import relativedelta
from hypothesis import example, given
from hypothesis import strategies as st

from watchpost.models.churches import Church
from watchpost.models.schedule import RepeatFrequency
from watchpost.services.schedule.recurrence import RepeatRule, RuleChange, WallTimes

# Their clocks change in opposite seasons, at midnight, by half an hour, or never.
TIME_ZONES = [
    "America/Chicago",
    "Europe/London",
    "Australia/Sydney",
    "America/Santiago",
    "Australia/Lord_Howe",
    "Asia/Kolkata",
]

anchor_dates = st.dates(date(2026, 1, 1), date(2030, 12, 31))
frequencies = st.sampled_from(RepeatFrequency)
start_times = st.builds(time, st.integers(0, 23), st.sampled_from([0, 15, 30, 45]))
durations = st.integers(1, 96).map(lambda count: timedelta(minutes=15 * count))


def list_reference_dates(rule: RepeatRule, last_day: date) -> list[date]:
    """Expand the equivalent RFC 5545 rule with dateutil."""
    anchor = rule.anchor_date
    weekday = rrule.weekdays[anchor.weekday()]
    options = {
        RepeatFrequency.WEEKLY: {"freq": rrule.WEEKLY},
        RepeatFrequency.MONTHLY_BY_DATE: {"bymonthday": (anchor.day, -1), "bysetpos": 1},
        RepeatFrequency.MONTHLY_BY_WEEKDAY: {"byweekday": weekday((anchor.day + 6) // 7)},
        RepeatFrequency.MONTHLY_BY_LAST_WEEKDAY: {"byweekday": weekday(-1)},
    }[rule.frequency]
    starts = rrule.rrule(**{"freq": rrule.MONTHLY} | options, dtstart=anchor, until=last_day)
    return [start.date() for start in starts]


@given(frequencies, anchor_dates)
def test_rule_gives_the_dates_of_the_equivalent_rrule(frequency, anchor_date):
    rule = RepeatRule(frequency, anchor_date)
    last_day = anchor_date + relativedelta(years=1)

    assert rule.list_dates(anchor_date, last_day) == list_reference_dates(rule, last_day)


@given(st.sampled_from(TIME_ZONES), anchor_dates, start_times, durations)
@example("America/Chicago", date(2027, 3, 7), time(2, 30), timedelta(minutes=30))
@example("America/Chicago", date(2027, 3, 7), time(1, 30), timedelta(minutes=15))
@example("America/Chicago", date(2027, 3, 6), time(22), timedelta(hours=8))
@example("Europe/London", date(2027, 3, 7), time(1, 30), timedelta(hours=1))
@example("Australia/Lord_Howe", date(2027, 3, 7), time(2), timedelta(minutes=15))
@example("America/Santiago", date(2027, 3, 7), time(0), timedelta(hours=2))
def test_series_keeps_its_wall_times_across_clock_changes(
    time_zone, anchor_date, start_time, duration
):
    church = Church(name="Grace Fellowship", time_zone=time_zone)
    rule = RepeatRule(RepeatFrequency.WEEKLY, anchor_date)

    for day in rule.list_dates(anchor_date, anchor_date + relativedelta(years=1)):
        starts_at, ends_at = WallTimes(start_time, duration).to_instants(church, day)

        wall_start = datetime.combine(day, start_time, church.zone)
        wall_end = wall_start + duration
        assert starts_at < ends_at
        # A time in the skipped hour moves forward by the size of the change.
        assert starts_at == tz.resolve_imaginary(wall_start).astimezone(UTC)
        if tz.datetime_exists(wall_start) and tz.datetime_exists(wall_end):
            assert church.to_local(ends_at).replace(tzinfo=None) == wall_end.replace(tzinfo=None)


@given(frequencies, frequencies, anchor_dates, st.integers(-40, 40))
def test_rule_change_maps_dates_in_order_onto_the_new_rule(
    old_frequency, new_frequency, anchor_date, day_offset
):
    last_day = anchor_date + relativedelta(years=1)
    old_dates = RepeatRule(old_frequency, anchor_date).list_dates(anchor_date, last_day)
    new_rule = RepeatRule(new_frequency, old_dates[0] + timedelta(days=day_offset))
    change = RuleChange(old_frequency, old_dates[0], new_rule)

    new_dates = [new_date for old_date in old_dates if (new_date := change.map_date(old_date))]

    assert new_dates == sorted(set(new_dates))
    assert all(new_rule.includes_date(new_date) for new_date in new_dates)
