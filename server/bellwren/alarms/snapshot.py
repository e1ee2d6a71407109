"""Updates the server's copy of a device's alarms from a snapshot."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from bellwren.alarms.models import Alarm
from bellwren.alarms.record import save_alarm, to_column_values, to_inactive, to_record
from bellwren.alarms.schemas import AlarmSnapshot, AlarmState
from bellwren.connections.models import Connection
from bellwren.database import begin_transaction
from bellwren.devices.locking import lock_device

# Bounds the rows, deleted ones included, that a device can add by reporting new ids.
MAX_STORED_ALARMS = 10_000

SELECT_CONNECTION_IDS = select(Connection.id).where(
    Connection.device_id == bindparam("device_id"), Connection.revoked_at.is_(None)
)
SELECT_ALARMS = select(Alarm).where(Alarm.connection_id.in_(bindparam("connection_ids")))
SELECT_UNDELETED_ALARMS = SELECT_ALARMS.where(Alarm.deleted_at.is_(None))


def apply_snapshot(device_id: UUID, snapshot: AlarmSnapshot) -> None:
    with begin_transaction() as session:
        device = lock_device(session, device_id)
        if device is None or snapshot.revision < device.snapshot_revision:
            return
        device.snapshot_revision = snapshot.revision

        connection_ids = session.scalars(SELECT_CONNECTION_IDS, {"device_id": device_id}).all()
        states_by_id = {state.id: state for state in snapshot.alarms}
        for alarm in load_alarms(session, connection_ids, states_by_id.keys()):
            apply_state(session, alarm, states_by_id.pop(alarm.id, None), snapshot.revision)
        restore_purged_alarms(session, connection_ids, states_by_id.values(), snapshot.revision)


def load_alarms(
    session: Session, connection_ids: Sequence[UUID], reported_ids: Collection[UUID]
) -> list[Alarm]:
    """Return the connections' alarms, omitting deleted ones that are not in `reported_ids`."""
    parameters = {"connection_ids": connection_ids}
    alarms = list(session.scalars(SELECT_UNDELETED_ALARMS, parameters))
    if missing_ids := set(reported_ids) - {alarm.id for alarm in alarms}:
        alarms += session.scalars(SELECT_ALARMS.where(Alarm.id.in_(missing_ids)), parameters)
    return alarms


def apply_state(session: Session, alarm: Alarm, state: AlarmState | None, revision: int) -> None:
    if alarm.revision is None:
        # The device may not have received the create yet, so absence is not a deletion.
        if state is not None:
            save_alarm(session, to_record(state), revision)
    elif alarm.revision <= revision:
        stored = to_record(alarm)
        reported = to_record(state) if state else to_inactive(stored, "deleted")
        if reported != stored:
            save_alarm(session, reported, revision)


def restore_purged_alarms(
    session: Session, connection_ids: Sequence[UUID], states: Collection[AlarmState], revision: int
) -> None:
    """Insert the alarms that the device still has after the server purged its copy."""
    rows = [
        {
            **to_column_values(to_record(state)),
            "connection_id": state.connection_id,
            "revision": revision,
        }
        for state in states
        if state.connection_id in connection_ids
    ]
    count_alarms = select(func.count()).where(Alarm.connection_id.in_(connection_ids))
    if rows and session.execute(count_alarms).scalar_one() < MAX_STORED_ALARMS:
        # A conflicting id belongs to a revoked connection or to another device.
        session.execute(insert(Alarm).on_conflict_do_nothing(), rows)
