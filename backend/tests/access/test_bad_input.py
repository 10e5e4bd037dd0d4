"""No input makes an operation answer 500. Requests use real ids, so they get past the 404."""

import json
from collections.abc import Iterator
from typing import Any

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode

from tests.access.operations import DOCUMENT, OPERATIONS, build_path
from tests.access.table import ROWS, Call
from tests.factories.team import Person

SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
EXAMPLE_COUNT = 6
EXTREME_VALUES = [
    "a\x00b",
    "a\ud800b",
    10**30,
    -(2**31) - 1,
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    None,
]


def generate_cases(operation_id: str) -> list[schemathesis.Case]:
    method, path_template = OPERATIONS[operation_id]
    cases = []

    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(SCHEMA[path_template][method].as_strategy(GenerationMode.POSITIVE))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def keep_real_ids(generated: Any, valid: Any) -> Any:
    if not (isinstance(generated, dict) and isinstance(valid, dict)):
        return valid
    return generated | {
        name: value for name, value in valid.items() if name.endswith(("Id", "Ids"))
    }


def replace_each_value(body: Any, replacement: Any) -> Iterator[Any]:
    """Yield a copy of `body` for each value in it, at any depth, with that value replaced."""
    yield replacement
    if isinstance(body, dict):
        for name, value in body.items():
            yield from (body | {name: new} for new in replace_each_value(value, replacement))
    elif isinstance(body, list) and body:
        yield from ([new] for new in replace_each_value(body[0], replacement))


def list_query_names(operation_id: str) -> list[str]:
    method, path_template = OPERATIONS[operation_id]
    parameters = DOCUMENT["paths"][path_template][method].get("parameters", [])
    return [parameter["name"] for parameter in parameters if parameter["in"] == "query"]


async def list_server_errors(
    caller: Person, operation_id: str, call: Call, requests: list[tuple[dict[str, Any], Any]]
) -> list[tuple[dict[str, Any], Any]]:
    """Send each pair of query parameters and body, and return those that the server failed on."""
    method, path_template = OPERATIONS[operation_id]
    failures = []
    for params, body in requests:
        response = await caller.request(
            method,
            build_path(path_template, call),
            params=params,
            # `json.dumps` escapes a lone surrogate, which the client's own encoder refuses.
            content=None if body is None else json.dumps(body),
            headers={"Content-Type": "application/json"},
        )
        if response.is_server_error:
            failures.append((params, body))
    return failures


@pytest.mark.parametrize("operation_id", sorted(ROWS))
async def test_operation_survives_generated_input(team, operation_id):
    call = await ROWS[operation_id].arrange(team, team.admin)
    requests = [
        (call.params | dict(case.query or {}), keep_real_ids(case.body, call.json))
        for case in generate_cases(operation_id)
    ]

    assert await list_server_errors(team.admin, operation_id, call, requests) == []


@pytest.mark.parametrize("operation_id", sorted(ROWS))
async def test_operation_survives_extreme_values(team, operation_id):
    call = await ROWS[operation_id].arrange(team, team.admin)
    requests = [
        (call.params, body)
        for value in EXTREME_VALUES
        for body in replace_each_value(call.json, value)
    ] + [
        (call.params | {name: str(value).encode(errors="replace").decode()}, call.json)
        for value in EXTREME_VALUES
        for name in list_query_names(operation_id)
    ]

    assert await list_server_errors(team.admin, operation_id, call, requests) == []
