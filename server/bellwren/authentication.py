"""Every route and socket handler declares who may call it; a test fails for one that does not."""

from collections.abc import Callable
from typing import Any, TypeVar

View = TypeVar("View", bound=Callable[..., Any])

POLICY_ATTRIBUTE = "authentication_policy"


def declare_authentication_policy(policy: str) -> Callable[[View], View]:
    """Record the name of the credential that the view, or its decorator, checks."""

    def decorate_view(view: View) -> View:
        setattr(view, POLICY_ATTRIBUTE, policy)
        return view

    return decorate_view


def allow_anonymous(view: View) -> View:
    return declare_authentication_policy("anonymous")(view)
