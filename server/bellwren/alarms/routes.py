from apiflask import APIBlueprint

from bellwren.alarms.schemas import AlarmSnapshot
from bellwren.alarms.snapshot import apply_snapshot
from bellwren.devices.authentication import get_current_device_id, require_device

blueprint = APIBlueprint("alarms", __name__)


@blueprint.put("/alarms")
@require_device
@blueprint.input(AlarmSnapshot)
@blueprint.output({}, status_code=204)
def replace_alarms(json_data: AlarmSnapshot) -> None:
    """Report every alarm that an assistant owns.

    An absent alarm counts as deleted, unless the device has never reported it. State with an
    older revision than the server's, and alarms of revoked or unknown connections, are ignored.
    """
    apply_snapshot(get_current_device_id(), json_data)
