from hypothesis import settings
from hypothesis import strategies as st

from tests.properties.strategies import seeded_settings

# An example can be a whole sign-in.
seeded = settings(seeded_settings, max_examples=50)

URI_FRAGMENTS = ["https://", "app:", "localhost", "[", "]", ":", "99999", "/", "//", "..", "@", "%"]
EDGE_FRAGMENTS = ["\0", "\ud800", "\r\n", '"', "\\", "é", "⏰", " ", "a" * 3000]

texts = st.text() | st.lists(st.sampled_from(URI_FRAGMENTS + EDGE_FRAGMENTS), max_size=5).map(
    "".join
)
header_values = st.text(st.characters(codec="latin-1", exclude_characters="\r\n"))
malformed_bodies = st.binary() | st.sampled_from(
    [b"[" * 50_000 + b"]" * 50_000, b'{"a":' * 20_000, b"9" * 5000, b'"\\ud800"', b"null", b"[]"]
)


def build_replacements(names, values):
    """Return a strategy for dictionaries that give one or two of `names` a new value."""
    return st.dictionaries(st.sampled_from(names), values, min_size=1, max_size=2)
