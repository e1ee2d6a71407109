from uuid import UUID

from sqlalchemy import delete

from bellwren.commands.models import Command
from bellwren.commands.transitions import fail_commands
from bellwren.credentials import generate_secret, hash_secret
from bellwren.database import begin_transaction
from bellwren.devices.locking import lock_device
from bellwren.devices.models import Device
from bellwren.devices.schemas import (
    DeviceCredentials,
    DeviceRegistration,
    DeviceStatus,
    DeviceUpdate,
)
from bellwren.devices.wake_up import is_push_enabled
from bellwren.errors import NotFoundError


def register_device(registration: DeviceRegistration) -> DeviceCredentials:
    device_secret = generate_secret()
    device = Device(secret_hash=hash_secret(device_secret), **registration.model_dump())
    with begin_transaction() as session:
        session.add(device)
    return DeviceCredentials(device_id=device.id, device_secret=device_secret)


def update_device(device_id: UUID, changes: DeviceUpdate) -> DeviceStatus:
    with begin_transaction() as session:
        device = lock_device(session, device_id)
        if device is None:
            raise NotFoundError(f"device {device_id} does not exist")
        for name, value in changes.model_dump(exclude_unset=True).items():
            if value is not None or name == "push_token":
                setattr(device, name, value)
    return DeviceStatus(push_enabled=is_push_enabled(device))


def delete_device(device_id: UUID) -> None:
    """Delete the device. Foreign keys cascade to every other row that belongs to it."""
    with begin_transaction() as session:
        lock_device(session, device_id)
        fail_commands(session, Command.device_id == device_id, "connection_revoked")
        session.execute(delete(Device).where(Device.id == device_id))
