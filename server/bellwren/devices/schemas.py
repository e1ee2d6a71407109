from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from bellwren.devices.models import Platform, PushEnvironment
from bellwren.schemas import ApiModel

TIME_ZONE_NAMES = available_timezones()


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("expected an IANA time zone name, such as Europe/Berlin")
    return name


TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]
# The alphabet of APNs and FCM tokens. An APNs token becomes part of a URL path.
PushToken = Annotated[str, Field(pattern=r"^[A-Za-z0-9_:-]+$", max_length=4096)]


class DeviceRegistration(ApiModel):
    platform: Platform
    time_zone: TimeZoneName


class DeviceCredentials(ApiModel):
    device_id: UUID
    device_secret: str


class DeviceUpdate(ApiModel):
    """Absent fields keep their value. A null `pushToken` removes the token."""

    time_zone: TimeZoneName | None = None
    push_token: PushToken | None = None
    push_environment: PushEnvironment | None = None
    notifications_allowed: bool | None = None


class DeviceStatus(ApiModel):
    push_enabled: bool = Field(
        description="A push token is stored and the server has credentials for its platform."
    )
