import pytest

from bellwren.alarms.models import Alarm
from bellwren.body_limit import MAX_BODY_BYTES
from tests.support.actors import ToolClient
from tests.support.factories import count_rows, insert_connection, insert_device
from tests.support.servers import run_server

REGISTRATION = {"platform": "ios", "timeZone": "UTC"}


@pytest.fixture(scope="module")
def proxied_server(app):
    with run_server(TRUSTED_PROXY_HOPS="1", ADDRESS_RATE_LIMIT="1/hour") as server:
        yield server


def register_device(client, forwarded_for):
    headers = {"X-Forwarded-For": forwarded_for}
    return client.post("/devices", json=REGISTRATION, headers=headers)


def test_oversized_body_returns_413(client, device):
    response = client.put("/alarms", data=" " * (MAX_BODY_BYTES + 1), headers=device.headers)

    assert (response.status_code, response.json["code"]) == (413, "body_too_large")


@pytest.mark.parametrize(("padding_length", "expected_status"), [(1, 200), (MAX_BODY_BYTES, 413)])
def test_body_limit_applies_to_a_chunked_body(
    proxied_server, device, padding_length, expected_status
):
    chunks = iter([b"{}", b" " * padding_length])

    response = proxied_server.patch("/device", content=chunks, headers=device.headers)

    assert response.status_code == expected_status


def test_registration_limit_ignores_x_forwarded_for_by_default(client, override_settings):
    override_settings(address_rate_limit="1/hour")
    register_device(client, "192.0.2.1")

    response = register_device(client, "192.0.2.2")

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")
    assert "Retry-After" in response.headers


def test_client_address_comes_from_the_trusted_proxy_hop(proxied_server):
    status_codes = [
        register_device(proxied_server, forwarded_for).status_code
        for forwarded_for in ("192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1")
    ]

    assert status_codes == [201, 201, 429]


def test_device_requests_are_limited_per_device(client, device, override_settings):
    override_settings(device_rate_limit="1/hour")

    status_codes = [
        client.get("/commands", headers=caller.headers).status_code
        for caller in (device, device, insert_device())
    ]

    assert status_codes == [200, 429, 200]


def test_tool_calls_are_limited_per_connection(app, tools, device, override_settings):
    override_settings(tool_call_rate_limit="1/hour")
    other_tools = ToolClient(app, insert_connection(device))

    reasons = [
        caller.get_content("list_alarms")["reason"] for caller in (tools, tools, other_tools)
    ]

    assert reasons == [None, "rate_limited", None]


@pytest.mark.usefixtures("pending_alarm_id")
def test_create_beyond_max_unconfirmed_commands_stores_nothing(tools, override_settings):
    override_settings(max_unconfirmed_commands=1)

    assert tools.create_alarm(time="08:00")["reason"] == "rate_limited"
    assert count_rows(Alarm) == 1


@pytest.mark.usefixtures("set_alarm_id")
def test_confirmed_commands_do_not_count_as_unconfirmed(tools, override_settings):
    override_settings(max_unconfirmed_commands=1)

    assert tools.create_alarm(time="08:00")["status"] == "pending"


def test_cancel_is_accepted_at_max_unconfirmed_commands(tools, set_alarm_id, override_settings):
    override_settings(max_unconfirmed_commands=1)
    tools.create_alarm(time="08:00")

    assert tools.cancel_alarm(set_alarm_id)["status"] == "pending"
