from bellwren.devices.models import Device
from bellwren.devices.sockets import emit_device_event
from bellwren.push.service import enqueue_push, is_push_configured


def is_push_enabled(device: Device) -> bool:
    return device.push_token is not None and is_push_configured(device.platform)


def wake_device(device: Device) -> None:
    """Ask the device to pull. A suspended app's socket can look open, so it also gets a push."""
    emit_device_event(device.id, "commands_changed")
    if is_push_enabled(device):
        enqueue_push(device.id)
