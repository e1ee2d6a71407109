from uuid import UUID

from apiflask import APIBlueprint

from bellwren.commands.confirmation import apply_confirmation
from bellwren.commands.schemas import CommandConfirmation, CommandList
from bellwren.commands.transitions import deliver_commands
from bellwren.devices.authentication import get_current_device_id, require_device

blueprint = APIBlueprint("commands", __name__)


@blueprint.get("/commands")
@require_device
@blueprint.output(CommandList)
def list_commands() -> CommandList:
    """List every unconfirmed command, oldest first, and mark it as delivered."""
    return deliver_commands(get_current_device_id())


@blueprint.post("/commands/<uuid:command_id>/confirm")
@require_device
@blueprint.input(CommandConfirmation)
@blueprint.output({}, status_code=204)
def confirm_command(command_id: UUID, json_data: CommandConfirmation) -> None:
    """Report a command's result. Repeating it succeeds and changes nothing."""
    apply_confirmation(get_current_device_id(), command_id, json_data)
