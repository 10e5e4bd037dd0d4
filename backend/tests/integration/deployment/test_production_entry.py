import json
import re

import pytest

from dev.processes import find_free_port
from tests.client import parse_success
from tests.factories.team import generate_email
from tests.integration.deployment.commands import (
    DEPLOYMENT_PAGE,
    build_api_command,
    run_command,
    run_documented_commands,
    run_production_api,
)
from tests.sockets import SocketConnector
from watchpost.settings import GatewaySettings, Settings


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("logs") / "api.log"


@pytest.fixture(scope="module")
async def api(environment, log_path):
    await run_documented_commands(environment, ".venv/bin/alembic")
    async with run_production_api(environment, log_path) as client:
        yield client


async def sign_in(api, smtp_server, email):
    """Return the code from the mail and the session token."""
    parse_success(await api.post("/auth/code", json={"email": email}))
    code = re.search(r"code is (\d{6})", smtp_server.handler.messages[-1])[1]
    body = {"email": email, "code": code, "deviceName": "Test phone"}
    return code, parse_success(await api.post("/auth/verify", json=body))["token"]


async def test_user_signs_in_through_smtp_with_tls(api, smtp_server):
    email = generate_email()
    _, token = await sign_in(api, smtp_server, email)

    account = parse_success(await api.get("/me", headers={"Authorization": f"Bearer {token}"}))

    assert account["email"] == email


async def test_migrated_installation_is_ready(api):
    assert (await api.get("/health/ready")).status_code == 200


@pytest.mark.parametrize(("method", "path"), [("POST", "/dev/login"), ("GET", "/dev/mail")])
async def test_dev_route_does_not_exist(api, method, path):
    assert (await api.request(method, path)).status_code == 404


async def test_output_is_json_without_secrets_or_query_strings(api, smtp_server, log_path):
    email = generate_email()
    code, token = await sign_in(api, smtp_server, email)
    sockets = SocketConnector(f"{api.base_url}?search=confidential")
    with pytest.raises(Exception, match="failed to connect"):
        await sockets.connect(token)
    await sockets.disconnect_all()
    await api.get("/members", params={"search": "confidential"})
    await api.get("/health/live")

    output = log_path.read_text()

    assert "/members" in {json.loads(line).get("route") for line in output.splitlines()}
    assert not re.search(rf"{email}|\b{code}\b|{re.escape(token)}|confidential", output)


async def test_api_refuses_to_start_without_secret_key(environment):
    variables = {name: value for name, value in environment.items() if name != "SECRET_KEY"}

    exit_status, error_output = await run_command(build_api_command(find_free_port()), variables)

    assert exit_status != 0
    assert "secret_key" in error_output


def test_every_setting_is_documented():
    names = {name.upper() for name in Settings.model_fields | GatewaySettings.model_fields}

    assert names <= set(re.findall(r"^\| `(\w+)` +\|", DEPLOYMENT_PAGE, re.MULTILINE))
