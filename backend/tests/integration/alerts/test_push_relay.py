import json
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine
from aiohttp import web
from pydantic import ValidationError

from tests.integration.alerts.relay import serve_mock_relay
from watchpost.gateways.push import PushFailure, PushPayload, PushRecipient
from watchpost.gateways.push_relay import RelayPushGateway
from watchpost.models.churches import AlertKind
from watchpost.models.users import DevicePlatform
from watchpost.schemas.alerts import AlertReference
from watchpost.settings import GatewaySettings

EXPIRES_AT = datetime(2027, 1, 17, 15, 5, tzinfo=UTC)
MAIL_SETTINGS = {"smtp_host": "127.0.0.1", "mail_from": "watchpost@example.org"}


@pytest.fixture
async def relay():
    async with serve_mock_relay() as mock_relay:
        yield mock_relay


def build_recipient(platform=DevicePlatform.IOS):
    return PushRecipient(uuid4(), uuid4(), platform, uuid4().hex)


def build_payload(kind=AlertKind.EMERGENCY):
    alert = AlertReference(
        id=uuid4(), kind=kind, subject="emergency", subject_id=uuid4(), is_drill=False
    )
    return PushPayload("Emergency alert", "Open Watchpost now.", alert, EXPIRES_AT)


async def send_push(relay, recipients, payload=None):
    payload = payload or build_payload()
    settings = GatewaySettings(
        **MAIL_SETTINGS, push_relay_url=relay.url, push_ios_bundle_id="org.example.watchpost"
    )
    return await RelayPushGateway(settings).send(recipients, payload.data.kind, payload)


async def test_ios_notification_has_tap_data_as_a_body_object(relay):
    recipient, payload = build_recipient(), build_payload()

    await send_push(relay, [recipient], payload)

    assert relay.notifications == [
        {
            "notif_id": str(recipient.device_session_id),
            "tokens": [recipient.token],
            "platform": 1,
            "title": "Emergency alert",
            "message": "Open Watchpost now.",
            "priority": "high",
            "sound": "default",
            "topic": "org.example.watchpost",
            "push_type": "alert",
            "collapse_id": str(payload.data.id),
            "expiration": int(EXPIRES_AT.timestamp()),
            "interruption_level": "time-sensitive",
            "data": {"body": payload.data.model_dump(mode="json")},
        }
    ]


async def test_android_notification_has_tap_data_as_a_json_string(relay):
    payload = build_payload()

    await send_push(relay, [build_recipient(DevicePlatform.ANDROID)], payload)

    [notification] = relay.notifications
    assert json.loads(notification["data"]["body"]) == payload.data.model_dump(mode="json")


async def test_android_notification_has_a_channel_and_a_ttl(relay):
    payload = build_payload()

    with time_machine.travel(EXPIRES_AT - timedelta(minutes=5), tick=False):
        await send_push(relay, [build_recipient(DevicePlatform.ANDROID)], payload)

    assert relay.notifications[0]["android"] == {
        "ttl": "300s",
        "notification": {"channel_id": "emergency", "tag": str(payload.data.id)},
    }


async def test_android_notification_has_no_topic_for_fcm_to_broadcast_to(relay):
    await send_push(relay, [build_recipient(DevicePlatform.ANDROID)])

    assert "topic" not in relay.notifications[0]


async def test_routine_alert_has_normal_priority(relay):
    await send_push(relay, [build_recipient()], build_payload(AlertKind.TASK))

    assert relay.notifications[0]["priority"] == "normal"


async def test_chat_notifications_collapse_by_conversation(relay):
    payload = build_payload(AlertKind.CHAT)

    await send_push(relay, [build_recipient()], payload)

    assert relay.notifications[0]["collapse_id"] == str(payload.data.subject_id)


async def test_large_send_stays_within_the_relays_request_limit(relay):
    failures = await send_push(relay, [build_recipient() for _ in range(250)])

    assert (failures, len(relay.notifications)) == ({}, 250)


@pytest.mark.parametrize(
    ("error", "expected_failure"),
    [
        ("Unregistered", PushFailure.INVALID_TOKEN),
        ("BadDeviceToken", PushFailure.INVALID_TOKEN),
        ("Requested entity was not found.", PushFailure.INVALID_TOKEN),
        ("ServiceUnavailable", PushFailure.TEMPORARY),
        ("max capacity reached", PushFailure.TEMPORARY),
    ],
)
async def test_failure_is_reported_for_its_recipient_only(relay, error, expected_failure):
    failing_recipient = build_recipient()
    relay.errors_by_token[failing_recipient.token] = error

    failures = await send_push(relay, [build_recipient(), failing_recipient])

    assert failures == {failing_recipient: expected_failure}


async def test_platform_that_the_relay_disabled_is_a_failure(relay):
    relay.enabled_platforms = {1}
    android_recipient = build_recipient(DevicePlatform.ANDROID)

    failures = await send_push(relay, [build_recipient(), android_recipient])

    assert failures == {android_recipient: PushFailure.TEMPORARY}


@pytest.mark.parametrize("status", [200, 503])
async def test_unexpected_response_is_a_temporary_failure(relay, status):
    relay.response_override = web.Response(status=status, text="<html></html>")
    recipient = build_recipient()

    assert await send_push(relay, [recipient]) == {recipient: PushFailure.TEMPORARY}


async def test_stopped_relay_is_a_temporary_failure():
    async with serve_mock_relay() as stopped_relay:
        recipient = build_recipient()

    assert await send_push(stopped_relay, [recipient]) == {recipient: PushFailure.TEMPORARY}


def test_relay_url_requires_a_bundle_id(relay):
    with pytest.raises(ValidationError, match="PUSH_IOS_BUNDLE_ID"):
        GatewaySettings(**MAIL_SETTINGS, push_relay_url=relay.url)
