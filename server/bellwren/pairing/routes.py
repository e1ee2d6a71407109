from uuid import UUID

from apiflask import APIBlueprint

from bellwren.devices.authentication import get_current_device_id, require_device
from bellwren.pairing import service
from bellwren.pairing.schemas import PairingRequest, PairingSession
from bellwren.rate_limits import limit_per_address

blueprint = APIBlueprint("pairing", __name__)


@blueprint.post("/pairing")
@limit_per_address
@require_device
@blueprint.input(PairingRequest, arg_name="body")
@blueprint.output(PairingSession, status_code=201)
@blueprint.doc(responses=[409, 429])
def start_pairing(body: PairingRequest) -> PairingSession:
    """Start a pairing session. On 409, draw new word indexes."""
    pairing = service.start_pairing(get_current_device_id(), body.word_indexes)
    return PairingSession.model_validate(pairing)


@blueprint.get("/pairing/<uuid:pairing_id>")
@require_device
@blueprint.output(PairingSession)
def get_pairing(pairing_id: UUID) -> PairingSession:
    """Read a pairing session."""
    return PairingSession.model_validate(service.get_pairing(get_current_device_id(), pairing_id))


@blueprint.post("/pairing/<uuid:pairing_id>/allow")
@require_device
@blueprint.output(PairingSession)
@blueprint.doc(responses=[409])
def allow_pairing(pairing_id: UUID) -> PairingSession:
    """Create a connection for the client that entered the code."""
    return PairingSession.model_validate(service.allow_pairing(get_current_device_id(), pairing_id))


@blueprint.post("/pairing/<uuid:pairing_id>/deny")
@require_device
@blueprint.output(PairingSession)
@blueprint.doc(responses=[409])
def deny_pairing(pairing_id: UUID) -> PairingSession:
    """End a pairing session without a connection."""
    return PairingSession.model_validate(service.deny_pairing(get_current_device_id(), pairing_id))
