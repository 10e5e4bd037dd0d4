"""Reads a CSV or XLSX file into rows of trimmed text."""

import csv
import io
import re
import unicodedata
import zipfile
from collections.abc import Iterable, Sequence
from contextlib import closing
from dataclasses import dataclass, field
from datetime import datetime
from functools import partial

import openpyxl
from openpyxl.utils.datetime import WINDOWS_EPOCH

from watchpost.errors import ApiError, TooLargeError
from watchpost.schemas.roster_import import MAX_COLUMN_COUNT, RosterEncoding, RosterField
from watchpost.services.roster_import.encodings import EncodingChoice, decode_text
from watchpost.services.roster_import.vocabulary import find_header_field

MEGABYTE = 1024 * 1024
MAX_FILE_BYTES = 2 * MEGABYTE
MAX_UNCOMPRESSED_BYTES = 20 * MEGABYTE
MAX_ROW_COUNT = 5000
# The non-empty rows that may precede the first person: titles, notes and the header.
MAX_PREAMBLE_ROW_COUNT = 30
# Includes the empty cells that a sheet implies, which cost time but no bytes.
MAX_SCANNED_CELL_COUNT = 3_000_000

ZIP_SIGNATURE = b"PK\x03\x04"
DELIMITERS = "\t,;|"
EMAIL_PATTERN = re.compile(r"[^\s@,;|]+@[^\s@,;|]+")
INVISIBLE_CHARACTERS = re.compile("[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")


class RosterUnreadableError(ApiError):
    status_code = 422
    code = "roster_unreadable"
    default_message = "The file is not a readable CSV or XLSX file."


class RosterTooManyRowsError(ApiError):
    status_code = 413
    code = "roster_too_many_rows"
    default_message = f"A roster is limited to {MAX_ROW_COUNT} rows."


class RosterTooManyColumnsError(ApiError):
    status_code = 413
    code = "roster_too_many_columns"
    default_message = f"A roster is limited to {MAX_COLUMN_COUNT} columns."


@dataclass(frozen=True)
class TableRow:
    number: int
    # The non-empty cells, by column index.
    cells: dict[int, str]

    def has_email(self) -> bool:
        return any(map(is_email_like, self.cells.values()))


@dataclass(frozen=True)
class Table:
    rows: list[TableRow]
    sheet_name: str | None = None
    sheet_names: list[str] = field(default_factory=list)
    # The day from which a date cell that lost its format counts.
    date_epoch: datetime = WINDOWS_EPOCH
    encoding: EncodingChoice = field(default_factory=EncodingChoice)


def is_email_like(text: str) -> bool:
    return EMAIL_PATTERN.fullmatch(text) is not None


def read_table(content: bytes, sheet_name: str | None, encoding: RosterEncoding | None) -> Table:
    if len(content) > MAX_FILE_BYTES:
        raise TooLargeError(f"A roster file is limited to {MAX_FILE_BYTES // MEGABYTE} MB.")
    try:
        if content.startswith(ZIP_SIGNATURE):
            return _read_workbook(content, sheet_name)
        return _read_text(content, encoding)
    except ApiError:
        raise
    except Exception as error:
        # openpyxl reports a damaged file with whichever exception its parser happens to meet.
        raise RosterUnreadableError from error


def _read_text(content: bytes, encoding: RosterEncoding | None) -> Table:
    text, encoding_choice = decode_text(content, encoding)
    if "\x00" in text:
        raise RosterUnreadableError
    # Names and campus lists hold commas too, so the delimiter is the one that isolates the
    # e-mail column.
    lines = [line for line in text.splitlines() if "@" in line or "mail" in line.lower()][:100]
    delimiter = max(DELIMITERS, key=lambda candidate: _count_email_cells(lines, candidate))
    return Table(_parse_rows(text.removeprefix("\ufeff"), delimiter), encoding=encoding_choice)


def _parse_rows(text: str, delimiter: str) -> list[TableRow]:
    parse_lines = partial(csv.reader, delimiter=delimiter, skipinitialspace=True)
    try:
        return _collect_rows(parse_lines(io.StringIO(text, newline=""), strict=True))
    except csv.Error:
        # An unbalanced quote would make the following rows part of its cell.
        return _collect_rows(next(parse_lines([line])) for line in io.StringIO(text, newline=""))


def _count_email_cells(lines: list[str], delimiter: str) -> int:
    cells = (cell for line in lines for cell in line.split(delimiter)[:MAX_COLUMN_COUNT])
    return sum(
        is_email_like(cell.strip().strip('" ')) or find_header_field(cell) == RosterField.EMAIL
        for cell in cells
    )


def _read_workbook(content: bytes, sheet_name: str | None) -> Table:
    """Read the sheet `sheet_name`, or else the first visible one that holds an address."""
    # zipfile never returns more than the size that an entry declares.
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
            megabytes = MAX_UNCOMPRESSED_BYTES // MEGABYTE
            raise TooLargeError(f"An XLSX file is limited to {megabytes} MB uncompressed.")

    workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    with closing(workbook):
        sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        sheet_names = [sheet.title for sheet in sheets]
        tables = []
        for sheet in sheets:
            if sheet_name in (None, sheet.title):
                # Some programs declare a size that is smaller than the data.
                sheet.reset_dimensions()
                rows = _collect_rows(sheet.iter_rows(values_only=True))
                tables.append(Table(rows, sheet.title, sheet_names, workbook.epoch))
                if any(row.has_email() for row in rows):
                    return tables[-1]
    if not tables:
        raise RosterUnreadableError("The workbook has no visible sheet named sheetName.")
    return tables[0]


def _collect_rows(records: Iterable[Sequence[object]]) -> list[TableRow]:
    rows = []
    scanned_cell_count = 0
    for number, record in enumerate(records, start=1):
        scanned_cell_count += len(record) + 1
        if scanned_cell_count > MAX_SCANNED_CELL_COUNT:
            raise TooLargeError(f"A sheet is limited to {MAX_SCANNED_CELL_COUNT} cells.")
        cells = {
            index: text
            for index, value in enumerate(record)
            if value not in (None, "") and (text := _format_cell(value))
        }
        # Also skips a row that only draws a line.
        if not any(character.isalnum() for text in cells.values() for character in text):
            continue
        if max(cells) >= MAX_COLUMN_COUNT:
            raise RosterTooManyColumnsError
        rows.append(TableRow(number, cells))
        if len(rows) > MAX_ROW_COUNT + MAX_PREAMBLE_ROW_COUNT:
            raise RosterTooManyRowsError
    return rows


def _format_cell(value: object) -> str:
    if isinstance(value, datetime):
        return value.date().isoformat()
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    text = str(value)
    if not text.isascii():
        text = INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFC", text))
    if "\n" not in text:
        return " ".join(text.split())
    lines = (" ".join(line.split()) for line in text.splitlines())
    return "\n".join(filter(None, lines))
