import logging
from datetime import timedelta

import jwt
import pytest

from bellwren.clock import get_current_time
from bellwren.push.apns import create_apns_gateway
from bellwren.push.gateway import PushRejectedError
from bellwren.push.service import send_push
from bellwren.push.settings import PushSettings
from tests.push.factories import PUSH_TOKEN, get_push_token, insert_device_with_command
from tests.push.mock_gateway import CLOSE_CONNECTION, MockResponse


def get_provider_tokens(apns):
    return [
        request.headers["authorization"].removeprefix("bearer ") for request in apns.push_requests
    ]


def test_sends_alert_without_alarm_content_when_notifications_are_allowed(apns):
    send_push(insert_device_with_command(notifications_allowed=True).id)

    [request] = apns.push_requests
    assert request.headers["apns-push-type"] == "alert"
    assert request.headers["apns-priority"] == "10"
    assert request.json == {
        "aps": {
            "alert": {
                "title": "An alarm request is waiting",
                "body": "Tap to open Bellwren and finish it.",
            },
            "content-available": 1,
        },
        "type": "commands_changed",
    }


def test_sends_background_push_when_notifications_are_denied(apns):
    send_push(insert_device_with_command(notifications_allowed=False).id)

    [request] = apns.push_requests
    assert request.headers["apns-push-type"] == "background"
    assert request.headers["apns-priority"] == "5"
    assert request.json == {"aps": {"content-available": 1}, "type": "commands_changed"}


def test_addresses_push_by_token_topic_and_collapse_id(apns):
    send_push(insert_device_with_command().id)

    [request] = apns.push_requests
    assert request.headers[":path"] == f"/3/device/{PUSH_TOKEN}"
    assert request.headers["apns-topic"] == "test.bellwren"
    assert request.headers["apns-collapse-id"] == "commands"


def test_push_token_stays_one_path_segment(apns):
    send_push(insert_device_with_command(push_token="../a?b#c").id)

    assert apns.push_requests[0].headers[":path"] == "/3/device/..%2Fa%3Fb%23c"


def test_push_expires_with_the_command(apns):
    requested_at = get_current_time() - timedelta(hours=5)

    send_push(insert_device_with_command({"requested_at": requested_at}).id)

    expected_expiration = int((requested_at + timedelta(hours=24)).timestamp())
    assert apns.push_requests[0].headers["apns-expiration"] == str(expected_expiration)


def test_sandbox_token_goes_to_sandbox_gateway(apns, apns_sandbox):
    send_push(insert_device_with_command(push_environment="sandbox").id)

    assert len(apns_sandbox.push_requests) == 1
    assert apns.push_requests == []


def test_provider_token_is_signed_with_the_configured_key(apns, apns_key):
    send_push(insert_device_with_command().id)

    [token] = get_provider_tokens(apns)
    public_key = jwt.Key.load(apns_key.public_key(), "ES256")
    claims = jwt.decode(token, public_key, ["ES256"], options={"require": ["iat"]})
    assert claims["iss"] == "TEAM123456"
    assert jwt.get_unverified_header(token)["kid"] == "KEY1234567"


@pytest.mark.parametrize(("age_minutes", "expected_token_count"), [(20, 1), (59, 2)])
def test_provider_token_is_renewed_between_20_and_60_minutes(
    apns, time_machine, age_minutes, expected_token_count
):
    device = insert_device_with_command()
    send_push(device.id)

    time_machine.move_to(get_current_time() + timedelta(minutes=age_minutes))
    send_push(device.id)

    assert len(set(get_provider_tokens(apns))) == expected_token_count


def test_expired_provider_token_is_renewed_for_the_retry(apns):
    apns.responses = [MockResponse(403, {"reason": "ExpiredProviderToken"})]

    send_push.apply([insert_device_with_command().id]).get()

    first_token, second_token = get_provider_tokens(apns)
    assert first_token != second_token


@pytest.mark.parametrize("response", [MockResponse(429), MockResponse(503), CLOSE_CONNECTION])
def test_temporary_error_is_retried(apns, response):
    apns.responses = [response]

    send_push.apply([insert_device_with_command().id]).get()

    assert len(apns.push_requests) == 2


@pytest.mark.parametrize("reason", ["Unregistered", "ExpiredToken"])
def test_status_410_removes_push_token(apns, reason):
    device = insert_device_with_command()
    apns.responses = [MockResponse(410, {"reason": reason})]

    send_push(device.id)

    assert get_push_token(device) is None


@pytest.mark.parametrize("reason", ["BadDeviceToken", "DeviceTokenNotForTopic"])
def test_possible_configuration_error_keeps_push_token(apns, reason):
    device = insert_device_with_command()
    apns.responses = [MockResponse(400, {"reason": reason})]

    with pytest.raises(PushRejectedError, match=reason):
        send_push.apply([device.id]).get()

    assert get_push_token(device) == PUSH_TOKEN


def test_logs_of_a_failed_push_omit_push_token(apns, caplog):
    caplog.set_level(logging.INFO)
    apns.responses = [CLOSE_CONNECTION, MockResponse(400, {"reason": "BadDeviceToken"})]

    send_push.apply([insert_device_with_command().id])

    assert "BadDeviceToken" in caplog.text
    assert PUSH_TOKEN not in caplog.text


def test_incomplete_credentials_are_rejected():
    with pytest.raises(ValueError, match="must be set together"):
        create_apns_gateway(PushSettings(apns_key_id="KEY1234567"))
