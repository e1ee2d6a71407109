import datetime as dt
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from bellwren.alarms.models import MAX_LABEL_LENGTH, AlarmKind, AlarmStatus, DeviceFailReason
from bellwren.schemas import ApiModel

MAX_SNAPSHOT_ALARMS = 500
MAX_SAFE_JAVASCRIPT_INTEGER = 2**53 - 1

Revision = Annotated[int, Field(ge=0, le=MAX_SAFE_JAVASCRIPT_INTEGER)]
# Time zone conversion overflows near year 1 and year 9999.
AlarmDate = Annotated[dt.date, Field(ge=dt.date(1900, 1, 1), le=dt.date(9000, 1, 1))]
RepeatDays = Annotated[
    list[Annotated[int, Field(ge=0, le=6)]],
    Field(max_length=7, description="0 is Sunday. Empty for a one-off alarm."),
    AfterValidator(lambda days: sorted(set(days))),
]


class AlarmState(ApiModel):
    """An assistant's alarm as the device stores it."""

    id: UUID
    connection_id: UUID | None = None
    hour: int = Field(ge=0, le=23)
    minute: int = Field(ge=0, le=59)
    date: AlarmDate | None
    repeat_days: RepeatDays
    kind: AlarmKind
    # PostgreSQL cannot store NUL.
    label: str = Field(max_length=MAX_LABEL_LENGTH, pattern=r"^[^\x00]*$")
    enabled: bool
    status: AlarmStatus
    fail_reason: DeviceFailReason | None = None
    inactive_reason: Literal["disabled", "elapsed"] | None = None

    @model_validator(mode="after")
    def set_default_inactive_reason(self) -> Self:
        if self.status == "cancelled" and self.inactive_reason is None:
            self.inactive_reason = "disabled"
        return self


class AlarmSnapshot(ApiModel):
    revision: Revision
    alarms: list[AlarmState] = Field(max_length=MAX_SNAPSHOT_ALARMS, fail_fast=True)
