from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from watchpost.clock import get_now
from watchpost.models.base import Record


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class User(Record, table=True):
    __tablename__ = "user_account"
    __table_args__ = (CheckConstraint("email = lower(email)", name="lowercase_email"),)

    email: str = Field(unique=True)
    # None until the user has answered the name question of their first sign-in.
    display_name: str | None = None


class LoginCode(Record, table=True):
    __tablename__ = "login_code"

    email: str = Field(index=True)
    code_hash: str
    expires_at: datetime
    failed_attempt_count: int = 0
    used_at: datetime | None = None


class DeviceSession(Record, table=True):
    """One signed-in phone. Deleting the row revokes its token."""

    __tablename__ = "device_session"

    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", index=True)
    device_name: str
    last_used_at: datetime = Field(default_factory=get_now)
    push_token: str | None = Field(default=None, unique=True)
    push_platform: DevicePlatform | None = None
