"""Client metadata rules and Dynamic Client Registration (RFC 7591)."""

from typing import Annotated
from uuid import uuid4

from authlib.oauth2.rfc7591 import InvalidClientMetadataError, InvalidRedirectURIError
from pydantic import AfterValidator, BaseModel, Field, ValidationError

from bellwren.credentials import generate_secret, hash_secret
from bellwren.database import begin_transaction
from bellwren.oauth.metadata import GRANT_TYPES, RESPONSE_TYPES, SCOPE, ClientAuthMethod
from bellwren.oauth.models import OAuthClient
from bellwren.oauth.redirect_uris import MAX_URI_LENGTH, is_allowed_redirect_uri

DEFAULT_CLIENT_NAME = "Assistant"
MAX_CLIENT_NAME_LENGTH = 60
MAX_REDIRECT_URI_COUNT = 20


def validate_redirect_uri(uri: str) -> str:
    if not is_allowed_redirect_uri(uri):
        raise ValueError(
            "expected an HTTPS, HTTP loopback or app URI"
            f" of at most {MAX_URI_LENGTH} characters, without user info or a fragment"
        )
    return uri


def validate_grant_types(grant_types: list[str]) -> list[str]:
    if "authorization_code" not in grant_types:
        raise ValueError("expected a list that includes authorization_code")
    return grant_types


class ClientMetadata(BaseModel):
    """The fields that a registration and a metadata document share. Others are ignored."""

    redirect_uris: list[Annotated[str, AfterValidator(validate_redirect_uri)]] = Field(
        min_length=1, max_length=MAX_REDIRECT_URI_COUNT
    )
    client_name: str | None = None
    grant_types: Annotated[list[str], AfterValidator(validate_grant_types)] | None = None

    @property
    def display_name(self) -> str:
        """`client_name` on one line, without control or bidirectional formatting characters."""
        single_line = " ".join((self.client_name or "").split())
        printable_name = "".join(filter(str.isprintable, single_line))
        return printable_name[:MAX_CLIENT_NAME_LENGTH].strip() or DEFAULT_CLIENT_NAME


class RegistrationRequest(ClientMetadata):
    token_endpoint_auth_method: ClientAuthMethod | None = None


def parse_registration_request(body: bytes) -> RegistrationRequest:
    try:
        return RegistrationRequest.model_validate_json(body)
    except ValidationError as error:
        first_error = error.errors()[0]
        field_name = next(iter(first_error["loc"]), None)
        if field_name is None:
            raise InvalidClientMetadataError("The body must be a JSON object") from error
        description = f"{field_name}: {first_error['msg']}"
        if field_name == "redirect_uris":
            raise InvalidRedirectURIError(description) from error
        raise InvalidClientMetadataError(description) from error


def register_client(registration: RegistrationRequest) -> dict[str, object]:
    """Store a client and return its registration response."""
    auth_method = registration.token_endpoint_auth_method or "client_secret_basic"
    client = OAuthClient(
        id=str(uuid4()), name=registration.display_name, redirect_uris=registration.redirect_uris
    )
    secret_fields: dict[str, object] = {}
    if auth_method != "none":
        client_secret = generate_secret()
        client.secret_hash = hash_secret(client_secret)
        secret_fields = {"client_secret": client_secret, "client_secret_expires_at": 0}
    with begin_transaction() as session:
        session.add(client)
    return {
        "client_id": client.id,
        "client_id_issued_at": int(client.last_used_at.timestamp()),
        "client_name": client.name,
        "redirect_uris": client.redirect_uris,
        "token_endpoint_auth_method": auth_method,
        # Every client may refresh: signing in again creates a connection without the old alarms.
        "grant_types": GRANT_TYPES,
        "response_types": RESPONSE_TYPES,
        "scope": SCOPE,
        **secret_fields,
    }


def find_client(client_id: str) -> OAuthClient | None:
    # PostgreSQL rejects NUL in a text parameter.
    if "\0" in client_id:
        return None
    with begin_transaction() as session:
        return session.get(OAuthClient, client_id)
