import pytest

from tests.oauth.support import post_registration

JWT_BEARER_GRANT = "urn:ietf:params:oauth:grant-type:jwt-bearer"


def test_public_client_gets_no_secret(client):
    response = post_registration(client, token_endpoint_auth_method="none")

    assert response.status_code == 201
    assert response.json["token_endpoint_auth_method"] == "none"
    assert response.json.keys().isdisjoint({"client_secret", "client_secret_expires_at"})


def test_client_without_a_declared_method_gets_a_secret(client):
    registration = post_registration(client, token_endpoint_auth_method=None).json

    assert registration["token_endpoint_auth_method"] == "client_secret_basic"
    assert registration["client_secret"]
    assert registration["client_secret_expires_at"] == 0


def test_unsupported_grant_types_are_ignored(client):
    response = post_registration(client, grant_types=["authorization_code", JWT_BEARER_GRANT])

    assert response.json["grant_types"] == ["authorization_code", "refresh_token"]


def test_unsupported_scopes_are_ignored(client):
    assert post_registration(client, scope="openid offline_access").json["scope"] == "alarms"


@pytest.mark.parametrize(
    "redirect_uris",
    [
        None,
        [],
        "https://assistant.test/callback",
        [1],
        ["https://assistant.test/"] * 21,
        ["https://assistant.test/" + "a" * 1024],
        ["javascript://assistant.test/%0Aalert(1)"],
        ["JavaScript:alert(1)"],
        ["data:text/html,text"],
        ["http://assistant.test/callback"],
        ["http://localhost.assistant.test/callback"],
        ["https://assistant.test/callback#fragment"],
        ["https://assistant.test@other.test/"],
        ["https://other.test\\.assistant.test/"],
        ["https://assistant.test/\r\nSet-Cookie:a=b"],
        ["https://\N{CYRILLIC SMALL LETTER A}ssistant.test/"],
        ["https://assistant.test:port/"],
        ["https://[/"],
        ["https://assistant..test/"],
        ["https://assistant.test%2eother.test/"],
        [f"https://{'a' * 64}.test/"],
        ["app:////host:port"],
        ["https:///callback"],
        ["/callback"],
    ],
)
def test_invalid_redirect_uris_are_rejected(client, redirect_uris):
    response = post_registration(client, redirect_uris=redirect_uris)

    assert (response.status_code, response.json["error"]) == (400, "invalid_redirect_uri")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("client_name", ["Claude"]),
        ("grant_types", "authorization_code"),
        ("grant_types", ["client_credentials"]),
        ("token_endpoint_auth_method", "private_key_jwt"),
    ],
)
def test_error_names_the_invalid_field(client, field_name, value):
    error = post_registration(client, **{field_name: value}).json

    assert error["error"] == "invalid_client_metadata"
    assert error["error_description"].startswith(field_name)


@pytest.mark.parametrize(
    ("client_name", "expected_name"),
    [
        ("  Le\nChat ", "Le Chat"),
        ("Cla\0ude\N{RIGHT-TO-LEFT OVERRIDE}", "Claude"),
        ("アシスタント ⏰", "アシスタント ⏰"),
        ("a" * 500, "a" * 60),
        ("\N{ZERO WIDTH SPACE}", "Assistant"),
        (None, "Assistant"),
    ],
)
def test_client_name_becomes_one_printable_line(client, client_name, expected_name):
    assert post_registration(client, client_name=client_name).json["client_name"] == expected_name


def test_oversized_body_returns_413(client):
    response = post_registration(client, client_name="a" * 300_000)

    assert (response.status_code, response.json["error"]) == (413, "invalid_request")


def test_hosted_assistant_can_register_100_clients_from_one_address(client):
    assert {post_registration(client).status_code for _ in range(100)} == {201}


def test_registration_above_the_rate_limit_returns_429(client, oauth_settings):
    oauth_settings.registration_rate_limit = "1/minute"
    post_registration(client)

    response = post_registration(client)

    assert (response.status_code, response.json["error"]) == (429, "temporarily_unavailable")
    assert "Retry-After" in response.headers
