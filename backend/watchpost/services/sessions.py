"""Session tokens. A token names a `DeviceSession` row and carries no role or status."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlmodel import and_, col, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.errors import UnauthenticatedError
from watchpost.models.churches import Church
from watchpost.models.members import Membership, MembershipStatus
from watchpost.models.users import DeviceSession, User
from watchpost.realtime.emit import emit_to_devices
from watchpost.schemas.realtime import SessionChanged
from watchpost.services.actor import Actor, Caller
from watchpost.settings import Settings

SESSION_IDLE_LIFETIME = timedelta(days=90)
LAST_USED_RESOLUTION = timedelta(hours=1)
TOKEN_ALGORITHM = "HS256"

_CALLER_STATEMENT = (
    select(DeviceSession, User, Membership, Church)
    .select_from(DeviceSession)
    .join(User, col(User.id) == DeviceSession.user_id)
    .outerjoin(
        Membership,
        and_(Membership.user_id == User.id, Membership.status == MembershipStatus.ACTIVE),
    )
    .outerjoin(Church, col(Church.id) == Membership.church_id)
)


async def start_session(session: Session, user: User, device_name: str) -> str:
    device_session = DeviceSession(user_id=user.id, device_name=device_name)
    session.add(device_session)
    await session.flush()
    key = _load_signing_key(session.runtime.settings)
    return jwt.encode({"sub": str(device_session.id)}, key, TOKEN_ALGORITHM)


async def authenticate_token(session: Session, token: str) -> Caller:
    try:
        claims = jwt.decode(token, _load_signing_key(session.runtime.settings), [TOKEN_ALGORITHM])
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise UnauthenticatedError from error
    return await load_caller(session, UUID(claims["sub"]))


async def load_caller(session: Session, device_session_id: UUID) -> Caller:
    rows = await session.exec(_CALLER_STATEMENT.where(DeviceSession.id == device_session_id))
    row = rows.first()
    if row is None:
        raise UnauthenticatedError
    device_session, user, membership, church = row
    idle_time = get_now() - device_session.last_used_at
    if idle_time > SESSION_IDLE_LIFETIME:
        raise UnauthenticatedError
    if idle_time > LAST_USED_RESOLUTION:
        device_session.last_used_at = get_now()
    return Caller(user, device_session, Actor(membership, church) if membership else None)


async def end_session(session: Session, device_session: DeviceSession) -> None:
    await session.delete(device_session)
    emit_to_devices(session, [device_session.id], SessionChanged())


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)
