from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, DateTime, ForeignKey, Identity, Index, bindparam
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column
from typing_extensions import TypedDict

from bellwren.alarms.models import Alarm, AlarmKind, FailReason
from bellwren.clock import get_current_time
from bellwren.connections.models import Connection
from bellwren.database import Base
from bellwren.devices.models import Device

CommandOperation = Literal["create", "update", "cancel"]
CommandState = Literal["queued", "delivered", "confirmed", "failed"]
CommandError = Literal[FailReason, "alarm_cancelled", "connection_revoked"]

COMMAND_LIFETIME = timedelta(hours=24)


class CommandPayload(TypedDict, total=False):
    """The alarm fields that a command sets. Unchanged fields are absent."""

    hour: int
    minute: int
    date: str | None
    repeat_days: list[int]
    kind: AlarmKind
    label: str
    enabled: bool
    ring_at: str


class Command(Base):
    __tablename__ = "commands"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Request order. Unlike requested_at, it does not depend on the servers' clocks.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    device_id: Mapped[UUID] = mapped_column(ForeignKey(Device.id, ondelete="CASCADE"))
    connection_id: Mapped[UUID] = mapped_column(ForeignKey(Connection.id, ondelete="CASCADE"))
    alarm_id: Mapped[UUID] = mapped_column(ForeignKey(Alarm.id, ondelete="CASCADE"))
    op: Mapped[CommandOperation]
    payload: Mapped[CommandPayload] = mapped_column(JSONB)
    state: Mapped[CommandState] = mapped_column(default="queued")
    error: Mapped[CommandError | None]
    # The device's alarm limit, when error is limit_reached.
    alarm_limit: Mapped[int | None]
    push_count: Mapped[int] = mapped_column(default=0)
    requested_at: Mapped[datetime] = mapped_column(default=get_current_time)
    delivered_at: Mapped[datetime | None]
    # Null exactly while state is queued or delivered.
    finished_at: Mapped[datetime | None]

    __table_args__ = (
        Index(None, "device_id", "finished_at"),
        Index(None, "connection_id", "finished_at"),
        Index(None, "alarm_id", "sequence_number"),
        # The last two serve periodic tasks. Neither can match `finished_at IS NULL`: PostgreSQL
        # would choose it for one device's commands, and then read those of every device.
        Index(None, "state", "requested_at"),
        Index(None, "finished_at", postgresql_where="finished_at IS NOT NULL"),
    )


def get_expiry_cutoff() -> datetime:
    """Return the latest `requested_at` of an expired command."""
    return get_current_time() - COMMAND_LIFETIME


# Queries evaluate expiry themselves, so their results do not depend on the Celery task.
EXPIRY_CUTOFF = bindparam(
    "expiry_cutoff", type_=DateTime(timezone=True), callable_=get_expiry_cutoff
)
IS_UNCONFIRMED = Command.finished_at.is_(None) & (Command.requested_at > EXPIRY_CUTOFF)
# For queries across all devices, which need the index on state.
IS_QUEUED_OR_DELIVERED = Command.state.in_(["queued", "delivered"])
IS_EXPIRED = IS_QUEUED_OR_DELIVERED & (Command.requested_at <= EXPIRY_CUTOFF)
