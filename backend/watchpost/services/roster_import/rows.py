"""Turns each row of a roster into a person, with the rules of a single invite."""

import re
from collections import defaultdict
from functools import cache
from itertools import filterfalse
from uuid import UUID

from pydantic import TypeAdapter, ValidationError

from watchpost.models.members import Role
from watchpost.schemas.base import EmailAddress, Name, PhoneNumber
from watchpost.schemas.roster_import import (
    RosterField,
    RosterProblemCode,
    RosterRowRead,
    RosterRowStatus,
)
from watchpost.services.csv_format import unescape_cell
from watchpost.services.roster_import.accolade_dates import AccoladeDateReader
from watchpost.services.roster_import.columns import Column
from watchpost.services.roster_import.problems import RowProblems, shorten_value
from watchpost.services.roster_import.tables import TableRow
from watchpost.services.roster_import.vocabulary import (
    ChurchCatalog,
    find_role,
    is_inactive_status,
    is_placeholder,
)

NAME_ADAPTER: TypeAdapter[str] = TypeAdapter(Name)
EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(EmailAddress)
PHONE_ADAPTER: TypeAdapter[str] = TypeAdapter(PhoneNumber)

# A subset of the valid addresses, if the domain is valid. The lookahead bounds both lengths.
PLAIN_EMAIL_PATTERN = re.compile(
    r"(?=[^@]{1,64}@.{1,180}$)[\w+-]+(?:\.[\w+-]+)*@(?P<domain>[\w.-]+)", re.ASCII
)
# Punctuation, N/A or a formula's error. `is_placeholder` also matches the surnames Na and No.
EMPTY_NAME_PATTERN = re.compile(r"\W*|n/a|#\S+", re.IGNORECASE)
MAILTO_PATTERN = re.compile("^mailto:", re.IGNORECASE)
DASH_PATTERN = re.compile("[\u2010-\u2015\u2212]")
EXTENSION_PATTERN = re.compile(r",? ?(ext(ension)?\.?|x) ?", re.IGNORECASE)
# Tried in order, so that a campus whose name holds "and" or a comma is not split.
CAMPUS_SEPARATORS = (r"[;|\n]", r",", r"/|&|\+|\band\b")
ALL_CAMPUSES_PATTERN = re.compile(r"all( campuses)?", re.IGNORECASE)


