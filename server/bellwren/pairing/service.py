from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from bellwren.clock import get_current_time
from bellwren.connections.service import create_connection
from bellwren.database import begin_transaction
from bellwren.devices.locking import lock_device
from bellwren.devices.sockets import emit_device_event
from bellwren.errors import ConflictError, NotFoundError
from bellwren.pairing.models import HAS_OPEN_STATE, OPEN_STATES, PairingSession
from bellwren.pairing.words import WORDS, build_code_key, draw_match_words

PAIRING_LIFETIME = timedelta(minutes=10)


def start_pairing(device_id: UUID, word_indexes: Sequence[int]) -> PairingSession:
    """Create a pairing session that replaces the device's open one."""
    code_words = [WORDS[index] for index in word_indexes]
    code_key = build_code_key(code_words)
    now = get_current_time()
    has_expired_code = and_(PairingSession.code_key == code_key, PairingSession.expires_at <= now)
    with begin_transaction() as session:
        if lock_device(session, device_id) is None:
            raise NotFoundError(f"device {device_id} does not exist")
        session.execute(
            update(PairingSession)
            .where(HAS_OPEN_STATE, or_(PairingSession.device_id == device_id, has_expired_code))
            .values(stored_state="expired")
        )
        pairing = session.scalar(
            insert(PairingSession)
            .values(
                device_id=device_id,
                code_words=code_words,
                code_key=code_key,
                expires_at=now + PAIRING_LIFETIME,
            )
            .on_conflict_do_nothing()
            .returning(PairingSession)
        )
        if pairing is None:
            raise ConflictError("wordIndexes collides with an open pairing session")
        return pairing


def get_pairing(device_id: UUID, pairing_id: UUID) -> PairingSession:
    with begin_transaction() as session:
        return lock_pairing(session, device_id, pairing_id)


def claim_pairing(
    session: Session, words: Sequence[str], client_name: str, redirect_host: str
) -> PairingSession | None:
    """Consume the code `words`. Return None unless an unexpired pairing session shows it."""
    return session.scalar(
        update(PairingSession)
        .where(
            PairingSession.code_key == build_code_key(words),
            PairingSession.stored_state == "shown",
            PairingSession.expires_at > get_current_time(),
        )
        .values(
            stored_state="code_entered",
            match_words=draw_match_words(words),
            client_name=client_name,
            redirect_host=redirect_host,
        )
        .returning(PairingSession)
    )


def allow_pairing(device_id: UUID, pairing_id: UUID) -> PairingSession:
    with begin_transaction() as session:
        # Deleting the device locks these two rows in this order; the reverse could deadlock.
        lock_device(session, device_id)
        pairing = lock_pairing(session, device_id, pairing_id)
        if pairing.state == "allowed":
            return pairing
        if pairing.state != "code_entered":
            raise ConflictError(f"allow requires state code_entered, got {pairing.state}")
        assert pairing.client_name is not None, "claim_pairing() sets client_name"
        pairing.connection_id = create_connection(session, device_id, pairing.client_name).id
        pairing.stored_state = "allowed"
    emit_device_event(device_id, "pairing_changed")
    emit_device_event(device_id, "connections_changed")
    return pairing


def deny_pairing(device_id: UUID, pairing_id: UUID) -> PairingSession:
    with begin_transaction() as session:
        pairing = lock_pairing(session, device_id, pairing_id)
        if pairing.state == "denied":
            return pairing
        if pairing.state not in OPEN_STATES:
            raise ConflictError(f"deny requires state shown or code_entered, got {pairing.state}")
        pairing.stored_state = "denied"
    emit_device_event(device_id, "pairing_changed")
    return pairing


def lock_pairing(session: Session, device_id: UUID, pairing_id: UUID) -> PairingSession:
    """Reads lock too: otherwise one could report `expired` while an allow is being committed."""
    pairing = session.scalar(
        select(PairingSession)
        .where(PairingSession.id == pairing_id, PairingSession.device_id == device_id)
        .with_for_update()
    )
    if pairing is None:
        raise NotFoundError(f"pairing session {pairing_id} does not exist")
    return pairing
