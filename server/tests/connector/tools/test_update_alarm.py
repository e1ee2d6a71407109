from datetime import timedelta

import pytest

from tests.support.actors import build_inactive_state


@pytest.fixture
def get_update_payload(tools, device_client):
    def send_update(alarm_id, **arguments):
        tools.update_alarm(alarm_id, **arguments)
        return device_client.pull_commands()[-1]["payload"]

    return send_update


def test_confirmed_update_returns_the_new_values(tools, set_alarm_id, call_with_confirmation):
    result = call_with_confirmation(lambda: tools.update_alarm(set_alarm_id, time="08:15"))

    assert (result["status"], result["alarm"]["time"]) == ("set", "08:15")


def test_unconfirmed_update_says_that_the_old_time_is_in_effect(tools, set_alarm_id):
    result = tools.update_alarm(set_alarm_id, time="08:15")

    assert (result["status"], result["alarm"]["status"]) == ("pending", "pending")
    assert (
        "waiting for the phone. The alarm is unchanged and still set for 07:00" in result["message"]
    )


def test_failed_update_keeps_the_confirmed_state(tools, set_alarm_id, call_with_confirmation):
    result = call_with_confirmation(
        lambda: tools.update_alarm(set_alarm_id, time="08:15"), error="scheduler_error"
    )

    assert (result["status"], result["reason"]) == ("failed", "scheduler_error")
    assert (result["alarm"]["status"], result["alarm"]["time"]) == ("set", "07:00")
    assert "still set for 07:00" in result["message"]


def test_not_found_on_the_device_removes_the_alarm(tools, set_alarm_id, call_with_confirmation):
    result = call_with_confirmation(
        lambda: tools.update_alarm(set_alarm_id, time="08:15"), error="not_found"
    )

    assert result["reason"] == "not_found"
    assert tools.list_alarms() == []


@pytest.mark.parametrize(
    ("arguments", "expected_payload"),
    [
        ({"time": "16:00"}, {"hour": 16, "minute": 0}),
        ({"label": "Gym"}, {"label": "Gym"}),
        ({"label": ""}, {"label": ""}),
        ({"kind": "leave", "time": None, "repeat_days": []}, {"kind": "leave"}),
        ({"enabled": False}, {"enabled": False}),
        ({"enabled": "False"}, {"enabled": False}),
        ({"date": "2027-02-01"}, {"date": "2027-02-01", "repeatDays": []}),
        ({"repeat_days": ["sat"]}, {"date": None, "repeatDays": [6]}),
    ],
)
def test_payload_has_only_the_changed_fields(
    set_alarm_id, get_update_payload, arguments, expected_payload
):
    assert get_update_payload(set_alarm_id, **arguments) == expected_payload


def test_new_time_that_is_past_on_the_alarms_date_moves_to_the_next_day(tools, get_update_payload):
    alarm_id = tools.create_alarm(time="18:00", date="today")["alarm"]["id"]

    payload = get_update_payload(alarm_id, time="09:00")

    assert payload == {"hour": 9, "minute": 0, "date": "2027-01-14", "repeatDays": []}


def test_new_time_keeps_the_repeat_days(tools, get_update_payload):
    alarm_id = tools.create_alarm(time="18:00", repeat_days=["wed"])["alarm"]["id"]

    assert get_update_payload(alarm_id, time="09:00") == {"hour": 9, "minute": 0}


def test_empty_repeat_days_makes_a_repeating_alarm_one_off(tools, get_update_payload):
    alarm_id = tools.create_alarm(time="18:00", repeat_days=["sat"])["alarm"]["id"]

    assert get_update_payload(alarm_id, repeat_days=[]) == {"date": "2027-01-13", "repeatDays": []}


def test_new_date_is_checked_against_the_time_of_an_unconfirmed_update(tools, set_alarm_id):
    assert tools.update_alarm(set_alarm_id, date="today")["reason"] == "ring_time_in_past"
    tools.update_alarm(set_alarm_id, time="20:00")

    result = tools.update_alarm(set_alarm_id, date="today")

    assert result["alarm"]["next_ring_at"] == "2027-01-13T20:00:00+01:00"


@pytest.mark.parametrize("is_reported", [True, False])
def test_rescheduling_an_elapsed_alarm_turns_it_on(
    device_client, set_alarm_id, get_update_payload, frozen_clock, is_reported
):
    frozen_clock.shift(timedelta(days=1))
    if is_reported:
        device_client.send_snapshot([build_inactive_state(set_alarm_id, "elapsed")])

    assert get_update_payload(set_alarm_id, time="20:00") == {
        "hour": 20,
        "minute": 0,
        "enabled": True,
    }


def test_relabelling_an_elapsed_alarm_keeps_it_off(set_alarm_id, get_update_payload, frozen_clock):
    frozen_clock.shift(timedelta(days=1))

    assert get_update_payload(set_alarm_id, label="Done") == {"label": "Done"}


def test_rescheduling_a_disabled_alarm_keeps_it_off_and_says_so(
    tools, device_client, set_alarm_id, call_with_confirmation
):
    device_client.send_snapshot([build_inactive_state(set_alarm_id, "disabled")])

    result = call_with_confirmation(lambda: tools.update_alarm(set_alarm_id, time="08:15"))

    assert (result["status"], result["alarm"]["time"]) == ("cancelled", "08:15")
    assert "is turned off and will not ring" in result["message"]


def test_turning_on_a_past_one_off_moves_it_to_the_next_occurrence(
    tools, set_alarm_id, frozen_clock
):
    frozen_clock.shift(timedelta(days=3))

    assert tools.update_alarm(set_alarm_id, enabled=True)["alarm"]["date"] == "2027-01-17"


def test_unconfirmed_turn_off_says_that_the_alarm_may_still_ring(tools, set_alarm_id):
    result = tools.update_alarm(set_alarm_id, enabled=False)

    assert result["status"] == "pending"
    assert "may still ring" in result["message"]


def test_repeated_update_queues_one_command(tools, device_client, set_alarm_id):
    tools.update_alarm(set_alarm_id, time="08:00")
    tools.update_alarm(set_alarm_id, time="08:00")

    assert len(device_client.pull_commands()) == 1


def test_update_that_repeats_an_overridden_one_is_queued(tools, device_client, set_alarm_id):
    for time in ("08:00", "09:00", "08:00"):
        tools.update_alarm(set_alarm_id, time=time)

    assert [command["payload"]["hour"] for command in device_client.pull_commands()] == [8, 9, 8]


def test_update_without_changes_is_invalid(tools, set_alarm_id):
    assert tools.update_alarm(set_alarm_id)["reason"] == "invalid_arguments"


def test_update_after_a_cancel_is_not_found(tools, set_alarm_id):
    tools.cancel_alarm(set_alarm_id)

    assert tools.update_alarm(set_alarm_id, time="08:00")["reason"] == "not_found"
