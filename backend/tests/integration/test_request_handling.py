import pytest

from tests.client import get_refusal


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
