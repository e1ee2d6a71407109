"""JWT access tokens. They are not stored: each call checks the connection instead."""

from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from typing import Any
from uuid import UUID, uuid4

import jwt
from authlib.oauth2.rfc6749 import TokenMixin

from bellwren.clock import get_current_time
from bellwren.oauth.metadata import SCOPE, get_issuer, get_resource_url
from bellwren.oauth.models import OAuthClient
from bellwren.settings import get_settings

VERIFIED_TOKEN_CACHE_SIZE = 4096


@dataclass(frozen=True)
class AccessToken(TokenMixin):
    client_id: str
    connection_id: UUID

    def check_client(self, client: OAuthClient) -> bool:
        return self.client_id == client.id


def get_signing_key() -> jwt.Key:
    return jwt.Key.from_secret(get_settings().secret_key.get_secret_value(), "HS256")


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
    return jwt.encode(claims, get_signing_key(), headers={"typ": "at+jwt"})


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def verify_claims(encoded_token: str) -> dict[str, Any]:
    """Run the checks that do not depend on time. An invalid token raises, so it is not cached."""
    return jwt.decode(
        encoded_token,
        get_signing_key(),
        issuer=get_issuer(),
        audience=get_resource_url(),
        options={"require": ["exp", "sub", "client_id"], "verify_exp": False, "verify_iat": False},
    )


def decode_access_token(encoded_token: str) -> AccessToken | None:
    """Return None for an invalid signature, issuer or audience, and after expiry."""
    try:
        claims = verify_claims(encoded_token)
    except jwt.InvalidTokenError:
        return None
    if claims["exp"] <= get_current_time().timestamp():
        return None
    return AccessToken(claims["client_id"], UUID(claims["sub"]))
