from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from bellwren.devices.models import Device

# FOR NO KEY UPDATE does not block inserts that reference the device.
SELECT_DEVICE_FOR_UPDATE = (
    select(Device).where(Device.id == bindparam("device_id")).with_for_update(key_share=True)
)


def lock_device(session: Session, device_id: UUID) -> Device | None:
    """Lock the device's row until the transaction ends. Returns None if it was deleted.

    Each request takes this lock before it changes a device's alarms or commands. That serializes
    the changes, so commands commit in sequence order and no two such requests deadlock.
    """
    return session.scalar(SELECT_DEVICE_FOR_UPDATE, {"device_id": device_id})
