from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field, SQLModel, UniqueConstraint

from watchpost.models.base import ChurchRecord


class ChannelKind(StrEnum):
    CHURCH = "church"
    CAMPUS = "campus"
    CUSTOM = "custom"
    DIRECT = "direct"


class Channel(ChurchRecord, table=True):
    __table_args__ = (
        Index(None, "church_id", "kind"),
        Index(None, "church_id", unique=True, postgresql_where=text("kind = 'CHURCH'")),
        Index(None, "alert_due_at", postgresql_where=text("alert_due_at IS NOT NULL")),
        UniqueConstraint("first_member_id", "second_member_id"),
        CheckConstraint("(kind = 'CUSTOM') = (name IS NOT NULL)", name="custom_has_name"),
        CheckConstraint("(kind = 'CAMPUS') = (campus_id IS NOT NULL)", name="campus_has_id"),
        CheckConstraint(
            "(kind = 'DIRECT') = coalesce(first_member_id < second_member_id, false)",
            name="direct_has_ordered_pair",
        ),
    )

    kind: ChannelKind
    # The other kinds take the name of their church, campus or other member.
    name: str | None = None
    campus_id: UUID | None = Field(default=None, foreign_key="campus.id", unique=True)
    first_member_id: UUID | None = Field(default=None, foreign_key="membership.id")
    second_member_id: UUID | None = Field(default=None, foreign_key="membership.id")
    # Both counters advance under the row lock, so they have no gaps and follow commit order.
    last_sequence: int = 0
    last_revision: int = 0
    # Messages after `alerted_sequence` are considered for a push at `alert_due_at`.
    alerted_sequence: int = 0
    alerted_at: datetime | None = None
    alert_due_at: datetime | None = None


class ChannelMember(SQLModel, table=True):
    """A member of a custom channel. The members of the other kinds are derived."""

    __tablename__ = "channel_member"

    channel_id: UUID = Field(foreign_key="channel.id", primary_key=True)
    membership_id: UUID = Field(foreign_key="membership.id", primary_key=True, index=True)


class ChannelState(SQLModel, table=True):
    """One member's read marker and mute setting. The row grants no access."""

    __tablename__ = "channel_state"

    membership_id: UUID = Field(foreign_key="membership.id", primary_key=True)
    channel_id: UUID = Field(foreign_key="channel.id", primary_key=True)
    last_read_sequence: int | None = None
    is_muted: bool = False


class MessageStatus(StrEnum):
    VISIBLE = "visible"
    # By its sender.
    DELETED = "deleted"
    # By a leader.
    REMOVED = "removed"


class Message(ChurchRecord, table=True):
    """`created_by_id` is the sender. A deleted message stays as a tombstone without content."""

    __table_args__ = (
        UniqueConstraint("channel_id", "sequence"),
        UniqueConstraint("channel_id", "revision"),
        Index(None, "channel_id", "created_at", "sequence"),
        CheckConstraint(
            "(status = 'VISIBLE') = (body <> '' OR photo_id IS NOT NULL)",
            name="only_visible_has_content",
        ),
    )

    created_by_id: UUID = Field(foreign_key="membership.id")
    channel_id: UUID = Field(foreign_key="channel.id")
    # The position in the conversation, which never changes.
    sequence: int
    # The channel's revision when the message was sent or deleted: the catch-up cursor.
    revision: int
    status: MessageStatus = MessageStatus.VISIBLE
    body: str = ""
    photo_id: UUID | None = Field(default=None, foreign_key="media.id", unique=True)
    photo_width: int | None = None
    photo_height: int | None = None
