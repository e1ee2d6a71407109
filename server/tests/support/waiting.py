import time

# A bound for a failing test. A passing test never waits this long.
TIMEOUT_SECONDS = 60


def wait_until(get_value):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"no result within {TIMEOUT_SECONDS} s"
        time.sleep(0.01)
    return value
