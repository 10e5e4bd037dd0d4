"""Generating the occurrences of a series."""

from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import or_
from sqlmodel import col, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.models.churches import Campus, Church
from watchpost.models.schedule import Event, EventSeries, Rotation, Shift, ShiftTemplate
from watchpost.schemas.events import EventRepeat
from watchpost.services.eligibility import load_required_accolades
from watchpost.services.schedule.notifications import ChangeBatch
from watchpost.services.schedule.recurrence import (
    EXPANSION_PERIOD,
    ONE_DAY,
    RepeatRule,
    WallTimes,
    get_expansion_limit,
    require_valid_repeat,
)
from watchpost.services.schedule.requirements import (
    add_requirements,
    add_template_requirements,
    load_template_requirements,
)
from watchpost.services.schedule.rotation_turns import continue_rotation
from watchpost.services.schedule.slots import ScheduledShift, lock_schedule


def get_repeat_rule(series: EventSeries) -> RepeatRule:
    return RepeatRule(series.frequency, series.anchor_date)


def get_last_generated_date(church: Church, series: EventSeries) -> date:
    return min(get_expansion_limit(church), series.until or date.max)


async def start_series(
    session: Session,
    church: Church,
    event: Event,
    shifts: Sequence[Shift],
    times: WallTimes,
    repeat: EventRepeat,
    changes: ChangeBatch,
) -> None:
    """Make `event`, with its `shifts`, the first occurrence of a new series."""
    first_day = church.to_local(event.starts_at).date()
    require_valid_repeat(RepeatRule(repeat.frequency, first_day), first_day, repeat.until)
    series = EventSeries(
        church_id=church.id,
        created_by_id=event.created_by_id,
        campus_id=event.campus_id,
        title=event.title,
        type=event.type,
        start_time=times.start_time,
        duration=times.duration,
        frequency=repeat.frequency,
        anchor_date=first_day,
        until=repeat.until,
        expanded_through=first_day,
    )
    session.add(series)
    await session.flush()
    event.series_id, event.occurrence_date = series.id, first_day

    templates = [build_template(series.id, shift) for shift in shifts]
    session.add_all(templates)
    await session.flush()
    required_accolades = await load_required_accolades(session, [shift.id for shift in shifts])
    for shift, template in zip(shifts, templates, strict=True):
        shift.template_id = template.id
        accolade_ids = [accolade.id for accolade in required_accolades[shift.id]]
        add_template_requirements(session, template.id, accolade_ids)
    await expand_series(session, church, series, changes)


def build_template(series_id: UUID, shift: Shift | ShiftTemplate) -> ShiftTemplate:
    return ShiftTemplate(
        series_id=series_id,
        role_name=shift.role_name,
        slot_count=shift.slot_count,
        position=shift.position,
    )


def build_shift(event: Event, template: ShiftTemplate) -> Shift:
    return Shift(
        church_id=event.church_id,
        event_id=event.id,
        template_id=template.id,
        role_name=template.role_name,
        slot_count=template.slot_count,
        position=template.position,
    )


async def expand_series(
    session: Session, church: Church, series: EventSeries, changes: ChangeBatch
) -> None:
    """Generate the occurrences from `series.expanded_through` to the expansion limit."""
    last_day = get_last_generated_date(church, series)
    days = get_repeat_rule(series).list_dates(series.expanded_through + ONE_DAY, last_day)
    series.expanded_through = max(series.expanded_through, last_day)
    await create_occurrences(session, church, series, days, changes)


async def create_occurrences(
    session: Session,
    church: Church,
    series: EventSeries,
    days: Collection[date],
    changes: ChangeBatch,
) -> None:
    if not days:
        return
    events = [_build_occurrence(church, series, day) for day in sorted(days)]
    session.add_all(events)
    await session.flush()

    rows = await session.exec(
        select(ShiftTemplate, Rotation)
        .outerjoin(Rotation)
        .where(ShiftTemplate.series_id == series.id, ShiftTemplate.is_active)
        .order_by(col(ShiftTemplate.position))
    )
    templates = rows.all()
    accolade_ids = await load_template_requirements(session, [row.id for row, _ in templates])
    shifts = {
        template.id: [ScheduledShift(build_shift(event, template), event) for event in events]
        for template, _ in templates
    }
    session.add_all(shift for template_shifts in shifts.values() for shift, _ in template_shifts)
    await session.flush()
    for template, rotation in templates:
        for shift, _ in shifts[template.id]:
            add_requirements(session, shift.id, accolade_ids[template.id])
        if rotation is not None:
            await continue_rotation(session, church, rotation, shifts[template.id], changes)


async def extend_event_series(session: Session) -> None:
    """Keep every series expanded 12 months ahead, except those at an archived campus."""
    # A church's date is at most a day ahead of UTC.
    latest_limit = get_now().date() + ONE_DAY + EXPANSION_PERIOD
    due_series = (
        select(EventSeries)
        .join(Campus)
        .where(
            col(Campus.is_archived).is_(False),
            EventSeries.expanded_through < latest_limit,
            or_(
                col(EventSeries.until).is_(None),
                col(EventSeries.until) > EventSeries.expanded_through,
            ),
        )
    )
    church_ids = due_series.with_only_columns(col(EventSeries.church_id))
    for church in await session.exec(select(Church).where(col(Church.id).in_(church_ids))):
        # A transaction per church holds each schedule lock only briefly.
        async with session.runtime.begin_transaction() as church_session:
            await lock_schedule(church_session, church.id)
            changes = ChangeBatch(church, editor_id=None)
            for series in await church_session.exec(
                due_series.where(EventSeries.church_id == church.id)
            ):
                # Dates that passed while the campus was archived are not generated.
                series.expanded_through = max(series.expanded_through, church.get_today() - ONE_DAY)
                await expand_series(church_session, church, series, changes)
            await changes.send_alerts(church_session)


def _build_occurrence(church: Church, series: EventSeries, day: date) -> Event:
    starts_at, ends_at = WallTimes(series.start_time, series.duration).to_instants(church, day)
    return Event(
        church_id=church.id,
        created_by_id=series.created_by_id,
        campus_id=series.campus_id,
        title=series.title,
        type=series.type,
        starts_at=starts_at,
        ends_at=ends_at,
        series_id=series.id,
        occurrence_date=day,
    )
