from datetime import timedelta

import jwt
import pytest
from sqlalchemy import Engine, event

from bellwren.connections.service import revoke_connection
from bellwren.oauth.access_tokens import get_signing_key

CHALLENGE = (
    'Bearer resource_metadata="https://bellwren.test/.well-known/oauth-protected-resource/mcp",'
    ' scope="alarms"'
)


def send_token(mcp_client, token):
    return mcp_client.send("ping", {"Authorization": f"Bearer {token}"})


def get_claims(mcp_client):
    access_token = mcp_client.headers["Authorization"].removeprefix("Bearer ")
    return jwt.decode(access_token, options={"verify_signature": False})


def test_challenge_has_no_error_when_no_token_is_sent(client):
    response = client.post("/mcp")

    assert (response.status_code, response.headers["WWW-Authenticate"]) == (401, CHALLENGE)
    assert "error" not in response.json


def test_challenge_reports_an_invalid_token(mcp_client):
    response = send_token(mcp_client, "invalid")

    assert response.status_code == 401
    assert response.headers["WWW-Authenticate"] == f'{CHALLENGE}, error="invalid_token"'


def test_browser_based_client_can_read_the_challenge(client):
    response = client.post("/mcp", headers={"Origin": "https://vscode.dev"})

    assert response.access_control_allow_origin == "*"
    assert "WWW-Authenticate" in response.access_control_expose_headers


def test_revoked_connection_returns_401(mcp_client, connection):
    assert mcp_client.send("ping").status_code == 200

    revoke_connection(connection.device_id, connection.id)

    assert mcp_client.send("ping").status_code == 401


def test_expired_token_returns_401(mcp_client, time_machine):
    assert mcp_client.send("ping").status_code == 200

    time_machine.move_to(timedelta(hours=1))

    assert mcp_client.send("ping").status_code == 401


@pytest.mark.parametrize("claim", ["aud", "iss"])
def test_token_for_another_server_returns_401(mcp_client, claim):
    claims = get_claims(mcp_client) | {claim: "https://other.test"}
    token = jwt.encode(claims, get_signing_key())

    assert send_token(mcp_client, token).status_code == 401


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_server_signature_returns_401(mcp_client, key, algorithm):
    token = jwt.encode(get_claims(mcp_client), key, algorithm)

    assert send_token(mcp_client, token).status_code == 401


def test_device_secret_returns_401(mcp_client, device):
    assert send_token(mcp_client, device.secret).status_code == 401


@pytest.mark.parametrize(
    "origin", [None, "https://bellwren.test", "https://claude.ai", "https://chatgpt.com"]
)
def test_absent_own_and_listed_origins_are_accepted(mcp_client, origin):
    assert mcp_client.send("ping", {"Origin": origin}).status_code == 200


@pytest.mark.parametrize("origin", ["https://other.test", "https://claude.ai.other.test", "null"])
def test_other_origin_returns_403(mcp_client, origin):
    assert mcp_client.send("ping", {"Origin": origin}).status_code == 403


def test_authentication_runs_one_statement(mcp_client):
    statements = []

    def record_statement(connection, cursor, statement, *args):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    mcp_client.send("tools/list")
    event.remove(Engine, "before_cursor_execute", record_statement)

    assert len(statements) == 1
