from hypothesis import HealthCheck, settings
from hypothesis import strategies as st

seeded = settings(
    derandomize=True,
    deadline=None,
    max_examples=60,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)

URI_FRAGMENTS = ["https://", "http://", "app:", "localhost", "[", "]", ":", "99999", "/", "@", "%"]
EDGE_FRAGMENTS = ["\0", "\ud800", "\r\n", '"', "\\", "é", "⏰", " ", "a" * 3000]

texts = st.text() | st.lists(st.sampled_from(URI_FRAGMENTS + EDGE_FRAGMENTS), max_size=5).map(
    "".join
)
header_values = st.text(st.characters(codec="latin-1", exclude_characters="\r\n"))
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | texts,
    lambda values: st.lists(values, max_size=4) | st.dictionaries(texts, values, max_size=3),
    max_leaves=5,
)
malformed_bodies = st.binary() | st.sampled_from(
    [b"[" * 50_000 + b"]" * 50_000, b'{"a":' * 20_000, b"9" * 5000, b'"\\ud800"', b"null", b"[]"]
)


def build_replacements(names, values):
    """Return a strategy for dictionaries that give one or two of `names` a new value."""
    return st.dictionaries(st.sampled_from(names), values, min_size=1, max_size=2)
