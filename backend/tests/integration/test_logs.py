import asyncio
import io
import json
import logging
import re

import pytest
from sqlalchemy import text

from tests.client import ApiClient
from watchpost.logs import create_log_handler
from watchpost.services import people

PRIVATE_TEXT = "-".join(["confidential", "narrative"])


@pytest.fixture
def log_stream(caplog):
    caplog.set_level(logging.INFO)
    stream = io.StringIO()
    handler = create_log_handler(stream)
    # The fake mailer logs each mail on purpose.
    handler.addFilter(lambda record: record.name != "dev.fakes")
    logging.getLogger().addHandler(handler)
    yield stream
    logging.getLogger().removeHandler(handler)


def parse_entries(log_stream):
    return [json.loads(line) for line in log_stream.getvalue().splitlines()]


async def test_request_is_logged_by_its_route_and_the_id_in_its_response(team, log_stream):
    response = await team.leader.get(f"/members/{team.member.id}")

    (entry,) = parse_entries(log_stream)
    assert entry["request_id"] == response.headers["X-Request-ID"]
    assert (entry["method"], entry["route"], entry["status"]) == (
        "GET",
        "/members/{member_id}",
        200,
    )


async def test_concurrent_requests_have_distinct_ids(anonymous, log_stream):
    await asyncio.gather(*(anonymous.get("/health/ready") for _ in range(5)))

    assert len({entry["request_id"] for entry in parse_entries(log_stream)}) == 5


async def test_sign_in_logs_no_address_code_or_token(app, anonymous, mailer, log_stream):
    await anonymous.post_json("/auth/code", {"email": "pat@example.org"})
    code = re.search(r"\d{6}", mailer.sent[0].body)[0]
    body = {"email": "pat@example.org", "code": code, "deviceName": "Phone"}
    token = (await anonymous.post_json("/auth/verify", body))["token"]
    await ApiClient(app, token).get_json("/me")

    assert len(parse_entries(log_stream)) == 3
    assert not re.search(rf"pat@|\b{code}\b|{re.escape(token)}", log_stream.getvalue())


async def test_no_part_of_a_request_is_logged(team, log_stream):
    await team.leader.get("/members", params={"search": PRIVATE_TEXT})
    await team.leader.get(f"/members/{PRIVATE_TEXT}")
    await team.leader.get(f"/{PRIVATE_TEXT}", headers={"X-Request-ID": PRIVATE_TEXT})
    await team.leader.patch("/me", json={"displayName": PRIVATE_TEXT})

    assert len(parse_entries(log_stream)) == 4
    assert PRIVATE_TEXT not in log_stream.getvalue()


async def test_database_error_is_logged_without_its_values(team, log_stream, monkeypatch):
    async def raise_database_error(session, _actor):
        await session.exec(text("SELECT CAST(:value AS integer)"), params={"value": PRIVATE_TEXT})

    monkeypatch.setattr(people, "list_teammates", raise_database_error)

    response = await team.member.get("/teammates")

    error_entry, _request_entry = parse_entries(log_stream)
    assert error_entry["error"].startswith("InvalidTextRepresentation")
    assert error_entry["request_id"] == response.headers["X-Request-ID"]
    assert PRIVATE_TEXT not in log_stream.getvalue()


async def test_error_that_a_library_reports_is_logged_without_its_message(log_stream):
    future = asyncio.get_running_loop().create_future()
    future.set_exception(ValueError(PRIVATE_TEXT))

    del future

    (entry,) = parse_entries(log_stream)
    assert (entry["logger"], entry["error"]) == ("asyncio", "ValueError")
    assert PRIVATE_TEXT not in log_stream.getvalue()
