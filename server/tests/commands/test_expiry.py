from datetime import timedelta

import pytest

from bellwren.commands.models import COMMAND_LIFETIME, Command
from bellwren.commands.tasks import expire_commands
from tests.support.actors import build_alarm_state
from tests.support.factories import insert_command, load_row


@pytest.fixture(params=["task has run", "task has not run"])
def pass_deadline(request, frozen_clock):
    def advance_clock():
        frozen_clock.shift(COMMAND_LIFETIME)
        if request.param == "task has run":
            expire_commands()

    return advance_clock


def test_task_fails_only_the_commands_past_their_deadline(frozen_clock, connection):
    old_command = insert_command(connection)
    frozen_clock.shift(1)
    new_command = insert_command(connection)
    frozen_clock.shift(COMMAND_LIFETIME - timedelta(seconds=1))

    expire_commands()

    assert load_row(Command, old_command.id).error == "device_unreachable"
    assert load_row(Command, new_command.id).state == "queued"


def test_expired_create_fails_with_device_unreachable(tools, pending_alarm_id, pass_deadline):
    pass_deadline()

    result = tools.get_alarm_status(pending_alarm_id)

    assert (result["status"], result["reason"]) == ("failed", "device_unreachable")
    assert tools.list_alarms() == [result["alarm"]]


@pytest.mark.usefixtures("pending_alarm_id")
def test_expired_command_is_not_delivered(device_client, pass_deadline):
    pass_deadline()

    assert device_client.pull_commands() == []


def test_expired_update_keeps_the_confirmed_state(tools, set_alarm_id, pass_deadline):
    tools.update_alarm(set_alarm_id, time="09:00")
    pass_deadline()

    result = tools.get_alarm_status(set_alarm_id)

    assert (result["alarm"]["time"], result["reason"]) == ("07:00", "device_unreachable")
    assert result["message"].startswith("The change was not applied")


def test_expired_cancel_keeps_the_alarm_set(tools, set_alarm_id, pass_deadline):
    tools.cancel_alarm(set_alarm_id)
    pass_deadline()

    result = tools.get_alarm_status(set_alarm_id)

    assert result["status"] == "set"
    assert result["message"].startswith("The alarm was not cancelled")


def test_late_confirmation_replaces_the_expiry(tools, device_client, set_alarm_id, pass_deadline):
    tools.update_alarm(set_alarm_id, time="09:00")
    [command] = device_client.pull_commands()
    pass_deadline()

    device_client.confirm_command(command)

    result = tools.get_alarm_status(set_alarm_id)
    assert (result["status"], result["alarm"]["time"], result["reason"]) == ("set", "09:00", None)


def test_snapshot_replaces_the_expiry(tools, device_client, pending_alarm_id, pass_deadline):
    device_client.pull_commands()
    pass_deadline()

    device_client.send_snapshot([build_alarm_state(pending_alarm_id)])

    result = tools.get_alarm_status(pending_alarm_id)
    assert (result["status"], result["reason"]) == ("set", None)


def test_cancel_of_an_expired_delivered_create_waits_for_the_device(
    tools, device_client, pending_alarm_id, pass_deadline
):
    device_client.pull_commands()
    pass_deadline()

    assert tools.cancel_alarm(pending_alarm_id)["status"] == "pending"


def test_cancel_of_an_expired_undelivered_create_is_immediate(
    tools, pending_alarm_id, pass_deadline
):
    pass_deadline()

    assert tools.cancel_alarm(pending_alarm_id)["status"] == "cancelled"


def test_update_of_an_expired_undelivered_create_is_not_found(
    tools, pending_alarm_id, pass_deadline
):
    pass_deadline()

    assert tools.update_alarm(pending_alarm_id, time="08:00")["reason"] == "not_found"


def test_create_that_is_identical_to_an_expired_one_is_queued(tools, device_client, pass_deadline):
    tools.create_alarm(time="07:00", repeat_days=["mon"])
    pass_deadline()

    tools.create_alarm(time="07:00", repeat_days=["mon"])

    assert len(device_client.pull_commands()) == 1
