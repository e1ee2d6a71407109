import pytest

from bellwren.credentials import hash_secret
from bellwren.devices.models import Device
from tests.support.factories import load_row

REGISTRATION = {"platform": "android", "timeZone": "Asia/Kolkata"}


def test_returned_secret_authenticates_the_device(client):
    secret = client.post("/devices", json=REGISTRATION).json["deviceSecret"]

    response = client.get("/commands", headers={"Authorization": f"Bearer {secret}"})

    assert (response.status_code, response.json) == (200, {"commands": []})


def test_secret_is_stored_as_a_hash(client):
    credentials = client.post("/devices", json=REGISTRATION).json

    stored_value = load_row(Device, credentials["deviceId"]).secret_hash

    assert stored_value == hash_secret(credentials["deviceSecret"]) != credentials["deviceSecret"]


def test_unknown_fields_are_ignored(client):
    assert client.post("/devices", json=REGISTRATION | {"model": "Pixel"}).status_code == 201


@pytest.mark.parametrize("time_zone", ["UTC", "GMT", "Asia/Calcutta", "Etc/GMT+5"])
def test_time_zone_aliases_are_accepted(client, time_zone):
    assert client.post("/devices", json=REGISTRATION | {"timeZone": time_zone}).status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [("platform", "web"), ("timeZone", "Mars/Olympus"), ("timeZone", "../UTC"), ("timeZone", "")],
)
def test_invalid_field_is_named_in_the_error(client, field, value):
    response = client.post("/devices", json=REGISTRATION | {field: value})

    assert (response.status_code, response.json["code"]) == (422, "invalid_request")
    assert response.json["message"].startswith(f"{field}: ")
