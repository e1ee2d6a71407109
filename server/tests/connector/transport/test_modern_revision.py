import pytest
from mcp_types.methods import validate_server_result

from tests.connector.transport.support import (
    CAPABILITIES_KEY,
    MODERN_META,
    MODERN_VERSION,
    VERSION_KEY,
    get_error,
)


def test_discover_lists_versions_and_capabilities(mcp_client):
    result = mcp_client.send_modern("server/discover").json["result"]

    assert result["supportedVersions"] == [MODERN_VERSION]
    assert result["capabilities"] == {"tools": {}}


@pytest.mark.parametrize("method", ["server/discover", "tools/list"])
def test_static_result_is_cacheable(mcp_client, method):
    result = mcp_client.send_modern(method).json["result"]

    assert (result["ttlMs"], result["cacheScope"]) == (3_600_000, "public")


@pytest.mark.parametrize(
    ("method", "params"),
    [("server/discover", {}), ("tools/list", {}), ("tools/call", {"name": "list_alarms"})],
)
def test_result_is_complete_and_identifies_the_server(mcp_client, method, params):
    result = mcp_client.send_modern(method, **params).json["result"]

    validate_server_result(method, MODERN_VERSION, result)
    assert result["resultType"] == "complete"
    assert result["_meta"]["io.modelcontextprotocol/serverInfo"]["name"] == "bellwren"


@pytest.mark.parametrize("meta", [None, {VERSION_KEY: MODERN_VERSION}, {CAPABILITIES_KEY: {}}])
def test_incomplete_meta_is_invalid_params(mcp_client, meta):
    assert get_error(mcp_client.send_modern("tools/list", _meta=meta)) == (400, -32602)


@pytest.mark.parametrize("header_name", ["MCP-Protocol-Version", "Mcp-Method", "Mcp-Name"])
@pytest.mark.parametrize("value", [None, "2025-11-25", "=?base64?!?="])
def test_header_must_equal_the_body(mcp_client, header_name, value):
    response = mcp_client.send_modern("tools/call", {header_name: value}, name="list_alarms")

    assert get_error(response) == (400, -32020)


def test_base64_tool_name_header_is_decoded(mcp_client):
    headers = {"Mcp-Name": "=?base64?bGlzdF9hbGFybXM=?="}

    assert mcp_client.send_modern("tools/call", headers, name="list_alarms").status_code == 200


def test_unknown_version_error_lists_the_supported_versions(mcp_client):
    response = mcp_client.send_modern(
        "tools/list",
        {"MCP-Protocol-Version": "2099-01-01"},
        _meta=MODERN_META | {VERSION_KEY: "2099-01-01"},
    )

    expected_data = {"supported": [MODERN_VERSION], "requested": "2099-01-01"}
    assert get_error(response) == (400, -32022)
    assert response.json["error"]["data"] == expected_data


@pytest.mark.parametrize("method", ["initialize", "ping", "prompts/list", "unknown"])
def test_removed_or_unknown_method_returns_404(mcp_client, method):
    assert get_error(mcp_client.send_modern(method)) == (404, -32601)


def test_unknown_tool_is_invalid_params(mcp_client):
    assert get_error(mcp_client.send_modern("tools/call", name="unknown")) == (400, -32602)
