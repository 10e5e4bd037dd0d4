import asyncio
from collections import Counter
from itertools import islice

from sqlmodel import col, select

from watchpost.database import Session
from watchpost.errors import ApiError
from watchpost.models.accolades import Accolade
from watchpost.models.members import Membership
from watchpost.schemas.roster_import import (
    EncodingQuestion,
    MissingColumnQuestion,
    RosterColumnRead,
    RosterField,
    RosterImportOptions,
    RosterPreviewRead,
    RosterQuestion,
    RosterRowStatus,
)
from watchpost.services.actor import Actor
from watchpost.services.campuses import load_campuses
from watchpost.services.roster_import.accolade_dates import AccoladeDateReader
from watchpost.services.roster_import.columns import NAME_FIELDS, Column, map_columns, split_header
from watchpost.services.roster_import.problems import shorten_value
from watchpost.services.roster_import.rows import RowReader
from watchpost.services.roster_import.tables import (
    MAX_ROW_COUNT,
    RosterTooManyRowsError,
    read_table,
)
from watchpost.services.roster_import.vocabulary import ChurchCatalog

SAMPLE_VALUE_COUNT = 3


class RosterEmptyError(ApiError):
    status_code = 422
    code = "roster_empty"
    default_message = "The file has no rows below its header."


async def preview_roster(
    session: Session, actor: Actor, content: bytes, options: RosterImportOptions
) -> RosterPreviewRead:
    catalog = await _load_catalog(session, actor)
    return await asyncio.to_thread(build_preview, content, options, catalog)


def build_preview(
    content: bytes, options: RosterImportOptions, catalog: ChurchCatalog
) -> RosterPreviewRead:
    table = read_table(content, options.sheet_name, options.encoding)
    headers, table_rows = split_header(table.rows)
    if not table_rows:
        raise RosterEmptyError
    if len(table_rows) > MAX_ROW_COUNT:
        raise RosterTooManyRowsError

    columns = map_columns(headers, table_rows, options.columns, catalog)
    date_reader = AccoladeDateReader(columns, options.date_order, catalog.today, table.date_epoch)
    row_reader = RowReader(columns, date_reader, catalog)
    rows = [row_reader.read_row(row) for row in table_rows]
    questions = [*_list_missing_columns(columns), *date_reader.list_questions()]
    if table.encoding.needs_answer:
        questions.insert(0, EncodingQuestion(code="encoding", guess=table.encoding.candidates[0]))
    counts = Counter(row.status for row in rows)
    return RosterPreviewRead(
        sheet_names=table.sheet_names,
        sheet_name=table.sheet_name,
        encodings=table.encoding.candidates,
        encoding=table.encoding.selected,
        columns=[_build_column(column) for column in columns],
        date_order=date_reader.date_order,
        questions=questions,
        rows=rows,
        new_count=counts[RosterRowStatus.NEW],
        existing_count=counts[RosterRowStatus.EXISTING],
        invalid_count=counts[RosterRowStatus.INVALID],
        can_confirm=counts[RosterRowStatus.NEW] > 0 and not questions,
    )


async def _load_catalog(session: Session, actor: Actor) -> ChurchCatalog:
    church_id = actor.church.id
    campuses = await load_campuses(session, church_id)
    accolades = await session.exec(select(Accolade).where(Accolade.church_id == church_id))
    members = await session.exec(
        select(Membership.email, col(Membership.status)).where(Membership.church_id == church_id)
    )
    return ChurchCatalog(
        campuses=[campus for campus in campuses if not campus.is_archived],
        accolades={accolade.id: accolade for accolade in accolades},
        member_statuses_by_email={email: status for email, status in members if email},
        today=actor.church.get_today(),
    )


def _list_missing_columns(columns: list[Column]) -> list[RosterQuestion]:
    fields = {column.field for column in columns}
    if fields & NAME_FIELDS:
        fields.add(RosterField.FULL_NAME)
    return [
        MissingColumnQuestion(code="missing_column", field=field)
        for field in (RosterField.FULL_NAME, RosterField.EMAIL)
        if field not in fields
    ]


def _build_column(column: Column) -> RosterColumnRead:
    sample_values = islice(column.values.values(), SAMPLE_VALUE_COUNT)
    return RosterColumnRead(
        index=column.index,
        header=shorten_value(column.header),
        sample_values=[shorten_value(value) for value in sample_values],
        field=column.field,
        accolade_id=column.accolade.id if column.accolade else None,
        accolade_name=column.accolade.name if column.accolade else None,
        date_meaning=column.date_meaning,
    )
