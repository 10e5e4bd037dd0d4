"""The member lists of channels."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select

from watchpost.database import Session
from watchpost.errors import ApiError
from watchpost.models.chat import Channel, ChannelKind, ChannelMember
from watchpost.models.members import LEADER_ROLES, Membership, MembershipStatus
from watchpost.realtime.emit import emit_to_members
from watchpost.schemas.base import Topic
from watchpost.schemas.members import TeammateRead
from watchpost.schemas.realtime import DataChanged
from watchpost.services.actor import Actor
from watchpost.services.chat.access import build_member_condition, get_channel, lock_custom_channel
from watchpost.services.people import build_teammate, get_teammates


class LastChannelLeaderError(ApiError):
    status_code = 409
    code = "last_channel_leader"
    default_message = "The only leader of a channel cannot leave while it has other members."


async def list_channel_members(
    session: Session, actor: Actor, channel_id: UUID
) -> list[TeammateRead]:
    channel = await get_channel(session, actor, channel_id)
    return [build_teammate(membership) for membership in await _load_members(session, channel)]


async def add_channel_members(
    session: Session, actor: Actor, channel_id: UUID, member_ids: Collection[UUID]
) -> list[TeammateRead]:
    channel = await lock_custom_channel(session, actor, channel_id)
    await insert_channel_members(session, actor, channel, member_ids)
    return await list_channel_members(session, actor, channel_id)


async def insert_channel_members(
    session: Session, actor: Actor, channel: Channel, member_ids: Collection[UUID]
) -> None:
    memberships = await get_teammates(session, actor, member_ids)
    if not memberships:
        return
    await session.exec(
        insert(ChannelMember).on_conflict_do_nothing(),
        params=[
            {"channel_id": channel.id, "membership_id": membership.id} for membership in memberships
        ],
    )
    await emit_channel_changed(session, channel)


async def remove_channel_member(
    session: Session, actor: Actor, channel_id: UUID, member_id: UUID
) -> None:
    """Remove a member from a custom channel. Anyone may remove themselves."""
    if member_id != actor.id:
        actor.require_leader()
    channel = await lock_custom_channel(session, actor, channel_id)
    if member_id == actor.id and actor.is_leader:
        others = [other for other in await _load_members(session, channel) if other.id != actor.id]
        if others and not any(other.role in LEADER_ROLES for other in others):
            raise LastChannelLeaderError
    await delete_channel_members(session, channel, col(ChannelMember.membership_id) == member_id)


async def delete_channel_members(
    session: Session, channel: Channel, member_condition: ColumnElement[bool]
) -> None:
    # Recipients are selected before the delete, so that the removed members are among them.
    await emit_channel_changed(session, channel)
    await session.exec(
        delete(ChannelMember).where(col(ChannelMember.channel_id) == channel.id, member_condition)
    )


async def leave_all_channels(session: Session, membership: Membership) -> None:
    """Remove a deactivated member from custom channels, which a reactivation does not restore.

    Access to the other kinds follows the membership's status.
    """
    await session.exec(
        delete(ChannelMember).where(col(ChannelMember.membership_id) == membership.id)
    )


async def emit_channel_changed(session: Session, channel: Channel) -> None:
    """Notify the channel's members only, because its existence is secret from the others."""
    event = DataChanged(topics=[Topic.CHAT])
    await emit_to_members(session, event, build_member_condition(channel.id))


async def _load_members(session: Session, channel: Channel) -> list[Membership]:
    """Load active members, and invited ones where somebody chose them."""
    statuses = [MembershipStatus.ACTIVE]
    if channel.kind in (ChannelKind.CUSTOM, ChannelKind.DIRECT):
        statuses.append(MembershipStatus.INVITED)
    memberships = await session.exec(
        select(Membership)
        .where(build_member_condition(channel.id), col(Membership.status).in_(statuses))
        .order_by(Membership.name)
    )
    return list(memberships)
