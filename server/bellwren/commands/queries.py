"""Reads a connection's alarms together with their commands."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, case, select
from sqlalchemy.orm import Session

from bellwren.alarms.models import Alarm, FailReason
from bellwren.alarms.record import RECORD_COLUMNS, AlarmRecord, to_column_values, to_failed
from bellwren.commands.errors import AlarmNotFoundError
from bellwren.commands.models import (
    IS_EXPIRED,
    IS_UNCONFIRMED,
    Command,
    CommandError,
    CommandOperation,
    CommandPayload,
)
from bellwren.commands.payloads import apply_payload
from bellwren.database import execute_statement, fetch_rows


@dataclass(frozen=True)
class UnconfirmedCommand:
    id: UUID
    op: CommandOperation
    payload: CommandPayload


@dataclass(slots=True)
class TrackedAlarm:
    stored: AlarmRecord
    unconfirmed_commands: list[UnconfirmedCommand] = field(default_factory=list)

    def get_requested_alarm(self) -> AlarmRecord:
        """Return the alarm with the values that it has once the device applies its commands."""
        alarm = self.stored
        for command in self.unconfirmed_commands:
            alarm = apply_payload(alarm, command.payload)
        return alarm


@dataclass(frozen=True)
class CommandOutcome:
    op: CommandOperation
    is_unconfirmed: bool
    error: CommandError | None
    alarm_limit: int | None
    alarm: AlarmRecord

    @property
    def fail_reason(self) -> FailReason | None:
        """The error, unless the server withdrew the command."""
        if self.error == "alarm_cancelled" or self.error == "connection_revoked":
            return None
        return self.error


SELECT_ALARMS = (
    select(Command.id, Command.op, Command.payload, Alarm.revision, *RECORD_COLUMNS)
    .outerjoin_from(
        Alarm,
        Command,
        # With connection_id, an index finds the unconfirmed commands without the finished ones.
        (Command.connection_id == Alarm.connection_id)
        & (Command.alarm_id == Alarm.id)
        & IS_UNCONFIRMED,
    )
    .where(Alarm.connection_id == bindparam("connection_id"))
    .order_by(Alarm.created_at, Command.sequence_number)
)
SELECT_ALARM_BY_ID = SELECT_ALARMS.where(Alarm.id == bindparam("alarm_id"))
SELECT_UNDELETED_ALARMS = SELECT_ALARMS.where(Alarm.deleted_at.is_(None))
SELECT_ALARMS_BY_VALUES = SELECT_UNDELETED_ALARMS.where(
    Alarm.hour == bindparam("hour"),
    Alarm.minute == bindparam("minute"),
    Alarm.date.is_not_distinct_from(bindparam("date")),
    Alarm.repeat_days == bindparam("repeat_days"),
    Alarm.kind == bindparam("kind"),
    Alarm.label == bindparam("label"),
)

SELECT_OUTCOMES = select(
    Command.op,
    IS_UNCONFIRMED,
    case((IS_EXPIRED, "device_unreachable"), else_=Command.error),
    Command.alarm_limit,
    *RECORD_COLUMNS,
).join_from(Command, Alarm)
SELECT_OUTCOME_BY_ID = SELECT_OUTCOMES.where(Command.id == bindparam("command_id"))
SELECT_LATEST_OUTCOME = (
    SELECT_OUTCOMES.where(Command.alarm_id == bindparam("alarm_id"))
    .order_by(Command.sequence_number.desc())
    .limit(1)
)


def group_alarm_rows(rows: Iterable[Sequence[Any]]) -> list[TrackedAlarm]:
    alarms_by_id: dict[UUID, TrackedAlarm] = {}
    for command_id, op, payload, revision, *values in rows:
        alarm = AlarmRecord(*values)
        # An unreported alarm whose oldest unconfirmed command is not its create has expired.
        if revision is None and op != "create" and not alarm.is_deleted:
            alarm = to_failed(alarm, "device_unreachable")
        tracked = alarms_by_id.setdefault(alarm.id, TrackedAlarm(alarm))
        if command_id is not None:
            tracked.unconfirmed_commands.append(UnconfirmedCommand(command_id, op, payload))
    return list(alarms_by_id.values())


def list_tracked_alarms(connection_id: UUID) -> list[TrackedAlarm]:
    return group_alarm_rows(fetch_rows(SELECT_UNDELETED_ALARMS, connection_id=connection_id))


def get_tracked_alarm(session: Session, connection_id: UUID, alarm_id: UUID) -> TrackedAlarm:
    rows = execute_statement(
        session, SELECT_ALARM_BY_ID, connection_id=connection_id, alarm_id=alarm_id
    )
    alarms = group_alarm_rows(rows)
    if not alarms:
        raise AlarmNotFoundError
    return alarms[0]


def find_identical_alarm(
    session: Session, connection_id: UUID, alarm: AlarmRecord
) -> TrackedAlarm | None:
    """Return a pending or set alarm with the same values and no unconfirmed update or cancel."""
    rows = execute_statement(
        session, SELECT_ALARMS_BY_VALUES, connection_id=connection_id, **to_column_values(alarm)
    )
    for candidate in group_alarm_rows(rows):
        is_unchanged = all(command.op == "create" for command in candidate.unconfirmed_commands)
        if is_unchanged and candidate.stored.status in ("pending", "set"):
            return candidate
    return None


def to_outcome(rows: Sequence[Sequence[Any]]) -> CommandOutcome | None:
    if not rows:
        return None
    op, is_unconfirmed, error, alarm_limit, *values = rows[0]
    return CommandOutcome(op, is_unconfirmed, error, alarm_limit, AlarmRecord(*values))


def find_outcome(command_id: UUID) -> CommandOutcome | None:
    return to_outcome(fetch_rows(SELECT_OUTCOME_BY_ID, command_id=command_id))


def find_latest_outcome(alarm_id: UUID) -> CommandOutcome | None:
    return to_outcome(fetch_rows(SELECT_LATEST_OUTCOME, alarm_id=alarm_id))
