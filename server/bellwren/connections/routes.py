from uuid import UUID

from apiflask import APIBlueprint

from bellwren.connections import service
from bellwren.connections.schemas import ConnectionList
from bellwren.devices.authentication import get_current_device_id, require_device

blueprint = APIBlueprint("connections", __name__)


@blueprint.get("/connections")
@require_device
@blueprint.output(ConnectionList)
def list_connections() -> ConnectionList:
    """List the connections that are not revoked, oldest first."""
    return ConnectionList(connections=service.list_active_connections(get_current_device_id()))


@blueprint.post("/connections/<uuid:connection_id>/revoke")
@require_device
@blueprint.output({}, status_code=204)
def revoke_connection(connection_id: UUID) -> None:
    """Revoke a connection and fail its unconfirmed commands. Repeating it succeeds."""
    service.revoke_connection(get_current_device_id(), connection_id)
