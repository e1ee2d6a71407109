"""What the server supports, and the discovery documents that advertise it."""

from typing import Literal, get_args

from bellwren.settings import get_settings

ClientAuthMethod = Literal["none", "client_secret_post", "client_secret_basic"]

CLIENT_AUTH_METHODS: list[str] = list(get_args(ClientAuthMethod))
GRANT_TYPES = ["authorization_code", "refresh_token"]
RESPONSE_TYPES = ["code"]
CODE_CHALLENGE_METHODS = ["S256"]
SCOPE = "alarms"

MCP_PATH = "/mcp"
RESOURCE_METADATA_PATH = "/.well-known/oauth-protected-resource"


def get_issuer() -> str:
    return get_settings().public_url


def get_resource_url() -> str:
    return get_issuer() + MCP_PATH


def build_resource_metadata() -> dict[str, object]:
    """RFC 9728."""
    return {
        "resource": get_resource_url(),
        "resource_name": "Bellwren",
        "authorization_servers": [get_issuer()],
        "scopes_supported": [SCOPE],
        "bearer_methods_supported": ["header"],
    }


def build_server_metadata() -> dict[str, object]:
    """RFC 8414."""
    issuer = get_issuer()
    return {
        "issuer": issuer,
        "authorization_endpoint": f"{issuer}/oauth/authorize",
        "token_endpoint": f"{issuer}/oauth/token",
        "registration_endpoint": f"{issuer}/oauth/register",
        "revocation_endpoint": f"{issuer}/oauth/revoke",
        "scopes_supported": [SCOPE, "offline_access"],
        "response_types_supported": RESPONSE_TYPES,
        "response_modes_supported": ["query"],
        "grant_types_supported": GRANT_TYPES,
        "code_challenge_methods_supported": CODE_CHALLENGE_METHODS,
        "token_endpoint_auth_methods_supported": CLIENT_AUTH_METHODS,
        "revocation_endpoint_auth_methods_supported": CLIENT_AUTH_METHODS,
        "authorization_response_iss_parameter_supported": True,
        "client_id_metadata_document_supported": True,
    }
