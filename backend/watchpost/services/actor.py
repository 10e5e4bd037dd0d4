"""Who is making a request. Both types are read from the database for each request."""

from dataclasses import dataclass
from uuid import UUID

from watchpost.errors import ForbiddenError, NoMembershipError
from watchpost.models.churches import Church
from watchpost.models.members import LEADER_ROLES, Membership, Role
from watchpost.models.users import DeviceSession, User


@dataclass(frozen=True)
class Actor:
    """An active member of a church."""

    membership: Membership
    church: Church

    @property
    def id(self) -> UUID:
        return self.membership.id

    @property
    def is_leader(self) -> bool:
        """True for admins too."""
        return self.membership.role in LEADER_ROLES

    @property
    def is_admin(self) -> bool:
        return self.membership.role == Role.ADMIN

    def require_leader(self) -> None:
        if not self.is_leader:
            raise ForbiddenError("This operation requires the leader or admin role.")

    def require_admin(self) -> None:
        if not self.is_admin:
            raise ForbiddenError("This operation requires the admin role.")


@dataclass(frozen=True)
class Caller:
    """A signed-in user, who may have no church."""

    user: User
    device_session: DeviceSession
    actor: Actor | None

    def require_actor(self) -> Actor:
        if self.actor is None:
            raise NoMembershipError
        return self.actor
