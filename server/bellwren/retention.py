"""Deletes devices, connections, alarms and commands after the periods in docs/data.md."""

from datetime import timedelta

from celery import shared_task
from sqlalchemy import ColumnElement, delete, select

from bellwren.alarms.models import Alarm
from bellwren.clock import get_current_time
from bellwren.commands.models import COMMAND_LIFETIME, Command
from bellwren.connections.models import Connection
from bellwren.database import begin_transaction
from bellwren.devices.models import Device

RETENTION_PERIOD = timedelta(days=7)
INACTIVE_DEVICE_RETENTION_PERIOD = timedelta(days=365)
PURGE_INTERVAL_SECONDS = 3600
PURGE_BATCH_SIZE = 1000


@shared_task
def purge_old_rows() -> None:
    now = get_current_time()
    cutoff = now - RETENTION_PERIOD
    has_commands = select(Command.id).where(Command.alarm_id == Alarm.id).exists()

    delete_rows(Command, Command.finished_at < cutoff)
    delete_rows(Alarm, Alarm.deleted_at < cutoff)
    delete_rows(
        Alarm, Alarm.revision.is_(None), Alarm.created_at < cutoff - COMMAND_LIFETIME, ~has_commands
    )
    delete_rows(Connection, Connection.revoked_at < cutoff)
    delete_rows(Device, Device.last_seen_at < now - INACTIVE_DEVICE_RETENTION_PERIOD)


def delete_rows(
    model: type[Alarm | Command | Connection | Device], *conditions: ColumnElement[bool]
) -> None:
    """Delete in batches, so that no transaction holds its locks for long."""
    batch_ids = (
        select(model.id)
        .where(*conditions)
        .limit(PURGE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    delete_batch = delete(model).where(model.id.in_(batch_ids))
    while True:
        with begin_transaction() as session:
            if session.connection().execute(delete_batch).rowcount < PURGE_BATCH_SIZE:
                return
