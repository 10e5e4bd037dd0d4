from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, Column, ForeignKey, Index, Text, Uuid, text
from sqlmodel import Field, SQLModel, UniqueConstraint

from watchpost.models.base import ChurchRecord


class Role(StrEnum):
    MEMBER = "member"
    LEADER = "leader"
    ADMIN = "admin"


LEADER_ROLES = (Role.LEADER, Role.ADMIN)


class MembershipStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    DEACTIVATED = "deactivated"


class Membership(ChurchRecord, table=True):
    """A person as one church knows them. Rows are never deleted, so history keeps its names."""

    __table_args__ = (
        UniqueConstraint("church_id", "email"),
        Index(None, "church_id", "name", "id"),
        Index(None, "user_id", unique=True, postgresql_where=text("status = 'ACTIVE'")),
        CheckConstraint("status <> 'ACTIVE' OR user_id IS NOT NULL", name="active_has_user"),
        CheckConstraint(
            "(status = 'INVITED') = (invite_code IS NOT NULL)", name="invited_has_code"
        ),
    )

    # None until the invite is accepted, and after the account is deleted.
    user_id: UUID | None = Field(default=None, foreign_key="user_account.id", ondelete="SET NULL")
    # None after a cancelled invite or a deleted account, which hides the row from the roster.
    email: str | None = Field(index=True)
    name: str
    phone: str = ""
    photo_id: UUID | None = Field(
        default=None, sa_column=Column(Uuid, ForeignKey("media.id", use_alter=True))
    )
    role: Role
    status: MembershipStatus
    # `AlertKind` values that the member turned off.
    muted_alert_kinds: list[str] = Field(
        default_factory=list, sa_column=Column(ARRAY(Text), nullable=False)
    )
    invite_code: str | None = None
    invite_expires_at: datetime | None = None
    # When the worker should next try to e-mail the invite; None once it is sent.
    invite_mail_due_at: datetime | None = None


class MembershipCampus(SQLModel, table=True):
    __tablename__ = "membership_campus"

    membership_id: UUID = Field(foreign_key="membership.id", primary_key=True)
    campus_id: UUID = Field(foreign_key="campus.id", primary_key=True, index=True)
