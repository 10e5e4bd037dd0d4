from datetime import date

import pytest

from tests.factories.accolades import create_accolade
from tests.factories.rosters import build_workbook, preview_roster


@pytest.fixture(autouse=True)
async def accolade(team):
    return await create_accolade(team, "CPR", expires_months=24)


def build_roster(headers, *cells):
    rows = (f"Pat Lee\tpat{index}@example.org\t{cell}" for index, cell in enumerate(cells))
    return "\n".join([f"Name\tEmail\t{headers}", *rows])


def list_dates(preview):
    return [
        (grant["grantedOn"], grant["expiresOn"])
        for row in preview["rows"]
        for grant in row["accolades"]
    ]


@pytest.mark.parametrize(
    "text",
    [
        "2024-03-15",
        "2024/3/15",
        "20240315",
        "45366",
        "3/15/2024",
        "3/15/24",
        "15.03.2024",
        "15-Mar-24",
        "March 15th, 2024",
        "Friday, March 15, 2024",
        "3/15/2024 12:00 AM",
        "2024-03-15T00:00:00Z",
    ],
)
async def test_usual_spelling_is_read(team, text):
    preview = await preview_roster(team.admin, build_roster("CPR completed", text))

    assert list_dates(preview) == [("2024-03-15", "2026-03-15")]


async def test_date_cell_of_a_workbook_needs_no_question(team):
    rows = [["Name", "Email", "CPR granted"], ["Pat Lee", "pat@example.org", date(2024, 3, 4)]]

    preview = await preview_roster(team.admin, build_workbook(Team=rows))

    assert (list_dates(preview), preview["questions"]) == ([("2024-03-04", "2026-03-04")], [])


@pytest.mark.parametrize("text", ["March 2024", "3/15", "2/30/2024", "123456", "yes", "✓"])
async def test_incomplete_or_impossible_date_is_a_problem(team, text):
    preview = await preview_roster(team.admin, build_roster("CPR granted", text))

    (problem,) = preview["rows"][0]["problems"]
    assert (problem["code"], problem["value"]) == ("invalid_date", text)


@pytest.mark.parametrize("text", ["", "-", "N/A"])
async def test_placeholder_grants_nothing(team, text):
    preview = await preview_roster(team.admin, build_roster("CPR", text))

    assert (list_dates(preview), preview["canConfirm"]) == ([], True)


async def test_ambiguous_day_and_month_are_asked_about(team):
    preview = await preview_roster(team.admin, build_roster("CPR granted", "03/04/2024"))

    assert preview["canConfirm"] is False
    assert preview["questions"] == [
        {
            "code": "date_order",
            "rowNumber": 2,
            "value": "03/04/2024",
            "monthFirstDate": "2024-03-04",
            "dayFirstDate": "2024-04-03",
        }
    ]


async def test_answered_order_applies_to_ambiguous_dates_only(team):
    roster = build_roster("CPR granted", "03/04/2024", "2024-03-04")

    preview = await preview_roster(team.admin, roster, dateOrder="day_first")

    assert [granted_on for granted_on, _ in list_dates(preview)] == ["2024-04-03", "2024-03-04"]


async def test_another_date_settles_the_order(team):
    roster = build_roster("CPR granted", "03/04/2024", "25/04/2024")

    preview = await preview_roster(team.admin, roster)

    assert (preview["dateOrder"], list_dates(preview)[0][0]) == ("day_first", "2024-04-03")


async def test_contradicting_dates_do_not_settle_the_order(team):
    roster = build_roster("CPR granted", "03/04/2024", "25/04/2024", "04/25/2024")

    preview = await preview_roster(team.admin, roster)

    assert [question["code"] for question in preview["questions"]] == ["date_order"]


@pytest.mark.parametrize("text", ["27-06-30", "27/6/30", "27.6.3", "27-06-30 9:00"])
async def test_date_that_can_start_with_the_year_is_a_problem(team, text):
    preview = await preview_roster(team.admin, build_roster("CPR expires", text))

    (problem,) = preview["rows"][0]["problems"]
    assert (problem["code"], problem["value"]) == ("ambiguous_year", text)


async def test_date_that_can_start_with_the_year_does_not_settle_the_order(team):
    preview = await preview_roster(team.admin, build_roster("CPR expires", "27-06-30", "03-04-28"))

    assert [question["value"] for question in preview["questions"]] == ["03-04-28"]
    assert (list_dates(preview), preview["rows"][0]["problems"]) == ([], [])


@pytest.mark.parametrize(
    ("other_text", "options"), [("25-04-2028", {}), ("03-04-28", {"dateOrder": "day_first"})]
)
async def test_two_digit_year_is_read_in_a_day_first_file(team, other_text, options):
    roster = build_roster("CPR expires", "27-06-30", other_text)

    preview = await preview_roster(team.admin, roster, **options)

    assert list_dates(preview)[0][1] == "2030-06-27"


async def test_past_dates_under_a_bare_name_are_asked_about(team):
    preview = await preview_roster(team.admin, build_roster("CPR", "2024-03-15"))

    (question,) = preview["questions"]
    assert (question["code"], question["columnIndex"]) == ("date_meaning", 2)


async def test_answered_expiry_gives_the_grant_date(team, accolade):
    column = {
        "index": 2,
        "field": "accolade",
        "accoladeId": str(accolade.id),
        "dateMeaning": "expires",
    }

    preview = await preview_roster(team.admin, build_roster("CPR", "2024-03-15"), columns=[column])

    assert (list_dates(preview), preview["questions"]) == ([("2022-03-15", "2024-03-15")], [])


async def test_future_dates_under_a_bare_name_are_expiry_dates(team):
    preview = await preview_roster(team.admin, build_roster("CPR", "2099-03-15"))

    assert list_dates(preview) == [(team.church.get_today().isoformat(), "2099-03-15")]


async def test_two_columns_give_both_dates(team):
    roster = build_roster("CPR\tCPR expiration date", "2024-03-15\t2025-01-31")

    assert list_dates(await preview_roster(team.admin, roster)) == [("2024-03-15", "2025-01-31")]


@pytest.mark.parametrize(
    ("cells", "code"),
    [("2099-03-15\t", "granted_in_future"), ("2024-03-15\t2023-03-15", "expires_before_granted")],
)
async def test_impossible_grant_is_a_problem(team, cells, code):
    preview = await preview_roster(team.admin, build_roster("CPR granted\tCPR expires", cells))

    assert [problem["code"] for problem in preview["rows"][0]["problems"]] == [code]
