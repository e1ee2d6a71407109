import logging

from flask import Flask

from bellwren.push.apns import create_apns_gateway
from bellwren.push.fcm import create_fcm_gateway
from bellwren.push.service import repeat_pushes
from bellwren.push.settings import PushSettings
from bellwren.task_queue import schedule_task

REPEAT_CHECK_INTERVAL_SECONDS = 30


def init_app(app: Flask) -> None:
    settings = PushSettings()
    app.extensions["push_gateways"] = {
        "ios": create_apns_gateway(settings),
        "android": create_fcm_gateway(settings),
    }
    schedule_task(app, repeat_pushes.name, REPEAT_CHECK_INTERVAL_SECONDS)
    # httpx2 logs each request URL at INFO, and an APNs URL contains the push token.
    logging.getLogger("httpx2").setLevel(logging.WARNING)
