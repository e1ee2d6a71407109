from datetime import timedelta
from uuid import UUID

from authlib.oauth2 import OAuth2Error, rfc6749
from authlib.oauth2.rfc6749.requests import BasicOAuth2Payload

from bellwren.clock import get_current_time
from bellwren.credentials import hash_secret
from bellwren.oauth import token_store
from bellwren.oauth.metadata import CLIENT_AUTH_METHODS, get_resource_url
from bellwren.oauth.models import AuthorizationCode, OAuthClient, RefreshToken
from bellwren.oauth.redirect_uris import is_loopback_uri

AUTHORIZATION_CODE_LIFETIME = timedelta(minutes=5)

# There are no accounts, so Authlib's "user" is the id of a connection.
OAuthRequest = rfc6749.OAuth2Request[OAuthClient, UUID]


class InvalidTargetError(OAuth2Error):
    error = "invalid_target"


def validate_resource(request: OAuthRequest) -> None:
    """RFC 8707. Some clients omit `resource` and some append a slash."""
    expected_resource = get_resource_url()
    for resource in request.payload.datalist.get("resource", []):
        if resource and resource.removesuffix("/") != expected_resource:
            raise InvalidTargetError(f"'resource' must be {expected_resource}")


class AuthorizationCodeGrant(rfc6749.AuthorizationCodeGrant[OAuthClient, UUID, AuthorizationCode]):
    TOKEN_ENDPOINT_AUTH_METHODS = CLIENT_AUTH_METHODS

    def validate_authorization_request_payload(self, redirect_uri: str) -> None:
        super().validate_authorization_request_payload(redirect_uri)
        validate_resource(self.request)

    def validate_token_request(self) -> None:
        super().validate_token_request()
        validate_resource(self.request)

    def save_authorization_code(self, code: str, request: OAuthRequest) -> None:
        authorization_code = AuthorizationCode(
            secret_hash=hash_secret(code),
            client_id=request.client.id,
            connection_id=request.user,
            redirect_uri=request.payload.redirect_uri,
            code_challenge=request.payload.data["code_challenge"],
            code_challenge_method=request.payload.data["code_challenge_method"],
            expires_at=get_current_time() + AUTHORIZATION_CODE_LIFETIME,
        )
        if not token_store.store_credential(authorization_code):
            raise rfc6749.AccessDeniedError(redirect_uri=self.redirect_uri)

    def query_authorization_code(self, code: str, client: OAuthClient) -> AuthorizationCode | None:
        stored_code = token_store.find_credential(AuthorizationCode, code)
        return stored_code if stored_code and stored_code.client_id == client.id else None

    def delete_authorization_code(self, authorization_code: AuthorizationCode) -> None:
        token_store.consume_authorization_code(authorization_code)

    def authenticate_user(self, authorization_code: AuthorizationCode) -> UUID:
        return authorization_code.connection_id


class RefreshTokenGrant(rfc6749.RefreshTokenGrant[OAuthClient, UUID, RefreshToken]):
    TOKEN_ENDPOINT_AUTH_METHODS = CLIENT_AUTH_METHODS
    INCLUDE_NEW_REFRESH_TOKEN = True

    def validate_token_request(self) -> None:
        validate_resource(self.request)
        # Clients repeat the scopes that they first requested; Authlib rejects any not granted.
        self.request.payload = BasicOAuth2Payload(
            {name: value for name, value in self.request.payload.data.items() if name != "scope"}
        )
        super().validate_token_request()

    def authenticate_refresh_token(self, refresh_token: str) -> RefreshToken | None:
        token = token_store.find_credential(RefreshToken, refresh_token)
        return token if token and not token.is_past_grace_period else None

    def authenticate_user(self, refresh_token: RefreshToken) -> UUID:
        return refresh_token.connection_id

    def revoke_old_credential(self, refresh_token: RefreshToken) -> None:
        token_store.mark_refresh_token_rotated(refresh_token)

    def revoke_refresh_token_tokens(self, refresh_token: str, client: OAuthClient) -> None:
        """Reuse after the grace period means that two parties hold the token (RFC 9700, 4.14)."""
        # Each process of a desktop client, such as Codex, keeps the token that it last saw.
        if any(map(is_loopback_uri, client.redirect_uris)):
            return
        token = token_store.find_credential(RefreshToken, refresh_token)
        if token and token.is_past_grace_period and token.check_client(client):
            token_store.revoke_tokens(token.connection_id)
