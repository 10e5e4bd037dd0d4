from sqlmodel import select

from watchpost.database import Session
from watchpost.models.members import Membership, MembershipStatus
from watchpost.models.users import User
from watchpost.realtime.emit import emit_data_changed
from watchpost.schemas.account import AccountRead, AccountUpdate, OwnMembershipRead
from watchpost.schemas.base import Topic
from watchpost.schemas.churches import ChurchRead
from watchpost.services.actor import Actor, Caller
from watchpost.services.people import build_person, load_campus_ids


async def read_account(session: Session, user: User, actor: Actor | None) -> AccountRead:
    return AccountRead(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        membership=await _read_own_membership(session, actor) if actor else None,
        is_deactivated=actor is None and await _has_deactivated_membership(session, user),
        is_push_available=session.runtime.gateways.push is not None,
    )


async def update_account(session: Session, caller: Caller, update: AccountUpdate) -> AccountRead:
    caller.user.display_name = update.display_name
    if caller.actor:
        caller.actor.membership.name = update.display_name
        if update.phone is not None:
            caller.actor.membership.phone = update.phone
        await emit_data_changed(session, caller.actor.church.id, Topic.MEMBERS)
    return await read_account(session, caller.user, caller.actor)


async def _read_own_membership(session: Session, actor: Actor) -> OwnMembershipRead:
    campus_ids = await load_campus_ids(session, [actor.id])
    return OwnMembershipRead(
        **dict(build_person(actor.membership)),
        role=actor.membership.role,
        phone=actor.membership.phone,
        campus_ids=campus_ids[actor.id],
        church=ChurchRead.model_validate(actor.church),
    )


async def _has_deactivated_membership(session: Session, user: User) -> bool:
    rows = await session.exec(
        select(Membership.id).where(
            Membership.email == user.email,
            Membership.user_id == user.id,
            Membership.status == MembershipStatus.DEACTIVATED,
        )
    )
    return rows.first() is not None
