import pytest

from bellwren.commands.models import Command
from bellwren.database import Base
from tests.oauth.support import connect_assistant, obtain_code
from tests.support.factories import count_rows, insert_command, insert_connection, insert_device


@pytest.mark.usefixtures("set_alarm_id")
def test_deletion_leaves_no_row_of_the_device(client, device):
    assistant = connect_assistant(client, device)
    obtain_code(client, device, assistant.client_id)
    tables = Base.metadata.sorted_tables
    assert [table.name for table in tables if count_rows(table) == 0] == []

    assert client.delete("/data", headers=device.headers).status_code == 204

    # A client registration describes the assistant's software and is shared between devices.
    assert [table.name for table in tables if count_rows(table) > 0] == ["oauth_clients"]


def test_deletion_keeps_the_rows_of_other_devices(client, device):
    insert_command(insert_connection(insert_device()))

    client.delete("/data", headers=device.headers)

    assert count_rows(Command) == 1


def test_deleted_device_is_unauthorized(client, device):
    client.delete("/data", headers=device.headers)

    assert client.delete("/data", headers=device.headers).status_code == 401
