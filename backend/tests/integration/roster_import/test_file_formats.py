import io
import zipfile

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.client import get_refusal
from tests.factories.rosters import build_roster_text, build_workbook, preview_roster, send_roster

HEADER = ["Name", "Email", "Phone", "Role", "Campus"]
PEOPLE = [
    ["José Müller", "jose@example.org", "5550100123", "Leader", "Main Campus"],
    ["Zoë O’Dell", "zoe@example.org", "", "", "main"],
]
EXPECTED_PEOPLE = [
    ("new", "José Müller", "jose@example.org", "5550100123", "leader"),
    ("new", "Zoë O’Dell", "zoe@example.org", "", "member"),
]


def join_rows(rows=(HEADER, *PEOPLE), delimiter=",", line_end="\n"):
    return line_end.join(delimiter.join(row) for row in rows)


def list_people(preview):
    fields = ("status", "name", "email", "phone", "role")
    return [tuple(row[field] for field in fields) for row in preview["rows"]]


FILES = {
    "clean": join_rows(),
    "semicolons": join_rows(delimiter=";"),
    "pasted from a sheet": join_rows(delimiter="\t"),
    "pasted without a header": join_rows(PEOPLE, delimiter="\t"),
    "byte order mark": join_rows(line_end="\r\n").encode("utf-8-sig"),
    "windows-1252": join_rows(line_end="\r\n").encode("cp1252"),
    "utf-16": join_rows(delimiter="\t").encode("utf-16"),
    "macintosh": join_rows(line_end="\r").encode("mac_roman"),
    "decomposed accents": join_rows().replace("é", "e\u0301"),
    "header case": join_rows([["FULL NAME", "e-mail", "Mobile #", "ROLE", "campuses"], *PEOPLE]),
    "stray spaces": join_rows(delimiter=" \u00a0, "),
    "empty rows": join_rows(line_end="\n\n,,,,\n"),
    "title": "Safety team, 2027\n\n" + join_rows(delimiter=";"),
    "ruled line": join_rows([HEADER, ["----"] * 5, *PEOPLE]),
    "separator line": "sep=;\n" + join_rows(delimiter=";"),
    "repeated header": join_rows([HEADER, PEOPLE[0], HEADER, PEOPLE[1]]),
    "workbook": build_workbook(Team=[HEADER, *PEOPLE]),
    "workbook with a title and a numeric phone": build_workbook(
        Team=[["Roster"], [], HEADER, [*PEOPLE[0][:2], 5550100123.0, "Leader"], PEOPLE[1]]
    ),
    "workbook with a summary sheet": build_workbook(
        Summary=[["This document was exported from Numbers."]], Team=[HEADER, *PEOPLE]
    ),
}


@pytest.mark.parametrize("variant", FILES)
async def test_saved_form_gives_the_result_of_a_clean_file(team, variant):
    preview = await preview_roster(team.admin, FILES[variant])

    assert list_people(preview) == EXPECTED_PEOPLE


async def test_commas_inside_cells_do_not_become_the_delimiter(team):
    preview = await preview_roster(team.admin, "Pat Lee, Jr.\tpat@example.org")

    assert preview["rows"][0]["name"] == "Pat Lee, Jr."


@pytest.mark.parametrize("last_note", ["", '6" tall'])
async def test_unbalanced_quote_does_not_hide_the_following_rows(team, last_note):
    rows = [[*HEADER, "Notes"], [*PEOPLE[0], '"Early service only'], [*PEOPLE[1], last_note]]

    assert list_people(await preview_roster(team.admin, join_rows(rows))) == EXPECTED_PEOPLE


async def test_quoted_line_break_stays_in_its_cell(team):
    rows = [[*HEADER, "Notes"], [*PEOPLE[0], '"Spouse:\nSam,sam@example.org"'], PEOPLE[1]]

    assert list_people(await preview_roster(team.admin, join_rows(rows))) == EXPECTED_PEOPLE


async def test_row_numbers_are_those_of_the_spreadsheet(team):
    preview = await preview_roster(team.admin, "Title\n\n" + join_rows())

    assert [row["rowNumber"] for row in preview["rows"]] == [4, 5]


async def test_another_sheet_can_be_chosen(team):
    workbook = build_workbook(Old=[HEADER, PEOPLE[0]], Current=[HEADER, PEOPLE[1]])

    preview = await preview_roster(team.admin, workbook, sheetName="Current")

    assert preview["sheetNames"] == ["Old", "Current"]
    assert list_people(preview) == EXPECTED_PEOPLE[1:]


async def test_row_limit_is_inclusive(team):
    preview = await preview_roster(team.admin, build_roster_text(5000))

    assert preview["newCount"] == 5000


def build_inflating_workbook():
    output = io.BytesIO(build_workbook(Team=[HEADER, *PEOPLE]))
    with zipfile.ZipFile(output, "a", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/padding.xml", b" " * 21 * 1024 * 1024)
    return output.getvalue()


REFUSED_FILES = {
    "empty": (b"", 422, "roster_empty"),
    "header only": ("Name,Email", 422, "roster_empty"),
    "binary": (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(range(256)), 422, "roster_unreadable"),
    "truncated workbook": (FILES["workbook"][:2000], 422, "roster_unreadable"),
}
OVERSIZED_FILES = {
    "5001 rows": (build_roster_text(5001), "roster_too_many_rows", "5000 rows"),
    "201 columns": (",".join(["a@example.org"] * 201), "roster_too_many_columns", "200 columns"),
    "one byte over": (b"a" * (2 * 1024 * 1024 + 1), "too_large", "2 MB"),
    "far over": (b"a" * 3 * 1024 * 1024, "too_large", "2 MB"),
    "inflating workbook": (build_inflating_workbook(), "too_large", "20 MB"),
}


@pytest.mark.parametrize("variant", REFUSED_FILES)
async def test_unusable_file_is_refused(team, variant):
    content, *expected_refusal = REFUSED_FILES[variant]

    response = await send_roster(team.admin, "preview", content)

    assert list(get_refusal(response)) == expected_refusal


@pytest.mark.parametrize("step", ["preview", "confirm"])
@pytest.mark.parametrize("variant", OVERSIZED_FILES)
async def test_oversized_file_is_refused_with_its_limit(team, variant, step):
    content, expected_code, expected_limit = OVERSIZED_FILES[variant]

    response = await send_roster(team.admin, step, content)

    assert get_refusal(response) == (413, expected_code)
    assert expected_limit in response.json()["message"]


async def test_row_limit_stops_the_parser(team):
    content = build_roster_text(6000) + "\n" + ",".join(["past the column limit"] * 201)

    response = await send_roster(team.admin, "preview", content)

    assert get_refusal(response) == (413, "roster_too_many_rows")


@pytest.fixture(scope="module")
def arbitrary_files():
    files = []

    @settings(max_examples=60)
    @given(st.binary() | st.text().map(lambda text: f"{join_rows([HEADER])}\n{text}".encode()))
    def collect_file(content):
        files.append(content)

    collect_file()
    return files


async def test_arbitrary_content_is_previewed_or_refused(team, arbitrary_files):
    responses = [await send_roster(team.admin, "preview", file) for file in arbitrary_files]

    assert {response.status_code for response in responses} <= {200, 422}
