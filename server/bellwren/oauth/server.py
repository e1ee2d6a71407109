"""The Authlib authorization server."""

from collections.abc import Mapping
from datetime import timedelta
from typing import Any
from uuid import UUID

import flask
from authlib.integrations import flask_oauth2
from authlib.integrations.flask_oauth2.requests import FlaskOAuth2Payload
from authlib.oauth2 import rfc7009, rfc7636, rfc9207
from authlib.oauth2.rfc6749 import InvalidGrantError, OAuth2Request
from authlib.oauth2.rfc6750 import BearerTokenGenerator

from bellwren.clock import get_current_time
from bellwren.credentials import generate_secret, hash_secret
from bellwren.oauth import metadata, token_store
from bellwren.oauth.access_tokens import AccessToken, decode_access_token, encode_access_token
from bellwren.oauth.clients import find_client
from bellwren.oauth.grants import AuthorizationCodeGrant, OAuthRequest, RefreshTokenGrant
from bellwren.oauth.models import OAuthClient, RefreshToken
from bellwren.oauth.settings import get_oauth_settings

# Months can pass between two requests for an alarm.
REFRESH_TOKEN_LIFETIME = timedelta(days=365)

Token = AccessToken | RefreshToken


class IncomingRequest(OAuthRequest):
    """Has Authlib check PUBLIC_URL for HTTPS: behind a TLS proxy the request's own URL is HTTP."""

    def __init__(self) -> None:
        request = flask.request
        super().__init__(request.method, metadata.get_issuer(), headers=request.headers)
        self.payload = FlaskOAuth2Payload(request)

    @property
    def form(self) -> Mapping[str, str]:
        return flask.request.form


class AuthorizationServer(flask_oauth2.AuthorizationServer[OAuthClient, UUID]):
    # A deferred error would appear only after Allow had created a connection.
    defer_anonymous_errors = False

    def create_oauth2_request(self, request: Any) -> Any:
        """Also accept a stored authorization request, which pairing completes later."""
        return request if isinstance(request, OAuth2Request) else IncomingRequest()


class RequiredCodeChallenge(rfc7636.CodeChallenge):
    SUPPORTED_CODE_CHALLENGE_METHOD = metadata.CODE_CHALLENGE_METHODS

    def is_code_challenge_required(self, request: OAuthRequest) -> bool:
        return True


class IssuerParameter(rfc9207.IssuerParameter):
    def get_issuer(self) -> str:
        return metadata.get_issuer()


class RevocationEndpoint(rfc7009.RevocationEndpoint[OAuthClient, UUID, Token]):
    CLIENT_AUTH_METHODS = metadata.CLIENT_AUTH_METHODS

    def query_token(self, token_string: str, token_type_hint: str) -> Token | None:
        if token_type_hint == "access_token":
            return decode_access_token(token_string)
        return token_store.find_credential(RefreshToken, token_string)

    def revoke_token(self, token: Token, request: OAuthRequest) -> None:
        token_store.revoke_tokens(token.connection_id)


def generate_access_token(client: OAuthClient, user: UUID, expires_in: int, **_: object) -> str:
    return encode_access_token(AccessToken(client.id, connection_id=user), expires_in)


def save_refresh_token(token: dict[str, Any], request: OAuthRequest) -> None:
    refresh_token = RefreshToken(
        secret_hash=hash_secret(token["refresh_token"]),
        client_id=request.client.id,
        connection_id=request.user,
        expires_at=get_current_time() + REFRESH_TOKEN_LIFETIME,
    )
    if not token_store.store_credential(refresh_token):
        raise InvalidGrantError("The connection is revoked.")


def create_authorization_server() -> AuthorizationServer:
    server = AuthorizationServer(query_client=find_client, save_token=save_refresh_token)
    server.register_token_generator(
        "default",
        BearerTokenGenerator(
            access_token_generator=generate_access_token,
            refresh_token_generator=lambda **_: generate_secret(),
            expires_generator=lambda *_: get_oauth_settings().access_token_lifetime_seconds,
        ),
    )
    server.register_grant(AuthorizationCodeGrant, [RequiredCodeChallenge()])
    server.register_grant(RefreshTokenGrant)
    server.register_endpoint(RevocationEndpoint)
    server.register_extension(IssuerParameter())
    return server


authorization_server = create_authorization_server()
