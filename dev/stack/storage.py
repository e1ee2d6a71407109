"""Creates or deletes the database in DATABASE_URL and the Redis keys under REDIS_KEY_PREFIX.

It uses the server's own drivers, so both URLs mean here what they mean to the server.
"""

import os
import sys

import psycopg
from psycopg.conninfo import conninfo_to_dict
from psycopg.sql import SQL, Identifier
from redis import Redis, RedisError

DATABASE_URL = os.environ["DATABASE_URL"].replace("postgresql+psycopg:", "postgresql:")


def get_database_name() -> str:
    name = conninfo_to_dict(DATABASE_URL).get("dbname")
    if not name:
        sys.exit("DATABASE_URL must name a database, as in postgresql:///bellwren_dev")
    return str(name)


def create_storage(postgres: psycopg.Connection, redis: Redis) -> None:
    redis.ping()
    name = get_database_name()
    if postgres.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount == 0:
        statement = SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        postgres.execute(statement.format(Identifier(name)))


def delete_storage(postgres: psycopg.Connection, redis: Redis) -> None:
    postgres.execute(SQL("DROP DATABASE {} WITH (FORCE)").format(Identifier(get_database_name())))
    for key in redis.scan_iter(f"*{os.environ['REDIS_KEY_PREFIX']}*", count=10_000):
        redis.delete(key)


def get_first_line(error: Exception) -> str:
    return str(error).partition("\n")[0]


if __name__ == "__main__":
    run_action = {"create": create_storage, "delete": delete_storage}[sys.argv[1]]
    try:
        with psycopg.connect(
            DATABASE_URL, dbname="postgres", autocommit=True, connect_timeout=5
        ) as connection:
            run_action(connection, Redis.from_url(os.environ["REDIS_URL"], socket_timeout=5))
    except psycopg.Error as error:
        sys.exit(
            "PostgreSQL is not available. Start it with a role that can create databases, "
            f"or set DATABASE_URL ({get_first_line(error)})"
        )
    except (RedisError, ValueError) as error:
        sys.exit(f"Redis is not available. Start it, or set REDIS_URL ({get_first_line(error)})")
