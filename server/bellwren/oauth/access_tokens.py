"""JWT access tokens. They are not stored: each call checks the connection instead."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

import jwt
from authlib.oauth2.rfc6749 import TokenMixin

from bellwren.clock import get_current_time
from bellwren.oauth.metadata import SCOPE, get_issuer, get_resource_url
from bellwren.oauth.models import OAuthClient
from bellwren.settings import get_settings

ALGORITHM = "HS256"


@dataclass(frozen=True)
class AccessToken(TokenMixin):
    client_id: str
    connection_id: UUID

    def check_client(self, client: OAuthClient) -> bool:
        return self.client_id == client.id


def encode_access_token(token: AccessToken, lifetime_seconds: int) -> str:
    now = get_current_time()
    claims = {
        "iss": get_issuer(),
        "aud": get_resource_url(),
        "sub": str(token.connection_id),
        "client_id": token.client_id,
        "scope": SCOPE,
        "iat": now,
        "exp": now + timedelta(seconds=lifetime_seconds),
        "jti": uuid4().hex,
    }
    secret_key = get_settings().secret_key.get_secret_value()
    return jwt.encode(claims, secret_key, ALGORITHM, headers={"typ": "at+jwt"})


def decode_access_token(encoded_token: str) -> AccessToken | None:
    """Return None for an invalid signature, issuer or audience, and after expiry."""
    try:
        claims = jwt.decode(
            encoded_token,
            get_settings().secret_key.get_secret_value(),
            algorithms=[ALGORITHM],
            issuer=get_issuer(),
            audience=get_resource_url(),
            # A server whose clock is behind the issuing server's would reject iat.
            options={"require": ["exp", "sub", "client_id"], "verify_iat": False},
        )
    except jwt.InvalidTokenError:
        return None
    return AccessToken(claims["client_id"], UUID(claims["sub"]))
