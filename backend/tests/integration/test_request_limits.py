"""The limits that every operation shares. Uploads and rosters have their own tests."""

from collections.abc import Iterator
from typing import Any

import pytest

from tests.client import get_refusal, record_queries
from watchpost.openapi import build_openapi_document

CHUNK_BYTES = 256 * 1024
FIXED_LENGTH_FORMATS = {"uuid", "date", "date-time"}


class StreamedBody:
    """4 MB that are generated as the server reads them."""

    byte_count = 16 * CHUNK_BYTES

    def __init__(self):
        self.sent_byte_count = 0

    async def generate_chunks(self):
        while self.sent_byte_count < self.byte_count:
            self.sent_byte_count += CHUNK_BYTES
            yield b" " * CHUNK_BYTES


@pytest.mark.parametrize(
    ("path", "content_type", "limit"),
    [
        ("/tasks", "application/json", "1 MB"),
        ("/auth/code", "application/json", "1 MB"),
        ("/roster-import/preview", "multipart/form-data; boundary=a", "2 MB"),
    ],
)
async def test_oversized_content_length_is_refused_before_any_work(team, path, content_type, limit):
    body = StreamedBody()
    headers = {"Content-Type": content_type, "Content-Length": str(body.byte_count)}

    with record_queries(team.runtime) as queries:
        response = await team.admin.post(path, content=body.generate_chunks(), headers=headers)

    assert (get_refusal(response), body.sent_byte_count, queries) == ((413, "too_large"), 0, [])
    assert limit in response.json()["message"]


async def test_chunked_json_body_is_refused_at_the_limit(team):
    body = StreamedBody()

    response = await team.admin.post(
        "/tasks", content=body.generate_chunks(), headers={"Content-Type": "application/json"}
    )

    assert get_refusal(response) == (413, "too_large")
    assert body.sent_byte_count == 1024 * 1024 + CHUNK_BYTES


async def test_overlong_text_is_refused_with_its_field_and_limit(team):
    response = await team.member.patch("/me", json={"displayName": "a" * 81})

    assert get_refusal(response) == (422, "invalid_input")
    assert "displayName: String should have at most 80 characters" in response.json()["message"]


def list_input_schemas(document: dict[str, Any]) -> Iterator[tuple[str, dict[str, Any]]]:
    """Yield the name and schema of each parameter, JSON field and socket field, at any depth."""
    components = document["components"]["schemas"]

    def get_definition(schema):
        return components[schema["$ref"].rsplit("/", 1)[1]] if "$ref" in schema else schema

    def list_nested_schemas(name, schema):
        schema = get_definition(schema)
        yield name, schema
        for option in (*schema.get("anyOf", []), *schema.get("oneOf", [])):
            yield from list_nested_schemas(name, option)
        if "items" in schema:
            yield from list_nested_schemas(name, schema["items"])
        for field_name, field_schema in schema.get("properties", {}).items():
            yield from list_nested_schemas(f"{name}.{field_name}", field_schema)

    for operations in document["paths"].values():
        for operation in operations.values():
            name = operation["operationId"]
            for parameter in operation.get("parameters", []):
                yield from list_nested_schemas(f"{name}.{parameter['name']}", parameter["schema"])
            if body := operation.get("requestBody", {}).get("content", {}).get("application/json"):
                yield from list_nested_schemas(name, body["schema"])
    for name, event in components["ClientEvents"]["properties"].items():
        yield from list_nested_schemas(name, get_definition(event)["properties"]["request"])


def is_unbounded(schema: dict[str, Any]) -> bool:
    if schema.get("type") == "array":
        return "maxItems" not in schema
    return (
        schema.get("type") == "string"
        and schema.keys().isdisjoint({"maxLength", "enum", "const"})
        and schema.get("format") not in FIXED_LENGTH_FORMATS
        # A pattern that ends in a counted repetition, such as `{6}$`, bounds the length.
        and not schema.get("pattern", "").endswith("}$")
    )


def test_every_text_and_list_input_has_a_maximum_length():
    input_schemas = list(list_input_schemas(build_openapi_document()))

    assert {"create_task.checklist.text", "message:send.body"} <= dict(input_schemas).keys()
    assert [name for name, schema in input_schemas if is_unbounded(schema)] == []
