from datetime import timedelta

import pytest

from bellwren.clock import get_current_time
from bellwren.commands.models import Command
from bellwren.database import begin_transaction
from bellwren.push.service import repeat_pushes, send_push
from tests.support.factories import insert_command


@pytest.fixture
def pushed_device_ids(monkeypatch):
    device_ids = []
    monkeypatch.setattr(send_push, "delay", device_ids.append)
    return device_ids


def insert_command_with_age(connection, age, **columns):
    return insert_command(connection, requested_at=get_current_time() - age, **columns)


def test_repeats_four_times_with_increasing_delays(connection, pushed_device_ids, time_machine):
    requested_at = insert_command(connection).requested_at
    expected_counts = {1: 0, 3: 1, 19: 1, 21: 2, 119: 2, 121: 3, 479: 3, 481: 4, 1439: 4}

    counts_by_minute = {}
    for minute in expected_counts:
        time_machine.move_to(requested_at + timedelta(minutes=minute))
        repeat_pushes()
        counts_by_minute[minute] = len(pushed_device_ids)

    assert counts_by_minute == expected_counts


def test_missed_repeats_result_in_one_push(device, connection, pushed_device_ids):
    insert_command_with_age(connection, timedelta(hours=3))

    repeat_pushes()
    repeat_pushes()

    assert pushed_device_ids == [device.id]


def test_commands_of_one_device_share_a_push(device, connection, pushed_device_ids):
    insert_command_with_age(connection, timedelta(minutes=3))
    insert_command_with_age(connection, timedelta(minutes=30))

    repeat_pushes()

    assert pushed_device_ids == [device.id]


def test_confirmed_command_is_not_repeated(connection, pushed_device_ids):
    insert_command_with_age(
        connection, timedelta(minutes=3), state="confirmed", finished_at=get_current_time()
    )

    repeat_pushes()

    assert pushed_device_ids == []


def test_expired_command_is_not_repeated(connection, pushed_device_ids):
    insert_command_with_age(connection, timedelta(hours=25))

    repeat_pushes()

    assert pushed_device_ids == []


def test_command_that_a_request_has_locked_is_skipped(connection, pushed_device_ids, start_call):
    command = insert_command_with_age(connection, timedelta(minutes=3))

    with begin_transaction() as session:
        session.get(Command, command.id, with_for_update=True)
        wait_for_task = start_call(repeat_pushes)
        wait_for_task()

    assert pushed_device_ids == []


def test_task_is_in_the_beat_schedule(app):
    assert repeat_pushes.name in app.extensions["celery"].conf.beat_schedule
