"""Connection pools and the only commit and rollback in the server."""

from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from datetime import datetime
from typing import Any, ClassVar, Literal

import psycopg
from flask import Flask, current_app
from sqlalchemy import (
    CursorResult,
    DateTime,
    Engine,
    Executable,
    MetaData,
    Row,
    Text,
    create_engine,
    event,
    make_url,
)
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm import DeclarativeBase, Session

from bellwren.settings import DatabaseSettings, get_settings

Rows = Sequence[Row[*tuple[Any, ...]]]

CONNECT_TIMEOUT_SECONDS = 5
UNAVAILABLE_ERRORS = (OperationalError, PoolTimeoutError)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar = {datetime: DateTime(timezone=True), str: Text, Literal: Text}


def redact_database_error(context: ExceptionContext) -> None:
    """Replace the messages in which PostgreSQL quotes the rejected value or row."""
    error = context.original_exception
    if isinstance(error, psycopg.DataError | psycopg.IntegrityError):
        error.args = (f"SQLSTATE {error.sqlstate}, constraint {error.diag.constraint_name}",)
        if context.sqlalchemy_exception:
            context.sqlalchemy_exception.args = error.args


def create_database_engine(settings: DatabaseSettings, **options: Any) -> Engine:
    engine = create_engine(
        make_url(settings.database_url).set(drivername="postgresql+psycopg"),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # Statement parameters include labels and code words, which must not reach logs.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        **options,
    )
    event.listen(engine, "handle_error", redact_database_error)
    return engine


def init_app(app: Flask, settings: DatabaseSettings) -> None:
    app.extensions["transaction_engine"] = create_database_engine(settings, pool_pre_ping=True)
    app.extensions["autocommit_engine"] = create_database_engine(
        settings, isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True
    )


@contextmanager
def begin_transaction() -> Iterator[Session]:
    """Commit on exit or roll back on an exception, then release the database connection.

    Loaded objects stay readable afterwards. Nested calls can exhaust the pool, so pass the
    session to helpers instead.
    """
    engine: Engine = current_app.extensions["transaction_engine"]
    with Session(engine, expire_on_commit=False) as session, session.begin():
        yield session
    for callback in session.info.get("after_commit", []):
        callback()


def run_after_commit(session: Session, callback: Callable[[], None]) -> None:
    """Call `callback` once the transaction has committed and released its connection."""
    session.info.setdefault("after_commit", []).append(callback)


def execute_statement(
    session: Session, statement: Executable, **parameters: object
) -> CursorResult[*tuple[Any, ...]]:
    """Run `statement` in the session's transaction, without flushing or updating its objects.

    Frequent requests pass a module constant, so that SQLAlchemy builds the statement only once.
    """
    return session.connection().execute(statement, parameters)


def fetch_rows(statement: Executable, **parameters: object) -> Rows:
    """Run one SELECT without the BEGIN and COMMIT round trips of a transaction."""
    engine: Engine = current_app.extensions["autocommit_engine"]

    def run_query() -> Rows:
        with engine.connect() as connection:
            return connection.execute(statement, parameters).all()

    # Retrying saves a ping before each read. A restart closes every pooled connection.
    for _ in range(get_settings().database_pool_size):
        try:
            return run_query()
        except OperationalError as error:
            if not error.connection_invalidated:
                raise
    return run_query()
