from flask import Flask, abort, request

MAX_BODY_BYTES = 256 * 1024


def reject_oversized_chunked_body() -> None:
    # Without Content-Length, Werkzeug truncates the body at the limit instead of raising.
    if "Transfer-Encoding" in request.headers and len(request.get_data()) >= MAX_BODY_BYTES:
        abort(413)


def init_app(app: Flask) -> None:
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES
    app.before_request(reject_oversized_chunked_body)
