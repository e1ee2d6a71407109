"""gunicorn entry point."""

from bellwren.app import create_app

app = create_app(async_mode="gevent")
