"""Turns a create, update or cancel request into a command. The caller holds the device lock.

Each function returns the alarm. Its last unconfirmed command, if any, is the one to wait for.
"""

from uuid import UUID, uuid4

from sqlalchemy import bindparam, func, insert, select
from sqlalchemy.orm import Session

from bellwren.alarms.models import Alarm
from bellwren.alarms.record import AlarmRecord, save_alarm, to_column_values, to_inactive
from bellwren.commands.errors import RequestRejectedError
from bellwren.commands.models import IS_UNCONFIRMED, Command, CommandOperation, CommandPayload
from bellwren.commands.payloads import (
    AlarmRequest,
    build_create_payload,
    build_update_payload,
    to_alarm_values,
)
from bellwren.commands.queries import (
    TrackedAlarm,
    UnconfirmedCommand,
    find_identical_alarm,
    get_tracked_alarm,
)
from bellwren.commands.transitions import fail_commands
from bellwren.connections.service import ActiveConnection
from bellwren.database import execute_statement
from bellwren.settings import get_settings

INSERT_ALARM = insert(Alarm)
INSERT_COMMAND = insert(Command)
COUNT_UNCONFIRMED_COMMANDS = select(func.count()).where(
    Command.connection_id == bindparam("connection_id"), IS_UNCONFIRMED
)


def queue_create(
    session: Session, connection: ActiveConnection, request: AlarmRequest
) -> TrackedAlarm:
    payload = build_create_payload(request, connection.get_device_time())
    alarm = AlarmRecord(id=uuid4(), **to_alarm_values(payload))
    # Some assistants send one request twice.
    if identical_alarm := find_identical_alarm(session, connection.id, alarm):
        return identical_alarm
    execute_statement(session, INSERT_ALARM, connection_id=connection.id, **to_column_values(alarm))
    return queue_command(session, connection, TrackedAlarm(alarm), "create", payload)


def queue_update(
    session: Session, connection: ActiveConnection, alarm_id: UUID, request: AlarmRequest
) -> TrackedAlarm:
    alarm = get_tracked_alarm(session, connection.id, alarm_id)
    is_cancelling = any(command.op == "cancel" for command in alarm.unconfirmed_commands)
    if alarm.stored.is_deleted or is_cancelling:
        raise RequestRejectedError(
            "not_found",
            "That alarm is deleted, or its cancellation is waiting for the phone. "
            "create_alarm sets a new one.",
        )
    if alarm.stored.fail_reason == "device_unreachable" and is_undelivered(session, alarm_id):
        raise RequestRejectedError(
            "not_found", "That alarm never reached the phone. create_alarm sets a new one."
        )
    payload = build_update_payload(
        request, alarm.get_requested_alarm(), connection.get_device_time()
    )
    return queue_command(session, connection, alarm, "update", payload)


def queue_cancel(session: Session, connection: ActiveConnection, alarm_id: UUID) -> TrackedAlarm:
    alarm = get_tracked_alarm(session, connection.id, alarm_id)
    if alarm.stored.is_deleted and not alarm.unconfirmed_commands:
        return alarm
    if not is_undelivered(session, alarm_id):
        return queue_command(session, connection, alarm, "cancel", {})

    fail_commands(session, Command.alarm_id == alarm_id, "alarm_cancelled")
    deleted_alarm = to_inactive(alarm.stored, "deleted")
    save_alarm(session, deleted_alarm, revision=None)
    return TrackedAlarm(deleted_alarm)


def is_undelivered(session: Session, alarm_id: UUID) -> bool:
    """Return True if the device never pulled the alarm's create, so it cannot have the alarm."""
    undelivered_create = select(Command.id).where(
        Command.alarm_id == alarm_id,
        Command.op == "create",
        Command.delivered_at.is_(None),
        Command.state != "confirmed",
    )
    return session.scalar(undelivered_create) is not None


def queue_command(
    session: Session,
    connection: ActiveConnection,
    alarm: TrackedAlarm,
    op: CommandOperation,
    payload: CommandPayload,
) -> TrackedAlarm:
    commands = alarm.unconfirmed_commands
    if commands and (commands[-1].op, commands[-1].payload) == (op, payload):
        return alarm
    # A cancel is always accepted. There is at most one per alarm.
    if op != "cancel":
        check_unconfirmed_count(session, connection.id)

    command = UnconfirmedCommand(uuid4(), op, payload)
    execute_statement(
        session,
        INSERT_COMMAND,
        **vars(command),
        device_id=connection.device_id,
        connection_id=connection.id,
        alarm_id=alarm.stored.id,
    )
    return TrackedAlarm(alarm.stored, [*commands, command])


def check_unconfirmed_count(session: Session, connection_id: UUID) -> None:
    max_count = get_settings().max_unconfirmed_commands
    result = execute_statement(session, COUNT_UNCONFIRMED_COMMANDS, connection_id=connection_id)
    if result.scalar_one() >= max_count:
        raise RequestRejectedError(
            "rate_limited",
            f"The request was not accepted: the phone has yet to confirm {max_count} earlier "
            "ones. It can be sent again after the user opens Bellwren on the phone.",
        )
