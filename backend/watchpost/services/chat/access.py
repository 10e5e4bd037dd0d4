"""Who is in a channel. Lists, sends, socket events and pushes all use `IS_CHANNEL_MEMBER`."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists
from sqlmodel import and_, col, or_, select

from watchpost.database import Session
from watchpost.errors import ApiError, NotFoundError
from watchpost.models.chat import Channel, ChannelKind, ChannelMember
from watchpost.models.members import Membership, MembershipCampus
from watchpost.services.actor import Actor
from watchpost.services.statements import ACTOR_ID, bind_actor

# Relates a `Channel` row to a `Membership` row of any status.
IS_CHANNEL_MEMBER = and_(
    Membership.church_id == Channel.church_id,
    or_(
        Channel.kind == ChannelKind.CHURCH,
        Channel.first_member_id == Membership.id,
        Channel.second_member_id == Membership.id,
        exists()
        .where(
            col(MembershipCampus.campus_id) == Channel.campus_id,
            col(MembershipCampus.membership_id) == Membership.id,
        )
        .correlate_except(MembershipCampus),
        exists()
        .where(
            col(ChannelMember.channel_id) == Channel.id,
            col(ChannelMember.membership_id) == Membership.id,
        )
        .correlate_except(ChannelMember),
    ),
)
_CHANNEL_STATEMENT = select(Channel).where(
    Channel.id == bindparam("channel_id"), IS_CHANNEL_MEMBER, Membership.id == ACTOR_ID
)
_LOCKED_CHANNEL_STATEMENT = _CHANNEL_STATEMENT.with_for_update(
    of=Channel, key_share=True
).execution_options(populate_existing=True)


class ChannelKindError(ApiError):
    status_code = 409
    code = "channel_kind"
    default_message = "Only a custom channel has an editable name and member list."


def build_member_condition(channel_id: UUID) -> ColumnElement[bool]:
    """Build the condition that a `Membership` row is in the channel."""
    return and_(Channel.id == channel_id, IS_CHANNEL_MEMBER)


async def get_channel(
    session: Session, actor: Actor, channel_id: UUID, *, lock: bool = False
) -> Channel:
    """Load a channel that the actor is in. Any other is reported as not found, to admins too."""
    channels = await session.exec(
        _LOCKED_CHANNEL_STATEMENT if lock else _CHANNEL_STATEMENT,
        params={**bind_actor(actor), "channel_id": channel_id},
    )
    channel = channels.first()
    if channel is None:
        raise NotFoundError(f"Channel {channel_id} does not exist.")
    return channel


async def lock_custom_channel(session: Session, actor: Actor, channel_id: UUID) -> Channel:
    channel = await get_channel(session, actor, channel_id, lock=True)
    if channel.kind != ChannelKind.CUSTOM:
        raise ChannelKindError
    return channel


def can_remove_messages(actor: Actor, kind: ChannelKind) -> bool:
    return actor.is_leader and kind != ChannelKind.DIRECT
