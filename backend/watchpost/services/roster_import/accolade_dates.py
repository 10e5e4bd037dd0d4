"""Reads the accolade columns, and says what about them the admin must decide."""

from collections import defaultdict
from datetime import date, datetime
from functools import cache
from uuid import UUID

from dateutil.relativedelta import relativedelta

from watchpost.models.accolades import Accolade
from watchpost.schemas.roster_import import (
    DateMeaning,
    DateMeaningQuestion,
    DateOrder,
    DateOrderQuestion,
    RosterAccoladeRead,
    RosterField,
    RosterProblemCode,
    RosterQuestion,
)
from watchpost.services.held_accolades import compute_expiry_date
from watchpost.services.roster_import.columns import Column
from watchpost.services.roster_import.dates import (
    can_start_with_year,
    infer_date_order,
    is_ambiguous,
    parse_date_readings,
    select_date,
)
from watchpost.services.roster_import.problems import RowProblems
from watchpost.services.roster_import.vocabulary import is_placeholder


class AccoladeDateReader:
    def __init__(
        self, columns: list[Column], answered_order: DateOrder | None, today: date, epoch: datetime
    ) -> None:
        self._today = today
        # People who trained together have the same dates.
        self._read_cached_grant = cache(self._read_grant)
        self._columns_by_accolade_id: dict[UUID, list[Column]] = defaultdict(list)
        self._accolades: dict[UUID, Accolade] = {}
        texts: set[str] = set()
        for column in columns:
            if column.accolade:
                self._accolades[column.accolade.id] = column.accolade
                self._columns_by_accolade_id[column.accolade.id].append(column)
                texts.update(column.values.values())
        self._readings = {
            text: parse_date_readings(text, epoch) for text in texts if not is_placeholder(text)
        }
        self._year_first_texts = set(filter(can_start_with_year, self._readings))
        order = answered_order or infer_date_order(
            readings
            for text, readings in self._readings.items()
            if text not in self._year_first_texts
        )
        is_order_needed = any(map(is_ambiguous, self._readings.values()))
        self._is_order_pending = is_order_needed and order is None
        self.date_order = order if is_order_needed or self._year_first_texts else None
        for accolade in self._accolades.values():
            self._infer_meanings(accolade)

    def list_questions(self) -> list[RosterQuestion]:
        order_question = self._find_order_question()
        questions: list[RosterQuestion] = [order_question] if order_question else []
        questions.extend(
            DateMeaningQuestion(
                code="date_meaning",
                column_index=column.index,
                header=column.header,
                accolade_id=accolade_id,
                accolade_name=self._accolades[accolade_id].name,
            )
            for accolade_id, columns in self._columns_by_accolade_id.items()
            for column in columns
            if column.date_meaning is None and self._list_earliest_dates(column)
        )
        return questions

    def read_grants(self, row_number: int, problems: RowProblems) -> list[RosterAccoladeRead]:
        grants = []
        for accolade_id, columns in self._columns_by_accolade_id.items():
            cells = tuple(column.values.get(row_number, "") for column in columns)
            grant, grant_problems = self._read_cached_grant(accolade_id, cells)
            problems.extend(grant_problems)
            if grant:
                grants.append(grant)
        return grants

    def _read_grant(
        self, accolade_id: UUID, cells: tuple[str, ...]
    ) -> tuple[RosterAccoladeRead | None, RowProblems]:
        accolade = self._accolades[accolade_id]
        problems = RowProblems()
        dates: dict[DateMeaning, date] = {}
        texts: dict[DateMeaning, str] = {}
        is_complete = True
        for column, text in zip(self._columns_by_accolade_id[accolade_id], cells, strict=True):
            if text not in self._readings:
                continue
            day = self._read_date(text, accolade, problems)
            if day and column.date_meaning:
                dates[column.date_meaning], texts[column.date_meaning] = day, text
            else:
                is_complete = False
        if not (dates and is_complete):
            return None, problems

        expires_on = dates.get(DateMeaning.EXPIRES)
        granted_on = dates.get(DateMeaning.GRANTED) or self._compute_grant_date(
            accolade, dates[DateMeaning.EXPIRES]
        )
        if granted_on > self._today:
            code = RosterProblemCode.GRANTED_IN_FUTURE
            problems.add_problem(code, texts[DateMeaning.GRANTED], accolade.name)
        elif expires_on and expires_on < granted_on:
            code = RosterProblemCode.EXPIRES_BEFORE_GRANTED
            problems.add_problem(code, texts[DateMeaning.EXPIRES], accolade.name)
        grant = RosterAccoladeRead(
            accolade_id=accolade.id,
            name=accolade.name,
            granted_on=granted_on,
            expires_on=expires_on or compute_expiry_date(accolade, granted_on),
        )
        return grant, problems

    def _read_date(self, text: str, accolade: Accolade, problems: RowProblems) -> date | None:
        if text in self._year_first_texts and self.date_order != DateOrder.DAY_FIRST:
            if not self._is_order_pending:
                problems.add_problem(RosterProblemCode.AMBIGUOUS_YEAR, text, accolade.name)
            return None
        if not self._readings[text]:
            problems.add_problem(RosterProblemCode.INVALID_DATE, text, accolade.name)
        return select_date(self._readings[text], self.date_order)

    def _compute_grant_date(self, accolade: Accolade, expires_on: date) -> date:
        return min(expires_on - relativedelta(months=accolade.expires_months or 0), self._today)

    def _infer_meanings(self, accolade: Accolade) -> None:
        columns = self._columns_by_accolade_id[accolade.id]
        for column in [column for column in columns if column.date_meaning is None]:
            free_meanings = set(DateMeaning) - {other.date_meaning for other in columns}
            dates = self._list_earliest_dates(column)
            future_count = sum(day > self._today for day in dates)
            if not free_meanings:
                column.field, column.accolade = RosterField.IGNORED, None
                columns.remove(column)
            elif len(free_meanings) == 1:
                column.date_meaning = free_meanings.pop()
            elif future_count * 2 > len(dates):
                column.date_meaning = DateMeaning.EXPIRES
            elif accolade.expires_months is None and future_count == 0:
                column.date_meaning = DateMeaning.GRANTED

    def _list_earliest_dates(self, column: Column) -> list[date]:
        all_readings = (self._readings.get(text) for text in column.values.values())
        return [min(readings.values()) for readings in all_readings if readings]

    def _find_order_question(self) -> DateOrderQuestion | None:
        if not self._is_order_pending:
            return None
        questions = (
            DateOrderQuestion(
                code="date_order",
                row_number=row_number,
                value=text,
                month_first_date=self._readings[text][DateOrder.MONTH_FIRST],
                day_first_date=self._readings[text][DateOrder.DAY_FIRST],
            )
            for columns in self._columns_by_accolade_id.values()
            for column in columns
            for row_number, text in column.values.items()
            if is_ambiguous(self._readings.get(text, {}))
        )
        return next(questions, None)
