from uuid import uuid4

import pytest

from tests.support.actors import DeviceClient, build_alarm_state
from tests.support.factories import insert_device


@pytest.fixture
def command(pending_alarm_id, device_client):
    return device_client.pull_commands()[0]


def test_confirmation_without_alarm_sets_the_requested_values(tools, device_client, command):
    device_client.confirm_command(command)

    assert [(alarm["time"], alarm["status"]) for alarm in tools.list_alarms()] == [("07:00", "set")]


def test_confirmed_alarm_state_replaces_the_requested_values(tools, device_client, command):
    device_client.confirm_command(command, alarm=build_alarm_state(command["alarmId"], hour=8))

    assert tools.list_alarms()[0]["time"] == "08:00"


def test_alarm_state_cannot_change_a_different_alarm(tools, device_client, command):
    other_alarm_id = tools.create_alarm(time="09:00")["alarm"]["id"]

    device_client.confirm_command(command, alarm=build_alarm_state(other_alarm_id))

    assert "not set yet" in tools.get_alarm_status(other_alarm_id)["message"]


def test_repeated_confirmation_succeeds_and_changes_nothing(tools, device_client, command):
    device_client.confirm_command(command)

    response = device_client.confirm_command(command, error="scheduler_error")

    assert response.status_code == 204
    assert tools.get_alarm_status(command["alarmId"])["status"] == "set"


def test_late_confirmation_keeps_a_newer_edit(tools, device_client, command):
    device_client.send_snapshot([build_alarm_state(command["alarmId"], hour=8)], revision=2)

    device_client.confirm_command(command, revision=1)

    assert [(alarm["time"], alarm["status"]) for alarm in tools.list_alarms()] == [("08:00", "set")]


def test_late_confirmation_does_not_restore_a_deleted_alarm(tools, device_client, command):
    device_client.send_snapshot([], revision=2)

    device_client.confirm_command(command, revision=1)

    assert tools.get_alarm_status(command["alarmId"])["status"] == "cancelled"


def test_confirmation_succeeds_after_the_connection_is_revoked(device_client, command, connection):
    device_client.revoke_connection(connection)

    assert device_client.confirm_command(command).status_code == 204


def test_another_device_cannot_confirm_the_command(tools, client, command):
    response = DeviceClient(client, insert_device()).confirm_command(command)

    assert response.status_code == 404
    assert tools.get_alarm_status(command["alarmId"])["status"] == "pending"


@pytest.mark.parametrize("command_id", [uuid4(), "malformed"], ids=["missing", "malformed"])
def test_unknown_command_id_returns_404(device_client, command_id):
    assert device_client.confirm_command({"id": command_id}).status_code == 404


@pytest.mark.parametrize(
    "fields",
    [
        {"state": "failed"},
        {"state": "confirmed", "error": "not_found"},
        {"error": "device_unreachable"},
        {"revision": -1},
        {"revision": 2**53},
    ],
)
def test_invalid_confirmation_returns_422(device_client, command, fields):
    assert device_client.confirm_command(command, **fields).status_code == 422
