"""A sign-in request holds an authorization request until pairing decides it."""

from datetime import timedelta
from urllib.parse import parse_qsl, urlencode
from uuid import UUID

from authlib.oauth2.rfc6749.requests import BasicOAuth2Payload
from flask import Response
from sqlalchemy import update
from sqlalchemy.orm import Session

from bellwren.clock import get_current_time
from bellwren.credentials import hash_secret
from bellwren.database import begin_transaction
from bellwren.devices.sockets import emit_device_event
from bellwren.oauth.client_documents import refresh_client_document
from bellwren.oauth.grants import OAuthRequest
from bellwren.oauth.metadata import get_issuer
from bellwren.oauth.models import OAuthClient, SignInRequest
from bellwren.oauth.redirect_uris import get_redirect_host
from bellwren.oauth.server import authorization_server
from bellwren.oauth.sign_in.errors import (
    InvalidAuthorizationError,
    OtherBrowserError,
    SignInNotFoundError,
)
from bellwren.pairing.service import claim_pairing

SIGN_IN_LIFETIME = timedelta(minutes=30)
MAX_QUERY_LENGTH = 8192


def start_sign_in(request: OAuthRequest) -> SignInRequest:
    """Validate and store an authorization request. Raises OAuth2Error if it is invalid."""
    authorization_query = urlencode(list(request.payload.data.items()))
    if len(authorization_query) > MAX_QUERY_LENGTH:
        raise InvalidAuthorizationError(f"The query exceeds {MAX_QUERY_LENGTH} characters.")
    refresh_client_document(request.payload.client_id or "")
    grant = authorization_server.get_consent_grant(request)
    assert grant.redirect_uri is not None, "get_consent_grant() sets redirect_uri"
    now = get_current_time()
    sign_in = SignInRequest(
        client_id=grant.client.id,
        authorization_query=authorization_query,
        redirect_host=get_redirect_host(grant.redirect_uri),
        expires_at=now + SIGN_IN_LIFETIME,
    )
    with begin_transaction() as session:
        session.execute(
            update(OAuthClient).where(OAuthClient.id == grant.client.id).values(last_used_at=now)
        )
        session.add(sign_in)
    return sign_in


def get_sign_in(sign_in_id: UUID, browser_secret: str) -> SignInRequest:
    with begin_transaction() as session:
        return load_sign_in(session, sign_in_id, browser_secret, for_update=False)


def enter_code(sign_in_id: UUID, browser_secret: str, words: list[str]) -> SignInRequest:
    """Attach the pairing session whose code is `words`, or count a failed attempt."""
    with begin_transaction() as session:
        sign_in = load_sign_in(session, sign_in_id, browser_secret, for_update=True)
        if sign_in.state != "awaiting_code" or not words:
            return sign_in
        pairing = claim_pairing(session, words, sign_in.client.name, sign_in.redirect_host)
        if pairing is None:
            sign_in.failed_attempt_count += 1
            return sign_in
        sign_in.pairing_session = pairing
        sign_in.browser_secret_hash = hash_secret(browser_secret)
        # The request must outlive the pairing session, so that a late Allow can complete.
        sign_in.expires_at = get_current_time() + SIGN_IN_LIFETIME
    emit_device_event(pairing.device_id, "pairing_changed")
    return sign_in


def create_client_redirect(sign_in: SignInRequest) -> Response:
    """Redirect with an authorization code if the user allowed, else with access_denied."""
    request = OAuthRequest("GET", get_issuer())
    request.payload = BasicOAuth2Payload(dict(parse_qsl(sign_in.authorization_query)))
    pairing = sign_in.pairing_session
    connection_id = pairing.connection_id if pairing and sign_in.state == "allowed" else None
    return authorization_server.create_authorization_response(
        request, grant_user=connection_id, grant=authorization_server.get_consent_grant(request)
    )


def load_sign_in(
    session: Session, sign_in_id: UUID, browser_secret: str, *, for_update: bool
) -> SignInRequest:
    sign_in = session.get(SignInRequest, sign_in_id, with_for_update=for_update)
    if sign_in is None:
        raise SignInNotFoundError
    if sign_in.browser_secret_hash not in (None, hash_secret(browser_secret)):
        raise OtherBrowserError
    if sign_in.pairing_session is not None:
        # Wait for an allow that is being committed, instead of reporting `expired` before it.
        session.refresh(sign_in.pairing_session, with_for_update={"read": True})
    return sign_in
