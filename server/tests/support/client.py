from flask.testing import FlaskClient


class IsolatedContextClient(FlaskClient):
    """Gives each request its own `g`. Flask would reuse the test's application context."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            return super().open(*args, **kwargs)
