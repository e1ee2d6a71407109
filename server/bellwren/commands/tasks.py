from celery import shared_task
from sqlalchemy import select

from bellwren.commands.models import IS_EXPIRED, Command
from bellwren.commands.transitions import fail_commands
from bellwren.database import begin_transaction

EXPIRY_INTERVAL_SECONDS = 60


@shared_task
def expire_commands() -> None:
    """Fail the commands that the device did not confirm within COMMAND_LIFETIME."""
    # This task takes no device lock. Skipping locked rows keeps it from deadlocking with requests.
    expired_ids = select(Command.id).where(IS_EXPIRED).with_for_update(skip_locked=True)
    with begin_transaction() as session:
        fail_commands(session, Command.id.in_(expired_ids), "device_unreachable")
