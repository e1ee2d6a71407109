from apiflask import APIFlask
from flask_cors import CORS
from werkzeug.middleware.proxy_fix import ProxyFix

from bellwren import body_limit, database, errors, rate_limits, retention, task_queue
from bellwren.commands import completion
from bellwren.commands.tasks import EXPIRY_INTERVAL_SECONDS, expire_commands
from bellwren.connector import setup as connector_setup
from bellwren.device_api import create_device_api
from bellwren.devices import sockets
from bellwren.json_provider import StrictJSONProvider
from bellwren.oauth import setup as oauth_setup
from bellwren.pairing import setup as pairing_setup
from bellwren.push import setup as push_setup
from bellwren.settings import Settings


def create_app(async_mode: sockets.AsyncMode = "threading") -> APIFlask:
    settings = Settings()
    app = create_device_api()
    app.json = StrictJSONProvider(app)
    app.config["SETTINGS"] = settings

    database.init_app(app, settings)
    errors.init_app(app)
    rate_limits.init_app(app, settings)
    body_limit.init_app(app)
    task_queue.init_app(app, settings)
    completion.init_app(app, settings)
    sockets.init_app(app, settings, async_mode)
    if settings.cors_origins:
        CORS(app, origins=settings.cors_origins, max_age=3600)

    pairing_setup.init_app(app)
    oauth_setup.init_app(app)
    connector_setup.init_app(app)
    push_setup.init_app(app)
    task_queue.schedule_task(app, expire_commands.name, EXPIRY_INTERVAL_SECONDS)
    task_queue.schedule_task(app, retention.purge_old_rows.name, retention.PURGE_INTERVAL_SECONDS)

    if settings.trusted_proxy_hops:
        # Proxies append to X-Forwarded-For but replace X-Forwarded-Proto, which has one value.
        proxy_fix = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_hops, x_proto=1)
        app.wsgi_app = proxy_fix  # type: ignore[method-assign]
    return app
