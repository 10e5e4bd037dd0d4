"""Derives, from a valid value and its JSON Schema, the values that differ by one extreme part."""

from collections.abc import Iterator
from datetime import date, timedelta
from typing import Any

from tests.access.operations import DOCUMENT
from tests.factories.team import generate_id

JsonSchema = dict[str, Any]

# By format, or else by type. The years 1970 and 2100 pass validation, and so reach the services.
EXTREME_VALUES = {
    "string": ["a\x00b", "a\ud800b"],
    "integer": [10**30, 2**31, -(2**31) - 1],
    "date": ["0001-01-01", "1970-01-01", "2100-12-31", "9999-12-31"],
    "date-time": [
        "0001-01-01T00:00:00+23:59",
        "1970-01-01T00:00:00+23:59",
        "2100-12-31T23:59:59-23:59",
        "9999-12-31T23:59:59-23:59",
    ],
    "uuid": [generate_id()],
    "array": [[]],
}
EXAMPLE_DAY = date.today() + timedelta(days=30)  # noqa: DTZ011
EXAMPLE_VALUES = {
    "string": "text",
    "integer": 1,
    "boolean": False,
    "date": f"{EXAMPLE_DAY}",
    "date-time": f"{EXAMPLE_DAY}T09:00:00",
    "uuid": generate_id(),
    "array": [],
}


def list_extreme_variants(value: Any, schema: JsonSchema) -> Iterator[Any]:
    """Also covers the optional fields that `value` leaves out, at any depth."""
    yield None
    for option in _list_options(schema):
        kind = _get_kind(option)
        yield from EXTREME_VALUES.get(kind, EXTREME_VALUES.get(option.get("type"), []))
        if kind == "object":
            fields = value or _build_example(option)
            for name, field_schema in option["properties"].items():
                variants = list_extreme_variants(fields.get(name), field_schema)
                yield from (fields | {name: variant} for variant in variants)
        elif kind == "array":
            item = value[0] if value else _build_example(option["items"])
            yield [item, item]
            yield from ([variant] for variant in list_extreme_variants(item, option["items"]))


def _list_options(schema: JsonSchema) -> list[JsonSchema]:
    """Resolve references and unions to the schemas that have a type."""
    if "$ref" in schema:
        return _list_options(DOCUMENT["components"]["schemas"][schema["$ref"].rsplit("/", 1)[1]])
    members = schema.get("anyOf") or schema.get("oneOf")
    return (
        [option for member in members for option in _list_options(member)] if members else [schema]
    )


def _get_kind(schema: JsonSchema) -> str | None:
    return schema.get("format", schema.get("type"))


def _build_example(schema: JsonSchema) -> Any:
    option = _list_options(schema)[0]
    if "enum" in option:
        return option["enum"][0]
    if _get_kind(option) == "object":
        properties = option["properties"]
        return {name: _build_example(properties[name]) for name in option.get("required", [])}
    return EXAMPLE_VALUES.get(_get_kind(option))
