from typing import Any

import pydantic_core
from flask.json.provider import DefaultJSONProvider


class StrictJSONProvider(DefaultJSONProvider):
    """Treats lone surrogates, NaN and deep nesting as malformed JSON.

    The standard parser accepts the first two, which PostgreSQL cannot store, and raises
    RecursionError for the third.
    """

    sort_keys = False

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return pydantic_core.from_json(s, allow_inf_nan=False)
