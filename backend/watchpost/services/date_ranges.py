from datetime import date, timedelta
from typing import Any

from sqlalchemy import ColumnElement, and_, true
from sqlalchemy.orm import Mapped

from watchpost.models.churches import Church


def match_date_range(
    church: Church, instant_column: Mapped[Any], from_date: date | None, to_date: date | None
) -> ColumnElement[bool]:
    """Match instants on the church's dates from `from_date` through `to_date`, both inclusive."""
    conditions = []
    if from_date:
        conditions.append(instant_column >= church.get_day_start(from_date))
    if to_date:
        conditions.append(instant_column < church.get_day_start(to_date + timedelta(days=1)))
    return and_(true(), *conditions)
