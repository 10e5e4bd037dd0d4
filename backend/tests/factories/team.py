from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Any
from uuid import uuid4

from fastapi import FastAPI
from sqlmodel import SQLModel, select

from tests.client import ApiClient
from watchpost.models.churches import Campus, Church
from watchpost.models.members import Membership, MembershipCampus, MembershipStatus, Role
from watchpost.models.users import User
from watchpost.runtime import Runtime
from watchpost.services.sessions import start_session

DEVICE_NAME = "Test phone"


def generate_id() -> str:
    return str(uuid4())


def generate_email() -> str:
    return f"{uuid4().hex}@example.org"


async def save_rows(runtime: Runtime, *rows: SQLModel) -> None:
    """Insert or update `rows`, in the given order."""
    async with runtime.begin_transaction() as session:
        for row in rows:
            session.add(row)
            await session.flush()


async def load_rows(runtime: Runtime, table: type[SQLModel], *conditions: Any) -> list[Any]:
    async with runtime.begin_transaction() as session:
        return list(await session.exec(select(table).where(*conditions)))


async def create_token(runtime: Runtime, user: User) -> str:
    async with runtime.begin_transaction() as session:
        session.add(user)
        await session.flush()
        return await start_session(session, user, DEVICE_NAME)


async def create_newcomer(app: FastAPI, email: str | None = None) -> ApiClient:
    """Create a signed-in user who has a name and no church."""
    user = User(email=email or generate_email(), display_name="Pat Lee")
    return ApiClient(app, await create_token(app.state.runtime, user))


class Person(ApiClient):
    """A signed-in member. `id` is the membership's, as in the API."""

    def __init__(self, app: FastAPI, token: str, user: User, membership: Membership) -> None:
        super().__init__(app, token)
        self.user = user
        self.membership = membership
        self.id = str(membership.id)


@dataclass
class Team:
    """A church in America/Chicago with one campus, and one person in each role."""

    app: FastAPI
    church: Church
    campus: Campus
    admin: Person = field(init=False)
    leader: Person = field(init=False)
    member: Person = field(init=False)

    @property
    def runtime(self) -> Runtime:
        return self.app.state.runtime

    @property
    def campus_id(self) -> str:
        return str(self.campus.id)

    async def add_campus(self, name: str = "North Campus") -> Campus:
        campus = Campus(church_id=self.church.id, name=name)
        await save_rows(self.runtime, campus)
        return campus

    async def add_person(
        self, name: str = "Jon Tate", role: Role = Role.MEMBER, campus: Campus | None = None
    ) -> Person:
        [person] = await self.add_people([(name, role)], campus)
        return person

    async def add_people(
        self, names_and_roles: Sequence[tuple[str, Role]], campus: Campus | None = None
    ) -> list[Person]:
        """Uses one transaction and batched inserts, because nearly every test creates a team."""
        users = [User(email=generate_email(), display_name=name) for name, _ in names_and_roles]
        memberships = [
            Membership(
                church_id=self.church.id,
                user_id=user.id,
                email=user.email,
                name=name,
                role=role,
                status=MembershipStatus.ACTIVE,
            )
            for user, (name, role) in zip(users, names_and_roles, strict=True)
        ]
        links = [
            MembershipCampus(membership_id=membership.id, campus_id=(campus or self.campus).id)
            for membership in memberships
        ]
        async with self.runtime.begin_transaction() as session:
            for rows in (users, memberships, links):
                session.add_all(rows)
                await session.flush()
            return [
                Person(self.app, await start_session(session, user, DEVICE_NAME), user, membership)
                for user, membership in zip(users, memberships, strict=True)
            ]

    def build_invite(self, **overrides: Any) -> dict[str, Any]:
        return {
            "id": generate_id(),
            "email": generate_email(),
            "name": "Patricia Lee",
            "role": "member",
            "campusIds": [self.campus_id],
            **overrides,
        }

    async def invite_person(self, **overrides: Any) -> dict[str, Any]:
        return await self.admin.post_json("/invites", self.build_invite(**overrides))

    async def deactivate_person(self, person: Person) -> None:
        await self.admin.post_json(f"/members/{person.id}/deactivate")


async def create_team(app: FastAPI, church_name: str = "Grace Fellowship") -> Team:
    church = Church(name=church_name, time_zone="America/Chicago")
    team = Team(app, church, Campus(church_id=church.id, name="Main Campus"))
    await save_rows(team.runtime, church, team.campus)
    team.admin, team.leader, team.member = await team.add_people(
        [("Dana Whitlock", Role.ADMIN), ("Omar Reyes", Role.LEADER), ("Maria Bell", Role.MEMBER)]
    )
    return team
