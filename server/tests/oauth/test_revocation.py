import pytest

from tests.oauth.support import connect_assistant, post_ping, refresh_tokens, register_client


def revoke_token(client, client_id, token):
    return client.post("/oauth/revoke", data={"client_id": client_id, "token": token})


@pytest.mark.parametrize("token_type", ["access_token", "refresh_token"])
def test_revoking_either_token_invalidates_both(client, assistant, token_type):
    response = revoke_token(client, assistant.client_id, getattr(assistant, token_type))

    assert response.status_code == 200
    assert post_ping(client, assistant.access_token).status_code == 401
    assert refresh_tokens(client, assistant).json["error"] == "invalid_grant"


def test_revocation_removes_the_connection_from_the_app(client, device, assistant):
    revoke_token(client, assistant.client_id, assistant.refresh_token)

    assert client.get("/connections", headers=device.headers).json["connections"] == []


def test_revocation_keeps_other_connections_of_the_client(client, device, assistant):
    other_assistant = connect_assistant(client, device, assistant.client_id)

    revoke_token(client, assistant.client_id, assistant.refresh_token)

    assert post_ping(client, other_assistant.access_token).status_code == 200


def test_another_client_cannot_revoke_the_token(client, assistant):
    revoke_token(client, register_client(client), assistant.access_token)

    assert post_ping(client, assistant.access_token).status_code == 200


def test_revoking_an_unknown_token_succeeds(client, client_id):
    assert revoke_token(client, client_id, "unknown").status_code == 200
