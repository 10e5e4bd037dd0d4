from datetime import UTC, datetime

import pytest

from tests.factories.schedule import create_shift, read_first_shift
from tests.factories.substitutions import request_substitution


async def move_event(team, shift, day, hour):
    body = {"startsAt": f"{day}T{hour}:00", "endsAt": f"{day}T{hour}:45"}
    response = await team.leader.patch(f"/events/{shift.event_id}", json=body)
    assert response.status_code == 200


@pytest.mark.parametrize(("day", "expected_count"), [("2027-03-07", 1), ("2027-03-08", 0)])
async def test_only_a_new_date_withdraws_a_substitution_request(team, day, expected_count):
    starts_at = datetime(2027, 3, 7, 15, tzinfo=UTC)
    shift = await create_shift(team, starts_at=starts_at, accepted=[team.member])
    await request_substitution(team.member, shift)

    await move_event(team, shift, day, hour=11)

    assert len((await team.member.get_json("/substitution-requests"))["own"]) == expected_count


async def test_correcting_the_date_of_an_ended_event_keeps_acceptances(team):
    starts_at = datetime(2027, 2, 21, 15, tzinfo=UTC)
    shift = await create_shift(team, starts_at=starts_at, accepted=[team.member])

    await move_event(team, shift, "2027-02-20", hour=11)

    assert (await read_first_shift(team.member, shift.event_id))["myState"] == "accepted"
