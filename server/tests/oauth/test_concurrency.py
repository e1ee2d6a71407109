from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from sqlalchemy import select, text

from bellwren.connections.models import Connection
from bellwren.connections.service import create_connection
from bellwren.database import begin_transaction, fetch_rows
from bellwren.oauth.models import SignInRequest
from bellwren.pairing import service as pairing_service
from tests.oauth.support import (
    decide_pairing,
    enter_code,
    enter_new_code,
    exchange_code,
    get_heading,
    obtain_code,
    open_sign_in_page,
    start_pairing,
)
from tests.support.waiting import wait_until


def run_concurrently(function, arguments=range(8)):
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))


def wait_until_blocked(future):
    """Wait until the request of `future` waits for a row lock, or finishes without one."""
    select_blocked = text(
        "SELECT pid FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    wait_until(lambda: future.done() or fetch_rows(select_blocked))


def test_allow_that_gets_the_lock_after_expiry_returns_409(client, device, page_path, time_machine):
    pairing = enter_new_code(client, device, page_path)

    with ThreadPoolExecutor() as executor, begin_transaction() as session:
        pairing_service.lock_pairing(session, device.id, pairing["id"])
        allow = executor.submit(decide_pairing, client, device, pairing, "allow")
        wait_until_blocked(allow)
        time_machine.move_to(timedelta(minutes=10))

    assert allow.result().status_code == 409
    assert fetch_rows(select(Connection.id)) == []


def test_page_reports_an_allow_that_commits_after_expiry(
    client, device, page_path, time_machine, monkeypatch
):
    pairing = enter_new_code(client, device, page_path)
    polls = []

    def create_connection_after_expiry(*args):
        time_machine.move_to(timedelta(minutes=10))
        polls.append(executor.submit(client.get, f"{page_path}/state"))
        wait_until_blocked(polls[0])
        return create_connection(*args)

    monkeypatch.setattr(pairing_service, "create_connection", create_connection_after_expiry)
    with ThreadPoolExecutor() as executor:
        decide_pairing(client, device, pairing, "allow")

    assert polls[0].result().json == {"state": "allowed"}


def test_concurrent_allows_create_one_connection(client, device, page_path):
    pairing = enter_new_code(client, device, page_path)

    responses = run_concurrently(lambda _: decide_pairing(client, device, pairing, "allow"))

    assert {response.status_code for response in responses} == {200}
    assert len(fetch_rows(select(Connection.id))) == 1


def test_code_is_accepted_by_one_of_concurrent_sign_in_requests(client, device, client_id):
    code = " ".join(start_pairing(client, device)["codeWords"])
    page_paths = [open_sign_in_page(client, client_id) for _ in range(4)]

    responses = run_concurrently(lambda path: enter_code(client, path, code), page_paths)

    assert [get_heading(response) for response in responses].count("Check your phone") == 1


def test_repeated_submission_of_the_correct_code_shows_match_words(client, device, page_path):
    code = " ".join(start_pairing(client, device)["codeWords"])

    responses = run_concurrently(lambda _: enter_code(client, page_path, code))

    assert {get_heading(response) for response in responses} == {"Check your phone"}


def test_concurrent_wrong_codes_get_five_attempts_in_total(client, page_path):
    run_concurrently(lambda _: enter_code(client, page_path, "wrong"))

    assert fetch_rows(select(SignInRequest.failed_attempt_count)) == [(5,)]


def test_one_of_concurrent_code_exchanges_succeeds(client, device, client_id):
    code = obtain_code(client, device, client_id)

    responses = run_concurrently(lambda _: exchange_code(client, client_id, code))

    assert sorted(response.status_code for response in responses) == [200] + [400] * 7
