from datetime import timedelta
from queue import Queue
from threading import current_thread
from unittest.mock import Mock
from uuid import uuid4

import pytest
from kombu.exceptions import OperationalError

from bellwren.clock import get_current_time
from bellwren.push.gateway import TemporaryPushError
from bellwren.push.service import (
    enqueue_push,
    is_push_configured,
    publish_push_task,
    remove_push_token,
    send_push,
)
from tests.push.factories import get_push_token, insert_device_with_command
from tests.push.mock_gateway import MockResponse


@pytest.mark.parametrize("platform", ["ios", "android"])
def test_push_is_off_by_default(platform):
    assert not is_push_configured(platform)


@pytest.mark.usefixtures("apns")
def test_platforms_are_configured_separately():
    assert is_push_configured("ios")
    assert not is_push_configured("android")


@pytest.mark.parametrize("columns", [{"platform": "android"}, {"push_token": None}])
def test_skips_device_that_no_gateway_reaches(apns, columns):
    send_push(insert_device_with_command(**columns).id)

    assert apns.push_requests == []


def test_skips_deleted_device(apns):
    send_push(uuid4())

    assert apns.push_requests == []


def test_skips_confirmed_command(apns):
    command_columns = {"state": "confirmed", "finished_at": get_current_time()}

    send_push(insert_device_with_command(command_columns).id)

    assert apns.push_requests == []


def test_skips_expired_command(apns):
    command_columns = {"requested_at": get_current_time() - timedelta(hours=24)}

    send_push(insert_device_with_command(command_columns).id)

    assert apns.push_requests == []


def test_retry_delay_doubles(apns, retry_delays):
    apns.responses = [MockResponse(503)] * 3

    send_push.apply([insert_device_with_command().id]).get()

    assert retry_delays == [1, 2, 4]


def test_fails_after_five_attempts(apns):
    apns.responses = [MockResponse(503)] * 10

    with pytest.raises(TemporaryPushError):
        send_push.apply([insert_device_with_command().id]).get()

    assert len(apns.push_requests) == 5


def test_removing_an_invalid_token_keeps_its_replacement():
    device = insert_device_with_command(push_token="replacement")

    remove_push_token(device.id, "invalid")

    assert get_push_token(device) == "replacement"


def test_enqueue_push_publishes_outside_the_calling_thread(monkeypatch):
    publications = Queue()
    monkeypatch.setattr(
        send_push, "apply_async", lambda args, countdown: publications.put((args, current_thread()))
    )
    device_id = uuid4()

    enqueue_push(device_id)

    arguments, thread = publications.get(timeout=30)
    assert arguments == (device_id,)
    assert thread is not current_thread()


def test_broker_error_is_logged_instead_of_raised(monkeypatch, caplog):
    monkeypatch.setattr(send_push, "apply_async", Mock(side_effect=OperationalError("refused")))

    publish_push_task(uuid4())

    assert "refused" in caplog.text
