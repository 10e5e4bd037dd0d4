from sqlalchemy import bindparam
from sqlmodel import col

from watchpost.database import Session
from watchpost.models.churches import Campus
from watchpost.models.schedule import Event, Shift, ShiftAssignment
from watchpost.schemas.own_shifts import OwnShiftRead
from watchpost.services.actor import Actor
from watchpost.services.schedule.slots import IS_UNDECLINED
from watchpost.services.statements import ACTOR_ID, NOW, bind_actor, select_rows

_NEXT_SHIFTS_STATEMENT = (
    select_rows(
        col(Shift.id),
        col(Shift.role_name),
        col(Shift.event_id),
        col(ShiftAssignment.state),
        col(Event.title),
        col(Event.campus_id),
        col(Event.starts_at),
        col(Event.ends_at),
        col(Campus.name).label("campus_name"),
    )
    .select_from(ShiftAssignment)
    .join(Shift)
    .join(Event)
    .join(Campus)
    .where(ShiftAssignment.membership_id == ACTOR_ID, IS_UNDECLINED, col(Event.ends_at) > NOW)
    .order_by(col(Event.starts_at), col(Shift.id))
    .limit(bindparam("limit"))
)


async def list_next_shifts(session: Session, actor: Actor, limit: int) -> list[OwnShiftRead]:
    """List the actor's undeclined shifts that have not ended, earliest first."""
    rows = await session.exec(_NEXT_SHIFTS_STATEMENT, params={**bind_actor(actor), "limit": limit})
    return [
        OwnShiftRead(
            id=row.id,
            role_name=row.role_name,
            state=row.state,
            event_id=row.event_id,
            event_title=row.title,
            campus_id=row.campus_id,
            campus_name=row.campus_name,
            starts_at=actor.church.to_local(row.starts_at),
            ends_at=actor.church.to_local(row.ends_at),
        )
        for row in rows
    ]
