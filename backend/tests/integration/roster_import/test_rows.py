import pytest

from tests.client import get_refusal
from tests.factories.accolades import create_accolade
from tests.factories.rosters import preview_roster, send_roster


def list_fields(preview):
    return [column["field"] for column in preview["columns"]]


@pytest.mark.parametrize(
    ("row", "code", "value"),
    [
        (",pat@example.org", "missing_name", ""),
        ("N/A,pat@example.org", "missing_name", ""),
        ("#REF!,pat@example.org", "missing_name", ""),
        (f"{'a' * 81},pat@example.org", "invalid_name", "a" * 81),
        ("Pat Lee,", "missing_email", ""),
        ("Pat Lee,pat@example", "invalid_email", "pat@example"),
        ("Pat Lee,pat@example.org,5.5501E+09", "invalid_phone", "5.5501E+09"),
        ("Pat Lee,pat@example.org,,Usher", "unknown_role", "Usher"),
        ("Pat Lee,pat@example.org,,,Main; Lakeside", "unknown_campus", "Lakeside"),
        ("Pat Lee,pat@example.org,,,,Deactivated", "inactive", "Deactivated"),
    ],
)
async def test_wrong_row_names_its_problem(team, row, code, value):
    preview = await preview_roster(team.admin, f"Name,Email,Phone,Role,Campus,Status\n{row}")

    (read_row,) = preview["rows"]
    assert read_row["status"] == "invalid"
    assert [(item["code"], item["value"]) for item in read_row["problems"]] == [(code, value)]


@pytest.mark.parametrize(
    ("header", "text", "expected_status"),
    [
        ("Status", "Not active", "invalid"),
        ("Status", "Former member", "invalid"),
        ("Status", "Deceased", "invalid"),
        ("Status", "New", "new"),
        ("Active?", "No", "invalid"),
        ("Active?", "FALSE", "invalid"),
        ("Active?", "Yes", "new"),
    ],
)
async def test_only_active_people_are_invited(team, header, text, expected_status):
    preview = await preview_roster(team.admin, f"Name,Email,{header}\nPat,pat@example.org,{text}")

    assert preview["rows"][0]["status"] == expected_status


async def test_repeated_address_points_at_its_first_row(team):
    roster = "Name,Email\nPat Lee,lees@example.org\nSam Lee,LEES@example.org"

    first_row, second_row = (await preview_roster(team.admin, roster))["rows"]

    (problem,) = second_row["problems"]
    assert first_row["status"] == "new"
    assert (problem["code"], problem["otherRowNumber"]) == ("duplicate_email", 2)


async def test_deactivated_member_is_marked_as_such(team):
    await team.deactivate_person(team.member)

    preview = await preview_roster(team.admin, f"Maria Bell,{team.member.user.email}")

    (row,) = preview["rows"]
    assert (row["status"], row["memberStatus"]) == ("existing", "deactivated")


async def test_member_of_another_church_reads_as_new(team, other_team):
    preview = await preview_roster(team.admin, f"Maria Bell,{other_team.member.user.email}")

    assert preview["rows"][0]["status"] == "new"


@pytest.mark.parametrize(
    "roster",
    [
        "Last name,First name,Email\nLee,Pat,pat@example.org",
        "Name,Surname,Email\nPat,Lee,pat@example.org",
        "Full name,Last name,Email\nPat Lee,Lee,pat@example.org",
        "Name (last),Name (first),Email\nLee,Pat,pat@example.org",
        "First,Last,Email\nPat Lee,-,pat@example.org",
        "Pat\tLee\tpat@example.org",
    ],
)
async def test_name_columns_are_joined(team, roster):
    assert (await preview_roster(team.admin, roster))["rows"][0]["name"] == "Pat Lee"


@pytest.mark.parametrize("text", ['"Main, Hope and Grace"', "hope and grace; Main", "All", ""])
async def test_cell_can_name_several_campuses(team, text):
    campus = await team.add_campus("Hope and Grace")

    preview = await preview_roster(team.admin, f"Name,Email,Campuses\nPat,pat@example.org,{text}")

    assert set(preview["rows"][0]["campusIds"]) == {team.campus_id, str(campus.id)}


async def test_columns_about_something_else_are_ignored(team):
    await create_accolade(team, "CPR")
    roster = (
        "Spouse name,Name,Spouse email,Email,CPR instructor,Birthday\n"
        "Sam Lee,Pat Lee,sam@example.org,pat@example.org,Jo,1980-01-02"
    )

    fields = list_fields(await preview_roster(team.admin, roster))

    assert fields == ["ignored", "full_name", "ignored", "email", "ignored", "ignored"]


@pytest.mark.parametrize(
    "header", ["Email (spouse),Email", "Spouse email,Volunteer email", "Emergency contact,Correo"]
)
async def test_another_persons_address_is_not_invited(team, header):
    preview = await preview_roster(
        team.admin, f"Name,{header}\nPat,sam@example.org,pat@example.org"
    )

    assert preview["rows"][0]["email"] == "pat@example.org"


@pytest.mark.parametrize(("mobile", "expected"), [("5550100199", "5550100199"), ("", "5550100123")])
async def test_mobile_column_is_preferred_unless_it_is_empty(team, mobile, expected):
    roster = f"Name,Email,Home phone,Cell\nPat,pat@example.org,5550100123,{mobile}"

    assert (await preview_roster(team.admin, roster))["rows"][0]["phone"] == expected


async def test_unrecognized_name_column_is_asked_for(team):
    preview = await preview_roster(team.admin, "Nombre,Correo\nPat Lee,pat@example.org")

    assert preview["questions"] == [{"code": "missing_column", "field": "full_name"}]


async def test_changed_column_takes_its_field_from_the_detected_one(team):
    roster = "Name,Email,Other\nPat Lee,old@example.org,new@example.org"

    preview = await preview_roster(team.admin, roster, columns=[{"index": 2, "field": "email"}])

    assert list_fields(preview) == ["full_name", "ignored", "email"]
    assert preview["rows"][0]["email"] == "new@example.org"


@pytest.mark.parametrize(
    "columns",
    [
        [{"index": 9, "field": "email"}],
        [{"index": 0, "field": "accolade"}],
        [{"index": 0, "field": "email"}, {"index": 1, "field": "email"}],
    ],
)
async def test_impossible_mapping_is_refused(team, columns):
    response = await send_roster(team.admin, "preview", "Pat,pat@example.org", columns=columns)

    assert get_refusal(response) == (422, "invalid_input")


async def test_accolade_of_another_church_is_not_found(team, other_team):
    accolade = await create_accolade(other_team)
    columns = [{"index": 0, "field": "accolade", "accoladeId": str(accolade.id)}]

    response = await send_roster(team.admin, "preview", "Pat,pat@example.org", columns=columns)

    assert get_refusal(response) == (404, "not_found")
