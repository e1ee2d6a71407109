from importlib import import_module
from pathlib import Path

from apiflask import APIFlask
from flask_cors import CORS
from werkzeug.middleware.proxy_fix import ProxyFix

from bellwren import database, errors, health, rate_limits, task_queue
from bellwren.devices import sockets
from bellwren.json_provider import StrictJSONProvider
from bellwren.settings import Settings

MAX_BODY_BYTES = 256 * 1024


def create_app(async_mode: sockets.AsyncMode = "threading") -> APIFlask:
    settings = Settings()
    app = APIFlask(
        "bellwren", title="Bellwren device API", version="1.0.0", spec_path=None, docs_path=None
    )
    app.json = StrictJSONProvider(app)
    app.config.update(SETTINGS=settings, MAX_CONTENT_LENGTH=MAX_BODY_BYTES)

    database.init_app(app, settings)
    errors.init_app(app)
    rate_limits.init_app(app, settings)
    task_queue.init_app(app, settings)
    sockets.init_app(app, settings, async_mode)
    if settings.cors_origins:
        CORS(app, origins=settings.cors_origins, max_age=3600)

    app.register_blueprint(health.blueprint)
    for path in sorted(Path(__file__).parent.glob("*/setup.py")):
        import_module(f"bellwren.{path.parent.name}.setup").init_app(app)

    hop_count = settings.trusted_proxy_hops
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=hop_count, x_proto=hop_count)  # type: ignore[method-assign]
    return app
