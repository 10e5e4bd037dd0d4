from datetime import date, datetime, time, timedelta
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
        conditions.append(instant_column >= church.to_instant(datetime.combine(from_date, time())))
    if to_date:
        end = datetime.combine(to_date + timedelta(days=1), time())
        conditions.append(instant_column < church.to_instant(end))
    return and_(true(), *conditions)
