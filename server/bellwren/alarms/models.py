import datetime as dt
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from bellwren.clock import get_current_time
from bellwren.connections.models import Connection
from bellwren.database import Base

AlarmKind = Literal["wake", "leave", "headsup"]
AlarmStatus = Literal["pending", "set", "failed", "cancelled"]
InactiveReason = Literal["disabled", "elapsed", "deleted"]
DeviceFailReason = Literal[
    "limit_reached", "not_found", "permission_denied", "ring_time_in_past", "scheduler_error"
]
FailReason = Literal[DeviceFailReason, "device_unreachable"]

MAX_LABEL_LENGTH = 60


class Alarm(Base):
    """The last state that the device reported for an assistant's alarm.

    Until the first report, the row holds the requested values and `revision` is null.
    """

    __tablename__ = "alarms"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    connection_id: Mapped[UUID] = mapped_column(ForeignKey(Connection.id, ondelete="CASCADE"))
    hour: Mapped[int] = mapped_column(SmallInteger)
    minute: Mapped[int] = mapped_column(SmallInteger)
    date: Mapped[dt.date | None]
    # 0 is Sunday. Empty for a one-off alarm.
    repeat_days: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger, dimensions=1))
    kind: Mapped[AlarmKind]
    label: Mapped[str]
    enabled: Mapped[bool]
    status: Mapped[AlarmStatus]
    fail_reason: Mapped[FailReason | None]
    inactive_reason: Mapped[InactiveReason | None]
    revision: Mapped[int | None] = mapped_column(BigInteger)
    created_at: Mapped[dt.datetime] = mapped_column(default=get_current_time)
    deleted_at: Mapped[dt.datetime | None]

    __table_args__ = (
        Index(None, "connection_id", "deleted_at"),
        Index(None, "deleted_at", postgresql_where="deleted_at IS NOT NULL"),
        Index(None, "created_at", postgresql_where="revision IS NULL"),
    )
