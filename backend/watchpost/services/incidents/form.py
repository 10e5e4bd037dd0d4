"""What the report form is filled in with, and the shifts that it offers."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, or_, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.models.churches import Church
from watchpost.models.schedule import Event, Shift, ShiftAssignment
from watchpost.schemas.campuses import CampusRead
from watchpost.schemas.incidents import IncidentFormDefaultsRead, IncidentShiftRead
from watchpost.services.actor import Actor
from watchpost.services.campuses import load_campuses
from watchpost.services.incidents.access import read_audience
from watchpost.services.people import load_campus_ids
from watchpost.services.schedule.slots import IS_UNDECLINED

# A shift is current from this long before its start until this long after its end.
CURRENT_SHIFT_MARGIN = timedelta(hours=1)
TEAM_SHIFT_WINDOW = timedelta(days=1)
OWN_SHIFT_WINDOW = timedelta(days=14)
MAX_SHIFT_COUNT = 100


async def read_form_defaults(
    session: Session, actor: Actor, requested_time: datetime | None
) -> IncidentFormDefaultsRead:
    church = actor.church
    occurred_at = church.to_instant(requested_time or get_now())
    own_shifts, other_shifts = await _load_linkable_shifts(session, actor, occurred_at)
    current_shift = _find_current_shift(own_shifts, occurred_at)

    campuses = [
        campus for campus in await load_campuses(session, church.id) if not campus.is_archived
    ]
    own_campus_ids = (await load_campus_ids(session, [actor.id]))[actor.id]
    shift_campus_id = current_shift.campus_id if current_shift else None
    default_campus = max(
        campuses,
        key=lambda campus: (campus.id == shift_campus_id, campus.id in own_campus_ids),
        default=None,
    )
    return IncidentFormDefaultsRead(
        occurred_at=church.to_local(occurred_at),
        campus_id=default_campus.id if default_campus else None,
        shift_id=current_shift.id if current_shift else None,
        campuses=[CampusRead.model_validate(campus) for campus in campuses],
        shifts=own_shifts + other_shifts,
        audience=await read_audience(session, church, actor.id),
    )


async def read_shift(
    session: Session, church: Church, shift_id: UUID | None
) -> IncidentShiftRead | None:
    if shift_id is None:
        return None
    rows = await session.exec(select(Shift, Event).join(Event).where(Shift.id == shift_id))
    row = rows.first()
    return _build_shift(church, *row) if row else None


async def _load_linkable_shifts(
    session: Session, actor: Actor, occurred_at: datetime
) -> tuple[list[IncidentShiftRead], list[IncidentShiftRead]]:
    """Return the actor's recent shifts and the rest of the team's, each the latest first."""
    is_own = col(Shift.id).in_(
        select(ShiftAssignment.shift_id).where(
            ShiftAssignment.membership_id == actor.id, IS_UNDECLINED
        )
    )
    rows = await session.exec(
        select(Shift, Event, is_own)
        .join(Event)
        .where(
            Event.church_id == actor.church.id,
            Event.starts_at >= occurred_at - OWN_SHIFT_WINDOW,
            Event.starts_at <= occurred_at + CURRENT_SHIFT_MARGIN,
            or_(is_own, Event.ends_at >= occurred_at - TEAM_SHIFT_WINDOW),
        )
        .order_by(is_own.desc(), col(Event.starts_at).desc(), col(Shift.position), col(Shift.id))
        .limit(MAX_SHIFT_COUNT)
    )
    own_shifts: list[IncidentShiftRead] = []
    other_shifts: list[IncidentShiftRead] = []
    for shift, event, is_own_shift in rows:
        shifts = own_shifts if is_own_shift else other_shifts
        shifts.append(_build_shift(actor.church, shift, event))
    return own_shifts, other_shifts


def _find_current_shift(
    shifts: list[IncidentShiftRead], instant: datetime
) -> IncidentShiftRead | None:
    def measure_distance(shift: IncidentShiftRead) -> timedelta:
        return max(shift.starts_at - instant, instant - shift.ends_at, timedelta())

    nearby_shifts = [shift for shift in shifts if measure_distance(shift) <= CURRENT_SHIFT_MARGIN]
    return min(nearby_shifts, key=measure_distance, default=None)


def _build_shift(church: Church, shift: Shift, event: Event) -> IncidentShiftRead:
    return IncidentShiftRead(
        id=shift.id,
        role_name=shift.role_name,
        event_title=event.title,
        campus_id=event.campus_id,
        starts_at=church.to_local(event.starts_at),
        ends_at=church.to_local(event.ends_at),
    )
