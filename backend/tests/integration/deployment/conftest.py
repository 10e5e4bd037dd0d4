import ssl
from collections.abc import Iterator
from uuid import uuid4

import psycopg
import pytest
import trustme
from aiosmtpd.controller import Controller

from dev.database import delete_stored_data, replace_database_name
from dev.processes import build_environment, find_free_port


class RecordingSmtpHandler:
    def __init__(self) -> None:
        self.messages: list[str] = []

    async def handle_DATA(self, _server, _session, envelope) -> str:  # noqa: N802
        self.messages.append(envelope.content.decode())
        return "250 OK"


@pytest.fixture(scope="module")
def certificate_authority() -> trustme.CA:
    return trustme.CA()


@pytest.fixture(scope="module")
def smtp_server(certificate_authority) -> Iterator[Controller]:
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    server = Controller(
        RecordingSmtpHandler(),
        hostname="127.0.0.1",
        port=find_free_port(),
        tls_context=tls_context,
        require_starttls=True,
        ready_timeout=30,
    )
    server.start()
    yield server
    server.stop()


@pytest.fixture(scope="module")
def environment(
    settings, smtp_server, certificate_authority, tmp_path_factory
) -> Iterator[dict[str, str]]:
    """The variables of a new installation, whose database is empty and not migrated."""
    directory = tmp_path_factory.mktemp("installation")
    name = f"watchpost_test_{uuid4().hex[:12]}"
    new_settings = settings.model_copy(
        update={
            "database_url": replace_database_name(settings.database_url, name),
            "redis_namespace": name,
            "media_directory": directory / "media",
        }
    )
    with psycopg.connect(settings.database_url, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name}")
    certificate_authority.cert_pem.write_to_path(directory / "ca.pem")
    yield build_environment(new_settings) | {
        "SMTP_HOST": smtp_server.hostname,
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_CA_FILE": str(directory / "ca.pem"),
        "MAIL_FROM": "Watchpost <watchpost@example.org>",
    }
    delete_stored_data(new_settings)
