"""Channels as one member sees them: name, last message, unread count and permissions."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, func, select
from sqlalchemy.orm import aliased
from sqlmodel import and_, col, or_

from watchpost.database import Session
from watchpost.errors import NotFoundError
from watchpost.models.chat import Channel, ChannelKind, ChannelState, Message
from watchpost.models.churches import Campus
from watchpost.models.members import Membership, MembershipStatus
from watchpost.schemas.chat import ChannelRead
from watchpost.services.actor import Actor
from watchpost.services.chat.access import IS_CHANNEL_MEMBER, can_remove_messages
from watchpost.services.chat.history import build_message
from watchpost.services.chat.unread import (
    IS_MEMBERS_STATE,
    IS_MUTED,
    LAST_READ_SEQUENCE,
    UNREAD_COUNT,
)
from watchpost.services.people import build_person

_OtherMember = aliased(Membership, name="other_member")
_Sender = aliased(Membership, name="sender")

_SUMMARY_STATEMENT = (
    select(
        Channel,
        Campus,
        Message,
        _Sender,
        _OtherMember,
        LAST_READ_SEQUENCE.label("last_read_sequence"),
        UNREAD_COUNT.label("unread_count"),
        IS_MUTED.label("is_muted"),
    )
    .select_from(Channel)
    .join(Membership, IS_CHANNEL_MEMBER)
    .outerjoin(ChannelState, IS_MEMBERS_STATE)
    .outerjoin(Campus, col(Campus.id) == Channel.campus_id)
    .outerjoin(
        Message, and_(Message.channel_id == Channel.id, Message.sequence == Channel.last_sequence)
    )
    .outerjoin(_Sender, col(_Sender.id) == Message.created_by_id)
    .outerjoin(
        _OtherMember,
        col(_OtherMember.id)
        == func.coalesce(
            func.nullif(Channel.first_member_id, Membership.id), Channel.second_member_id
        ),
    )
    .order_by(
        func.coalesce(Message.created_at, Channel.created_at).desc(),
        col(Channel.kind),
        col(Campus.name),
    )
)


async def list_channel_summaries(session: Session, actor: Actor) -> list[ChannelRead]:
    """List the actor's channels, most recently active first, without empty direct ones."""
    is_listed = or_(Channel.kind != ChannelKind.DIRECT, Channel.last_sequence > 0)
    return await _load_summaries(session, actor, is_listed)


async def list_unread_channels(session: Session, actor: Actor) -> list[ChannelRead]:
    """List the channels that have unread messages and are not muted, with one query."""
    channels = await _load_summaries(session, actor, and_(Channel.last_sequence > 0, ~IS_MUTED))
    return [channel for channel in channels if channel.unread_count]


async def read_channel(session: Session, actor: Actor, channel_id: UUID) -> ChannelRead:
    channels = await _load_summaries(session, actor, col(Channel.id) == channel_id)
    if not channels:
        raise NotFoundError(f"Channel {channel_id} does not exist.")
    return channels[0]


def can_send(campus: Campus | None, other_member: Membership | None) -> bool:
    """Return False for an archived campus's channel, and a deactivated member's direct one."""
    if campus:
        return not campus.is_archived
    return other_member is None or other_member.status != MembershipStatus.DEACTIVATED


async def _load_summaries(
    session: Session, actor: Actor, condition: ColumnElement[bool]
) -> list[ChannelRead]:
    statement: Any = _SUMMARY_STATEMENT.where(col(Membership.id) == actor.id, condition)
    return [_build_summary(actor, row) for row in await session.exec(statement)]


def _build_summary(actor: Actor, row: Row[Any]) -> ChannelRead:
    channel, campus, other_member = row.Channel, row.Campus, row.other_member
    is_custom = channel.kind == ChannelKind.CUSTOM
    last_message = None
    if row.Message:
        last_message = build_message(actor, row.Message, build_person(row.sender))
    return ChannelRead(
        id=channel.id,
        kind=channel.kind,
        name=channel.name or (campus or other_member or actor.church).name,
        other_member=build_person(other_member) if other_member else None,
        last_message=last_message,
        last_sequence=channel.last_sequence,
        last_revision=channel.last_revision,
        last_read_sequence=row.last_read_sequence,
        unread_count=row.unread_count,
        is_muted=row.is_muted,
        can_send=can_send(campus, other_member),
        can_manage=is_custom and actor.is_leader,
        can_leave=is_custom,
        can_remove_messages=can_remove_messages(actor, channel),
    )
