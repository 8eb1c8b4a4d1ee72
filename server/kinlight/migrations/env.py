"""Alembic entry point. The database address comes from DATABASE_URL."""

import asyncio

from alembic import context
from sqlalchemy import Connection, func, select

from kinlight.config import DatabaseConfig
from kinlight.database import create_engine
from kinlight.models import metadata

MIGRATION_LOCK_KEY = 0x4B494E4C


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        # Serializes processes that migrate at the same time.
        connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_KEY)))
        context.run_migrations()


async def connect_and_migrate() -> None:
    engine = create_engine(context.config.attributes.get("database_config") or DatabaseConfig())
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(connect_and_migrate())
