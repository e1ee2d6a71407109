"""No request body makes a device route, or a later read of what it stored, return a 5xx."""

import json

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.properties.strategies import EDGE_VALUES, corrupt_fields, seeded_settings
from tests.support.actors import build_alarm_state
from tests.support.factories import insert_command

ROUTES = ["POST /devices", "PATCH /device", "PUT /alarms", "POST /commands/{id}/confirm"]
FAIL_REASONS = ["limit_reached", "not_found", "permission_denied", "scheduler_error"]
MALFORMED_BODIES = {
    "empty": b"",
    "null": b"null",
    "array": b"[]",
    "truncated": b'{"revision":',
    "invalid UTF-8": b'{"label": "\xff"}',
    "deep array": b"[" * 100_000 + b"]" * 100_000,
    "deep object": b'{"a":' * 30_000 + b"1" + b"}" * 30_000,
    "huge integer": b'{"revision":' + b"9" * 200_000 + b"}",
}

# Valid fields in any combination, including contradictory ones.
alarm_fields = st.fixed_dictionaries(
    {
        "hour": st.integers(0, 23),
        "minute": st.integers(0, 59),
        "date": st.none() | st.dates().map(str),
        "repeatDays": st.lists(st.integers(0, 6), max_size=7),
        "label": st.text(max_size=60),
        "enabled": st.booleans(),
        "status": st.sampled_from(["pending", "set", "failed", "cancelled"]),
        "failReason": st.sampled_from([None, *FAIL_REASONS]),
        "inactiveReason": st.sampled_from([None, "disabled", "elapsed"]),
    }
)


@pytest.fixture
def send_body(client, device, connection, tools, pending_alarm_id):
    """Send a body, read the alarm through the tools, and return the request's status code."""

    def send_request(route, body):
        command = insert_command(connection, alarm_id=pending_alarm_id, op="update")
        method, path = route.format(id=command.id).split()
        response = client.open(path, method=method, data=body, headers=device.headers)
        tools.list_alarms()
        tools.get_alarm_status(pending_alarm_id)
        return response.status_code

    return send_request


def build_valid_body(route, alarm):
    bodies = [
        {"platform": "ios", "timeZone": "UTC"},
        {
            "timeZone": "UTC",
            "pushToken": "a",
            "pushEnvironment": "sandbox",
            "notificationsAllowed": True,
        },
        {"revision": 1, "alarms": [alarm]},
        {"state": "failed", "revision": 1, "error": "limit_reached", "limit": 5, "alarm": alarm},
    ]
    return bodies[ROUTES.index(route)]


@pytest.mark.parametrize("route", ROUTES)
@pytest.mark.parametrize("body", MALFORMED_BODIES.values(), ids=MALFORMED_BODIES)
def test_malformed_body_is_not_a_server_error(send_body, route, body):
    assert send_body(route, body) < 500


@pytest.mark.parametrize("route", ROUTES)
def test_edge_value_in_any_field_is_not_a_server_error(send_body, pending_alarm_id, route):
    body = build_valid_body(route, build_alarm_state(pending_alarm_id))
    assert send_body(route, json.dumps(body)) < 300

    for name in body:
        for value in EDGE_VALUES:
            assert send_body(route, json.dumps(body | {name: value})) < 500


def test_edge_value_in_any_alarm_field_is_not_a_server_error(send_body, pending_alarm_id):
    alarm = build_alarm_state(pending_alarm_id, connectionId=None, failReason=None)

    for name in alarm:
        for value in EDGE_VALUES:
            body = build_valid_body("PUT /alarms", alarm | {name: value})
            assert send_body("PUT /alarms", json.dumps(body)) < 500


@seeded_settings
@given(fields=corrupt_fields(alarm_fields))
def test_any_reported_alarm_can_be_read_and_updated(tools, device_client, set_alarm_id, fields):
    body = {
        "revision": next(device_client.revisions),
        "alarms": [build_alarm_state(set_alarm_id, **fields)],
    }

    response = device_client.client.put(
        "/alarms", data=json.dumps(body), headers=device_client.headers
    )

    assert response.status_code < 500
    assert tools.get_alarm_status(set_alarm_id)["alarm"] in tools.list_alarms()
    assert tools.update_alarm(set_alarm_id, time="08:00")["status"] == "pending"
    device_client.confirm_all_commands()
