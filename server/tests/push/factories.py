from bellwren.database import begin_transaction
from bellwren.devices.models import Device
from tests.support.factories import insert_command, insert_connection, insert_device

PUSH_TOKEN = "a1b2c3d4e5f6"


def insert_device_with_command(command_columns=None, **device_columns):
    device = insert_device(**{"push_token": PUSH_TOKEN} | device_columns)
    insert_command(insert_connection(device), payload={"label": "Dentist"}, **command_columns or {})
    return device


def get_push_token(device):
    with begin_transaction() as session:
        return session.get(Device, device.id).push_token
