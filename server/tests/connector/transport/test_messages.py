import pytest

from tests.connector.transport.support import build_request, get_error

PING = build_request("ping")


def test_both_protocol_eras_are_served_on_one_endpoint(mcp_client):
    assert "supportedVersions" in mcp_client.send_modern("server/discover").json["result"]
    assert "serverInfo" in mcp_client.send_initialize("2025-11-25").json["result"]


@pytest.mark.parametrize(
    "message",
    [{"method": "notifications/initialized"}, {"method": "unknown"}, {"id": 1, "result": {}}],
)
def test_notification_or_response_gets_an_empty_202(mcp_client, message):
    response = mcp_client.post(json={"jsonrpc": "2.0"} | message)

    assert (response.status_code, response.data) == (202, b"")


@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_stream_and_session_requests_return_405(client, method):
    response = client.open("/mcp", method=method)

    assert response.status_code == 405
    assert "POST" in response.allow


@pytest.mark.parametrize("accept", [None, "*/*", "text/event-stream", "text/html"])
def test_reply_is_json_regardless_of_accept(mcp_client, accept):
    response = mcp_client.send("ping", {"Accept": accept})

    assert (response.status_code, response.mimetype) == (200, "application/json")


def test_address_with_a_trailing_slash_is_served_without_a_redirect(mcp_client):
    assert mcp_client.post(path="/mcp/", json=PING).status_code == 200


@pytest.mark.parametrize("request_id", [0, "", "7"])
def test_reply_has_the_request_id(mcp_client, request_id):
    response = mcp_client.post(json=PING | {"id": request_id})

    assert response.json == {"jsonrpc": "2.0", "id": request_id, "result": {}}


@pytest.mark.parametrize("body", [b"", b"{", b"\xff\xfe", b'"\\ud800"', b"[" * 10_000], ids=len)
def test_malformed_json_is_a_parse_error(mcp_client, body):
    assert get_error(mcp_client.post(data=body)) == (400, -32700)


@pytest.mark.parametrize(
    "message",
    [{}, 7, [PING], PING | {"jsonrpc": "1.0"}, PING | {"id": None}, PING | {"params": []}],
)
def test_malformed_envelope_is_an_invalid_request(mcp_client, message):
    assert get_error(mcp_client.post(json=message)) == (400, -32600)


def test_oversized_body_returns_413(mcp_client):
    assert mcp_client.send("ping", padding="a" * 300_000).status_code == 413
