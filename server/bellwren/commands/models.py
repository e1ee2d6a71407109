from datetime import datetime, timedelta
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from bellwren.alarms.models import Alarm
from bellwren.clock import get_current_time
from bellwren.connections.models import Connection
from bellwren.database import Base
from bellwren.devices.models import Device

CommandOperation = Literal["create", "update", "cancel"]
CommandState = Literal["queued", "delivered", "confirmed", "failed"]

COMMAND_LIFETIME = timedelta(hours=24)


class Command(Base):
    __tablename__ = "commands"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Request order. Unlike requested_at, it does not depend on the servers' clocks.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    device_id: Mapped[UUID] = mapped_column(ForeignKey(Device.id, ondelete="CASCADE"))
    connection_id: Mapped[UUID] = mapped_column(ForeignKey(Connection.id, ondelete="CASCADE"))
    alarm_id: Mapped[UUID] = mapped_column(ForeignKey(Alarm.id, ondelete="CASCADE"))
    op: Mapped[CommandOperation]
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)
    state: Mapped[CommandState] = mapped_column(default="queued")
    error: Mapped[str | None]
    # The device's alarm limit, when error is limit_reached.
    alarm_limit: Mapped[int | None]
    push_count: Mapped[int] = mapped_column(default=0)
    requested_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Null exactly while state is queued or delivered.
    finished_at: Mapped[datetime | None]

    __table_args__ = (
        Index(None, "device_id", "finished_at"),
        Index(None, "connection_id", "finished_at"),
        Index(None, "alarm_id", "sequence_number"),
        Index(None, "finished_at", "requested_at"),
    )
