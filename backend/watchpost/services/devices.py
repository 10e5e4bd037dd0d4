"""A user's signed-in phones and their push tokens."""

from collections import defaultdict
from collections.abc import Collection
from datetime import UTC
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, select, update

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.errors import ApiError, NotFoundError
from watchpost.gateways.push import PushRecipient
from watchpost.models.users import DeviceSession
from watchpost.schemas.devices import DeviceRead, PushTokenUpdate
from watchpost.services.actor import Caller
from watchpost.services.records import acquire_lock
from watchpost.services.sessions import SESSION_IDLE_LIFETIME, end_session


class PushTokenInUseError(ApiError):
    status_code = 409
    code = "push_token_in_use"
    default_message = "A newer session has registered this token."


def build_unexpired_condition() -> ColumnElement[bool]:
    return col(DeviceSession.last_used_at) >= get_now() - SESSION_IDLE_LIFETIME


async def list_devices(session: Session, caller: Caller) -> list[DeviceRead]:
    """List the caller's own phone first, then the others by last use."""
    current_id = caller.device_session.id
    zone = caller.actor.church.zone if caller.actor else UTC
    devices = await session.exec(
        select(DeviceSession)
        .where(DeviceSession.user_id == caller.user.id, build_unexpired_condition())
        .order_by(col(DeviceSession.id) != current_id, col(DeviceSession.last_used_at).desc())
    )
    return [
        DeviceRead(
            id=device.id,
            name=device.device_name,
            signed_in_at=device.created_at.astimezone(zone),
            last_used_at=device.last_used_at.astimezone(zone),
            is_current=device.id == current_id,
            has_push_token=device.push_token is not None,
        )
        for device in devices
    ]


async def sign_out_device(session: Session, caller: Caller, device_id: UUID) -> None:
    device = await session.get(DeviceSession, device_id)
    if device is None or device.user_id != caller.user.id:
        raise NotFoundError(f"DeviceSession {device_id} does not exist.")
    await end_session(session, device)


async def register_push_token(session: Session, caller: Caller, request: PushTokenUpdate) -> None:
    """Give the token to the caller's session.

    A phone that signed out offline leaves a session that still holds its token. The newest
    session wins, so a delayed request from the previous user cannot take the token back.
    """
    await acquire_lock(session, f"push-token:{request.token}")
    holders = await session.exec(
        select(DeviceSession.created_at).where(DeviceSession.push_token == request.token)
    )
    if any(created_at > caller.device_session.created_at for created_at in holders):
        raise PushTokenInUseError
    await clear_push_tokens(session, [request.token])
    await session.exec(
        update(DeviceSession)
        .where(col(DeviceSession.id) == caller.device_session.id)
        .values(push_token=request.token, push_platform=request.platform)
    )


async def clear_own_push_token(session: Session, caller: Caller) -> None:
    if token := caller.device_session.push_token:
        await clear_push_tokens(session, [token])


async def clear_push_tokens(session: Session, tokens: Collection[str]) -> None:
    if tokens:
        await session.exec(
            update(DeviceSession)
            .where(col(DeviceSession.push_token).in_(tokens))
            .values(push_token=None, push_platform=None)
        )


async def load_push_recipients(
    session: Session, user_ids: Collection[UUID]
) -> dict[UUID, list[PushRecipient]]:
    """Load, by user id, the phones that are signed in and have a push token."""
    devices = await session.exec(
        select(DeviceSession).where(
            col(DeviceSession.user_id).in_(user_ids), build_unexpired_condition()
        )
    )
    recipients_by_user = defaultdict(list)
    for device in devices:
        if device.push_token and device.push_platform:
            recipients_by_user[device.user_id].append(
                PushRecipient(device.user_id, device.id, device.push_platform, device.push_token)
            )
    return recipients_by_user


async def delete_idle_sessions(session: Session) -> None:
    await session.exec(delete(DeviceSession).where(~build_unexpired_condition()))
