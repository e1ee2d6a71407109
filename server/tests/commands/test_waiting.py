import pytest

from bellwren.commands.models import Command
from bellwren.connections.service import authenticate_connection
from bellwren.connector.tools import call_tool
from tests.support.factories import count_rows
from tests.support.waiting import wait_until


@pytest.fixture
def get_create_result(tools, start_call):
    """The result of a create that is waiting for the device."""
    get_result = start_call(tools.create_alarm, time="07:00")
    wait_until(lambda: count_rows(Command))
    return get_result


def test_confirmation_ends_the_wait_with_set(get_create_result, device_client):
    device_client.confirm_all_commands()

    assert get_create_result()["status"] == "set"


def test_revoke_ends_the_wait_without_revealing_the_alarm(
    get_create_result, device_client, connection
):
    device_client.revoke_connection(connection)

    result = get_create_result()
    assert (result["status"], result["alarm"]) == ("failed", None)
    assert "disconnected this assistant" in result["message"]


def test_deleting_all_data_ends_the_wait(get_create_result, client, device):
    client.delete("/data", headers=device.headers)

    assert get_create_result()["status"] == "failed"


def test_cancelling_the_queued_create_ends_the_wait(get_create_result, tools):
    tools.cancel_alarm(tools.list_alarms()[0]["id"])

    assert get_create_result()["status"] == "cancelled"


def test_revoke_after_authentication_prevents_the_command(device_client, connection):
    active_connection = authenticate_connection(connection.id)
    device_client.revoke_connection(connection)

    result = call_tool(active_connection, "create_alarm", {"time": "07:00"})

    assert result["isError"]
    assert count_rows(Command) == 0


def test_waiting_calls_hold_no_database_connection(
    app, tools, device_client, start_call, emitted_events
):
    pool = app.extensions["transaction_engine"].pool
    call_count = 3 * pool.size()
    calls = [start_call(tools.create_alarm, time=f"{hour}:00") for hour in range(call_count)]
    wait_until(lambda: len(emitted_events) == call_count)

    held_connection_count = pool.checkedout()
    device_client.confirm_all_commands()

    assert held_connection_count == 0
    assert {get_result()["status"] for get_result in calls} == {"set"}


def test_concurrent_identical_creates_share_one_alarm(
    tools, device_client, start_call, emitted_events
):
    calls = [start_call(tools.create_alarm, time="07:00") for _ in range(10)]
    wait_until(lambda: len(emitted_events) == len(calls))

    device_client.confirm_all_commands()

    assert [get_result()["alarm"] for get_result in calls] == tools.list_alarms() * len(calls)
    assert count_rows(Command) == 1


@pytest.mark.parametrize("_repetition", range(20))
def test_cancel_racing_a_pull_is_immediate_only_if_the_create_was_not_delivered(
    tools, device_client, pending_alarm_id, start_call, override_settings, _repetition
):
    get_commands = start_call(device_client.pull_commands)
    override_settings(confirmation_timeout_seconds=0)

    status = tools.cancel_alarm(pending_alarm_id)["status"]

    assert status == ("pending" if get_commands() else "cancelled")
