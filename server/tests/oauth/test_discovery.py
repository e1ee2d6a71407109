import pytest
from authlib.oauth2.rfc8414 import AuthorizationServerMetadata

from tests.oauth.support import ISSUER, RESOURCE

SERVER_METADATA_PATH = "/.well-known/oauth-authorization-server"


@pytest.mark.parametrize("suffix", ["", "/mcp"])
def test_resource_metadata_names_the_issuer_and_one_scope(client, suffix):
    metadata = client.get(f"/.well-known/oauth-protected-resource{suffix}").json

    assert metadata["resource"] == RESOURCE
    assert metadata["authorization_servers"] == [ISSUER]
    assert metadata["scopes_supported"] == ["alarms"]


def test_server_metadata_is_valid_and_advertises_what_clients_select_on(client):
    metadata = client.get(SERVER_METADATA_PATH).json

    AuthorizationServerMetadata(metadata).validate()
    assert metadata["issuer"] == ISSUER
    assert metadata["code_challenge_methods_supported"] == ["S256"]
    assert metadata["scopes_supported"] == ["alarms", "offline_access"]
    assert metadata["authorization_response_iss_parameter_supported"] is True
    assert metadata["client_id_metadata_document_supported"] is True


def test_only_implemented_authentication_methods_are_advertised(client):
    methods = client.get(SERVER_METADATA_PATH).json["token_endpoint_auth_methods_supported"]

    assert methods == ["none", "client_secret_post", "client_secret_basic"]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", SERVER_METADATA_PATH),
        ("GET", "/.well-known/oauth-protected-resource/mcp"),
        ("POST", "/oauth/register"),
        ("POST", "/oauth/token"),
        ("POST", "/oauth/revoke"),
        ("POST", "/mcp"),
    ],
)
def test_preflight_allows_browser_based_clients(client, method, path):
    response = client.options(
        path,
        headers={
            "Origin": "https://assistant.test",
            "Access-Control-Request-Method": method,
            "Access-Control-Request-Headers": "authorization, mcp-protocol-version",
        },
    )

    assert response.access_control_allow_origin == "*"
    assert set(response.access_control_allow_headers) == {"authorization", "mcp-protocol-version"}
