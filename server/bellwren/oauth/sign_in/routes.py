"""The authorization endpoint and the sign-in page."""

from uuid import UUID

import fontpkg  # type: ignore[import-untyped]
from apiflask import APIBlueprint
from authlib.oauth2 import OAuth2Error
from flask import Response, make_response, redirect, request, send_file, url_for
from flask.typing import ResponseReturnValue
from werkzeug.exceptions import TooManyRequests

from bellwren.authentication import allow_anonymous, declare_authentication_policy
from bellwren.credentials import generate_secret
from bellwren.database import UNAVAILABLE_ERRORS
from bellwren.oauth.metadata import get_issuer
from bellwren.oauth.redirect_uris import has_allowed_origin, is_loopback_uri
from bellwren.oauth.server import IncomingRequest, authorization_server
from bellwren.oauth.settings import get_oauth_settings
from bellwren.oauth.sign_in import errors, pages, service
from bellwren.pairing.words import split_words
from bellwren.rate_limits import limit_per_address, limiter

COOKIE_NAME = "browser_secret"
# Entering the code restarts the lifetime of a sign-in request.
COOKIE_LIFETIME = 2 * service.SIGN_IN_LIFETIME
FONT_CACHE_SECONDS = 7 * 24 * 3600

blueprint = APIBlueprint(
    "sign_in",
    __name__,
    enable_openapi=False,
    template_folder="templates",
    static_folder="static",
    static_url_path="/sign-in/static",
)

limit_page_requests = limiter.limit(lambda: get_oauth_settings().sign_in_page_rate_limit)


def get_browser_secret() -> str:
    return request.cookies.get(COOKIE_NAME, "")


def redirect_to_page(sign_in_id: UUID) -> ResponseReturnValue:
    return redirect(url_for("sign_in.show_page", sign_in_id=sign_in_id), 303)


@blueprint.get("/oauth/authorize")
@limit_page_requests
@allow_anonymous
def start_sign_in() -> ResponseReturnValue:
    sign_in = service.start_sign_in(IncomingRequest())
    return redirect_to_page(sign_in.id)


@blueprint.get("/sign-in/<uuid:sign_in_id>")
@limit_page_requests
@declare_authentication_policy("browser_secret")
def show_page(sign_in_id: UUID) -> Response:
    sign_in = service.get_sign_in(sign_in_id, get_browser_secret())
    response = make_response(pages.render_sign_in(sign_in))
    if not get_browser_secret():
        response.set_cookie(
            COOKIE_NAME,
            generate_secret(),
            # A session cookie is lost if the phone ends the browser while the user is in the app.
            max_age=COOKIE_LIFETIME,
            path=request.path,
            secure=get_issuer().startswith("https:"),
            httponly=True,
            samesite="Lax",
        )
    return response


@blueprint.post("/sign-in/<uuid:sign_in_id>")
@limit_per_address
@declare_authentication_policy("browser_secret")
def enter_code(sign_in_id: UUID) -> ResponseReturnValue:
    # SameSite=Lax withholds the cookie from a cross-site POST, so this also prevents CSRF.
    if not get_browser_secret():
        raise errors.CookieMissingError
    entered_text = request.form.get("code", "")[: pages.MAX_CODE_LENGTH]
    words = split_words(entered_text)
    sign_in = service.enter_code(sign_in_id, get_browser_secret(), words)
    if sign_in.state == "awaiting_code":
        return pages.render_sign_in(sign_in, entered_text, pages.describe_wrong_code(words))
    return redirect_to_page(sign_in_id)


@blueprint.get("/sign-in/<uuid:sign_in_id>/state")
@limit_page_requests
@declare_authentication_policy("browser_secret")
def get_state(sign_in_id: UUID) -> ResponseReturnValue:
    return {"state": service.get_sign_in(sign_in_id, get_browser_secret()).state}


@blueprint.get("/sign-in/<uuid:sign_in_id>/continue")
@limit_page_requests
@declare_authentication_policy("browser_secret")
def return_to_client(sign_in_id: UUID) -> ResponseReturnValue:
    sign_in = service.get_sign_in(sign_in_id, get_browser_secret())
    # Without the cookie, the browser followed a link from elsewhere, which must not redirect.
    if sign_in.state == "code_entered" or not get_browser_secret():
        return redirect_to_page(sign_in_id)
    return service.create_client_redirect(sign_in)


@blueprint.get("/sign-in/figtree.ttf")
@allow_anonymous
def get_font() -> Response:
    return send_file(fontpkg.path("Figtree"), "font/ttf", max_age=FONT_CACHE_SECONDS)


@blueprint.after_request
def add_security_headers(response: Response) -> Response:
    response.headers.update(pages.SECURITY_HEADERS)
    response.headers.setdefault("Cache-Control", "no-store")
    return response


@blueprint.errorhandler(OAuth2Error)
def handle_oauth_error(error: OAuth2Error) -> ResponseReturnValue:
    page_error = errors.InvalidAuthorizationError(f"{error.error}: {error.description}")
    # Authlib sets redirect_uri only after it has matched a registered one.
    if not error.redirect_uri:
        return pages.render_error(page_error)
    client_redirect = authorization_server.handle_error_response(request, error)
    if is_loopback_uri(error.redirect_uri) or has_allowed_origin(error.redirect_uri):
        return client_redirect
    # Anyone can register a URI, so following it would be an open redirect (RFC 9700, 4.11.2).
    return pages.render_error(page_error, return_url=client_redirect.location)


blueprint.register_error_handler(errors.SignInError, pages.render_error)
blueprint.register_error_handler(
    TooManyRequests, lambda _: pages.render_error(errors.RateLimitedError())
)
for error_class in UNAVAILABLE_ERRORS:
    blueprint.register_error_handler(
        error_class, lambda _: pages.render_error(errors.UnavailableError())
    )
