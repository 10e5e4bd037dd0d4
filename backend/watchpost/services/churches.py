from watchpost.database import Session
from watchpost.errors import ApiError, IdConflictError
from watchpost.models.audit import AuditAction
from watchpost.models.churches import Campus, Church
from watchpost.models.members import Membership, MembershipCampus, MembershipStatus, Role
from watchpost.schemas.account import AccountRead
from watchpost.schemas.churches import ChurchCreate
from watchpost.services.account import read_account
from watchpost.services.actor import Actor, Caller
from watchpost.services.audit import record_audit_entry
from watchpost.services.records import acquire_lock
from watchpost.services.sessions import load_caller


class AlreadyInChurchError(ApiError):
    status_code = 409
    code = "already_in_church"
    default_message = "The user already has an active membership."


class NameRequiredError(ApiError):
    status_code = 409
    code = "name_required"
    default_message = "Set displayName with PATCH /me first."


async def lock_caller(session: Session, caller: Caller) -> Caller:
    """Reload the caller under a lock, so that two requests cannot each give them a church."""
    await acquire_lock(session, f"user:{caller.user.id}")
    return await load_caller(session, caller.device_session.id)


async def create_church(session: Session, caller: Caller, request: ChurchCreate) -> AccountRead:
    caller = await lock_caller(session, caller)
    user = caller.user
    await acquire_lock(session, str(request.id))
    if existing_church := await session.get(Church, request.id):
        if existing_church.created_by_user_id != user.id:
            raise IdConflictError
        return await read_account(session, user, caller.actor)
    if caller.actor:
        raise AlreadyInChurchError
    if user.display_name is None:
        raise NameRequiredError

    church = Church(
        id=request.id, name=request.name, time_zone=request.time_zone, created_by_user_id=user.id
    )
    membership = Membership(
        church_id=church.id,
        user_id=user.id,
        email=user.email,
        name=user.display_name,
        role=Role.ADMIN,
        status=MembershipStatus.ACTIVE,
    )
    campus = Campus(church_id=church.id, created_by_id=membership.id, name=request.campus_name)
    membership_campus = MembershipCampus(membership_id=membership.id, campus_id=campus.id)
    for row in (church, membership, campus, membership_campus):
        session.add(row)
        await session.flush()

    actor = Actor(membership, church)
    record_audit_entry(session, actor, AuditAction.CHURCH_CREATED, church.id, church.name)
    return await read_account(session, user, actor)
