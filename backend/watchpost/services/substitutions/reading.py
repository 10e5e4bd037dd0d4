from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement
from sqlmodel import and_, col
from sqlmodel.sql.expression import Select

from watchpost.database import Session
from watchpost.models.churches import Campus, Church
from watchpost.models.members import Membership
from watchpost.models.schedule import Event, Shift, ShiftAssignment
from watchpost.models.substitutions import SubstitutionRequest, SubstitutionStatus
from watchpost.schemas.substitutions import SubstitutionRequestRead
from watchpost.services.people import build_person
from watchpost.services.statements import CHURCH_ID, NOW


@dataclass(frozen=True)
class RequestContext:
    """A request, with the rows that describe it."""

    request: SubstitutionRequest
    assignment: ShiftAssignment
    shift: Shift
    event: Event
    campus: Campus
    requester: Membership


_REQUEST_STATEMENT = (
    Select[*tuple[Any, ...]](SubstitutionRequest, ShiftAssignment, Shift, Event, Campus, Membership)
    .join(ShiftAssignment, col(ShiftAssignment.id) == SubstitutionRequest.assignment_id)
    .join(Shift, col(Shift.id) == ShiftAssignment.shift_id)
    .join(Event, col(Event.id) == Shift.event_id)
    .join(Campus, col(Campus.id) == Event.campus_id)
    .join(Membership, col(Membership.id) == ShiftAssignment.membership_id)
    .where(col(SubstitutionRequest.church_id) == CHURCH_ID)
    .order_by(col(Event.starts_at), col(SubstitutionRequest.created_at))
    .execution_options(populate_existing=True)
)
_IS_OPEN = and_(SubstitutionRequest.status == SubstitutionStatus.OPEN, col(Event.ends_at) > NOW)


async def load_requests(
    session: Session, church: Church, *conditions: ColumnElement[bool]
) -> list[RequestContext]:
    rows = await session.exec(
        _REQUEST_STATEMENT.where(*conditions), params={"church_id": church.id}
    )
    return [RequestContext(*row) for row in rows]


async def load_open_requests(
    session: Session, church: Church, *conditions: ColumnElement[bool]
) -> list[RequestContext]:
    return await load_requests(session, church, _IS_OPEN, *conditions)


def build_request(church: Church, context: RequestContext) -> SubstitutionRequestRead:
    return SubstitutionRequestRead(
        id=context.request.id,
        status=context.request.status,
        requester=build_person(context.requester),
        note=context.request.note,
        alerted_count=context.request.alerted_count,
        shift_id=context.shift.id,
        role_name=context.shift.role_name,
        event_id=context.event.id,
        event_title=context.event.title,
        campus_name=context.campus.name,
        starts_at=church.to_local(context.event.starts_at),
        ends_at=church.to_local(context.event.ends_at),
    )
