from hypothesis import given
from hypothesis import strategies as st

from tests.connector.transport.support import CLIENT_INFO, MODERN_META, build_request
from tests.oauth.strategies import (
    build_replacements,
    header_values,
    malformed_bodies,
    seeded,
)
from tests.properties.strategies import json_values

VALID_PARAMS = {
    "protocolVersion": "2025-11-25",
    "capabilities": {},
    "clientInfo": CLIENT_INFO,
    "name": "list_alarms",
    "arguments": {},
    "_meta": {},
}
HEADER_NAMES = ["MCP-Protocol-Version", "Mcp-Method", "Mcp-Name", "Origin", "Authorization"]

methods = st.sampled_from(["initialize", "server/discover", "tools/list", "tools/call"])
formatted_header_values = st.builds(
    str.format, st.sampled_from(["{}", "Bearer {}", "=?base64?{}?="]), header_values
)


@seeded
@given(body=malformed_bodies)
def test_malformed_body_returns_400(mcp_client, body):
    assert mcp_client.post(data=body).status_code == 400


@seeded
@given(
    method=methods, fields=build_replacements(["jsonrpc", "id", "method", "params"], json_values)
)
def test_envelope_never_causes_5xx(mcp_client, method, fields):
    assert mcp_client.post(json=build_request(method, **VALID_PARAMS) | fields).status_code < 500


@seeded
@given(method=methods, params=build_replacements(list(VALID_PARAMS), json_values))
def test_params_never_cause_5xx(mcp_client, method, params):
    assert mcp_client.send(method, **VALID_PARAMS | params).status_code < 500


@seeded
@given(method=methods, meta=build_replacements(list(MODERN_META), json_values))
def test_meta_never_causes_5xx(mcp_client, method, meta):
    response = mcp_client.send_modern(method, name="list_alarms", _meta=MODERN_META | meta)

    assert response.status_code < 500


@seeded
@given(headers=build_replacements(HEADER_NAMES, formatted_header_values))
def test_headers_never_cause_5xx(mcp_client, headers):
    assert mcp_client.send_modern("tools/call", headers, name="list_alarms").status_code < 500
