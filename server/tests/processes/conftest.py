"""These tests run real server processes, on the system clock, with real SMTP and their jobs."""

import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from dev.databases import create_temporary_database
from dev.smtp import Inbox, serve_smtp
from kinlight.config import DatabaseConfig
from kinlight.mail.models import OutboxMail
from kinlight.migrate import migrate_database
from tests.fakes import FixedClock
from tests.polling import wait_until
from tests.processes.server_process import NO_GRACE_PERIOD_COMMAND, ServerProcess
from tests.reminders.support import ReminderApi


class PausableInbox(Inbox):
    """While `is_paused`, receives each message and never confirms it."""

    def __init__(self):
        super().__init__()
        self.is_paused = False
        self.unconfirmed_count = 0

    async def handle_DATA(self, *arguments):  # noqa: N802
        if self.is_paused:
            self.unconfirmed_count += 1
            await asyncio.Future()
        return await super().handle_DATA(*arguments)

    def list_recipients(self, subject_part):
        return sorted(mail.to for mail in self.mails if subject_part in mail.subject)


@pytest.fixture(scope="session")
async def database_url(database_url):
    """`kinlight serve` requires a schema that the migrations made."""
    async with create_temporary_database(database_url) as url:
        await asyncio.to_thread(migrate_database, DatabaseConfig(database_url=url))
        yield url


@pytest.fixture
def clock():
    """The clock of the test process, which only arranges rows."""
    clock = FixedClock()
    clock.set_time(datetime.now(UTC))
    return clock


@pytest.fixture
def inbox():
    return PausableInbox()


@pytest.fixture
async def start_server(runtime, inbox, set_environment):
    servers = []

    async def start_server(command=NO_GRACE_PERIOD_COMMAND, **variables):
        set_environment(SMTP_URL=smtp_url, **variables)
        server = ServerProcess()
        servers.append(server)
        await server.start(command)
        return server

    async with serve_smtp(inbox) as smtp_url:
        yield start_server
        for server in servers:
            await server.kill()
            await server.client.aclose()


@pytest.fixture
def create_overdue_dose(client, runtime, builder, clock):
    async def create_overdue_dose(family):
        due_at = datetime.now(family.tablet.row.zone) - timedelta(hours=3)
        clock.set_time(due_at - timedelta(hours=3))
        await ReminderApi(client, family, runtime, builder).create_reminder(
            start_date=f"{due_at:%F}", time_local=f"{due_at:%R}", rrule="FREQ=DAILY;COUNT=1"
        )
        clock.set_time(datetime.now(UTC))

    return create_overdue_dose


@pytest.fixture
def wait_for_recipients(inbox, builder):
    """Returns the recipients of the matching mail, once it has arrived and no more is queued."""

    async def is_outbox_empty():
        return not await builder.list_rows(OutboxMail)

    async def wait_for_recipients(subject_part, min_count):
        await wait_until(lambda: len(inbox.list_recipients(subject_part)) >= min_count)
        await wait_until(is_outbox_empty)
        return inbox.list_recipients(subject_part)

    return wait_for_recipients
