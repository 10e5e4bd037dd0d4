"""Dates as people type them. A value is never completed or reordered by a guess."""

import re
from collections.abc import Iterable
from contextlib import suppress
from datetime import date, datetime, timedelta

from dateutil import parser
from openpyxl.utils.datetime import WINDOWS_EPOCH

from watchpost.schemas.base import MAXIMUM_YEAR, MINIMUM_YEAR
from watchpost.schemas.roster_import import DateOrder

MAX_DATE_LENGTH = 50
# A spreadsheet's day numbers, from the 1980s to the 2060s.
SERIAL_DATE_PATTERN = re.compile(r"([345]\d{4})(\.\d+)?")
ISO_DATE_PATTERN = re.compile(r"20\d\d-\d\d-\d\d")
NUMERIC_DATE_PATTERN = re.compile(r"(?<![\d:./-])(\d{1,2}) ?[./ -] ?(\d{1,2}) ?[./ -] ?(\d{1,4})\b")
# A part that the text lacks comes from the default, so the two results then differ.
_DEFAULTS = (datetime(2000, 1, 1), datetime(2004, 3, 3))  # noqa: DTZ001

# The date that a text means under each order in which it is valid.
DateReadings = dict[DateOrder, date]


def parse_date_readings(text: str, epoch: datetime = WINDOWS_EPOCH) -> DateReadings:
    if serial := SERIAL_DATE_PATTERN.fullmatch(text):
        return dict.fromkeys(DateOrder, epoch.date() + timedelta(days=int(serial[1])))
    # Every date cell of a workbook has this form, which dateutil parses far more slowly.
    if ISO_DATE_PATTERN.fullmatch(text):
        with suppress(ValueError):
            return dict.fromkeys(DateOrder, date.fromisoformat(text))
    # Six digits without separators could also start with the year.
    if len(text) > MAX_DATE_LENGTH or (text.isdigit() and len(text) != len("20270131")):
        return {}
    match = NUMERIC_DATE_PATTERN.search(text)
    if match is None:
        day = _parse_complete_date(text, is_day_first=False)
        return dict.fromkeys(DateOrder, day) if day else {}
    readings = {}
    leading_parts = int(match[1]), int(match[2])
    for order, month in zip(DateOrder, leading_parts, strict=True):
        day = _parse_complete_date(text, is_day_first=order == DateOrder.DAY_FIRST)
        # dateutil swaps the parts when the requested order is impossible.
        if day and day.month == month and day.day in leading_parts:
            readings[order] = day
    return readings


def is_ambiguous(readings: DateReadings) -> bool:
    return len(set(readings.values())) > 1


def can_start_with_year(text: str) -> bool:
    """True if a day-first date, such as 27-06-30, is another date when read year first.

    A first part of 12 or less is taken as a day or a month: a year before 2013 is unlikely.
    """
    match = NUMERIC_DATE_PATTERN.search(text)
    if match is None:
        return False
    year, month, day = map(int, match.groups())
    try:
        date(2000 + year, month, day)
    except ValueError:
        return False
    return year > 12 and year != day


def infer_date_order(all_readings: Iterable[DateReadings]) -> DateOrder | None:
    """Return the order that values such as 31/01/2027 prove, unless others contradict it."""
    proven_orders = {order for readings in all_readings if len(readings) == 1 for order in readings}
    return proven_orders.pop() if len(proven_orders) == 1 else None


def select_date(readings: DateReadings, order: DateOrder | None) -> date | None:
    if is_ambiguous(readings):
        return readings[order] if order else None
    return next(iter(readings.values()), None)


def _parse_complete_date(text: str, *, is_day_first: bool) -> date | None:
    try:
        first_result, second_result = (
            parser.parse(text, default=default, dayfirst=is_day_first, ignoretz=True).date()
            for default in _DEFAULTS
        )
    except (ValueError, ArithmeticError):
        return None
    is_valid = first_result == second_result and MINIMUM_YEAR <= first_result.year <= MAXIMUM_YEAR
    return first_result if is_valid else None
