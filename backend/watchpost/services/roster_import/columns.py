"""Finds a roster's header row and decides which field each column holds."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from uuid import UUID

from watchpost.errors import InvalidInputError, NotFoundError
from watchpost.models.accolades import Accolade
from watchpost.schemas.roster_import import DateMeaning, RosterColumnMapping, RosterField
from watchpost.services.roster_import.dates import parse_date_readings
from watchpost.services.roster_import.tables import MAX_PREAMBLE_ROW_COUNT, TableRow, is_email_like
from watchpost.services.roster_import.vocabulary import (
    ChurchCatalog,
    find_date_meaning,
    find_header_field,
    find_role,
    is_about_other_person,
    is_mobile_header,
)

SAMPLE_SIZE = 20
PHONE_PATTERN = re.compile(r"[0-9+()./ -]{7,}")
NAME_PATTERN = re.compile(r"[^\W\d_][^\d@]*")
NAME_FIELDS = {RosterField.FULL_NAME, RosterField.FIRST_NAME, RosterField.LAST_NAME}


@dataclass
class Column:
    index: int
    header: str
    # The non-empty cells, by row number.
    values: dict[int, str]
    field: RosterField = RosterField.IGNORED
    accolade: Accolade | None = None
    date_meaning: DateMeaning | None = None

    def has_mostly(self, predicate: Callable[[str], object]) -> bool:
        sample = list(self.values.values())[:SAMPLE_SIZE]
        return sum(bool(predicate(value)) for value in sample) * 2 > len(sample)


def split_header(rows: list[TableRow]) -> tuple[dict[int, str], list[TableRow]]:
    """Return the header's cells, which are empty if there is no header, and the rows below it."""
    header_index = _find_header_index(rows[: MAX_PREAMBLE_ROW_COUNT + 1])
    if header_index is None:
        return {}, rows
    headers = rows[header_index].cells
    # A list that was printed or pasted in parts repeats its header.
    return headers, [row for row in rows[header_index + 1 :] if row.cells != headers]


def _find_header_index(rows: list[TableRow]) -> int | None:
    for index, row in enumerate(rows):
        fields = set(map(find_header_field, row.cells.values())) - {None}
        if not row.has_email() and (RosterField.EMAIL in fields or len(fields) > 1):
            return index
    # Unknown words: a header has text, but no address, directly above the first address.
    for index, row in enumerate(rows):
        email_indexes = [column for column, text in row.cells.items() if is_email_like(text)]
        if email_indexes:
            cells_above = rows[index - 1].cells if index else {}
            text_above = cells_above.get(email_indexes[0], "")
            is_header = len(cells_above) > 1 and text_above and not set("@.") & set(text_above)
            return index - 1 if is_header else None
    return None


def map_columns(
    headers: dict[int, str],
    rows: list[TableRow],
    changes: Sequence[RosterColumnMapping],
    catalog: ChurchCatalog,
) -> list[Column]:
    """Apply `changes`, then map the other columns by their header, then by their values."""
    columns = {
        index: Column(
            index,
            headers.get(index, ""),
            {row.number: row.cells[index] for row in rows if index in row.cells},
        )
        for index in sorted(set(headers).union(*(row.cells for row in rows)))
    }
    mapper = _ColumnMapper(list(columns.values()), catalog)
    for change in changes:
        if change.index not in columns:
            raise InvalidInputError(f"The file has no column with index {change.index}.")
        mapper.apply_change(columns[change.index], change)
    mapper.map_by_headers()
    mapper.map_by_values()
    return list(columns.values())


class _ColumnMapper:
    def __init__(self, columns: list[Column], catalog: ChurchCatalog) -> None:
        self._catalog = catalog
        self._unmapped_columns = {column.index: column for column in columns}
        self._used_targets: set[RosterField | tuple[UUID, DateMeaning | None]] = set()

    def apply_change(self, column: Column, change: RosterColumnMapping) -> None:
        accolade = None
        if change.accolade_id:
            accolade = self._catalog.accolades.get(change.accolade_id)
            if accolade is None:
                raise NotFoundError(f"Accolade {change.accolade_id} does not exist.")
        if not self._assign_field(column, change.field, accolade, change.date_meaning):
            raise InvalidInputError(f"columns repeats the index or the field of {column.index}.")

    def map_by_headers(self) -> None:
        for column in sorted(self._unmapped_columns.values(), key=_rank_column, reverse=True):
            if field := find_header_field(column.header):
                self._assign_field(column, field)
            elif accolade := self._catalog.find_accolade(column.header):
                self._assign_field(column, RosterField.ACCOLADE, accolade)

    def map_by_values(self) -> None:
        for column in list(self._unmapped_columns.values()):
            if column.has_mostly(is_email_like) and not is_about_other_person(column.header):
                self._assign_field(column, RosterField.EMAIL)
            elif column.header:
                continue
            elif column.has_mostly(find_role):
                self._assign_field(column, RosterField.ROLE)
            elif column.has_mostly(self._is_campus_list):
                self._assign_field(column, RosterField.CAMPUSES)
            elif column.has_mostly(_is_phone_like):
                self._assign_field(column, RosterField.PHONE)
        if not NAME_FIELDS & self._used_targets:
            self._map_names_by_values()

    def _map_names_by_values(self) -> None:
        text_columns = [
            column
            for column in self._unmapped_columns.values()
            if not column.header and column.has_mostly(NAME_PATTERN.fullmatch)
        ]
        if len(text_columns) > 1 and text_columns[0].has_mostly(lambda text: " " not in text):
            self._assign_field(text_columns[0], RosterField.FIRST_NAME)
            self._assign_field(text_columns[1], RosterField.LAST_NAME)
        elif text_columns:
            self._assign_field(text_columns[0], RosterField.FULL_NAME)

    def _is_campus_list(self, text: str) -> bool:
        return self._catalog.find_campus_id(re.split("[,;]", text)[0]) is not None

    def _assign_field(
        self,
        column: Column,
        field: RosterField,
        accolade: Accolade | None = None,
        date_meaning: DateMeaning | None = None,
    ) -> bool:
        """Map `column`, unless it is mapped already or another column holds the same thing."""
        if accolade:
            date_meaning = date_meaning or find_date_meaning(column.header, accolade)
        target = (accolade.id, date_meaning) if accolade else field
        is_repeatable = field in (RosterField.IGNORED, RosterField.CAMPUSES)
        if column.index not in self._unmapped_columns or (
            target in self._used_targets and not is_repeatable
        ):
            return False
        column.field, column.accolade, column.date_meaning = field, accolade, date_meaning
        self._used_targets.add(target)
        del self._unmapped_columns[column.index]
        return True


def _rank_column(column: Column) -> tuple[bool, int]:
    """Of two columns for one field, prefer a mobile phone, which is carried on duty, then size."""
    return bool(column.values) and is_mobile_header(column.header), len(column.values)


def _is_phone_like(text: str) -> bool:
    return PHONE_PATTERN.fullmatch(text) is not None and not parse_date_readings(text)
