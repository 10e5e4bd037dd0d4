"""No input makes an operation answer 500. Requests use real ids, so they get past the 404."""

import json
from collections.abc import Callable
from dataclasses import replace
from functools import partial
from typing import Any

import pytest
import schemathesis
from fastapi import FastAPI
from httpx2 import Response
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode

from tests.access.extreme_values import list_extreme_variants
from tests.access.operations import DOCUMENT, OPERATIONS, build_path
from tests.access.table import ROWS, Call
from tests.client import ApiClient
from tests.factories.team import create_newcomer, create_team, generate_id

SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
EXAMPLE_COUNT = 6
# These refuse anyone who already has a church.
NEWCOMER_OPERATION_IDS = {"create_church"}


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
    # The cases of an operation with no query and no body all give one request.
    return list({repr((case.query, case.body)): case for case in cases}.values())


def keep_real_ids(generated: Any, valid: Any) -> Any:
    if not (isinstance(generated, dict) and isinstance(valid, dict)):
        return valid
    return generated | {
        name: value for name, value in valid.items() if name.endswith(("Id", "Ids"))
    }


def list_extreme_calls(operation_id: str, call: Call) -> list[Call]:
    method, path_template = OPERATIONS[operation_id]
    operation = DOCUMENT["paths"][path_template][method]
    calls = [
        # A URL cannot hold a lone surrogate.
        replace(call, params=call.params | {parameter["name"]: str(value).replace("\ud800", "")})
        for parameter in operation.get("parameters", [])
        if parameter["in"] == "query"
        for value in list_extreme_variants(None, parameter["schema"])
    ]
    if body := operation.get("requestBody", {}).get("content", {}).get("application/json"):
        variants = list_extreme_variants(call.json, body["schema"])
        calls.extend(replace(call, json=variant) for variant in variants)
    return calls


async def arrange_call(app: FastAPI, operation_id: str) -> tuple[ApiClient, Call]:
    team = await create_team(app)
    call = await ROWS[operation_id].arrange(team, team.admin)
    if isinstance(call.json, dict) and "id" in call.json:
        call = replace(call, json=call.json | {"id": generate_id()})
    is_for_newcomer = operation_id in NEWCOMER_OPERATION_IDS
    return await create_newcomer(app) if is_for_newcomer else team.admin, call


async def send_call(caller: ApiClient, operation_id: str, call: Call) -> Response:
    method, path_template = OPERATIONS[operation_id]
    return await caller.request(
        method,
        build_path(path_template, call),
        params=call.params,
        # `json.dumps` escapes a lone surrogate, which the client's own encoder refuses.
        content=None if call.json is None else json.dumps(call.json),
        headers={"Content-Type": "application/json"},
    )


async def list_failing_calls(
    app: FastAPI, operation_id: str, list_variants: Callable[[Call], list[Call]]
) -> list[Call]:
    """Send each variant of the operation's valid call, and return those that the server failed."""
    caller, valid_call = await arrange_call(app, operation_id)
    failing_calls = []
    has_written = False
    for index in range(len(list_variants(valid_call))):
        # After a write, the same record would answer as a retry or a conflict, before any work.
        if has_written:
            caller, valid_call = await arrange_call(app, operation_id)
        call = list_variants(valid_call)[index]
        response = await send_call(caller, operation_id, call)
        has_written = response.is_success and response.request.method != "GET"
        if response.is_server_error:
            failing_calls.append(call)
    return failing_calls


@pytest.mark.parametrize("operation_id", sorted(ROWS))
async def test_operation_survives_generated_input(app, operation_id):
    cases = generate_cases(operation_id)

    def list_variants(call):
        return [
            replace(
                call,
                params=call.params | dict(case.query or {}),
                json=keep_real_ids(case.body, call.json),
            )
            for case in cases
        ]

    assert await list_failing_calls(app, operation_id, list_variants) == []


@pytest.mark.parametrize("operation_id", sorted(ROWS))
async def test_operation_survives_extreme_values(app, operation_id):
    list_variants = partial(list_extreme_calls, operation_id)

    assert await list_failing_calls(app, operation_id, list_variants) == []
