from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from bellwren.connections.models import Connection
from bellwren.database import fetch_rows
from bellwren.pairing.tasks import purge_pairing_sessions
from bellwren.pairing.words import WORDS
from tests.oauth.support import (
    decide_pairing,
    enter_new_code,
    get_pairing,
    open_sign_in_page,
    post_pairing,
    register_client,
    start_pairing,
)
from tests.support.factories import insert_device

WORD_INDEXES = [0, 1, 1, 2047]
ROUTES = [("GET", ""), ("POST", "/allow"), ("POST", "/deny")]


@pytest.fixture
def entered_pairing(client, device):
    return enter_new_code(client, device, open_sign_in_page(client, register_client(client)))


def get_connections():
    return fetch_rows(select(Connection.device_id, Connection.assistant_name))


def test_start_maps_indexes_to_words_and_expires_in_10_minutes(client, device, time_machine):
    time_machine.move_to(datetime(2027, 1, 9, 12, tzinfo=UTC), tick=False)

    response = post_pairing(client, device, WORD_INDEXES)

    assert response.status_code == 201
    assert response.json == {
        "id": response.json["id"],
        "codeWords": [WORDS[0], WORDS[1], WORDS[1], WORDS[2047]],
        "expiresAt": "2027-01-09T12:10:00Z",
        "state": "shown",
        "matchWords": None,
        "clientName": None,
        "redirectHost": None,
    }


@pytest.mark.parametrize(
    "word_indexes",
    [[1, 2, 3], [1, 2, 3, 4, 5], [1, 2, 3, 2048], [1, 2, 3, -1], [1, 2, 3, True], "1234", None],
)
def test_start_rejects_invalid_word_indexes(client, device, word_indexes):
    error = post_pairing(client, device, word_indexes).json

    assert error["code"] == "invalid_request"
    assert "wordIndexes" in error["message"]


def test_start_replaces_the_open_session_of_the_device(client, device, entered_pairing):
    start_pairing(client, device)

    assert get_pairing(client, device, entered_pairing)["state"] == "expired"


def test_colliding_code_returns_409_and_keeps_the_open_session(client, device):
    post_pairing(client, insert_device(), WORD_INDEXES)
    pairing = start_pairing(client, device)

    assert post_pairing(client, device, WORD_INDEXES).status_code == 409
    assert get_pairing(client, device, pairing)["state"] == "shown"


def test_code_of_an_expired_session_is_reusable(client, device, time_machine):
    post_pairing(client, insert_device(), WORD_INDEXES)
    time_machine.move_to(timedelta(minutes=10))

    assert post_pairing(client, device, WORD_INDEXES).status_code == 201


def test_start_is_limited_per_address(client, device, override_settings):
    override_settings(address_rate_limit="1/minute")
    start_pairing(client, insert_device())

    assert post_pairing(client, device, WORD_INDEXES).status_code == 429


def test_get_includes_the_client_after_code_entry(client, device, entered_pairing):
    pairing = get_pairing(client, device, entered_pairing)

    assert pairing["state"] == "code_entered"
    assert (pairing["clientName"], pairing["redirectHost"]) == ("Claude", "assistant.test")
    assert len(pairing["matchWords"]) == 2


def test_allow_creates_the_connection(client, device, entered_pairing):
    response = decide_pairing(client, device, entered_pairing, "allow")

    assert response.json["state"] == "allowed"
    assert get_connections() == [(device.id, "Claude")]


def test_deny_creates_no_connection(client, device, entered_pairing):
    response = decide_pairing(client, device, entered_pairing, "deny")

    assert response.json["state"] == "denied"
    assert get_connections() == []


@pytest.mark.parametrize(
    ("decision", "expected_events"),
    [("allow", ["pairing_changed", "connections_changed"]), ("deny", ["pairing_changed"])],
)
def test_decision_emits_events(
    client, device, emitted_events, entered_pairing, decision, expected_events
):
    emitted_events.clear()

    decide_pairing(client, device, entered_pairing, decision)

    assert emitted_events == [(event, str(device.id)) for event in expected_events]


@pytest.mark.parametrize(("decision", "connection_count"), [("allow", 1), ("deny", 0)])
def test_repeated_decision_succeeds_after_expiry(
    client, device, entered_pairing, time_machine, decision, connection_count
):
    first_response = decide_pairing(client, device, entered_pairing, decision)
    time_machine.move_to(timedelta(minutes=11))

    assert decide_pairing(client, device, entered_pairing, decision).json == first_response.json
    assert len(get_connections()) == connection_count


@pytest.mark.parametrize(("first", "second"), [("allow", "deny"), ("deny", "allow")])
def test_opposite_decision_returns_409(client, device, entered_pairing, first, second):
    decide_pairing(client, device, entered_pairing, first)

    assert decide_pairing(client, device, entered_pairing, second).status_code == 409


def test_allow_before_code_entry_returns_409(client, device):
    assert decide_pairing(client, device, start_pairing(client, device), "allow").status_code == 409


def test_deny_before_code_entry_ends_the_session(client, device):
    response = decide_pairing(client, device, start_pairing(client, device), "deny")

    assert response.json["state"] == "denied"


@pytest.mark.parametrize("decision", ["allow", "deny"])
def test_decision_at_expiry_returns_409(client, device, entered_pairing, time_machine, decision):
    time_machine.move_to(datetime.fromisoformat(entered_pairing["expiresAt"]))

    assert decide_pairing(client, device, entered_pairing, decision).status_code == 409
    assert get_connections() == []


@pytest.mark.parametrize(("method", "suffix"), ROUTES)
def test_session_of_another_device_returns_404(client, entered_pairing, method, suffix):
    path = f"/pairing/{entered_pairing['id']}{suffix}"

    assert client.open(path, method=method, headers=insert_device().headers).status_code == 404


@pytest.mark.parametrize(("method", "suffix"), ROUTES)
@pytest.mark.parametrize("pairing_id", [uuid4(), "malformed"], ids=["missing", "malformed"])
def test_unknown_session_returns_404(client, device, pairing_id, method, suffix):
    response = client.open(f"/pairing/{pairing_id}{suffix}", method=method, headers=device.headers)

    assert response.status_code == 404


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(69, 200), (71, 404)])
def test_purge_deletes_a_session_one_hour_after_expiry(
    client, device, entered_pairing, time_machine, elapsed_minutes, expected_status
):
    time_machine.move_to(timedelta(minutes=elapsed_minutes))

    purge_pairing_sessions()

    response = client.get(f"/pairing/{entered_pairing['id']}", headers=device.headers)
    assert response.status_code == expected_status
