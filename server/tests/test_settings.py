import os

import pytest
from pydantic import ValidationError

from bellwren.settings import Settings


@pytest.mark.parametrize("name", ["DATABASE_URL", "REDIS_URL", "PUBLIC_URL", "SECRET_KEY"])
def test_secrets_and_addresses_have_no_default(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("secret_key", "short"),
        ("public_url", "https://a.test/mcp"),
        ("tool_call_rate_limit", "many"),
    ],
)
def test_invalid_value_is_rejected_at_startup(name, value):
    with pytest.raises(ValidationError, match=name):
        Settings(**{name: value})


def test_public_url_loses_its_trailing_slash():
    assert Settings(public_url="https://a.test/").public_url == "https://a.test"


def test_validation_error_omits_the_values():
    short_secret_key = os.environ["SECRET_KEY"][:20]

    with pytest.raises(ValidationError) as raised:
        Settings(secret_key=short_secret_key)

    assert short_secret_key not in str(raised.value)
