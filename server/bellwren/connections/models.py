from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from bellwren.clock import get_current_time
from bellwren.database import Base
from bellwren.devices.models import Device


class Connection(Base):
    """An assistant that is paired with a device."""

    __tablename__ = "connections"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    device_id: Mapped[UUID] = mapped_column(ForeignKey(Device.id, ondelete="CASCADE"), index=True)
    assistant_name: Mapped[str]
    paired_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_seen_at: Mapped[datetime] = mapped_column(default=get_current_time)
    revoked_at: Mapped[datetime | None] = mapped_column(index=True)
