import re
from datetime import timedelta

import pytest
from sqlalchemy.exc import OperationalError

from bellwren.oauth.sign_in import service
from tests.oauth.support import (
    decide_pairing,
    enter_code,
    enter_new_code,
    get_heading,
    get_pairing,
    get_redirect_parameters,
    open_sign_in_page,
    register_client,
    start_pairing,
)

WRONG_CODE = "maple otter candle river"


@pytest.fixture
def pairing(client, device):
    return start_pairing(client, device)


@pytest.fixture
def code(pairing):
    return " ".join(pairing["codeWords"])


def test_page_names_the_client_and_redirect_host(client, page_path):
    response = client.get(page_path)

    assert get_heading(response) == "Connect Claude"
    assert "Request from <strong>assistant.test</strong>" in response.text


def test_page_and_app_show_the_same_match_words(client, device, page_path, pairing, code):
    response = enter_code(client, page_path, code)

    expected_words = get_pairing(client, device, pairing)["matchWords"]
    assert re.findall(r"(\w+)</li>", response.text) == expected_words


@pytest.mark.parametrize("separator", ["-", ", ", ""])
def test_code_is_accepted_in_any_case_with_any_separator(client, page_path, code, separator):
    response = enter_code(client, page_path, f" {code.title().replace(' ', separator)}\n")

    assert get_heading(response) == "Check your phone"


def test_code_entry_emits_pairing_changed(client, device, page_path, code, emitted_events):
    enter_code(client, page_path, code)

    assert emitted_events == [("pairing_changed", str(device.id))]


def test_wrong_code_keeps_the_text_and_shows_the_remaining_attempts(client, page_path):
    response = enter_code(client, page_path, WRONG_CODE)

    assert f'value="{WRONG_CODE}"' in response.text
    assert "4 attempts left." in response.text


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("maple otter candle", "Enter exactly four words."),
        ("maple oter candle river", "“oter” isn’t one of Bellwren’s words."),
        (WRONG_CODE, "Those words don’t match."),
    ],
)
def test_wrong_code_message_names_the_cause(client, page_path, text, expected_message):
    assert expected_message in enter_code(client, page_path, text).text


def test_blank_submission_is_not_an_attempt(client, page_path):
    enter_code(client, page_path, "  ")

    assert "4 attempts left." in enter_code(client, page_path, WRONG_CODE).text


@pytest.mark.parametrize(
    ("wrong_code_count", "expected_heading", "expected_state"),
    [(4, "Check your phone", "code_entered"), (5, "Too many attempts", "shown")],
)
def test_fifth_wrong_code_ends_the_sign_in_request(
    client, device, page_path, pairing, code, wrong_code_count, expected_heading, expected_state
):
    for _ in range(wrong_code_count):
        enter_code(client, page_path, WRONG_CODE)

    assert get_heading(enter_code(client, page_path, code)) == expected_heading
    assert get_pairing(client, device, pairing)["state"] == expected_state


def test_code_works_once(client, client_id, page_path, code):
    enter_code(client, page_path, code)

    response = enter_code(client, open_sign_in_page(client, client_id), code)

    assert "Those words don’t match." in response.text


def test_expired_code_is_rejected(client, page_path, code, time_machine):
    time_machine.move_to(timedelta(minutes=10))

    assert "Those words don’t match." in enter_code(client, page_path, code).text


def test_page_expires_with_its_pairing_session(client, page_path, code, time_machine):
    enter_code(client, page_path, code)
    time_machine.move_to(timedelta(minutes=10))

    assert get_heading(client.get(page_path)) == "This sign-in expired"


def test_expired_sign_in_request_does_not_consume_a_code(client, device, page_path, time_machine):
    time_machine.move_to(timedelta(minutes=30))

    pairing = enter_new_code(client, device, page_path)

    assert get_pairing(client, device, pairing)["state"] == "shown"


def test_page_resumes_after_allow_when_the_code_has_expired(
    client, device, page_path, time_machine
):
    time_machine.move_to(timedelta(minutes=29))
    decide_pairing(client, device, enter_new_code(client, device, page_path), "allow")
    time_machine.shift(timedelta(minutes=20))

    assert get_heading(client.get(page_path)) == "You’re connected"
    assert "code" in get_redirect_parameters(client.get(f"{page_path}/continue"))


@pytest.mark.parametrize("suffix", ["", "/state", "/continue"])
def test_only_the_browser_that_entered_the_code_can_continue(
    app, client, device, page_path, suffix
):
    other_browser = app.test_client()
    other_browser.get(page_path)
    decide_pairing(client, device, enter_new_code(client, device, page_path), "allow")

    assert other_browser.get(page_path + suffix).status_code == 403


def test_page_can_move_to_another_browser_before_code_entry(app, page_path, code):
    other_browser = app.test_client()
    other_browser.get(page_path)

    assert get_heading(enter_code(other_browser, page_path, code)) == "Check your phone"


def test_code_entry_requires_the_cookie(app, client, device, page_path, pairing, code):
    response = enter_code(app.test_client(), page_path, code)

    assert get_heading(response) == "Cookies are off"
    assert get_pairing(client, device, pairing)["state"] == "shown"


def test_cookie_is_hidden_from_scripts_and_other_sites(client, page_path):
    cookie = client.get_cookie("browser_secret", "bellwren.test", page_path)

    assert (cookie.secure, cookie.http_only, cookie.same_site) == (True, True, "Lax")


def test_code_entry_is_limited_per_address(client, client_id, page_path, code, override_settings):
    override_settings(address_rate_limit="1/minute")
    enter_code(client, open_sign_in_page(client, client_id), WRONG_CODE)

    response = enter_code(client, page_path, code)

    assert (response.status_code, get_heading(response)) == (429, "One moment")


def test_database_failure_shows_a_page(client, page_path, monkeypatch):
    def raise_operational_error():
        raise OperationalError(None, None, ConnectionError())

    monkeypatch.setattr(service, "begin_transaction", raise_operational_error)

    response = client.get(page_path)

    assert (response.status_code, get_heading(response)) == (503, "Bellwren is unavailable")


def test_client_name_and_entered_text_are_escaped(client):
    markup = '"><img src=x>'
    page_path = open_sign_in_page(client, register_client(client, client_name=markup))

    response = enter_code(client, page_path, markup)

    assert get_heading(response) == "Connect &#34;&gt;&lt;img src=x&gt;"
    assert "<img" not in response.text


def test_page_cannot_be_framed(client, page_path):
    response = client.get(page_path)

    assert response.content_security_policy.frame_ancestors == "'none'"
    assert response.headers["X-Frame-Options"] == "DENY"


def test_page_is_not_cached(client, page_path):
    assert client.get(page_path).cache_control.no_store


def test_policy_does_not_restrict_redirects_after_form_submission(client, page_path):
    assert client.get(page_path).content_security_policy.form_action is None


def test_page_loads_only_its_own_resources(client, page_path):
    response = client.get(page_path)

    urls = re.findall(r'<link [^>]*href="([^"]+)"', response.text)
    assert response.content_security_policy.default_src == "'self'"
    assert {client.get(url, buffered=True).status_code for url in urls} == {200}
