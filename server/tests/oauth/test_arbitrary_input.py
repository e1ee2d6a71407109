"""Most tests replace values in a valid request, so that the input passes the earlier checks."""

import base64

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.oauth.strategies import (
    build_replacements,
    header_values,
    malformed_bodies,
    seeded,
    texts,
)
from tests.oauth.support import (
    decide_pairing,
    enter_code,
    enter_new_code,
    exchange_code,
    obtain_code,
    open_sign_in_page,
    post_pairing,
    post_registration,
    refresh_tokens,
    request_authorization,
)
from tests.properties.strategies import json_values

REGISTRATION_FIELDS = ["client_name", "redirect_uris", "grant_types", "token_endpoint_auth_method"]
COMMON_FIELDS = ["client_id", "redirect_uri", "resource", "scope"]
AUTHORIZATION_FIELDS = ["response_type", "state", "code_challenge", "code_challenge_method"]
TOKEN_FIELDS = ["grant_type", "client_secret", "code", "code_verifier", "refresh_token"]

form_values = texts.map(lambda text: text.encode(errors="surrogatepass"))
token_fields = build_replacements(COMMON_FIELDS + TOKEN_FIELDS, form_values | st.none())


@pytest.fixture(autouse=True)
def raise_address_rate_limit(override_settings):
    override_settings(address_rate_limit="100000/minute")


def continue_sign_in(client, device, response):
    """Complete the sign-in if `response` started one, and return the last response."""
    if not (response.location or "").startswith("/sign-in/"):
        return response
    client.get(response.location)
    decide_pairing(client, device, enter_new_code(client, device, response.location), "allow")
    return client.get(f"{response.location}/continue")


@pytest.mark.parametrize("path", ["/oauth/register", "/oauth/token", "/oauth/revoke", "/pairing"])
@seeded
@given(
    body=malformed_bodies,
    content_type=st.sampled_from(
        ["application/json", "application/x-www-form-urlencoded", "multipart/form-data; boundary=a"]
    ),
)
def test_malformed_body_is_a_client_error(client, device, path, body, content_type):
    response = client.post(path, data=body, content_type=content_type, headers=device.headers)

    assert 400 <= response.status_code < 500


@seeded
@given(word_indexes=json_values | st.lists(st.integers(), min_size=4, max_size=4))
def test_pairing_never_returns_5xx(client, device, word_indexes):
    assert post_pairing(client, device, word_indexes).status_code < 500


@seeded
@given(metadata=build_replacements(REGISTRATION_FIELDS, json_values))
def test_registration_never_returns_5xx(client, metadata):
    assert post_registration(client, **metadata).status_code in (201, 400)


@seeded
@given(prefix=st.sampled_from(["https://", "http://localhost", "app:", "app://"]), suffix=texts)
def test_redirect_uri_never_causes_5xx(client, device, prefix, suffix):
    client_id = post_registration(client, redirect_uris=[prefix + suffix]).json.get("client_id")

    response = request_authorization(client, client_id, redirect_uri=None)

    assert continue_sign_in(client, device, response).status_code in (303, 400)


@seeded
@given(parameters=build_replacements(COMMON_FIELDS + AUTHORIZATION_FIELDS, form_values | st.none()))
def test_authorization_never_returns_5xx(client, device, client_id, parameters):
    response = request_authorization(client, client_id, **parameters)

    assert continue_sign_in(client, device, response).status_code in (303, 400)


@seeded
@given(text=form_values)
def test_code_entry_never_returns_5xx(client, client_id, text):
    assert enter_code(client, open_sign_in_page(client, client_id), text).status_code == 200


@seeded
@given(fields=token_fields)
def test_code_exchange_never_returns_5xx(client, device, client_id, fields):
    code = obtain_code(client, device, client_id)

    assert exchange_code(client, client_id, code, **fields).status_code < 500


@seeded
@given(fields=token_fields)
def test_refresh_never_returns_5xx(client, assistant, fields):
    assert refresh_tokens(client, assistant, **fields).status_code < 500


@seeded
@given(fields=build_replacements(["token", "token_type_hint", "client_secret"], form_values))
def test_revocation_never_returns_5xx(client, client_id, fields):
    assert client.post("/oauth/revoke", data={"client_id": client_id} | fields).status_code < 500


@seeded
@given(
    credentials=header_values | form_values.map(lambda raw: base64.b64encode(raw + b":a").decode())
)
def test_invalid_basic_credentials_return_401(client, credentials):
    response = client.post(
        "/oauth/token",
        data={"grant_type": "refresh_token"},
        headers={"Authorization": f"Basic {credentials}"},
    )

    assert response.status_code == 401
