"""Generates JSON that is mostly valid, so that bad values get past the first check."""

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st

seeded_settings = settings(
    derandomize=True, database=None, deadline=None, suppress_health_check=list(HealthCheck)
)

EDGE_VALUES = [
    None, True, "", " ", "\x00", "a\x00b", "\ud800", "\x1c5", "\u0663:00",
    -1, 0, 2**15, 2**31, 2**63, 10**400, 1e-300, 1e308, float("nan"), float("inf"),
    "0001-01-01", "9999-12-31", "x" * 100_000, " " * 100_000,
    [], [[]], [None], ["\x00"], {}, {"\x00": "\x00"},
]  # fmt: skip

text_values = st.text(st.characters(), max_size=70)
json_values = st.recursive(
    st.sampled_from(EDGE_VALUES) | st.integers() | st.floats() | text_values,
    lambda values: st.lists(values, max_size=3) | st.dictionaries(text_values, values, max_size=3),
    max_leaves=4,
)


@st.composite
def corrupt_fields(draw, valid_objects):
    """Draw a valid object and replace or add at most one field."""
    valid_object = draw(valid_objects)
    names = st.sampled_from([*valid_object, "unknown"])
    return valid_object | draw(st.dictionaries(names, json_values, max_size=1))
