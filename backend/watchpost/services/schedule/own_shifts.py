from sqlmodel import col, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.models.churches import Campus
from watchpost.models.schedule import Event, Shift, ShiftAssignment
from watchpost.schemas.own_shifts import OwnShiftRead
from watchpost.services.actor import Actor
from watchpost.services.schedule.slots import IS_UNDECLINED


async def list_next_shifts(session: Session, actor: Actor, limit: int) -> list[OwnShiftRead]:
    """List the actor's undeclined shifts that have not ended, earliest first."""
    rows = await session.exec(
        select(Shift, Event, col(ShiftAssignment.state), Campus.name)
        .select_from(ShiftAssignment)
        .join(Shift)
        .join(Event)
        .join(Campus)
        .where(ShiftAssignment.membership_id == actor.id, IS_UNDECLINED, Event.ends_at > get_now())
        .order_by(col(Event.starts_at), col(Shift.id))
        .limit(limit)
    )
    return [
        OwnShiftRead(
            id=shift.id,
            role_name=shift.role_name,
            state=state,
            event_id=event.id,
            event_title=event.title,
            campus_id=event.campus_id,
            campus_name=campus_name,
            starts_at=actor.church.to_local(event.starts_at),
            ends_at=actor.church.to_local(event.ends_at),
        )
        for shift, event, state, campus_name in rows
    ]