class RowReader:
    def __init__(
        self, columns: list[Column], date_reader: AccoladeDateReader, catalog: ChurchCatalog
    ) -> None:
        self._date_reader = date_reader
        self._catalog = catalog
        # Most rows repeat the same few values.
        self._find_campus_id = cache(catalog.find_campus_id)
        self._is_placeholder = cache(is_placeholder)
        self._is_normalized_domain = cache(_is_normalized_domain)
        self._find_role = cache(find_role)
        self._row_numbers_by_email: dict[str, int] = {}
        self._indexes_by_field: dict[RosterField, list[int]] = defaultdict(list)
        for column in columns:
            self._indexes_by_field[column.field].append(column.index)

    def read_row(self, row: TableRow) -> RosterRowRead:
        """Call once for each row, in order: a repeated address is a problem of the later row."""
        problems = RowProblems()
        name = self._read_name(row, problems)
        email = self._read_email(row, problems)
        phone = self._read_phone(row, problems)
        role = self._read_role(row, problems)
        campus_ids = self._read_campus_ids(row, problems)
        accolades = self._date_reader.read_grants(row.number, problems)
        if is_inactive_status(status_text := self._get_text(row, RosterField.STATUS)):
            problems.add_problem(RosterProblemCode.INACTIVE, status_text)

        member_status = self._catalog.member_statuses_by_email.get(email)
        if member_status:
            problems.clear()
        elif not problems:
            first_row_number = self._row_numbers_by_email.setdefault(email, row.number)
            if first_row_number != row.number:
                problems.add_problem(
                    RosterProblemCode.DUPLICATE_EMAIL, email, other_row_number=first_row_number
                )
        valid_status = RosterRowStatus.EXISTING if member_status else RosterRowStatus.NEW
        return RosterRowRead(
            row_number=row.number,
            status=RosterRowStatus.INVALID if problems else valid_status,
            member_status=member_status,
            name=name,
            email=email,
            phone=phone,
            role=role,
            campus_ids=campus_ids,
            accolades=accolades,
            problems=problems,
        )

    def _get_text(self, row: TableRow, field: RosterField) -> str:
        indexes = self._indexes_by_field[field]
        return "\n".join(unescape_cell(row.cells[index]) for index in indexes if index in row.cells)

    def _get_optional_text(self, row: TableRow, field: RosterField) -> str:
        text = self._get_text(row, field)
        return "" if self._is_placeholder(text) else text

    def _read_name(self, row: TableRow, problems: RowProblems) -> str:
        full_name = self._get_text(row, RosterField.FULL_NAME)
        first_name = self._get_text(row, RosterField.FIRST_NAME)
        last_name = self._get_text(row, RosterField.LAST_NAME)
        # Beside only one of the two parts, a column called "Name" may hold the other part.
        if first_name and last_name:
            parts = [first_name, last_name]
        elif first_name in full_name and last_name in full_name:
            parts = [full_name]
        else:
            parts = [first_name, full_name, last_name]
        name = " ".join(" ".join(filterfalse(EMPTY_NAME_PATTERN.fullmatch, parts)).split())
        if not name:
            problems.add_problem(RosterProblemCode.MISSING_NAME)
            return ""
        return _validate_text(NAME_ADAPTER, name, RosterProblemCode.INVALID_NAME, problems)

    def _read_email(self, row: TableRow, problems: RowProblems) -> str:
        text = MAILTO_PATTERN.sub("", self._get_optional_text(row, RosterField.EMAIL))
        # Autocorrect replaces the apostrophe, and the result is valid but is another address.
        text = text.replace("’", "'")
        if not text:
            problems.add_problem(RosterProblemCode.MISSING_EMAIL)
            return ""
        # Validating a domain is slow, and a roster has few distinct ones.
        match = PLAIN_EMAIL_PATTERN.fullmatch(text)
        if match and self._is_normalized_domain(match["domain"].lower()):
            return text.lower()
        return _validate_text(EMAIL_ADAPTER, text, RosterProblemCode.INVALID_EMAIL, problems)

    def _read_phone(self, row: TableRow, problems: RowProblems) -> str:
        text = DASH_PATTERN.sub("-", self._get_optional_text(row, RosterField.PHONE))
        if any(map(str.isdigit, text)):
            text = EXTENSION_PATTERN.sub(" x", text)
        return _validate_text(PHONE_ADAPTER, text, RosterProblemCode.INVALID_PHONE, problems)

    def _read_role(self, row: TableRow, problems: RowProblems) -> Role:
        text = self._get_optional_text(row, RosterField.ROLE)
        role = self._find_role(text)
        if text and role is None:
            problems.add_problem(RosterProblemCode.UNKNOWN_ROLE, text)
        return role or Role.MEMBER

    def _read_campus_ids(self, row: TableRow, problems: RowProblems) -> list[UUID]:
        text = self._get_optional_text(row, RosterField.CAMPUSES)
        if not text or ALL_CAMPUSES_PATTERN.fullmatch(text):
            return [campus.id for campus in self._catalog.campuses]
        campus_ids = []
        for name in self._split_campus_names(text, CAMPUS_SEPARATORS):
            if campus_id := self._find_campus_id(name):
                campus_ids.append(campus_id)
            else:
                problems.add_problem(RosterProblemCode.UNKNOWN_CAMPUS, name)
                break
        if not campus_ids and not problems:
            problems.add_problem(RosterProblemCode.UNKNOWN_CAMPUS, text)
        return list(dict.fromkeys(campus_ids))

    def _split_campus_names(self, text: str, separators: tuple[str, ...]) -> list[str]:
        if not separators or self._find_campus_id(text):
            return [text.strip()]
        return [
            name
            for part in re.split(separators[0], text)
            if not self._is_placeholder(part)
            for name in self._split_campus_names(part, separators[1:])
        ]


def _is_normalized_domain(domain: str) -> bool:
    """True if `domain` is valid, and `EmailAddress` leaves it unchanged."""
    address = f"a@{domain}"
    try:
        return EMAIL_ADAPTER.validate_python(address) == address
    except ValidationError:
        return False


def _validate_text(
    adapter: TypeAdapter[str], text: str, code: RosterProblemCode, problems: RowProblems
) -> str:
    try:
        return adapter.validate_python(text)
    except ValidationError:
        problems.add_problem(code, text)
        return shorten_value(text)
