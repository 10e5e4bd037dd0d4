"""A member's read marker and mute setting, which follow them across phones."""

from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from watchpost.database import Session
from watchpost.models.chat import ChannelState
from watchpost.models.members import Membership
from watchpost.realtime.emit import emit_to_members
from watchpost.schemas.chat import ChannelRead, ChannelStateChanged
from watchpost.services.actor import Actor
from watchpost.services.chat.access import get_channel
from watchpost.services.chat.summaries import read_channel

_STATE_KEY = ["membership_id", "channel_id"]


async def mark_channel_read(
    session: Session, actor: Actor, channel_id: UUID, sequence: int
) -> ChannelRead:
    """Advance the read marker. A delayed request from another phone never moves it back."""
    channel = await get_channel(session, actor, channel_id)
    sequence = min(sequence, channel.last_sequence)
    await session.exec(
        insert(ChannelState)
        .values(membership_id=actor.id, channel_id=channel.id, last_read_sequence=sequence)
        .on_conflict_do_update(
            index_elements=_STATE_KEY,
            set_={"last_read_sequence": func.greatest(ChannelState.last_read_sequence, sequence)},
        )
    )
    return await _emit_channel_state(session, actor, channel_id)


async def set_channel_mute(
    session: Session, actor: Actor, channel_id: UUID, is_muted: bool
) -> ChannelRead:
    channel = await get_channel(session, actor, channel_id)
    await session.exec(
        insert(ChannelState)
        .values(membership_id=actor.id, channel_id=channel.id, is_muted=is_muted)
        .on_conflict_do_update(index_elements=_STATE_KEY, set_={"is_muted": is_muted})
    )
    return await _emit_channel_state(session, actor, channel_id)


async def _emit_channel_state(session: Session, actor: Actor, channel_id: UUID) -> ChannelRead:
    channel = await read_channel(session, actor, channel_id)
    event = ChannelStateChanged(**dict(channel))
    await emit_to_members(session, event, col(Membership.id) == actor.id)
    return channel
