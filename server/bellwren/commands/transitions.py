"""State transitions that the server makes. Each one is a conditional UPDATE."""

from operator import attrgetter
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select, update
from sqlalchemy.orm import Session

from bellwren.clock import get_current_time
from bellwren.commands.completion import publish_after_commit
from bellwren.commands.models import IS_UNCONFIRMED, Command, CommandError
from bellwren.commands.schemas import CommandList
from bellwren.connections.models import Connection
from bellwren.database import begin_transaction, execute_statement
from bellwren.devices.locking import lock_device

ASSISTANT_NAME = (
    select(Connection.assistant_name)
    .where(Connection.id == Command.connection_id)
    .label("assistant_name")
)
DELIVER_COMMANDS = (
    update(Command)
    .where(Command.device_id == bindparam("target_device_id"), IS_UNCONFIRMED)
    .values(state="delivered", delivered_at=bindparam("now"))
    .returning(*Command.__table__.c, ASSISTANT_NAME)
)


def deliver_commands(device_id: UUID) -> CommandList:
    with begin_transaction() as session:
        lock_device(session, device_id)
        rows = execute_statement(
            session, DELIVER_COMMANDS, target_device_id=device_id, now=get_current_time()
        )
        return CommandList(commands=sorted(rows, key=attrgetter("sequence_number")))


def fail_commands(session: Session, condition: ColumnElement[bool], error: CommandError) -> None:
    """Fail the unfinished commands that match `condition` and wake their waiting calls."""
    command_ids = session.scalars(
        update(Command)
        .where(condition, Command.finished_at.is_(None))
        .values(state="failed", error=error, finished_at=get_current_time())
        .returning(Command.id)
    ).all()
    publish_after_commit(session, command_ids)
