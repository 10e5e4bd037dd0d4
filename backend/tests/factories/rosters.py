import io
from collections.abc import Sequence
from json import dumps
from typing import Any

from httpx2 import Response
from openpyxl import Workbook

from tests.client import ApiClient, parse_success


def build_workbook(**rows_by_sheet_name: Sequence[Sequence[Any]]) -> bytes:
    workbook = Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(sheet_name)
        for row in rows:
            sheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_roster_text(row_count: int) -> str:
    rows = (f"Person {index},person{index}@example.org" for index in range(row_count))
    return "\n".join(["Name,Email", *rows])


async def send_roster(
    client: ApiClient, step: str, content: str | bytes, **options: Any
) -> Response:
    file = ("roster", content.encode() if isinstance(content, str) else content)
    data = {"options": dumps(options)} if options else {}
    return await client.post(f"/roster-import/{step}", files={"file": file}, data=data)


async def preview_roster(client: ApiClient, content: str | bytes, **options: Any) -> Any:
    return parse_success(await send_roster(client, "preview", content, **options))


async def confirm_roster(client: ApiClient, content: str | bytes, **options: Any) -> Any:
    return parse_success(await send_roster(client, "confirm", content, **options))
