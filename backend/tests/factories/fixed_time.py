from collections.abc import Iterator
from datetime import datetime
from zoneinfo import ZoneInfo

import pytest
import time_machine


def get_wall_time(month: int, day: int, hour: int = 9, minute: int = 0) -> datetime:
    """Return a time of 2027 in the test church's zone."""
    return datetime(2027, month, day, hour, minute, tzinfo=ZoneInfo("America/Chicago"))


@pytest.fixture(autouse=True)
def fixed_start_time() -> Iterator[None]:
    """Start each test of the importing module on Tuesday 2027-06-01, at noon."""
    with time_machine.travel(get_wall_time(6, 1, 12).timestamp()):
        yield
