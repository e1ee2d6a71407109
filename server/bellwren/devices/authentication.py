from datetime import timedelta
from uuid import UUID

from apiflask import HTTPError, HTTPTokenAuth
from sqlalchemy import bindparam, select, update

from bellwren.authentication import View, declare_authentication_policy
from bellwren.clock import get_current_time
from bellwren.credentials import hash_secret
from bellwren.database import begin_transaction, fetch_rows
from bellwren.devices.models import Device
from bellwren.rate_limits import consume_rate_limit
from bellwren.settings import get_settings

DEVICE_POLICY = "device_secret"
LAST_SEEN_RESOLUTION = timedelta(days=1)

SELECT_DEVICE = select(Device.id, Device.last_seen_at).where(
    Device.secret_hash == bindparam("secret_hash")
)

device_auth = HTTPTokenAuth()


def authenticate_device(device_secret: str) -> UUID | None:
    """Return the id of the device that owns `device_secret`."""
    rows = fetch_rows(SELECT_DEVICE, secret_hash=hash_secret(device_secret))
    if not rows:
        return None
    device_id: UUID = rows[0].id
    now = get_current_time()
    if now - rows[0].last_seen_at >= LAST_SEEN_RESOLUTION:
        with begin_transaction() as session:
            session.execute(update(Device).where(Device.id == device_id).values(last_seen_at=now))
    return device_id


def verify_device_request(device_secret: str) -> UUID | None:
    device_id = authenticate_device(device_secret)
    if device_id and not consume_rate_limit(get_settings().device_rate_limit, str(device_id)):
        raise HTTPError(429, headers={"Retry-After": "60"})
    return device_id


device_auth.verify_token(verify_device_request)


def require_device(view: View) -> View:
    """Answer 401 unless the bearer token is a device secret."""
    protected_view: View = device_auth.login_required(view)
    return declare_authentication_policy(DEVICE_POLICY)(protected_view)


def get_current_device_id() -> UUID:
    device_id = device_auth.current_user
    assert isinstance(device_id, UUID), "get_current_device_id() requires @require_device"
    return device_id
