"""CSV that a spreadsheet opens with every cell as the text that it holds."""

import csv
import io
import re
from collections.abc import Iterable, Sequence

CellValue = str | int | None

# A formula, also in full-width signs, or digits that would lose a leading zero or be rounded.
_CONVERTED_TEXT = r"\s*[=+\-@＝＋－＠]|[\t\r\n]|0\d+$|\d{12,}$"
_CONVERTED_TEXT_PATTERN = re.compile(_CONVERTED_TEXT)
_ESCAPE_PATTERN = re.compile(f"^'(?={_CONVERTED_TEXT})")


def escape_cell(value: CellValue) -> CellValue:
    is_converted = isinstance(value, str) and _CONVERTED_TEXT_PATTERN.match(value)
    return f"'{value}" if is_converted else value


def unescape_cell(text: str) -> str:
    return _ESCAPE_PATTERN.sub("", text)


def build_csv(rows: Iterable[Sequence[CellValue]]) -> bytes:
    output = io.StringIO()
    csv.writer(output, quoting=csv.QUOTE_ALL).writerows(map(escape_cell, row) for row in rows)
    # Excel reads UTF-8 only after a byte order mark.
    return output.getvalue().encode("utf-8-sig")
