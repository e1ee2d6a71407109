"""Records the result that a device reports for a command."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from bellwren.alarms.models import Alarm
from bellwren.alarms.record import AlarmRecord, save_alarm, to_failed, to_inactive, to_record
from bellwren.clock import get_current_time
from bellwren.commands.completion import publish_after_commit
from bellwren.commands.models import Command
from bellwren.commands.payloads import apply_payload
from bellwren.commands.schemas import CommandConfirmation
from bellwren.database import begin_transaction, execute_statement
from bellwren.devices.locking import lock_device
from bellwren.errors import NotFoundError

SELECT_COMMAND_AND_ALARM = (
    select(Command, Alarm)
    .join(Alarm)
    .where(Command.id == bindparam("command_id"), Command.device_id == bindparam("device_id"))
)
FINISH_COMMAND = update(Command).where(
    Command.id == bindparam("command_id"),
    Command.finished_at.is_(None) | (Command.error == "device_unreachable"),
)


def apply_confirmation(
    device_id: UUID, command_id: UUID, confirmation: CommandConfirmation
) -> None:
    with begin_transaction() as session:
        device = lock_device(session, device_id)
        parameters = {"command_id": command_id, "device_id": device_id}
        row = session.execute(SELECT_COMMAND_AND_ALARM, parameters).first()
        if device is None or row is None:
            raise NotFoundError(f"command {command_id} does not exist")
        command, alarm = row
        if not finish_command(session, command_id, confirmation):
            return
        publish_after_commit(session, [command_id])

        if confirmation.revision >= max(device.snapshot_revision, alarm.revision or 0):
            reported = get_reported_alarm(to_record(alarm), command, confirmation)
            save_alarm(session, reported, confirmation.revision)
        elif alarm.revision is None:
            # A snapshot that was taken after this command did not list the alarm.
            save_alarm(session, to_inactive(to_record(alarm), "deleted"), device.snapshot_revision)


def finish_command(session: Session, command_id: UUID, confirmation: CommandConfirmation) -> bool:
    """Return False if the command already has a result. The device's result replaces an expiry."""
    result = execute_statement(
        session,
        FINISH_COMMAND,
        command_id=command_id,
        state=confirmation.state,
        error=confirmation.error,
        alarm_limit=confirmation.limit,
        finished_at=get_current_time(),
    )
    return result.rowcount == 1


def get_reported_alarm(
    alarm: AlarmRecord, command: Command, confirmation: CommandConfirmation
) -> AlarmRecord:
    """Return `confirmation.alarm`, or derive the same state from the command if it is absent."""
    if confirmation.error == "not_found" or (command.op == "cancel" and not confirmation.error):
        return to_inactive(alarm, "deleted")
    if confirmation.alarm:
        return replace(to_record(confirmation.alarm), id=alarm.id)
    if confirmation.error:
        return to_failed(alarm, confirmation.error) if command.op == "create" else alarm

    changed = apply_payload(alarm, command.payload)
    if changed.enabled:
        return replace(changed, status="set", fail_reason=None, inactive_reason=None)
    return to_inactive(changed, alarm.inactive_reason or "disabled")
