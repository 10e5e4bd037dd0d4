from datetime import date
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from watchpost.models.members import MembershipStatus, Role
from watchpost.schemas.base import Schema, limit_text

MAX_COLUMN_COUNT = 200


class RosterField(StrEnum):
    FULL_NAME = "full_name"
    FIRST_NAME = "first_name"
    LAST_NAME = "last_name"
    EMAIL = "email"
    PHONE = "phone"
    ROLE = "role"
    CAMPUSES = "campuses"
    STATUS = "status"
    ACCOLADE = "accolade"
    IGNORED = "ignored"


class DateOrder(StrEnum):
    MONTH_FIRST = "month_first"
    DAY_FIRST = "day_first"


class DateMeaning(StrEnum):
    GRANTED = "granted"
    EXPIRES = "expires"


class RosterEncoding(StrEnum):
    """The legacy encodings in which spreadsheets save CSV. Each value is a Python codec's name."""

    CP1252 = "cp1252"
    MAC_ROMAN = "mac_roman"
    CP1250 = "cp1250"
    CP1251 = "cp1251"
    CP1253 = "cp1253"
    CP1254 = "cp1254"
    CP1255 = "cp1255"
    CP1256 = "cp1256"
    CP1257 = "cp1257"
    CP1258 = "cp1258"
    CP850 = "cp850"
    CP874 = "cp874"
    CP932 = "cp932"
    CP949 = "cp949"
    CP950 = "cp950"
    GB18030 = "gb18030"


class RosterColumnMapping(Schema):
    index: Annotated[int, Field(ge=0, lt=MAX_COLUMN_COUNT)]
    field: RosterField
    accolade_id: UUID | None = None
    date_meaning: DateMeaning | None = None

    @model_validator(mode="after")
    def validate_accolade(self) -> Self:
        if self.field != RosterField.ACCOLADE:
            self.accolade_id = self.date_meaning = None
        elif self.accolade_id is None:
            raise ValueError("accoladeId is required when field is accolade")
        return self


class RosterImportOptions(Schema):
    """The admin's changes and answers. Whatever is left out is detected from the file."""

    # Only the changed columns. A field that one of them takes is removed from any other column.
    columns: list[RosterColumnMapping] = Field(default_factory=list, max_length=MAX_COLUMN_COUNT)
    date_order: DateOrder | None = None
    encoding: RosterEncoding | None = None
    sheet_name: Annotated[str, limit_text(100)] | None = None


class RosterColumnRead(Schema):
    index: int
    # Empty if the file has no header row.
    header: str
    sample_values: list[str]
    field: RosterField
    accolade_id: UUID | None
    accolade_name: str | None
    date_meaning: DateMeaning | None


class MissingColumnQuestion(Schema):
    """Answered by an entry in `columns` that has this `field`."""

    code: Literal["missing_column"]
    field: RosterField


class DateOrderQuestion(Schema):
    """Answered by `dateOrder`. `value` is a cell that can be read as either date."""

    code: Literal["date_order"]
    row_number: int
    value: str
    month_first_date: date
    day_first_date: date


class DateMeaningQuestion(Schema):
    """Answered by an entry in `columns` that has a `dateMeaning`."""

    code: Literal["date_meaning"]
    column_index: int
    header: str
    accolade_id: UUID
    accolade_name: str


class RosterEncodingRead(Schema):
    name: RosterEncoding
    # The file's words that have non-ASCII characters, as this encoding reads them.
    sample_words: list[str]


class EncodingQuestion(Schema):
    """Answered by `encoding`. Until then, the rows are read in the encoding `guess`."""

    code: Literal["encoding"]
    guess: RosterEncodingRead


RosterQuestion = EncodingQuestion | MissingColumnQuestion | DateOrderQuestion | DateMeaningQuestion


class RosterProblemCode(StrEnum):
    MISSING_NAME = "missing_name"
    INVALID_NAME = "invalid_name"
    MISSING_EMAIL = "missing_email"
    INVALID_EMAIL = "invalid_email"
    DUPLICATE_EMAIL = "duplicate_email"
    INVALID_PHONE = "invalid_phone"
    UNKNOWN_ROLE = "unknown_role"
    UNKNOWN_CAMPUS = "unknown_campus"
    # The status column marks the person as having left.
    INACTIVE = "inactive"
    INVALID_DATE = "invalid_date"
    # Such as 27-06-30, in a file that is not known to put the day first.
    AMBIGUOUS_YEAR = "ambiguous_year"
    GRANTED_IN_FUTURE = "granted_in_future"
    EXPIRES_BEFORE_GRANTED = "expires_before_granted"


class RosterProblemRead(Schema):
    code: RosterProblemCode
    # The text that was refused.
    value: str
    # For a problem with a date.
    accolade_name: str | None
    # For `duplicate_email`: the earlier row that has the address.
    other_row_number: int | None


class RosterRowStatus(StrEnum):
    NEW = "new"
    EXISTING = "existing"
    INVALID = "invalid"


class RosterAccoladeRead(Schema):
    accolade_id: UUID
    name: str
    granted_on: date
    expires_on: date | None


class RosterRowRead(Schema):
    # As the spreadsheet numbers it.
    row_number: int
    status: RosterRowStatus
    # For an `existing` row, which the import leaves unchanged.
    member_status: MembershipStatus | None
    name: str
    email: str
    phone: str
    role: Role
    # Every campus, if the row names none.
    campus_ids: list[UUID]
    # Without those that wait for the answer to a question.
    accolades: list[RosterAccoladeRead]
    problems: list[RosterProblemRead]


class RosterPreviewRead(Schema):
    # The workbook's sheets and the one that was read. Empty and None for a text file.
    sheet_names: list[str]
    sheet_name: str | None
    # The possible encodings and the one that was used. Empty and None for XLSX and Unicode text.
    encodings: list[RosterEncodingRead]
    encoding: RosterEncoding | None
    columns: list[RosterColumnRead]
    # The order that was answered or detected, if any date depends on it.
    date_order: DateOrder | None
    questions: list[RosterQuestion]
    rows: list[RosterRowRead]
    new_count: int
    existing_count: int
    invalid_count: int
    can_confirm: bool


class RosterImportRead(Schema):
    invited_count: int
    existing_count: int
    invalid_count: int
