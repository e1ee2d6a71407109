import pytest

from tests.support.waiting import wait_until


@pytest.fixture
def call_with_confirmation(start_call, device_client):
    """Return the result of a tool call whose command the device answers with `fields`."""

    def run_call(call, **fields):
        get_result = start_call(call)
        device_client.confirm_command(wait_until(device_client.pull_commands)[0], **fields)
        return get_result()

    return run_call
