from alembic import command
from alembic.config import Config as AlembicConfig

from kinlight.config import DatabaseConfig


def create_alembic_config(config: DatabaseConfig) -> AlembicConfig:
    alembic_config = AlembicConfig(attributes={"database_config": config})
    alembic_config.set_main_option("script_location", "kinlight:migrations")
    return alembic_config


def migrate_database(config: DatabaseConfig) -> None:
    """Apply pending migrations. Starts its own event loop."""
    command.upgrade(create_alembic_config(config), "head")
