"""Reading messages: pages of history, and catch-up after a reconnect."""

from collections.abc import Sequence
from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import col, select

from watchpost.database import Session
from watchpost.errors import NotFoundError
from watchpost.models.chat import Message
from watchpost.models.media import Media
from watchpost.schemas.chat import (
    ChannelJoin,
    Counter,
    MessageChangesRead,
    MessageHistoryRead,
    MessagePhotoRead,
    MessageRead,
)
from watchpost.schemas.members import PersonRead
from watchpost.services.actor import Actor
from watchpost.services.chat.access import get_channel
from watchpost.services.pagination import Ordering, PageRequest, fetch_page
from watchpost.services.people import load_people
from watchpost.services.records import get_record

CHANGES_PAGE_SIZE = 100
NEWEST_FIRST = Ordering([col(Message.sequence)], TypeAdapter(tuple[Counter]), is_descending=True)


async def list_messages(
    session: Session, actor: Actor, channel_id: UUID, before_sequence: int | None, page: PageRequest
) -> MessageHistoryRead:
    # The revision is read first, so catch-up from it covers any change made during this request.
    channel = await get_channel(session, actor, channel_id)
    statement = select(Message).where(Message.channel_id == channel.id)
    if before_sequence is not None:
        statement = statement.where(Message.sequence < before_sequence)
    messages, next_cursor = await fetch_page(session, statement, NEWEST_FIRST, page)
    return MessageHistoryRead(
        items=await _build_messages(session, actor, messages),
        next_cursor=next_cursor,
        revision=channel.last_revision,
    )


async def list_message_changes(
    session: Session, actor: Actor, request: ChannelJoin
) -> MessageChangesRead:
    channel = await get_channel(session, actor, request.channel_id)
    if request.after_revision is None or request.after_revision >= channel.last_revision:
        return MessageChangesRead(items=[], revision=channel.last_revision, has_more=False)
    rows = await session.exec(
        select(Message)
        .where(Message.channel_id == channel.id, Message.revision > request.after_revision)
        .order_by(col(Message.revision))
        .limit(CHANGES_PAGE_SIZE)
    )
    messages = rows.all()
    revision = messages[-1].revision
    return MessageChangesRead(
        items=await _build_messages(session, actor, messages),
        revision=revision,
        has_more=revision < channel.last_revision,
    )


async def get_message_photo(session: Session, actor: Actor, message_id: UUID) -> Media:
    message = await get_record(session, actor, Message, message_id)
    await get_channel(session, actor, message.channel_id)
    if message.photo_id is None:
        raise NotFoundError(f"Message {message_id} has no photo.")
    return await get_record(session, actor, Media, message.photo_id)


def build_message(actor: Actor, message: Message, sender: PersonRead) -> MessageRead:
    photo = None
    if message.photo_id:
        photo = MessagePhotoRead(
            url=f"/messages/{message.id}/photo",
            width=message.photo_width,
            height=message.photo_height,
        )
    return MessageRead(
        id=message.id,
        channel_id=message.channel_id,
        sequence=message.sequence,
        revision=message.revision,
        status=message.status,
        sender=sender,
        body=message.body,
        photo=photo,
        sent_at=actor.church.to_local(message.created_at),
    )


async def _build_messages(
    session: Session, actor: Actor, messages: Sequence[Message]
) -> list[MessageRead]:
    senders = await load_people(session, (message.created_by_id for message in messages))
    return [build_message(actor, message, senders[message.created_by_id]) for message in messages]
