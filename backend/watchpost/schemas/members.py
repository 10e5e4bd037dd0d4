from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from watchpost.models.members import MembershipStatus, Role
from watchpost.schemas.accolades import HeldAccoladeRead
from watchpost.schemas.base import EmailAddress, Name, PhoneNumber, Schema, limit_text

CampusIds = Annotated[list[UUID], Field(min_length=1, max_length=100)]


class PersonRead(Schema):
    """All that a member may know about a teammate. `id` is the membership's."""

    id: UUID
    name: str
    photo_url: str | None


class TeammateRead(PersonRead):
    has_joined: bool


class InviteRead(Schema):
    code: str
    expires_at: datetime
    is_mail_pending: bool


class MemberRead(PersonRead):
    email: str | None
    phone: str
    role: Role
    status: MembershipStatus
    campus_ids: list[UUID]
    accolades: list[HeldAccoladeRead]
    # Present for admins only.
    invite: InviteRead | None


class MemberUpdate(Schema):
    role: Role | None = None
    campus_ids: CampusIds | None = None


class InviteCreate(Schema):
    id: UUID
    email: EmailAddress
    name: Name
    phone: PhoneNumber = ""
    role: Role
    campus_ids: CampusIds


class InviteAccept(Schema):
    code: Annotated[str, limit_text(20, min_length=1)]
