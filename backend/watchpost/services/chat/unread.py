"""SQL expressions for read state, over the `Channel`, `Membership` and `ChannelState` of a row."""

from sqlalchemy import ColumnElement, func
from sqlalchemy.orm import aliased
from sqlmodel import and_, col, select

from watchpost.models.chat import Channel, ChannelState, Message, MessageStatus
from watchpost.models.members import Membership

# Counting stops here, so a large backlog costs no more than a small one.
MAX_UNREAD_COUNT = 100

_EarlierMessage = aliased(Message)
_UnreadMessage = aliased(Message)

IS_MEMBERS_STATE = and_(
    ChannelState.channel_id == Channel.id, ChannelState.membership_id == Membership.id
)
IS_MUTED = col(ChannelState.is_muted).is_(True)

# Without a read marker, the messages that predate the membership count as read.
LAST_READ_SEQUENCE = func.coalesce(
    ChannelState.last_read_sequence,
    select(_EarlierMessage.sequence)
    .where(
        _EarlierMessage.channel_id == Channel.id,
        _EarlierMessage.created_at < Membership.created_at,
    )
    .order_by(col(_EarlierMessage.created_at).desc(), col(_EarlierMessage.sequence).desc())
    .limit(1)
    .correlate_except(_EarlierMessage)
    .scalar_subquery(),
    0,
)

_UNREAD_SEQUENCES = (
    select(_UnreadMessage.sequence)
    .where(
        _UnreadMessage.channel_id == Channel.id,
        _UnreadMessage.sequence > LAST_READ_SEQUENCE,
        _UnreadMessage.created_by_id != Membership.id,
        _UnreadMessage.status == MessageStatus.VISIBLE,
    )
    .correlate_except(_UnreadMessage)
)

UNREAD_COUNT = (
    select(func.count())
    .select_from(
        _UNREAD_SEQUENCES.order_by(col(_UnreadMessage.sequence)).limit(MAX_UNREAD_COUNT).subquery()
    )
    .scalar_subquery()
)


def build_unread_condition(first_sequence: int, last_sequence: int) -> ColumnElement[bool]:
    """Build the condition that the member has an unread message in the inclusive range."""
    return _UNREAD_SEQUENCES.where(
        col(_UnreadMessage.sequence).between(first_sequence, last_sequence)
    ).exists()
