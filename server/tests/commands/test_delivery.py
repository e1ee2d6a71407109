from unittest.mock import ANY

import pytest

from tests.support.actors import ToolClient
from tests.support.factories import insert_command, insert_connection, insert_device


def test_create_command_carries_every_alarm_field(tools, device_client, connection):
    alarm = tools.create_alarm(time="07:00", repeat_days=["mon", "sun"], label="Run")["alarm"]

    assert device_client.pull_commands() == [
        {
            "id": ANY,
            "connectionId": str(connection.id),
            "assistantName": "Claude",
            "op": "create",
            "alarmId": alarm["id"],
            "payload": {
                "hour": 7,
                "minute": 0,
                "date": None,
                "repeatDays": [0, 1],
                "kind": "wake",
                "label": "Run",
                "enabled": True,
            },
            "requestedAt": "2027-01-13T13:20:00Z",
        }
    ]


def test_commands_keep_request_order_when_the_clock_goes_back(
    app, tools, device, device_client, frozen_clock
):
    other_tools = ToolClient(app, insert_connection(device))
    for hour, caller in enumerate([tools, other_tools, tools]):
        caller.create_alarm(time=f"{hour}:00")
        frozen_clock.shift(-1)

    assert [command["payload"]["hour"] for command in device_client.pull_commands()] == [0, 1, 2]


@pytest.mark.usefixtures("pending_alarm_id")
def test_unconfirmed_command_is_delivered_again(device_client):
    [command] = device_client.pull_commands()

    assert device_client.pull_commands() == [command]


@pytest.mark.usefixtures("set_alarm_id")
def test_confirmed_command_is_not_delivered_again(device_client):
    assert device_client.pull_commands() == []


def test_another_devices_command_is_not_delivered(device_client):
    insert_command(insert_connection(insert_device()))

    assert device_client.pull_commands() == []


def test_new_command_emits_commands_changed(tools, device, emitted_events):
    tools.create_alarm(time="07:00")

    assert emitted_events == [("commands_changed", str(device.id))]
