import pytest

from tests.connector.transport.support import get_error


@pytest.mark.parametrize("version", ["2024-11-05", "2025-03-26", "2025-06-18", "2025-11-25"])
def test_initialize_echoes_a_supported_version(mcp_client, version):
    result = mcp_client.send_initialize(version).json["result"]

    assert result["protocolVersion"] == version
    assert result["capabilities"] == {"tools": {}}


@pytest.mark.parametrize("version", ["1999-01-01", "2026-07-28"])
def test_initialize_offers_the_latest_handshake_version_otherwise(mcp_client, version):
    assert mcp_client.send_initialize(version).json["result"]["protocolVersion"] == "2025-11-25"


def test_initialize_issues_no_session_id(mcp_client):
    assert "Mcp-Session-Id" not in mcp_client.send_initialize("2025-11-25").headers


def test_version_header_is_optional(mcp_client):
    assert "result" in mcp_client.send("tools/list", {"MCP-Protocol-Version": None}).json


def test_unsupported_version_header_returns_400(mcp_client):
    assert mcp_client.send("tools/list", {"MCP-Protocol-Version": "1999-01-01"}).status_code == 400


@pytest.mark.parametrize("method", ["prompts/list", "resources/list", "server/discover", "unknown"])
def test_unknown_method_returns_200_with_method_not_found(mcp_client, method):
    assert get_error(mcp_client.send(method)) == (200, -32601)


@pytest.mark.parametrize(
    "params", [{"name": "unknown"}, {}, {"name": "list_alarms", "arguments": []}]
)
def test_unknown_tool_or_malformed_call_is_invalid_params(mcp_client, params):
    assert get_error(mcp_client.send("tools/call", **params)) == (200, -32602)


def test_results_have_no_modern_fields(mcp_client):
    list_result = mcp_client.send("tools/list").json["result"]
    call_result = mcp_client.send("tools/call", name="list_alarms").json["result"]

    assert list_result.keys() == {"tools"}
    assert call_result.keys() == {"content", "structuredContent", "isError"}
