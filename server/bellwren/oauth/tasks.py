from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, exists

from bellwren.clock import get_current_time
from bellwren.database import begin_transaction
from bellwren.oauth.models import AuthorizationCode, OAuthClient, RefreshToken, SignInRequest

UNUSED_CLIENT_RETENTION = timedelta(days=30)


@shared_task
def purge_oauth_records() -> None:
    now = get_current_time()
    with begin_transaction() as session:
        for model in (SignInRequest, AuthorizationCode, RefreshToken):
            session.execute(delete(model).where(model.expires_at < now))
        session.execute(
            delete(OAuthClient).where(
                OAuthClient.last_used_at < now - UNUSED_CLIENT_RETENTION,
                ~exists().where(RefreshToken.client_id == OAuthClient.id),
            )
        )
