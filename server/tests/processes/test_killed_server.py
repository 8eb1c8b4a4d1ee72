import asyncio
from contextlib import asynccontextmanager

import httpx
import pytest
from sqlalchemy import text

from kinlight.media.jobs import delete_incoming_files
from kinlight.media.models import Media
from tests.media.files import create_image, list_stored_files, post_file, upload_file
from tests.polling import wait_until


@asynccontextmanager
async def block_writes(runtime, table_name):
    """Yields a function that tells whether a transaction is waiting to write to the table."""
    async with runtime.engine.begin() as connection:
        await connection.execute(text(f"LOCK TABLE {table_name} IN SHARE MODE"))
        statement = text(
            f"SELECT count(*) FROM pg_locks WHERE relation = '{table_name}'::regclass "
            "AND NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))"
        )
        yield lambda: connection.scalar(statement)


def list_caregiver_emails(family):
    return sorted([family.owner.row.email, family.caregiver.row.email])


@pytest.mark.parametrize("table_name", ["reminder_events", "alerts"])
async def test_missed_dose_is_mailed_once_after_a_kill_during_its_job(
    runtime, family, start_server, create_overdue_dose, wait_for_recipients, table_name
):
    await create_overdue_dose(family)
    async with block_writes(runtime, table_name) as is_job_blocked:
        server = await start_server()
        await wait_until(is_job_blocked)
        await server.kill()

    await start_server()

    assert await wait_for_recipients("A reminder", 2) == list_caregiver_emails(family)


async def test_alert_is_mailed_after_a_kill_during_its_delivery(
    family, inbox, start_server, create_overdue_dose, wait_for_recipients
):
    await create_overdue_dose(family)
    inbox.is_paused = True
    server = await start_server()
    await wait_until(lambda: inbox.unconfirmed_count >= 2)
    await server.kill()
    inbox.is_paused = False

    await start_server()

    assert await wait_for_recipients("A reminder", 2) == list_caregiver_emails(family)


async def test_kill_during_an_upload_keeps_exactly_the_acknowledged_files(
    runtime, config, client, builder, clock, run_job, family, start_server
):
    server = await start_server()
    acknowledged_key = await upload_file(server.client, family)
    expected_files = list_stored_files(config)

    async with block_writes(runtime, "media") as is_upload_blocked:
        upload = asyncio.create_task(post_file(server.client, family, create_image()))
        await wait_until(is_upload_blocked)
        await server.kill()
    with pytest.raises(httpx.TransportError):
        await upload
    clock.advance(hours=2)
    await run_job(delete_incoming_files)

    assert [media.key for media in await builder.list_rows(Media)] == [acknowledged_key]
    assert list_stored_files(config) == expected_files
    assert (await client.get(f"/media/{acknowledged_key}", headers=family.owner.headers)).is_success
