from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from bellwren.alarms.models import Alarm
from bellwren.commands.models import Command
from bellwren.connections.service import create_connection
from bellwren.credentials import generate_secret, hash_secret
from bellwren.database import begin_transaction, fetch_rows
from bellwren.devices.models import Device


@dataclass
class RegisteredDevice:
    id: UUID
    secret: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.secret}"}


def count_rows(table):
    return fetch_rows(select(func.count()).select_from(table))[0][0]


def load_row(model, row_id):
    with begin_transaction() as session:
        return session.get(model, row_id)


def insert_row(row):
    with begin_transaction() as session:
        session.add(row)
    return row


def insert_device(**columns):
    secret = generate_secret()
    defaults = {"secret_hash": hash_secret(secret), "platform": "ios", "time_zone": "Europe/Berlin"}
    return RegisteredDevice(insert_row(Device(**defaults | columns)).id, secret)


def insert_connection(device, assistant_name="Claude"):
    with begin_transaction() as session:
        return create_connection(session, device.id, assistant_name)


def insert_alarm(connection, **columns):
    defaults = {
        "connection_id": connection.id,
        "hour": 7,
        "minute": 0,
        "repeat_days": [1, 2, 3, 4, 5],
        "kind": "wake",
        "label": "",
        "enabled": True,
        "status": "pending",
    }
    return insert_row(Alarm(**defaults | columns))


def insert_command(connection, **columns):
    defaults = {
        "device_id": connection.device_id,
        "connection_id": connection.id,
        "alarm_id": columns.get("alarm_id") or insert_alarm(connection).id,
        "op": "create",
        "payload": {},
    }
    return insert_row(Command(**defaults | columns))
