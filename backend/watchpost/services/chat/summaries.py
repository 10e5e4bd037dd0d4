"""Channels as one member sees them: name, last message, unread count and permissions."""

from uuid import UUID

from sqlalchemy import func
from sqlalchemy.orm import Bundle, aliased
from sqlmodel import and_, col, or_

from watchpost.database import Session
from watchpost.errors import NotFoundError
from watchpost.models.chat import Channel, ChannelKind, ChannelState, Message
from watchpost.models.churches import Campus
from watchpost.models.members import Membership, MembershipStatus
from watchpost.schemas.chat import ChannelRead
from watchpost.services.actor import Actor
from watchpost.services.chat.access import IS_CHANNEL_MEMBER, can_remove_messages
from watchpost.services.chat.history import MESSAGE_COLUMNS, build_message
from watchpost.services.chat.unread import (
    IS_MEMBERS_STATE,
    IS_MUTED,
    LAST_READ_SEQUENCE,
    UNREAD_COUNT,
)
from watchpost.services.people import PersonColumns
from watchpost.services.statements import ACTOR_ID, NamedRow, bind_actor, select_rows

_OtherMember = aliased(Membership, name="other_member")
_Sender = aliased(Membership, name="sender")

_SUMMARY_STATEMENT = (
    select_rows(
        col(Channel.id),
        col(Channel.kind),
        func.coalesce(Channel.name, Campus.name, _OtherMember.name).label("name"),
        col(Channel.last_sequence),
        col(Channel.last_revision),
        col(Campus.is_archived).label("is_campus_archived"),
        col(_OtherMember.status).label("other_member_status"),
        PersonColumns("other_member", _OtherMember),
        Bundle("last_message", *MESSAGE_COLUMNS),
        PersonColumns("sender", _Sender),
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
    .where(Membership.id == ACTOR_ID)
    .order_by(
        func.coalesce(Message.created_at, Channel.created_at).desc(),
        col(Channel.kind),
        col(Campus.name),
    )
)
_LISTED_CHANNELS_STATEMENT = _SUMMARY_STATEMENT.where(
    or_(Channel.kind != ChannelKind.DIRECT, Channel.last_sequence > 0)
)
_UNMUTED_CHANNELS_STATEMENT = _SUMMARY_STATEMENT.where(Channel.last_sequence > 0, ~IS_MUTED)


async def list_channel_summaries(session: Session, actor: Actor) -> list[ChannelRead]:
    """List the actor's channels, most recently active first, without empty direct ones."""
    rows = await session.exec(_LISTED_CHANNELS_STATEMENT, params=bind_actor(actor))
    return [_build_summary(actor, row) for row in rows]


async def list_unread_channels(session: Session, actor: Actor) -> list[ChannelRead]:
    """List the channels that have unread messages and are not muted, with one query."""
    rows = await session.exec(_UNMUTED_CHANNELS_STATEMENT, params=bind_actor(actor))
    return [_build_summary(actor, row) for row in rows if row.unread_count]


async def read_channel(session: Session, actor: Actor, channel_id: UUID) -> ChannelRead:
    statement = _SUMMARY_STATEMENT.where(Channel.id == channel_id)
    row = (await session.exec(statement, params=bind_actor(actor))).first()
    if row is None:
        raise NotFoundError(f"Channel {channel_id} does not exist.")
    return _build_summary(actor, row)


def can_send(
    *, is_campus_archived: bool | None, other_member_status: MembershipStatus | None
) -> bool:
    """Return False for an archived campus's channel, and a deactivated member's direct one."""
    return not is_campus_archived and other_member_status != MembershipStatus.DEACTIVATED


def _build_summary(actor: Actor, row: NamedRow) -> ChannelRead:
    is_custom = row.kind == ChannelKind.CUSTOM
    return ChannelRead(
        id=row.id,
        kind=row.kind,
        name=row.name or actor.church.name,
        other_member=row.other_member,
        last_message=build_message(actor, row.last_message, row.sender) if row.sender else None,
        last_sequence=row.last_sequence,
        last_revision=row.last_revision,
        last_read_sequence=row.last_read_sequence,
        unread_count=row.unread_count,
        is_muted=row.is_muted,
        can_send=can_send(
            is_campus_archived=row.is_campus_archived, other_member_status=row.other_member_status
        ),
        can_manage=is_custom and actor.is_leader,
        can_leave=is_custom,
        can_remove_messages=can_remove_messages(actor, row.kind),
    )
