import logging

from flask import Flask

from bellwren.oauth import routes
from bellwren.oauth.settings import OAuthSettings
from bellwren.oauth.sign_in import routes as sign_in_routes
from bellwren.oauth.tasks import purge_oauth_records
from bellwren.retention import PURGE_INTERVAL_SECONDS
from bellwren.task_queue import schedule_task


def init_app(app: Flask) -> None:
    app.config["OAUTH_SETTINGS"] = OAuthSettings()
    app.register_blueprint(routes.blueprint)
    app.register_blueprint(sign_in_routes.blueprint)
    schedule_task(app, purge_oauth_records.name, PURGE_INTERVAL_SECONDS)
    # Authlib logs every issued token at DEBUG level.
    logging.getLogger("authlib").setLevel(logging.INFO)
