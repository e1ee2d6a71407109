"""Runs on two gunicorn servers, so that every event has to pass through Redis."""

import pytest

from bellwren.devices.sockets import emit_device_event
from tests.support.factories import insert_connection, insert_device
from tests.support.mcp import build_access_headers, build_tool_request
from tests.support.servers import (
    CONNECT_ERROR_PACKET,
    CONNECT_PACKET,
    EVENT_PACKET,
    open_socket,
    run_server,
)


@pytest.fixture(scope="module")
def device_server(app):
    with run_server() as server:
        yield server


@pytest.fixture(scope="module")
def other_server(app):
    with run_server() as server:
        yield server


@pytest.mark.parametrize(
    "auth", [None, {}, {"token": "unknown"}, {"token": 1}, {"token": "\ud800"}], ids=ascii
)
def test_socket_without_a_device_secret_is_refused(device_server, auth):
    with open_socket(device_server, auth) as receive_packet:
        assert receive_packet().startswith(CONNECT_ERROR_PACKET)


def test_command_is_signalled_and_confirmed_across_processes(
    device_server, other_server, device, connection, start_call
):
    body = build_tool_request("create_alarm", {"delay_minutes": 10})
    with open_socket(device_server, {"token": device.secret}) as receive_packet:
        assert receive_packet().startswith(CONNECT_PACKET)
        get_response = start_call(
            other_server.post, "/mcp", json=body, headers=build_access_headers(connection)
        )
        assert receive_packet() == f'{EVENT_PACKET}["commands_changed"]'

    [command] = device_server.get("/commands", headers=device.headers).json()["commands"]
    device_server.post(
        f"/commands/{command['id']}/confirm",
        json={"state": "confirmed", "revision": 1},
        headers=device.headers,
    )

    assert get_response().json()["result"]["structuredContent"]["status"] == "set"


def test_socket_does_not_receive_another_devices_events(device_server, other_server, device):
    other_device = insert_device()
    other_connection = insert_connection(other_device)
    with open_socket(device_server, {"token": device.secret}) as receive_packet:
        assert receive_packet().startswith(CONNECT_PACKET)

        other_server.post(
            f"/connections/{other_connection.id}/revoke", headers=other_device.headers
        )
        emit_device_event(device.id, "pairing_changed")

        assert receive_packet() == f'{EVENT_PACKET}["pairing_changed"]'
