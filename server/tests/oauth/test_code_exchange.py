from datetime import timedelta

import pytest

from tests.oauth.support import (
    RESOURCE,
    exchange_code,
    obtain_code,
    post_ping,
    post_registration,
    register_client,
)


@pytest.fixture
def code(client, device, client_id):
    return obtain_code(client, device, client_id)


@pytest.fixture(params=["client_secret_basic", "client_secret_post"])
def credentials(client, request):
    registration = post_registration(client, token_endpoint_auth_method=request.param).json
    return registration["client_id"], registration["client_secret"]


def test_exchange_returns_a_one_hour_access_token_and_a_refresh_token(client, client_id, code):
    response = exchange_code(client, client_id, code)

    assert response.json.items() >= {"token_type": "Bearer", "expires_in": 3600}.items()
    assert response.json["refresh_token"]
    assert response.cache_control.no_store
    assert post_ping(client, response.json["access_token"]).status_code == 200


def test_offline_access_is_accepted_and_one_scope_is_granted(client, device, client_id):
    code = obtain_code(client, device, client_id, scope="alarms offline_access")

    assert exchange_code(client, client_id, code).json["scope"] == "alarms"


def test_confidential_client_can_use_basic_authentication_with_pkce(client, device, credentials):
    code = obtain_code(client, device, credentials[0])

    assert exchange_code(client, None, code, auth=credentials).status_code == 200


def test_confidential_client_can_send_its_secret_in_the_body(client, device, credentials):
    client_id, client_secret = credentials
    code = obtain_code(client, device, client_id)

    assert exchange_code(client, client_id, code, client_secret=client_secret).status_code == 200


@pytest.mark.parametrize("client_secret", [None, "", "wrong"])
def test_confidential_client_requires_its_secret(client, device, credentials, client_secret):
    code = obtain_code(client, device, credentials[0])

    response = exchange_code(client, credentials[0], code, client_secret=client_secret)

    assert (response.status_code, response.json["error"]) == (401, "invalid_client")


@pytest.mark.parametrize("resource", [None, f"{RESOURCE}/"])
def test_resource_may_be_absent_or_have_a_trailing_slash(client, client_id, code, resource):
    tokens = exchange_code(client, client_id, code, resource=resource).json

    assert post_ping(client, tokens["access_token"]).status_code == 200


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"code": "unknown"}, "invalid_grant"),
        ({"code_verifier": "w" * 43}, "invalid_grant"),
        ({"code_verifier": None}, "invalid_request"),
        ({"redirect_uri": "https://other.test/callback"}, "invalid_grant"),
        ({"resource": "https://other.test/mcp"}, "invalid_target"),
        ({"grant_type": "client_credentials"}, "unsupported_grant_type"),
        ({"client_id": "unknown"}, "invalid_client"),
    ],
    ids=str,
)
def test_invalid_exchange_is_rejected(client, client_id, code, fields, expected_error):
    assert exchange_code(client, client_id, code, **fields).json["error"] == expected_error


def test_code_of_another_client_is_rejected(client, code):
    assert exchange_code(client, register_client(client), code).json["error"] == "invalid_grant"


def test_code_works_once(client, client_id, code):
    exchange_code(client, client_id, code)

    assert exchange_code(client, client_id, code).json["error"] == "invalid_grant"


def test_code_expires_after_5_minutes(client, client_id, code, time_machine):
    time_machine.move_to(timedelta(minutes=5))

    assert exchange_code(client, client_id, code).json["error"] == "invalid_grant"


def test_exchange_works_behind_a_proxy_that_forwards_plain_http(
    app, client, code, client_id, monkeypatch
):
    monkeypatch.setitem(app.config, "PREFERRED_URL_SCHEME", "http")

    response = exchange_code(client, client_id, code)

    assert (response.request.scheme, response.status_code) == ("http", 200)


def test_plain_http_public_url_is_rejected(client, client_id, code, override_settings):
    override_settings(public_url="http://bellwren.test")

    assert exchange_code(client, client_id, code).json["error"] == "insecure_transport"
