"""Failures that the sign-in page shows instead of a sign-in request."""

from typing import ClassVar


class SignInError(Exception):
    """The exception's own message, if any, is technical detail for the client's developer."""

    status_code: ClassVar[int]
    title: ClassVar[str]
    explanation: ClassVar[str]


class InvalidAuthorizationError(SignInError):
    status_code = 400
    title = "This link doesn’t work"
    explanation = "Go back to your assistant, remove Bellwren and add it again."


class CookieMissingError(SignInError):
    status_code = 400
    title = "Cookies are off"
    explanation = "Allow cookies for this page, then go back to your assistant and connect again."


class OtherBrowserError(SignInError):
    status_code = 403
    title = "Started in another browser"
    explanation = "Finish where you typed the words, or connect again from your assistant."


class SignInNotFoundError(SignInError):
    status_code = 404
    title = "This sign-in has ended"
    explanation = "If your assistant isn’t connected yet, go back to it and connect again."


class RateLimitedError(SignInError):
    status_code = 429
    title = "One moment"
    explanation = "There are many sign-ins from your network. Wait a minute, then reload this page."


class UnavailableError(SignInError):
    status_code = 503
    title = "Bellwren is unavailable"
    explanation = "Wait a minute, then reload this page. Alarms on your phone will still ring."
