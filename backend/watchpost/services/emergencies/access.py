"""An emergency is visible to its sender, its recipients and the church's leaders."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, or_
from sqlmodel import col

from watchpost.database import Session
from watchpost.errors import ApiError, NotFoundError
from watchpost.models.emergencies import Emergency, EmergencyRecipient
from watchpost.services.actor import Actor
from watchpost.services.records import get_record


class EmergencyEndedError(ApiError):
    status_code = 409
    code = "emergency_ended"
    default_message = "The emergency's status is no longer active."


def match_own_emergencies(actor: Actor) -> ColumnElement[bool]:
    """Match those that the actor raised or received."""
    is_recipient = exists().where(
        col(EmergencyRecipient.emergency_id) == Emergency.id,
        col(EmergencyRecipient.membership_id) == actor.id,
    )
    return or_(col(Emergency.created_by_id) == actor.id, is_recipient)


async def get_emergency(
    session: Session, actor: Actor, emergency_id: UUID, *, lock: bool = False
) -> Emergency:
    emergency = await get_record(session, actor, Emergency, emergency_id, lock=lock)
    if actor.is_leader or emergency.created_by_id == actor.id:
        return emergency
    if await session.get(EmergencyRecipient, (emergency_id, actor.id)) is None:
        raise NotFoundError(f"Emergency {emergency_id} does not exist.")
    return emergency


def require_active(emergency: Emergency) -> None:
    if emergency.ended_at:
        raise EmergencyEndedError
