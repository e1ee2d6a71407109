from flask import render_template, url_for
from flask.typing import ResponseReturnValue

from bellwren.oauth.models import SignInRequest
from bellwren.oauth.redirect_uris import get_redirect_host
from bellwren.oauth.sign_in.errors import SignInError
from bellwren.pairing.words import CODE_WORD_COUNT, WORDS

MAX_CODE_LENGTH = 200

SECURITY_HEADERS = {
    # No form-action: Chromium applies it to every later redirect, including the client's own.
    "Content-Security-Policy": "default-src 'self'; base-uri 'none'; frame-ancestors 'none'",
    "X-Frame-Options": "DENY",
    "X-Content-Type-Options": "nosniff",
    "Referrer-Policy": "no-referrer",
}


def render_sign_in(sign_in: SignInRequest, entered_text: str = "", error_message: str = "") -> str:
    return render_template(
        f"sign_in/{sign_in.state}.html",
        sign_in=sign_in,
        continue_url=url_for("sign_in.return_to_client", sign_in_id=sign_in.id),
        entered_text=entered_text,
        error_message=error_message,
        max_code_length=MAX_CODE_LENGTH,
    )


def render_error(error: SignInError, return_url: str | None = None) -> ResponseReturnValue:
    page = render_template(
        "sign_in/error.html",
        error=error,
        return_url=return_url,
        return_host=get_redirect_host(return_url) if return_url else None,
    )
    return page, error.status_code


def describe_wrong_code(words: list[str]) -> str:
    if len(words) != CODE_WORD_COUNT:
        return "Enter exactly four words."
    for word in words:
        if word not in WORDS:
            return f"“{word}” isn’t one of Bellwren’s words. Check the spelling."
    return "Those words don’t match. Check their order, and that they haven’t expired."
