"""Wakes a device that has unconfirmed commands."""

import logging
from datetime import timedelta
from threading import Thread
from uuid import UUID

from celery import Task, shared_task
from flask import current_app
from kombu.exceptions import OperationalError
from sqlalchemy import func, select, update

from bellwren.clock import get_current_time
from bellwren.commands.models import (
    COMMAND_LIFETIME,
    IS_QUEUED_OR_DELIVERED,
    IS_UNCONFIRMED,
    Command,
)
from bellwren.database import begin_transaction
from bellwren.devices.models import Device, Platform
from bellwren.push.gateway import InvalidPushTokenError, Push, PushGateway, TemporaryPushError

logger = logging.getLogger(__name__)

# An open app confirms over its socket within this time. Both platforms throttle pushes, so
# it is worth not spending one.
FIRST_PUSH_DELAY_SECONDS = 1
# Measured from requested_at. Command.push_count is the number of these already handled.
REPEAT_DELAYS = (
    timedelta(minutes=2),
    timedelta(minutes=20),
    timedelta(hours=2),
    timedelta(hours=8),
)
MAX_RETRY_COUNT = 4


def get_gateway(platform: Platform) -> PushGateway | None:
    gateway: PushGateway | None = current_app.extensions["push_gateways"][platform]
    return gateway


def is_push_configured(platform: Platform) -> bool:
    return get_gateway(platform) is not None


def enqueue_push(device_id: UUID) -> None:
    """Return at once: the task is published on a thread, so a broker outage delays no request."""
    Thread(target=publish_push_task, args=[device_id], daemon=True).start()


def publish_push_task(device_id: UUID) -> None:
    try:
        send_push.apply_async((device_id,), countdown=FIRST_PUSH_DELAY_SECONDS)
    except OperationalError as error:
        logger.warning("Push to device %s is left to repeat_pushes: %s", device_id, error)


@shared_task(bind=True, max_retries=MAX_RETRY_COUNT)
def send_push(task: "Task[[UUID], None]", device_id: UUID) -> None:
    with begin_transaction() as session:
        device = session.get(Device, device_id)
        last_requested_at = session.scalar(
            select(func.max(Command.requested_at)).where(
                Command.device_id == device_id, IS_UNCONFIRMED
            )
        )
    if device is None or device.push_token is None or last_requested_at is None:
        return
    gateway = get_gateway(device.platform)
    if gateway is None:
        return

    push = Push(
        token=device.push_token,
        environment=device.push_environment,
        notifications_allowed=device.notifications_allowed,
        expires_at=last_requested_at + COMMAND_LIFETIME,
    )
    try:
        gateway.send_push(push)
    except InvalidPushTokenError:
        remove_push_token(device_id, push.token)
    except TemporaryPushError as error:
        delay_seconds = max(error.retry_after_seconds, 1) * 2**task.request.retries
        raise task.retry(exc=error, countdown=delay_seconds) from error


def remove_push_token(device_id: UUID, push_token: str) -> None:
    """Clear `push_token`, unless the device registered another token during the send."""
    with begin_transaction() as session:
        session.execute(
            update(Device)
            .where(Device.id == device_id, Device.push_token == push_token)
            .values(push_token=None)
        )


@shared_task
def repeat_pushes() -> None:
    """Queue one push per device with a command that has passed another of REPEAT_DELAYS."""
    device_ids: set[UUID] = set()
    with begin_transaction() as session:
        for push_count, delay in enumerate(REPEAT_DELAYS, start=1):
            due_ids = (
                select(Command.id)
                .where(
                    IS_QUEUED_OR_DELIVERED,
                    IS_UNCONFIRMED,
                    Command.requested_at <= get_current_time() - delay,
                    Command.push_count < push_count,
                )
                # This task takes no device lock, so waiting could deadlock with a request.
                .with_for_update(skip_locked=True)
            )
            statement = (
                update(Command)
                .where(Command.id.in_(due_ids))
                .values(push_count=push_count)
                .returning(Command.device_id)
            )
            device_ids.update(session.scalars(statement))
    for device_id in device_ids:
        send_push.delay(device_id)
