import html
import re
from urllib.parse import parse_qsl, urlsplit

import pytest
from sqlalchemy import select

from bellwren.connections.models import Connection
from bellwren.connections.service import revoke_connection
from bellwren.database import fetch_rows
from tests.oauth.support import (
    ISSUER,
    REDIRECT_URI,
    RESOURCE,
    STATE,
    complete_sign_in,
    decide_pairing,
    enter_new_code,
    get_heading,
    get_pairing,
    get_redirect_parameters,
    open_sign_in_page,
    register_client,
    request_authorization,
)


def assert_error_url(url, expected_error, expected_redirect_uri=REDIRECT_URI):
    parameters = dict(parse_qsl(urlsplit(url).query))
    del parameters["error_description"]
    assert url.startswith(f"{expected_redirect_uri}?")
    assert parameters == {"error": expected_error, "state": STATE, "iss": ISSUER}


def assert_error_redirect(response, expected_error):
    assert_error_url(response.location, expected_error)


def test_allow_redirects_with_code_state_and_issuer(client, device, client_id):
    parameters = get_redirect_parameters(complete_sign_in(client, device, client_id))

    assert parameters == {"code": parameters["code"], "state": STATE, "iss": ISSUER}


def test_deny_redirects_with_access_denied(client, device, client_id):
    assert_error_redirect(complete_sign_in(client, device, client_id, "deny"), "access_denied")


@pytest.mark.parametrize("decision", ["allow", "deny"])
def test_final_redirect_makes_the_browser_use_get(client, device, client_id, decision):
    assert complete_sign_in(client, device, client_id, decision).status_code == 303


def test_cancel_redirects_with_access_denied(client, page_path):
    assert_error_redirect(client.get(f"{page_path}/continue"), "access_denied")


def test_cancel_link_does_not_redirect_a_browser_that_has_not_opened_the_page(app, page_path):
    assert app.test_client().get(f"{page_path}/continue").location == page_path


def test_no_code_is_issued_before_allow(client, device, page_path):
    enter_new_code(client, device, page_path)

    assert client.get(f"{page_path}/continue").location == page_path


def test_no_code_is_issued_for_a_revoked_connection(client, device, page_path):
    decide_pairing(client, device, enter_new_code(client, device, page_path), "allow")
    revoke_connection(device.id, fetch_rows(select(Connection.id))[0].id)

    assert_error_redirect(client.get(f"{page_path}/continue"), "access_denied")


@pytest.mark.parametrize("state", ["a b&c=d+e%20#", "ü\0\r\n⏰", "s" * 3000], ids=len)
def test_state_is_returned_unchanged(client, device, client_id, state):
    redirect = complete_sign_in(client, device, client_id, state=state)

    assert get_redirect_parameters(redirect)["state"] == state


@pytest.mark.parametrize(
    "parameters",
    [
        {"resource": None},
        {"resource": f"{RESOURCE}/"},
        {"scope": None},
        {"scope": "alarms offline_access"},
        {"scope": "openid email"},
        {"state": None},
        {"redirect_uri": None},
        {"prompt": "consent"},
    ],
    ids=str,
)
def test_optional_and_unknown_parameters_are_accepted(client, device, client_id, parameters):
    redirect = complete_sign_in(client, device, client_id, **parameters)

    assert "code" in get_redirect_parameters(redirect)


@pytest.mark.parametrize("auth_method", ["none", "client_secret_basic"])
@pytest.mark.parametrize(
    ("parameters", "expected_error"),
    [
        ({"code_challenge": None, "code_challenge_method": None}, "invalid_request"),
        ({"code_challenge": "short"}, "invalid_request"),
        ({"code_challenge_method": "plain"}, "invalid_request"),
        ({"code_challenge_method": None}, "invalid_request"),
        ({"response_type": "token"}, "unsupported_response_type"),
        ({"resource": "https://other.test/mcp"}, "invalid_target"),
        ({"resource": f"{RESOURCE}//"}, "invalid_target"),
    ],
    ids=str,
)
def test_invalid_request_redirects_to_an_allowed_origin_with_issuer(
    client, oauth_settings, auth_method, parameters, expected_error
):
    oauth_settings.client_metadata_origins = ["https://assistant.test"]
    client_id = register_client(client, token_endpoint_auth_method=auth_method)

    assert_error_redirect(request_authorization(client, client_id, **parameters), expected_error)


