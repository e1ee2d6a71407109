import datetime as dt
import json
from pathlib import Path
from zoneinfo import ZoneInfo

import pytest

from bellwren.alarms.schedule import get_next_ring_time

VECTORS = json.loads((Path(__file__).parents[3] / "test-vectors/next-ring.json").read_text())


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_next_ring_time_matches_the_shared_vector(vector):
    now = dt.datetime.fromisoformat(vector["now"]).astimezone(ZoneInfo(vector["timeZone"]))
    time = dt.time(vector["hour"], vector["minute"])
    date = vector["date"] and dt.date.fromisoformat(vector["date"])

    ring_time = get_next_ring_time(time, date, vector["repeatDays"], now)

    assert (ring_time and ring_time.isoformat()) == vector["expected"]
