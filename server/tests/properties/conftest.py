import pytest


@pytest.fixture(autouse=True)
def raise_rate_limits(override_settings):
    rate_limit = "1000000/minute"
    override_settings(
        address_rate_limit=rate_limit, device_rate_limit=rate_limit, tool_call_rate_limit=rate_limit
    )
