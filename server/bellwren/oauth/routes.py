"""The OAuth endpoints that a client calls directly. The browser's are in sign_in/."""

from apiflask import APIBlueprint
from authlib.oauth2 import OAuth2Error
from flask import Response, request
from flask.typing import ResponseReturnValue
from flask_cors import CORS
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge, TooManyRequests

from bellwren.authentication import allow_anonymous, declare_authentication_policy
from bellwren.oauth import clients, metadata
from bellwren.oauth.server import RevocationEndpoint, authorization_server
from bellwren.oauth.settings import get_oauth_settings
from bellwren.rate_limits import limiter

blueprint = APIBlueprint("oauth", __name__, enable_openapi=False)

# Browser-based clients call these routes, and none of them reads a cookie.
CORS(blueprint, send_wildcard=True, max_age=3600)

limit_token_requests = limiter.limit(lambda: get_oauth_settings().token_rate_limit)


@blueprint.get(metadata.RESOURCE_METADATA_PATH)
@blueprint.get(metadata.RESOURCE_METADATA_PATH + metadata.MCP_PATH)
@allow_anonymous
def get_resource_metadata() -> ResponseReturnValue:
    return metadata.build_resource_metadata()


@blueprint.get("/.well-known/oauth-authorization-server")
@allow_anonymous
def get_server_metadata() -> ResponseReturnValue:
    return metadata.build_server_metadata()


@blueprint.post("/oauth/register")
@limiter.limit(lambda: get_oauth_settings().registration_rate_limit)
@allow_anonymous
def register_client() -> ResponseReturnValue:
    registration = clients.parse_registration_request(request.get_data())
    return clients.register_client(registration), 201, {"Cache-Control": "no-store"}


@blueprint.post("/oauth/token")
@limit_token_requests
@declare_authentication_policy("oauth_client")
def issue_token() -> Response:
    return authorization_server.create_token_response()


@blueprint.post("/oauth/revoke")
@limit_token_requests
@declare_authentication_policy("oauth_client")
def revoke_token() -> Response:
    return authorization_server.create_endpoint_response(RevocationEndpoint.ENDPOINT_NAME)


@blueprint.errorhandler(OAuth2Error)
def render_oauth_error(error: OAuth2Error) -> Response:
    return authorization_server.handle_error_response(request, error)


@blueprint.errorhandler(RequestEntityTooLarge)
@blueprint.errorhandler(TooManyRequests)
def render_limit_error(error: HTTPException) -> Response:
    error_code = "temporarily_unavailable" if error.code == 429 else "invalid_request"
    return render_oauth_error(OAuth2Error(error.name, status_code=error.code, error=error_code))
