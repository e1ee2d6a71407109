from uuid import uuid4

import pytest

from bellwren.alarms import snapshot
from bellwren.alarms.models import Alarm
from tests.support.actors import build_alarm_state, build_inactive_state
from tests.support.factories import (
    count_rows,
    insert_alarm,
    insert_connection,
    insert_device,
    load_row,
)


def test_assistant_sees_the_users_edit(tools, device_client, set_alarm_id):
    device_client.send_snapshot([build_alarm_state(set_alarm_id, hour=8, label="Gym")])

    [alarm] = tools.list_alarms()

    assert (alarm["time"], alarm["label"], alarm["status"]) == ("08:00", "Gym", "set")


@pytest.mark.parametrize("reason", ["disabled", "elapsed"])
def test_inactive_alarm_stays_listed_without_a_ring_time(
    tools, device_client, set_alarm_id, reason
):
    device_client.send_snapshot([build_inactive_state(set_alarm_id, reason)])

    [alarm] = tools.list_alarms()

    assert (alarm["inactive_reason"], alarm["next_ring_at"]) == (reason, None)


def test_cancelled_alarm_without_an_inactive_reason_is_disabled(tools, device_client, set_alarm_id):
    device_client.send_snapshot([build_inactive_state(set_alarm_id, reason=None)])

    assert tools.get_alarm_status(set_alarm_id)["alarm"]["inactive_reason"] == "disabled"


def test_absent_alarm_is_deleted(tools, device_client, set_alarm_id):
    device_client.send_snapshot([])

    assert tools.list_alarms() == []
    assert tools.get_alarm_status(set_alarm_id)["alarm"]["inactive_reason"] == "deleted"


def test_deleted_alarm_reappears_in_a_newer_snapshot(tools, device_client, set_alarm_id):
    device_client.send_snapshot([])

    device_client.send_snapshot([build_alarm_state(set_alarm_id)])

    assert [alarm["status"] for alarm in tools.list_alarms()] == ["set"]


def test_alarm_with_an_unconfirmed_create_is_not_removed(tools, device_client, pending_alarm_id):
    device_client.pull_commands()

    device_client.send_snapshot([])

    assert [alarm["id"] for alarm in tools.list_alarms()] == [pending_alarm_id]


def test_snapshot_older_than_the_last_snapshot_is_ignored(tools, device_client, set_alarm_id):
    device_client.send_snapshot([build_alarm_state(set_alarm_id)], revision=5)

    device_client.send_snapshot([], revision=4)

    assert tools.get_alarm_status(set_alarm_id)["status"] == "set"


def test_snapshot_older_than_a_confirmation_is_ignored(tools, device_client, pending_alarm_id):
    device_client.confirm_all_commands(revision=5)

    device_client.send_snapshot([], revision=4)

    assert tools.get_alarm_status(pending_alarm_id)["status"] == "set"


def test_snapshot_with_a_confirmations_revision_is_applied(tools, device_client, set_alarm_id):
    device_client.send_snapshot([build_alarm_state(set_alarm_id, hour=8)], revision=1)

    assert tools.get_alarm_status(set_alarm_id)["alarm"]["time"] == "08:00"


def test_purged_alarm_is_restored(tools, device_client, connection):
    state = build_alarm_state(uuid4(), connectionId=str(connection.id))

    device_client.send_snapshot([state])

    assert tools.get_alarm_status(state["id"])["status"] == "set"


def test_unknown_alarm_is_ignored_at_max_stored_alarms(device_client, connection, monkeypatch):
    monkeypatch.setattr(snapshot, "MAX_STORED_ALARMS", 1)
    insert_alarm(connection)

    device_client.send_snapshot([build_alarm_state(uuid4(), connectionId=str(connection.id))])

    assert count_rows(Alarm) == 1


def test_alarm_cannot_be_added_to_another_devices_connection(device_client):
    other_connection = insert_connection(insert_device())
    state = build_alarm_state(uuid4(), connectionId=str(other_connection.id))

    assert device_client.send_snapshot([state]).status_code == 204
    assert count_rows(Alarm) == 0


def test_another_devices_alarm_cannot_be_changed(device_client, connection):
    other_alarm = insert_alarm(insert_connection(insert_device()), hour=5)
    state = build_alarm_state(other_alarm.id, connectionId=str(connection.id))

    assert device_client.send_snapshot([state]).status_code == 204
    assert load_row(Alarm, other_alarm.id).hour == 5


def test_revoked_connections_alarm_is_ignored(device_client, connection, set_alarm_id):
    device_client.revoke_connection(connection)
    state = build_alarm_state(set_alarm_id, connectionId=str(connection.id), label="Private")

    assert device_client.send_snapshot([state]).status_code == 204
    assert load_row(Alarm, set_alarm_id).label == ""


@pytest.mark.parametrize(("alarm_count", "expected_status"), [(500, 204), (501, 422)])
def test_snapshot_has_at_most_500_alarms(device_client, connection, alarm_count, expected_status):
    states = [
        build_alarm_state(uuid4(), connectionId=str(connection.id)) for _ in range(alarm_count)
    ]

    assert device_client.send_snapshot(states).status_code == expected_status
