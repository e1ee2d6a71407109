from apiflask import APIBlueprint

from bellwren.authentication import allow_anonymous
from bellwren.devices import service
from bellwren.devices.authentication import get_current_device_id, require_device
from bellwren.devices.schemas import (
    DeviceCredentials,
    DeviceRegistration,
    DeviceStatus,
    DeviceUpdate,
)
from bellwren.rate_limits import limit_per_address

blueprint = APIBlueprint("devices", __name__)


@blueprint.post("/devices")
@limit_per_address
@allow_anonymous
@blueprint.input(DeviceRegistration)
@blueprint.output(DeviceCredentials, status_code=201)
def register_device(json_data: DeviceRegistration) -> DeviceCredentials:
    """Register a device. The secret is returned only once."""
    return service.register_device(json_data)


@blueprint.patch("/device")
@require_device
@blueprint.input(DeviceUpdate)
@blueprint.output(DeviceStatus)
def update_device(json_data: DeviceUpdate) -> DeviceStatus:
    """Report the time zone and push settings."""
    return service.update_device(get_current_device_id(), json_data)


@blueprint.delete("/data")
@require_device
@blueprint.output({}, status_code=204)
def delete_data() -> None:
    """Delete the device and everything stored for it."""
    service.delete_device(get_current_device_id())
