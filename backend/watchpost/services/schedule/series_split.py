"""Separating the occurrences that keep a series' old repeat rule."""

from collections.abc import Collection
from datetime import date
from typing import TypeVar
from uuid import UUID, uuid4

from sqlmodel import SQLModel, col, select, update

from watchpost.database import Session
from watchpost.models.schedule import (
    Event,
    EventSeries,
    Rotation,
    RotationMember,
    Shift,
    ShiftTemplate,
    ShiftTemplateRequirement,
)

RowT = TypeVar("RowT", bound=SQLModel)


async def split_series(
    session: Session, series: EventSeries, retained_event_ids: Collection[UUID], until: date
) -> None:
    """Move events not in `retained_event_ids` to a copy of `series` that ends on `until`."""
    event_ids = await session.exec(
        select(Event.id).where(
            Event.series_id == series.id, col(Event.id).not_in(retained_event_ids)
        )
    )
    moved_event_ids = event_ids.all()
    if not moved_event_ids:
        return
    copy = await _copy_row(session, series, id=uuid4(), until=until, expanded_through=until)
    await session.exec(
        update(Event).where(col(Event.id).in_(moved_event_ids)).values(series_id=copy.id)
    )
    for template in await session.exec(
        select(ShiftTemplate).where(ShiftTemplate.series_id == series.id)
    ):
        template_copy = await _copy_template(session, template, copy.id)
        await session.exec(
            update(Shift)
            .where(col(Shift.template_id) == template.id, col(Shift.event_id).in_(moved_event_ids))
            .values(template_id=template_copy.id)
        )


async def _copy_template(
    session: Session, template: ShiftTemplate, series_id: UUID
) -> ShiftTemplate:
    copy = await _copy_row(session, template, id=uuid4(), series_id=series_id)
    for table in (ShiftTemplateRequirement, Rotation, RotationMember):
        for row in await session.exec(select(table).where(table.template_id == template.id)):
            await _copy_row(session, row, template_id=copy.id)
    return copy


async def _copy_row(session: Session, row: RowT, **changed_values: object) -> RowT:
    copy = type(row)(**row.model_dump() | changed_values)
    session.add(copy)
    await session.flush()
    return copy
