"""Creates and drops databases through the PostgreSQL server's maintenance database."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import uuid4

import asyncpg
from sqlalchemy import make_url

from kinlight.database import CONNECT_TIMEOUT_S

DEFAULT_DATABASE_URL = "postgresql://postgres@localhost:5432/kinlight"


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def quote_database_name(database_url: str) -> str:
    return '"{}"'.format(str(make_url(database_url).database).replace('"', '""'))


async def execute_maintenance_statement(database_url: str, statement: str) -> None:
    maintenance_url = replace_database_name(database_url, "postgres")
    connection = await asyncpg.connect(maintenance_url, timeout=CONNECT_TIMEOUT_S)
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database_if_missing(database_url: str) -> None:
    try:
        connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_S)
    except asyncpg.InvalidCatalogNameError:
        statement = f"CREATE DATABASE {quote_database_name(database_url)}"
        await execute_maintenance_statement(database_url, statement)
    else:
        await connection.close()


async def drop_database(database_url: str) -> None:
    statement = f"DROP DATABASE IF EXISTS {quote_database_name(database_url)} WITH (FORCE)"
    await execute_maintenance_statement(database_url, statement)


@asynccontextmanager
async def create_temporary_database(server_url: str) -> AsyncIterator[str]:
    """Yield the URL of a new, empty database on the server of `server_url`, and drop it after."""
    name = f"kinlight_temporary_{uuid4().hex}"
    await execute_maintenance_statement(server_url, f"CREATE DATABASE {name}")
    try:
        await execute_maintenance_statement(
            server_url, f"ALTER DATABASE {name} SET synchronous_commit = off"
        )
        yield replace_database_name(server_url, name)
    finally:
        await drop_database(replace_database_name(server_url, name))
