"""Reading messages: pages of history, and catch-up after a reconnect."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import col

from watchpost.database import Session
from watchpost.errors import NotFoundError
from watchpost.models.chat import Message
from watchpost.models.media import Media
from watchpost.models.members import Membership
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
from watchpost.services.people import PersonColumns
from watchpost.services.records import get_record
from watchpost.services.statements import NamedRow, select_rows

CHANGES_PAGE_SIZE = 100
NEWEST_FIRST = Ordering([col(Message.sequence)], TypeAdapter(tuple[Counter]), is_descending=True)

# The attributes of a row that `build_message` reads.
MESSAGE_COLUMNS = (
    col(Message.id),
    col(Message.channel_id),
    col(Message.sequence),
    col(Message.revision),
    col(Message.status),
    col(Message.body),
    col(Message.photo_id),
    col(Message.photo_width),
    col(Message.photo_height),
    col(Message.created_at),
)
_MESSAGE_STATEMENT = select_rows(*MESSAGE_COLUMNS, PersonColumns("sender", Membership)).join_from(
    Message, Membership, col(Membership.id) == Message.created_by_id
)


async def list_messages(
    session: Session, actor: Actor, channel_id: UUID, before_sequence: int | None, page: PageRequest
) -> MessageHistoryRead:
    # The revision is read first, so catch-up from it covers any change made during this request.
    channel = await get_channel(session, actor, channel_id)
    statement = _MESSAGE_STATEMENT.where(Message.channel_id == channel.id)
    if before_sequence is not None:
        statement = statement.where(Message.sequence < before_sequence)
    messages, next_cursor = await fetch_page(session, statement, NEWEST_FIRST, page)
    return MessageHistoryRead(
        items=[build_message(actor, row, row.sender) for row in messages],
        next_cursor=next_cursor,
        revision=channel.last_revision,
    )


async def list_message_changes(
    session: Session, actor: Actor, request: ChannelJoin
) -> MessageChangesRead:
    channel = await get_channel(session, actor, request.channel_id)
    if request.after_revision is None or request.after_revision >= channel.last_revision:
        return MessageChangesRead(items=[], revision=channel.last_revision, has_more=False)
    statement = _MESSAGE_STATEMENT.where(
        Message.channel_id == channel.id, Message.revision > request.after_revision
    )
    rows = await session.exec(statement.order_by(col(Message.revision)).limit(CHANGES_PAGE_SIZE))
    messages = rows.all()
    revision = messages[-1].revision
    return MessageChangesRead(
        items=[build_message(actor, row, row.sender) for row in messages],
        revision=revision,
        has_more=revision < channel.last_revision,
    )


async def get_message_photo(session: Session, actor: Actor, message_id: UUID) -> Media:
    message = await get_record(session, actor, Message, message_id)
    await get_channel(session, actor, message.channel_id)
    if message.photo_id is None:
        raise NotFoundError(f"Message {message_id} has no photo.")
    return await get_record(session, actor, Media, message.photo_id)


def build_message(actor: Actor, message: Message | NamedRow, sender: PersonRead) -> MessageRead:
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
