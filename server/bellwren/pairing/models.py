from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, ForeignKey, Index, Text, column
from sqlalchemy.orm import Mapped, mapped_column

from bellwren.clock import get_current_time
from bellwren.connections.models import Connection
from bellwren.database import Base
from bellwren.devices.models import Device

PairingState = Literal["shown", "code_entered", "allowed", "denied", "expired"]

OPEN_STATES: tuple[PairingState, ...] = ("shown", "code_entered")
HAS_OPEN_STATE = column("stored_state").in_(OPEN_STATES)


class PairingSession(Base):
    __tablename__ = "pairing_sessions"
    __table_args__ = (
        Index("uq_open_pairing_code_key", "code_key", unique=True, postgresql_where=HAS_OPEN_STATE),
        Index("uq_open_pairing_device", "device_id", unique=True, postgresql_where=HAS_OPEN_STATE),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    device_id: Mapped[UUID] = mapped_column(ForeignKey(Device.id, ondelete="CASCADE"), index=True)
    code_words: Mapped[list[str]] = mapped_column(ARRAY(Text))
    code_key: Mapped[str]
    stored_state: Mapped[PairingState] = mapped_column(default="shown")
    expires_at: Mapped[datetime] = mapped_column(index=True)
    match_words: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
    client_name: Mapped[str | None]
    redirect_host: Mapped[str | None]
    connection_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Connection.id, ondelete="CASCADE"), index=True
    )

    @property
    def state(self) -> PairingState:
        """`stored_state` with expiry evaluated on read, so that it needs no periodic task."""
        if self.stored_state in OPEN_STATES and self.expires_at <= get_current_time():
            return "expired"
        return self.stored_state
