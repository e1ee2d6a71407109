from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from bellwren.connections.service import revoke_connection
from bellwren.oauth.access_tokens import decode_access_token
from tests.oauth.support import (
    REDIRECT_URI,
    connect_assistant,
    post_ping,
    refresh_tokens,
    register_client,
)


def test_refresh_rotates_the_refresh_token(client, assistant):
    tokens = refresh_tokens(client, assistant).json

    assert tokens["refresh_token"] != assistant.refresh_token
    assert post_ping(client, tokens["access_token"]).status_code == 200


def test_parallel_refreshes_each_get_a_valid_token_pair(client, assistant):
    with ThreadPoolExecutor() as executor:
        token_pairs = list(executor.map(lambda _: refresh_tokens(client, assistant).json, range(4)))

    for tokens in token_pairs:
        assert post_ping(client, tokens["access_token"]).status_code == 200
        response = refresh_tokens(client, assistant, refresh_token=tokens["refresh_token"])
        assert response.status_code == 200


def test_rotated_token_is_reusable_for_an_hour_by_default(client, assistant, time_machine):
    refresh_tokens(client, assistant)
    time_machine.move_to(timedelta(minutes=59))

    assert refresh_tokens(client, assistant).status_code == 200


def test_configured_grace_period_counts_from_the_first_rotation(
    client, assistant, oauth_settings, time_machine
):
    oauth_settings.refresh_token_grace_seconds = 600
    time_machine.move_to(timedelta(days=1), tick=False)
    refresh_tokens(client, assistant)

    time_machine.shift(599)
    assert refresh_tokens(client, assistant).status_code == 200
    time_machine.shift(2)
    assert refresh_tokens(client, assistant).json["error"] == "invalid_grant"


def test_reuse_after_the_grace_period_revokes_the_newer_token(client, assistant, time_machine):
    newer_token = refresh_tokens(client, assistant).json["refresh_token"]
    time_machine.move_to(timedelta(minutes=61))

    refresh_tokens(client, assistant)

    response = refresh_tokens(client, assistant, refresh_token=newer_token)
    assert response.json["error"] == "invalid_grant"


def test_stale_token_of_a_desktop_client_does_not_revoke_the_newer_token(
    client, device, time_machine
):
    client_id = register_client(client, redirect_uris=[REDIRECT_URI, "http://localhost/callback"])
    assistant = connect_assistant(client, device, client_id)
    newer_token = refresh_tokens(client, assistant).json["refresh_token"]
    time_machine.move_to(timedelta(minutes=61))

    assert refresh_tokens(client, assistant).json["error"] == "invalid_grant"
    assert refresh_tokens(client, assistant, refresh_token=newer_token).status_code == 200


def test_refresh_ignores_scopes_that_were_not_granted(client, assistant):
    response = refresh_tokens(client, assistant, scope="alarms offline_access")

    assert response.json["scope"] == "alarms"


def test_refresh_for_another_resource_is_rejected(client, assistant):
    response = refresh_tokens(client, assistant, resource="https://other.test/mcp")

    assert response.json["error"] == "invalid_target"


def test_refresh_token_of_another_client_is_rejected(client, assistant):
    response = refresh_tokens(client, assistant, client_id=register_client(client))

    assert response.json["error"] == "invalid_grant"


def test_refresh_for_a_revoked_connection_returns_invalid_grant(client, device, assistant):
    revoke_connection(device.id, decode_access_token(assistant.access_token).connection_id)

    response = refresh_tokens(client, assistant)

    assert (response.status_code, response.json["error"]) == (400, "invalid_grant")


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(364, 200), (365, 400)])
def test_refresh_token_expires_after_a_year(
    client, assistant, time_machine, elapsed_days, expected_status
):
    time_machine.move_to(timedelta(days=elapsed_days))

    assert refresh_tokens(client, assistant).status_code == expected_status


def test_hosted_assistant_can_refresh_100_times_from_one_address(client, assistant):
    assert {refresh_tokens(client, assistant).status_code for _ in range(100)} == {200}


def test_refresh_above_the_rate_limit_returns_429(client, assistant, oauth_settings):
    oauth_settings.token_rate_limit = "1/minute"
    refresh_tokens(client, assistant)

    assert refresh_tokens(client, assistant).status_code == 429
