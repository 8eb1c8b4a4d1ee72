from alembic import command
from alembic.config import Config as AlembicConfig
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory

from kinlight.config import DatabaseConfig
from kinlight.database import create_engine


def create_alembic_config(config: DatabaseConfig) -> AlembicConfig:
    alembic_config = AlembicConfig(attributes={"database_config": config})
    alembic_config.set_main_option("script_location", "kinlight:migrations")
    return alembic_config


def migrate_database(config: DatabaseConfig) -> None:
    """Apply pending migrations. Starts its own event loop."""
    command.upgrade(create_alembic_config(config), "head")


async def is_schema_current(config: DatabaseConfig) -> bool:
    engine = create_engine(config)
    try:
        async with engine.connect() as connection:
            revision = await connection.run_sync(
                lambda connection: MigrationContext.configure(connection).get_current_revision()
            )
    finally:
        await engine.dispose()
    return revision == ScriptDirectory.from_config(create_alembic_config(config)).get_current_head()
