import ssl
from contextlib import contextmanager
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.controller import Controller

from dev.processes import find_free_port
from watchpost.gateways.mail import Mail, MailDeliveryError, SmtpMailer
from watchpost.settings import GatewaySettings

HOST = "127.0.0.1"
MAIL = Mail("pat@example.org", "You’re invited", "Hello José,\n.\nWelcome.\n")


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"


@contextmanager
def run_smtp_server(port, **options):
    handler = RecordingHandler()
    controller = Controller(handler, hostname=HOST, port=port, ready_timeout=30, **options)
    controller.start()
    try:
        yield handler.envelopes
    finally:
        controller.stop()


def build_tls_context(authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(HOST).configure_cert(context)
    return context


@pytest.fixture(scope="module")
def authority():
    return trustme.CA()


@pytest.fixture
def port():
    return find_free_port()


@pytest.fixture
def create_mailer(authority, port, tmp_path):
    ca_file = tmp_path / "ca.pem"
    authority.cert_pem.write_to_path(ca_file)
    return lambda security="starttls": SmtpMailer(
        GatewaySettings(
            smtp_host=HOST,
            smtp_port=port,
            smtp_security=security,
            smtp_ca_file=ca_file,
            mail_from="Watchpost <watchpost@example.org>",
        )
    )


@pytest.fixture
def envelopes(authority, port):
    with run_smtp_server(
        port, tls_context=build_tls_context(authority), require_starttls=True
    ) as received_envelopes:
        yield received_envelopes


async def test_mail_arrives_intact_over_starttls(create_mailer, envelopes):
    await create_mailer().send(MAIL)

    [envelope] = envelopes
    message = message_from_bytes(envelope.content, policy=policy.default)
    assert (envelope.mail_from, envelope.rcpt_tos) == ("watchpost@example.org", [MAIL.recipient])
    assert message["Subject"] == MAIL.subject
    assert message.get_content().splitlines() == MAIL.body.splitlines()


async def test_mail_arrives_over_implicit_tls(create_mailer, authority, port):
    with run_smtp_server(port, ssl_context=build_tls_context(authority)) as envelopes:
        await create_mailer("tls").send(MAIL)

    assert len(envelopes) == 1


async def test_server_without_tls_is_refused(create_mailer, port):
    with run_smtp_server(port) as envelopes, pytest.raises(MailDeliveryError):
        await create_mailer().send(MAIL)

    assert envelopes == []


async def test_untrusted_certificate_is_refused(create_mailer, port):
    context = build_tls_context(trustme.CA())

    with run_smtp_server(port, tls_context=context) as envelopes, pytest.raises(MailDeliveryError):
        await create_mailer().send(MAIL)

    assert envelopes == []


async def test_stopped_server_is_a_delivery_error(create_mailer, port):
    with run_smtp_server(port):
        mailer = create_mailer()

    with pytest.raises(MailDeliveryError):
        await mailer.send(MAIL)


@pytest.mark.parametrize("local_part", ["=?utf-8?q?pat?=", "=?utf-8?q?a=0d=0ab?="])
async def test_address_that_a_header_would_decode_is_refused(create_mailer, envelopes, local_part):
    with pytest.raises(MailDeliveryError):
        await create_mailer().send(Mail(f"{local_part}@example.org", "Subject", "Body"))

    assert envelopes == []
