import pytest

from tests.client import get_refusal, parse_success

MEGABYTE = 1024 * 1024


async def send_text(client, step, text):
    return await client.post(f"/roster-import/{step}", files={"text": (None, text)})


async def test_pasted_rows_are_imported(team):
    parse_success(await send_text(team.admin, "confirm", "José Müller\tjose@example.org"))

    members = await team.admin.get_json("/members", status="invited")
    assert [member["name"] for member in members["items"]] == ["José Müller"]


async def test_pasted_text_may_be_as_large_as_a_file(team):
    text = "Pat Lee,pat@example.org\n" + f"{' ' * 1023}\n" * 2000

    assert parse_success(await send_text(team.admin, "preview", text))["newCount"] == 1


@pytest.mark.parametrize("byte_count", [2 * MEGABYTE + 1, 3 * MEGABYTE])
async def test_pasted_text_over_the_limit_is_refused(team, byte_count):
    response = await send_text(team.admin, "preview", "a" * byte_count)

    assert get_refusal(response) == (413, "too_large")


@pytest.mark.parametrize(
    "parts", [{"options": (None, "{}")}, {"text": (None, "a"), "file": ("roster", b"a")}]
)
async def test_exactly_one_source_is_required(team, parts):
    response = await team.admin.post("/roster-import/preview", files=parts)

    assert get_refusal(response) == (422, "invalid_input")
