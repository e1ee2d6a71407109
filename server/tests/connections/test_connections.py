from datetime import timedelta
from uuid import uuid4

import pytest

from bellwren.connections.service import authenticate_connection
from tests.support.factories import insert_connection, insert_device

pytestmark = pytest.mark.usefixtures("frozen_clock")


@pytest.fixture
def list_connections(client, device):
    return lambda: client.get("/connections", headers=device.headers).json["connections"]


def test_list_has_only_the_devices_own_connections(list_connections, connection):
    insert_connection(insert_device())

    assert list_connections() == [
        {
            "id": str(connection.id),
            "assistantName": "Claude",
            "pairedAt": "2027-01-13T13:20:00Z",
            "lastSeenAt": "2027-01-13T13:20:00Z",
        }
    ]


def test_tool_call_updates_last_seen_at(list_connections, tools, frozen_clock):
    frozen_clock.shift(timedelta(minutes=5))

    tools.list_alarms()

    assert list_connections()[0]["lastSeenAt"] == "2027-01-13T13:25:00Z"


def test_revoked_connection_is_not_listed(list_connections, device_client, connection):
    device_client.revoke_connection(connection)

    assert list_connections() == []


def test_revoked_connection_does_not_authenticate(device_client, connection):
    device_client.revoke_connection(connection)

    assert authenticate_connection(connection.id) is None


@pytest.mark.usefixtures("pending_alarm_id")
def test_revoked_connections_commands_are_not_delivered(device_client, connection):
    device_client.revoke_connection(connection)

    assert device_client.pull_commands() == []


def test_revoke_emits_connections_changed(device_client, device, connection, emitted_events):
    device_client.revoke_connection(connection)

    assert emitted_events == [("connections_changed", str(device.id))]


def test_repeated_revoke_succeeds(device_client, connection):
    device_client.revoke_connection(connection)

    assert device_client.revoke_connection(connection).status_code == 204


def test_another_devices_connection_cannot_be_revoked(device_client):
    other_connection = insert_connection(insert_device())

    assert device_client.revoke_connection(other_connection).status_code == 404
    assert authenticate_connection(other_connection.id) is not None


@pytest.mark.parametrize("connection_id", [uuid4(), "malformed"], ids=["missing", "malformed"])
def test_revoke_of_an_unknown_id_returns_404(client, device, connection_id):
    response = client.post(f"/connections/{connection_id}/revoke", headers=device.headers)

    assert (response.status_code, response.json["code"]) == (404, "not_found")
