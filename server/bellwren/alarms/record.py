"""An alarm's state as a plain value, and its conversion from and to the alarms table."""

import datetime as dt
from dataclasses import dataclass, fields, replace
from uuid import UUID

from sqlalchemy import bindparam, update
from sqlalchemy.orm import Session

from bellwren.alarms.models import Alarm, AlarmKind, AlarmStatus, FailReason, InactiveReason
from bellwren.alarms.schemas import AlarmState
from bellwren.clock import get_current_time
from bellwren.database import execute_statement


@dataclass(slots=True)
class AlarmRecord:
    id: UUID
    hour: int
    minute: int
    date: dt.date | None
    repeat_days: list[int]
    kind: AlarmKind
    label: str
    enabled: bool = True
    status: AlarmStatus = "pending"
    fail_reason: FailReason | None = None
    inactive_reason: InactiveReason | None = None

    @property
    def time(self) -> dt.time:
        return dt.time(self.hour, self.minute)

    @property
    def is_deleted(self) -> bool:
        return self.inactive_reason == "deleted"


RECORD_FIELD_NAMES = [field.name for field in fields(AlarmRecord)]
RECORD_COLUMNS = [Alarm.__table__.c[name] for name in RECORD_FIELD_NAMES]

UPDATE_ALARM = update(Alarm).where(Alarm.id == bindparam("alarm_id"))


def to_record(alarm: Alarm | AlarmState) -> AlarmRecord:
    return AlarmRecord(*(getattr(alarm, name) for name in RECORD_FIELD_NAMES))


def to_column_values(alarm: AlarmRecord) -> dict[str, object]:
    return {name: getattr(alarm, name) for name in RECORD_FIELD_NAMES}


def to_inactive(alarm: AlarmRecord, reason: InactiveReason) -> AlarmRecord:
    return replace(
        alarm, enabled=False, status="cancelled", fail_reason=None, inactive_reason=reason
    )


def to_failed(alarm: AlarmRecord, reason: FailReason) -> AlarmRecord:
    return replace(alarm, status="failed", fail_reason=reason)


def save_alarm(session: Session, alarm: AlarmRecord, revision: int | None) -> None:
    deleted_at = get_current_time() if alarm.is_deleted else None
    values = to_column_values(alarm) | {"revision": revision, "deleted_at": deleted_at}
    execute_statement(session, UPDATE_ALARM, alarm_id=alarm.id, **values)
