from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from bellwren.alarms.models import DeviceFailReason
from bellwren.alarms.schemas import MAX_SNAPSHOT_ALARMS, AlarmState, Revision
from bellwren.commands.models import CommandOperation, CommandPayload
from bellwren.schemas import ApiModel


class Command(ApiModel):
    id: UUID
    connection_id: UUID
    assistant_name: str
    op: CommandOperation
    alarm_id: UUID
    payload: CommandPayload
    requested_at: datetime


class CommandList(ApiModel):
    commands: list[Command]


class CommandConfirmation(ApiModel):
    state: Literal["confirmed", "failed"]
    revision: Revision = Field(description="The revision of the write that applied the command.")
    error: DeviceFailReason | None = None
    limit: int | None = Field(default=None, ge=0, le=MAX_SNAPSHOT_ALARMS)
    alarm: AlarmState | None = None

    @model_validator(mode="after")
    def validate_error(self) -> Self:
        if (self.state == "failed") != (self.error is not None):
            raise ValueError("error must be present exactly when state is failed")
        return self
