"""Client ID Metadata Documents: `client_id` is the URL of the client's own metadata."""

import logging
from datetime import timedelta
from typing import Self
from urllib.parse import unquote

import httpx2
from pydantic import model_validator
from sqlalchemy.dialects.postgresql import insert

from bellwren.clock import get_current_time
from bellwren.database import begin_transaction
from bellwren.oauth.clients import ClientMetadata, find_client
from bellwren.oauth.models import OAuthClient
from bellwren.oauth.redirect_uris import has_allowed_origin, parse_uri

logger = logging.getLogger(__name__)

DOCUMENT_CACHE_LIFETIME = timedelta(hours=1)
FETCH_TIMEOUT_SECONDS = 4
MAX_DOCUMENT_BYTES = 64 * 1024


class ClientDocument(ClientMetadata):
    client_id: str
    token_endpoint_auth_method: str = "none"
    # ChatGPT names private_key_jwt in the singular field and also lists none in this one.
    token_endpoint_auth_methods_supported: tuple[str, ...] = ()

    @model_validator(mode="after")
    def require_public_client(self) -> Self:
        methods = (self.token_endpoint_auth_method, *self.token_endpoint_auth_methods_supported)
        if "none" not in methods:
            raise ValueError("expected none among the token endpoint authentication methods")
        return self


def is_allowed_document_url(url: str) -> bool:
    parts = parse_uri(url)
    return (
        parts is not None
        and has_allowed_origin(url)
        and parts.path not in ("", "/")
        and {".", ".."}.isdisjoint(unquote(parts.path).split("/"))
    )


def fetch_document(url: str) -> ClientDocument:
    body = bytearray()
    # httpx2 follows no redirect by default, so the request cannot leave the allowed origin.
    with httpx2.stream(
        "GET", url, headers={"Accept": "application/json"}, timeout=FETCH_TIMEOUT_SECONDS
    ) as response:
        response.raise_for_status()
        for chunk in response.iter_bytes():
            body += chunk
            if len(body) > MAX_DOCUMENT_BYTES:
                raise ValueError(f"The document exceeds {MAX_DOCUMENT_BYTES} bytes")
    document = ClientDocument.model_validate_json(body)
    if document.client_id != url:
        raise ValueError("client_id differs from the document URL")
    return document


def store_document(document: ClientDocument) -> None:
    columns = {
        "name": document.display_name,
        "redirect_uris": document.redirect_uris,
        "document_fetched_at": get_current_time(),
    }
    with begin_transaction() as session:
        session.execute(
            insert(OAuthClient)
            .values(id=document.client_id, **columns)
            .on_conflict_do_update(index_elements=[OAuthClient.id], set_=columns)
        )


def refresh_client_document(client_id: str) -> None:
    """Store the document at `client_id` if the copy is stale. A failure keeps the stored copy."""
    if not is_allowed_document_url(client_id):
        return
    client = find_client(client_id)
    fetched_at = client.document_fetched_at if client else None
    if fetched_at and get_current_time() - fetched_at < DOCUMENT_CACHE_LIFETIME:
        return
    try:
        document = fetch_document(client_id)
    except (httpx2.HTTPError, ValueError) as error:
        logger.warning("Client metadata document %s is unusable: %s", client_id, error)
    else:
        store_document(document)
