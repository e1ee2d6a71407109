from flask import Flask

from bellwren.pairing.routes import blueprint
from bellwren.pairing.tasks import purge_pairing_sessions
from bellwren.retention import PURGE_INTERVAL_SECONDS
from bellwren.task_queue import schedule_task


def init_app(app: Flask) -> None:
    app.register_blueprint(blueprint)
    schedule_task(app, purge_pairing_sessions.name, PURGE_INTERVAL_SECONDS)
