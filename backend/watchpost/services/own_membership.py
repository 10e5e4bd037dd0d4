from watchpost.database import Session
from watchpost.errors import NoMembershipError
from watchpost.models.members import Membership, MembershipStatus
from watchpost.services.actor import Actor
from watchpost.services.records import get_record


async def lock_own_membership(session: Session, actor: Actor) -> None:
    """Serialize the transaction with the actor's deactivation."""
    membership = await get_record(session, actor, Membership, actor.id, lock=True)
    if membership.status != MembershipStatus.ACTIVE:
        raise NoMembershipError
