from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from bellwren.clock import get_current_time
from bellwren.commands.models import Command
from bellwren.commands.transitions import fail_commands
from bellwren.connections.models import Connection
from bellwren.database import Rows, begin_transaction, fetch_rows
from bellwren.devices.locking import lock_device
from bellwren.devices.models import Device
from bellwren.devices.sockets import emit_device_event
from bellwren.errors import NotFoundError

LAST_SEEN_RESOLUTION = timedelta(minutes=1)

SELECT_ACTIVE_CONNECTION = (
    select(Connection.device_id, Connection.last_seen_at, Device.time_zone)
    .join(Device)
    .where(Connection.id == bindparam("connection_id"), Connection.revoked_at.is_(None))
)
SELECT_DEVICE_CONNECTIONS = (
    select(Connection.id, Connection.assistant_name, Connection.paired_at, Connection.last_seen_at)
    .where(Connection.device_id == bindparam("device_id"), Connection.revoked_at.is_(None))
    .order_by(Connection.paired_at)
)


@dataclass(frozen=True)
class ActiveConnection:
    id: UUID
    device_id: UUID
    time_zone: ZoneInfo

    def get_device_time(self) -> datetime:
        return get_current_time().astimezone(self.time_zone)


def create_connection(session: Session, device_id: UUID, assistant_name: str) -> Connection:
    connection = Connection(device_id=device_id, assistant_name=assistant_name)
    session.add(connection)
    session.flush()
    return connection


def authenticate_connection(connection_id: UUID) -> ActiveConnection | None:
    """Return the connection and record its activity, or None if it is revoked or deleted."""
    rows = fetch_rows(SELECT_ACTIVE_CONNECTION, connection_id=connection_id)
    if not rows:
        return None
    device_id, last_seen_at, time_zone = rows[0]
    now = get_current_time()
    if now - last_seen_at >= LAST_SEEN_RESOLUTION:
        with begin_transaction() as session:
            session.execute(
                update(Connection).where(Connection.id == connection_id).values(last_seen_at=now)
            )
    return ActiveConnection(connection_id, device_id, ZoneInfo(time_zone))


def is_connection_active(session: Session, connection_id: UUID) -> bool:
    return session.scalar(SELECT_ACTIVE_CONNECTION, {"connection_id": connection_id}) is not None


def list_active_connections(device_id: UUID) -> Rows:
    return fetch_rows(SELECT_DEVICE_CONNECTIONS, device_id=device_id)


def revoke_connection(device_id: UUID, connection_id: UUID) -> None:
    """Invalidate the connection's tokens and fail its unconfirmed commands. Idempotent."""
    with begin_transaction() as session:
        lock_device(session, device_id)
        connection = session.get(Connection, connection_id)
        if connection is None or connection.device_id != device_id:
            raise NotFoundError(f"connection {connection_id} does not exist")
        if connection.revoked_at is not None:
            return
        connection.revoked_at = get_current_time()
        fail_commands(session, Command.connection_id == connection_id, "connection_revoked")
    emit_device_event(device_id, "connections_changed")
