"""The accolades that shifts and their templates require."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, delete, select

from watchpost.database import Session
from watchpost.models.schedule import ShiftRequirement, ShiftTemplateRequirement


def add_requirements(session: Session, shift_id: UUID, accolade_ids: Collection[UUID]) -> None:
    session.add_all(
        ShiftRequirement(shift_id=shift_id, accolade_id=accolade_id)
        for accolade_id in set(accolade_ids)
    )


def add_template_requirements(
    session: Session, template_id: UUID, accolade_ids: Collection[UUID]
) -> None:
    session.add_all(
        ShiftTemplateRequirement(template_id=template_id, accolade_id=accolade_id)
        for accolade_id in set(accolade_ids)
    )


async def replace_requirements(
    session: Session, shift_ids: Collection[UUID], accolade_ids: Collection[UUID]
) -> None:
    await session.exec(
        delete(ShiftRequirement).where(col(ShiftRequirement.shift_id).in_(shift_ids))
    )
    for shift_id in shift_ids:
        add_requirements(session, shift_id, accolade_ids)


async def replace_template_requirements(
    session: Session, template_id: UUID, accolade_ids: Collection[UUID]
) -> None:
    await session.exec(
        delete(ShiftTemplateRequirement).where(
            col(ShiftTemplateRequirement.template_id) == template_id
        )
    )
    add_template_requirements(session, template_id, accolade_ids)


async def load_template_requirements(
    session: Session, template_ids: Collection[UUID]
) -> defaultdict[UUID, list[UUID]]:
    """Load accolade ids by template id."""
    requirements = await session.exec(
        select(ShiftTemplateRequirement).where(
            col(ShiftTemplateRequirement.template_id).in_(template_ids)
        )
    )
    accolade_ids = defaultdict(list)
    for requirement in requirements:
        accolade_ids[requirement.template_id].append(requirement.accolade_id)
    return accolade_ids
