import socket

import pytest

from tests.support.mcp import build_access_headers, build_tool_request
from tests.support.servers import run_server
from tests.support.waiting import wait_until


@pytest.fixture(scope="module")
def server(app):
    # A socket that is bound and not listening refuses connections.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        redis_url = f"redis://127.0.0.1:{closed_socket.getsockname()[1]}"
        with run_server(REDIS_URL=redis_url, ADDRESS_RATE_LIMIT="2/hour") as server:
            yield server


@pytest.fixture
def get_create_status(server, connection, start_call):
    body = build_tool_request("create_alarm", {"delay_minutes": 10})
    get_response = start_call(
        server.post, "/mcp", json=body, headers=build_access_headers(connection)
    )
    return lambda: get_response().json()["result"]["structuredContent"]["status"]


def test_command_is_queued_and_confirmed(server, device, get_create_status):
    [command] = wait_until(
        lambda: server.get("/commands", headers=device.headers).json()["commands"]
    )

    response = server.post(
        f"/commands/{command['id']}/confirm",
        json={"state": "confirmed", "revision": 1},
        headers=device.headers,
    )

    assert (response.status_code, get_create_status()) == (204, "set")


def test_waiting_call_notices_a_confirmation_in_another_process(device_client, get_create_status):
    [command] = wait_until(device_client.pull_commands)

    device_client.confirm_command(command)

    assert get_create_status() == "set"


def test_registration_is_still_rate_limited(server):
    registration = {"platform": "ios", "timeZone": "UTC"}

    status_codes = [server.post("/devices", json=registration).status_code for _ in range(3)]

    assert status_codes == [201, 201, 429]
