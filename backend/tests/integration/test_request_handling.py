import base64

import pytest

from tests.client import get_refusal
from tests.factories.team import generate_id

TIME_ORDERED_PATHS = [
    "/alerts",
    "/announcements",
    "/audit-log",
    "/events",
    "/incidents",
    "/watchlist/subjects",
]


def build_cursor(time):
    return base64.urlsafe_b64encode(f'["{time}", "{generate_id()}"]'.encode()).decode()


async def test_oversized_json_body_is_refused_with_the_limit(team):
    response = await team.member.patch("/me", json={"displayName": "a" * 1_100_000})

    assert response.status_code == 413
    assert response.json() == {
        "code": "too_large",
        "message": "The request body is limited to 1 MB.",
    }


@pytest.mark.parametrize("escape", [r"\u0000", r"\ud800", r"\r\n"])
async def test_unstorable_text_is_refused(team, escape):
    response = await team.member.patch(
        "/me",
        content=f'{{"displayName": "a{escape}b"}}',
        headers={"Content-Type": "application/json"},
    )

    assert get_refusal(response) == (422, "invalid_input")


async def test_list_pages_through_every_row_once(team):
    first_page = await team.leader.get_json("/members", limit=2)
    second_page = await team.leader.get_json("/members", limit=2, cursor=first_page["nextCursor"])

    names = [member["name"] for member in first_page["items"] + second_page["items"]]
    assert (names, second_page["nextCursor"]) == (
        ["Dana Whitlock", "Maria Bell", "Omar Reyes"],
        None,
    )


@pytest.mark.parametrize("time", ["2027-01-01T00:00:00", "0001-01-01T00:00:00+14:00"])
@pytest.mark.parametrize("path", TIME_ORDERED_PATHS)
async def test_cursor_with_an_unusable_time_is_refused(team, path, time):
    response = await team.admin.get(path, params={"cursor": build_cursor(time)})

    assert get_refusal(response) == (422, "invalid_input")


@pytest.mark.parametrize("time", ["1970-01-01T00:00:00+23:59", "2100-12-31T23:59:59-23:59"])
async def test_cursor_accepts_the_extreme_times_that_a_report_can_have(team, time):
    page = await team.admin.get_json("/incidents", cursor=build_cursor(time))

    assert page["items"] == []
