from flask import request
from flask.typing import ResponseReturnValue

from bellwren.connections.service import ActiveConnection, authenticate_connection
from bellwren.oauth.access_tokens import decode_access_token
from bellwren.oauth.metadata import MCP_PATH, RESOURCE_METADATA_PATH, SCOPE, get_issuer
from bellwren.oauth.settings import get_oauth_settings


def is_origin_allowed() -> bool:
    """Browsers always send Origin. Other clients may omit it."""
    return request.origin in (None, get_issuer(), *get_oauth_settings().mcp_allowed_origins)


def get_bearer_token() -> str:
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    return token.strip() if scheme.lower() == "bearer" else ""


def authenticate_request() -> ActiveConnection | None:
    access_token = decode_access_token(get_bearer_token())
    return authenticate_connection(access_token.connection_id) if access_token else None


def render_challenge() -> ResponseReturnValue:
    """Return the 401 from which a client discovers how to sign in (RFC 9728)."""
    metadata_url = get_issuer() + RESOURCE_METADATA_PATH + MCP_PATH
    challenge = f'Bearer resource_metadata="{metadata_url}", scope="{SCOPE}"'
    body = {"error_description": "A valid access token is required."}
    # Some clients abort sign-in if a request without a token gets an error code.
    if get_bearer_token():
        challenge += ', error="invalid_token"'
        body["error"] = "invalid_token"
    return body, 401, {"WWW-Authenticate": challenge}
