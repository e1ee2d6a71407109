from datetime import timedelta
from urllib.parse import parse_qsl

import jwt
import pytest

from bellwren.clock import get_current_time
from bellwren.push.gateway import PushRejectedError
from bellwren.push.service import send_push
from tests.push.factories import PUSH_TOKEN, get_push_token, insert_device_with_command
from tests.push.mock_gateway import ACCESS_TOKEN, CLOSE_CONNECTION, TOKEN_PATH, MockResponse


@pytest.fixture
def device(time_machine):
    time_machine.move_to(get_current_time().replace(microsecond=0), tick=False)
    return insert_device_with_command(platform="android")


def build_error_response(status, error_code):
    detail = {"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError"}
    return MockResponse(status, {"error": {"details": [detail | {"errorCode": error_code}]}})


def test_sends_high_priority_data_message_without_alarm_content(fcm, device):
    send_push(device.id)

    [request] = fcm.push_requests
    assert request.headers[":path"] == "/v1/projects/bellwren-test/messages:send"
    assert request.json == {
        "message": {
            "token": PUSH_TOKEN,
            "data": {"type": "commands_changed"},
            "android": {"priority": "HIGH", "ttl": "86400s", "collapse_key": "commands"},
        }
    }


def test_exchanges_signed_assertion_for_access_token(fcm, fcm_key, device):
    send_push(device.id)

    form = dict(parse_qsl(fcm.token_requests[0].body.decode()))
    public_key = jwt.Key.load(fcm_key.public_key(), "RS256")
    claims = jwt.decode(form["assertion"], public_key, ["RS256"], audience=fcm.url + TOKEN_PATH)
    assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
    assert claims["iss"] == "push@bellwren.test"
    assert claims["scope"] == "https://www.googleapis.com/auth/firebase.messaging"
    assert fcm.push_requests[0].headers["authorization"] == f"Bearer {ACCESS_TOKEN}"


@pytest.mark.parametrize(("age_minutes", "expected_request_count"), [(50, 1), (60, 2)])
def test_access_token_is_reused_until_it_expires(
    fcm, device, time_machine, age_minutes, expected_request_count
):
    send_push(device.id)

    time_machine.shift(timedelta(minutes=age_minutes))
    send_push(device.id)

    assert len(fcm.token_requests) == expected_request_count


@pytest.mark.parametrize(
    ("response", "expected_delay_seconds"),
    [
        (MockResponse(429), 60),
        (MockResponse(503, headers={"retry-after": "17"}), 17),
        (CLOSE_CONNECTION, 1),
    ],
)
def test_temporary_error_is_retried(fcm, device, retry_delays, response, expected_delay_seconds):
    fcm.responses = [response]

    send_push.apply([device.id]).get()

    assert retry_delays == [expected_delay_seconds]
    assert len(fcm.push_requests) == 2


def test_unregistered_removes_push_token(fcm, device):
    fcm.responses = [build_error_response(404, "UNREGISTERED")]

    send_push(device.id)

    assert get_push_token(device) is None


@pytest.mark.parametrize(
    "response",
    [
        build_error_response(400, "INVALID_ARGUMENT"),
        build_error_response(403, "SENDER_ID_MISMATCH"),
        MockResponse(404, {"error": {"status": "NOT_FOUND"}}),
    ],
)
def test_possible_configuration_error_keeps_push_token(fcm, device, response):
    fcm.responses = [response]

    with pytest.raises(PushRejectedError, match=f"status {response.status}"):
        send_push.apply([device.id]).get()

    assert get_push_token(device) == PUSH_TOKEN
