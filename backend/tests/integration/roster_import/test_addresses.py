import pytest

from tests.factories.rosters import preview_roster
from tests.factories.team import generate_id


@pytest.mark.parametrize(
    "address",
    [
        "Pat.Lee+team@Example.org",
        "o'dell@example.org",
        "pat..lee@example.org",
        "pat@example",
        "pat@example.test",
        "pat@-example.org",
        "pat@exam_ple.org",
        "pat@xn--mller-kva.de",
        f"{'a' * 65}@example.org",
        f"{'a' * 64}@{'.'.join(['b' * 62] * 3)}.org",
    ],
)
async def test_roster_reads_an_address_as_an_invite_does(team, address):
    [row] = (await preview_roster(team.admin, f"Name,Email\nPat Lee,{address}"))["rows"]
    invite = {"name": "Pat Lee", "email": address, "role": "member", "campusIds": [team.campus_id]}

    response = await team.admin.post("/invites", json={"id": generate_id(), **invite})

    assert (row["email"] if row["status"] == "new" else None) == response.json().get("email")


@pytest.mark.parametrize("text", ["o’dell@example.org", "Mailto:o'dell@example.org"])
async def test_address_that_a_spreadsheet_rewrote_is_restored(team, text):
    [row] = (await preview_roster(team.admin, f"Name,Email\nPat O’Dell,{text}"))["rows"]

    assert (row["status"], row["email"]) == ("new", "o'dell@example.org")
