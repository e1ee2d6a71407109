import re
from uuid import uuid4

import pytest

from bellwren.authentication import POLICY_ATTRIBUTE
from bellwren.devices.authentication import DEVICE_POLICY
from bellwren.devices.sockets import socketio
from tests.support.mcp import build_access_headers, build_tool_request

# Flask creates this view, which serves the sign-in page's styles and script.
STATIC_ENDPOINT = "sign_in.static"


def get_policy(view):
    return getattr(view, POLICY_ATTRIBUTE, None)


def request_device_routes(app, client, headers):
    return [
        client.open(re.sub("<.*>", str(uuid4()), rule.rule), method=method, headers=headers)
        for rule in app.url_map.iter_rules()
        if get_policy(app.view_functions[rule.endpoint]) == DEVICE_POLICY
        for method in rule.methods - {"HEAD", "OPTIONS"}
    ]


def test_every_route_declares_a_policy(app):
    endpoints = [name for name, view in app.view_functions.items() if not get_policy(view)]

    assert endpoints == [STATIC_ENDPOINT]


def test_every_socket_handler_requires_the_device_secret():
    policies = {
        (namespace, event): get_policy(handler)
        for namespace, handlers in socketio.server.handlers.items()
        for event, handler in handlers.items()
    }

    assert policies == {("/", "connect"): DEVICE_POLICY}


@pytest.mark.usefixtures("device")
@pytest.mark.parametrize(
    "authorization", [None, "Bearer", "Bearer unknown", "Bearer a=b", "Basic YTpi"]
)
def test_device_routes_reject_invalid_credentials(app, client, authorization):
    headers = {"Authorization": authorization} if authorization else {}

    responses = request_device_routes(app, client, headers)

    assert {(response.status_code, response.json["code"]) for response in responses} == {
        (401, "unauthorized")
    }


def test_device_routes_reject_an_access_token(app, client, connection):
    responses = request_device_routes(app, client, build_access_headers(connection))

    assert {response.status_code for response in responses} == {401}


@pytest.mark.usefixtures("connection")
def test_connector_rejects_a_device_secret(client, device):
    body = build_tool_request("list_alarms", {})

    assert client.post("/mcp", json=body, headers=device.headers).status_code == 401
