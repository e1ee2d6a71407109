import json
from threading import Thread

import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from bellwren.push.apns import create_apns_gateway
from bellwren.push.fcm import create_fcm_gateway
from bellwren.push.service import send_push
from bellwren.push.settings import PushSettings
from tests.push.mock_gateway import TOKEN_PATH, MockGateway


def encode_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


@pytest.fixture(scope="session")
def apns_key():
    return ec.generate_private_key(ec.SECP256R1())


@pytest.fixture(scope="session")
def fcm_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture
def start_mock_gateway(request):
    def start_gateway():
        gateway = MockGateway()
        Thread(target=gateway.serve_forever, kwargs={"poll_interval": 0.01}).start()
        request.addfinalizer(gateway.server_close)
        request.addfinalizer(gateway.shutdown)
        return gateway

    return start_gateway


@pytest.fixture
def apns_sandbox(start_mock_gateway):
    return start_mock_gateway()


@pytest.fixture
def apns(app, apns_key, apns_sandbox, monkeypatch, start_mock_gateway, tmp_path):
    mock_gateway = start_mock_gateway()
    key_file = tmp_path / "key.p8"
    key_file.write_text(encode_private_key(apns_key))
    settings = PushSettings(
        apns_key_file=key_file,
        apns_key_id="KEY1234567",
        apns_team_id="TEAM123456",
        apns_topic="test.bellwren",
        apns_production_url=mock_gateway.url,
        apns_sandbox_url=apns_sandbox.url,
    )
    monkeypatch.setitem(app.extensions["push_gateways"], "ios", create_apns_gateway(settings))
    return mock_gateway


@pytest.fixture
def fcm(app, fcm_key, monkeypatch, start_mock_gateway, tmp_path):
    mock_gateway = start_mock_gateway()
    account = {
        "project_id": "bellwren-test",
        "client_email": "push@bellwren.test",
        "private_key_id": "key-1",
        "private_key": encode_private_key(fcm_key),
        "token_uri": mock_gateway.url + TOKEN_PATH,
    }
    account_file = tmp_path / "service-account.json"
    account_file.write_text(json.dumps(account))
    settings = PushSettings(fcm_service_account_file=account_file, fcm_url=mock_gateway.url)
    monkeypatch.setitem(app.extensions["push_gateways"], "android", create_fcm_gateway(settings))
    return mock_gateway


@pytest.fixture
def retry_delays(monkeypatch):
    """The countdown of each retry. Task.apply() runs retries without waiting."""
    delays = []
    retry_task = send_push.retry

    def record_retry(**options):
        delays.append(options["countdown"])
        return retry_task(**options)

    monkeypatch.setattr(send_push, "retry", record_retry)
    return delays
