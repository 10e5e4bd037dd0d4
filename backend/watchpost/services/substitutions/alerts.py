from collections.abc import Sequence
from uuid import UUID

from watchpost.database import Session
from watchpost.models.churches import Church
from watchpost.models.schedule import AssignmentState, ShiftAssignment
from watchpost.schemas.alerts import AlertContent
from watchpost.services.actor import Actor
from watchpost.services.alerts import create_alerts, create_personal_alerts
from watchpost.services.schedule.assignments import find_responsible_leader_ids
from watchpost.services.schedule.notifications import build_schedule_alert, describe_shift
from watchpost.services.substitutions.reading import RequestContext


async def alert_candidates(
    session: Session, church: Church, context: RequestContext, candidate_ids: Sequence[UUID]
) -> int:
    """Return how many were alerted. If none was, the leader is told instead."""
    name = context.requester.name
    content = _build_alert(church, context, f"Can you cover for {name}?")
    alerted_ids = await create_alerts(session, church, candidate_ids, content)
    if not alerted_ids:
        leader_ids = await find_responsible_leader_ids(session, context.event, context.assignment)
        content = _build_alert(church, context, f"{name} needs cover, and nobody could be asked")
        await create_alerts(session, church, leader_ids, content)
    return len(alerted_ids)


async def alert_acceptance(
    session: Session,
    substitute: Actor,
    context: RequestContext,
    assignments: Sequence[ShiftAssignment],
) -> None:
    """Tell the requester, the leader and the others on the shift."""
    church, name = substitute.church, substitute.membership.name
    teammate_ids = {
        assignment.membership_id
        for assignment in assignments
        if assignment.state != AssignmentState.DECLINED
    }
    leader_ids = await find_responsible_leader_ids(session, context.event, context.assignment)
    contents = dict.fromkeys(
        (teammate_ids | leader_ids) - {substitute.id},
        _build_alert(church, context, f"{name} is covering for {context.requester.name}"),
    )
    contents[context.requester.id] = _build_alert(church, context, f"{name} is covering for you")
    await create_personal_alerts(session, church, contents)


def _build_alert(church: Church, context: RequestContext, title: str) -> AlertContent:
    body = f"{describe_shift(church, context.event, context.shift)}, {context.campus.name}."
    return build_schedule_alert(title, body, context.event.id)