def test_invalid_request_redirects_to_a_loopback_uri(client):
    redirect_uri = "http://localhost:8787/callback"
    client_id = register_client(client, redirect_uris=[redirect_uri])

    response = request_authorization(client, client_id, redirect_uri=None, code_challenge="short")

    assert_error_url(response.location, "invalid_request", redirect_uri)


@pytest.mark.parametrize("redirect_uri", [REDIRECT_URI, "other-app://localhost/callback"])
def test_invalid_request_links_to_an_untrusted_uri_without_redirecting(client, redirect_uri):
    client_id = register_client(client, redirect_uris=[redirect_uri])

    response = request_authorization(client, client_id, redirect_uri=None, code_challenge="short")

    assert (response.status_code, response.location) == (400, None)
    [link_url] = re.findall(r'<a [^>]*href="([^"]+)"', response.text)
    assert_error_url(html.unescape(link_url), "invalid_request", redirect_uri)


@pytest.mark.parametrize(
    "parameters",
    [
        {"client_id": None},
        {"client_id": "unknown"},
        {"redirect_uri": "https://other.test/callback"},
        {"redirect_uri": "https://other.test/callback", "response_type": "token"},
        {"redirect_uri": f"{REDIRECT_URI}/extra"},
        {"redirect_uri": "https://assistant.test:8443/callback"},
        {"state": "s" * 9000},
    ],
)
def test_unverifiable_request_shows_an_error_without_redirecting(client, client_id, parameters):
    response = request_authorization(client, client_id, **parameters)

    assert (response.status_code, response.location) == (400, None)
    assert get_heading(response) == "This link doesn’t work"


@pytest.mark.parametrize("host", ["localhost", "127.0.0.1", "[::1]"])
@pytest.mark.parametrize("registered_port", ["", ":33418"])
def test_port_of_a_loopback_redirect_uri_is_ignored(client, device, host, registered_port):
    client_id = register_client(client, redirect_uris=[f"http://{host}{registered_port}/callback"])
    redirect_uri = f"http://{host}:51234/callback"

    redirect = complete_sign_in(client, device, client_id, redirect_uri=redirect_uri)

    assert redirect.location.startswith(f"{redirect_uri}?code=")


@pytest.mark.parametrize(
    "redirect_uri",
    [
        "http://localhost:51234/other",
        "http://127.0.0.1:51234/callback",
        "http://localhost:51234@other.test/callback",
    ],
)
def test_loopback_redirect_uri_must_match_except_for_the_port(client, redirect_uri):
    client_id = register_client(client, redirect_uris=["http://localhost/callback"])

    assert request_authorization(client, client_id, redirect_uri=redirect_uri).status_code == 400


@pytest.mark.parametrize(
    "redirect_uri",
    [
        "https://assistant.test/connector/oauth/a1B2c3",
        "https://assistant.test/callback?tenant=7",
        "cursor://anysphere.cursor-mcp/oauth/callback",
        "test.assistant.app:/callback",
    ],
)
def test_any_registered_redirect_uri_receives_the_code(client, device, redirect_uri):
    client_id = register_client(client, redirect_uris=[REDIRECT_URI, redirect_uri])

    redirect = complete_sign_in(client, device, client_id, redirect_uri=redirect_uri)

    assert redirect.location.startswith(redirect_uri)
    assert "code" in get_redirect_parameters(redirect)


@pytest.mark.parametrize(
    ("redirect_uri", "expected_host"),
    [
        ("https://Assistant.test:8443/callback", "assistant.test"),
        ("http://localhost:8787/callback", "localhost"),
        ("other-app://assistant.test/callback", "other-app://assistant.test"),
    ],
)
def test_app_is_told_the_redirect_host(client, device, redirect_uri, expected_host):
    client_id = register_client(client, redirect_uris=[REDIRECT_URI, redirect_uri])
    page_path = open_sign_in_page(client, client_id, redirect_uri=redirect_uri)

    pairing = enter_new_code(client, device, page_path)

    assert get_pairing(client, device, pairing)["redirectHost"] == expected_host
