from datetime import timedelta

import pytest

from tests.oauth.support import (
    connect_assistant,
    get_heading,
    open_sign_in_page,
    post_ping,
    refresh_tokens,
    request_authorization,
)


def get_page_heading(client, client_id):
    return get_heading(client.get(open_sign_in_page(client, client_id)))


def test_client_signs_in_and_refreshes_without_registration(client, device, document_server):
    assistant = connect_assistant(client, device, document_server.client_id)

    assert post_ping(client, assistant.access_token).status_code == 200
    assert refresh_tokens(client, assistant).status_code == 200


def test_unsupported_grant_types_in_a_document_are_ignored(client, document_server):
    document_server.document["grant_types"] = [
        "authorization_code",
        "urn:ietf:params:oauth:grant-type:jwt-bearer",
    ]

    assert get_page_heading(client, document_server.client_id) == "Connect Claude"


def test_authentication_method_that_both_sides_list_is_accepted(client, device, document_server):
    document_server.document |= {
        "token_endpoint_auth_method": "private_key_jwt",
        "token_endpoint_auth_methods_supported": ["none", "private_key_jwt"],
    }

    assistant = connect_assistant(client, device, document_server.client_id)

    assert post_ping(client, assistant.access_token).status_code == 200


@pytest.mark.parametrize(("elapsed_minutes", "expected_name"), [(59, "Claude"), (61, "Renamed")])
def test_document_is_cached_for_an_hour(
    client, document_server, time_machine, elapsed_minutes, expected_name
):
    open_sign_in_page(client, document_server.client_id)
    document_server.document["client_name"] = "Renamed"
    time_machine.move_to(timedelta(minutes=elapsed_minutes))

    assert get_page_heading(client, document_server.client_id) == f"Connect {expected_name}"


def test_last_valid_copy_is_used_while_the_document_is_unavailable(
    client, document_server, time_machine
):
    open_sign_in_page(client, document_server.client_id)
    document_server.status_code = 404
    time_machine.move_to(timedelta(days=2))

    assert get_page_heading(client, document_server.client_id) == "Connect Claude"
    assert len(document_server.requested_paths) == 2


@pytest.mark.parametrize(
    "fields",
    [
        {"client_id": "https://other.test/client.json"},
        {"redirect_uris": ["javascript:alert(1)"]},
        {"token_endpoint_auth_method": "private_key_jwt"},
        {"client_name": "a" * 70_000},
    ],
    ids=",".join,
)
def test_invalid_document_is_rejected(client, document_server, fields):
    document_server.document |= fields

    assert request_authorization(client, document_server.client_id).status_code == 400


def test_redirect_is_not_followed(client, document_server):
    document_server.status_code = 302

    assert request_authorization(client, document_server.client_id).status_code == 400
    assert len(document_server.requested_paths) == 1


def test_origin_outside_the_allowlist_is_not_contacted(client, document_server, oauth_settings):
    oauth_settings.client_metadata_origins = []

    assert request_authorization(client, document_server.client_id).status_code == 400
    assert document_server.requested_paths == []


@pytest.mark.parametrize("path", ["", "/", "/a/../client.json", "/a/%2e%2e/b", "/client.json#a"])
def test_malformed_document_url_is_not_fetched(client, document_server, path):
    assert request_authorization(client, document_server.origin + path).status_code == 400
    assert document_server.requested_paths == []
