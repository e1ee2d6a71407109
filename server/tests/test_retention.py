from datetime import timedelta

import pytest

from bellwren import retention
from bellwren.alarms.models import Alarm
from bellwren.commands.models import COMMAND_LIFETIME, Command
from bellwren.commands.tasks import expire_commands
from bellwren.connections.models import Connection
from bellwren.devices.models import Device
from bellwren.retention import INACTIVE_DEVICE_RETENTION_PERIOD, RETENTION_PERIOD, purge_old_rows
from tests.support.factories import count_rows, insert_device

ONE_SECOND = timedelta(seconds=1)


@pytest.fixture
def purge_after(frozen_clock):
    def run_tasks(duration):
        frozen_clock.shift(duration)
        expire_commands()
        purge_old_rows()

    return run_tasks


def test_expiry_and_purge_are_scheduled(app):
    assert {expire_commands.name, purge_old_rows.name} <= set(
        app.extensions["celery"].conf.beat_schedule
    )


@pytest.mark.usefixtures("set_alarm_id")
def test_finished_command_is_purged_and_its_set_alarm_is_kept(purge_after):
    purge_after(RETENTION_PERIOD + ONE_SECOND)

    assert (count_rows(Command), count_rows(Alarm)) == (0, 1)


def test_cancel_waits_for_the_device_after_the_create_is_purged(tools, set_alarm_id, purge_after):
    purge_after(RETENTION_PERIOD + ONE_SECOND)

    assert tools.cancel_alarm(set_alarm_id)["status"] == "pending"


@pytest.mark.usefixtures("set_alarm_id")
@pytest.mark.parametrize(
    ("age", "expected_count"), [(RETENTION_PERIOD, 1), (RETENTION_PERIOD + ONE_SECOND, 0)]
)
def test_deleted_alarm_is_kept_for_the_retention_period(
    device_client, purge_after, age, expected_count
):
    device_client.send_snapshot([])

    purge_after(age)

    assert count_rows(Alarm) == expected_count


@pytest.mark.usefixtures("pending_alarm_id")
def test_unreported_alarm_is_purged_with_its_last_command(purge_after):
    purge_after(COMMAND_LIFETIME)
    purge_after(RETENTION_PERIOD + ONE_SECOND)

    assert (count_rows(Command), count_rows(Alarm)) == (0, 0)


@pytest.mark.usefixtures("set_alarm_id")
def test_revoked_connection_is_purged_with_its_alarms(device_client, connection, purge_after):
    device_client.revoke_connection(connection)

    purge_after(RETENTION_PERIOD + ONE_SECOND)

    assert (count_rows(Connection), count_rows(Alarm)) == (0, 0)


def test_inactive_devices_are_purged_in_batches(purge_after, monkeypatch):
    monkeypatch.setattr(retention, "PURGE_BATCH_SIZE", 2)
    for _ in range(5):
        insert_device()

    purge_after(INACTIVE_DEVICE_RETENTION_PERIOD + ONE_SECOND)

    assert count_rows(Device) == 0


def test_request_restarts_the_devices_retention_period(purge_after, device_client):
    purge_after(INACTIVE_DEVICE_RETENTION_PERIOD)
    device_client.pull_commands()

    purge_after(INACTIVE_DEVICE_RETENTION_PERIOD)

    assert count_rows(Device) == 1
