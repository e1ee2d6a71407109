from apiflask import APIFlask

from bellwren import health
from bellwren.alarms import routes as alarm_routes
from bellwren.commands import routes as command_routes
from bellwren.connections import routes as connection_routes
from bellwren.devices import routes as device_routes


def create_device_api() -> APIFlask:
    """Return an application with the routes in openapi.json and no settings."""
    app = APIFlask(
        "bellwren",
        title="Bellwren device API",
        version="1.0.0",
        spec_path=None,
        docs_path=None,
        static_folder=None,  # type: ignore[arg-type]  # Flask accepts None.
    )
    for routes in (device_routes, connection_routes, command_routes, alarm_routes, health):
        app.register_blueprint(routes.blueprint)
    return app
