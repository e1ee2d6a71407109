"""Authorization codes and refresh tokens, stored as hashes."""

from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from authlib.oauth2.rfc6749 import InvalidGrantError
from sqlalchemy import delete, select, update

from bellwren.clock import get_current_time
from bellwren.connections.models import Connection
from bellwren.connections.service import revoke_connection
from bellwren.credentials import hash_secret
from bellwren.database import begin_transaction
from bellwren.oauth.models import AuthorizationCode, RefreshToken
from bellwren.oauth.settings import get_oauth_settings

# How long after its grace period a rotated refresh token is still recognized as reused.
REUSE_DETECTION_PERIOD = timedelta(days=7)

Credential = TypeVar("Credential", AuthorizationCode, RefreshToken)


def store_credential(credential: AuthorizationCode | RefreshToken) -> bool:
    """Return False, and store nothing, if the credential's connection is revoked or deleted."""
    with begin_transaction() as session:
        connection = session.get(
            Connection, credential.connection_id, with_for_update={"read": True, "key_share": True}
        )
        if connection is None or connection.revoked_at is not None:
            return False
        session.add(credential)
        return True


def find_credential(model: type[Credential], secret: str) -> Credential | None:
    """Return the credential if it is unexpired and its connection is not revoked."""
    with begin_transaction() as session:
        return session.scalar(
            select(model)
            .join(Connection)
            .where(
                model.secret_hash == hash_secret(secret),
                model.expires_at > get_current_time(),
                Connection.revoked_at.is_(None),
            )
        )


def consume_authorization_code(code: AuthorizationCode) -> None:
    with begin_transaction() as session:
        deleted_hash = session.scalar(
            delete(AuthorizationCode)
            .where(AuthorizationCode.secret_hash == code.secret_hash)
            .returning(AuthorizationCode.secret_hash)
        )
    if deleted_hash is None:
        raise InvalidGrantError("A concurrent request consumed 'code'.")


def mark_refresh_token_rotated(token: RefreshToken) -> None:
    """Start the grace period. A later use of the same token does not extend it."""
    now = get_current_time()
    grace_period = timedelta(seconds=get_oauth_settings().refresh_token_grace_seconds)
    with begin_transaction() as session:
        session.execute(
            update(RefreshToken)
            .where(
                RefreshToken.secret_hash == token.secret_hash, RefreshToken.grace_ends_at.is_(None)
            )
            .values(
                grace_ends_at=now + grace_period,
                expires_at=now + grace_period + REUSE_DETECTION_PERIOD,
            )
        )


def revoke_tokens(connection_id: UUID) -> None:
    """Invalidate every token of a connection, which also removes it from the app's list."""
    with begin_transaction() as session:
        connection = session.get(Connection, connection_id)
    if connection is not None:
        revoke_connection(connection.device_id, connection_id)
