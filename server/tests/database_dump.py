from sqlalchemy import text

from kinlight.models import metadata


async def dump_rows(runtime):
    """Return every row of every table as `table: (values)`."""
    query = " UNION ALL ".join(
        f"SELECT '{name}: ' || row::text FROM {name} AS row" for name in metadata.tables
    )
    async with runtime.engine.connect() as connection:
        return sorted(await connection.scalars(text(query)))


async def find_rows(runtime, *texts):
    return [row for row in await dump_rows(runtime) if any(str(text) in row for text in texts)]
