"""Wakes the tool calls that wait for a command, whichever process finishes it."""

import logging
import time
from collections.abc import Iterable, Sequence
from threading import Event, Lock, Thread
from uuid import UUID
from weakref import WeakValueDictionary

from flask import Flask, current_app
from redis import Redis, RedisError
from sqlalchemy import any_, bindparam, select
from sqlalchemy.orm import Session

from bellwren.commands.models import Command
from bellwren.database import UNAVAILABLE_ERRORS, fetch_rows, run_after_commit
from bellwren.redis_client import REDIS_TIMEOUT_OPTIONS
from bellwren.settings import Settings

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 1.0
RESUBSCRIBE_DELAY_SECONDS = 1.0

SELECT_FINISHED_IDS = select(Command.id).where(
    Command.id == any_(bindparam("command_ids")), Command.finished_at.is_not(None)
)


class CompletionWatcher:
    """Holds one event per awaited command, and sets it when the command finishes.

    Redis pub/sub reports that at once but drops messages during an outage, so the watcher also
    polls PostgreSQL, with one query for all the waiting calls of the process.
    """

    def __init__(self, app: Flask, settings: Settings) -> None:
        self._app = app
        self._redis = Redis.from_url(
            settings.redis_url,
            decode_responses=True,
            health_check_interval=30,
            **REDIS_TIMEOUT_OPTIONS,
        )
        self._channel = f"{settings.redis_key_prefix}:finished-commands"
        # An entry disappears when the last call that holds its event returns.
        self._events: WeakValueDictionary[UUID, Event] = WeakValueDictionary()
        self._events_lock = Lock()

    def start(self) -> None:
        for target in (self._run_subscriber, self._run_poller):
            Thread(target=target, daemon=True).start()

    def watch_command(self, command_id: UUID) -> Event:
        with self._events_lock:
            return self._events.setdefault(command_id, Event())

    def publish(self, command_ids: Sequence[UUID]) -> None:
        self._set_events(command_ids)
        try:
            self._redis.publish(self._channel, " ".join(map(str, command_ids)))
        except RedisError as error:
            logger.warning("Finished commands not published: %s", error)

    def _set_events(self, command_ids: Iterable[UUID]) -> None:
        for command_id in command_ids:
            if event := self._events.get(command_id):
                event.set()

    def _run_subscriber(self) -> None:
        while True:
            try:
                with self._redis.pubsub(ignore_subscribe_messages=True) as subscription:
                    subscription.subscribe(self._channel)
                    while True:
                        if message := subscription.get_message(timeout=30):
                            self._set_events(map(UUID, message["data"].split()))
            except RedisError as error:
                logger.warning("Not subscribed to finished commands: %s", error)
                time.sleep(RESUBSCRIBE_DELAY_SECONDS)

    def _run_poller(self) -> None:
        while True:
            time.sleep(POLL_INTERVAL_SECONDS)
            with self._events_lock:
                command_ids = list(self._events)
            if not command_ids:
                continue
            try:
                with self._app.app_context():
                    rows = fetch_rows(SELECT_FINISHED_IDS, command_ids=command_ids)
                self._set_events(row.id for row in rows)
            except UNAVAILABLE_ERRORS as error:
                logger.warning("Finished commands not polled: %s", error)


def get_completion_watcher() -> CompletionWatcher:
    watcher: CompletionWatcher = current_app.extensions["completion_watcher"]
    return watcher


def publish_after_commit(session: Session, command_ids: Sequence[UUID]) -> None:
    """Wake the waiting calls once the transaction that finishes `command_ids` has committed."""
    if command_ids:
        run_after_commit(session, lambda: get_completion_watcher().publish(command_ids))


def init_app(app: Flask, settings: Settings) -> None:
    app.extensions["completion_watcher"] = CompletionWatcher(app, settings)
