from collections.abc import Iterator
from datetime import UTC, datetime

import pytest
import time_machine


@pytest.fixture(autouse=True)
def clock() -> Iterator[time_machine.Traveller]:
    """Start at noon in Chicago on Monday 2027-03-01, 13 days before the clocks change."""
    with time_machine.travel(datetime(2027, 3, 1, 18, tzinfo=UTC)) as traveller:
        yield traveller
