from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from bellwren.clock import get_current_time
from bellwren.database import begin_transaction
from bellwren.pairing.models import PairingSession

# An app or a sign-in page that resumes after expiry can still read the outcome.
PAIRING_RETENTION = timedelta(hours=1)


@shared_task
def purge_pairing_sessions() -> None:
    cutoff = get_current_time() - PAIRING_RETENTION
    with begin_transaction() as session:
        session.execute(delete(PairingSession).where(PairingSession.expires_at < cutoff))
