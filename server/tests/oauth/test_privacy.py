import logging
from datetime import timedelta

import pytest
from sqlalchemy import select

from bellwren.database import Base, fetch_rows
from bellwren.oauth.models import AuthorizationCode, OAuthClient, RefreshToken, SignInRequest
from bellwren.oauth.tasks import purge_oauth_records
from bellwren.pairing.tasks import purge_pairing_sessions
from bellwren.pairing.words import WORDS
from tests.oauth.support import (
    decide_pairing,
    enter_code,
    exchange_code,
    get_redirect_parameters,
    obtain_code,
    open_sign_in_page,
    post_pairing,
    post_ping,
    post_registration,
    refresh_tokens,
)

CODE_WORDS = ["maple", "otter", "candle", "lemon"]


def collect_sign_in_secrets(client, device):
    registration = post_registration(client, token_endpoint_auth_method="client_secret_post").json
    client_id, client_secret = registration["client_id"], registration["client_secret"]
    page_path = open_sign_in_page(client, client_id)
    pairing = post_pairing(client, device, [WORDS.index(word) for word in CODE_WORDS]).json
    enter_code(client, page_path, " ".join(CODE_WORDS))
    decide_pairing(client, device, pairing, "allow")
    codes = [get_redirect_parameters(client.get(f"{page_path}/continue"))["code"] for _ in range(2)]
    tokens = exchange_code(client, client_id, codes[0], client_secret=client_secret).json
    post_ping(client, tokens["access_token"])
    cookie = client.get_cookie("browser_secret", "bellwren.test", page_path)
    return [client_secret, cookie.value, *codes, tokens["access_token"], tokens["refresh_token"]]


def get_rows_by_table():
    return {name: fetch_rows(select(table)) for name, table in Base.metadata.tables.items()}


def test_debug_log_has_no_code_word_or_secret(client, device, caplog):
    caplog.set_level(logging.DEBUG)

    secrets = collect_sign_in_secrets(client, device)

    assert [secret for secret in secrets + CODE_WORDS if secret in caplog.text] == []


def test_database_has_no_secret_in_plain_text(client, device):
    secrets = collect_sign_in_secrets(client, device)

    stored_text = str([tuple(row) for rows in get_rows_by_table().values() for row in rows])
    assert [secret for secret in secrets if secret in stored_text] == []


def test_deleting_the_device_leaves_only_the_client(client, device):
    collect_sign_in_secrets(client, device)

    client.delete("/data", headers=device.headers)

    assert [name for name, rows in get_rows_by_table().items() if rows] == ["oauth_clients"]


@pytest.mark.parametrize(
    ("model", "retention"),
    [
        (AuthorizationCode, timedelta(minutes=5)),
        (SignInRequest, timedelta(minutes=30)),
        (OAuthClient, timedelta(days=30)),
    ],
)
def test_purge_deletes_an_unused_record_after_its_retention(
    client, device, client_id, time_machine, model, retention
):
    obtain_code(client, device, client_id)

    time_machine.move_to(retention - timedelta(minutes=1))
    purge_oauth_records()
    assert len(fetch_rows(select(model))) == 1
    time_machine.shift(timedelta(minutes=2))
    purge_oauth_records()
    assert fetch_rows(select(model)) == []


def test_purge_deletes_a_rotated_refresh_token_after_a_week(client, assistant, time_machine):
    refresh_tokens(client, assistant)
    time_machine.move_to(timedelta(days=8))

    purge_oauth_records()

    assert fetch_rows(select(RefreshToken.grace_ends_at)) == [(None,)]


def test_purge_keeps_a_client_that_has_a_refresh_token(client, assistant, time_machine):
    time_machine.move_to(timedelta(days=300))

    purge_oauth_records()

    assert refresh_tokens(client, assistant).status_code == 200


def test_purge_tasks_are_scheduled(app):
    scheduled_names = app.extensions["celery"].conf.beat_schedule.keys()

    assert scheduled_names >= {purge_oauth_records.name, purge_pairing_sessions.name}
