import secrets
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from authlib.oauth2.rfc6749 import AuthorizationCodeMixin, ClientMixin, TokenMixin
from sqlalchemy import ARRAY, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bellwren.clock import get_current_time
from bellwren.credentials import hash_secret
from bellwren.database import Base
from bellwren.oauth.metadata import GRANT_TYPES, RESPONSE_TYPES, SCOPE
from bellwren.oauth.redirect_uris import normalize_redirect_uri
from bellwren.pairing.models import PairingSession, PairingState

MAX_CODE_ATTEMPTS = 5

SignInState = PairingState | Literal["awaiting_code", "too_many_attempts"]

ClientId = Annotated[
    str, mapped_column(ForeignKey("oauth_clients.id", ondelete="CASCADE"), index=True)
]
ConnectionId = Annotated[
    UUID, mapped_column(ForeignKey("connections.id", ondelete="CASCADE"), index=True)
]


class OAuthClient(Base, ClientMixin):
    """A registered client, or the last valid copy of a Client ID Metadata Document."""

    __tablename__ = "oauth_clients"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    redirect_uris: Mapped[list[str]] = mapped_column(ARRAY(Text))
    secret_hash: Mapped[str | None]
    document_fetched_at: Mapped[datetime | None]
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)

    def get_client_id(self) -> str:
        return self.id

    def get_default_redirect_uri(self) -> str | None:
        return self.redirect_uris[0] if len(self.redirect_uris) == 1 else None

    def get_allowed_scope(self, scope: str | None) -> str:
        return SCOPE

    def check_redirect_uri(self, redirect_uri: str) -> bool:
        registered_uris = map(normalize_redirect_uri, self.redirect_uris)
        return normalize_redirect_uri(redirect_uri) in registered_uris

    def check_client_secret(self, client_secret: str) -> bool:
        return secrets.compare_digest(self.secret_hash or "", hash_secret(client_secret))

    def check_endpoint_auth_method(self, method: str, endpoint: str) -> bool:
        # Some clients register one way of sending the secret and use the other.
        return (method == "none") == (self.secret_hash is None)

    def check_response_type(self, response_type: str) -> bool:
        return response_type in RESPONSE_TYPES

    def check_grant_type(self, grant_type: str) -> bool:
        return grant_type in GRANT_TYPES


class SignInRequest(Base):
    """An authorization request that waits for the user to pair."""

    __tablename__ = "sign_in_requests"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    client_id: Mapped[ClientId]
    authorization_query: Mapped[str]
    redirect_host: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    # Both are set when a browser enters the correct code.
    browser_secret_hash: Mapped[str | None]
    pairing_session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(PairingSession.id, ondelete="CASCADE"), unique=True
    )

    client: Mapped[OAuthClient] = relationship(lazy="selectin")
    pairing_session: Mapped[PairingSession | None] = relationship(lazy="selectin")

    @property
    def remaining_attempt_count(self) -> int:
        return MAX_CODE_ATTEMPTS - self.failed_attempt_count

    @property
    def state(self) -> SignInState:
        if self.remaining_attempt_count <= 0:
            return "too_many_attempts"
        if self.expires_at <= get_current_time():
            return "expired"
        return self.pairing_session.state if self.pairing_session else "awaiting_code"


class AuthorizationCode(Base, AuthorizationCodeMixin):
    __tablename__ = "authorization_codes"

    secret_hash: Mapped[str] = mapped_column(primary_key=True)
    client_id: Mapped[ClientId]
    connection_id: Mapped[ConnectionId]
    redirect_uri: Mapped[str | None]
    code_challenge: Mapped[str]
    code_challenge_method: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    def get_redirect_uri(self) -> str | None:
        return self.redirect_uri

    def get_scope(self) -> str:
        return SCOPE


class RefreshToken(Base, TokenMixin):
    __tablename__ = "refresh_tokens"

    secret_hash: Mapped[str] = mapped_column(primary_key=True)
    client_id: Mapped[ClientId]
    connection_id: Mapped[ConnectionId]
    # Set by the first rotation.
    grace_ends_at: Mapped[datetime | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    @property
    def is_past_grace_period(self) -> bool:
        return self.grace_ends_at is not None and self.grace_ends_at < get_current_time()

    def check_client(self, client: OAuthClient) -> bool:
        return self.client_id == client.id

    def get_scope(self) -> str:
        return SCOPE
