from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from bellwren.clock import get_current_time
from bellwren.database import Base

Platform = Literal["ios", "android"]
PushEnvironment = Literal["production", "sandbox"]


class Device(Base):
    __tablename__ = "devices"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    secret_hash: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[Platform]
    time_zone: Mapped[str]
    push_token: Mapped[str | None]
    push_environment: Mapped[PushEnvironment] = mapped_column(default="production")
    notifications_allowed: Mapped[bool] = mapped_column(default=False)
    snapshot_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    last_seen_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
