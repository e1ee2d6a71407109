import pytest

from bellwren.devices import wake_up
from bellwren.devices.models import Device
from tests.support.factories import load_row


@pytest.fixture
def patch_device(client, device):
    return lambda **fields: client.patch("/device", json=fields, headers=device.headers)


@pytest.fixture
def pushed_device_ids(monkeypatch):
    device_ids = []
    monkeypatch.setattr(wake_up, "is_push_configured", lambda platform: platform == "ios")
    monkeypatch.setattr(wake_up, "enqueue_push", device_ids.append)
    return device_ids


def test_new_time_zone_applies_to_the_next_tool_call(tools, patch_device):
    patch_device(timeZone="Pacific/Auckland")

    result = tools.create_alarm(time="07:00", date="tomorrow")

    assert result["alarm"]["next_ring_at"] == "2027-01-15T07:00:00+13:00"


def test_absent_fields_keep_their_value(patch_device, device):
    patch_device(pushToken="a1", pushEnvironment="sandbox")

    patch_device(notificationsAllowed=True)

    row = load_row(Device, device.id)
    assert (row.push_token, row.push_environment) == ("a1", "sandbox")


def test_null_push_token_removes_the_token(patch_device, device):
    patch_device(pushToken="a1")

    patch_device(pushToken=None)

    assert load_row(Device, device.id).push_token is None


def test_push_token_with_a_path_separator_is_rejected(patch_device):
    assert patch_device(pushToken="a1/../b").status_code == 422


def test_push_is_disabled_without_server_credentials(patch_device):
    assert patch_device(pushToken="a1").json == {"pushEnabled": False}


@pytest.mark.usefixtures("pushed_device_ids")
@pytest.mark.parametrize(("push_token", "expected"), [("a1", True), (None, False)])
def test_push_is_enabled_by_credentials_and_a_token(patch_device, push_token, expected):
    assert patch_device(pushToken=push_token).json == {"pushEnabled": expected}


def test_command_enqueues_a_push(tools, patch_device, device, pushed_device_ids):
    patch_device(pushToken="a1")

    tools.create_alarm(time="07:00")

    assert pushed_device_ids == [device.id]
