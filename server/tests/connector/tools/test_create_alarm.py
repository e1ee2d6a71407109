from datetime import datetime
from unittest.mock import ANY

import pytest

from tests.support.actors import ToolClient, build_alarm_state, build_inactive_state
from tests.support.factories import insert_connection

WEEKDAYS = ["mon", "tue", "wed", "thu", "fri"]


def test_confirmed_create_returns_the_set_alarm(tools, call_with_confirmation):
    result = call_with_confirmation(lambda: tools.create_alarm(time="07:00", repeat_days=WEEKDAYS))

    assert result == {
        "status": "set",
        "message": "The alarm is set on the phone for 07:00 every weekday.",
        "reason": None,
        "alarm": {
            "id": ANY,
            "time": "07:00",
            "date": None,
            "repeat_days": WEEKDAYS,
            "kind": "wake",
            "label": "",
            "enabled": True,
            "status": "set",
            "next_ring_at": "2027-01-14T07:00:00+01:00",
            "inactive_reason": None,
        },
        "device_time": "2027-01-13T14:20:00+01:00",
        "time_zone": "Europe/Berlin",
    }


@pytest.mark.parametrize("phrase", ["waiting for the phone", "not set yet", "Opening Bellwren"])
def test_unconfirmed_create_is_pending_and_says_why(tools, phrase):
    result = tools.create_alarm(time="07:00")

    assert (result["status"], result["alarm"]["status"]) == ("pending", "pending")
    assert phrase in result["message"]


@pytest.mark.parametrize(
    "error", ["limit_reached", "permission_denied", "ring_time_in_past", "scheduler_error"]
)
def test_device_error_fails_the_alarm(tools, call_with_confirmation, error):
    result = call_with_confirmation(lambda: tools.create_alarm(time="07:00"), error=error)

    assert (result["status"], result["reason"]) == ("failed", error)
    assert (result["alarm"]["status"], result["alarm"]["next_ring_at"]) == ("failed", None)


def test_limit_reached_states_the_limit(tools, device_client, pending_alarm_id):
    device_client.confirm_all_commands(error="limit_reached", limit=5)

    assert "limit of 5 active alarms" in tools.get_alarm_status(pending_alarm_id)["message"]


def test_failed_alarm_that_the_user_retried_is_set(tools, device_client, pending_alarm_id):
    device_client.confirm_all_commands(error="permission_denied")

    device_client.send_snapshot([build_alarm_state(pending_alarm_id)])

    result = tools.get_alarm_status(pending_alarm_id)
    assert (result["status"], result["reason"]) == ("set", None)


@pytest.mark.parametrize(
    ("time", "expected_date"),
    [("14:21", "2027-01-13"), ("14:20", "2027-01-14"), ("00:00", "2027-01-14")],
)
def test_omitted_date_is_the_next_occurrence(tools, time, expected_date):
    assert tools.create_alarm(time=time)["alarm"]["date"] == expected_date


@pytest.mark.parametrize("date", ["today", "2027-01-13", "2026-01-14", "0001-01-01"])
def test_explicit_past_date_is_rejected_without_a_command(tools, device_client, date):
    assert tools.create_alarm(time="07:00", date=date)["reason"] == "ring_time_in_past"
    assert device_client.pull_commands() == []


@pytest.mark.parametrize(("time", "expected_kind"), [("10:59", "wake"), ("11:00", "headsup")])
def test_default_kind_depends_on_the_hour(tools, time, expected_kind):
    assert tools.create_alarm(time=time)["alarm"]["kind"] == expected_kind


@pytest.mark.parametrize(
    ("now", "delay_minutes", "expected_ring_time"),
    [
        ("2027-01-13T14:20:00+01:00", 20, "2027-01-13T14:40:00+01:00"),
        ("2027-01-13T14:20:01+01:00", 20, "2027-01-13T14:41:00+01:00"),
        ("2027-01-13T14:20:00+01:00", 1.5, "2027-01-13T14:22:00+01:00"),
        ("2027-01-13T23:50:00+01:00", "20", "2027-01-14T00:10:00+01:00"),
        ("2027-03-28T01:30:00+01:00", 60, "2027-03-28T03:30:00+02:00"),
        ("2027-10-31T01:30:00+02:00", 180, "2027-10-31T03:30:00+01:00"),
    ],
)
def test_delay_is_elapsed_time_rounded_up_to_a_minute(
    tools, device_client, frozen_clock, now, delay_minutes, expected_ring_time
):
    frozen_clock.move_to(datetime.fromisoformat(now))

    result = tools.create_alarm(delay_minutes=delay_minutes)

    assert result["alarm"]["next_ring_at"] == expected_ring_time
    assert device_client.pull_commands()[0]["payload"]["ringAt"] == expected_ring_time


def test_delay_that_would_ring_an_hour_early_is_rejected(tools, frozen_clock):
    frozen_clock.move_to(datetime.fromisoformat("2027-10-31T01:30:00+02:00"))

    result = tools.create_alarm(delay_minutes=120)

    assert result["reason"] == "invalid_arguments"
    assert "daylight saving" in result["message"]


def test_identical_create_returns_the_pending_alarm(tools, device_client, pending_alarm_id):
    assert tools.create_alarm(time="7 am", date="tomorrow")["alarm"]["id"] == pending_alarm_id
    assert len(device_client.pull_commands()) == 1


def test_identical_create_returns_the_set_alarm(tools, set_alarm_id):
    result = tools.create_alarm(time="07:00")

    assert (result["status"], result["alarm"]["id"]) == ("set", set_alarm_id)


def test_identical_repeating_create_returns_the_same_alarm(tools):
    first_result = tools.create_alarm(time="07:00", repeat_days=["mon", "fri"])

    assert tools.create_alarm(time="07:00", repeat_days=["fri", "mon"]) == first_result


@pytest.mark.parametrize(
    "difference", [{"label": "Pills"}, {"kind": "leave"}, {"date": "2027-01-15"}, {"time": "07:01"}]
)
def test_different_create_adds_an_alarm(tools, set_alarm_id, difference):
    assert tools.create_alarm(**{"time": "07:00"} | difference)["alarm"]["id"] != set_alarm_id


def test_create_does_not_reuse_an_alarm_that_is_being_cancelled(tools, set_alarm_id):
    tools.cancel_alarm(set_alarm_id)

    assert tools.create_alarm(time="07:00")["alarm"]["id"] != set_alarm_id


def test_create_does_not_reuse_an_alarm_that_is_off(tools, device_client, set_alarm_id):
    device_client.send_snapshot([build_inactive_state(set_alarm_id, "disabled")])

    assert tools.create_alarm(time="07:00")["alarm"]["id"] != set_alarm_id


def test_create_does_not_reuse_another_connections_alarm(app, set_alarm_id, device):
    other_tools = ToolClient(app, insert_connection(device))

    assert other_tools.create_alarm(time="07:00")["alarm"]["id"] != set_alarm_id
