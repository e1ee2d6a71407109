from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from bellwren.clock import get_current_time
from bellwren.connections.models import Connection
from bellwren.database import begin_transaction, fetch_rows
from bellwren.devices.models import Device
from bellwren.devices.sockets import emit_device_event

LAST_SEEN_RESOLUTION = timedelta(minutes=1)

SELECT_ACTIVE_CONNECTION = (
    select(Connection.device_id, Connection.last_seen_at, Device.time_zone)
    .join(Device)
    .where(Connection.id == bindparam("connection_id"), Connection.revoked_at.is_(None))
)


@dataclass(frozen=True)
class ActiveConnection:
    id: UUID
    device_id: UUID
    time_zone: ZoneInfo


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


def revoke_connection(device_id: UUID, connection_id: UUID) -> None:
    with begin_transaction() as session:
        session.execute(
            update(Connection)
            .where(Connection.id == connection_id, Connection.device_id == device_id)
            .values(revoked_at=get_current_time())
        )
    emit_device_event(device_id, "connections_changed")
