"""Creating, listing and renaming channels."""

from uuid import UUID

from sqlalchemy import exists, null, union_all
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from watchpost.database import Session
from watchpost.errors import InvalidInputError
from watchpost.models.chat import Channel, ChannelKind, ChannelMember
from watchpost.models.churches import Campus
from watchpost.schemas.chat import ChannelCreate, ChannelRead
from watchpost.services.actor import Actor
from watchpost.services.chat.access import lock_custom_channel
from watchpost.services.chat.channel_members import (
    delete_channel_members,
    emit_channel_changed,
    insert_channel_members,
)
from watchpost.services.chat.summaries import list_channel_summaries, read_channel
from watchpost.services.people import get_teammates
from watchpost.services.records import find_retried_create
from watchpost.services.statements import CHURCH_ID

_HAS_CHURCH_CHANNEL = exists().where(
    col(Channel.church_id) == CHURCH_ID, col(Channel.kind) == ChannelKind.CHURCH
)
_HAS_CAMPUS_CHANNEL = exists().where(col(Channel.campus_id) == Campus.id)
# One row for each missing channel: its campus id, or NULL for the church-wide one.
_MISSING_CHANNELS = union_all(
    select(Campus.id).where(
        Campus.church_id == CHURCH_ID, ~col(Campus.is_archived), ~_HAS_CAMPUS_CHANNEL
    ),
    select(null()).where(~_HAS_CHURCH_CHANNEL),
).subquery()
# The fixed order keeps concurrent inserts from deadlocking.
_MISSING_CHANNELS_STATEMENT = select(_MISSING_CHANNELS.c.id).order_by(_MISSING_CHANNELS.c.id)


async def list_channels(session: Session, actor: Actor) -> list[ChannelRead]:
    await create_missing_channels(session, actor.church.id)
    return await list_channel_summaries(session, actor)


async def create_missing_channels(session: Session, church_id: UUID) -> None:
    """Create the church-wide and campus channels. Unique indexes settle concurrent calls."""
    campus_ids = await session.exec(_MISSING_CHANNELS_STATEMENT, params={"church_id": church_id})
    for campus_id in campus_ids.all():
        kind = ChannelKind.CAMPUS if campus_id else ChannelKind.CHURCH
        await _insert_if_absent(
            session, Channel(church_id=church_id, kind=kind, campus_id=campus_id)
        )


async def create_channel(session: Session, actor: Actor, request: ChannelCreate) -> ChannelRead:
    """A retry applies its own name and members, because the leader may have edited the form."""
    member_ids = [actor.id, *request.member_ids]
    if await find_retried_create(session, actor, Channel, request.id):
        channel = await lock_custom_channel(session, actor, request.id)
        channel.name = request.name
        await delete_channel_members(
            session, channel, col(ChannelMember.membership_id).not_in(member_ids)
        )
    else:
        channel = Channel(
            id=request.id,
            church_id=actor.church.id,
            created_by_id=actor.id,
            kind=ChannelKind.CUSTOM,
            name=request.name,
        )
        session.add(channel)
        await session.flush()
    await insert_channel_members(session, actor, channel, member_ids)
    return await read_channel(session, actor, request.id)


async def open_direct_channel(session: Session, actor: Actor, member_id: UUID) -> ChannelRead:
    """Return the pair's one direct channel, and create it on first use."""
    if member_id == actor.id:
        raise InvalidInputError("memberId must not be the caller's membership id.")
    await get_teammates(session, actor, [member_id])
    first_member_id, second_member_id = sorted([actor.id, member_id])
    channel = Channel(
        church_id=actor.church.id,
        created_by_id=actor.id,
        kind=ChannelKind.DIRECT,
        first_member_id=first_member_id,
        second_member_id=second_member_id,
    )
    await _insert_if_absent(session, channel)
    channel_ids = await session.exec(
        select(Channel.id).where(
            Channel.first_member_id == first_member_id,
            Channel.second_member_id == second_member_id,
        )
    )
    return await read_channel(session, actor, channel_ids.one())


async def rename_channel(
    session: Session, actor: Actor, channel_id: UUID, name: str
) -> ChannelRead:
    channel = await lock_custom_channel(session, actor, channel_id)
    channel.name = name
    await emit_channel_changed(session, channel)
    return await read_channel(session, actor, channel_id)


async def _insert_if_absent(session: Session, channel: Channel) -> None:
    await session.exec(insert(Channel).values(channel.model_dump()).on_conflict_do_nothing())
