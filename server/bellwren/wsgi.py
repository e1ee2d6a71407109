"""gunicorn entry point."""

from bellwren.app import create_app
from bellwren.commands.completion import get_completion_watcher

app = create_app(async_mode="gevent")
with app.app_context():
    get_completion_watcher().start()
