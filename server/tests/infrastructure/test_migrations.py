"""Upgrades rows that release 1.0.0 stored."""

import asyncio

import pytest
from alembic import command
from sqlalchemy import MetaData, insert, select

from dev.databases import create_temporary_database
from kinlight.config import DatabaseConfig
from kinlight.database import create_engine
from kinlight.media.models import Media, MediaUsage
from kinlight.meetings.models import IS_SUSPENDED, Meeting
from kinlight.migrate import create_alembic_config, migrate_database
from kinlight.reminders.models import ReminderEvent
from kinlight.transaction import open_transaction
from tests.media.files import upload_file
from tests.reminders.support import ReminderApi

RELEASED_REVISION = "0001"


@pytest.fixture
async def upgrade_rows(runtime, database_url):
    """Copies the released columns of the test's rows into the released schema, and migrates it."""
    async with create_temporary_database(database_url) as url:
        config = DatabaseConfig(database_url=url)
        await asyncio.to_thread(command.upgrade, create_alembic_config(config), RELEASED_REVISION)
        engine = create_engine(config)

        async def upgrade_rows(statement):
            async with open_transaction(runtime) as source, engine.begin() as target:
                released_metadata = MetaData()
                await target.run_sync(released_metadata.reflect)
                released_metadata.remove(released_metadata.tables["alembic_version"])
                for table in released_metadata.sorted_tables:
                    for row in (await source.session.execute(select(table))).mappings():
                        await target.execute(insert(table).values(row))
            await asyncio.to_thread(migrate_database, config)
            async with engine.connect() as connection:
                return (await connection.execute(statement)).all()

        yield upgrade_rows
        await engine.dispose()


async def test_existing_meeting_is_not_suspended(builder, family, clock, upgrade_rows):
    meeting = Meeting(
        tablet_id=family.tablet.id,
        title="Catch-up",
        starts_at=clock.now(),
        duration_minutes=60,
        meeting_id="123",
        join_deadline_at=clock.now(),
    )
    await builder.insert_rows(meeting)

    rows = await upgrade_rows(select(Meeting.meeting_id, IS_SUSPENDED))

    assert rows == [("123", False)]


async def test_existing_event_keeps_its_status(client, family, runtime, builder, upgrade_rows):
    reminder_api = ReminderApi(client, family, runtime, builder)
    await reminder_api.create_reminder()
    await reminder_api.run_jobs_at("10:16")

    rows = await upgrade_rows(select(ReminderEvent.missed_reason, ReminderEvent.is_tablet_unlinked))

    assert rows == [("not_confirmed", False)]


async def test_existing_media_counts_towards_the_usage(client, family, builder, upgrade_rows):
    await upload_file(client, family)
    await upload_file(client, family)

    rows = await upgrade_rows(select(MediaUsage.tablet_id, MediaUsage.used_bytes))

    expected_bytes = sum(media.size_bytes for media in await builder.list_rows(Media))
    assert rows == [(family.tablet.id, expected_bytes)]
