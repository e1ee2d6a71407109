# Import nothing from the app here and do not enable preload_app: psycopg blocks the whole
# worker if it is imported before gevent patches the standard library.
import os

wsgi_app = "bellwren.wsgi:app"
bind = f"{os.environ.get('BIND_ADDRESS', '127.0.0.1')}:{os.environ.get('PORT', '8000')}"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_class = "gevent"
worker_connections = 5000
# Longer than the 60 s idle timeout of common proxies, so that the proxy closes first.
keepalive = 75
# Long enough for a waiting tool call. Sockets never finish, so more time would not help.
graceful_timeout = 10
control_socket_disable = True

# The default format has the query string and the referrer, which carry OAuth parameters.
access_log_format = "%(t)s %(m)s %(U)s %(s)s %(M)sms"
