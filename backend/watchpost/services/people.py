"""Lookups of memberships that every domain uses."""

from collections import defaultdict
from collections.abc import Callable, Collection, Iterable, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import any_
from sqlalchemy.orm import Bundle
from sqlmodel import col, select

from watchpost.database import Session
from watchpost.errors import NotFoundError
from watchpost.models.members import LEADER_ROLES, Membership, MembershipCampus, MembershipStatus
from watchpost.schemas.members import PersonRead, TeammateRead
from watchpost.services.actor import Actor
from watchpost.services.records import get_records
from watchpost.services.statements import CHURCH_ID, IDS, NamedRow

_PEOPLE_STATEMENT = select(Membership.id, Membership.name, Membership.photo_id).where(
    Membership.id == any_(IDS)
)
_ACTIVE_IDS_STATEMENT = select(Membership.id).where(
    Membership.church_id == CHURCH_ID, Membership.status == MembershipStatus.ACTIVE
)
_ACTIVE_LEADER_IDS_STATEMENT = _ACTIVE_IDS_STATEMENT.where(col(Membership.role).in_(LEADER_ROLES))


class PersonColumns(Bundle[PersonRead | None]):
    """Selects a joined membership as a `PersonRead`, or None if an outer join found no row."""

    def __init__(self, name: str, membership: type[Membership]) -> None:
        super().__init__(name, col(membership.id), col(membership.name), col(membership.photo_id))

    def create_row_processor(
        self, query: object, procs: Sequence[Callable[[NamedRow], Any]], labels: Sequence[str]
    ) -> Callable[[NamedRow], PersonRead | None]:
        get_id, get_name, get_photo_id = procs

        def build_optional_person(row: NamedRow) -> PersonRead | None:
            if get_id(row) is None:
                return None
            photo_url = build_photo_url(get_photo_id(row))
            return PersonRead(id=get_id(row), name=get_name(row), photo_url=photo_url)

        return build_optional_person


def build_person(membership: Membership) -> PersonRead:
    return PersonRead(
        id=membership.id, name=membership.name, photo_url=build_photo_url(membership.photo_id)
    )


def build_teammate(membership: Membership) -> TeammateRead:
    has_joined = membership.status == MembershipStatus.ACTIVE
    return TeammateRead(**dict(build_person(membership)), has_joined=has_joined)


def build_photo_url(photo_id: UUID | None) -> str | None:
    return f"/media/{photo_id}" if photo_id else None


async def load_people(
    session: Session, membership_ids: Iterable[UUID | None]
) -> dict[UUID, PersonRead]:
    """Load names and photos with one query. The ids must come from church-scoped rows."""
    distinct_ids = {membership_id for membership_id in membership_ids if membership_id}
    if not distinct_ids:
        return {}
    rows = await session.exec(_PEOPLE_STATEMENT, params={"ids": list(distinct_ids)})
    return {
        membership_id: PersonRead(id=membership_id, name=name, photo_url=build_photo_url(photo_id))
        for membership_id, name, photo_id in rows
    }


async def get_teammates(
    session: Session, actor: Actor, membership_ids: Collection[UUID]
) -> list[Membership]:
    """Load active or invited members that a request names."""
    memberships = await get_records(session, actor, Membership, membership_ids)
    for membership in memberships:
        if membership.status == MembershipStatus.DEACTIVATED:
            raise NotFoundError(f"Membership {membership.id} is deactivated.")
    return memberships


async def list_teammates(session: Session, actor: Actor) -> list[TeammateRead]:
    memberships = await session.exec(
        select(Membership)
        .where(
            Membership.church_id == actor.church.id,
            Membership.status != MembershipStatus.DEACTIVATED,
        )
        .order_by(Membership.name)
    )
    return [build_teammate(membership) for membership in memberships]


async def list_active_member_ids(
    session: Session, church_id: UUID, *, campus_id: UUID | None = None, leaders_only: bool = False
) -> list[UUID]:
    statement = _ACTIVE_LEADER_IDS_STATEMENT if leaders_only else _ACTIVE_IDS_STATEMENT
    if campus_id:
        statement = statement.join(MembershipCampus).where(MembershipCampus.campus_id == campus_id)
    return list(await session.exec(statement, params={"church_id": church_id}))


async def load_campus_ids(
    session: Session, membership_ids: Collection[UUID]
) -> defaultdict[UUID, list[UUID]]:
    rows = await session.exec(
        select(MembershipCampus.membership_id, MembershipCampus.campus_id).where(
            col(MembershipCampus.membership_id).in_(membership_ids)
        )
    )
    campus_ids = defaultdict(list)
    for membership_id, campus_id in rows:
        campus_ids[membership_id].append(campus_id)
    return campus_ids
