from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from watchpost.models.chat import ChannelKind, MessageStatus
from watchpost.schemas.base import Name, Schema, ServerEvent, limit_text
from watchpost.schemas.members import PersonRead

MAX_MESSAGE_LENGTH = 4000

Counter = Annotated[int, Field(ge=0, le=2**31 - 1)]
MemberIds = Annotated[list[UUID], Field(max_length=5000)]


class MessageCreate(Schema):
    id: UUID
    channel_id: UUID
    body: Annotated[str, limit_text(MAX_MESSAGE_LENGTH, multiline=True)] = ""
    photo_id: UUID | None = None

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        if not self.body and self.photo_id is None:
            raise ValueError("body or photoId is required")
        return self


class MessagePhotoRead(Schema):
    url: str
    width: int | None
    height: int | None


class MessageRead(Schema):
    """Ordered by `sequence`. Of two copies of a message, the higher `revision` is current."""

    id: UUID
    channel_id: UUID
    sequence: int
    revision: int
    status: MessageStatus
    sender: PersonRead
    body: str
    photo: MessagePhotoRead | None
    sent_at: datetime


class MessageHistoryRead(Schema):
    """Messages, newest first. The first page's `revision` is the cursor for `join`."""

    items: list[MessageRead]
    next_cursor: str | None
    revision: int


class ChannelJoin(Schema):
    """Without `afterRevision`, the acknowledgement has the current revision and no items."""

    channel_id: UUID
    after_revision: Counter | None = None


class MessageChangesRead(Schema):
    """Messages sent or deleted after the cursor. While `hasMore`, repeat with `revision`."""

    items: list[MessageRead]
    revision: int
    has_more: bool


class ChannelRead(Schema):
    """`unreadCount` covers others' visible messages up to `lastSequence`, and stops at 100."""

    id: UUID
    kind: ChannelKind
    name: str
    other_member: PersonRead | None
    last_message: MessageRead | None
    last_sequence: int
    last_revision: int
    last_read_sequence: int
    unread_count: int
    is_muted: bool
    can_send: bool
    can_manage: bool
    can_leave: bool
    can_remove_messages: bool


class ChannelCreate(Schema):
    id: UUID
    name: Name
    member_ids: MemberIds


class ChannelUpdate(Schema):
    name: Name


class DirectChannelCreate(Schema):
    member_id: UUID


class ChannelMembersAdd(Schema):
    member_ids: MemberIds


class ReadMarkerUpdate(Schema):
    sequence: Counter


class ChannelMuteUpdate(Schema):
    is_muted: bool


class MessageCreated(ServerEvent, MessageRead):
    event_name = "message:new"


class MessageDeleted(ServerEvent, MessageRead):
    event_name = "message:deleted"


class ChannelStateChanged(ServerEvent, ChannelRead):
    """The recipient's unread count, after they read, muted or unmuted the channel on any phone.

    A send does not emit it: the app counts each `message:new`, which halves the fan-out.
    """

    event_name = "unread"
