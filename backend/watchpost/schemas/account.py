from uuid import UUID

from watchpost.models.members import Role
from watchpost.schemas.base import Name, PhoneNumber, Schema
from watchpost.schemas.churches import ChurchRead
from watchpost.schemas.members import PersonRead


class OwnMembershipRead(PersonRead):
    role: Role
    phone: str
    campus_ids: list[UUID]
    church: ChurchRead


class AccountRead(Schema):
    id: UUID
    email: str
    display_name: str | None
    membership: OwnMembershipRead | None
    # True if the user has no active membership and a church has deactivated them.
    is_deactivated: bool
    # False if the server has no push relay, so that alerts go by e-mail.
    is_push_available: bool


class AccountUpdate(Schema):
    display_name: Name
    phone: PhoneNumber | None = None


class ProfilePhotoUpdate(Schema):
    media_id: UUID
