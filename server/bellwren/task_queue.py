from typing import Any

from celery import Celery, Task
from flask import Flask

from bellwren.settings import Settings


def init_app(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Not subscriptable at run time.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask, broker=settings.redis_url)
    celery.conf.update(
        task_ignore_result=True,
        # While Redis is down, publishing raises at once instead of delaying the request.
        task_publish_retry=False,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "max_retries": 0,
            "socket_connect_timeout": 1,
        },
        broker_connection_max_retries=None,
        beat_schedule={},
    )
    celery.set_default()
    app.extensions["celery"] = celery


def schedule_task(app: Flask, task_name: str, interval_seconds: float) -> None:
    """Run a task periodically. A run that has not started within one interval is dropped."""
    app.extensions["celery"].conf.beat_schedule[task_name] = {
        "task": task_name,
        "schedule": interval_seconds,
        "options": {"expires": interval_seconds},
    }
