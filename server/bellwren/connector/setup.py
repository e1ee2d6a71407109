from flask import Flask

from bellwren.connector.routes import blueprint


def init_app(app: Flask) -> None:
    app.register_blueprint(blueprint)
